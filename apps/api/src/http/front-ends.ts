import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../services/refusal';

// Both front ends set styles from script, and editors may point at pictures and video elsewhere.
const POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' https: data: blob:",
  "media-src 'self' https: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** From this file in a checkout, or from the bundle in dist/server. */
const DIST = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../../dist' : '..', import.meta.url),
);

/** Serves the phone app's web build at /app and the console at /staff. Any other address below them is a screen. */
export async function serveFrontEnds(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: DIST, serve: false, preCompressed: true, suppressWarning: true });
  const options = { config: { access: 'public', compress: false }, schema: { hide: true } } as const;
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  for (const [prefix, folder] of [
    ['/app', 'app'],
    ['/staff', 'console'],
  ] as const) {
    app.get(prefix, options, (_request, reply) => reply.redirect(`${prefix}/`));
    app.get<{ Params: { '*': string } }>(`${prefix}/*`, options, (request, reply) => {
      const root = path.join(DIST, folder);
      if (!existsSync(root)) throw notFound('page (run "npm run build")');
      const wanted = request.params['*'];
      const isScreen = !path.extname(wanted);
      const hashed = /^(assets|_expo)\//.test(wanted) && !isScreen;
      return reply
        .headers({
          'content-security-policy': POLICY,
          'cache-control': hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        })
        .sendFile(isScreen ? 'index.html' : wanted, root, { cacheControl: false });
    });
  }
}
