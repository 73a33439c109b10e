import type { LightScript } from './show';
import { beatAt, lengthOfCues, UNLIT, type Light } from './timeline';

export const FLASHES_PER_SECOND = 3;
const SECOND_MS = 1000;
// A flash is a change and a change back (WCAG 2.3.1). Any change of the screen or the torch counts, however slight.
const CHANGES_PER_SECOND = 2 * FLASHES_PER_SECOND;

/** The light that is showing, and when it last changed. */
export interface FlashCount {
  light: Light;
  changesMs: readonly number[];
}

export const NO_FLASHES: FlashCount = { light: UNLIT, changesMs: [] };

/**
 * The flash limit, for the server and the phone alike. Gives the count after showing `light` at `atMs`, or, when that
 * would be too soon, how long to wait.
 */
export function countFlash(count: FlashCount, light: Light, atMs: number): FlashCount | { waitMs: number } {
  if (light.colour === count.light.colour && light.torch === count.light.torch) return count;
  const waitMs = (count.changesMs.at(-CHANGES_PER_SECOND) ?? -Infinity) + SECOND_MS - atMs;
  if (waitMs > 0) return { waitMs };
  return { light, changesMs: [...count.changesMs, atMs].slice(-CHANGES_PER_SECOND) };
}

/** The index of the first cue that breaks the limit, or null. The show's start, its end and its repeats all count. */
export function firstUnsafeCue(script: LightScript): number | null {
  // By then, every second that the show will ever hold has been seen.
  const horizonMs = 2 * lengthOfCues(script.cues) + SECOND_MS;
  let count = NO_FLASHES;
  for (let atMs = 0; atMs <= horizonMs;) {
    const { light, cueIndex, untilMs } = beatAt(script, atMs);
    const next = countFlash(count, light, atMs);
    if ('waitMs' in next) return cueIndex ?? script.cues.length - 1;
    [count, atMs] = [next, untilMs];
  }
  return null;
}
