import type { Venue } from '@arena/shared';
import type { ReactNode } from 'react';
import { Loaded } from '..';
import { venueCopies } from '../../stores/events';

const NO_VENUES = {
  icon: 'business-outline',
  title: 'Nothing announced yet',
  message: 'Venues and their events appear here first, so look again soon.',
} as const;

/** Hands its children the venues, once there is at least one. */
export function WithVenues({ children }: { children: (venues: Venue[]) => ReactNode }): ReactNode {
  return (
    <Loaded copy={venueCopies.useCopy({})} quiet empty={NO_VENUES}>
      {children}
    </Loaded>
  );
}
