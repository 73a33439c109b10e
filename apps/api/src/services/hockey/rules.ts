import { isSameTeam, type FixtureInput, type LeagueRow } from '@arena/shared';

export type Fault = [field: string, message: string];

/** What holds for a row whether it was typed, uploaded or fetched. */
export interface RowRules<Row> {
  faultIn(row: Row): Fault | undefined;
  /** Two rows with the same key repeat each other. */
  keyOf(row: Row): string;
}

export const fixtureRules: RowRules<FixtureInput> = {
  faultIn({ homeTeam, awayTeam, homeScore, awayScore, decided }) {
    if (isSameTeam(homeTeam, awayTeam)) return ['awayTeam', 'A team cannot play itself.'];
    if ((homeScore === null) !== (awayScore === null))
      return [homeScore === null ? 'homeScore' : 'awayScore', 'Give both scores, or neither.'];
    if (decided && homeScore === null) return ['decided', 'Only a game with a score has been decided.'];
    return undefined;
  },
  keyOf: ({ date, homeTeam, awayTeam }) => `${date}\n${homeTeam}\n${awayTeam}`.toLowerCase(),
};

export const leagueRowRules: RowRules<LeagueRow> = {
  faultIn: ({ played, won, lost }) =>
    won + lost > played ? ['played', 'This is fewer than the games won and lost.'] : undefined,
  keyOf: ({ team }) => team.toLowerCase(),
};
