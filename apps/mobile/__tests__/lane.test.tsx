import { CONFLICT_TEXT, listMyLanes, markSoldOut, sendLaneAction, watchLaneQueue } from '@arena/shared';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { feel } from '../device/haptics';
import { overrideAnswers, resetStandIn } from '../stand-in';
import { answer } from '../stand-in/answer';
import { editProfile } from '../stand-in/answers/account';
import { laneAnswers } from '../stand-in/answers/lane';
import { CONCERT, fixedId, inMinutes } from '../stand-in/fixtures';
import { sendWaiting, useOutbox } from '../stores/lane/outbox';
import { refreshQueue } from '../stores/lane/queue';
import { signIn, signOut } from '../stores/session';
import { noSignal, openApp } from './support/open-app';

let mockPermission;
jest.mock('expo-camera', () => ({
  CameraView: (props) => require('react').createElement('CameraView', { ...props, testID: 'camera' }),
  useCameraPermissions: () => [mockPermission, jest.fn()],
}));
jest.mock('../device/haptics', () => ({ feel: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
  __esModule: true,
  default: () => ({ width: 390, height: 844, scale: 2, fontScale: 1 }),
}));

beforeEach(() => {
  mockPermission = { granted: true };
  useOutbox.setState({ waiting: [], returned: [] });
});

const SLOW = { timeout: 20_000 };
const usual = (endpoint) => laneAnswers.find((one) => one.endpoint === endpoint).reply;
const card = (code) => within(screen.getByLabelText(`Order ${code}`));
const shows = (text) => screen.findByText(text, {}, SLOW);
const press = (name, place = screen) => act(async () => fireEvent.press(place.getByRole('button', { name })));
const search = (code) => act(async () => fireEvent.changeText(screen.getByLabelText('Search by code'), code));

async function openLane() {
  await openApp('lane', { role: 'lane_staff' });
  fireEvent.press(await shows('Main Bar'));
  await shows('HT7KQ4');
}

async function loseSignal() {
  overrideAnswers(noSignal(watchLaneQueue), noSignal(sendLaneAction));
  await act(refreshQueue);
}

test('a fan is turned away', async () => {
  await openApp('lane');
  expect(await shows('This is for lane staff')).toBeTruthy();
});

test('staff land on the lane after signing in, and are told if they have none', async () => {
  overrideAnswers(answer(listMyLanes, () => []));
  await openApp('account', { role: null });
  editProfile({ role: 'lane_staff' });
  await act(signIn);
  expect(await shows('No lane to work')).toBeTruthy();
});

test('the queue is by slot and oldest first, with lateness, allergens, ID and totals', async () => {
  await openLane();
  expect(screen.getAllByLabelText(/^Order /).map(({ props }) => props['aria-label'])).toEqual([
    'Order HT7KQ4',
    'Order MX3RWA',
    'Order C9VNDE',
  ]);
  for (const text of ['Late', 'Contains gluten', /^Check ID/])
    expect(card('HT7KQ4').getByText(text)).toBeTruthy();
  expect(card('C9VNDE').queryByText('Late')).toBeNull();
  expect(screen.getByLabelText('Totals to make')).toHaveTextContent('2 Lager (Pint)2 Lemonade');
});

test('an order is marked ready, and that can be undone', async () => {
  await openLane();
  await press('Mark ready', card('C9VNDE'));
  await shows('Ready (2)');
  await press('Undo');
  await shows('Ready (1)');
  expect(card('C9VNDE').getByText('Preparing')).toBeTruthy();
});

