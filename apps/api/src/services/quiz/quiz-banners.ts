import { inZone, showPrize, type HomeBanner } from '@arena/shared';
import type { Arena } from '../arena';

/** Whatever the event's state, so that an editor's preview of a draft has them. */
export async function quizBanners(arena: Arena, eventId: string): Promise<HomeBanner[]> {
  const rows = await arena.db
    .selectFrom('quizzes as q')
    .innerJoin('events as e', 'e.id', 'q.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .leftJoin('draws as d', 'd.id', 'q.id')
    .select(['q.id', 'q.title', 'q.opensAt', 'q.closesAt', 'v.timeZone'])
    .select(['d.prizeCreditPence', 'd.prizeDescription'])
    .where('q.eventId', '=', eventId)
    .where('q.published', '=', true)
    .orderBy('q.id')
    .execute();
  return rows.map(({ id, title, opensAt, closesAt, timeZone, prizeCreditPence, prizeDescription }) => ({
    kind: 'quiz',
    id,
    title,
    prize: prizeDescription === null ? null : showPrize({ prizeCreditPence, prizeDescription }),
    opensAt: inZone(opensAt, timeZone),
    closesAt: inZone(closesAt, timeZone),
  }));
}
