import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../components';
import { AtVenue } from '../../components/discover/AtVenue';
import { PinFinder } from '../../components/map/PinFinder';
import { venueMaps } from '../../stores/map';

export const MapScreen = (): ReactNode => <AtVenue>{(venueId) => <ArenaMap venueId={venueId} />}</AtVenue>;

function ArenaMap({ venueId }: { venueId: string }): ReactNode {
  return (
    <Screen scroll={false}>
      <Loaded copy={venueMaps.useCopy({ params: { venueId } })}>{(map) => <PinFinder {...map} />}</Loaded>
    </Screen>
  );
}
