import { countdownParts, MINUTE_MS, phaseOfShow, type Lightshow } from '@arena/shared';

function showWait(waitMs: number): string {
  if (waitMs <= MINUTE_MS) return `${Math.ceil(waitMs / 1000)} s`;
  return countdownParts(waitMs)
    .slice(0, 2)
    .filter(({ value }) => value > 0)
    .map(({ value, unit }) => `${value}\u00a0${unit}`)
    .join(' ');
}

/** "Playing now", "Starts in 5 s" */
export function showProgress(show: Lightshow, nowMs: number): string {
  const phase = phaseOfShow(show, nowMs);
  if (phase === 'upcoming') return `Starts in ${showWait(Date.parse(show.startsAt ?? '') - nowMs)}`;
  return { playing: 'Playing now', stopped: 'Waiting for the show', finished: 'The show has finished' }[
    phase
  ];
}
