import {
  cancelMyOrder,
  getOrder,
  getReceiptLink,
  listPastOrders,
  watchOrders,
  type Order,
} from '@arena/shared';
import { client } from '../config/client';
import { onServer } from '../config/settings';
import { orderNews } from '../rules/orders';
import { startHeldPoll } from './frame/held-poll';
import { savedCopies, type Copy } from './frame/saved-copies';
import type { PushSource } from './push-channel';
import { refreshProfile } from './session';

const LATEST = { query: {} };
const NONE: Order[] = [];
/** The held poll does the work. This is for a network that drops it without a word. */
const SAFETY_REFRESH_MS = 30_000;

/** Holds every live order, which is what keeps a paid order's code on the phone. */
const latest = savedCopies(watchOrders);
const olderOrders = savedCopies(getOrder);
export const pastOrders = savedCopies(listPastOrders);

export const useLatestOrders = (): Order[] => latest.useSaved(LATEST)?.value ?? NONE;
export const readLatestOrders = (): Order[] => latest.read(LATEST)?.value ?? NONE;
export const refreshLatestOrders = (): Promise<unknown> => latest.refresh(LATEST);

export function useOrder(id: string): Copy<Order> {
  const list = latest.useCopy(LATEST, { everyMs: SAFETY_REFRESH_MS });
  const listed = list.data?.value.find((order) => order.id === id);
  const older = olderOrders.useCopy(listed ? null : { params: { id } });
  return listed ? { ...list, data: listed } : older;
}

/** Orders as the fan last heard of them. A notice is whatever the poll finds different. */
let told = NONE;

/** Saves orders that another call returned, ahead of the poll. */
export function keepOrders(orders: Order[]): void {
  if (orders.length === 0) return;
  // A new order can change before the poll first sees it.
  told = [...told, ...orders.filter((order) => told.every(({ id }) => id !== order.id))];
  const known = readLatestOrders();
  const added = orders.filter((order) => known.every(({ id }) => id !== order.id));
  const updated = known.map((old) => orders.find(({ id }) => id === old.id) ?? old);
  latest.put(LATEST, { tag: '', value: [...added, ...updated] });
}

export async function cancelOrder(id: string): Promise<void> {
  keepOrders(await client.call(cancelMyOrder, { params: { id } }));
  void refreshProfile();
}

export const fetchReceiptAddress = async (id: string): Promise<string> =>
  onServer((await client.call(getReceiptLink, { params: { id } })).path);

export async function fetchOrdersAfter(after: string): Promise<{ rows: Order[]; more: boolean }> {
  const { orders, more } = await client.call(listPastOrders, { query: { after } });
  return { rows: orders, more };
}

export const orderPushSource: PushSource = (emit) => {
  told = readLatestOrders();
  return startHeldPoll({
    ask: (seen, signal) => client.call(watchOrders, { query: { seen } }, { signal }),
    onReply(reply) {
      const news = orderNews([...told, ...readLatestOrders()], reply.value);
      told = reply.value;
      latest.put(LATEST, reply);
      news.forEach(emit);
      // A refund changes the credit balance.
      if (news.length > 0) void refreshProfile();
    },
  }).stop;
};
