import type { Allergen, Category, Diet, MenuItem, PriceRule } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Instant, Json, Retirable } from './columns';

export interface ShopTables {
  outlets: Retirable & { venueId: string; name: string; laneCode: string; everyEvent: Generated<boolean> };
  laneAssignments: { userId: string; outletId: string };
  menuItems: Retirable & {
    outletId: string;
    category: Category;
    section: Generated<string>;
    name: string;
    option: Generated<string>;
    description: Generated<string>;
    imageUrl: string | null;
    pricePence: number;
    vatPercent: Generated<number>;
    ageRestricted: Generated<boolean>;
    allergens: Allergen[] | null;
    diets: Generated<Diet[]>;
    calories: number | null;
    available: Generated<boolean>;
    everyEvent: Generated<boolean>;
    tillId: string | null;
    position: Generated<number>;
  };
  eventOutlets: { eventId: string; outletId: string; listed: boolean | null; paused: Generated<boolean> };
  eventItems: {
    eventId: string;
    menuItemId: string;
    listed: boolean | null;
    soldOut: Generated<boolean>;
    stockTotal: number | null;
    stockTaken: Generated<number>;
  };
  /** A view: the outlets that trade at each event. */
  listedOutlets: { eventId: string; id: string; name: string; laneCode: string; paused: boolean };
  /** A view: the items sold at each event. */
  listedItems: MenuItem & {
    eventId: string;
    paused: boolean;
    soldOut: boolean;
    vatPercent: number;
    position: number;
  };
  slots: Retirable & {
    eventId: string;
    outletId: string;
    name: Generated<string>;
    startsAt: Instant;
    capacity: number;
    taken: Generated<number>;
  };
  offers: Retirable & {
    venueId: string;
    eventId: string | null;
    title: string;
    body: Generated<string>;
    terms: Generated<string>;
    imageUrl: string | null;
    startsAt: Instant | null;
    validUntil: Instant;
    rule: Json<PriceRule | null>;
    perPersonLimit: number | null;
    totalLimit: number | null;
    used: Generated<number>;
  };
}
