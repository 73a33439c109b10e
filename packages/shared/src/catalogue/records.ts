import { z } from 'zod';
import { instant, mediaAddress, pence, requiredText, text, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { staffRecords } from '../core/records';
import { DEFAULT_TIME_ZONE } from '../core/time';
import { allergensSchema, categorySchema, dietSchema } from '../shop/food-facts';

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Za-z]/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}

export const venueRecords = staffRecords('venues', {
  fields: {
    name: requiredText(),
    address: text(LIMITS.noteLength).default(''),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    timeZone: text(64).refine(isTimeZone, 'Choose a zone such as Europe/London.').default(DEFAULT_TIME_ZONE),
    floorPlanUrl: mediaAddress.nullable().default(null),
    sellerName: text(LIMITS.nameLength).default(''),
    vatNumber: text(20).default(''),
  },
  shown: { retired: z.boolean() },
  filters: {},
});

export const outletRecords = staffRecords('outlets', {
  fields: {
    venueId: uuid,
    name: requiredText(),
    laneCode: requiredText(6),
    /** Otherwise it trades only at the events that list it. */
    everyEvent: z.boolean().default(true),
  },
  shown: { venueName: z.string(), itemCount: z.int(), retired: z.boolean() },
  filters: { venueId: uuid },
});

export const vatPercentSchema = z.number().min(0).max(100).multipleOf(0.01);

export const menuItemRecords = staffRecords('menu-items', {
  fields: {
    outletId: uuid,
    category: categorySchema,
    section: text(LIMITS.nameLength).default(''),
    name: requiredText(),
    option: text(LIMITS.nameLength).default(''),
    description: text(2000).default(''),
    imageUrl: mediaAddress.nullable().default(null),
    pricePence: pence,
    vatPercent: vatPercentSchema.default(20),
    ageRestricted: z.boolean().default(false),
    allergens: allergensSchema.default(null),
    diets: z.array(dietSchema).max(dietSchema.options.length).default([]),
    calories: z.int().min(0).max(20_000).nullable().default(null),
    available: z.boolean().default(true),
    /** Otherwise it is sold only at the events that list it. */
    everyEvent: z.boolean().default(true),
    tillId: requiredText().nullable().default(null),
  },
  shown: {
    /** The name with its size, for pickers. */
    label: z.string(),
    outletName: z.string(),
    venueId: uuid,
    position: z.int(),
    retired: z.boolean(),
  },
  filters: { outletId: uuid, venueId: uuid, category: categorySchema },
});

export const slotCapacitySchema = z.int().min(0).max(100_000);

export const slotRecords = staffRecords('slots', {
  fields: {
    eventId: uuid,
    outletId: uuid,
    name: text(60).default(''),
    startsAt: instant,
    capacity: slotCapacitySchema,
  },
  shown: {
    taken: z.int(),
    outletName: z.string(),
    eventTitle: z.string(),
    timeZone: z.string(),
    /** Whether its event has. */
    ended: z.boolean(),
    retired: z.boolean(),
  },
  filters: { eventId: uuid, outletId: uuid, ended: z.stringbool() },
});

export type VenueInput = z.output<typeof venueRecords.input>;
export type VenueRecord = z.output<typeof venueRecords.record>;
export type OutletInput = z.output<typeof outletRecords.input>;
export type OutletRecord = z.output<typeof outletRecords.record>;
export type MenuItemInput = z.output<typeof menuItemRecords.input>;
export type MenuItemRecord = z.output<typeof menuItemRecords.record>;
export type SlotInput = z.output<typeof slotRecords.input>;
export type SlotRecord = z.output<typeof slotRecords.record>;
