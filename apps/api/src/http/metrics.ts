import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Arena } from '../services/arena';
import { countUnsettled } from '../services/health';
import { notFound } from '../services/refusal';
import { sameSecret } from '../services/secrets';

/** Prometheus metrics at /metrics, for whoever holds `ARENA_METRICS_TOKEN`. Without that setting there are none. */
export function serveMetrics(app: FastifyInstance, arena: Arena): void {
  const token = arena.settings.ARENA_METRICS_TOKEN;
  if (!token) return;
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'arena_request_seconds',
    help: 'Time to answer, by route. Held polls wait on purpose.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 30],
    registers,
  });
  new Gauge({
    name: 'arena_unsettled',
    help: 'Payments and refunds whose outcome is not final, across all processes.',
    labelNames: ['kind'],
    registers,
    async collect() {
      for (const [kind, count] of Object.entries(await countUnsettled(arena))) this.set({ kind }, count);
    },
  });

  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, next) => {
    durations.observe({ method, route: routeOptions.url ?? 'unknown', status }, elapsedTime / 1000);
    next();
  });
  app.get(
    '/metrics',
    { config: { access: 'public', urgent: true }, schema: { hide: true } },
    async (request, reply) => {
      if (!sameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) throw notFound('address');
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
