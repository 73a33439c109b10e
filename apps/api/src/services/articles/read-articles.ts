import {
  ARTICLE_LIMITS,
  inZone,
  openingWords,
  toInstant,
  type Article,
  type Home,
  type NewsPage,
} from '@arena/shared';
import type { Selectable } from 'kysely';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { findVenue } from '../venues/find-venue';
import { briefCache } from '../watching';

const CACHE_MS = 5000;
const { newsOnHome, newsPerPage, openingLength } = ARTICLE_LIMITS;

/** Everything that a fan reads comes through here, so nothing is out before its date. */
const published = (arena: Arena, atMs = arena.clock.now()) =>
  arena.db
    .selectFrom('articles')
    .innerJoin('venues', 'venues.id', 'articles.venueId')
    .selectAll('articles')
    .select('venues.timeZone')
    .where('venues.retired', '=', false)
    .where('publishedAt', '<=', toInstant(atMs));

const newsAt = (arena: Arena, venueId: string, atMs?: number) =>
  published(arena, atMs)
    .where((eb) => eb.and({ venueId, section: 'news' }))
    .orderBy('publishedAt', 'desc')
    .orderBy('articles.id');

/** From the first paragraph with any words, since a picture may come before it. */
const openingOf = (body: string): string =>
  body
    .split(/\n\s*\n/, 3)
    .map((paragraph) => openingWords(paragraph, openingLength))
    .find(Boolean) ?? '';

const asArticle = ({
  timeZone,
  version,
  ...row
}: Selectable<Tables['articles']> & { timeZone: string }): Article => ({
  ...row,
  opening: openingOf(row.body),
  publishedAt: inZone(row.publishedAt, timeZone),
});

export async function latestNews(arena: Arena, venueId: string, atMs: number): Promise<Home['news']> {
  const rows = await newsAt(arena, venueId, atMs).limit(newsOnHome).execute();
  return rows.map(({ id, title, publishedAt, timeZone }) => ({
    id,
    title,
    publishedAt: inZone(publishedAt, timeZone),
  }));
}

const newsPages = briefCache(CACHE_MS, async (arena, key): Promise<NewsPage> => {
  const [venueId, page] = key.split(' ') as [string, string];
  await findVenue(arena, venueId);
  const rows = await newsAt(arena, venueId)
    .offset((Number(page) - 1) * newsPerPage)
    .limit(newsPerPage + 1)
    .execute();
  return {
    items: rows
      .slice(0, newsPerPage)
      .map(asArticle)
      .map(({ id, title, opening, publishedAt }) => ({ id, title, opening, publishedAt })),
    hasOlder: rows.length > newsPerPage,
  };
});

export const readNews = (arena: Arena, venueId: string, page: number): Promise<NewsPage> =>
  newsPages(arena, `${venueId} ${page}`);

export const readDiscover = briefCache(CACHE_MS, async (arena, venueId) => {
  await findVenue(arena, venueId);
  const rows = await published(arena)
    .where((eb) => eb.and({ venueId, section: 'discover' }))
    .execute();
  return rows.map(asArticle).sort((a, b) => a.title.localeCompare(b.title, 'en-GB'));
});

export const readArticle = briefCache(CACHE_MS, async (arena, id) =>
  asArticle(found(await published(arena).where('articles.id', '=', id).executeTakeFirst(), 'article')),
);
