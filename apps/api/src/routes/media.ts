import { allowMediaPreviews, byId, DONE, storedMediaSchema, UPLOAD_PATH } from '@arena/shared';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Edge } from '../http/edge';
import { readUpload, withUploads } from '../http/uploads';
import { findMedia, storeMedia } from '../services/media';
import { publicUrl } from '../settings';

// A browser's <img> and <video> cannot send a bearer header, so an editor's token also travels as this cookie.
const PREVIEW_COOKIE = 'arena_preview';
const PREVIEW_SECONDS = 30 * 24 * 60 * 60;
const IN_COOKIE = new RegExp(`(?:^|; )${PREVIEW_COOKIE}=([\\w-]{1,200})`);

export const tokenOf = ({ headers }: FastifyRequest): string | undefined =>
  (/^Bearer (\S{1,200})$/.exec(headers.authorization ?? '') ?? IN_COOKIE.exec(headers.cookie ?? ''))?.[1];

const widthQuery = z.object({ w: z.coerce.number().positive().max(100_000).optional() });

export async function mediaRoutes({ app, arena }: Edge): Promise<void> {
  app.get<{ Params: z.output<typeof byId>; Querystring: z.output<typeof widthQuery> }>(
    '/media/:id',
    {
      config: { access: 'public', compress: false },
      schema: { summary: 'Fetch a picture or a video', params: byId, querystring: widthQuery },
      onError: async (_request, reply) => void reply.header('cache-control', 'no-store'),
    },
    async (request, reply) => {
      const { folder, name, isPublic } = await findMedia(arena, {
        id: request.params.id,
        wantedWidth: request.query.w,
        token: tokenOf(request),
      });
      return reply
        .header('cache-control', isPublic ? 'public, max-age=31536000, immutable' : 'no-store')
        .sendFile(name, folder, { cacheControl: false });
    },
  );

  const { path, access, summary } = allowMediaPreviews;
  app.post(path, { config: { access }, schema: { summary } }, async (request, reply) => {
    const secure = publicUrl(arena.settings).startsWith('https:') ? '; Secure' : '';
    const cookie = `${PREVIEW_COOKIE}=${tokenOf(request)}; Path=/media; HttpOnly; SameSite=Strict; Max-Age=${PREVIEW_SECONDS}${secure}`;
    return reply.header('set-cookie', cookie).send(DONE);
  });

  await withUploads(app, (uploads) =>
    uploads.post(
      UPLOAD_PATH,
      {
        config: { access: 'editor' },
        schema: { summary: 'Upload a picture or a video as the body', response: { 200: storedMediaSchema } },
      },
      (request) => readUpload(request, (body, declaredBytes) => storeMedia(arena, body, { declaredBytes })),
    ),
  );
}
