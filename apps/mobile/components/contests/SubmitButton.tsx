import { useState, type ReactNode } from 'react';
import { AppText, Button, FailureNotice } from '..';
import { feel } from '../../device/haptics';
import { useAction, type Action } from '../../hooks/useAction';
import { signIn, useIsSignedIn } from '../../stores/session';

export type Submission = Action<[], void> & { signedIn: boolean; sent: boolean };

/** Sends an entry or a vote, or first has a guest sign in. */
export function useSubmission(send: () => Promise<void>): Submission {
  const signedIn = useIsSignedIn();
  const [sent, setSent] = useState(false);
  const action = useAction(async () => {
    if (!signedIn) return void (await signIn());
    await send();
    setSent(true);
    feel('success');
  });
  return { ...action, signedIn, sent };
}

interface Props {
  submission: Submission;
  label: string;
  guestLabel: string;
  /** The label of a button that waits for a choice. */
  waitingFor?: string;
  note: string;
}

export function SubmitButton({ submission, label, guestLabel, waitingFor, note }: Props): ReactNode {
  const { signedIn, failure, busy, run } = submission;
  return (
    <>
      <FailureNotice failure={failure} />
      <AppText variant="small" centred>
        {note}
      </AppText>
      <Button
        label={signedIn ? (waitingFor ?? label) : guestLabel}
        disabled={signedIn && waitingFor !== undefined}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
