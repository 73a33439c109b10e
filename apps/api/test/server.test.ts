import { expect, test } from 'vitest';
import { START, useArena } from './support/harness';
import { makeNight } from './support/night';

const t = useArena();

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
