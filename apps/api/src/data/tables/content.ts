import type { ExclusiveKind, Unlocks } from '@arena/shared';
import type { Generated, Selectable } from 'kysely';
import type { Edited, Instant } from './columns';

interface Exclusives extends Edited {
  eventId: string;
  kind: ExclusiveKind;
  title: string;
  teaser: Generated<string>;
  coverUrl: string | null;
  mediaUrl: string | null;
  body: Generated<string>;
  unlocks: Generated<Unlocks>;
  unlocksAt: Instant | null;
  position: Generated<number>;
}

export interface ContentTables {
  exclusives: Exclusives;
  /** A view: each item with the moment of its release, which is null for "at once". */
  timedExclusives: Selectable<Exclusives> & {
    timeZone: string;
    eventTitle: string;
    announced: boolean;
    releaseAt: Instant | null;
  };
}
