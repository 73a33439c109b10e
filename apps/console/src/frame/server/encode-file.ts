/** A small file as base64, to send inside JSON. The server works out its encoding. */
export function encodeFile(file: File, mostBytes: number, tooLarge: string): Promise<string> {
  return new Promise((resolve, reject) => {
    if (file.size > mostBytes) throw new Error(tooLarge);
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('That file could not be opened. Choose it again.'));
    reader.readAsDataURL(file);
  });
}
