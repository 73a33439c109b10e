import { QUIZ_LIMITS, type QuizFigures, type QuizLeaderboard } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import { briefCache } from '../watching';
import { readQuiz } from './lobby';
import type { Attempt } from './paper';

const FINISHED = 'from quiz_attempts where quiz_id = $1 and submitted_at is not null';

// Sorting by the negated score lets one index serve both the top rows and a rank.
const selectTop = statement<QuizFigures['top'][number]>(`
  select a.id as attempt_id, rank() over (order by -a.score, a.time_ms) as rank,
    u.display_name, a.name_hidden, a.score, a.time_ms
  from (select * ${FINISHED} order by -score, time_ms, submitted_at, id limit ${QUIZ_LIMITS.leaderboardRows}) a
  join users u on u.id = a.user_id order by rank, a.submitted_at, a.id`);
const countFinished = statement<{ players: number }>(`select count(*) as players ${FINISHED}`);
const selectRank = statement<{ rank: number; displayName: string }>(`
  select display_name, 1 + (select count(*) ${FINISHED} and (-score, time_ms) < (-$2::int, $3::int)) as rank
  from users where id = $4`);

const shownName = (displayName: string, nameHidden: boolean): string =>
  nameHidden ? 'Name hidden' : displayName;

export const topAttempts = (arena: Arena, quizId: string): Promise<QuizFigures['top']> =>
  selectTop(arena.db, quizId);

export const readLeaderboard = briefCache(1000, async (arena, quizId): Promise<QuizLeaderboard> => {
  const { questionCount } = await readQuiz(arena, quizId);
  const top = await topAttempts(arena, quizId);
  return {
    players: (await countFinished(arena.db, quizId))[0]!.players,
    outOf: questionCount,
    top: top.map(({ rank, displayName, nameHidden, score, timeMs }) => ({
      rank,
      name: shownName(displayName, nameHidden),
      score,
      timeMs,
    })),
  };
});

/** Players with the same score and time share a rank. */
export async function placingOf(arena: Arena, attempt: Attempt): Promise<QuizLeaderboard['top'][number]> {
  const { quizId, userId, score, timeMs, nameHidden } = attempt;
  const { rank, displayName } = (await selectRank(arena.db, quizId, score, timeMs, userId))[0]!;
  return { rank, name: shownName(displayName, nameHidden), score, timeMs };
}
