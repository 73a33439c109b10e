import { MINUTE_MS, shiftInstant, type EventType } from '@arena/shared';
import type { Arena } from '../arena';
import { topics } from '../watching';

const DEFAULT_CAPACITY = 150;

type Pattern = [name: string, from: 'doorsAt' | 'startsAt', minutes: number][];

const PATTERNS: Record<EventType, Pattern> = {
  concert: [
    ['As doors open', 'doorsAt', 15],
    ['Before the show', 'startsAt', -15],
    ['Interval', 'startsAt', 60],
    ['During the show', 'startsAt', 120],
  ],
  hockey: [
    ['As doors open', 'doorsAt', 15],
    ['Before face-off', 'startsAt', -15],
    ['First interval', 'startsAt', 35],
    ['Second interval', 'startsAt', 90],
  ],
};

/** Gives the usual slots to each outlet that trades at the event and has none. Call it in a transaction. */
export async function addDefaultSlots(tx: Arena, eventId: string): Promise<void> {
  // The lock keeps two editors from both finding an outlet without slots.
  const event = await tx.db
    .selectFrom('events')
    .select(['type', 'doorsAt', 'startsAt', 'endsAt'])
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const outlets = await tx.db
    .selectFrom('listedOutlets')
    .select('id')
    .where('eventId', '=', eventId)
    .where(
      'id',
      'not in',
      tx.db
        .selectFrom('slots')
        .select('outletId')
        .where('eventId', '=', eventId)
        .where('retired', '=', false),
    )
    .execute();
  if (outlets.length === 0) return;

  const times: { name: string; startsAt: string }[] = [];
  for (const [name, from, minutes] of PATTERNS[event.type]) {
    const startsAt = shiftInstant(event[from], minutes * MINUTE_MS);
    if (startsAt > (times.at(-1)?.startsAt ?? event.doorsAt) && startsAt < event.endsAt)
      times.push({ name, startsAt });
  }
  if (times.length === 0) times.push({ name: '', startsAt: event.doorsAt });

  await tx.db
    .insertInto('slots')
    .values(
      outlets.flatMap(({ id }) =>
        times.map((time) => ({ ...time, eventId, outletId: id, capacity: DEFAULT_CAPACITY })),
      ),
    )
    .execute();
  tx.changes.announce(topics.edited);
}
