import { z } from 'zod';
import { instant, requiredText, uuid } from '../core/fields';
import { staffRecords } from '../core/records';
import { prizeFields } from '../prizes/prize';
import { competitionKindSchema } from './entering';
import { CHOICE_LIMITS, optionList, optionText } from './options';

export const competitionRecords = staffRecords('competitions', {
  fields: {
    eventId: uuid,
    kind: competitionKindSchema,
    title: requiredText(),
    /** A giveaway has none of these three. */
    question: requiredText(CHOICE_LIMITS.questionLength).nullable().default(null),
    options: optionList.nullable().default(null),
    rightAnswer: optionText.nullable().default(null),
    opensAt: instant,
    closesAt: instant,
    ...prizeFields,
  },
  shown: {
    eventTitle: z.string(),
    timeZone: z.string(),
    frozen: z.boolean(),
    entryCount: z.int(),
    drawnAt: z.string().nullable(),
    link: z.string(),
  },
  filters: { eventId: uuid },
});
export type CompetitionInput = z.output<typeof competitionRecords.input>;
export type CompetitionRecord = z.output<typeof competitionRecords.record>;
