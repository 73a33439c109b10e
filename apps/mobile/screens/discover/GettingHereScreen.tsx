import type { Venue } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Card, Column, Icon, Loaded, Notice, Screen } from '../../components';
import { AtVenue } from '../../components/discover/AtVenue';
import { openEditorsLink } from '../../device/links';
import { StreetMap } from '../../device/street-map';
import { venueMaps } from '../../stores/map';

export const GettingHereScreen = (): ReactNode => (
  <AtVenue>{(venueId) => <GettingHere venueId={venueId} />}</AtVenue>
);

function GettingHere({ venueId }: { venueId: string }): ReactNode {
  return (
    <Screen>
      <Loaded copy={venueMaps.useCopy({ params: { venueId } })}>
        {({ venue }) => (
          <Column space="base">
            <StreetMap venue={venue} />
            <Address venue={venue} />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

function Address({ venue: { name, address, lat, lng } }: { venue: Venue }): ReactNode {
  const [failed, setFailed] = useState(false);
  function openMaps(): void {
    setFailed(false);
    openEditorsLink(`https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`).catch(() =>
      setFailed(true),
    );
  }
  return (
    <>
      <Card>
        <Icon name="location-outline" size={28} />
        <AppText variant="figure" role="heading">
          {name}
        </AppText>
        <AppText selectable>{address || `${lat}, ${lng}`}</AppText>
      </Card>
      {failed && (
        <Notice tone="bad" text="The map could not be opened. Copy the address into your maps app." />
      )}
      <Button icon="open-outline" label="Open in Google Maps" onPress={openMaps} />
    </>
  );
}
