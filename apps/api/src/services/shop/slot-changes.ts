import { inZone, MINUTE_MS, shiftInstant, showClock, type NewSlots, type SlotsChange } from '@arena/shared';
import { sql } from 'kysely';
import { atomically, type Arena } from '../arena';
import { conflict, notFound } from '../refusal';
import { eventFacts } from './event-range';
import { announceTimetable, requireNearEvent, requireRoom, slotKeeper } from './slot-keeper';

export const addSlotAtOutlets = (
  arena: Arena,
  eventId: string,
  { outletIds, ...slot }: NewSlots,
): Promise<void> =>
  atomically(arena, async (tx) => {
    await eventFacts(tx, eventId);
    for (const outletId of new Set(outletIds))
      await slotKeeper.create(tx, null, { ...slot, eventId, outletId });
  });

async function lockSlots(tx: Arena, eventId: string, ids: string[]) {
  const slots = await tx.db
    .selectFrom('slots as s')
    .innerJoin('outlets as o', 'o.id', 's.outletId')
    .select(['s.id', 's.outletId', 's.startsAt', 's.taken', 's.version', 'o.name as outletName'])
    .where('s.eventId', '=', eventId)
    .where('s.id', 'in', ids)
    .where('s.retired', '=', false)
    .orderBy('s.id')
    .forNoKeyUpdate('s')
    .execute();
  if (slots.length !== new Set(ids).size) throw notFound('slot');
  return slots;
}

export const changeManySlots = (arena: Arena, eventId: string, change: SlotsChange): Promise<void> =>
  atomically(arena, async (tx) => {
    const { moveMinutes, name, capacity } = change;
    const event = await eventFacts(tx, eventId);
    const versions = new Map(change.slots.map(({ id, version }) => [id, version]));
    const slots = await lockSlots(tx, eventId, [...versions.keys()]);
    if (slots.some(({ id, version }) => versions.get(id) !== version)) {
      throw conflict(
        'changed_meanwhile',
        'These slots have changed since you opened them, so nothing was saved. Check them and try again.',
      );
    }
    for (const slot of slots.toSorted((a, b) => b.taken - a.taken)) {
      const which = `${slot.outletName} at ${showClock(inZone(slot.startsAt, event.timeZone))}`;
      if (capacity !== undefined) requireRoom(slot, capacity, which);
      if (moveMinutes !== 0)
        requireNearEvent(event, shiftInstant(slot.startsAt, moveMinutes * MINUTE_MS), 'moveMinutes');
    }
    await tx.db
      .updateTable('slots')
      .set({
        name,
        capacity,
        startsAt: sql`starts_at + make_interval(mins => ${moveMinutes})`,
        version: sql`version + 1`,
      })
      .where('id', 'in', [...versions.keys()])
      .execute();
    announceTimetable(
      tx,
      eventId,
      slots.map(({ outletId }) => outletId),
    );
  });

export const removeManySlots = (arena: Arena, eventId: string, slotIds: string[]): Promise<void> =>
  atomically(arena, async (tx) => {
    for (const { id } of await lockSlots(tx, eventId, slotIds)) await slotKeeper.remove(tx, null, id);
  });
