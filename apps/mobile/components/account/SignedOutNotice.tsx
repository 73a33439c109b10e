import type { ReactNode } from 'react';
import { useDeletion } from '../../stores/account-deletion';
import { useToken } from '../../stores/frame/token';
import { Notice } from '..';

/** Says why the person is no longer signed in, unless they simply signed out. */
export function SignedOutNotice(): ReactNode {
  const refused = useToken((state) => state.refused);
  const outcome = useDeletion((state) => state.outcome);
  if (outcome === 'deleted') return <Notice tone="good" text="Your account has been deleted." />;
  if (!refused) return null;
  const advice =
    outcome === 'unknown'
      ? 'If you can no longer sign in, your account has been deleted.'
      : 'Sign in again to carry on.';
  return <Notice tone="waiting" text={`You have been signed out. ${advice}`} />;
}
