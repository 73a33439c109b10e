import { deleteOwnAccount, getDeletionOutlook, getLightshow, toInstant, watchLightshow } from '@arena/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { readToken } from '../device/token-store';
import { openTab } from '../navigation/actions';
import { createLightPlayer } from '../rules/light-player';
import { overrideAnswers } from '../stand-in';
import { answer, StandInRefusal } from '../stand-in/answer';
import { editShow } from '../stand-in/answers/lightshow';
import { noteRoundTrip, serverNow } from '../stores/frame/clock';
import { useNetwork } from '../stores/frame/network';
import { noSignal, openApp } from './support/open-app';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const USUAL = 0.3;
let brightness;

beforeEach(() => {
  jest.clearAllMocks();
  brightness = USUAL;
  useNetwork.setState({ inForeground: true });
  Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => void (brightness = level));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') brightness = USUAL;
  });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const torch = () => screen.UNSAFE_queryByType('CameraView');
const eventually = (check) => waitFor(check, { timeout: 10_000 });
const expectColour = (backgroundColor) =>
  eventually(() => expect(screen.getByTestId('light-surface')).toHaveStyle({ backgroundColor }));

let version = 1;
const showOf = (colour, effect) =>
  editShow({ version: ++version, cues: [{ colour, effect, durationMs: 60_000 }] });

describe('the lightshow', () => {
  test.each([
    ['the show', () => press('Leave the lightshow')],
    ['the screen', () => act(async () => openTab('Home'))],
    ['the app', () => act(async () => useNetwork.setState({ inForeground: false }))],
  ])('leaving %s restores the brightness and puts the torch out', async (_what, leave) => {
    showOf('#FF0000', 'pulse');
    await openApp('lightshow');
    await screen.findByText('Warning: flashing lights');
    await press(/Flash my torch/, 'checkbox');
    expect([brightness, torch(), screen.queryByTestId('light-surface')]).toEqual([USUAL, null, null]);

    await press('Join the lightshow');
    await eventually(() => expect([brightness, torch().props.enableTorch]).toEqual([1, true]));
    expect(Haptics.selectionAsync).toHaveBeenCalled();
    await leave();
    await eventually(() => expect([brightness, torch()]).toEqual([USUAL, null]));
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  test('with the camera and the brightness refused, it points to Settings and plays all the same', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    Brightness.setBrightnessAsync.mockRejectedValue(new Error('Not allowed'));
    showOf('#00FF00', 'solid');
    await openApp('lightshow');
    await press(/Flash my torch/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Flash my torch/ })).not.toBeChecked();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await press('Join the lightshow');
    await expectColour('#00FF00');
    expect(torch()).toBeNull();
  });

  test('a stop and a start need only the signal, and saved cues play on with none', async () => {
    showOf('#0000FF', 'solid');
    await openApp('lightshow');
    await press(/Turn my brightness/, 'checkbox');
    await press('Join the lightshow');
    await expectColour('#0000FF');
    expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();

    overrideAnswers(noSignal(getLightshow));
    editShow({ startsAt: null });
    await expectColour('#000000');
    expect(screen.getAllByText('Waiting for the show')).not.toHaveLength(0);
    editShow({ startsAt: toInstant(Date.now()) });
    await expectColour('#0000FF');
    overrideAnswers(noSignal(watchLightshow));
    await press('Leave the lightshow');
    await press('Join the lightshow');
    await expectColour('#0000FF');
  });

  test('the phone holds the flash limit against unsafe cues, restarts and a jumping clock', () => {
    jest.useFakeTimers();
    const changes = [];
    const play = createLightPlayer({
      serverNow: () => Date.now() + (changes.length % 4) * 130,
      onLight: () => changes.push(performance.now()),
      onCue: () => {},
    });
    const cues = ['#FFFFFF', '#FF0000'].map((colour) => ({ colour, effect: 'solid', durationMs: 100 }));
    for (let restart = 0; restart < 20; restart++) {
      const stop = play({ cues, repeats: true, startsAt: toInstant(Date.now()) });
      jest.advanceTimersByTime(500);
      stop();
    }
    expect(changes.length).toBeGreaterThan(40);
    expect(changes.filter((at, index) => at - changes[index - 6] < 1000)).toEqual([]);
  });

  test('a held poll does not spoil the offset, however old it is, and a changed phone clock is noticed', () => {
    jest.useFakeTimers();
    const offset = () => serverNow() - Date.now();
    const trip = (tookMs, aheadMs) =>
      noteRoundTrip({
        sentAt: Date.now() - tookMs,
        receivedAt: Date.now(),
        serverTime: Date.now() + aheadMs - 20,
      });
    trip(40, 180_000);
    jest.advanceTimersByTime(20 * 60_000);
    trip(25_000, 180_000);
    expect(offset()).toBe(180_000);
    trip(600, -60_000);
    trip(40, -60_000);
    expect(offset()).toBe(-60_000);
  });
});

test('deleting the account warns, needs the password and a yes, and asks again if more would be lost', async () => {
  const sent = [];
  let creditPence = 500;
  overrideAnswers(
    answer(getDeletionOutlook, () => ({
      creditPence,
      refunded: [],
      unrefunded: [],
      unclaimedPrizes: 0,
      paymentUnderWay: false,
    })),
    answer(deleteOwnAccount, ({ body }) => {
      sent.push(body.shownLossPence);
      if (body.shownLossPence < creditPence)
        throw new StandInRefusal(409, { code: 'loss_changed', message: 'It changed.' });
      return { ok: true };
    }),
  );
  await openApp('account');
  await press('Delete account');
  await screen.findByText(/You will lose £5.00 of credit/);
  await press('Delete my account');
  await screen.findByText('Enter your password.');
  fireEvent.changeText(screen.getByLabelText('Your password'), 'a long pass phrase');
  await press('Delete my account');
  await press('Keep my account');
  expect(sent).toEqual([]);

  creditPence = 1500;
  await press('Delete my account');
  await press('Yes, delete it');
  await screen.findByText(/You will lose £15.00 of credit/);
  await press('Delete my account');
  await press('Yes, delete it');
  await screen.findByText('Your account has been deleted.');
  expect([sent, await readToken()]).toEqual([[500, 1500], null]);
});
