import { CallFailure } from '@arena/api-client';
import { DONE, endSession, getMenu, getProfile } from '@arena/shared';
import Bugsnag from '@bugsnag/expo';
import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { client } from '../config/client';
import { noteCrashContext, startCrashReports } from '../device/crash-reports';
import { readToken } from '../device/token-store';
import { overrideAnswers } from '../stand-in';
import { answer, enterOnce, StandInRefusal } from '../stand-in/answer';
import { fixedId } from '../stand-in/fixtures';
import { MENU } from '../stand-in/menu';
import { noteRoundTrip, serverNow } from '../stores/frame/clock';
import { pauseAfter } from '../stores/frame/failure';
import { startHeldPoll } from '../stores/frame/held-poll';
import { useNetwork } from '../stores/frame/network';
import { readRetiredTokens } from '../stores/frame/token';
import { menus } from '../stores/menu';
import { profiles, refreshProfile, signOut } from '../stores/session';
import { noSignal, openApp } from './support/open-app';

const input = { params: { eventId: fixedId(900) } };

test('being offline keeps the session, and a 401 returns to sign-in with nothing personal left', async () => {
  await openApp('account');
  await screen.findByText('sam@example.com');
  overrideAnswers(noSignal(getProfile));
  await act(refreshProfile);
  expect(screen.getByText(/You're offline/)).toBeTruthy();
  expect(await readToken()).not.toBeNull();

  overrideAnswers(
    answer(getProfile, () => {
      throw new StandInRefusal(401, { code: 'signed_out', message: 'Sign in.' });
    }),
  );
  await act(refreshProfile);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(await readToken()).toBeNull();
  expect(profiles.read({})).toBeUndefined();
});

test('signing out with no signal revokes the token once there is some', async () => {
  await openApp('account');
  overrideAnswers(noSignal(endSession));
  await act(async () => useNetwork.setState({ connected: false }));
  await act(signOut);
  expect(await readToken()).toBeNull();
  expect(await readRetiredTokens()).toHaveLength(1);

  const revoke = jest.fn(() => DONE);
  overrideAnswers(answer(endSession, revoke));
  await act(async () => useNetwork.setState({ connected: true }));
  await waitFor(async () => expect(await readRetiredTokens()).toEqual([]));
  expect(revoke).toHaveBeenCalledTimes(1);
});

test('polls and screens stay away for as long as a crowded server asks', async () => {
  const crowded = new CallFailure('server', { code: 'busy', message: 'Very busy.' }, 503, 30_000);
  expect(pauseAfter(crowded, 4000)).toBe(30_000);

  jest.useFakeTimers();
  const ask = jest.fn().mockRejectedValue(crowded);
  const poll = startHeldPoll({ ask, onReply: () => {} });
  try {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(ask).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(ask).toHaveBeenCalledTimes(2);
  } finally {
    poll.stop();
    jest.useRealTimers();
  }
});

test('a slow reply does not replace a later one', async () => {
  let release;
  const asked = new Promise((resolve) =>
    overrideAnswers(answer(getMenu, () => new Promise((reply) => resolve((release = () => reply(MENU)))))),
  );
  const slow = menus.refresh(input);
  await asked;
  overrideAnswers(answer(getMenu, () => ({ ...MENU, takingOrders: false })));
  await menus.refresh(input);
  release();
  await slow;
  expect(menus.read(input).takingOrders).toBe(false);
});

test('the stand-in keeps to the contract, and answers 409 to a repeated entry', async () => {
  overrideAnswers(answer(getMenu, () => ({ ...MENU, items: [{}] })));
  await expect(client.call(getMenu, input)).rejects.toMatchObject({ name: 'ZodError' });
  overrideAnswers(answer(getMenu, () => (enterOnce('entry'), MENU)));
  await client.call(getMenu, input);
  await expect(client.call(getMenu, input)).rejects.toMatchObject({ status: 409, code: 'already_entered' });
});

test('Bugsnag starts only with a key, and is sent ids but no contact or payment details', () => {
  startCrashReports();
  expect(Bugsnag.start).not.toHaveBeenCalled();

  Constants.expoConfig.extra = { bugsnag: { apiKey: 'a'.repeat(32) } };
  startCrashReports();
  noteCrashContext({ orderId: 'order-1', eventId: 'event-1' });
  const [{ onError, enabledBreadcrumbTypes }] = Bugsnag.start.mock.calls[0];
  const errorMessage = 'Failed for sam@example.com on 07700 900123 at https://arena.example/pay/1/secret';
  const report = { errors: [{ errorMessage }], setUser: jest.fn(), addMetadata: jest.fn() };
  onError(report);
  expect(report.errors[0].errorMessage).toBe('Failed for [removed] on [removed] at [removed]');
  expect(report.setUser).toHaveBeenCalledWith(undefined, undefined, undefined);
  expect(report.addMetadata.mock.calls).toEqual([['arena', { orderId: 'order-1', eventId: 'event-1' }]]);
  expect(enabledBreadcrumbTypes).toEqual([]);
});

test("the server's clock is taken from the quickest recent round trip", () => {
  const now = Date.now() + 3_600_000;
  const frozen = jest.spyOn(Date, 'now').mockReturnValue(now);
  noteRoundTrip({ sentAt: now - 40, receivedAt: now, serverTime: now + 4980 });
  noteRoundTrip({ sentAt: now - 900, receivedAt: now, serverTime: now + 4200 });
  expect(serverNow()).toBe(now + 5000);
  frozen.mockRestore();
});
