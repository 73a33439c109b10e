import type { ComponentType, ReactNode } from 'react';
import { useIsSignedIn } from '../../stores/session';
import { Screen, SignInPrompt } from '..';

/** A link can bring a guest to a personal screen. They sign in there, and then see it. */
export function signedInOnly<Props extends object>(Personal: ComponentType<Props>): ComponentType<Props> {
  return function SignedInOnly(props: Props): ReactNode {
    if (useIsSignedIn()) return <Personal {...props} />;
    return (
      <Screen>
        <SignInPrompt
          title="Sign in to see this"
          message="Your orders and details are kept with your account."
        />
      </Screen>
    );
  };
}
