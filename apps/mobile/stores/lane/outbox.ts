import { sendLaneAction, type ActionResult, type LaneAction, type LaneRef } from '@arena/shared';
import { client } from '../../config/client';
import { asFailure } from '../frame/failure';
import { savedStore } from '../frame/saved-store';
import { profiles } from '../session';
import { noteAnswer } from './queue';
import { isAtLane } from './station';

/** Someone is waiting at the counter, so the lane gives up sooner than other screens do. */
export const LANE_TIMEOUT_MS = 5000;

export interface Waiting {
  staffId: string;
  lane: LaneRef;
  orderCode: string;
  action: LaneAction;
}

/** A waiting action that the server turned down. It stays on screen until it is dismissed. */
interface Returned {
  id: string;
  staffId: string;
  text: string;
}

/** It outlives a sign-out, or hand-overs would be lost. It holds no collection code, and goes when its owner is back. */
export const useOutbox = savedStore('lane.outbox', { waiting: [] as Waiting[], returned: [] as Returned[] });

const ACTION_NAMES: Record<LaneAction['kind'], string> = {
  start: 'Start',
  ready: 'Ready',
  collect: 'Collected',
  fail_id: 'The ID refund',
  undo: 'Undo',
};

export function myWaiting(): Waiting[] {
  const staffId = profiles.read({})?.id;
  return useOutbox.getState().waiting.filter((entry) => entry.staffId === staffId);
}

/** Resolves once it is on the disk. */
export const keepForLater = (entry: Waiting): Promise<void> =>
  useOutbox.save({ waiting: [...useOutbox.getState().waiting, entry] });

export const dismissReturned = (id: string): void =>
  void useOutbox.setState(({ returned }) => ({ returned: returned.filter((entry) => entry.id !== id) }));

export async function sendAction(lane: LaneRef, action: LaneAction): Promise<ActionResult> {
  const result = await client.call(
    sendLaneAction,
    { params: lane, body: action },
    { timeoutMs: LANE_TIMEOUT_MS },
  );
  noteAnswer(lane, result.order);
  return result;
}

function settle({ action, staffId, orderCode }: Waiting, problem: string): void {
  const text = `${ACTION_NAMES[action.kind]} was not recorded for order ${orderCode}. ${problem}`;
  useOutbox.setState(({ waiting, returned }) => ({
    waiting: waiting.filter((entry) => entry.action.id !== action.id),
    returned: problem ? [...returned, { id: action.id, staffId, text }] : returned,
  }));
}

async function sendInTurn(): Promise<void> {
  const stuckOrders = new Set<string>();
  for (;;) {
    const entry = myWaiting().find(({ action }) => !stuckOrders.has(action.orderId));
    if (!entry) return;
    try {
      const { outcome, message } = await sendAction(entry.lane, entry.action);
      // A lane's own conflicts come with its queue.
      settle(
        entry,
        outcome === 'conflict' && !isAtLane(entry.lane) ? 'It is with a manager, as a conflict.' : message,
      );
    } catch (error) {
      const failure = asFailure(error);
      if (failure.kind === 'refused' && failure.status !== 429)
        settle(entry, `${failure.message} Tell a manager.`);
      else if (failure.code === 'server_error') stuckOrders.add(entry.action.orderId);
      else return;
    }
  }
}

let sending: Promise<void> | null = null;

/** Sends what is waiting, oldest first, for as long as the server answers. Never rejects. */
export const sendWaiting = (): Promise<void> => (sending ??= sendInTurn().finally(() => (sending = null)));
