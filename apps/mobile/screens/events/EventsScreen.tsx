import { useState, type ReactNode } from 'react';
import { Screen } from '../../components';
import { EventBrowser } from '../../components/events/EventBrowser';
import { WithVenues } from '../../components/events/WithVenues';
import type { TabProps } from '../../navigation/types';
import { useChoice } from '../../stores/choice';

export function EventsScreen({ navigation }: TabProps<'Events'>): ReactNode {
  const chosenVenueId = useChoice((state) => state.venueId);
  const [browsing, browse] = useState<string>();
  return (
    <Screen title="Events" scroll={false}>
      <WithVenues>
        {(venues) => {
          const venue = venues.find(({ id }) => id === (browsing ?? chosenVenueId)) ?? venues[0];
          return (
            venue && (
              <EventBrowser
                venues={venues}
                venueId={venue.id}
                onVenue={browse}
                onEvent={({ id }) => navigation.navigate('EventDetail', { eventId: id })}
              />
            )
          );
        }}
      </WithVenues>
    </Screen>
  );
}
