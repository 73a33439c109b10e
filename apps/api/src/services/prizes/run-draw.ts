import { DRAW_LIMITS, type ContestKind } from '@arena/shared';
import { statement } from '../../data/statement';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { addCredit } from '../credit/ledger';
import { isMailSetUp } from '../mail';
import { conflict, found } from '../refusal';
import { newCode } from '../secrets';
import { topics } from '../watching';
import { orderBySeed } from './draw-rule';
import { lockDraw, type DrawRow } from './save-draw';

/** For each kind of contest, the ids of the people whose entries qualify. Called once, with the draw locked. */
export type Qualifiers = Partial<Record<ContestKind, (tx: Arena, drawId: string) => Promise<string[]>>>;

const selectEligible = statement<{ id: string; userId: string }>(`
  select n.id, n.user_id from draw_entries n join users u on u.id = n.user_id
  where n.draw_id = $1 and u.role = 'visitor' and (u.email_confirmed or not $2)`);

const setPlaces = statement(`
  update draw_entries n set place = drawn.place
  from unnest($1::uuid[]) with ordinality as drawn (id, place) where n.id = drawn.id`);

/** Gives a prize to the first entry from `place` onwards that can still take one, and returns the place after it. */
async function awardFrom(tx: Arena, draw: DrawRow, place: number): Promise<number> {
  const entry = await tx.db
    .selectFrom('drawEntries as n')
    .leftJoin('users as u', 'u.id', 'n.userId')
    .select(['n.id', 'n.userId', 'u.role'])
    .where('n.drawId', '=', draw.id)
    .where('n.place', '=', place)
    .executeTakeFirst();
  if (!entry) return place;
  const win = { entryId: entry.id, drawId: draw.id, wonAt: nowInstant(tx) };
  if (!entry.userId || entry.role !== 'visitor') {
    const redrawReason = entry.userId ? 'The account now belongs to staff.' : 'The account has been deleted.';
    await tx.db
      .insertInto('drawWins')
      .values({ ...win, redrawnAt: win.wonAt, redrawReason })
      .execute();
    return awardFrom(tx, draw, place + 1);
  }
  const claimCode = draw.prizeCreditPence ? null : newCode(DRAW_LIMITS.claimCodeLength);
  await tx.db
    .insertInto('drawWins')
    .values({ ...win, claimCode })
    .execute();
  if (draw.prizeCreditPence) {
    await addCredit(tx, {
      userId: entry.userId,
      kind: 'prize',
      changePence: draw.prizeCreditPence,
      sourceId: entry.id,
      note: `Prize: ${draw.title}`,
    });
  }
  return place + 1;
}

/** One transaction, so a crash leaves nothing behind, and the fixed seed gives the same winners next time. */
const runDraw = (arena: Arena, id: string, qualifiers: Qualifiers): Promise<void> =>
  atomically(arena, async (tx) => {
    const draw = await lockDraw(tx, id);
    const now = nowInstant(tx);
    if (!draw || draw.drawnAt || draw.drawsAt > now) return;
    const qualified = new Set(await qualifiers[draw.kind]!(tx, id));
    const eligible = await selectEligible(tx.db, id, isMailSetUp(tx));
    const entryIds = eligible.filter((entry) => qualified.has(entry.userId)).map((entry) => entry.id);
    await setPlaces(tx.db, orderBySeed(draw.seed, entryIds));
    const prizes = Math.min(draw.winnersCount, entryIds.length);
    for (let [given, place] = [0, 1]; given < prizes; given++) place = await awardFrom(tx, draw, place);
    await tx.db.updateTable('draws').set({ drawnAt: now }).where('id', '=', id).execute();
    const summary = `Drew ${prizes} of ${entryIds.length} entries for "${draw.title}"`;
    await recordChange(tx, { actorId: null, action: 'prize', subjectId: id, summary });
    tx.changes.announce(topics.edited);
  });

export async function runDueDraws(arena: Arena, qualifiers: Qualifiers): Promise<void> {
  const due = await arena.db
    .selectFrom('draws')
    .select('id')
    .where('drawnAt', 'is', null)
    .where('listed', '=', true)
    .where('drawsAt', '<=', nowInstant(arena))
    .orderBy('drawsAt')
    .execute();
  for (const { id } of due) {
    // One that fails must not hold up the rest. The next sweep tries it again.
    await runDraw(arena, id, qualifiers).catch((err: unknown) =>
      arena.log.error({ err, drawId: id }, 'draw failed'),
    );
  }
}

export const redraw = (arena: Arena, actorId: string, entryId: string, reason: string): Promise<void> =>
  atomically(arena, async (tx) => {
    const win = await tx.db
      .selectFrom('drawWins')
      .select('drawId')
      .where('entryId', '=', entryId)
      .executeTakeFirst();
    const draw = found(await lockDraw(tx, found(win, 'win').drawId), 'draw');
    const withdrawn = await tx.db
      .updateTable('drawWins')
      .set({ redrawnAt: nowInstant(tx), redrawReason: reason })
      .where('entryId', '=', entryId)
      .where('claimCode', 'is not', null)
      .where('claimedAt', 'is', null)
      .where('redrawnAt', 'is', null)
      .returning('entryId')
      .executeTakeFirst();
    if (!withdrawn)
      throw conflict('not_redrawable', 'Only a prize that is waiting to be claimed can be redrawn.');
    const picks = await tx.db
      .selectFrom('drawWins')
      .select('entryId')
      .where('drawId', '=', draw.id)
      .execute();
    await awardFrom(tx, draw, picks.length + 1);
    const summary = `Redrew a prize of "${draw.title}": ${reason}`;
    await recordChange(tx, { actorId, action: 'prize', subjectId: draw.id, summary });
    tx.changes.announce(topics.edited);
  });
