import { once } from 'node:events';
import { connect } from 'node:net';
import { getProfile, saveProfile } from '@arena/shared';
import { sql } from 'kysely';
import { symbols } from 'pino';
import { beforeAll, expect, test, vi } from 'vitest';
import { freshStorage } from './support/databases';
import { launch, refusalOf, START, useArena } from './support/harness';
import { makeNight } from './support/night';
import { checkOut, pay } from './support/ordering';
import { routesOf, send } from './support/route-table';
import { startSignIn } from './support/sign-in';

const t = useArena({ ARENA_LOG_LEVEL: 'debug' });
const logged: string[] = [];
beforeAll(
  () =>
    void vi.spyOn(t.arena.log[symbols.streamSym], 'write').mockImplementation((line) => logged.push(line)),
);

test('health answers with the server time', async () => {
  await makeNight(t);
  const response = await fetch(`${t.url}/health`);
  expect(await response.json()).toEqual({ ok: true });
  expect(response.headers.get('x-server-time')).toBe(String(START));
});

test.each([
  ['/api/nothing', 404, 'not_found'],
  ['/api/%zz', 400, 'malformed'],
])('%s gets the one error shape and the server time', async (path, status, code) => {
  const response = await fetch(t.url + path);
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
  expect(response.headers.get('x-server-time')).toBe(String(START));
});

test('the OpenAPI document describes every API route', async () => {
  const { paths } = await (await fetch(`${t.url}/api/openapi.json`)).json();
  const routes = t.app.routeTable.filter((route) => route.config.endpoint && route.method !== 'HEAD');
  const missing = routes.filter(
    (route) => !paths[route.url.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()],
  );
  expect(missing.map((route) => route.url)).toEqual([]);
});

test('nothing that the server sends may run inline script, or be framed by another site', async () => {
  const loose = [];
  for (const route of routesOf(t).filter(({ method }) => method === 'GET')) {
    const { headers } = await send(t, route, null);
    const directives = (headers.get('content-security-policy') ?? '').split('; ');
    const sourcesOf = (name: string) => directives.find((directive) => directive.startsWith(`${name} `));
    const scripts = sourcesOf('script-src') ?? sourcesOf('default-src') ?? 'unsafe';
    if (/unsafe|\*|https?:( |$)/.test(scripts) || !/'(none|self)'$/.test(sourcesOf('frame-ancestors') ?? ''))
      loose.push(route.name);
  }
  expect(loose).toEqual([]);
});

test.each([
  '/app/..%2Fserver%2Farena.js',
  '/staff/..%2F..%2Fpackage.json',
  '/app//elsewhere.example/',
  '/metrics',
])('%s gives away no file, no figures and no redirect', async (path) => {
  const response = await fetch(t.url + path, { redirect: 'manual' });
  expect(response.headers.get('location')).toBeNull();
  expect(await response.text()).toMatch(/^(\{"error"|<!doctype html>)/i);
});

test('the log holds no token, secret address or contact detail, even when the database refuses a row', async () => {
  logged.length = 0;
  const account = { displayName: 'Robin Hale', email: 'robin@example.test', password: 'a long password' };
  const flow = startSignIn(t.url);
  const token = await flow.tokenFrom(await flow.register(account));
  const fan = { ...t.clientFor(token), ...(await t.clientFor(token).call(getProfile)) };
  const night = await makeNight(t);
  const checkout = await checkOut(t, fan, night, [night.drink]);
  await fetch(t.url + checkout.paymentPath);
  await pay(t, checkout, 'wallet');
  await sql`alter table users add constraint no_phone check (phone is null)`.execute(t.db);
  expect((await refusalOf(fan.call(saveProfile, { body: { phone: '07700 900123' } }))).status).toBe(500);

  const log = logged.join('');
  expect(log).toMatch(/\/pay\/:id\/:secret.*no_phone/s);
  const secrets = [...Object.values(account), token, checkout.paymentPath.split('/').at(-1), '900123'];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('stopping does not wait for a connection that has asked nothing, as browsers keep ready', async () => {
  const storage = await freshStorage();
  const own = await launch(storage.env);
  const accepted = once(own.app.server, 'connection');
  const spare = connect(own.arena.settings.PORT, '127.0.0.1');
  await accepted;
  const [, [hadError]] = await Promise.all([own.stop(), once(spare, 'close')]);
  await storage.discard();
  expect(hadError).toBe(false);
});
