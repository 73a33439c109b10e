import { isDeepStrictEqual } from 'node:util';
import {
  choicesOf,
  describeRule,
  OFFERS_AT_ONCE,
  type OfferInput,
  type OfferRecord,
  type OfferState,
  type PriceRule,
} from '@arena/shared';
import { sql, type RawBuilder } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { checkUpload } from '../media';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { namedItems } from './rule-items';

async function checkPlace(
  tx: Arena,
  id: string,
  { venueId, eventId, validUntil }: OfferInput,
): Promise<void> {
  const venue = await tx.db
    .selectFrom('venues')
    .select('id')
    .where('id', '=', venueId)
    .where('retired', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!venue) throw badField('venueId', 'Choose a venue.');
  if (eventId) {
    const event = await tx.db.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirst();
    if (event?.venueId !== venueId || event.retired)
      throw badField('eventId', 'Choose an event at this venue.');
  }
  const others = await tx.db
    .selectFrom('offers')
    .select('id')
    .where('venueId', '=', venueId)
    .where('eventId', eventId ? '=' : 'is', eventId)
    .where('id', '<>', id)
    .where('retired', '=', false)
    .where('validUntil', '>', nowInstant(tx))
    .execute();
  if (validUntil > nowInstant(tx) && others.length >= OFFERS_AT_ONCE)
    throw badField('eventId', `There are already ${OFFERS_AT_ONCE} offers here. End or delete one first.`);
}

async function checkRule(tx: Arena, rule: PriceRule, venueId: string): Promise<void> {
  const items = await namedItems(tx, [rule]);
  for (const [index, choice] of choicesOf(rule).entries()) {
    const field = `rule.${rule.kind === 'bundle' ? `parts.${index}` : 'items'}.menuItemIds`;
    const listed = items.filter((item) => choice.menuItemIds.includes(item.id));
    if (listed.length + choice.categories.length === 0)
      throw badField(field, 'Choose an item or a category.');
    const foreign = listed.find((item) => item.venueId !== venueId);
    if (foreign) throw badField(field, `${foreign.name} is not sold at this venue.`);
    const restricted = !rule.includeAgeRestricted && listed.find((item) => item.ageRestricted);
    if (restricted)
      throw badField(field, `${restricted.name} is age-restricted. Include such items, or take it out.`);
  }
}

// Unpaid checkouts are few and indexed, so leaving them out is quicker than joining every paid one.
const overPaidUses = (figure: string): RawBuilder<number> => sql`(
  select ${sql.raw(figure)} from offer_uses u
  where u.offer_id = o.id and not u.returned
    and u.checkout_id not in (select id from checkouts where state in ('open', 'claimed'))
)`;

export const offerKeeper = recordKeeper<'offers', OfferInput, OfferRecord>({
  table: 'offers',
  noun: 'offer',
  retires: true,
  select: (arena) =>
    arena.db
      .selectFrom('offers as o')
      .innerJoin('venues as v', 'v.id', 'o.venueId')
      .leftJoin('events as e', 'e.id', 'o.eventId')
      .selectAll('o')
      .select([
        'v.timeZone',
        'e.title as eventTitle',
        overPaidUses('count(*)').as('paidUses'),
        overPaidUses('coalesce(sum(saving_pence), 0)').as('costPence'),
        sql<OfferState>`case when o.valid_until <= ${nowInstant(arena)} then 'ended'
          when o.starts_at > ${nowInstant(arena)} then 'scheduled'
          when o.used = o.total_limit then 'claimed' else 'running' end`.as('state'),
        sql<OfferRecord['period']>`case when o.valid_until <= ${nowInstant(arena)} then 'ended'
          else 'current' end`.as('period'),
      ]),
  search: ['title', 'eventTitle'],
  sort: ['validUntil', 'title', 'eventTitle'],
  constraints: { offer_within_total: ['totalLimit', 'It has already been used more often than that.'] },
  async beforeSave(tx, { id, input }) {
    const { rule, startsAt, validUntil } = input;
    if (startsAt && startsAt >= validUntil) throw badField('validUntil', 'It must end after it starts.');
    await checkPlace(tx, id, input);
    await checkUpload(tx, 'imageUrl', input.imageUrl, 'image');
    if (!rule) return { ...input, perPersonLimit: null, totalLimit: null };
    await checkRule(tx, rule, input.venueId);
    return { ...input, rule: JSON.stringify(rule) };
  },
  async afterSave(tx, { id, actor, input: { title, rule }, before }) {
    if (isDeepStrictEqual(rule, before?.rule ?? null)) return;
    const effect = rule ? describeRule(rule, await namedItems(tx, [rule])) : 'no longer changes prices.';
    const summary = `Offer "${title}": ${effect}`;
    await recordChange(tx, { actorId: actor?.id ?? null, action: 'price', subjectId: id, summary });
  },
});
