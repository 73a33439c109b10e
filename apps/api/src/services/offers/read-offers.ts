import {
  choicesOf,
  dealLabel,
  describeRule,
  inZone,
  offerCardSchema,
  openingWords,
  toInstant,
  type EventOffers,
  type NamedItem,
  type Offer,
  type OfferCard,
  type PriceRule,
} from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';
import { namedItems } from './rule-items';

const SUMMARY_LENGTH = 110;

const running = (arena: Arena, atMs: number) =>
  arena.db
    .selectFrom('offers as o')
    .innerJoin('venues as v', 'v.id', 'o.venueId')
    .leftJoin('events as e', 'e.id', 'o.eventId')
    .selectAll('o')
    .select(['v.timeZone', 'e.title as eventTitle'])
    .where('o.retired', '=', false)
    .where('o.validUntil', '>', toInstant(atMs))
    .where((eb) => eb.or([eb('o.startsAt', 'is', null), eb('o.startsAt', '<=', toInstant(atMs))]))
    .where('e.status', 'is distinct from', 'cancelled')
    .orderBy('o.validUntil')
    .orderBy('o.title')
    .orderBy('o.id');

type Row = Awaited<ReturnType<ReturnType<typeof running>['execute']>>[number];

function conditionsOf(rule: PriceRule, { perPersonLimit, totalLimit }: Row): string[] {
  return [
    'For orders in the app. It comes off in your basket, with no code.',
    rule.kind === 'amount' && 'Comes off once in each order.',
    !rule.includeAgeRestricted &&
      choicesOf(rule).some(({ categories }) => categories.length > 0) &&
      'Age-restricted items are not included.',
    perPersonLimit && `${perPersonLimit === 1 ? 'One order' : `${perPersonLimit} orders`} per person.`,
    totalLimit && `For the first ${totalLimit === 1 ? 'order' : `${totalLimit} orders`} only.`,
    'One offer per item. Your basket picks what saves you most.',
  ].filter((condition) => typeof condition === 'string');
}

const toOffer = (row: Row, items: NamedItem[]): Offer => ({
  id: row.id,
  venueId: row.venueId,
  event: row.eventId ? { id: row.eventId, title: row.eventTitle ?? '' } : null,
  title: row.title,
  summary: openingWords(row.body, SUMMARY_LENGTH),
  body: row.body,
  imageUrl: row.imageUrl,
  validUntil: inZone(row.validUntil, row.timeZone),
  label: row.rule && dealLabel(row.rule),
  ruleText: row.rule && describeRule(row.rule, items),
  conditions: row.rule ? conditionsOf(row.rule, row) : [],
  terms: row.terms,
  usesLeft: row.totalLimit === null ? null : row.totalLimit - row.used,
});

async function toOffers(arena: Arena, rows: Row[]): Promise<Offer[]> {
  const items = await namedItems(
    arena,
    rows.flatMap((row) => row.rule ?? []),
  );
  return rows.map((row) => toOffer(row, items));
}

interface Scope {
  venueId: string;
  /** Null for the venue-wide offers. */
  eventId: string | null;
}

const onOffer = (arena: Arena, { venueId, eventId }: Scope, atMs: number): Promise<Row[]> =>
  running(arena, atMs)
    .where('o.venueId', '=', venueId)
    .where('o.eventId', eventId ? '=' : 'is', eventId)
    .where(sql<boolean>`o.used is distinct from o.total_limit`)
    .execute();

/** A draft's offers are included, for an editor's preview. */
export async function offerCards(arena: Arena, scope: Scope, atMs: number): Promise<OfferCard[]> {
  return (await onOffer(arena, scope, atMs)).map((row) => offerCardSchema.parse(toOffer(row, [])));
}

export const readEventOffers = briefCache(900, async (arena, eventId): Promise<EventOffers> => {
  const { venueId } = found(
    await arena.db
      .selectFrom('events')
      .select('venueId')
      .where('id', '=', eventId)
      .where('status', '<>', 'draft')
      .where('retired', '=', false)
      .executeTakeFirst(),
    'event',
  );
  const read = async (scope: Scope): Promise<Offer[]> =>
    toOffers(arena, await onOffer(arena, scope, arena.clock.now()));
  return { own: await read({ venueId, eventId }), venueWide: await read({ venueId, eventId: null }) };
});

export const readOffer = briefCache(900, async (arena, id): Promise<Offer> => {
  const rows = await running(arena, arena.clock.now())
    .where('o.id', '=', id)
    .where('e.status', 'is distinct from', 'draft')
    .where('e.retired', 'is not', true)
    .execute();
  return found((await toOffers(arena, rows))[0], 'offer');
});
