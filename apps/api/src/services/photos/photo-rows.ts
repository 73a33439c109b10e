import { inZone, PHOTO_LIMITS, type Bookmark, type Photo } from '@arena/shared';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { photoAddress } from './files';

export type PhotoRow = Selectable<Tables['photos']> & {
  eventTitle: string;
  accent: string | null;
  timeZone: string;
};

export type PhotoQuery<Row = PhotoRow> = SelectQueryBuilder<Tables, 'photos' | 'events' | 'venues', Row>;

/** Every photo that has not been deleted, with what its frame needs from its event. */
export const photoRows = ({ db }: Arena): PhotoQuery =>
  db
    .selectFrom('photos')
    .innerJoin('events', 'events.id', 'photos.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .selectAll('photos')
    .select(['events.title as eventTitle', 'events.accent', 'venues.timeZone'])
    .where('photos.userId', 'is not', null);

export const asPhoto = (row: PhotoRow, viewerId: string | null): Photo => ({
  id: row.id,
  eventId: row.eventId,
  eventTitle: row.eventTitle,
  accent: row.accent,
  imageUrl: photoAddress(row.id),
  width: row.width,
  height: row.height,
  frameId: row.frameId,
  state: row.state,
  createdAt: inZone(row.createdAt, row.timeZone),
  own: row.userId === viewerId,
});

/** The page that follows a bookmark. */
export async function pageAfter<Row extends PhotoRow>(
  query: PhotoQuery<Row>,
  { at, id }: Partial<Bookmark>,
  by: 'stateAt' | 'createdAt',
  order: 'asc' | 'desc',
): Promise<{ rows: Row[]; next: Bookmark | null }> {
  const column = `photos.${by}` as const;
  const beyond = sql.raw(order === 'asc' ? '>' : '<');
  const rest = at
    ? query.where(sql<boolean>`(${sql.ref(column)}, photos.id) ${beyond} (${at}::timestamptz, ${id}::uuid)`)
    : query;
  const fetched = (await rest
    .orderBy(column, order)
    .orderBy('photos.id', order)
    .limit(PHOTO_LIMITS.perPage + 1)
    .execute()) as Row[];
  const rows = fetched.slice(0, PHOTO_LIMITS.perPage);
  const last = rows.at(-1);
  return { rows, next: last && fetched.length > rows.length ? { at: last[by], id: last.id } : null };
}
