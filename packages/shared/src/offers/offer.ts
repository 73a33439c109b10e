import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, byId, instant, mediaAddress, requiredText, text, uuid, venueTime } from '../core/fields';
import { staffRecords } from '../core/records';
import { priceRuleSchema } from './deal';

/** Offers that have not ended, for one event or for a whole venue. It keeps Home's reply small and pricing quick. */
export const OFFERS_AT_ONCE = 12;
export const OFFER_TEXT_LENGTH = 2000;

export const offerCardSchema = z.object({
  id: uuid,
  title: z.string(),
  /** The body's opening words. */
  summary: z.string(),
  imageUrl: z.string().nullable(),
  validUntil: venueTime,
  /** "10% off", or null when it changes no price. */
  label: z.string().nullable(),
});
export type OfferCard = z.output<typeof offerCardSchema>;

export const offerSchema = offerCardSchema.extend({
  venueId: uuid,
  /** Null for a venue-wide offer. */
  event: z.object({ id: uuid, title: z.string() }).nullable(),
  body: z.string(),
  /** The price rule as a sentence. */
  ruleText: z.string().nullable(),
  /** The conditions that follow from its settings. */
  conditions: z.array(z.string()),
  terms: z.string(),
  /** Null when there is no limit in total. */
  usesLeft: z.int().nullable(),
});
export type Offer = z.output<typeof offerSchema>;

/** Drops what has expired, which a saved copy may still hold. */
export const unexpired = <T extends { validUntil: string }>(offers: readonly T[], nowMs: number): T[] =>
  offers.filter((offer) => nowMs < Date.parse(offer.validUntil));

export const eventOffersSchema = z.object({ own: z.array(offerSchema), venueWide: z.array(offerSchema) });
export type EventOffers = z.output<typeof eventOffersSchema>;

export const listEventOffers = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/offers',
  summary: "List the offers that are running for an event, and its venue's",
  access: 'public',
  params: byEvent,
  response: eventOffersSchema,
});

export const getOffer = endpoint({
  method: 'GET',
  path: '/api/offers/:id',
  summary: 'Read an offer that has started and not ended',
  access: 'public',
  params: byId,
  response: offerSchema,
});

const offerStateSchema = z.enum(['scheduled', 'running', 'claimed', 'ended']);
export type OfferState = z.output<typeof offerStateSchema>;
const offerPeriodSchema = z.enum(['current', 'ended']);

const limitOnUses = z
  .int()
  .min(1, 'Use 1 or more, or leave it empty.')
  .max(1_000_000)
  .nullable()
  .default(null);

export const offerRecords = staffRecords('offers', {
  fields: {
    venueId: uuid,
    eventId: uuid.nullable().default(null),
    title: requiredText(),
    body: text(OFFER_TEXT_LENGTH).default(''),
    terms: text(OFFER_TEXT_LENGTH).default(''),
    imageUrl: mediaAddress.nullable().default(null),
    startsAt: instant.nullable().default(null),
    validUntil: instant,
    rule: priceRuleSchema.nullable().default(null),
    perPersonLimit: limitOnUses,
    totalLimit: limitOnUses,
  },
  shown: {
    eventTitle: z.string().nullable(),
    timeZone: z.string(),
    /** Counts against the limit, so it includes checkouts that are awaiting payment. */
    used: z.int(),
    /** Paid checkouts that used it, less those that gave the use back. */
    paidUses: z.int(),
    /** What it took off those checkouts. */
    costPence: z.int(),
    state: offerStateSchema,
    period: offerPeriodSchema,
  },
  filters: { venueId: uuid, eventId: uuid, period: offerPeriodSchema },
});
export type OfferInput = z.output<typeof offerRecords.input>;
export type OfferRecord = z.output<typeof offerRecords.record>;
