import { z } from 'zod';
import { instant, pence, text } from '../core/fields';
import { LIMITS } from '../core/limits';
import { showPounds } from '../core/money';
import { bannerSchema } from '../home/banner';

export const DRAW_LIMITS = {
  winners: 500,
  termsLength: 4000,
  minutesAfterClosing: 10,
  claimCodeLength: 8,
} as const;

/** What can feed a draw. */
export const contestKindSchema = bannerSchema.shape.kind;
export type ContestKind = z.output<typeof contestKindSchema>;

/** The part of an editor's form that sets up a draw. */
export const prizeFields = {
  prizeKind: z.enum(['none', 'credit', 'described']),
  prizeCreditPence: pence.nullable().default(null),
  prizeDescription: text(LIMITS.nameLength).default(''),
  howToClaim: text(LIMITS.noteLength).default(''),
  winnersCount: z.int().min(1).max(DRAW_LIMITS.winners).default(1),
  promoter: text(LIMITS.noteLength).default(''),
  /** Added to the standard terms. */
  terms: text(DRAW_LIMITS.termsLength).default(''),
  /** Null for `DRAW_LIMITS.minutesAfterClosing`. */
  chosenDrawsAt: instant.nullable().default(null),
};
export type PrizeInput = z.output<z.ZodObject<typeof prizeFields>>;

export const showPrize = (prize: { prizeCreditPence: number | null; prizeDescription: string }): string =>
  prize.prizeCreditPence
    ? `${showPounds(prize.prizeCreditPence).replace(/\.00$/, '')} of food and drink credit`
    : prize.prizeDescription;

export const showWinnersCount = (count: number): string => (count === 1 ? '1 winner' : `${count} winners`);

/** For the middle of a sentence: "a signed shirt". A prize that starts with a name keeps its capital. */
export const midSentence = (prize: string): string =>
  prize.replace(/^(An?|The|One|Two|Three|Four) /, (word) => word.toLowerCase());
