import type { ReactNode } from 'react';
import { Screen } from '..';
import { useBrowsedVenueId } from '../../stores/browsed-venue';
import { WithVenues } from '../events/WithVenues';

interface Props {
  /** A tab's title, shown while there is no venue. */
  title?: string;
  children: (venueId: string) => ReactNode;
}

/** Draws a screen that is about one venue, once it is known which. */
export function AtVenue({ title, children }: Props): ReactNode {
  const venueId = useBrowsedVenueId();
  if (venueId) return children(venueId);
  return (
    <Screen title={title}>
      <WithVenues>{() => null}</WithVenues>
    </Screen>
  );
}
