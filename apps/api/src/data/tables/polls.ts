import type { Generated } from 'kysely';
import type { Edited, Instant } from './columns';

export interface PollsTables {
  polls: Edited & {
    eventId: string;
    question: string;
    options: string[];
    closesAt: Instant;
    frozen: Generated<boolean>;
  };
  votes: { pollId: string; userId: string; optionIndex: number };
}
