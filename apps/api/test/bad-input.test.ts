import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { LIMITS, placeCheckout, refusalSchema } from '@arena/shared';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { listTables } from '../src/data/schema-map';
import { topUpDemo } from '../src/demo';
import { loadAccounts } from '../src/demo/accounts';
import { useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy } from './support/ordering';
import { requestsFor, routesOf, send } from './support/route-table';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 2027);
const REQUESTS_PER_ROUTE = Number(process.env.BAD_INPUT_REQUESTS ?? 14);
/** A wrong password is refused, and is meant to be counted. */
const COUNTS_REFUSALS = /guess/;

const t = useArena();
const idsByTable = new Map<string, string[]>();
let fingerprint: () => Promise<string>;

beforeAll(async () => {
  await topUpDemo(t.arena, await loadAccounts(t.arena));
  const night = await makeNight(t);
  for (let count = 0; count < 3; count++)
    await buy(t, await t.person('visitor', { creditPence: 300 }), night, [night.beer, night.shirt]);
  const tables = await listTables(t.db);
  for (const { name } of tables.filter(({ columns }) => columns.includes('id'))) {
    const { rows } = await sql<{
      id: string;
    }>`select id::text from ${sql.id(name)} order by ctid desc limit 3`.execute(t.db);
    idsByTable.set(
      name.replaceAll('_', ''),
      rows.map(({ id }) => id),
    );
  }
  // A row's xmin changes whenever it is written.
  const versions = tables
    .filter(({ name }) => !COUNTS_REFUSALS.test(name))
    .map(({ name }) => `(select count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) from ${name})`);
  fingerprint = async () =>
    (await sql.raw<{ all: string }>(`select array[${versions}]::text as all`).execute(t.db)).rows[0].all;
});

/** Ids from the tables whose names resemble the field's, or for `id` the route's. */
function idsFor(url: string, field: string) {
  const noun = field === 'id' ? (/([\w-]+)\/:id/.exec(url)?.[1] ?? '') : field.replace(/Ids?$/, '');
  const stem = noun.toLowerCase().replace('people', 'users').replaceAll('-', '').replace(/s$/, '');
  const real =
    idsByTable.get(`${stem}s`) ??
    [...idsByTable].filter(([table]) => table.includes(stem)).flatMap(([, ids]) => ids);
  return [...real, ...real, randomUUID()];
}

test('generated input never causes a 500, and a refusal changes nothing', { timeout: 600_000 }, async () => {
  const problems = [];
  const destroys = (route) => Number(route.method === 'DELETE' || route.url.endsWith('/cancel'));
  for (const route of routesOf(t).sort((a, b) => destroys(a) - destroys(b))) {
    const { token } = await t.person(route.access === 'signed_in' ? 'visitor' : 'editor');
    const how = (spoil: number) => ({ idsFor: (field: string) => idsFor(route.url, field), spoil });
    let before = await fingerprint();
    for (const request of [4, 30].flatMap((spoil) =>
      requestsFor(route, how(spoil), SEED, REQUESTS_PER_ROUTE / 2),
    )) {
      const { status, text, headers } = await send(t, route, token, request);
      const report = (problem: string) =>
        problems.push(`${route.name} ${problem}: ${JSON.stringify(request).slice(0, 300)}`);
      if (status >= 500) report(`answered ${status}`);
      if (!headers.has('x-server-time')) report('has no server time');
      if (status >= 400 && route.endpoint && !refusalSchema.safeParse(JSON.parse(text)).success)
        report('has another error shape');
      if (route.method === 'GET') continue;
      const after = await fingerprint();
      if (status >= 400 && after !== before) report(`changed something and answered ${status}`);
      before = after;
    }
  }
  expect(problems).toEqual([]);
});

test.each([
  ['broken JSON', '{"lines":', 'application/json', 400],
  ['a body past the limit', JSON.stringify({ pad: 'x'.repeat(LIMITS.bodyBytes) }), 'application/json', 413],
  ['another content type', '<basket/>', 'application/xml', 415],
])('%s is refused in the one error shape', async (_name, body, type, status) => {
  const headers = { authorization: `Bearer ${(await t.person()).token}`, 'content-type': type };
  const response = await fetch(t.url + placeCheckout.path, { method: 'POST', headers, body });
  expect([response.status, refusalSchema.safeParse(await response.json()).success]).toEqual([status, true]);
});

test('a body that never ends is refused as soon as it passes the limit', async () => {
  const headers = { authorization: `Bearer ${(await t.person()).token}`, 'content-type': 'application/json' };
  const upload = httpRequest(t.url + placeCheckout.path, { method: 'POST', headers });
  upload.write(' '.repeat(LIMITS.bodyBytes + 1));
  const [{ statusCode }] = await once(upload, 'response');
  upload.destroy();
  expect(statusCode).toBe(413);
});

/** The places in a JSON schema where a caller may send text or a list of any length. */
function unbounded(schema, at: string): string[] {
  const fixedLength =
    schema.format || schema.enum || 'const' in schema || /^\^[^*+]*\$$/.test(schema.pattern ?? '');
  const types = [schema.type].flat();
  const open =
    (types.includes('string') && !schema.maxLength && !fixedLength) ||
    (types.includes('array') && !schema.maxItems);
  const inner = [
    ...Object.entries(schema.properties ?? {}),
    ...[schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? []].flat().map((part) => ['', part]),
  ];
  return [...(open ? [at] : []), ...inner.flatMap(([name, part]) => unbounded(part, `${at} ${name}`.trim()))];
}

/** A flag in an address is text to a JSON schema, though it takes only a few words. */
function markFlags({ zodSchema, jsonSchema }) {
  if (zodSchema.out instanceof z.ZodBoolean) jsonSchema.format = 'flag';
}

test('every text and list that a route takes has a limit', () => {
  const open = routesOf(t).flatMap(({ name, endpoint }) =>
    [endpoint?.params, endpoint?.query, endpoint?.body].flatMap((part) =>
      part
        ? unbounded(z.toJSONSchema(part, { io: 'input', unrepresentable: 'any', override: markFlags }), name)
        : [],
    ),
  );
  expect(open).toEqual([]);
});
