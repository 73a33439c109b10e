import type { EventState, EventType } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Instant, Retirable } from './columns';

export interface VenueTables {
  venues: Retirable & {
    name: string;
    address: Generated<string>;
    lat: number;
    lng: number;
    timeZone: Generated<string>;
    floorPlanUrl: string | null;
    sellerName: Generated<string>;
    vatNumber: Generated<string>;
  };
  events: Retirable & {
    venueId: string;
    title: string;
    type: EventType;
    status: Generated<EventState>;
    doorsAt: Instant;
    startsAt: Instant;
    endsAt: Instant;
    movedFrom: Instant | null;
    ticketUrl: string | null;
    description: Generated<string>;
    isHomeGame: Generated<boolean>;
    externalEventId: string | null;
    artworkUrl: string | null;
    accent: string | null;
  };
  markers: { name: string };
}
