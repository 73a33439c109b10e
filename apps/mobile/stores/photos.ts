import {
  blockPoster,
  deletePhoto,
  getWall,
  getWallForMe,
  liftPhotoBlock,
  listOwnPhotos,
  listPhotoBlocks,
  reportPhoto,
  type Bookmark,
  type Photo,
  type PhotoPage,
  type ReportReason,
} from '@arena/shared';
import { client } from '../config/client';
import { asFailure } from './frame/failure';
import { savedCopies, type Copy } from './frame/saved-copies';
import { useIsSignedIn } from './session';

const REFRESH = { everyMs: 30_000 };
const FIRST_PAGE = { query: {} };
const wallOf = (eventId: string) => ({ params: { eventId }, ...FIRST_PAGE });

const guestWalls = savedCopies(getWall, { keep: 2 });
const ownWalls = savedCopies(getWallForMe, { keep: 2 });
const ownPhotos = savedCopies(listOwnPhotos);
export const photoBlocks = savedCopies(listPhotoBlocks);

/** A saved first page, and the way to the pages after it. */
export interface PhotoFeed {
  first: Copy<PhotoPage>;
  fetchAfter: (bookmark: Bookmark) => Promise<PhotoPage>;
}

export function useWallFeed(eventId: string): PhotoFeed {
  const signedIn = useIsSignedIn();
  const asGuest = guestWalls.useCopy(signedIn ? null : wallOf(eventId), REFRESH);
  const asFan = ownWalls.useCopy(signedIn ? wallOf(eventId) : null, REFRESH);
  return {
    first: signedIn ? asFan : asGuest,
    fetchAfter: (query) => client.call(signedIn ? getWallForMe : getWall, { params: { eventId }, query }),
  };
}

export const useOwnFeed = (): PhotoFeed => ({
  first: ownPhotos.useCopy(FIRST_PAGE, REFRESH),
  fetchAfter: (query) => client.call(listOwnPhotos, { query }),
});

export const pageWithout = (page: PhotoPage, id: string): PhotoPage => ({
  ...page,
  photos: page.photos.filter((photo) => photo.id !== id),
});

export function showPosted(photo: Photo): void {
  const { photos, next } = pageWithout(ownPhotos.read(FIRST_PAGE) ?? { photos: [], next: null }, photo.id);
  ownPhotos.put(FIRST_PAGE, { photos: [photo, ...photos], next });
}

/** At once, because the next refresh may be a long time coming. */
function stopShowing({ id, eventId }: Photo): void {
  const [wall, own] = [ownWalls.read(wallOf(eventId)), ownPhotos.read(FIRST_PAGE)];
  if (wall) ownWalls.put(wallOf(eventId), pageWithout(wall, id));
  if (own) ownPhotos.put(FIRST_PAGE, pageWithout(own, id));
}

/** For a removal whose first reply was lost, or that someone else got to first. */
function unlessGone(error: unknown): void {
  if (asFailure(error).code !== 'not_found') throw error;
}

export async function deleteOwnPhoto(photo: Photo): Promise<void> {
  await client.call(deletePhoto, { params: { id: photo.id } }).catch(unlessGone);
  stopShowing(photo);
}

export async function reportToStaff(photo: Photo, reason: ReportReason): Promise<void> {
  await client.call(reportPhoto, { params: { id: photo.id }, body: { reason } }).catch(unlessGone);
  stopShowing(photo);
}

export async function blockPosterOf(photo: Photo): Promise<void> {
  await client.call(blockPoster, { params: { id: photo.id } });
  stopShowing(photo);
  // Only the server knows which other photos are theirs.
  await ownWalls.refresh(wallOf(photo.eventId));
}

export async function unblock(id: string): Promise<void> {
  await client.call(liftPhotoBlock, { params: { id } }).catch(unlessGone);
  photoBlocks.put({}, photoBlocks.read({})?.filter((block) => block.id !== id) ?? []);
}
