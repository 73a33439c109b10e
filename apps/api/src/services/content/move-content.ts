import type { Shift } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';

/** The copies share the originals' files. */
export async function copyContent(
  tx: Arena,
  fromEventId: string,
  toEventId: string,
  shift: Shift,
): Promise<void> {
  const originals = await tx.db
    .selectFrom('exclusives')
    .select(['kind', 'title', 'teaser', 'coverUrl', 'mediaUrl', 'body', 'unlocks', 'unlocksAt'])
    .where('eventId', '=', fromEventId)
    .orderBy('position')
    .execute();
  if (originals.length === 0) return;
  const copies = originals.map((item) => ({
    ...item,
    eventId: toEventId,
    unlocksAt: item.unlocksAt && shift(item.unlocksAt),
  }));
  await tx.db.insertInto('exclusives').values(copies).execute();
}

/** Moves the set times. The other releases follow the event by themselves. */
export async function shiftContent(tx: Arena, eventId: string, shift: Shift): Promise<void> {
  const timed = await tx.db
    .selectFrom('exclusives')
    .select(['id', 'unlocksAt'])
    .where('eventId', '=', eventId)
    .where('unlocks', '=', 'time')
    .forNoKeyUpdate()
    .execute();
  for (const { id, unlocksAt } of timed)
    await tx.db
      .updateTable('exclusives')
      .set({ unlocksAt: unlocksAt && shift(unlocksAt), version: sql`version + 1` })
      .where('id', '=', id)
      .execute();
}
