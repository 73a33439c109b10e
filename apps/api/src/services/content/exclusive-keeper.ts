import { EXCLUSIVES_PER_EVENT, picturesIn, type ExclusiveInput, type ExclusiveRecord } from '@arena/shared';
import type { Arena } from '../arena';
import { checkUpload } from '../media';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';

async function checkRoom(tx: Arena, eventId: string, id: string): Promise<void> {
  const event = await tx.db
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .where('retired', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!event) throw badField('eventId', 'Choose an event.');
  const others = await tx.db
    .selectFrom('exclusives')
    .select('id')
    .where('eventId', '=', eventId)
    .where('id', '<>', id)
    .execute();
  if (others.length >= EXCLUSIVES_PER_EVENT)
    throw badField('eventId', `An event has at most ${EXCLUSIVES_PER_EVENT} items. Delete one first.`);
}

async function checkContent(tx: Arena, { kind, coverUrl, mediaUrl, body }: ExclusiveInput): Promise<void> {
  if (kind === 'article') {
    if (!body) throw badField('body', 'Write the article.');
  } else {
    if (!mediaUrl) throw badField('mediaUrl', `Upload the ${kind}, or give its address.`);
    await checkUpload(tx, 'mediaUrl', mediaUrl, kind);
  }
  await checkUpload(tx, 'coverUrl', coverUrl, 'image');
  for (const picture of new Set(picturesIn(body))) await checkUpload(tx, 'body', picture, 'image');
}

export const exclusiveKeeper = recordKeeper<'exclusives', ExclusiveInput, ExclusiveRecord>({
  table: 'exclusives',
  noun: 'item',
  select: (arena) => arena.db.selectFrom('timedExclusives').selectAll(),
  search: ['title', 'eventTitle'],
  sort: ['position', 'title', 'kind', 'eventTitle', 'releaseAt'],
  constraints: { timed_release_has_time: ['unlocksAt', 'Say when it unlocks.'] },
  async beforeSave(tx, { id, input }) {
    await checkRoom(tx, input.eventId, id);
    await checkContent(tx, input);
    return {
      ...input,
      mediaUrl: input.kind === 'article' ? null : input.mediaUrl,
      unlocksAt: input.unlocks === 'time' ? input.unlocksAt : null,
    };
  },
});
