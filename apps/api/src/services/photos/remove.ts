import type { Arena } from '../arena';
import { removePhotoFiles } from './files';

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
  await arena.db.updateTable('photos').set({ userId: null }).where('userId', '=', userId).execute();
  await clearOwnerless(arena);
}
