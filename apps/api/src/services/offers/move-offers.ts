import { shiftInstant } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';

/** The copies start with none of their uses taken. */
export async function copyOffers(
  tx: Arena,
  fromEventId: string,
  toEventId: string,
  shiftMs: number,
): Promise<void> {
  const originals = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('eventId', '=', fromEventId)
    .where('retired', '=', false)
    .execute();
  if (originals.length === 0) return;
  const copies = originals.map(({ id, version, used, ...offer }) => ({
    ...offer,
    eventId: toEventId,
    startsAt: offer.startsAt && shiftInstant(offer.startsAt, shiftMs),
    validUntil: shiftInstant(offer.validUntil, shiftMs),
    rule: offer.rule && JSON.stringify(offer.rule),
  }));
  await tx.db.insertInto('offers').values(copies).execute();
}

export async function shiftOffers(tx: Arena, eventId: string, shiftMs: number): Promise<void> {
  const by = sql`make_interval(secs => ${shiftMs / 1000})`;
  await tx.db
    .updateTable('offers')
    .set({
      startsAt: sql`starts_at + ${by}`,
      validUntil: sql`valid_until + ${by}`,
      version: sql`version + 1`,
    })
    .where('eventId', '=', eventId)
    .execute();
}
