import { once, setMaxListeners } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import Stripe from 'stripe';
import { Account } from './account';
import { ErrorReply, newId, nowSeconds } from './objects';
import { ROUTES, type Fault, type Operation } from './routes';

export { tokenFor, type Card } from './account';
export type { Fault, Operation };

const SECRET_KEY = 'sk_test_standin';
const WEBHOOK_SECRET = 'whsec_standin';

interface Reply {
  status: number;
  json: string;
  replayed?: boolean;
}

const replyOf = (status: number, body: object): Reply => ({ status, json: JSON.stringify(body) });
const errorOf = (status: number, type: string, code?: string) => replyOf(status, { error: { type, code } });

/**
 * A stand-in for the part of Stripe's API that the server uses, built from the SDK's types and Stripe's documented
 * errors. Give `env` to any number of server processes, with DATABASE_URL and ARENA_PUBLIC_URL.
 */
export async function startFakeStripe() {
  const stored = new Map<string, { request: string; reply: Reply | 'in_use' }>();
  const queued: { operation: Operation; fault: Fault }[] = [];
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const fake = {
    account: new Account((type, object) => {
      const event = structuredClone({
        id: newId('evt'),
        object: 'event',
        type,
        created: nowSeconds(),
        livemode: false,
        data: { object },
      }) as Stripe.Event;
      fake.events.push(event);
      const arenaUrl = fake.webhooksTo[fake.events.length % fake.webhooksTo.length];
      if (arenaUrl) fake.deliver(event, arenaUrl).catch(() => {});
    }),
    calls: [] as { operation: Operation; params: URLSearchParams; key: string | undefined }[],
    events: [] as Stripe.Event[],
    /** Servers that are sent each event as it happens, in turn. One that is missed is not sent again. */
    webhooksTo: [] as string[],
    stallMs: 10_000,
    /** Asked about every call, for random faults or an outage. */
    chooseFault: (_operation: Operation): Fault | undefined => undefined,
    failNext: (operation: Operation, ...faults: Fault[]) =>
      void queued.push(...faults.map((fault) => ({ operation, fault }))),
    /** As Stripe does after a day. */
    forgetKeys: () => stored.clear(),
    totals: () => fake.account.totals(),
    async deliver(event: object, arenaUrl: string, signing: { secret?: string; timestamp?: number } = {}) {
      const payload = JSON.stringify(event, null, 2);
      const signature = Stripe.webhooks.generateTestHeaderString({
        payload,
        secret: WEBHOOK_SECRET,
        ...signing,
      });
      const response = await fetch(`${arenaUrl}/webhooks/stripe`, {
        method: 'POST',
        headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
        body: payload,
      });
      await response.arrayBuffer();
      return response.status;
    },
  };

  function nextFault(operation: Operation) {
    const at = queued.findIndex((entry) => entry.operation === operation);
    return at < 0 ? fake.chooseFault(operation) : queued.splice(at, 1)[0]?.fault;
  }

  function perform(work: () => object, fault: Fault | undefined) {
    if (fault === '500') return errorOf(500, 'api_error');
    try {
      const result = work();
      return fault === '500_after' ? errorOf(500, 'api_error') : replyOf(200, result);
    } catch (thrown) {
      if (!(thrown instanceof ErrorReply)) throw thrown;
      return replyOf(thrown.status, { error: thrown.error });
    }
  }

  async function answer(incoming: IncomingMessage): Promise<Reply | null> {
    const url = new URL(incoming.url!, 'http://127.0.0.1');
    const body = await text(incoming).catch(() => null);
    if (body === null) return null;
    if (incoming.headers.authorization !== `Bearer ${SECRET_KEY}`)
      return errorOf(401, 'invalid_request_error');
    const id = url.pathname.split('/')[3];
    const route = ROUTES[`${incoming.method} ${id ? url.pathname.replace(`/${id}`, '/:id') : url.pathname}`];
    if (!route) return errorOf(404, 'invalid_request_error');
    const [operation, handle] = route;
    const params = new URLSearchParams(body || url.search);
    const key = incoming.headers['idempotency-key'] as string | undefined;
    fake.calls.push({ operation, params, key });

    const fault = nextFault(operation);
    if (fault === '429') return errorOf(429, 'invalid_request_error', 'rate_limit');
    if (fault === 'bare_503') return replyOf(503, { message: 'Unavailable' });
    const request = `${url.pathname}?${body}`;
    const earlier = key ? stored.get(key) : undefined;
    if (earlier && earlier.request !== request) return errorOf(400, 'idempotency_error');
    if (earlier?.reply === 'in_use') return errorOf(409, 'idempotency_error', 'idempotency_key_in_use');
    const reply = earlier
      ? { ...earlier.reply, replayed: true }
      : perform(() => handle({ account: fake.account, id: id ?? '', params, fault }), fault);
    if (fault === 'stall') {
      if (key) stored.set(key, { request, reply: 'in_use' });
      await sleep(fake.stallMs, null, { signal: stopping.signal }).catch(() => {});
    }
    if (key) stored.set(key, { request, reply });
    return fault === 'drop_reply' ? null : reply;
  }

  const server = createServer(async (incoming, outgoing) => {
    const reply = await answer(incoming);
    if (!reply) return void outgoing.destroy();
    outgoing
      .writeHead(reply.status, {
        'content-type': 'application/json',
        'request-id': newId('req'),
        ...(reply.replayed && { 'idempotent-replayed': 'true' }),
      })
      .end(reply.json);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(fake, {
    env: {
      ARENA_PAYMENTS: 'stripe',
      STRIPE_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_PUBLISHABLE_KEY: 'pk_test_standin',
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    clearFaults() {
      queued.length = 0;
      fake.chooseFault = () => undefined;
    },
    async stop() {
      stopping.abort();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}

export type FakeStripe = Awaited<ReturnType<typeof startFakeStripe>>;
