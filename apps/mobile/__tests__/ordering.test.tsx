import { getMenu, placeCheckout, showClock, watchOrders } from '@arena/shared';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import { openTab } from '../navigation/actions';
import { roundsOf, showLines } from '../rules/orders';
import { stockShelves } from '../rules/shelves';
import { overrideAnswers } from '../stand-in';
import { answer, StandInRefusal } from '../stand-in/answer';
import { editOrder, payAtOnce } from '../stand-in/answers/ordering';
import { fixedId, inMinutes } from '../stand-in/fixtures';
import { MENU } from '../stand-in/menu';
import { readLatestOrders } from '../stores/orders';
import { noSignal, openApp } from './support/open-app';

// The presets pose as Expo Go, which has no notices.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
  useKeepAwake: jest.fn(),
}));

const SLOW = { timeout: 20_000 };
const see = (text) => screen.findByText(text, {}, SLOW);
async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name }, SLOW);
  await act(async () => fireEvent.press(target));
}

function allowNotices(allowed) {
  const settings = { authorizationStatus: allowed ? 1 : 0 };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.displayNotification.mockClear();
}

async function openBasketWithDrink() {
  await openApp('shop');
  await press('Add Berry Cooler');
  await press(/^View basket/);
}

async function buyDrink() {
  await openBasketWithDrink();
  await press('Pay £2.00');
  await see('K7MX4A');
  return readLatestOrders()[0];
}

test('an allergen filter hides what contains it and what does not say', async () => {
  await openApp('shop');
  await see('Allergens not stated');
  await press('Filter by diet and allergens');
  await press('Milk', 'checkbox');
  await press('Show 2 items');
  expect(screen.getByText('Berry Cooler')).toBeTruthy();
  expect(screen.queryByText('Cheese Toastie')).toBeNull();
  expect(screen.queryByText('Soup of the Day')).toBeNull();
});

test('the basket keeps to the stock, and asks for the 18+ confirmation before anything is sent', async () => {
  const sent = jest.fn(({ body }) => payAtOnce(body));
  overrideAnswers(answer(placeCheckout, sent));
  await openApp('shop');
  await press('Add Tour Shirt');
  for (let taps = 0; taps < 3; taps++) await press('One more Tour Shirt');
  await see('Only 3 of Tour Shirt left.');
  await press(/^Add Lager/);
  await press(/Half/, 'radio');
  await press('Add · £3.50');
  await press('View basket, 4 items, £48.50');
  await press('Pay £45.00');
  await see(/Confirm that you are 18 or over/);
  expect(sent).not.toHaveBeenCalled();
  await press(/I am 18 or over/, 'checkbox');
  await press('Pay £45.00');
  await see(/Bring photo ID/);
  // The first slot of each outlet has closed.
  expect(sent.mock.calls[0][0].body.slotIds).toEqual(MENU.outlets.map(({ slots }) => slots[1].id));
});

test('the key is on the disk before Pay is sent, and a retry sends the same one', async () => {
  const keys = [];
  overrideAnswers(
    answer(placeCheckout, async ({ body }) => {
      keys.push({ key: body.idempotencyKey, saved: await AsyncStorage.getItem('arena.payment') });
      return keys.length === 1 ? noSignal(placeCheckout).reply() : payAtOnce(body);
    }),
  );
  await openBasketWithDrink();
  await press('Pay £2.00');
  await see(/cannot charge you twice/);
  await press('Pay £2.00');
  await see('K7MX4A');
  expect(keys[0].saved).toContain(keys[0].key);
  expect(keys[1].key).toBe(keys[0].key);
});

test('an order whose reply was lost is found by its key, even once the basket has changed', async () => {
  const sent = jest.fn(({ body }) => (payAtOnce(body), noSignal(placeCheckout).reply()));
  overrideAnswers(answer(placeCheckout, sent), noSignal(watchOrders));
  await openBasketWithDrink();
  await press('Pay £2.00');
  await see(/cannot charge you twice/);
  await press('One more Berry Cooler');
  await press(/^Pay £/);
  await see('K7MX4A');
  expect(sent).toHaveBeenCalledTimes(1);
});

