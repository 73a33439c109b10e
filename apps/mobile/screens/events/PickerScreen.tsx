import type { Venue } from '@arena/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Button, Column, ListRow, Screen } from '../../components';
import { EventBrowser } from '../../components/events/EventBrowser';
import { WithVenues } from '../../components/events/WithVenues';
import { openTab } from '../../navigation/actions';
import { notePickerSeen, useChoice } from '../../stores/choice';
import { gap } from '../../theme';
import { goToEvent } from './go-to-event';

function VenueStep({ venues, onVenue }: { venues: Venue[]; onVenue: (id: string) => void }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.step}>
      <Column>
        <AppText variant="title" role="heading">
          Where are you going?
        </AppText>
        <AppText ink="meta">
          Pick your venue and event to order ahead, and to see that night’s offers and exclusives.
        </AppText>
      </Column>
      <Column>
        {venues.map(({ id, name, address }) => (
          <ListRow
            key={id}
            icon="location-outline"
            title={name}
            detail={address}
            onPress={() => onVenue(id)}
          />
        ))}
      </Column>
    </ScrollView>
  );
}

export function PickerScreen(): ReactNode {
  const choice = useChoice();
  const [venueId, setVenueId] = useState(choice.venueId);
  // Whoever leaves without choosing is not asked again at the next launch.
  useEffect(() => notePickerSeen, []);
  const skip = <Button kind="quiet" label="Skip and browse" onPress={() => openTab('Events')} />;
  return (
    <Screen scroll={false} footer={choice.eventId ? null : skip}>
      <WithVenues>
        {(venues) => {
          const venue = venues.length === 1 ? venues[0] : venues.find(({ id }) => id === venueId);
          return venue ? (
            <EventBrowser
              choosing
              venues={venues}
              venueId={venue.id}
              onVenue={setVenueId}
              onEvent={goToEvent}
            />
          ) : (
            <VenueStep venues={venues} onVenue={setVenueId} />
          );
        }}
      </WithVenues>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { gap: gap.section, paddingBottom: gap.base } });
