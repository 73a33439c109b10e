import {
  awaitsCollection,
  canUndo,
  inZone,
  itemsLeft,
  ORDER_STATE_LOOK,
  ORDER_UNDO,
  showClock,
  UNDO_MS,
  whyNotCollectable,
  type ActionResult,
  type ConflictKind,
  type LaneAction,
  type LaneOrder,
  type OrderState,
} from '@arena/shared';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { lockWithSiblings, recordRefund } from '../orders/refund-order';
import { moveOrders } from '../orders/transitions';
import { found } from '../refusal';
import { topics } from '../watching';
import { readLaneOrder } from './lane-orders';
import type { Lane } from './lanes';

type Of<Kind extends LaneAction['kind']> = Extract<LaneAction, { kind: Kind }>;

/** One action on one locked order. */
interface Work {
  tx: Arena;
  actor: Actor;
  lane: Lane;
  order: LaneOrder;
  offlineAt: string | null;
}

type Verdict = { refusal: string } | { moved: boolean; conflict?: ConflictKind };

async function move(
  { tx, actor, lane, order, offlineAt }: Work,
  to: OrderState,
  undoing?: OrderState,
): Promise<boolean> {
  const note = [
    undoing && `Undid ${ORDER_STATE_LOOK[undoing].label}.`,
    offlineAt && `Done offline at ${showClock(inZone(offlineAt, lane.timeZone))}.`,
  ]
    .filter(Boolean)
    .join(' ');
  const moved = await moveOrders(tx, {
    orderIds: [order.id],
    to,
    actorId: actor.id,
    note,
    undo: Boolean(undoing),
  });
  return moved.length > 0;
}

/** A colleague having got there first is no reason to refuse. */
async function advance(work: Work, to: 'preparing' | 'ready'): Promise<Verdict> {
  if (work.order.state === 'refunded') return { refusal: 'This order has been refunded. Do not make it.' };
  return { moved: await move(work, to) };
}

/** Online, the lane is stopped in time. Offline, the goods have gone, so what would have stopped it is a conflict. */
async function collect(work: Work, { itemCount }: Of<'collect'>): Promise<Verdict> {
  const { order, offlineAt } = work;
  const refusal = whyNotCollectable(order);
  if (refusal && !offlineAt) return { refusal };
  if (refusal) return { moved: false, conflict: order.state === 'refunded' ? 'refunded' : 'collected_twice' };
  const tooMuch = itemCount > itemsLeft(order);
  if (tooMuch && !offlineAt)
    return { refusal: 'Part of this order has just been refunded. Check the items again.' };
  return { moved: await move(work, 'collected'), conflict: tooMuch ? 'part_refunded' : undefined };
}

async function failIdCheck({ tx, actor, order }: Work, { id, restock }: Of<'fail_id'>): Promise<Verdict> {
  if (order.state === 'collected')
    return { refusal: `${whyNotCollectable(order)} Only a manager can refund it now.` };
  const restricted = await tx.db
    .selectFrom('orderLines')
    .select(['id', 'qty', 'refundedQty'])
    .where('orderId', '=', order.id)
    .where('ageRestricted', '=', true)
    .whereRef('refundedQty', '<', 'qty')
    .execute();
  if (!awaitsCollection(order) || restricted.length === 0)
    return { refusal: 'Nothing age-restricted is left in this order.' };
  const lines = restricted.map((line) => ({ orderLineId: line.id, qty: line.qty - line.refundedQty }));
  // The sweep sends the card's part, so the queue never waits for the processor.
  await recordRefund(tx, order.id, {
    actorId: actor.id,
    idempotencyKey: id,
    reason: 'Failed ID check',
    lines,
    restock,
  });
  return { moved: false };
}

/** Takes back an action that waited in the same outbox. Says whether it had moved the order. */
async function withdraw({ tx, actor, lane, order, offlineAt }: Work, actionId: string): Promise<boolean> {
  const action = await tx.db
    .selectFrom('laneActions')
    .select(['moved', 'offlineAt'])
    .where((eb) => eb.and({ orderId: order.id, id: actionId }))
    .executeTakeFirst();
  if (
    action?.offlineAt &&
    Date.parse(offlineAt ?? nowInstant(tx)) - Date.parse(action.offlineAt) <= UNDO_MS
  ) {
    await tx.db
      .updateTable('laneConflicts')
      .set({
        resolvedAt: nowInstant(tx),
        resolvedBy: actor.id,
        resolution: 'Undone at the lane: a wrong tap.',
      })
      .where((eb) => eb.and({ orderId: order.id, actionId, resolvedAt: null }))
      .execute();
    tx.changes.announce(topics.lane(lane.eventId, lane.outletId));
  }
  return action?.moved ?? false;
}

