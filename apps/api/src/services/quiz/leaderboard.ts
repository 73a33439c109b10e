import { QUIZ_LIMITS, type QuizFigures, type QuizLeaderboard } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import { batched } from '../batched';
import { briefCache } from '../watching';
import { readQuiz } from './lobby';
import type { Attempt } from './paper';

const FINISHED = 'from quiz_attempts where quiz_id = $1 and submitted_at is not null';

// The negated score is what the index holds.
const selectTop = statement<QuizFigures['top'][number]>(`
  select a.id as attempt_id, rank() over (order by -a.score, a.time_ms) as rank,
    u.display_name, a.name_hidden, a.score, a.time_ms
  from (select * ${FINISHED} order by -score, time_ms, submitted_at, id limit ${QUIZ_LIMITS.leaderboardRows}) a
  join users u on u.id = a.user_id order by rank, a.submitted_at, a.id`);
const countFinished = statement<{ players: number }>(`select count(*) as players ${FINISHED}`);

// The players who ask are sorted in among the finished attempts, each ahead of its equals, so one pass ranks them all.
const selectRanks = statement<{ rank: number; displayName: string }>(`
  with asking as (
    select * from unnest($1::uuid[], $2::int[], $3::int[], $4::uuid[]) with ordinality
      as a (quiz_id, score, time_ms, user_id, turn)),
  ranked as (
    select turn, 1 + count(*) filter (where turn is null) over (
      partition by quiz_id order by -score, time_ms, turn nulls last rows unbounded preceding) as rank
    from (
      select quiz_id, score, time_ms, turn from asking
      union all
      select quiz_id, score, time_ms, null from quiz_attempts
      where quiz_id = any($1::uuid[]) and submitted_at is not null) everyone)
  select r.rank, coalesce((select display_name from users where id = a.user_id), '') as display_name
  from asking a join ranked r using (turn) order by turn`);

const rankOf = batched((arena, attempts: readonly Attempt[]) =>
  selectRanks(
    arena.db,
    ...(['quizId', 'score', 'timeMs', 'userId'] as const).map((field) =>
      attempts.map((attempt) => attempt[field]),
    ),
  ),
);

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
  const { score, timeMs, nameHidden } = attempt;
  const { rank, displayName } = await rankOf(arena, attempt);
  return { rank, name: shownName(displayName, nameHidden), score, timeMs };
}
