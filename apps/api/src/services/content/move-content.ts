import { shiftInstant } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';

/** The copies share the originals' files. */
export async function copyContent(
  tx: Arena,
  fromEventId: string,
  toEventId: string,
  shiftMs: number,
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
    unlocksAt: item.unlocksAt && shiftInstant(item.unlocksAt, shiftMs),
  }));
  await tx.db.insertInto('exclusives').values(copies).execute();
}

/** Moves the set times. The other releases follow the event by themselves. */
export async function shiftContent(tx: Arena, eventId: string, shiftMs: number): Promise<void> {
  await tx.db
    .updateTable('exclusives')
    .set({ unlocksAt: sql`unlocks_at + make_interval(secs => ${shiftMs / 1000})`, version: sql`version + 1` })
    .where('eventId', '=', eventId)
    .where('unlocks', '=', 'time')
    .execute();
}
