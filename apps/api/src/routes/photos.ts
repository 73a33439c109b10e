import {
  blockPoster,
  byId,
  countPhotoPiles,
  deletePhoto,
  DONE,
  getWall,
  getWallForMe,
  liftPhotoBlock,
  listOwnPhotos,
  listPhotoBlocks,
  listPhotoPile,
  moderatePhotos,
  PHOTO_FILES_PATH,
  postPhoto,
  reportPhoto,
} from '@arena/shared';
import { z } from 'zod';
import type { Edge } from '../http/edge';
import { readUpload, withUploads } from '../http/uploads';
import * as photos from '../services/photos';
import { tokenOf } from './media';

const sizeQuery = z.object({ size: z.enum(['full', 'small']).default('full') });

async function fileRoutes({ app, arena }: Edge): Promise<void> {
  app.get<{ Params: z.output<typeof byId>; Querystring: z.output<typeof sizeQuery> }>(
    `${PHOTO_FILES_PATH}/:id`,
    {
      config: { access: 'public', compress: false },
      schema: { summary: 'Fetch a Photo Wall picture', params: byId, querystring: sizeQuery },
    },
    async (request, reply) => {
      const wanted = { ...request.params, ...request.query, token: tokenOf(request) };
      const { folder, name, isPublic } = await photos.findPhotoFile(arena, wanted);
      // A cache must ask each time, because a photo can be taken down at any moment.
      return reply
        .header('cache-control', isPublic ? 'no-cache' : 'no-store')
        .sendFile(name, folder, { cacheControl: false });
    },
  );

  // Not through `serve`, so that slow uploads have their own count and cannot crowd out ordering.
  const { path, access, summary, query, response } = postPhoto;
  await withUploads(app, (uploads) =>
    uploads.post<{ Querystring: z.output<typeof query> }>(
      path,
      { config: { access }, schema: { summary, querystring: query, response: { 200: response } } },
      (request) =>
        readUpload(request, (body, declaredBytes) =>
          photos.addPhoto(arena, { ...request.query, userId: request.actor!.id }, body, declaredBytes),
        ),
    ),
  );
}

export async function photosRoutes(edge: Edge): Promise<void> {
  const { arena, serve, serveShared } = edge;
  await fileRoutes(edge);

  serveShared(getWall, ({ params, query }) => photos.readGuestWall(arena, params.eventId, query));
  serve(getWallForMe, ({ actor, params, query }) => photos.readWall(arena, params.eventId, actor.id, query));
  serve(listOwnPhotos, ({ actor, query }) => photos.readOwnPhotos(arena, actor.id, query));
  serve(deletePhoto, ({ actor, params }) =>
    photos.removeOwnPhoto(arena, actor.id, params.id).then(() => DONE),
  );

  serve(reportPhoto, ({ actor, params, body }) =>
    photos.addReport(arena, actor.id, params.id, body.reason).then(() => DONE),
  );
  serve(blockPoster, ({ actor, params }) => photos.addBlock(arena, actor.id, params.id).then(() => DONE));
  serve(listPhotoBlocks, ({ actor }) => photos.readBlocks(arena, actor.id));
  serve(liftPhotoBlock, ({ actor, params }) =>
    photos.removeBlock(arena, actor.id, params.id).then(() => DONE),
  );

  serve(listPhotoPile, ({ actor, params, query }) => photos.readPile(arena, actor, params, query));
  serve(countPhotoPiles, ({ params }) => photos.countPiles(arena, params.eventId));
  serve(moderatePhotos, ({ actor, body }) => photos.decidePhotos(arena, actor, body));
}
