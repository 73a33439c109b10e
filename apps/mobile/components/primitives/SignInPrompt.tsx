import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { signIn } from '../../stores/session';
import { Column } from './layout';
import { NothingHere } from './NothingHere';
import { FailureNotice } from './Notice';

interface Props {
  title: string;
  message: string;
}

/** Signing in happens over the current screen, so the person ends up where they were. */
export function SignInPrompt({ title, message }: Props): ReactNode {
  const { run, busy, failure } = useAction(signIn);
  return (
    <Column>
      <FailureNotice failure={failure} />
      <NothingHere
        icon="person-circle-outline"
        title={title}
        message={message}
        action={{ label: 'Sign in', onPress: run, busy }}
      />
    </Column>
  );
}
