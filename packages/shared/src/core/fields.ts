import { z } from 'zod';
import { LIMITS } from './limits';

export const uuid = z.uuid().toLowerCase();
export const byId = z.object({ id: uuid });
export const byEvent = z.object({ eventId: uuid });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Anything that a person types. It may be empty. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved.');

export const requiredText = (max: number = LIMITS.nameLength): z.ZodString =>
  text(max).min(1, 'This is required.');

export const pence = z.int().min(0).max(LIMITS.pricePence);
export const hexColour = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Use a colour such as #00D9C0.');

const isWebAddress = (value: string): boolean =>
  /^https?:\/\/\S+$/i.test(value) && z.url().safeParse(value).success;

export const webAddress = text(LIMITS.urlLength).refine(
  isWebAddress,
  'Use an address that starts with https://.',
);

/** A picture or video: an upload (`/media/<id>`) or an address elsewhere. */
export const mediaAddress = text(LIMITS.urlLength).refine(
  (value) => /^\/media\/[0-9a-f-]{36}$/.test(value) || isWebAddress(value),
  'Upload a file, or use an address that starts with https://.',
);

/** A moment as it is stored and as staff forms send it. Parsing gives UTC, so instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => /^2\d{3}-/.test(value), { error: 'Check the year.', abort: true })
  .overwrite((value) => new Date(value).toISOString());

/** A moment written with its venue's offset, so that a phone shows it without knowing any time zone. */
export const venueTime = z.string().brand<'VenueTime'>();
export type VenueTime = z.output<typeof venueTime>;
