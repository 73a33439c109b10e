import {
  HOCKEY_LIMITS,
  type FixtureInput,
  type FixtureRecord,
  type LeaguePart,
  type LeagueRow,
  type LeagueRowRecord,
} from '@arena/shared';
import type { Arena } from '../arena';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict } from '../refusal';
import { fixtureRules, leagueRowRules, type Fault } from './rules';
import { markUpdated } from './store';

const TABLES = { fixtures: 'fixtures', table: 'leagueRows' } as const;

async function checkSave(tx: Arena, part: LeaguePart, id: string, fault: Fault | undefined): Promise<void> {
  if (fault) throw badField(...fault);
  await markUpdated(tx, part);
  const others = await tx.db.selectFrom(TABLES[part]).select('id').where('id', '<>', id).execute();
  if (others.length >= HOCKEY_LIMITS[part])
    throw conflict('full', `There is room for ${HOCKEY_LIMITS[part]} rows. Delete one first.`);
}

export const fixtureKeeper = recordKeeper<'fixtures', FixtureInput, FixtureRecord>({
  table: 'fixtures',
  noun: 'fixture',
  select: ({ db }) => db.selectFrom('fixtures').selectAll(),
  search: ['homeTeam', 'awayTeam'],
  sort: ['date', 'homeTeam', 'awayTeam'],
  constraints: { one_game_a_day: ['date', 'These teams already have a game on this date.'] },
  beforeSave: (tx, { id, input }) => checkSave(tx, 'fixtures', id, fixtureRules.faultIn(input)),
  beforeRemove: (tx) => markUpdated(tx, 'fixtures'),
});

export const leagueRowKeeper = recordKeeper<'leagueRows', LeagueRow, LeagueRowRecord>({
  table: 'leagueRows',
  noun: 'table row',
  select: ({ db }) => db.selectFrom('leagueRows').selectAll(),
  search: ['team'],
  sort: ['rank', 'team', 'played', 'won', 'lost', 'points'],
  constraints: { one_row_a_team: ['team', 'This team is already in the table.'] },
  beforeSave: (tx, { id, input }) => checkSave(tx, 'table', id, leagueRowRules.faultIn(input)),
  beforeRemove: (tx) => markUpdated(tx, 'table'),
});
