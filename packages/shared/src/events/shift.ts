import { HOUR_MS } from '../core/limits';
import { fromWallTime, inZone, shiftInstant, toInstant } from '../core/time';

/** Gives the new place of a moment that belongs to a moved or copied event. */
export type Shift = (instant: string) => string;

interface Start {
  startsAt: string;
  timeZone: string;
}

const clockReadingMs = (instant: string, zone: string): number =>
  Date.parse(`${inZone(instant, zone).slice(0, 19)}Z`);

/** A reading that the clocks skip becomes the one an hour later. */
const whenClocksRead = (readingMs: number, zone: string): string =>
  fromWallTime(toInstant(readingMs).slice(0, 19), zone) ?? whenClocksRead(readingMs + HOUR_MS, zone);

/** The same time of day, `byMs` later on the venue's clocks, which may change in between. */
export const shiftOnClocks = (instant: string, byMs: number, zone: string): string =>
  whenClocksRead(clockReadingMs(instant, zone) + byMs, zone);

/**
 * A moment from doors to the end keeps its true distance from the start, as the slots do. Any other keeps its
 * distance on the venue's clocks, so "Monday 09:00" stays at 09:00 when the clocks change before the night.
 */
export function shiftBetween(from: Start & { doorsAt: string; endsAt: string }, to: Start): Shift {
  const elapsedMs = Date.parse(to.startsAt) - Date.parse(from.startsAt);
  const onClocksMs = clockReadingMs(to.startsAt, to.timeZone) - clockReadingMs(from.startsAt, from.timeZone);
  return (instant) =>
    instant >= from.doorsAt && instant <= from.endsAt
      ? shiftInstant(instant, elapsedMs)
      : whenClocksRead(clockReadingMs(instant, from.timeZone) + onClocksMs, to.timeZone);
}
