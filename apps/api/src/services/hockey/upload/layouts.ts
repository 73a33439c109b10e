import { fixtureSchema, leagueRowSchema, type FixtureInput, type LeagueRow } from '@arena/shared';
import type { z } from 'zod';
import { fixtureRules, leagueRowRules, type RowRules } from '../rules';
import { dateReader, readDecided, readName, readNumber, readRank, readTime, type CellReader } from './cells';

export interface Column {
  /** The first is its name in messages. Case, spacing and punctuation do not matter. */
  headings: [string, ...string[]];
  optional?: boolean;
  /** Is shown the whole column first. */
  reader(cells: string[]): CellReader;
}

export interface Layout<Row> {
  columns: Record<keyof Row, Column>;
  schema: z.ZodType<Row>;
  rules: RowRules<Row>;
}

const column = (read: CellReader, ...headings: Column['headings']): Column => ({
  headings,
  reader: () => read,
});
const optional = (needed: Column): Column => ({ ...needed, optional: true });

export const FIXTURES: Layout<FixtureInput> = {
  schema: fixtureSchema,
  rules: fixtureRules,
  columns: {
    date: { headings: ['Date', 'Game date'], reader: dateReader },
    time: optional(column(readTime, 'Time', 'Face-off', 'Start')),
    homeTeam: column(readName, 'Home', 'Home team'),
    awayTeam: column(readName, 'Away', 'Away team', 'Visitors'),
    homeScore: optional(column(readNumber, 'Home score', 'Home goals')),
    awayScore: optional(column(readNumber, 'Away score', 'Away goals')),
    decided: optional(column(readDecided, 'Decided', 'Decided in')),
  },
};

export const TABLE: Layout<LeagueRow> = {
  schema: leagueRowSchema,
  rules: leagueRowRules,
  columns: {
    rank: column(readRank, 'Rank', 'Pos', 'Position'),
    team: column(readName, 'Team', 'Club'),
    played: column(readNumber, 'Played', 'GP', 'P', 'Pld', 'Games played'),
    won: column(readNumber, 'Won', 'W', 'Wins'),
    lost: column(readNumber, 'Lost', 'L', 'Losses'),
    points: column(readNumber, 'Points', 'Pts'),
  },
};
