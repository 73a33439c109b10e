import { MINUTE_MS } from '@arena/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../services/arena';
import { Refusal } from '../services/refusal';

/** Per process. More than this only wait for the database, in front of lanes and payments. */
export const MOST_AT_WORK = 256;

/** Per account and process. Nothing is counted per address, because a whole crowd shares one. */
export const REQUESTS_PER_MINUTE = { visitor: 1200, lane_staff: 12_000, editor: 12_000 } as const;

const BUSY_RETRY_SECONDS = 2;

function limitAccounts(clock: Clock): (request: FastifyRequest) => Refusal | undefined {
  const minutes = new LRUCache<string, { from: number; requests: number }>({ max: 50_000 });
  return ({ actor }) => {
    if (!actor) return;
    const now = clock.now();
    let minute = minutes.get(actor.id);
    if (!minute || Math.abs(now - minute.from) >= MINUTE_MS)
      minutes.set(actor.id, (minute = { from: now, requests: 0 }));
    if (++minute.requests <= REQUESTS_PER_MINUTE[actor.role]) return;
    const retryAfterSeconds = Math.ceil((minute.from + MINUTE_MS - now) / 1000);
    return new Refusal(429, 'too_many_requests', 'That was too many requests. Wait a minute.', {
      details: { retryAfterSeconds },
    });
  };
}

const isHeldPoll = ({ routeOptions, query }: FastifyRequest): boolean =>
  Boolean(routeOptions.config.endpoint?.query?.shape.seen && (query as { seen?: string }).seen);

/**
 * Turns away what the server cannot get to soon, before any of it is done. Urgent calls and held polls are not counted.
 * Each page or upload route has a count of its own, so slow uploads or a rush of sign-ins cannot stop ordering.
 */
export function controlCrowd(app: FastifyInstance, clock: Clock): void {
  const overLimit = limitAccounts(clock);
  const atWork = new Map<string, number>();
  const admitted = new WeakMap<FastifyRequest, string>();

  app.addHook('preHandler', (request, _reply, next) => {
    const { config, url = '' } = request.routeOptions;
    const refusal = overLimit(request);
    if (refusal || config.urgent || isHeldPoll(request)) return next(refusal);
    const kind = config.endpoint ? 'api' : url;
    const count = atWork.get(kind) ?? 0;
    if (count >= MOST_AT_WORK) {
      return next(
        new Refusal(503, 'busy', 'The arena is very busy. Try again in a moment.', {
          details: { retryAfterSeconds: BUSY_RETRY_SECONDS },
        }),
      );
    }
    atWork.set(kind, count + 1);
    admitted.set(request, kind);
    next();
  });

  app.addHook('onSend', (request, _reply, _payload, next) => {
    const kind = admitted.get(request);
    if (kind !== undefined) atWork.set(kind, (atWork.get(kind) ?? 1) - 1);
    admitted.delete(request);
    next();
  });
}
