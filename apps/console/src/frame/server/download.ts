import { client } from './client';

export function saveFile(content: BlobPart, fileName: string): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** A plain link would not carry the editor's token. */
export async function downloadFile(url: string, fileName: string): Promise<void> {
  saveFile(await client.send<Blob>({ url, responseType: 'blob' }), fileName);
}
