import { beatAt, countFlash, NO_FLASHES, UNLIT, type Beat, type Light, type Lightshow } from '@arena/shared';

// A long wait is cut short, so that a corrected clock takes effect.
const LONGEST_WAIT_MS = 250;
const STOPPED: Beat = { light: UNLIT, cueIndex: null, untilMs: Infinity };

interface Outputs {
  serverNow(): number;
  onLight(light: Light): void;
  onCue(): void;
}

/** Plays a show until the returned function is called. */
export type LightPlayer = (show: Lightshow) => () => void;

/**
 * The flash count lasts as long as the player, and runs on the phone's steady clock. So the limit holds whatever the
 * server sends, across rewritten cues and restarts, and when the time is corrected.
 */
export function createLightPlayer({ serverNow, onLight, onCue }: Outputs): LightPlayer {
  let count = NO_FLASHES;
  let playingCue: number | null = null;

  return (show) => {
    let timer: ReturnType<typeof setTimeout>;
    function step(): void {
      const sinceStartMs = show.startsAt ? serverNow() - Date.parse(show.startsAt) : 0;
      const { light, cueIndex, untilMs } = show.startsAt ? beatAt(show, sinceStartMs) : STOPPED;
      const next = countFlash(count, light, performance.now());
      const waitMs = 'waitMs' in next ? next.waitMs : untilMs - sinceStartMs;
      timer = setTimeout(step, Math.ceil(Math.min(waitMs, LONGEST_WAIT_MS)));
      if ('waitMs' in next) return;
      if (next !== count) onLight(light);
      if (cueIndex !== null && cueIndex !== playingCue) onCue();
      [count, playingCue] = [next, cueIndex];
    }
    step();
    return () => clearTimeout(timer);
  };
}
