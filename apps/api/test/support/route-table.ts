import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@arena/shared';
import fc from 'fast-check';
import { z } from 'zod';
import type { TestArena } from './harness';

export const routesOf = (t: TestArena) =>
  t.app.routeTable
    .flatMap((route) => [route.method].flat().map((method) => ({ method, url: route.url, ...route.config })))
    .filter((route) => route.method !== 'HEAD')
    .map((route) => ({ ...route, name: `${route.method} ${route.url}` }));

export type Route = ReturnType<typeof routesOf>[number];

export interface Sent {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const asText = (value: unknown) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

/** Sends anything at all to a route, which the typed client would not. */
export async function send(
  t: TestArena,
  route: Route,
  token: string | null,
  { params = {}, query = {}, body }: Sent = {},
) {
  const path = route.url.replace(/:(\w+)|\*/g, (_, name = '*') =>
    encodeURIComponent(asText(params[name] ?? randomUUID())),
  );
  const search = new URLSearchParams(Object.entries(query).map(([key, value]) => [key, asText(value)]));
  const hasBody = route.method === 'POST' || route.method === 'PUT';
  const response = await fetch(`${t.url}${path}?${search}`, {
    method: route.method,
    redirect: 'manual',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(hasBody && { 'content-type': 'application/json' }),
    },
    body: hasBody ? JSON.stringify(body === undefined ? {} : body) : undefined,
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; drop table users; --",
  '<script>alert(1)</script>',
  '=1+1',
  '%_\\',
  '../../x',
  '__proto__',
  '🏒'.repeat(15),
  'x'.repeat(3000),
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e300];
const TIMES = [
  '2027-01-09T19:00:00Z',
  '2027-01-09T22:00:00Z',
  '2027-03-28T01:30:00+01:00',
  '2000-01-01T00:00:00Z',
  '2999-12-31T23:59:59Z',
];
const awkward = fc.constantFrom<unknown>(
  ...AWKWARD_TEXT,
  ...AWKWARD_NUMBERS,
  null,
  true,
  [],
  {},
  [[]],
  '0000-00-00T00:00:00Z',
  '2027-02-30',
);

export interface Generation {
  /** Real ids for a field, so that a request gets past "not found". */
  idsFor(field: string): string[];
  /** How often, in a hundred, a value is swapped for an awkward one. */
  spoil: number;
}

function fitting(schema, field: string, how: Generation): fc.Arbitrary<unknown> {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, field, how)));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, inner]) => [
        name,
        valueFor(inner, name, how),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array': {
      const minLength = schema.minItems ?? 0;
      return fc.array(valueFor(schema.items ?? {}, field, how), {
        minLength,
        maxLength: Math.min(schema.maxItems ?? 3, minLength + 2),
      });
    }
    case 'integer':
    case 'number': {
      const [least, most] = [schema.minimum ?? -1e9, schema.maximum ?? 1e9];
      return fc.constantFrom(
        least,
        most,
        ...[1, 1, 2, 20].map((usual) => Math.min(most, Math.max(least, usual))),
      );
    }
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (schema.format === 'uuid') return fc.constantFrom(...how.idsFor(field));
      if (schema.format === 'date-time') return fc.constantFrom(...TIMES);
      if (schema.format === 'date') return fc.constantFrom(...TIMES.map((time) => time.slice(0, 10)));
      if (/url$/i.test(field)) return fc.constant('https://example.test/a');
      if (/colour|accent/.test(field)) return fc.constant('#00D9C0');
      if (field === 'timeZone') return fc.constant('Europe/London');
      return fc.stringMatching(/^[A-Za-z0-9]{4}$/);
    default:
      return fc.constant(null);
  }
}

const valueFor = (schema, field: string, how: Generation) =>
  fc.oneof(
    { arbitrary: fitting(schema, field, how), weight: 100 - how.spoil },
    { arbitrary: awkward, weight: how.spoil },
  );

/** Seeded requests for a route, from its own schemas. */
export function requestsFor(route: Route, how: Generation, seed: number, numRuns: number): Sent[] {
  const endpoint: Partial<Endpoint> = route.endpoint ?? {
    params: z.object(
      Object.fromEntries([...route.url.matchAll(/:(\w+)|\*/g)].map(([, name = '*']) => [name, z.uuid()])),
    ),
    body: z.object({}),
  };
  const parts = (['params', 'query', 'body'] as const).flatMap((part) => {
    if (!endpoint[part]) return [];
    const schema = z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
    return [[part, (part === 'body' ? valueFor : fitting)(schema, part, how)]];
  });
  return fc.sample(fc.record(Object.fromEntries(parts)), { seed, numRuns });
}
