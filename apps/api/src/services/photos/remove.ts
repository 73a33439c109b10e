import { DAY_MS, PHOTO_LIMITS, toInstant } from '@arena/shared';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { removePhotoFiles } from './files';
import { guestWall } from './walls';

const disown = ({ db }: Arena) => db.updateTable('photos').set({ userId: null });

/** Files go before their row, so whatever a crash interrupts is finished by the next call. */
async function clearOwnerless(arena: Arena): Promise<void> {
  const gone = await arena.db.selectFrom('photos').select('id').where('userId', 'is', null).execute();
  for (const { id } of gone) {
    await removePhotoFiles(arena, id);
    await arena.db.deleteFrom('photos').where('id', '=', id).execute();
  }
}

/**
 * Removes a person's photos, rows and files. Files cannot be rolled back, so call it outside any transaction, just
 * after the one that deletes the account has committed. That commit already stops the photos being shown or served,
 * and takes the person's reports and blocks with it. If the process dies in between, a sweep removes the files.
 */
export async function removePhotosOf(arena: Arena, userId: string): Promise<void> {
  await disown(arena).where('userId', '=', userId).execute();
  await clearOwnerless(arena);
}

export async function removeOwnPhoto(arena: Arena, userId: string, id: string): Promise<void> {
  const photo = await disown(arena)
    .where((eb) => eb.and({ id, userId }))
    .returning('eventId')
    .executeTakeFirst();
  guestWall.forget(arena, found(photo, 'photo').eventId);
  await clearOwnerless(arena);
}

/** Removes the photos that were rejected long enough ago, and any that a crash left half deleted. */
export async function sweepPhotos(arena: Arena): Promise<void> {
  await disown(arena)
    .where('state', '=', 'rejected')
    .where('stateAt', '<', toInstant(arena.clock.now() - PHOTO_LIMITS.rejectedDays * DAY_MS))
    .execute();
  await clearOwnerless(arena);
}
