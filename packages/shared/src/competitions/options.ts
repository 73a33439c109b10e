import { z } from 'zod';
import { requiredText } from '../core/fields';

/** For a competition's question and a poll's. */
export const CHOICE_LIMITS = { questionLength: 240, optionLength: 100, fewest: 2, most: 6 } as const;

export const optionText = requiredText(CHOICE_LIMITS.optionLength);

export const optionList = z
  .array(optionText)
  .min(CHOICE_LIMITS.fewest, `Give at least ${CHOICE_LIMITS.fewest} options.`)
  .max(CHOICE_LIMITS.most, `Give at most ${CHOICE_LIMITS.most} options.`)
  .refine((options) => new Set(options).size === options.length, 'Each option must be different.');
