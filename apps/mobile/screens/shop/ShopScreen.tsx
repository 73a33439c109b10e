import type { ReactNode } from 'react';
import { Screen, SignInPrompt } from '../../components';

export function ShopScreen(): ReactNode {
  return (
    <Screen title="Shop">
      <SignInPrompt title="Sign in" message="Order ahead and keep your credit." />
    </Screen>
  );
}
