import { MINUTE_MS, toInstant, type HockeySetUp } from '@arena/shared';
import { atomically, nowInstant, type Arena } from '../arena';
import { conflict } from '../refusal';
import { topics } from '../watching';
import { readSetUp } from './read-league';
import { readSource, SourceProblem } from './source';
import { replaceFixtures, replaceTable } from './store';

export const FETCH_EVERY_MS = 5 * MINUTE_MS;

async function noteOutcome(arena: Arena, sourceProblem: string | null): Promise<void> {
  await arena.db
    .updateTable('league')
    .set({ sourceProblem, sourceTriedAt: nowInstant(arena) })
    .execute();
  arena.changes.announce(topics.edited);
}

async function refreshFrom(arena: Arena, address: string): Promise<void> {
  try {
    const { fixtures, table } = await readSource(address);
    await atomically(arena, async (tx) => {
      await replaceFixtures(tx, fixtures);
      await replaceTable(tx, table);
      await noteOutcome(tx, null);
    });
  } catch (error) {
    if (!(error instanceof SourceProblem)) throw error;
    arena.log.warn({ problem: error.message }, 'the hockey source failed');
    await noteOutcome(arena, error.message);
  }
}

/** Every process calls this, and only the one that claims the turn asks the source. */
export async function fetchWhenDue(arena: Arena): Promise<void> {
  const address = arena.settings.ARENA_HOCKEY_URL;
  if (!address) return;
  const due = toInstant(arena.clock.now() - FETCH_EVERY_MS);
  const turn = await arena.db
    .updateTable('league')
    .set({ sourceTriedAt: nowInstant(arena) })
    .where((eb) => eb('sourceTriedAt', 'is', null).or('sourceTriedAt', '<=', due))
    .returning('sourceTriedAt')
    .executeTakeFirst();
  if (turn) await refreshFrom(arena, address);
}

export async function fetchNow(arena: Arena): Promise<HockeySetUp> {
  const address = arena.settings.ARENA_HOCKEY_URL;
  if (!address) throw conflict('no_source', 'No source is set up. Enter or upload the data instead.');
  await refreshFrom(arena, address);
  return readSetUp(arena);
}
