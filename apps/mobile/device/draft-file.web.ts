// A browser has no files to keep, so a draft's name is the picture itself, as a data address.
export async function keepDraftFile(uri: string): Promise<string> {
  const picture = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });
}

export const draftFileUri = (name: string): string => name;

export const readDraftFile = async (name: string): Promise<ArrayBuffer> => (await fetch(name)).arrayBuffer();

export function removeDraftFile(): void {}
