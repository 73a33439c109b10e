import { QUIZ_TIMING, type QuizTurn } from '@arena/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { isOutcomeUnknown, type Failure } from '../stores/frame/failure';
import { useNetwork } from '../stores/frame/network';
import { catchUp, giveAnswer, usePlay, usePlayFailure, type Play } from '../stores/quiz';
import { useServerNow } from './useServerNow';

export type PlayPhase = 'verdict' | 'reading' | 'answering' | 'time_up' | 'finished';

const RESEND_MS = 1000;

function phaseOf({ question, verdict }: QuizTurn, now: number): PlayPhase {
  if (verdict && (!question || now < question.startsAtMs - QUIZ_TIMING.readingMs)) return 'verdict';
  if (!question) return 'finished';
  if (now >= question.endsAtMs) return 'time_up';
  return now < question.startsAtMs ? 'reading' : 'answering';
}

/**
 * Keeps an attempt moving. Everything follows from the server's deadlines, so a locked phone gains no time.
 * Nothing is sent while the screen is out of sight, or questions would be dealt with nobody to answer them.
 */
export function useQuizPlay(quizId: string): {
  play?: Play;
  phase?: PlayPhase;
  failure?: Failure;
  now: number;
} {
  const play = usePlay(quizId);
  const failure = usePlayFailure(quizId);
  const now = useServerNow(100);
  const { inForeground, connected } = useNetwork();
  const inSight = useIsFocused() && inForeground;
  const phase = play && phaseOf(play.turn, now);
  const step = play?.turn.question?.step;
  const mustSend = play ? play.unsent !== null : !failure || isOutcomeUnknown(failure);

  useEffect(() => {
    if (inSight && phase === 'time_up' && step !== undefined) giveAnswer(quizId, { step, choice: null });
  }, [inSight, phase, quizId, step]);

  useEffect(() => {
    if (!inSight || !mustSend) return;
    void catchUp(quizId);
    const timer = setInterval(() => void catchUp(quizId), RESEND_MS);
    return () => clearInterval(timer);
  }, [inSight, connected, mustSend, quizId]);

  return { play, phase, failure, now };
}
