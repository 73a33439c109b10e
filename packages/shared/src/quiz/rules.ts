export const QUIZ_LIMITS = {
  questions: 200,
  questionLength: 240,
  optionLength: 100,
  fewestOptions: 2,
  mostOptions: 6,
  fewestSeconds: 5,
  mostSeconds: 120,
  leaderboardRows: 50,
  importBytes: 1024 * 1024,
} as const;

export const QUIZ_TIMING = {
  /** How long after its deadline an answer still counts, for a slow link. */
  graceMs: 3000,
  /** Between a question being sent and its clock starting, for it to arrive and be read. */
  readingMs: 2000,
  /** Added before the reading time while right or wrong is shown. */
  verdictMs: 3000,
} as const;

/** The fewest right answers that reach a pass mark, which is a percentage. */
export const scoreToPass = (passMark: number, outOf: number): number => Math.ceil((passMark * outOf) / 100);

/** 12.4 s */
export const showSeconds = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

export const optionLetter = (index: number): string => String.fromCharCode(65 + index);

/** Each place among the options has its own hue, far from the green and red of right and wrong. */
export const OPTION_HUES = ['#F778BA', '#58A6FF', '#F2C14E', '#00D9C0', '#BC8CFF', '#FFA657'] as const;
