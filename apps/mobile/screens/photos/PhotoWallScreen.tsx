import type { ReactNode } from 'react';
import { NothingHere, Screen } from '../../components';

export function PhotoWallScreen(): ReactNode {
  return (
    <Screen>
      <NothingHere icon="images-outline" title="No photos yet" message="Approved photos appear here." />
    </Screen>
  );
}
