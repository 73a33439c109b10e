import { ARTICLE_LIMITS, picturesIn, type ArticleFields, type ArticleRecord } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { checkUpload } from '../media';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { requireVenue } from '../venues/venue-keeper';

async function checkRoomInDiscover(tx: Arena, venueId: string, id: string): Promise<void> {
  const others = await tx.db
    .selectFrom('articles')
    .select('id')
    .where((eb) => eb.and({ venueId, section: 'discover' }))
    .where('id', '<>', id)
    .execute();
  if (others.length >= ARTICLE_LIMITS.discoverPerVenue)
    throw badField(
      'section',
      `Discover holds ${ARTICLE_LIMITS.discoverPerVenue} articles. Delete one first.`,
    );
}

export const articleKeeper = recordKeeper<'articles', ArticleFields, ArticleRecord>({
  table: 'articles',
  noun: 'article',
  select: (arena) =>
    arena.db
      .selectFrom('articles')
      .innerJoin('venues', 'venues.id', 'articles.venueId')
      .selectAll('articles')
      .select([
        'venues.name as venueName',
        'venues.timeZone',
        sql<boolean>`published_at > ${nowInstant(arena)}`.as('scheduled'),
      ])
      .where('venues.retired', '=', false),
  search: ['title', 'body'],
  sort: ['publishedAt', 'title', 'section', 'venueName'],
  async beforeSave(tx, { id, input }) {
    await requireVenue(tx, input.venueId);
    if (input.section === 'discover') await checkRoomInDiscover(tx, input.venueId, id);
    for (const picture of new Set(picturesIn(input.body))) await checkUpload(tx, 'body', picture, 'image');
    return { ...input, publishedAt: input.publishedAt ?? nowInstant(tx) };
  },
});
