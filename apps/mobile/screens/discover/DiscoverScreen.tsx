import type { ReactNode } from 'react';
import { NothingHere, Screen } from '../../components';

export function DiscoverScreen(): ReactNode {
  return (
    <Screen title="Discover">
      <NothingHere
        icon="compass-outline"
        title="Nothing here yet"
        message="Arena information will appear here."
      />
    </Screen>
  );
}
