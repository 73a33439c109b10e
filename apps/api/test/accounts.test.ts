import { randomUUID } from 'node:crypto';
import {
  ACCOUNT_PAGES,
  changeEmail,
  DAY_MS,
  endSession,
  getProfile,
  HOUR_MS,
  MINUTE_MS,
  saveProfile,
  sendConfirmationMail,
} from '@arena/shared';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { ensureEditor } from '../src/services/accounts/first-editor';
import { issuePassword } from '../src/services/accounts/recovery';
import { redirectAddresses } from '../src/services/accounts/redirects';
import { readSettings } from '../src/settings';
import { refusalOf, useArena } from './support/harness';
import { openMailbox } from './support/mailbox';
import { makeNight } from './support/night';
import { postForm, startSignIn } from './support/sign-in';

const PUBLIC_URL = 'https://arena.example.test';
const mailbox = await openMailbox();
afterAll(() => void mailbox.close());
const t = useArena({
  SMTP_URL: mailbox.url,
  ARENA_MAIL_FROM: 'arena@example.test',
  ARENA_PUBLIC_URL: PUBLIC_URL,
});

const newDetails = () => ({
  displayName: 'Sam',
  email: `${randomUUID()}@example.test`,
  password: 'a long pass phrase',
});
const here = (link: string) => link.replace(PUBLIC_URL, t.url);
const statusesOf = async (responses: Promise<Response>[]) =>
  (await Promise.all(responses)).map(({ status }) => status).sort();

async function register() {
  const details = newDetails();
  const flow = startSignIn(t.url);
  const token = await flow.tokenFrom(await flow.register(details));
  await vi.waitFor(() => expect(mailbox.to(details.email)).toHaveLength(1), 10_000);
  const tryPassword = (password: string) => startSignIn(t.url).signIn({ email: details.email, password });
  return { ...details, details, token, tryPassword, ...t.clientFor(token) };
}

async function resetLinkFor(email: string) {
  await postForm(t.url + ACCOUNT_PAGES.forgot, { email });
  return here(mailbox.to(email).at(-1)!.link);
}

