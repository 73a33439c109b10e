import { randomUUID } from 'node:crypto';
import type { ArenaClient } from '@arena/api-client';
import {
  getMenu,
  getProfile,
  isSlotOpen,
  listEvents,
  listVenues,
  payCheckout,
  placeCheckout,
  priceBasket,
  showItemName,
  usableDeals,
  getCheckout,
  type ArenaEvent,
  type Checkout,
} from '@arena/shared';
import { ARENA } from '../../apps/api/src/demo/programme';
import type { DemoServer } from './demo-server';
import { clientFor, signInAs, signUp, type Person } from './people';

/** One demo server, which a worker's tests share. Make new fans, and leave the rest as you found it. */
export interface Demo extends DemoServer {
  guest: ArenaClient;
  editor: Person;
  /** Assigned to every outlet. */
  lane: Person;
  /** The soonest of each kind at the main arena. Both are open for orders. */
  concert: ArenaEvent;
  homeGame: ArenaEvent;
  newFan(options?: { displayName?: string }): Promise<Person>;
  /** Checks out and pays over HTTP: `buy(fan, event, { 'Cola (Large)': 2 })`. */
  buy(fan: Person, event: ArenaEvent, basket: Record<string, number>): Promise<Checkout>;
}

async function buy(fan: Person, event: ArenaEvent, basket: Record<string, number>) {
  const menu = await fan.call(getMenu, { params: { eventId: event.id } });
  const { creditPence, usedUpOfferIds } = await fan.call(getProfile);
  const lines = Object.entries(basket).map(([name, qty]) => {
    const item = menu.items.find((candidate) => showItemName(candidate) === name);
    if (!item) throw new Error(`${name} is not on the menu.`);
    return { item, qty };
  });
  const { creditUsedPence, toPayPence } = priceBasket(lines, {
    deals: usableDeals(menu.deals, usedUpOfferIds, Date.now()),
    creditPence,
    minimumChargePence: menu.minimumChargePence,
  });
  const { id, paymentPath } = await fan.call(placeCheckout, {
    body: {
      idempotencyKey: randomUUID(),
      eventId: event.id,
      lines: lines.map(({ item, qty }) => ({ menuItemId: item.id, qty })),
      slotIds: menu.outlets
        .filter((outlet) => lines.some(({ item }) => item.outletId === outlet.id))
        .map((outlet) => outlet.slots.find((slot) => isSlotOpen(slot, Date.now())).id),
      ageConfirmed: true,
      shown: { creditUsedPence, toPayPence },
    },
  });
  if (paymentPath)
    await fan.call(payCheckout, {
      params: { id, secret: paymentPath.split('/').at(-1) },
      body: { token: 'success' },
    });
  return fan.call(getCheckout, { params: { id } });
}

export async function describeDemo(server: DemoServer): Promise<Demo> {
  const { url, accounts } = server;
  const guest = clientFor(url);
  const [editor, lane] = await Promise.all(
    ['editor', 'lane'].map((wanted) =>
      signInAs(
        url,
        accounts.find(({ name }) => name === wanted),
      ),
    ),
  );
  const venue = (await guest.call(listVenues)).find(({ name }) => name === ARENA.name);
  const events = await guest.call(listEvents, { params: { venueId: venue.id } });
  const menus = await Promise.all(events.map(({ id }) => guest.call(getMenu, { params: { eventId: id } })));
  // The demo books its next headline night half an hour before the last one closes.
  const soon = Date.now() + 30 * 60_000;
  const onSale = events.filter((_, index) =>
    menus[index].outlets.some(({ slots }) => slots.some((slot) => isSlotOpen(slot, soon))),
  );
  return {
    ...server,
    guest,
    editor,
    lane,
    concert: onSale.find(({ type }) => type === 'concert'),
    homeGame: onSale.find(({ isHomeGame }) => isHomeGame),
    newFan: ({ displayName = 'Robin Hale' } = {}) => signUp(url, displayName),
    buy,
  };
}
