import {
  DAY_MS,
  inZone,
  MINUTE_MS,
  showPrize,
  type DrawWinner,
  type getDrawWinners,
  type listMyWins,
  type Reply,
} from '@arena/shared';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';
import { hashSeed } from './draw-rule';
import type { DrawRow } from './save-draw';

type WinRow = Selectable<Tables['drawWins']> &
  Pick<DrawRow, 'kind' | 'title' | 'prizeCreditPence' | 'prizeDescription' | 'howToClaim'> &
  Pick<DrawWinner, 'eventTitle' | 'displayName' | 'email' | 'phone'> & { timeZone: string };

export const selectWins = (
  arena: Arena,
): SelectQueryBuilder<Tables & { w: Tables['drawWins']; n: Tables['drawEntries'] }, 'w' | 'n', WinRow> =>
  arena.db
    .selectFrom('drawWins as w')
    .innerJoin('drawEntries as n', 'n.id', 'w.entryId')
    .innerJoin('draws as d', 'd.id', 'w.drawId')
    .innerJoin('events as e', 'e.id', 'd.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .leftJoin('users as u', 'u.id', 'n.userId')
    .selectAll('w')
    .select(['d.kind', 'd.title', 'd.prizeCreditPence', 'd.prizeDescription', 'd.howToClaim'])
    .select(['e.title as eventTitle', 'v.timeZone', 'u.displayName', 'u.email', 'u.phone']) as never;

function stateOf(row: WinRow): DrawWinner['state'] {
  if (row.redrawnAt) return 'redrawn';
  if (row.prizeCreditPence) return 'credited';
  return row.claimedAt ? 'claimed' : 'to_claim';
}

/** Each call's contract decides how much of this is sent. */
export const toWin = (row: WinRow): DrawWinner => ({
  ...row,
  prize: showPrize(row),
  state: stateOf(row),
  wonAt: inZone(row.wonAt, row.timeZone),
  claimedAt: row.claimedAt ? inZone(row.claimedAt, row.timeZone) : null,
});

const countEntries = briefCache(10_000, async (arena, drawId) => {
  const { count } = await arena.db
    .selectFrom('drawEntries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('drawId', '=', drawId)
    .executeTakeFirstOrThrow();
  return count;
});

const DRAW_TAKES_MS = 2000;
const SPREAD_MS_PER_ENTRY = 2;
const NEXT_IN_LINE = { places: 20, everyMs: MINUTE_MS };

/**
 * Phones do not poll for wins. Each is told when its next draw runs, with a spread that grows with the crowd.
 * Afterwards only those that a redraw could soon reach ask again.
 */
async function askAgainInMs(arena: Arena, userId: string): Promise<number | null> {
  const entries = await arena.db
    .selectFrom('drawEntries as n')
    .innerJoin('draws as d', 'd.id', 'n.drawId')
    .select(['d.id', 'd.drawsAt', 'd.drawnAt'])
    .where('n.userId', '=', userId)
    .where((eb) => {
      const picks = eb.selectFrom('drawWins as w').whereRef('w.drawId', '=', 'd.id');
      const unclaimed = picks
        .where('claimCode', 'is not', null)
        .where('claimedAt', 'is', null)
        .where('redrawnAt', 'is', null);
      const pickCount = picks.select((pick) => pick.fn.countAll<number>().as('count'));
      return eb('d.drawnAt', 'is', null).or(
        eb.and([
          eb.exists(unclaimed.select('w.entryId')),
          eb(eb('n.place', '-', NEXT_IN_LINE.places), '<=', pickCount),
        ]),
      );
    })
    .execute();
  const waits = entries.map(async ({ id, drawsAt, drawnAt }) => {
    if (drawnAt) return NEXT_IN_LINE.everyMs;
    const spreadMs = Math.random() * (await countEntries(arena, id)) * SPREAD_MS_PER_ENTRY;
    return Math.max(0, Date.parse(drawsAt) - arena.clock.now()) + DRAW_TAKES_MS + spreadMs;
  });
  return waits.length > 0 ? Math.round(Math.min(DAY_MS, ...(await Promise.all(waits)))) : null;
}

export async function winsOf(arena: Arena, userId: string): Promise<Reply<typeof listMyWins>> {
  // In this order, a draw that runs between the two reads is in the second.
  const wait = await askAgainInMs(arena, userId);
  const rows = await selectWins(arena)
    .where('n.userId', '=', userId)
    .orderBy('w.wonAt', 'desc')
    .limit(100)
    .execute();
  return { wins: rows.map(toWin), askAgainInMs: wait };
}

export async function drawWinners(arena: Arena, id: string): Promise<Reply<typeof getDrawWinners>> {
  const row = await arena.db
    .selectFrom('draws as d')
    .innerJoin('events as e', 'e.id', 'd.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['d.seed', 'd.drawsAt', 'd.drawnAt', 'd.winnersCount', 'v.timeZone'])
    .select((eb) =>
      eb
        .selectFrom('drawEntries')
        .whereRef('drawId', '=', 'd.id')
        .select((entry) => entry.fn.count<number>('place').as('count'))
        .as('entryCount'),
    )
    .where('d.id', '=', id)
    .executeTakeFirst();
  const { seed, drawsAt, drawnAt, winnersCount, timeZone, entryCount } = found(row, 'draw');
  const winners = await selectWins(arena).where('w.drawId', '=', id).orderBy('n.place').execute();
  return {
    seedHash: hashSeed(seed),
    drawsAt: inZone(drawsAt, timeZone),
    drawnAt: drawnAt ? inZone(drawnAt, timeZone) : null,
    entryCount: entryCount ?? 0,
    winnersCount,
    winners: winners.map(toWin),
  };
}
