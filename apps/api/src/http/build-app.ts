import { LIMITS, SERVER_TIME_HEADER } from '@arena/shared';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RouteOptions,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { ROUTES } from '../routes';
import { checkAccess } from '../services/accounts/access';
import { findSession } from '../services/accounts/sessions';
import type { Arena } from '../services/arena';
import { notFound } from '../services/refusal';
import { controlCrowd } from './crowd-control';
import { createEdge } from './edge';
import { replyEncoder } from './encode-reply';
import { sendError } from './errors';
import { serveFrontEnds } from './front-ends';
import { serveMetrics } from './metrics';

declare module 'fastify' {
  interface FastifyInstance {
    routeTable: RouteOptions[];
  }
}

const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function guardRoutes(app: FastifyInstance, arena: Arena): void {
  app.decorate('routeTable', []);
  app.decorateRequest('actor', null);
  app.addHook('onRoute', (route) => {
    if (route.method === 'OPTIONS') return;
    const access = route.config?.access;
    if (!access)
      throw new Error(`${String(route.method)} ${route.url} must say who may call it, in config.access.`);
    app.routeTable.push(route);
    if (access === 'public') return;
    // Before the body is read, so that a stranger cannot make the server take an upload.
    route.onRequest = [route.onRequest ?? []].flat().concat(async (request) => {
      const token = /^Bearer (\S{1,200})$/.exec(request.headers.authorization ?? '')?.[1];
      request.actor = token ? await findSession(arena, token) : null;
      checkAccess(request.actor, access);
    });
  });
}

export async function buildApp(arena: Arena): Promise<FastifyInstance> {
  const stamp = (): Record<string, string | number> => ({
    ...SAFE_HEADERS,
    [SERVER_TIME_HEADER]: arena.clock.now(),
  });
  const app = Fastify({
    loggerInstance: arena.log as FastifyBaseLogger,
    // Addresses can hold a payment page's or a reset link's secret, so only the route is logged, below.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply.headers(stamp())),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => replyEncoder(schema));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers(SAFE_HEADERS);
    next();
  });
  app.addHook('onSend', (_request, reply, _payload, next) => {
    reply.header(SERVER_TIME_HEADER, arena.clock.now());
    // Without this, a stopping server would wait for idle keep-alive connections.
    if (arena.changes.closed) reply.header('connection', 'close');
    next();
  });
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, next) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(elapsedTime),
    };
    request.log[status >= 400 || request.method !== 'GET' ? 'info' : 'debug'](entry, 'request');
    next();
  });
  guardRoutes(app, arena);
  controlCrowd(app, arena.clock);
  serveMetrics(app, arena);

  // Lets Metro's and Vite's pages call the demo during development.
  if (arena.settings.demo) {
    await app.register(cors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
    });
  }
  await app.register(formbody);
  await app.register(compress, { encodings: ['gzip'], threshold: 2800, globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Arena', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
  await serveFrontEnds(app);
  for (const addRoutes of ROUTES) await app.register(async (scope) => addRoutes(createEdge(scope, arena)));
  return app;
}
