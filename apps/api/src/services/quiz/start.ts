import { entryWindow, QUIZ_TIMING, toInstant, type QuizTurn } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Actor } from '../accounts/sessions';
import { nowInstant, retryingDeadlocks, type Arena } from '../arena';
import { batched } from '../batched';
import { orderBySeed } from '../prizes/draw-rule';
import { entriesClosed } from '../prizes/entries';
import { alreadyEntered, conflict, forbidden, found, type Refusal } from '../refusal';
import { newSecret } from '../secrets';
import { findAttempt } from './attempts';
import { paperOf, type Attempt, type Paper } from './paper';
import { nextStep, turnOf } from './turns';

interface Gate {
  id: string;
  opensAt: string;
  closesAt: string;
  edition: number;
  frozen: boolean;
  status: string;
}

const selectGates = statement<Gate>(`
  select q.id, q.opens_at, q.closes_at, q.edition, q.frozen, e.status
  from quizzes q join events e on e.id = q.event_id
  where q.id = any($1::uuid[]) and q.published and e.status <> 'draft'`);

const findGate = batched(async (arena, quizIds: readonly string[]) => {
  const gates = await selectGates(arena.db, [...new Set(quizIds)]);
  return quizIds.map((quizId) => gates.find(({ id }) => id === quizId));
});

const freezeOpen = statement(`
  update quizzes set frozen = true
  where id = any($1::uuid[]) and not frozen and published and opens_at <= $2 and closes_at > $2`);

const freeze = batched(async (arena, quizIds: readonly string[]) => {
  await freezeOpen(arena.db, [...new Set(quizIds)], nowInstant(arena));
  return quizIds.map(() => undefined);
});

// The locks let other players in, but make a void or a draw that starts at this moment wait, or turn these away.
const insertAttempts = statement<{ id: string }>(`
  with held_quizzes as (select id, edition from quizzes where id = any($1::uuid[]) for key share),
  held_draws as (select id, drawn_at from draws where id in (select id from held_quizzes) for key share),
  attempts as (
    insert into quiz_attempts
      (id, quiz_id, user_id, edition, shuffle_seed, question_order, step, asked_at, choices, spent_ms, time_ms)
    select a.* from jsonb_to_recordset($2::jsonb) as a (
      id uuid, "quizId" uuid, "userId" uuid, edition int, "shuffleSeed" text, "questionOrder" int[], step int,
      "askedAt" timestamptz, choices int[], "spentMs" int[], "timeMs" int)
    join held_quizzes q on q.id = a."quizId" and q.edition = a.edition
    left join held_draws d on d.id = q.id
    where d.drawn_at is null order by a."userId"
    on conflict on constraint one_attempt_each do nothing returning id, quiz_id, user_id),
  entries as (
    insert into draw_entries (draw_id, user_id)
    select quiz_id, user_id from attempts where quiz_id in (select id from held_draws))
  select id from attempts`);

/** Saves an attempt with its entry in the draw. False for a second attempt, an old edition, or a draw that has run. */
const saveAttempt = batched(async (arena, attempts: readonly Attempt[]) => {
  const quizIds = [...new Set(attempts.map(({ quizId }) => quizId))];
  const saved = await retryingDeadlocks(() => insertAttempts(arena.db, quizIds, JSON.stringify(attempts)));
  const savedIds = new Set(saved.map(({ id }) => id));
  return attempts.map(({ id }) => savedIds.has(id));
});

function whyShut(gate: Gate, nowMs: number): Refusal | null {
  if (gate.status === 'cancelled') return conflict('event_cancelled', 'This event has been cancelled.');
  const window = entryWindow(gate, nowMs);
  if (window === 'upcoming') return conflict('not_open', 'This quiz has not opened yet.');
  return window === 'closed' ? entriesClosed() : null;
}

function dealAttempt(paper: Paper, quizId: string, userId: string, nowMs: number): Attempt {
  const shuffleSeed = newSecret();
  const questionOrder = orderBySeed(shuffleSeed, [...paper.questions.keys()]);
  const allowedMs = paper.secondsPerQuestion * 1000;
  return {
    id: crypto.randomUUID(),
    quizId,
    userId,
    edition: paper.edition,
    shuffleSeed,
    questionOrder,
    step: nextStep(paper, questionOrder, 0),
    askedAt: toInstant(nowMs + QUIZ_TIMING.readingMs),
    choices: questionOrder.map(() => null),
    spentMs: questionOrder.map(() => allowedMs),
    score: 0,
    timeMs: allowedMs * paper.outOf,
    nameHidden: false,
    submittedAt: null,
  };
}

/** A whole arena starts at once, so a start is one read and one write, each shared with the others of that moment. */
export async function startAttempt(arena: Arena, actor: Actor, quizId: string): Promise<QuizTurn> {
  const gate = found(await findGate(arena, quizId), 'quiz');
  if (actor.role === 'editor')
    throw forbidden('Editors can see the answers, so they cannot play. Use a test run in the console.');
  const unlessPlayed = async (refusal: Refusal): Promise<Refusal> =>
    (await findAttempt(arena, { userId: actor.id, quizId })) ? alreadyEntered() : refusal;

  const shut = whyShut(gate, arena.clock.now());
  if (shut) throw await unlessPlayed(shut);
  if (!gate.frozen) {
    // The questions are read only once no editor can change them.
    await freeze(arena, quizId);
    return startAttempt(arena, actor, quizId);
  }

  const paper = await paperOf(arena, { quizId, edition: gate.edition });
  const attempt = dealAttempt(paper, quizId, actor.id, arena.clock.now());
  if (await saveAttempt(arena, attempt)) return turnOf(paper, attempt, null);
  const wasVoidedMeanwhile = (await findGate(arena, quizId))?.edition !== attempt.edition;
  if (wasVoidedMeanwhile) return startAttempt(arena, actor, quizId);
  throw await unlessPlayed(entriesClosed());
}
