import { competitionQualifiers } from '../services/competitions';
import { runDueDraws } from '../services/prizes/run-draw';
import { submitAbandonedAttempts } from '../services/quiz/attempts';
import { quizQualifiers } from '../services/quiz/results';
import type { Sweep } from './sweep';

const QUALIFIERS = {
  quiz: quizQualifiers,
  question: competitionQualifiers,
  ticket_giveaway: competitionQualifiers,
};

export const prizesSweeps: Sweep[] = [
  { name: 'submit abandoned quiz attempts', everyMs: 5000, run: submitAbandonedAttempts },
  { name: 'run draws', everyMs: 1000, run: (arena) => runDueDraws(arena, QUALIFIERS) },
];
