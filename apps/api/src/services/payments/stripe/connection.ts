import { setTimeout as sleep } from 'node:timers/promises';
import pThrottle from 'p-throttle';
import Stripe from 'stripe';
import type { Settings } from '../../../settings';
import { isLiveKey } from './keys';

export interface StripeTiming {
  timeoutMs: number;
  /** The wait before each further try after a 429. */
  backOffMs: number[];
}

const TIMING: StripeTiming = { timeoutMs: 8000, backOffMs: [250, 750, 2000] };

/** Stripe's limits, in calls a second. */
const RATE = { live: 100, testMode: 25, perEndpoint: 25 };
/** Far below the limits, so that checking the books does not hold up paying. */
const BOOKS_RATE = 10;
/** Beyond this a call is given up unsent, and the sweep tries later, so no request waits on a long queue. */
const LONGEST_QUEUE_SECONDS = 4;

export type Operation = 'create' | 'confirm' | 'read' | 'capture' | 'cancel' | 'refund' | 'books';

/** Stripe's own errors carry client secrets and quote tokens and keys, so only these parts leave the adapter. */
export class StripeFailure extends Error {
  readonly status: number | undefined;
  readonly code: string | undefined;
  /** Stripe read the request and said no, so nothing happened. After any other failure the outcome is unknown. */
  readonly refused: boolean;
  /** This is the stored answer to an earlier request with the same idempotency key. */
  readonly replayed: boolean;

  constructor(operation: Operation, error: Stripe.errors.StripeError) {
    const facts = [error.type, error.statusCode, error.code, error.requestId].filter(Boolean);
    super(`Stripe ${operation} failed: ${facts.join(' ')}`);
    this.status = error.statusCode;
    this.code = error.code;
    this.refused = error.type === 'StripeCardError' || error.type === 'StripeInvalidRequestError';
    this.replayed = isReplay(error.headers);
  }
}

export const isReplay = (headers: Record<string, string> | undefined): boolean =>
  headers?.['idempotent-replayed'] === 'true';

export const isRefusal = (error: unknown): error is StripeFailure =>
  error instanceof StripeFailure && error.refused;

/** Makes one call at Stripe's pace. A request is repeated after a 429, so a POST must carry its idempotency key. */
export type CallStripe = <T>(operation: Operation, request: (stripe: Stripe) => Promise<T>) => Promise<T>;

function pacer(limit: number): () => Promise<void> {
  const turn = pThrottle({ limit, interval: 1000, strict: true })(async () => {});
  return async () => {
    if (turn.queueSize >= limit * LONGEST_QUEUE_SECONDS)
      throw new Error('Too many calls are waiting for Stripe.');
    await turn();
  };
}

export function connectToStripe(settings: Settings, timing = TIMING): CallStripe {
  const local = settings.STRIPE_API_URL ? new URL(settings.STRIPE_API_URL) : null;
  const stripe = new Stripe(settings.STRIPE_SECRET_KEY!, {
    timeout: timing.timeoutMs,
    // The SDK's retries would skip the pacing and outlast the page's patience. The sweep retries instead.
    maxNetworkRetries: 0,
    telemetry: false,
    ...(local && { host: local.hostname, port: local.port, protocol: 'http' }),
  });
  const overall = pacer(local || isLiveKey(settings.STRIPE_SECRET_KEY) ? RATE.live : RATE.testMode);
  const endpoints: Partial<Record<Operation, () => Promise<void>>> = { books: pacer(BOOKS_RATE) };

  return async (operation, request) => {
    for (let attempt = 0; ; attempt++) {
      await (endpoints[operation] ??= pacer(RATE.perEndpoint))();
      await overall();
      try {
        return await request(stripe);
      } catch (error) {
        if (!(error instanceof Stripe.errors.StripeError)) throw error;
        const waitMs = error.type === 'StripeRateLimitError' ? timing.backOffMs[attempt] : undefined;
        if (waitMs === undefined) throw new StripeFailure(operation, error);
        // The jitter keeps several processes from returning together.
        await sleep(waitMs * (0.5 + Math.random()));
      }
    }
  };
}
