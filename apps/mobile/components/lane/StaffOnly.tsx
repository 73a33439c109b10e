import type { ReactNode } from 'react';
import { useIsSignedIn, useProfileCopy } from '../../stores/session';
import { Loaded, NothingHere, Screen, SignInPrompt } from '..';

export function StaffOnly({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useIsSignedIn();
  const profile = useProfileCopy();
  if (signedIn && profile.data && profile.data.role !== 'visitor') return children;
  return (
    <Screen>
      {signedIn ? (
        <Loaded copy={profile}>
          {() => (
            <NothingHere
              icon="lock-closed-outline"
              title="This is for lane staff"
              message="If you are working tonight, ask a manager to give your account a lane."
            />
          )}
        </Loaded>
      ) : (
        <SignInPrompt title="Sign in to work a lane" message="Use your staff account." />
      )}
    </Screen>
  );
}
