import { HOUR_MS, shiftInstant, type SlotInput, type SlotRecord } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { topics } from '../watching';
import { refuseWhileOrdersWait } from './live-orders';
import { requireOutlet } from './outlet-keeper';

/** Wide enough for early entry and for overtime, and narrow enough to catch a slip in the date. */
const SLACK_HOURS = 6;

export function requireNearEvent(
  event: { doorsAt: string; endsAt: string },
  startsAt: string,
  field: string,
): void {
  if (
    startsAt < shiftInstant(event.doorsAt, -SLACK_HOURS * HOUR_MS) ||
    startsAt > shiftInstant(event.endsAt, SLACK_HOURS * HOUR_MS)
  )
    throw badField(field, `A slot must start within ${SLACK_HOURS} hours of its event. Check the date.`);
}

export function requireRoom(slot: { taken: number }, capacity: number, which = 'This slot'): void {
  if (capacity < slot.taken) {
    throw badField(
      'capacity',
      `${which} already has ${slot.taken} ${slot.taken === 1 ? 'order' : 'orders'}, so its capacity cannot go below ${slot.taken}.`,
    );
  }
}

async function refuseRepeat(tx: Arena, { eventId, outletId, startsAt }: SlotInput): Promise<void> {
  const same = await tx.db
    .selectFrom('slots')
    .select('id')
    .where((eb) => eb.and({ eventId, outletId, startsAt, retired: false }))
    .executeTakeFirst();
  if (same) throw badField('startsAt', 'There is already a slot at that time.');
}

/** Wakes the fans' and the lanes' screens, which show each slot's present name and time. */
export function announceTimetable(tx: Arena, eventId: string, outletIds: string[]): void {
  tx.changes.announce(topics.edited);
  tx.changes.announce(topics.timetable);
  for (const outletId of outletIds) tx.changes.announce(topics.lane(eventId, outletId));
}

export const slotKeeper = recordKeeper<'slots', SlotInput, SlotRecord>({
  table: 'slots',
  noun: 'slot',
  select: (arena) =>
    arena.db
      .selectFrom('slots as s')
      .innerJoin('outlets as o', 'o.id', 's.outletId')
      .innerJoin('events as e', 'e.id', 's.eventId')
      .innerJoin('venues as v', 'v.id', 'e.venueId')
      .selectAll('s')
      .select(['o.name as outletName', 'e.title as eventTitle', 'v.timeZone'])
      .select((eb) => eb('e.endsAt', '<=', nowInstant(arena)).$castTo<boolean>().as('ended')),
  search: ['name', 'outletName', 'eventTitle'],
  sort: ['startsAt', 'name', 'outletName', 'eventTitle', 'capacity', 'taken'],
  retires: true,
  async beforeSave(tx, { input, before }) {
    if (before && (before.eventId !== input.eventId || before.outletId !== input.outletId))
      throw badField('outletId', 'A slot stays with its event and outlet.');
    const event = await tx.db
      .selectFrom('events')
      .select(['venueId', 'doorsAt', 'endsAt'])
      .where('id', '=', input.eventId)
      .where('retired', '=', false)
      .executeTakeFirst();
    if (!event) throw badField('eventId', 'Choose an event.');
    if ((await requireOutlet(tx, input.outletId)).venueId !== event.venueId)
      throw badField('outletId', "Choose an outlet at the event's venue.");
    if (before?.startsAt !== input.startsAt) requireNearEvent(event, input.startsAt, 'startsAt');
    if (before) requireRoom(before, input.capacity);
    else await refuseRepeat(tx, input);
  },
  async afterSave(tx, { input, before }) {
    if (before && (before.startsAt !== input.startsAt || before.name !== input.name))
      announceTimetable(tx, input.eventId, [input.outletId]);
  },
  beforeRemove: (tx, { id, name }) => refuseWhileOrdersWait(tx, { id }, name ? `“${name}”` : 'That slot'),
});
