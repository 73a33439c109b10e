import { inZone, showPrize, type Draw, type DrawRecord } from '@arena/shared';
import type { Arena } from '../arena';
import { isMailSetUp } from '../mail';
import { conflict, found } from '../refusal';
import { briefCache } from '../watching';
import { DRAW_RULE, hashSeed } from './draw-rule';
import type { DrawRow } from './save-draw';
import { drawTerms } from './terms';

const FRESH_MS = 5000;

const qualifiedEntries = (arena: Arena, drawId: string) =>
  arena.db.selectFrom('drawEntries').where('drawId', '=', drawId).where('place', 'is not', null);

async function readOutcome(arena: Arena, draw: DrawRow, timeZone: string): Promise<Draw['outcome']> {
  if (!draw.drawnAt) return null;
  const { entryCount } = await qualifiedEntries(arena, draw.id)
    .select((eb) => eb.fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  const picks = await arena.db
    .selectFrom('drawWins as w')
    .innerJoin('drawEntries as n', 'n.id', 'w.entryId')
    .select(['w.entryId', 'w.redrawReason'])
    .where('w.drawId', '=', draw.id)
    .orderBy('n.place')
    .execute();
  return { drawnAt: inZone(draw.drawnAt, timeZone), seed: draw.seed, entryCount, notes: draw.notes, picks };
}

/** Null where there is no draw, or fans may not see it. */
export const findDraw = briefCache(FRESH_MS, async (arena, id): Promise<Draw | null> => {
  const draw = await arena.db
    .selectFrom('draws as d')
    .innerJoin('events as e', 'e.id', 'd.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .selectAll('d')
    .select('v.timeZone')
    .where('d.id', '=', id)
    .where('d.listed', '=', true)
    .where('e.status', '<>', 'draft')
    .executeTakeFirst();
  if (!draw) return null;
  return {
    id,
    title: draw.title,
    prize: showPrize(draw),
    winnersCount: draw.winnersCount,
    drawsAt: inZone(draw.drawsAt, draw.timeZone),
    terms: drawTerms(draw, draw.timeZone, isMailSetUp(arena)),
    seedHash: hashSeed(draw.seed),
    outcome: await readOutcome(arena, draw, draw.timeZone),
  };
});

export const readDraw = async (arena: Arena, id: string): Promise<Draw> =>
  found(await findDraw(arena, id), 'draw');

export const readDrawRecord = briefCache(FRESH_MS, async (arena, id): Promise<DrawRecord> => {
  const { outcome, ...draw } = await readDraw(arena, id);
  if (!outcome) throw conflict('not_drawn', 'This draw has not run yet.');
  const entries = await qualifiedEntries(arena, id).select('id').orderBy('id').execute();
  return { ...draw, ...outcome, rule: DRAW_RULE, entryIds: entries.map((entry) => entry.id) };
});
