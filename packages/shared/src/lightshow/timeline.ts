import { sumOf } from '../core/money';
import { shiftInstant } from '../core/time';
import type { LightEffect, LightScript, Lightshow, ShowPhase, WrittenCue } from './show';

/** What a phone gives out. */
export interface Light {
  colour: string;
  torch: boolean;
  /** How long the screen takes to reach `colour`. */
  fadeMs: number;
}

export const UNLIT: Light = { colour: '#000000', torch: false, fadeMs: 0 };

export interface Beat {
  light: Light;
  /** Which cue is playing. Null before and after the show. */
  cueIndex: number | null;
  /** When the next beat begins, counted from the start of the show. */
  untilMs: number;
}

// A strobe runs at 2.5 Hz, which leaves room under the limit for a late timer.
const BEAT_MS: Record<LightEffect, number> = { solid: Infinity, pulse: 500, strobe: 200 };
const PULSE_LOW = 0.2;

const dimmed = (colour: string): string =>
  colour.replace(/\w\w/g, (channel) =>
    Math.round(parseInt(channel, 16) * PULSE_LOW)
      .toString(16)
      .padStart(2, '0'),
  );

function lightOn({ colour, effect }: WrittenCue, beat: number): Light {
  const isHigh = beat % 2 === 0;
  if (effect === 'solid') return { colour, torch: false, fadeMs: 0 };
  if (effect === 'strobe') return isHigh ? { colour, torch: true, fadeMs: 0 } : UNLIT;
  // A fade from another hue could dip and rise again, so a pulse's first beat is a cut.
  return { colour: isHigh ? colour : dimmed(colour), torch: isHigh, fadeMs: beat === 0 ? 0 : BEAT_MS.pulse };
}

export const lengthOfCues = (cues: readonly WrittenCue[]): number => sumOf(cues, (cue) => cue.durationMs);

/** The light at any moment depends on the time alone, which is how a late joiner falls into step. */
export function beatAt({ cues, repeats }: LightScript, sinceStartMs: number): Beat {
  if (sinceStartMs < 0) return { light: UNLIT, cueIndex: null, untilMs: 0 };
  const lengthMs = lengthOfCues(cues);
  let cueFromMs = repeats ? Math.floor(sinceStartMs / lengthMs) * lengthMs : 0;
  for (const [cueIndex, cue] of cues.entries()) {
    const intoCueMs = sinceStartMs - cueFromMs;
    if (intoCueMs < cue.durationMs) {
      const beat = Math.floor(intoCueMs / BEAT_MS[cue.effect]);
      const untilMs = cueFromMs + Math.min((beat + 1) * BEAT_MS[cue.effect], cue.durationMs);
      return { light: lightOn(cue, beat), cueIndex, untilMs };
    }
    cueFromMs += cue.durationMs;
  }
  return { light: UNLIT, cueIndex: null, untilMs: Infinity };
}

/** Gives each cue its `startAt`, for a show that starts at `startsAt` or is stopped. */
export function timeCues<Cue extends WrittenCue>(
  cues: readonly Cue[],
  startsAt: string | null,
): (Cue & { startAt: string | null })[] {
  return cues.map((cue, index) => ({
    ...cue,
    startAt: startsAt && shiftInstant(startsAt, lengthOfCues(cues.slice(0, index))),
  }));
}

export function phaseOfShow({ startsAt, cues, repeats }: Lightshow, nowMs: number): ShowPhase {
  if (!startsAt || cues.length === 0) return 'stopped';
  const sinceStartMs = nowMs - Date.parse(startsAt);
  if (sinceStartMs < 0) return 'upcoming';
  return repeats || sinceStartMs < lengthOfCues(cues) ? 'playing' : 'finished';
}
