import { File, Paths } from 'expo-file-system';

// Only the name is saved, because iOS moves an app's folders when it is updated.
const named = (name: string): File => new File(Paths.document, name);

/** Moves a picture out of the cache, which the phone may clear. Returns the name that the others take. */
export async function keepDraftFile(uri: string, key: string): Promise<string> {
  const name = `draft-${key}.jpg`;
  await new File(uri).move(named(name));
  return name;
}

export const draftFileUri = (name: string): string => named(name).uri;

export const readDraftFile = (name: string): Promise<ArrayBuffer> => named(name).arrayBuffer();

export function removeDraftFile(name: string): void {
  const file = named(name);
  if (file.exists) file.delete();
}
