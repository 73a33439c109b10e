import {
  answerQuiz,
  getQuiz,
  getQuizLeaderboard,
  getQuizReview,
  getQuizStanding,
  resumeQuiz,
  startQuiz,
  type QuizAnswer,
  type QuizTurn,
} from '@arena/shared';
import { create } from 'zustand';
import { client } from '../config/client';
import { asFailure, isOutcomeUnknown, type Failure } from './frame/failure';
import { savedCopies } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';
import { useToken } from './frame/token';
import { noteDrawEntered } from './prizes';

export const quizzes = savedCopies(getQuiz);
export const quizStandings = savedCopies(getQuizStanding);
export const quizLeaderboards = savedCopies(getQuizLeaderboard, { keep: 3 });
export const quizReviews = savedCopies(getQuizReview, { keep: 3 });

export interface Play {
  turn: QuizTurn;
  /** An answer that the server has not acknowledged. It is kept until it has, through a restart too. */
  unsent: QuizAnswer | null;
}

const usePlays = savedStore('quiz-plays', {} as Record<string, Play | undefined>, { personal: true });
const useFailures = create<Record<string, Failure | undefined>>(() => ({}));
const sending = new Set<string>();

// Shorter than usual, so that a lost request is sent again while its question is still open.
const SEND_TIMEOUT_MS = 5000;

export const usePlay = (quizId: string): Play | undefined => usePlays((plays) => plays[quizId]);
export const usePlayFailure = (quizId: string): Failure | undefined =>
  useFailures((failures) => failures[quizId]);

async function takeTurn(quizId: string, request: Promise<QuizTurn>): Promise<QuizTurn> {
  const { token } = useToken.getState();
  const turn = await request;
  if (token === useToken.getState().token) usePlays.setState({ [quizId]: { turn, unsent: null } });
  useFailures.setState({ [quizId]: undefined });
  return turn;
}

/** Sends the answer that is waiting, or else asks where the attempt stands. */
export function resumePlaying(quizId: string): Promise<QuizTurn> {
  const params = { id: quizId };
  const body = usePlays.getState()[quizId]?.unsent;
  const options = { timeoutMs: SEND_TIMEOUT_MS };
  return takeTurn(
    quizId,
    body ? client.call(answerQuiz, { params, body }, options) : client.call(resumeQuiz, { params }, options),
  );
}

export async function startPlaying(quizId: string): Promise<QuizTurn> {
  const input = { params: { id: quizId } };
  const turn = await takeTurn(quizId, client.call(startQuiz, input)).catch(async (error: unknown) => {
    if (asFailure(error).code !== 'already_entered') throw error;
    // The first reply may have been lost, with the clock already running.
    const resumed = await resumePlaying(quizId);
    if (resumed.question) return resumed;
    await quizStandings.refresh(input);
    throw error;
  });
  quizStandings.put(input, { started: true, result: null });
  if (quizzes.read(input)?.draw) noteDrawEntered();
  return turn;
}

/** `resumePlaying` for the play screen, which never rejects and makes one request at a time. */
export async function catchUp(quizId: string): Promise<void> {
  if (sending.has(quizId)) return;
  sending.add(quizId);
  try {
    await resumePlaying(quizId);
  } catch (error) {
    const failure = asFailure(error);
    if (!isOutcomeUnknown(failure)) usePlays.setState({ [quizId]: undefined });
    useFailures.setState({ [quizId]: failure });
  } finally {
    sending.delete(quizId);
  }
}

/** Only the first choice for a question counts. Null means that time ran out. */
export function giveAnswer(quizId: string, answer: QuizAnswer): void {
  const play = usePlays.getState()[quizId];
  if (!play || play.unsent || play.turn.question?.step !== answer.step) return;
  usePlays.setState({ [quizId]: { ...play, unsent: answer } });
  void catchUp(quizId);
}
