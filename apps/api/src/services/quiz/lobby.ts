import { inZone, type Quiz } from '@arena/shared';
import { findDraw } from '../prizes/published-draw';
import { found } from '../refusal';
import { briefCache } from '../watching';
import { questionCount } from './questions';

/** Refuses a quiz that fans may not see: a draft, or one of a draft event. */
export const readQuiz = briefCache(5000, async (arena, id): Promise<Quiz> => {
  const row = await arena.db
    .selectFrom('quizzes as q')
    .innerJoin('events as e', 'e.id', 'q.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['q.id', 'q.title', 'q.secondsPerQuestion', 'q.opensAt', 'q.closesAt', 'q.passMark'])
    .select(['e.title as eventTitle', 'e.status', 'v.timeZone', questionCount])
    .where('q.id', '=', id)
    .where('q.published', '=', true)
    .where('e.status', '<>', 'draft')
    .executeTakeFirst();
  const { status, timeZone, opensAt, closesAt, ...quiz } = found(row, 'quiz');
  return {
    ...quiz,
    opensAt: inZone(opensAt, timeZone),
    closesAt: inZone(closesAt, timeZone),
    cancelled: status === 'cancelled',
    draw: await findDraw(arena, id),
  };
});
