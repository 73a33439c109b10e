import type { CompetitionKind } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Edited, Instant } from './columns';

export interface CompetitionsTables {
  competitions: Edited & {
    eventId: string;
    kind: CompetitionKind;
    title: string;
    question: string | null;
    options: string[] | null;
    /** Secret until the draw. */
    rightAnswer: string | null;
    opensAt: Instant;
    closesAt: Instant;
    frozen: Generated<boolean>;
  };
  competitionEntries: {
    id: Generated<string>;
    competitionId: string;
    userId: string;
    answer: string | null;
    createdAt: Instant;
  };
}
