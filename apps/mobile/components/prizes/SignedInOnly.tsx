import type { ReactNode } from 'react';
import { SignInPrompt } from '..';
import { useIsSignedIn } from '../../stores/session';

export function SignedInOnly({ toSee, children }: { toSee: string; children: ReactNode }): ReactNode {
  return useIsSignedIn() ? (
    children
  ) : (
    <SignInPrompt title="You are signed out" message={`Sign in to see ${toSee}.`} />
  );
}
