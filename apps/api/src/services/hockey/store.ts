import type { FixtureInput, LeaguePart, LeagueRow } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { topics } from '../watching';

/** Also makes other writers wait, until the transaction ends. */
export async function markUpdated(tx: Arena, part: LeaguePart): Promise<void> {
  await tx.db.updateTable('league').set(`${part}FetchedAt`, nowInstant(tx)).execute();
  tx.changes.announce(topics.edited);
}

/** An empty list leaves what is there. */
export async function replaceFixtures(
  tx: Arena,
  rows: (FixtureInput & { externalId?: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  await markUpdated(tx, 'fixtures');
  await tx.db.deleteFrom('fixtures').execute();
  await tx.db.insertInto('fixtures').values(rows).execute();
}

/** An empty list leaves what is there. */
export async function replaceTable(tx: Arena, rows: LeagueRow[]): Promise<void> {
  if (rows.length === 0) return;
  await markUpdated(tx, 'table');
  await tx.db.deleteFrom('leagueRows').execute();
  await tx.db.insertInto('leagueRows').values(rows).execute();
}
