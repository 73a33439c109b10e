import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { requiredText, text, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { staffRecords } from '../core/records';
import { palette } from '../core/tokens';
import { venueSchema } from '../events/listing';

export const PINS_PER_VENUE = 300;

export const pinCategorySchema = z.enum(['bar', 'lane', 'merch', 'toilet', 'atm', 'first_aid', 'exit']);
export type PinCategory = z.output<typeof pinCategorySchema>;

export const PIN_CATEGORIES: Record<PinCategory, { one: string; many: string; colour: string }> = {
  bar: { one: 'Bar', many: 'Bars', colour: palette.waiting },
  lane: { one: 'Collection lane', many: 'Collection lanes', colour: palette.accent },
  merch: { one: 'Merchandise', many: 'Merch', colour: palette.staff },
  toilet: { one: 'Toilets', many: 'Toilets', colour: palette.info },
  atm: { one: 'Cash machine', many: 'Cash machines', colour: palette.body },
  first_aid: { one: 'First aid', many: 'First aid', colour: palette.bad },
  exit: { one: 'Exit', many: 'Exits', colour: palette.good },
};

export const showLevel = (level: number): string => (level === 0 ? 'Ground floor' : `Level ${level}`);

const ON_THE_PLAN = 'Click the plan to place the pin.';
/** From 0 at the plan's left or top edge to 1 at the other, so that it holds at any size. */
const planFraction = z.number(ON_THE_PLAN).min(0, ON_THE_PLAN).max(1, ON_THE_PLAN);

const pointFields = {
  category: pinCategorySchema,
  name: requiredText(),
  note: text(LIMITS.noteLength).default(''),
  x: planFraction,
  y: planFraction,
  level: z.int().min(-5).max(20),
};

const mapPointSchema = z.object({ id: uuid, ...pointFields });
export type MapPoint = z.output<typeof mapPointSchema>;

const venueMapSchema = z.object({ venue: venueSchema, points: z.array(mapPointSchema) });
export type VenueMap = z.output<typeof venueMapSchema>;

export const getVenueMap = endpoint({
  method: 'GET',
  path: '/api/venues/:venueId/map',
  summary: "Read a venue's position, floor plan and pins",
  access: 'public',
  params: z.object({ venueId: uuid }),
  response: venueMapSchema,
});

export const mapPointRecords = staffRecords('map-points', {
  fields: { venueId: uuid, ...pointFields },
  shown: { venueName: z.string() },
  filters: { venueId: uuid, category: pinCategorySchema },
});
export type MapPointInput = z.output<typeof mapPointRecords.input>;
export type MapPointRecord = z.output<typeof mapPointRecords.record>;