test('a slot that fills is swapped for the next, and the fan is told before anything is charged', async () => {
  const [{ id: outletId, slots }] = MENU.outlets;
  const sent = jest.fn(({ body }) => {
    if (body.slotIds[0] === slots[2].id) return payAtOnce(body);
    const details = { outletId, nextSlotId: slots[2].id };
    throw new StandInRefusal(409, { code: 'slot_full', message: 'That time is full.', details });
  });
  overrideAnswers(answer(placeCheckout, sent));
  await openBasketWithDrink();
  await press('Pay £2.00');
  await see(`That time is full. Your time at lane A is now ${showClock(slots[2].startsAt)}.`);
  expect(sent).toHaveBeenCalledTimes(1);
  await press('Pay £2.00');
  await see('K7MX4A');
});

test('an open basket hears that its lane has paused, and that it has resumed', async () => {
  await openBasketWithDrink();
  let paused = true;
  overrideAnswers(
    answer(getMenu, () => ({ ...MENU, outlets: MENU.outlets.map((outlet) => ({ ...outlet, paused })) })),
  );
  await see(/Riverside Bar has paused orders/);
  expect(screen.getByRole('button', { name: 'Pay £2.00' })).toBeDisabled();
  paused = false;
  await waitFor(() => expect(screen.getByRole('button', { name: 'Pay £2.00' })).toBeEnabled(), SLOW);
});

test('a search puts items with that name before those that only mention it', () => {
  const items = MENU.items.map((item) => ({ ...item, description: 'Good with a lager' }));
  const [first] = stockShelves({ ...MENU, items }, { search: 'lager', diets: [], avoid: [] });
  expect(first.products.map(({ sizes }) => sizes[0].name)).toEqual(['Lager', 'Berry Cooler']);
});

test('Same again takes a payment’s food and drink from every lane, less what was refunded', () => {
  const line = (name, category, qty, refundedQty = 0) => ({ name, option: '', category, qty, refundedQty });
  const order = (checkoutId, laneCode, state, ...lines) => ({ checkoutId, laneCode, state, lines });
  const rounds = roundsOf([
    order('declined', 'A', 'cancelled', line('Cola', 'drink', 1)),
    order('paid', 'B', 'paid', line('Chips', 'food', 1), line('Scarf', 'merch', 1)),
    order('paid', 'A', 'collected', line('Lager', 'drink', 3, 1), line('Wine', 'drink', 1, 1)),
  ]);
  expect(rounds.map(showLines)).toEqual(['2 × Lager, Chips']);
});

test('a payment that is already under way is offered to resume', async () => {
  overrideAnswers(
    answer(placeCheckout, () => {
      const body = {
        code: 'payment_under_way',
        message: 'A payment is under way.',
        details: { checkoutId: fixedId(901) },
      };
      throw new StandInRefusal(409, body);
    }),
  );
  await openBasketWithDrink();
  await press('Pay £2.00');
  expect(await screen.findByRole('button', { name: 'Resume it' }, SLOW)).toBeTruthy();
});

test('a ticket brightens the screen, sets a reminder, and brings notices when it moves and is ready', async () => {
  allowNotices(true);
  const order = await buyDrink();
  await waitFor(() => expect(setBrightnessAsync).toHaveBeenLastCalledWith(1));
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalled());
  const [, { timestamp }] = notifee.createTriggerNotification.mock.calls.at(-1);
  expect(Math.abs(timestamp - Date.parse(order.slotStart))).toBeLessThan(60_000);

  const noticed = (title) =>
    waitFor(
      () => expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ title })),
      SLOW,
    );
  editOrder(order.id, { slotMovedFrom: order.slotStart, slotStart: inMinutes(110) });
  await noticed('Your collection time has moved');
  await see(/Your collection time has moved from/);
  editOrder(order.id, { state: 'ready' });
  await noticed('Your order is ready');

  await act(async () => openTab('Account'));
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3)
      : expect(restoreSystemBrightnessAsync).toHaveBeenCalled(),
  );
});

test('with notices denied, the ticket says so and still turns Ready', async () => {
  allowNotices(false);
  const order = await buyDrink();
  await see(/Notifications are off/);
  editOrder(order.id, { state: 'ready' });
  await see('Ready at lane A');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a menu that was never saved says that it is offline, and loads on a retry', async () => {
  overrideAnswers(noSignal(getMenu));
  await openApp('shop', { event: { id: fixedId(902), venueId: fixedId(1) } });
  await see("You're offline");
  overrideAnswers(answer(getMenu, () => ({ ...MENU, eventId: fixedId(902) })));
  await press('Try again');
  await see('Berry Cooler');
});

test('Account leads to the history behind the credit balance', async () => {
  await openApp('account');
  await press(/£5.00/);
  await see('Welcome credit');
});
