import type { EntryStanding } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Actor } from '../accounts/sessions';
import { nowInstant, type Arena } from '../arena';
import { isMailSetUp } from '../mail';
import { conflict, type Refusal } from '../refusal';
import { selectWins, toWin } from './wins';

export const entriesClosed = (): Refusal => conflict('closed', 'Entries have closed.');

// The lock makes a draw that starts at this moment wait for the entry, or refuse it.
const insertEntry = statement<{ id: string }>(`
  insert into draw_entries (draw_id, user_id)
  select id, $2::uuid from draws where id = $1 and drawn_at is null and closes_at > $3 for key share
  returning id`);

/** Gives a person their entry id, which freezes the draw. Whether the entry qualifies is settled when it runs. */
export async function enterDraw(tx: Arena, drawId: string, userId: string): Promise<void> {
  if ((await insertEntry(tx.db, drawId, userId, nowInstant(tx))).length === 0) throw entriesClosed();
}

/**
 * `qualifies` is the contest's own verdict, such as a score at the pass mark.
 * One that would give an answer away is `sealed`, and makes no difference until the draw has run.
 */
export async function entryStanding(
  arena: Arena,
  drawId: string,
  actor: Actor,
  qualifies: boolean,
  { sealed = false } = {},
): Promise<EntryStanding | null> {
  const entry = await arena.db
    .selectFrom('drawEntries as n')
    .innerJoin('draws as d', 'd.id', 'n.drawId')
    .innerJoin('users as u', 'u.id', 'n.userId')
    .select(['n.id', 'n.place', 'd.drawnAt', 'u.emailConfirmed'])
    .where('n.drawId', '=', drawId)
    .where('n.userId', '=', actor.id)
    .executeTakeFirst();
  if (!entry) return null;
  const standing = (state: EntryStanding['state']): EntryStanding => ({
    entryId: entry.id,
    state,
    win: null,
  });
  if (entry.place !== null) {
    const win = await selectWins(arena).where('w.entryId', '=', entry.id).executeTakeFirst();
    return win ? { ...standing('won'), win: toWin(win) } : standing('not_drawn');
  }
  if (!qualifies && (entry.drawnAt || !sealed)) return standing('not_qualified');
  if (actor.role !== 'visitor') return standing('staff');
  // Left out of a draw that has run: the address was not confirmed in time.
  if (entry.drawnAt) return standing(isMailSetUp(arena) ? 'unconfirmed' : 'staff');
  return standing(isMailSetUp(arena) && !entry.emailConfirmed ? 'unconfirmed' : 'entered');
}
