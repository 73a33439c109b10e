import type { Shift } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';

interface Times {
  startsAt: string | null;
  validUntil: string;
}

const offersOf = (tx: Arena, eventId: string) =>
  tx.db.selectFrom('offers').selectAll().where('eventId', '=', eventId).where('retired', '=', false);

const shiftedTimes = ({ startsAt, validUntil }: Times, shift: Shift): Times => ({
  startsAt: startsAt && shift(startsAt),
  validUntil: shift(validUntil),
});

/** The copies start with none of their uses taken. */
export async function copyOffers(
  tx: Arena,
  fromEventId: string,
  toEventId: string,
  shift: Shift,
): Promise<void> {
  const originals = await offersOf(tx, fromEventId).execute();
  if (originals.length === 0) return;
  const copies = originals.map(({ id, version, used, ...offer }) => ({
    ...offer,
    ...shiftedTimes(offer, shift),
    eventId: toEventId,
    rule: offer.rule && JSON.stringify(offer.rule),
  }));
  await tx.db.insertInto('offers').values(copies).execute();
}

export async function shiftOffers(tx: Arena, eventId: string, shift: Shift): Promise<void> {
  for (const offer of await offersOf(tx, eventId).orderBy('id').forNoKeyUpdate().execute())
    await tx.db
      .updateTable('offers')
      .set({ ...shiftedTimes(offer, shift), version: sql`version + 1` })
      .where('id', '=', offer.id)
      .execute();
}
