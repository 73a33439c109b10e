import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, instant, requiredText, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import { staffRecords } from '../core/records';

export const ARTICLE_LIMITS = {
  /** They travel whole in one reply, so that a phone has them all with no signal. */
  discoverPerVenue: 30,
  newsPerPage: 20,
  newsOnHome: 3,
  openingLength: 120,
} as const;

export const articleSectionSchema = z.enum(['news', 'discover']);
export type ArticleSection = z.output<typeof articleSectionSchema>;
export const ARTICLE_SECTION_NAMES: Record<ArticleSection, string> = { news: 'News', discover: 'Discover' };

const articleCardSchema = z.object({
  id: uuid,
  title: z.string(),
  /** The first words, without their formatting. */
  opening: z.string(),
  publishedAt: venueTime,
});
export type ArticleCard = z.output<typeof articleCardSchema>;

const articleSchema = articleCardSchema.extend({
  venueId: uuid,
  section: articleSectionSchema,
  body: z.string(),
});
export type Article = z.output<typeof articleSchema>;

export const listDiscover = endpoint({
  method: 'GET',
  path: '/api/venues/:venueId/discover',
  summary: "Read a venue's information articles, whole and in order of title",
  access: 'public',
  params: z.object({ venueId: uuid }),
  response: z.array(articleSchema),
});

const newsPageSchema = z.object({ items: z.array(articleCardSchema), hasOlder: z.boolean() });
export type NewsPage = z.output<typeof newsPageSchema>;

export const listNews = endpoint({
  method: 'GET',
  path: '/api/venues/:venueId/news',
  summary: "List a page of a venue's news, latest first",
  access: 'public',
  params: z.object({ venueId: uuid }),
  query: z.object({ page: z.coerce.number().int().min(1).max(1000).default(1) }),
  response: newsPageSchema,
});

export const getArticle = endpoint({
  method: 'GET',
  path: '/api/articles/:id',
  summary: 'Read an article, once its date has come',
  access: 'public',
  params: byId,
  response: articleSchema,
});

export const articleRecords = staffRecords('articles', {
  fields: {
    venueId: uuid,
    section: articleSectionSchema,
    title: requiredText(),
    body: requiredText(LIMITS.proseLength),
    /** Null publishes it as it is saved. */
    publishedAt: instant.nullable().default(null),
  },
  shown: { venueName: z.string(), timeZone: z.string(), scheduled: z.boolean() },
  filters: { venueId: uuid, section: articleSectionSchema },
});
export type ArticleFields = z.output<typeof articleRecords.input>;
export type ArticleRecord = z.output<typeof articleRecords.record>;
