import type { ReactNode } from 'react';
import { Screen, SignInPrompt } from '../../components';

export function AccountScreen(): ReactNode {
  return (
    <Screen title="Account">
      <SignInPrompt title="Sign in" message="Order ahead and keep your credit." />
    </Screen>
  );
}
