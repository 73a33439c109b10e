import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { resendConfirmation } from '../../stores/contact-details';
import { Column, FailureNotice, Notice } from '..';

export function ConfirmEmailNotice({ email }: { email: string }): ReactNode {
  const [sent, setSent] = useState(false);
  const send = useAction(() => resendConfirmation().then(() => setSent(true)));
  if (sent) return <Notice tone="good" text={`We have sent a link to ${email}.`} />;
  return (
    <Column>
      <Notice
        icon="mail-outline"
        text="Confirm your email, so that you can win prizes."
        action={{ label: send.busy ? 'Sending…' : 'Send link', onPress: send.run }}
      />
      <FailureNotice failure={send.failure} />
    </Column>
  );
}
