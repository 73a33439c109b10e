import {
  watchLaneQueue,
  withChanges,
  type LaneOrder,
  type LaneRef,
  type QueueChanges,
  type QueueCopy,
} from '@arena/shared';
import { create } from 'zustand';
import { client } from '../../config/client';
import { feel } from '../../device/haptics';
import { serverNow } from '../frame/clock';
import type { Failure } from '../frame/failure';
import { startHeldPoll, type HeldPoll } from '../frame/held-poll';
import { useNetwork } from '../frame/network';
import { savedStore } from '../frame/saved-store';
import { isAtLane, leaveLane, useStation } from './station';

const EMPTY = {
  copy: null as QueueCopy | null,
  heardAt: 0,
  /** Orders that came in the answer to an action. Each stands until a poll sent after it has been answered. */
  answered: {} as Record<string, LaneOrder>,
};

export const useQueue = savedStore('lane.queue', EMPTY, { personal: true });

/** Why the server is out of reach, until the next poll is answered. */
export const useLink = create(() => ({ failure: undefined as Failure | undefined }));

useStation.subscribe((now, before) => {
  if (!before.station || now.station === before.station) return;
  useQueue.setState(EMPTY);
  useLink.setState({ failure: undefined });
});

let poll: HeldPoll | null = null;

export const refreshQueue = async (): Promise<void> => poll?.askNow();

export const isCutOff = (): boolean =>
  !useNetwork.getState().connected || Boolean(useLink.getState().failure);

/** An action got no answer. The poll may be hanging too, so it starts again. */
export function noteCutOff(failure: Failure): void {
  useLink.setState({ failure });
  void refreshQueue();
}

export function noteAnswer(lane: LaneRef, order: LaneOrder): void {
  if (isAtLane(lane)) useQueue.setState(({ answered }) => ({ answered: { ...answered, [order.id]: order } }));
}

/** The orders as the server last described them, without the actions that it has yet to hear of. */
export function confirmedOrders({ copy, answered }: Omit<typeof EMPTY, 'heardAt'>): Map<string, LaneOrder> {
  const orders = [...(copy?.parts.flat() ?? []), ...Object.values(answered)];
  return new Map(orders.map((order) => [order.id, order]));
}

function takeChanges(changes: QueueChanges, superseded: LaneOrder[]): void {
  const before = useQueue.getState();
  const known = confirmedOrders(before);
  const arrived = changes.parts.some(({ orders }) =>
    orders.some(({ id, state }) => state === 'paid' && !known.has(id)),
  );
  if (before.copy && arrived) feel('success');
  useQueue.setState({
    copy: withChanges(before.copy, changes),
    heardAt: serverNow(),
    answered: Object.fromEntries(
      Object.entries(before.answered).filter(([, order]) => !superseded.includes(order)),
    ),
  });
  useLink.setState({ failure: undefined });
}

/** Keeps the queue live, and returns the way to stop. */
export function followQueue(lane: LaneRef): () => void {
  const started = startHeldPoll({
    async ask(seen, signal) {
      const { copy, answered } = useQueue.getState();
      const superseded = Object.values(answered);
      const query = { seen: superseded.length > 0 ? undefined : seen, digests: copy?.digests };
      const changes = await client.call(watchLaneQueue, { params: lane, query }, { signal });
      return { tag: changes.tag, value: { changes, superseded } };
    },
    onReply: ({ value }) => isAtLane(lane) && takeChanges(value.changes, value.superseded),
    // A refusal means that this is no longer their lane, so its codes must leave the device.
    onFailure: (failure) =>
      [403, 404].includes(failure.status) && failure.kind === 'refused'
        ? leaveLane()
        : useLink.setState({ failure }),
  });
  poll = started;
  return started.stop;
}
