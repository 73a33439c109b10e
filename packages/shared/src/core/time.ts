import { tzOffset } from '@date-fns/tz/tzOffset';
import { format } from 'date-fns/format';
import type { VenueTime } from './fields';
import { DAY_MS, MINUTE_MS } from './limits';

export const DEFAULT_TIME_ZONE = 'Europe/London';

export const toInstant = (ms: number): string => new Date(ms).toISOString();
export const shiftInstant = (instant: string, byMs: number): string => toInstant(Date.parse(instant) + byMs);

// Asking Intl is slow, and clocks only ever change on a quarter hour.
const knownOffsets = new Map<string, number>();
function offsetMinutes(ms: number, zone: string): number {
  const key = `${zone}${Math.floor(ms / (15 * MINUTE_MS))}`;
  let offset = knownOffsets.get(key);
  if (offset === undefined) {
    if (knownOffsets.size > 10_000) knownOffsets.clear();
    knownOffsets.set(key, (offset = tzOffset(zone, new Date(ms))));
  }
  return offset;
}

const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

/** For the server and the console. A phone's time zone data is not reliable, so it is sent the result. */
export function inZone(instant: string, zone: string): VenueTime {
  const ms = Date.parse(instant);
  const offset = offsetMinutes(ms, zone);
  const wall = toInstant(ms + offset * MINUTE_MS).slice(0, 19);
  const minutes = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}` as VenueTime;
}

/** The instant at which a zone's clocks read `wall` (2027-03-28T16:00): none if they skip it, the first if they repeat it. */
export function fromWallTime(wall: string, zone: string): string | null {
  const asIfUtc = Date.parse(`${wall}Z`);
  if (Number.isNaN(asIfUtc)) return null;
  const match = [-DAY_MS, DAY_MS]
    .map((nearby) => toInstant(asIfUtc - offsetMinutes(asIfUtc + nearby, zone) * MINUTE_MS))
    .find((candidate) => inZone(candidate, zone).startsWith(wall));
  return match ?? null;
}

/** 19:45 */
export const showClock = (time: VenueTime): string => time.slice(11, 16);

/** "Sat 9 Jan", or another date-fns pattern of date parts. Noon keeps the day whole in the reader's own zone. */
export const showDay = (time: VenueTime, pattern = 'EEE d MMM'): string =>
  format(new Date(`${time.slice(0, 10)}T12:00:00`), pattern);

/** Sat 9 Jan, 19:45 */
export const showDayAndClock = (time: VenueTime): string => `${showDay(time)}, ${showClock(time)}`;

/** Whether `nowMs` falls on the same date as `time`, by the venue's clocks. */
export function isSameVenueDay(time: VenueTime, nowMs: number): boolean {
  const offsetMs = Date.parse(`${time.slice(0, 19)}Z`) - Date.parse(time);
  return toInstant(nowMs + offsetMs).slice(0, 10) === time.slice(0, 10);
}
