import type { ReactNode } from 'react';
import { AppText, Column, Loaded, NothingHere, Screen } from '../../components';
import { OfferTile } from '../../components/offers/OfferTile';
import { useServerNow } from '../../hooks/useServerNow';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useChosenEventId } from '../../stores/choice';
import { useEventOffers } from '../../stores/offers';

export function VenueOffersScreen({ navigation }: ScreenProps<'VenueOffers'>): ReactNode {
  const eventId = useChosenEventId();
  const copy = useEventOffers(eventId);
  const now = useServerNow();
  if (!eventId) {
    return (
      <Screen>
        <NothingHere
          icon="ticket-outline"
          title="Choose your event"
          message="Offers depend on the venue that you are going to."
          action={{ label: 'Choose an event', onPress: () => navigation.navigate('Picker') }}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded
        copy={copy}
        isEmpty={({ venueWide }) => venueWide.length === 0}
        empty={{
          icon: 'pricetags-outline',
          title: 'No venue offers just now',
          message: 'Any offers for your event are on Home.',
          action: { label: 'Browse the shop', onPress: () => openTab('Shop') },
        }}
      >
        {({ venueWide }) => (
          <Column>
            <AppText ink="meta">These run at every event at this venue.</AppText>
            {venueWide.map((offer) => (
              <OfferTile key={offer.id} offer={offer} nowMs={now} />
            ))}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
