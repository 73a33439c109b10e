import { COMPETITION_LIMITS, entryWindow, inZone, type ListedEntry, type OwnEntry } from '@arena/shared';
import { sql } from 'kysely';
import { statement } from '../../data/statement';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { enterDraw, entriesClosed, entryStanding } from '../prizes/entries';
import { alreadyEntered, badField, conflict, forbidden, found } from '../refusal';

interface Rules {
  opensAt: string;
  closesAt: string;
  options: string[] | null;
  status: string;
}

// It waits for an editor's save, and the next save waits for it. A refused entry undoes it.
const freeze = statement(`update competitions set frozen = true where id = $1 and not frozen`);

const selectRules = statement<Rules>(`
  select c.opens_at, c.closes_at, c.options, e.status from competitions c join events e on e.id = c.event_id
  where c.id = $1 and e.status <> 'draft'`);

const insertEntry = statement(`
  insert into competition_entries (competition_id, user_id, answer, created_at) values ($1, $2, $3, $4)
  on conflict do nothing returning id`);

function checkEntry(rules: Rules, answer: string | null, nowMs: number): void {
  if (rules.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled.');
  const window = entryWindow(rules, nowMs);
  if (window === 'upcoming') throw conflict('not_open', 'Entries have not opened yet.');
  if (window === 'closed') throw entriesClosed();
  if (rules.options ? !rules.options.includes(answer ?? '') : answer !== null)
    throw badField('answer', rules.options ? 'Choose one of the answers.' : 'A giveaway takes no answer.');
}

export async function enter(
  arena: Arena,
  actor: Actor,
  id: string,
  answer: string | null,
): Promise<OwnEntry> {
  await atomically(arena, async (tx) => {
    await freeze(tx.db, id);
    const rules = found((await selectRules(tx.db, id))[0], 'competition');
    if (actor.role === 'editor') throw forbidden('Editors run the competitions, so they cannot enter.');
    // A repeat is told so first, since it may be the retry of an entry made just before closing.
    if ((await insertEntry(tx.db, id, actor.id, answer, nowInstant(tx))).length === 0) throw alreadyEntered();
    checkEntry(rules, answer, tx.clock.now());
    await enterDraw(tx, id, actor.id);
  });
  return found(await ownEntry(arena, actor, id), 'entry');
}

const entriesOf = (arena: Arena, userId: string) =>
  arena.db
    .selectFrom('competitionEntries as n')
    .innerJoin('competitions as c', 'c.id', 'n.competitionId')
    .innerJoin('draws as d', 'd.id', 'c.id')
    .innerJoin('events as e', 'e.id', 'c.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['n.id', 'n.competitionId', 'n.answer', 'n.createdAt', 'd.drawnAt', 'v.timeZone'])
    .select(
      sql<boolean>`exists (
        select from draw_entries lot join draw_wins w on w.entry_id = lot.id
        where lot.user_id = n.user_id and lot.draw_id = c.id and w.redrawn_at is null)`.as('won'),
    )
    .where('n.userId', '=', userId);

export async function ownEntry(arena: Arena, actor: Actor, id: string): Promise<OwnEntry | null> {
  const row = await entriesOf(arena, actor.id)
    .select('c.rightAnswer')
    .where('c.id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const standing = await entryStanding(arena, id, actor, row.answer === row.rightAnswer, { sealed: true });
  return {
    ...row,
    createdAt: inZone(row.createdAt, row.timeZone),
    standing: found(standing, 'entry'),
    rightAnswer: row.drawnAt ? row.rightAnswer : null,
  };
}

export async function ownEntries(arena: Arena, userId: string): Promise<ListedEntry[]> {
  const rows = await entriesOf(arena, userId)
    .select(['c.kind', 'c.title', 'e.title as eventTitle'])
    .where('e.status', '<>', 'draft')
    .orderBy('n.createdAt', 'desc')
    .orderBy('n.id')
    .limit(COMPETITION_LIMITS.ownEntries)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: inZone(row.createdAt, row.timeZone),
    drawn: row.drawnAt !== null,
  }));
}

/** Everyone who gave the right answer. A giveaway has none and takes none, so all of its entrants qualify. */
export async function competitionQualifiers(tx: Arena, id: string): Promise<string[]> {
  const qualified = await tx.db
    .selectFrom('competitionEntries as n')
    .innerJoin('competitions as c', 'c.id', 'n.competitionId')
    .select('n.userId')
    .where('c.id', '=', id)
    .whereRef('n.answer', 'is not distinct from', 'c.rightAnswer')
    .execute();
  return qualified.map((entry) => entry.userId);
}