describe('signing in', () => {
  test('a new account is a visitor, signs in again in any letter case, and signs out one session', async () => {
    const details = newDetails();
    const first = startSignIn(t.url);
    const redirect = await first.register({ ...details, role: 'editor' });
    expect(redirect.headers.get('location')).toMatch(/^arena:\/\/signed-in\?code=\w+&state=some%20state$/);
    const phone = t.clientFor(await first.tokenFrom(redirect));
    expect(await phone.call(getProfile)).toMatchObject({
      email: details.email,
      role: 'visitor',
      creditPence: 0,
    });

    const second = startSignIn(t.url);
    const again = await second.signIn({ ...details, email: ` ${details.email.toUpperCase()} ` });
    const tablet = t.clientFor(await second.tokenFrom(again));
    await phone.call(endSession);
    expect((await refusalOf(phone.call(getProfile))).status).toBe(401);
    expect((await tablet.call(getProfile)).displayName).toBe('Sam');
  });

  test('no password, token or link is stored as it is', async () => {
    const fan = await register();
    const secret = mailbox.to(fan.email)[0]!.link.split('/').at(-1)!;
    const tables = ['users', 'sessions', 'mailLinks'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((name) => t.db.selectFrom(name).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    for (const value of [fan.password, fan.token, secret]) expect(stored).not.toContain(value);
  });

  test('a refused form comes back with its text as text, and its error', async () => {
    const { details } = await register();
    const taken = await startSignIn(t.url).register({ ...details, displayName: '"><b>Sam' });
    expect(taken.status).toBe(409);
    const page = await taken.text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;Sam"');
    expect(page).toContain('There is already an account');
    expect(page).not.toContain(details.password);
    const short = await startSignIn(t.url).register({ ...newDetails(), password: 'short' });
    expect([short.status, await short.text()]).toEqual([400, expect.stringContaining('Use at least 8')]);
  });

  test.each([
    { redirect_uri: 'https://elsewhere.example.test/app/signed-in' },
    { redirect_uri: `${PUBLIC_URL}/app/signed-in/more` },
    { redirect_uri: `${PUBLIC_URL}/staff/` },
    { client_id: 'someone-else' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { response_type: 'token' },
  ])('a request with %o is refused, and never redirected', async (changes) => {
    const flow = startSignIn(t.url, changes);
    expect(await statusesOf([flow.open(), flow.register(newDetails())])).toEqual([400, 400]);
  });

  test("the page's policy lets its form redirect to the app", async () => {
    const page = await startSignIn(t.url).open();
    expect(page.headers.get('content-security-policy')).toContain("form-action 'self' arena:;");
  });

  test('development addresses are allowed only in the demo, and loopback only with no public address', () => {
    const allowed = (env: Record<string, string>, demo = false) =>
      redirectAddresses(readSettings(env, { demo }), 'arena-app');
    expect(
      allowed({ ARENA_PUBLIC_URL: PUBLIC_URL, HOST: '0.0.0.0', ARENA_REDIRECT_URLS: 'exp://go/--/in' }),
    ).toEqual(['arena://signed-in', `${PUBLIC_URL}/app/signed-in`, 'exp://go/--/in']);
    expect(allowed({})).toContain('http://127.0.0.1:4000/app/signed-in');
    expect(allowed({})).not.toContain('http://localhost:8081/app/signed-in');
    expect(allowed({}, true)).toContain('http://localhost:8081/app/signed-in');
  });

  test('a code needs its verifier, client and address, works once, and expires', async () => {
    const { details } = await register();
    const flow = startSignIn(t.url);
    for (const changes of [
      { code_verifier: 'x'.repeat(43) },
      { code_verifier: '' },
      { client_id: 'arena-console' },
      { redirect_uri: `${PUBLIC_URL}/app/signed-in` },
      { grant_type: 'password' },
    ])
      expect((await flow.exchange(await flow.signIn(details), changes)).status).toBe(400);
    const redirect = await flow.signIn(details);
    expect(await statusesOf([1, 2, 3].map(() => flow.exchange(redirect)))).toEqual([200, 400, 400]);
    const stale = await flow.signIn(details);
    t.clock.advance(6 * MINUTE_MS);
    expect(await (await flow.exchange(stale)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  test('guessing is slowed for that account alone, even all at once, and the wait grows', async () => {
    const [fan, neighbour] = [await register(), await register()];
    const statuses = await statusesOf(Array.from({ length: 20 }, (_, n) => fan.tryPassword(`guess ${n}`)));
    expect(statuses).toEqual([...Array(5).fill(400), ...Array(15).fill(429)]);
    expect((await fan.tryPassword(fan.password)).headers.get('retry-after')).toBe('15');
    expect((await neighbour.tryPassword(neighbour.password)).status).toBe(303);
    t.clock.advance(15_000);
    expect((await fan.tryPassword('another guess')).status).toBe(400);
    expect((await fan.tryPassword(fan.password)).headers.get('retry-after')).toBe('30');
    t.clock.advance(30_000);
    expect((await fan.tryPassword(fan.password)).status).toBe(303);
  });
});

describe('mail', () => {
  test('a reset works once, ends every session and unused code, and lifts the wait', async () => {
    const fan = await register();
    const flow = startSignIn(t.url);
    const unusedCode = await flow.signIn(fan.details);
    for (let n = 0; n < 5; n++) await fan.tryPassword('wrong');
    const [older, link] = [await resetLinkFor(fan.email), await resetLinkFor(fan.email)];
    expect(mailbox.to(fan.email).at(-1)!.link).toContain(`${PUBLIC_URL}/account/reset-password/`);
    expect((await fetch(link)).status).toBe(200);
    expect((await postForm(link, { password: 'short' })).status).toBe(400);

    const password = 'a different phrase';
    expect(await statusesOf([1, 2, 3].map(() => postForm(link, { password })))).toEqual([200, 410, 410]);
    expect((await fetch(older)).status).toBe(410);
    expect((await refusalOf(fan.call(getProfile))).status).toBe(401);
    expect((await flow.exchange(unusedCode)).status).toBe(400);
    expect((await fan.tryPassword(fan.password)).status).toBe(400);
    expect((await fan.tryPassword(password)).status).toBe(303);
  });

  test('an account gets three reset mails an hour, the page never says so, and links expire', async () => {
    const { email } = await register();
    const ask = (address: string) => postForm(t.url + ACCOUNT_PAGES.forgot, { email: address });
    const asks = [...Array(6).fill(email), 'nobody@example.test'].map(ask);
    expect(await statusesOf(asks)).toEqual(Array(7).fill(200));
    expect(mailbox.to(email).filter(({ text }) => text.includes('Reset your'))).toHaveLength(3);
    expect(mailbox.to('nobody@example.test')).toEqual([]);
    t.clock.advance(HOUR_MS);
    expect((await fetch(here(mailbox.to(email).at(-1)!.link))).status).toBe(410);
    expect((await fetch(await resetLinkFor(email))).status).toBe(200);
  });

  test('an address is confirmed once, by the button on its link, which cannot reset a password', async () => {
    const fan = await register();
    const link = here(mailbox.to(fan.email)[0]!.link);
    const asReset = link.replace(ACCOUNT_PAGES.confirm, ACCOUNT_PAGES.reset);
    expect((await postForm(asReset, { password: 'a different phrase' })).status).toBe(410);
    await fetch(link);
    expect((await fan.call(getProfile)).mustConfirmEmail).toBe(true);
    const taps = Array.from({ length: 10 }, () => postForm(link, {}));
    expect(await statusesOf(taps)).toEqual([200, ...Array(9).fill(410)]);
    expect((await fan.call(getProfile)).mustConfirmEmail).toBe(false);
  });

  test('changing the address needs the password, and voids the links sent to the old one', async () => {
    const [fan, other] = [await register(), await register()];
    const change = (email: string, password = fan.password) =>
      fan.call(changeEmail, { body: { email, password } });
    const { email } = newDetails();
    expect(await refusalOf(change(email, 'wrong'))).toMatchObject({
      status: 400,
      fields: { password: expect.any(String) },
    });
    expect((await refusalOf(change(other.email))).code).toBe('email_taken');
    const oldLink = here(mailbox.to(fan.email)[0]!.link);
    expect(await change(email)).toMatchObject({ email, mustConfirmEmail: true });
    expect((await postForm(oldLink, {})).status).toBe(410);
    await fan.call(sendConfirmationMail);
    expect((await refusalOf(fan.call(sendConfirmationMail))).status).toBe(429);
    await vi.waitFor(() => expect(mailbox.to(email)).toHaveLength(2), 10_000);
  });

  test('a mail that the mail server refuses is reported', async () => {
    const fan = await register();
    mailbox.refuse(fan.email);
    expect((await postForm(t.url + ACCOUNT_PAGES.forgot, { email: fan.email })).status).toBe(503);
  });

  test('with no mail set up the page says so, and nobody is asked to confirm', async ({ onTestFinished }) => {
    const fan = await register();
    t.arena.settings.SMTP_URL = undefined;
    onTestFinished(() => void (t.arena.settings.SMTP_URL = mailbox.url));
    expect(await (await fetch(t.url + ACCOUNT_PAGES.forgot)).text()).toContain('has not set up email');
    expect((await fan.call(getProfile)).mustConfirmEmail).toBe(false);
    expect((await refusalOf(fan.call(sendConfirmationMail))).code).toBe('mail_not_set_up');
  });
});

test('a profile keeps the parts that are not sent, and follows the chosen event to its venue', async () => {
  const [fan, { event, venue }] = [await t.person(), await makeNight(t)];
  const draft = await makeNight(t, { event: { status: 'draft' } });
  const save = (body: object) => fan.call(saveProfile, { body });
  await save({ phone: '07700 900123', selectedEventId: event.id, role: 'editor', creditPence: 500 });
  expect((await refusalOf(save({ displayName: 'No', selectedEventId: draft.event.id }))).status).toBe(404);
  expect(await save({})).toMatchObject({
    displayName: 'Sam',
    phone: '07700 900123',
    selectedVenueId: venue.id,
    role: 'visitor',
    creditPence: 0,
  });
  expect(await save({ selectedEventId: null })).toMatchObject({
    selectedVenueId: null,
    phone: '07700 900123',
  });
});

test('the operator makes an editor, and recovers one by doing so again', async () => {
  const details = newDetails();
  expect(await ensureEditor(t.arena, details)).toBe('created');
  const flow = startSignIn(t.url, { client_id: 'arena-console', redirect_uri: `${PUBLIC_URL}/staff/` });
  const editor = t.clientFor(await flow.tokenFrom(await flow.signIn(details)));
  expect((await editor.call(getProfile)).role).toBe('editor');
  const recovered = { ...details, password: 'a different phrase' };
  expect(await ensureEditor(t.arena, recovered)).toBe('recovered');
  expect((await refusalOf(editor.call(getProfile))).status).toBe(401);
  expect(await statusesOf([flow.signIn(recovered), flow.signIn(details)])).toEqual([303, 400]);
});

test('the operator gives a fan a new password, which ends the old one and its sessions', async () => {
  const fan = await register();
  const password = await issuePassword(t.arena, fan.email);
  expect((await refusalOf(fan.call(getProfile))).status).toBe(401);
  expect(await statusesOf([fan.tryPassword(password), fan.tryPassword(fan.password)])).toEqual([303, 400]);
  expect(await issuePassword(t.arena, 'nobody@example.test')).toBeNull();
});

test('the sweep deletes what has expired, and nothing sooner', async () => {
  const fan = await register();
  await fan.tryPassword(fan.password);
  await fan.tryPassword('wrong');
  t.clock.advance(4 * DAY_MS);
  await t.sweep();
  for (const table of ['authorizationCodes', 'mailLinks', 'passwordGuesses'] as const)
    expect(await t.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect((await fan.call(getProfile)).email).toBe(fan.email);
  t.clock.advance(180 * DAY_MS);
  await t.sweep();
  expect(await t.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});
