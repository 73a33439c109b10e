import { entryWindow, QUIZ_TIMING, toInstant, type QuizAnswer, type QuizTurn } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { orderBySeed } from '../prizes/draw-rule';
import { enterDraw, entriesClosed } from '../prizes/entries';
import { alreadyEntered, conflict, forbidden, found } from '../refusal';
import { newSecret } from '../secrets';
import { findAttempt, saveMove } from './attempts';
import { loadPaper, paperOf, type Attempt, type Paper } from './paper';
import { afterAnswer, isPastGrace, nextStep, turnOf } from './turns';

interface Gate {
  opensAt: string;
  closesAt: string;
  edition: number;
  frozen: boolean;
  status: string;
}

const GATE = `
  select q.opens_at, q.closes_at, q.edition, q.frozen, e.status from quizzes q join events e on e.id = q.event_id
  where q.id = $1 and q.published and e.status <> 'draft'`;
const selectGate = statement<Gate>(GATE);
// Lets other players in, and keeps an editor's change out, until the attempt is saved.
const holdGate = statement<Gate>(`${GATE} for key share of q`);
const freeze = statement(`update quizzes set frozen = true where id = $1 and not frozen`);

const insertAttempt = statement<Attempt>(`
  insert into quiz_attempts
    (quiz_id, user_id, edition, shuffle_seed, question_order, step, asked_at, choices, spent_ms, time_ms)
  values ($1, $2, $3, $4, $5, $6, $7,
    array_fill(null::int, array[cardinality($5::int[])]), array_fill($8::int, array[cardinality($5::int[])]), $9)
  on conflict on constraint one_attempt_each do nothing returning *`);

function checkOpen(gate: Gate, nowMs: number): void {
  if (gate.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled.');
  const window = entryWindow(gate, nowMs);
  if (window === 'upcoming') throw conflict('not_open', 'This quiz has not opened yet.');
  if (window === 'closed') throw entriesClosed();
}

async function dealAttempt(tx: Arena, paper: Paper, quizId: string, userId: string): Promise<Attempt> {
  const seed = newSecret();
  const order = orderBySeed(seed, [...paper.questions.keys()]);
  const allowedMs = paper.secondsPerQuestion * 1000;
  const askedAt = toInstant(tx.clock.now() + QUIZ_TIMING.readingMs);
  const [attempt] = await insertAttempt(
    tx.db,
    ...[quizId, userId, paper.edition, seed, order, nextStep(paper, order, 0), askedAt],
    ...[allowedMs, allowedMs * paper.outOf],
  );
  if (!attempt) throw alreadyEntered();
  if (paper.hasPrize) await enterDraw(tx, quizId, userId);
  return attempt;
}

export async function startAttempt(arena: Arena, actor: Actor, quizId: string): Promise<QuizTurn> {
  const seen = found((await selectGate(arena.db, quizId))[0], 'quiz');
  if (actor.role === 'editor')
    throw forbidden('Editors can see the answers, so they cannot play. Use a test run in the console.');
  if (await findAttempt(arena, { userId: actor.id, quizId })) throw alreadyEntered();
  checkOpen(seen, arena.clock.now());
  const shared = seen.frozen ? await paperOf(arena, { quizId, edition: seen.edition }) : null;
  return atomically(arena, async (tx) => {
    if (!seen.frozen) await freeze(tx.db, quizId);
    const gate = found((await holdGate(tx.db, quizId))[0], 'quiz');
    checkOpen(gate, tx.clock.now());
    const paper = shared?.edition === gate.edition ? shared : await loadPaper(tx, quizId);
    return turnOf(paper, await dealAttempt(tx, paper, quizId, actor.id), null);
  });
}

/**
 * Takes an answer, or with none resumes. Only the question in hand can be answered, so a repeat changes nothing.
 * Either way a question whose time is up is passed over, and the next one's clock starts now.
 */
export async function takeTurn(
  arena: Arena,
  userId: string,
  quizId: string,
  answer: QuizAnswer | null,
  nowMs = arena.clock.now(),
): Promise<QuizTurn> {
  const before = found(await findAttempt(arena, { userId, quizId }), 'attempt');
  const paper = await paperOf(arena, before);
  const answeredStep = answer?.step ?? null;
  if (before.submittedAt) return turnOf(paper, before, answeredStep);
  if (answer && answer.step > before.step)
    throw conflict('not_asked', 'That question has not been asked yet.');

  const isInHand = answer?.step === before.step;
  if (!isInHand && !isPastGrace(paper, before, nowMs)) return turnOf(paper, before, answeredStep);
  const after = afterAnswer(paper, before, isInHand ? answer.choice : null, nowMs);
  if (await saveMove(arena, { before, after })) return turnOf(paper, after, answeredStep);
  return takeTurn(arena, userId, quizId, answer, nowMs);
}
