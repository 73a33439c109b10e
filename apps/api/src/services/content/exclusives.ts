import { inZone, isReleased, type Exclusive, type ExclusiveCard } from '@arena/shared';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';

type Row = Tables['timedExclusives'];

function toCard(row: Omit<Row, 'body'>, atMs: number): ExclusiveCard {
  const ownPicture = row.kind === 'image' && isReleased(row, atMs) ? row.mediaUrl : null;
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    teaser: row.teaser,
    coverUrl: row.coverUrl ?? ownPicture,
    unlocks: row.unlocks,
    releaseAt: row.releaseAt === null ? null : inZone(row.releaseAt, row.timeZone),
  };
}

/** What is out comes first, the latest release leading, and then what is to come, soonest first. */
export async function exclusiveCards(arena: Arena, eventId: string, atMs: number): Promise<ExclusiveCard[]> {
  const rows = await arena.db
    .selectFrom('timedExclusives')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('position')
    .execute();
  const releaseMs = (row: Row): number => (row.releaseAt ? Date.parse(row.releaseAt) : 0);
  const out = rows.filter((row) => isReleased(row, atMs)).sort((a, b) => releaseMs(b) - releaseMs(a));
  const toCome = rows.filter((row) => !isReleased(row, atMs)).sort((a, b) => releaseMs(a) - releaseMs(b));
  return [...out, ...toCome].map((row) => toCard(row, atMs));
}

// Both answers are made ahead, so that the crowd that asks at the moment of release costs no query.
const readVersions = briefCache(5000, async (arena, id) => {
  const row = found(
    await arena.db
      .selectFrom('timedExclusives')
      .selectAll()
      .where('id', '=', id)
      .where('announced', '=', true)
      .executeTakeFirst(),
    'item',
  );
  const { eventId, eventTitle, mediaUrl, body } = row;
  return {
    teaser: { ...toCard(row, -Infinity), eventId, eventTitle, content: null },
    whole: { ...toCard(row, Infinity), eventId, eventTitle, content: { mediaUrl, body } },
  };
});

export async function readExclusive(arena: Arena, id: string): Promise<Exclusive> {
  const { teaser, whole } = await readVersions(arena, id);
  return isReleased(whole, arena.clock.now()) ? whole : teaser;
}
