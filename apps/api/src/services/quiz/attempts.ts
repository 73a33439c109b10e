import { statement } from '../../data/statement';
import { nowInstant, retryingDeadlocks, type Arena } from '../arena';
import { batched } from '../batched';
import type { Attempt } from './paper';

const selectAttempts = statement<Attempt>(`
  select a.* from unnest($1::uuid[], $2::uuid[]) as wanted (user_id, quiz_id),
    lateral (select * from quiz_attempts where user_id = wanted.user_id and quiz_id = wanted.quiz_id limit 1) a`);

type AttemptKey = Pick<Attempt, 'userId' | 'quizId'>;

export const findAttempt = batched(async (arena, keys: readonly AttemptKey[]) => {
  const rows = await selectAttempts(
    arena.db,
    keys.map((key) => key.userId),
    keys.map((key) => key.quizId),
  );
  const byKey = new Map(rows.map((row) => [row.userId + row.quizId, row]));
  return keys.map((key) => byKey.get(key.userId + key.quizId));
});

const updateAttempts = statement<{ move: number }>(`
  update quiz_attempts a set
    choices[m.question] = m.choice, spent_ms[m.question] = m.spent_ms, score = m.score, time_ms = m.time_ms,
    step = m.step, asked_at = m.asked_at, submitted_at = m.submitted_at
  from jsonb_to_recordset($2::jsonb) as m (
    move int, id uuid, edition int, from_step int, question int, choice int, spent_ms int, score int, time_ms int,
    step int, asked_at timestamptz, submitted_at timestamptz)
  where a.id = any($1::uuid[]) and a.id = m.id
    and a.step = m.from_step and a.edition = m.edition and a.submitted_at is null
  returning m.move`);

/** Saves one answer. False if the attempt is no longer as `before` has it, as when a repeat got there first. */
export const saveMove = batched(async (arena, moves: readonly { before: Attempt; after: Attempt }[]) => {
  const rows = moves.map(({ before, after }, move) => {
    const index = before.questionOrder[before.step]!;
    return {
      move,
      id: before.id,
      edition: before.edition,
      from_step: before.step,
      question: index + 1,
      choice: after.choices[index],
      spent_ms: after.spentMs[index],
      score: after.score,
      time_ms: after.timeMs,
      step: after.step,
      asked_at: after.askedAt,
      submitted_at: after.submittedAt,
    };
  });
  const ids = rows.map((row) => row.id);
  const saved = await retryingDeadlocks(() => updateAttempts(arena.db, ids, JSON.stringify(rows)));
  const savedMoves = new Set(saved.map((row) => row.move));
  return rows.map((row) => savedMoves.has(row.move));
});

const submitAbandoned = statement(`
  update quiz_attempts a set submitted_at = q.closes_at
  from quizzes q where q.id = a.quiz_id and a.submitted_at is null and q.closes_at <= $1`);

/** An attempt's score and time are always up to date, so one that was abandoned only needs submitting. */
export async function submitAbandonedAttempts(arena: Arena): Promise<void> {
  await submitAbandoned(arena.db, nowInstant(arena));
}