async function undo(work: Work, { from, actionId }: Of<'undo'>): Promise<Verdict> {
  const { tx, order, offlineAt } = work;
  // Otherwise it would undo what a colleague did.
  if (actionId && !(await withdraw(work, actionId))) return { moved: false };
  if (order.state !== from)
    return {
      refusal: `This order is now ${ORDER_STATE_LOOK[order.state].label.toLowerCase()}, so that cannot be undone.`,
    };
  if (!canUndo(order, offlineAt ? Date.parse(offlineAt) : tx.clock.now()))
    return { refusal: 'It is too late to undo that: the limit is two minutes. Ask a manager.' };
  // An undo that was tapped before the order was last marked is not about that marking.
  if (offlineAt && !actionId && Date.parse(offlineAt) < Date.parse(order.markedAt))
    return { refusal: 'This order has been marked again since, so that was not undone.' };
  return { moved: await move(work, ORDER_UNDO[from]!, from) };
}

function judge(work: Work, action: LaneAction): Promise<Verdict> {
  switch (action.kind) {
    case 'start':
      return advance(work, 'preparing');
    case 'ready':
      return advance(work, 'ready');
    case 'collect':
      return collect(work, action);
    case 'fail_id':
      return failIdCheck(work, action);
    case 'undo':
      return undo(work, action);
  }
}

async function earlierOutcome(tx: Arena, { id, orderId }: LaneAction): Promise<'done' | 'conflict' | null> {
  const earlier = await tx.db
    .selectFrom('laneActions as a')
    .leftJoin('laneConflicts as c', (join) =>
      join.onRef('c.orderId', '=', 'a.orderId').onRef('c.actionId', '=', 'a.id'),
    )
    .select('c.kind')
    .where('a.orderId', '=', orderId)
    .where('a.id', '=', id)
    .executeTakeFirst();
  if (!earlier) return null;
  return earlier.kind ? 'conflict' : 'done';
}

async function record(
  { tx, actor, lane: { eventId, outletId }, offlineAt }: Work,
  { id, orderId, kind }: LaneAction,
  { moved, conflict }: Extract<Verdict, { moved: boolean }>,
): Promise<void> {
  await tx.db.insertInto('laneActions').values({ id, orderId, kind, moved, offlineAt }).execute();
  if (!conflict) return;
  await tx.db
    .insertInto('laneConflicts')
    .values({
      orderId,
      actionId: id,
      eventId,
      outletId,
      kind: conflict,
      actorId: actor.id,
      handedOverAt: offlineAt!,
    })
    .execute();
  tx.changes.announce(topics.lane(eventId, outletId));
}

/** A refusal is not recorded, so an action whose refusal was lost on the way can come again as an offline one. */
export const applyAction = (
  arena: Arena,
  actor: Actor,
  lane: Lane,
  action: LaneAction,
): Promise<ActionResult> =>
  atomically(arena, async (tx) => {
    const { paidAt } = found(
      await tx.db
        .selectFrom('orders')
        .select('paidAt')
        .where((eb) => eb.and({ id: action.orderId, eventId: lane.eventId, outletId: lane.outletId }))
        .where('paidAt', 'is not', null)
        .executeTakeFirst(),
      'order',
    );
    await lockWithSiblings(tx, action.orderId);
    const order = await readLaneOrder(tx, lane, action.orderId);
    const repeated = await earlierOutcome(tx, action);
    if (repeated) return { outcome: repeated, message: '', order };

    // A device's clock is believed only between the payment and now: the middle one of the three.
    const offlineAt = action.offlineAt ? [paidAt!, action.offlineAt, nowInstant(tx)].sort()[1]! : null;
    const work = { tx, actor, lane, order, offlineAt };
    const verdict = await judge(work, action);
    if ('refusal' in verdict) return { outcome: 'refused', message: verdict.refusal, order };
    await record(work, action, verdict);
    return {
      outcome: verdict.conflict ? 'conflict' : 'done',
      message: '',
      order: await readLaneOrder(tx, lane, order.id),
    };
  });
