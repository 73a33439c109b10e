import { randomUUID } from 'node:crypto';
import { sendLaneAction, watchLaneQueue, withChanges, type QueueCopy } from '@arena/shared';
import type { Person, TestArena } from './harness';
import { makeNight } from './night';
import { buy, type Basket } from './ordering';

/** A member of staff's device, keeping its copy of one lane's queue as the app does. */
export function laneDevice(staff: Person, params: { eventId: string; outletId: string }) {
  let copy: QueueCopy | null = null;
  async function poll(seen?: string) {
    const changes = await staff.call(watchLaneQueue, { params, query: { seen, digests: copy?.digests } });
    copy = withChanges(copy, changes);
    return { changes, ...copy.head, orders: copy.parts.flat() };
  }
  return {
    staff,
    refresh: () => poll(),
    /** Answers only once something has changed. */
    hold: () => poll(copy?.tag),
    act: (kind: string, order: { id: string }, more: object = {}) =>
      staff.call(sendLaneAction, {
        params,
        body: {
          id: randomUUID(),
          orderId: order.id,
          kind,
          ...(kind === 'collect' && { itemCount: 1 }),
          ...more,
        },
      }),
  };
}

/** A night with two people working the bar, and a way to have a new fan buy from it. */
export async function openBar(t: TestArena, options = {}) {
  const night = await makeNight(t, options);
  const params = { eventId: night.event.id, outletId: night.bar.id };
  const device = async (displayName: string) =>
    laneDevice(await t.person('lane_staff', { outletIds: [night.bar.id], displayName }), params);
  return {
    night,
    params,
    priya: await device('Priya'),
    tom: await device('Tom'),
    async order(basket: Basket = [night.drink], creditPence = 0) {
      const fan = await t.person('visitor', { creditPence });
      return { ...(await buy(t, fan, night, basket)).orders[0]!, fan };
    },
  };
}
