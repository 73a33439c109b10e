import type { WrittenCue } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface LightshowTables {
  lightshows: {
    eventId: string;
    startsAt: Instant | null;
    repeats: Generated<boolean>;
    version: Generated<number>;
  };
  lightCues: WrittenCue & { id: Generated<string>; eventId: string; seq: number };
}