test('a new order is felt once, and a conflict is shown', async () => {
  await openLane();
  const queue = usual(watchLaneQueue)();
  const arrival = { ...queue.parts[0].orders[2], id: fixedId(5200), collectionCode: 'NEW333' };
  const conflict = {
    ...{
      id: fixedId(5201),
      orderId: arrival.id,
      orderCode: 'K9PD',
      eventId: CONCERT.id,
      eventTitle: CONCERT.title,
    },
    ...{ kind: 'refunded', message: CONFLICT_TEXT.refunded, handedOverAt: inMinutes(-1), staffName: 'Priya' },
    ...{ outletName: 'Main Bar', laneCode: 'A', resolvedAt: null, resolvedBy: null, resolution: '' },
  };
  feel.mockClear();
  overrideAnswers(
    answer(watchLaneQueue, () => ({
      ...queue,
      head: { ...queue.head, conflicts: [conflict] },
      parts: [{ index: 1, orders: [arrival] }],
    })),
  );
  await shows('NEW333');
  await act(refreshQueue);
  expect(feel.mock.calls).toEqual([['success']]);
  expect(screen.getByText(/Order K9PD.*it had been refunded/)).toBeTruthy();
});

test('a scan finds the order, a second try says who handed it over, and another lane is named', async () => {
  await openLane();
  await press('Scan');
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'https://tickets.example.com/1' });
  await shows(/not a collection code/);
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'YJ6FUP' });
  await press('Mark collected');
  await shows('YJ6FUP collected.');
  await search('yj6 fup');
  expect(screen.getByText(/Already collected at \d\d:\d\d, handed over by Sam Okafor/)).toBeTruthy();
  await search('rrw7ma');
  expect(await shows('This order is for Lane M')).toBeTruthy();
});

test('a refused camera leads to Settings', async () => {
  mockPermission = { granted: false, canAskAgain: false };
  await openLane();
  await press('Scan');
  await press('Allow the camera');
  expect(require('expo-linking').openSettings).toHaveBeenCalled();
});

test('offline, only orders that cannot be cancelled are handed over, and nothing is lost by signing out', async () => {
  await openLane();
  await loseSignal();
  await shows(/This queue is out of date/);
  await press('Mark ready', card('C9VNDE'));
  await search('C9VNDE');
  await press('Mark collected');
  await shows(/Do not hand it over yet/);
  await search('YJ6FUP');
  await press('Mark collected');
  await shows(/2 actions waiting/);

  await act(signOut);
  resetStandIn();
  editProfile({ role: 'lane_staff' });
  const sent = [];
  overrideAnswers(
    answer(sendLaneAction, (call) => {
      sent.push(call.body);
      const result = usual(sendLaneAction)(call);
      return call.body.kind === 'ready'
        ? { ...result, outcome: 'refused', message: 'It was refunded.' }
        : result;
    }),
  );
  await act(signIn);
  await act(sendWaiting);
  expect(sent).toMatchObject([{ kind: 'ready' }, { kind: 'collect', offlineAt: expect.any(String) }]);
  fireEvent.press(await shows('Main Bar'));
  expect(await shows('Ready was not recorded for order K6PD. It was refunded.')).toBeTruthy();
});

test('an action whose answer is lost is sent again with the same id', async () => {
  await openLane();
  const ids = [];
  overrideAnswers(
    answer(sendLaneAction, (call) =>
      ids.push(call.body.id) === 1 ? noSignal(sendLaneAction).reply() : usual(sendLaneAction)(call),
    ),
  );
  await press('Mark ready', card('MX3RWA'));
  await waitFor(() => expect(ids).toHaveLength(2), SLOW);
  expect(ids[1]).toBe(ids[0]);
});

test('the lane pauses and resumes, and a sold-out mark that fails says so', async () => {
  await openLane();
  await press('Lane options');
  await press('Pause new orders');
  await shows(/^Paused/);
  await press('Resume');
  await waitFor(() => expect(screen.queryByText(/^Paused/)).toBeNull(), SLOW);

  await press('Lane options');
  await press(/Sold out/);
  await shows('12 left');
  await press('Mark sold out: Lemonade');
  await shows('Put on sale');
  overrideAnswers(noSignal(markSoldOut));
  await press('Put on sale: Lemonade');
  expect(await shows(/Try again when you have signal/)).toBeTruthy();
});
