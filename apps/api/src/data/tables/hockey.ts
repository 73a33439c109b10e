import type { FixtureInput, LeagueRow } from '@arena/shared';
import type { Edited, Instant } from './columns';

export interface HockeyTables {
  fixtures: Edited & FixtureInput & { externalId: string | null };
  leagueRows: Edited & LeagueRow;
  league: {
    team: string | null;
    fixturesFetchedAt: Instant | null;
    tableFetchedAt: Instant | null;
    sourceTriedAt: Instant | null;
    /** Null when the last fetch worked. */
    sourceProblem: string | null;
  };
}
