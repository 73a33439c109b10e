import type { ArticleSection, MapPointInput } from '@arena/shared';
import type { Edited, Instant } from './columns';

export interface GuideTables {
  articles: Edited & {
    venueId: string;
    section: ArticleSection;
    title: string;
    body: string;
    publishedAt: Instant;
  };
  mapPoints: Edited & MapPointInput;
}
