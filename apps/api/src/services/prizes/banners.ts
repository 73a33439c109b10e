import { entryWindow, type EntryWindow, type HomeBanner } from '@arena/shared';
import type { Arena } from '../arena';
import { competitionBanners } from '../competitions';
import { quizBanners } from '../quiz/quiz-banners';

const SOURCES = [quizBanners, competitionBanners];
const PROMINENCE: EntryWindow[] = ['open', 'upcoming', 'closed'];

/** What can be entered at an event, open ones first. A closed one stays, as the way to its results. */
export async function prizeBanners(arena: Arena, eventId: string, atMs: number): Promise<HomeBanner[]> {
  const banners = (await Promise.all(SOURCES.map((source) => source(arena, eventId)))).flat();
  const prominence = (banner: HomeBanner): number => PROMINENCE.indexOf(entryWindow(banner, atMs));
  return banners.sort(
    (a, b) => prominence(a) - prominence(b) || Date.parse(a.closesAt) - Date.parse(b.closesAt),
  );
}
