import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../stores/session';
import { Button, ConfirmDialog } from '..';

export function SignOutButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAction(signOut);
  return (
    <>
      <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title="Sign out?"
          message="Your basket is emptied, and your collection codes leave this phone until you sign in again."
          confirmLabel="Yes, sign out"
          keepLabel="Stay signed in"
          busy={busy}
          failure={failure}
          onConfirm={run}
          onKeep={() => setAsking(false)}
        />
      )}
    </>
  );
}
