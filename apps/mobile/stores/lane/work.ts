import {
  fanCanStillCancel,
  itemsLeft,
  showClock,
  slotClosesMs,
  atSameOffset,
  toInstant,
  type LaneAction,
  type LaneOrder,
  type LaneRef,
  type OrderState,
} from '@arena/shared';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { feel } from '../../device/haptics';
import { serverNow } from '../frame/clock';
import { asFailure, isOutcomeUnknown, refusal, type Failure } from '../frame/failure';
import { profiles } from '../session';
import { keepForLater, myWaiting, sendAction, sendWaiting, type Waiting } from './outbox';
import { confirmedOrders, isCutOff, noteCutOff, useQueue } from './queue';
import { useStation } from './station';

/** What came of the latest tap. It is shown below the queue, because the order's card may have moved. */
export interface LastTap {
  orderId: string;
  text: string;
  failed: boolean;
  /** The state that it marked, if it can be undone. */
  marked?: OrderState;
  at: number;
}

const MARKS: Partial<Record<LaneAction['kind'], OrderState>> = { ready: 'ready', collect: 'collected' };

const CLEAR = { search: '', idCheckOrderId: null as string | null, lastTap: null as LastTap | null };

export const useCounter = create(() => CLEAR);
useStation.subscribe(() => useCounter.setState(CLEAR));

/** The last fan's green bar must not be taken for this one's. */
export const searchFor = (search: string): void =>
  useCounter.setState(search === '' ? { search } : { search, lastTap: null });
export const askForId = (idCheckOrderId: string | null): void => useCounter.setState({ idCheckOrderId });
export const clearLastTap = (): void => useCounter.setState({ lastTap: null });

const waitingFor = (orderId: string): Waiting[] =>
  myWaiting().filter(({ action }) => action.orderId === orderId);

/** Offline, the lane cannot see a fan cancel, so it keeps hold of any order that they still could. */
function whyNotOffline({ kind, orderId }: LaneAction): Failure | null {
  const queue = useQueue.getState();
  const order = confirmedOrders(queue).get(orderId);
  const slot = queue.copy?.head.slots.find(({ id }) => id === order?.slotId);
  if (kind !== 'collect' || !order || !slot || !fanCanStillCancel(order, slot, serverNow())) return null;
  const until = showClock(atSameOffset(slot.startsAt, slotClosesMs(slot.startsAt)));
  return refusal(
    'needs_signal',
    `Do not hand it over yet. The fan can cancel it until ${until}, so it needs a connection.`,
  );
}

/** Asks the server first. If it is out of reach, the action goes in the outbox. Resolves to whether it is waiting. */
async function carryOut(lane: LaneRef, { orderCode }: LaneOrder, action: LaneAction): Promise<boolean> {
  const obstacle = whyNotOffline(action);
  if (obstacle && waitingFor(action.orderId).length > 0) await sendWaiting();
  if (waitingFor(action.orderId).length === 0 && (obstacle || !isCutOff())) {
    try {
      const { outcome, message } = await sendAction(lane, action);
      if (outcome === 'refused') throw refusal('not_done', message);
      return false;
    } catch (error) {
      const failure = asFailure(error);
      if (!isOutcomeUnknown(failure)) throw failure;
      noteCutOff(failure);
    }
  }
  if (obstacle) throw obstacle;
  const offline = { ...action, offlineAt: toInstant(serverNow()) };
  await keepForLater({ staffId: profiles.read({})!.id, lane, orderCode, action: offline });
  return true;
}

/** Resolves to whether it was done, and never rejects. */
async function tap(order: LaneOrder, action: LaneAction, done: string): Promise<boolean> {
  const report = (text: string, failed: boolean): boolean => {
    feel(failed ? 'warning' : 'tick');
    useCounter.setState({
      lastTap: {
        orderId: order.id,
        text,
        failed,
        marked: failed ? undefined : MARKS[action.kind],
        at: serverNow(),
      },
    });
    return !failed;
  };
  try {
    const waiting = await carryOut(useStation.getState().station!.lane, order, action);
    return report(`${order.collectionCode} ${done}.${waiting ? ' Saved on this device.' : ''}`, false);
  } catch (error) {
    return report(`${order.collectionCode}: ${asFailure(error).message}`, true);
  }
}

const on = (order: LaneOrder): { id: string; orderId: string } => ({ id: randomUUID(), orderId: order.id });

export const startOrder = (order: LaneOrder): Promise<boolean> =>
  tap(order, { ...on(order), kind: 'start' }, 'started');

export const markReady = (order: LaneOrder): Promise<boolean> =>
  tap(order, { ...on(order), kind: 'ready' }, 'is ready');

export async function markCollected(order: LaneOrder): Promise<boolean> {
  const { search } = useCounter.getState();
  const done = await tap(order, { ...on(order), kind: 'collect', itemCount: itemsLeft(order) }, 'collected');
  // Clear for the next fan, unless their code is being typed already.
  if (done && useCounter.getState().search === search) searchFor('');
  return done;
}

export const refuseId = (order: LaneOrder, restock: boolean): Promise<boolean> =>
  tap(order, { ...on(order), kind: 'fail_id', restock }, 'has had its 18+ items refunded');

export function undoMarking(order: LaneOrder): Promise<boolean> {
  const [from, kind, back] =
    order.state === 'collected'
      ? (['collected', 'collect', 'Ready'] as const)
      : (['ready', 'ready', 'Preparing'] as const);
  const actionId = waitingFor(order.id).findLast(({ action }) => action.kind === kind)?.action.id;
  return tap(order, { ...on(order), kind: 'undo', from, actionId }, `is back to ${back}`);
}
