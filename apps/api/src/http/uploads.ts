import type { Readable } from 'node:stream';
import { MINUTE_MS } from '@arena/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** A phone that loses its signal never closes its connection, and would hold one of the route's places for good. */
const LONGEST_SILENCE_MS = MINUTE_MS;

/** Adds routes whose body is a file, which is left unread for `readUpload`. */
export async function withUploads(
  app: FastifyInstance,
  addRoutes: (uploads: FastifyInstance) => unknown,
): Promise<void> {
  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, next) => next(null));
    addRoutes(uploads);
  });
}

export function readUpload<T>(
  { raw, headers }: FastifyRequest,
  read: (body: Readable, declaredBytes: number) => Promise<T>,
): Promise<T> {
  raw.setTimeout(LONGEST_SILENCE_MS);
  // What is left of a refused file is discarded, since a browser reads no answer until it has sent it all.
  return read(raw, Number(headers['content-length'] ?? 0)).finally(() => raw.resume());
}
