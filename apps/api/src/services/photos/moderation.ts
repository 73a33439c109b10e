import type {
  Bookmark,
  countPhotoPiles,
  listPhotoPile,
  moderatePhotos,
  ParsedInput,
  PhotoPile,
  PhotoState,
  PhotoVerdict,
  QueuedPhoto,
  Reply,
} from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { findEvent } from '../events/listing';
import { asPhoto, pageAfter, photoRows, type PhotoRow } from './photo-rows';
import { guestWall } from './walls';

const IS_REPORTED = sql<boolean>`photos.id in (select photo_id from photo_reports where not settled)`;

const PILES: Record<PhotoPile, { state: PhotoState; order: 'asc' | 'desc' }> = {
  pending: { state: 'pending', order: 'asc' },
  reported: { state: 'approved', order: 'asc' },
  approved: { state: 'approved', order: 'desc' },
  rejected: { state: 'rejected', order: 'desc' },
};

export async function readPile(
  arena: Arena,
  editor: Actor,
  { eventId, pile }: { eventId: string; pile: PhotoPile },
  after: Partial<Bookmark>,
): Promise<Reply<typeof listPhotoPile>> {
  await findEvent(arena, eventId);
  const query = photoRows(arena)
    .select([
      sql<string>`photos.user_id`.as('posterId'),
      sql<string>`(select display_name from users where id = photos.user_id)`.as('posterName'),
      sql<QueuedPhoto['reports']>`(
        select coalesce(jsonb_agg(r order by count desc, reason), '[]') from (
          select reason, count(*) from photo_reports where photo_id = photos.id and not settled group by reason
        ) r)`.as('reports'),
    ])
    .where('photos.eventId', '=', eventId)
    .where('state', '=', PILES[pile].state);
  const inPile = pile === 'reported' ? query.where(IS_REPORTED) : query;
  const { rows, next } = await pageAfter(inPile, after, 'stateAt', PILES[pile].order);
  return { photos: rows.map((row) => ({ ...row, ...asPhoto(row, editor.id) })), next };
}

export async function countPiles(arena: Arena, eventId: string): Promise<Reply<typeof countPhotoPiles>> {
  await findEvent(arena, eventId);
  const { rows } = await sql<{ eventId: string; title: string; pile: PhotoPile; count: number }>`
    select event_id, title, pile, count(*) from (
      select event_id, user_id, state as pile from photos where event_id = ${eventId} or state = 'pending'
      union all
      select event_id, user_id, 'reported' from photos where state = 'approved' and ${IS_REPORTED}
    ) piled join events e on e.id = event_id
    where user_id is not null and not e.retired
    group by event_id, title, starts_at, pile order by starts_at
  `.execute(arena.db);
  const piles = { pending: 0, reported: 0, approved: 0, rejected: 0 };
  const elsewhere = new Map<string, { eventId: string; title: string; toCheck: number }>();
  for (const { pile, count, ...event } of rows) {
    if (event.eventId === eventId) piles[pile] = count;
    else
      elsewhere.set(event.eventId, {
        ...event,
        toCheck: count + (elsewhere.get(event.eventId)?.toCheck ?? 0),
      });
  }
  return { piles, elsewhere: [...elsewhere.values()] };
}

const DEEDS: Record<PhotoVerdict, Partial<Record<PhotoState, string>>> = {
  approved: { pending: 'Approved', approved: 'Kept', rejected: 'Put back' },
  rejected: { pending: 'Rejected', approved: 'Took down' },
};

/** The one place where a photo changes state. */
async function applyVerdict(tx: Arena, editor: Actor, photo: PhotoRow, verdict: PhotoVerdict): Promise<void> {
  const deed = DEEDS[verdict][photo.state];
  if (!deed) return;
  if (verdict !== photo.state) {
    const change = { state: verdict, stateAt: nowInstant(tx) };
    await tx.db.updateTable('photos').set(change).where('id', '=', photo.id).execute();
  }
  await tx.db.updateTable('photoReports').set({ settled: true }).where('photoId', '=', photo.id).execute();
  await recordChange(tx, {
    actorId: editor.id,
    action: 'moderation',
    subjectId: photo.id,
    summary: `${deed} a photo for ${photo.eventTitle}`,
  });
}

/** When two editors disagree about a photo that both saw in the same state, the rejection stands. */
export async function decidePhotos(
  arena: Arena,
  editor: Actor,
  { ids, from, to }: ParsedInput<typeof moderatePhotos>['body'],
): Promise<Reply<typeof moderatePhotos>> {
  const outcomes = await atomically(arena, async (tx) => {
    const photos = await photoRows(tx)
      .where('photos.id', 'in', ids)
      .orderBy('photos.id')
      .forNoKeyUpdate('photos')
      .execute();
    const applies = ({ state }: PhotoRow): boolean => state === from || to === 'rejected';
    for (const photo of photos.filter(applies)) await applyVerdict(tx, editor, photo, to);
    return photos.map((photo) => ({ ...photo, state: applies(photo) ? to : photo.state }));
  });
  for (const { eventId } of outcomes) guestWall.forget(arena, eventId);
  return outcomes;
}
