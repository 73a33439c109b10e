import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { MEDIA_LIMITS, MEDIA_RULES, MEDIA_TYPES, showMegabytes, type MediaKind } from '@arena/shared';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../refusal';

/** What one kind of upload accepts. */
export interface UploadTerms {
  accepts: { kind: MediaKind; types: string[]; bytes: number }[];
  /** Finishes "Use ...". */
  advice: string;
}

export const EDITOR_UPLOADS: UploadTerms = {
  accepts: (['image', 'video'] as const).map((kind) => ({
    kind,
    types: MEDIA_TYPES[kind],
    bytes: MEDIA_LIMITS.bytes[kind],
  })),
  advice: `a picture (${MEDIA_RULES.image}) or a video in ${MEDIA_RULES.video}`,
};

const SIGNATURE_BYTES = 4100;

function checkSize(bytes: number, limit: number): void {
  if (bytes > limit)
    throw new Refusal(413, 'too_large', `That file is too large. The limit is ${showMegabytes(limit)}.`);
}

/** Streams an upload to `file`, and stops as soon as its first bytes or its size rule it out. */
export async function receiveUpload(
  source: Readable,
  file: string,
  terms: UploadTerms,
  declaredBytes = 0,
): Promise<MediaKind> {
  checkSize(declaredBytes, Math.max(...terms.accepts.map(({ bytes }) => bytes)));
  let head = Buffer.alloc(0);
  let accepted: UploadTerms['accepts'][number] | undefined;

  async function identify(): Promise<UploadTerms['accepts'][number]> {
    const type = await fileTypeFromBuffer(head).catch(() => undefined);
    const match = terms.accepts.find(({ types }) => type && types.includes(type.mime));
    if (!match)
      throw new Refusal(415, 'wrong_type', `That kind of file is not accepted. Use ${terms.advice}.`);
    return match;
  }

  async function* checked(): AsyncGenerator<Buffer> {
    let bytes = 0;
    // Destroying a request would drop the connection before the refusal could be sent.
    for await (const chunk of source.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (!accepted) {
        head = Buffer.concat([head, chunk]);
        if (bytes >= SIGNATURE_BYTES) accepted = await identify();
      }
      if (accepted) checkSize(Math.max(bytes, declaredBytes), accepted.bytes);
      yield chunk;
    }
  }

  try {
    await writeFile(file, checked(), { flush: true });
  } catch (error) {
    if (source.errored) throw new Refusal(400, 'interrupted', 'The upload was interrupted. Try again.');
    throw error;
  }
  return (accepted ?? (await identify())).kind;
}
