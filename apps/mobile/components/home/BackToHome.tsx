import type { ComponentProps, ReactNode } from 'react';
import { NothingHere, Screen } from '..';
import { openTab } from '../../navigation/actions';

/** A whole screen, for something from Home that has since ended or been withdrawn. */
export function BackToHome(props: Omit<ComponentProps<typeof NothingHere>, 'action'>): ReactNode {
  return (
    <Screen>
      <NothingHere {...props} action={{ label: 'Go to Home', onPress: () => openTab('Home') }} />
    </Screen>
  );
}
