import type { VenueTime } from '../core/fields';
import { isSameVenueDay, showClock, showDayAndClock } from '../core/time';

export type EntryWindow = 'upcoming' | 'open' | 'closed';

export function entryWindow(times: { opensAt: string; closesAt: string }, nowMs: number): EntryWindow {
  if (nowMs >= Date.parse(times.closesAt)) return 'closed';
  return nowMs < Date.parse(times.opensAt) ? 'upcoming' : 'open';
}

/** "21:15" today, and "Sat 9 Jan, 21:15" on any other day. */
export const showClockOrDay = (time: VenueTime, nowMs: number): string =>
  isSameVenueDay(time, nowMs) ? showClock(time) : showDayAndClock(time);

export function showEntryWindow(times: { opensAt: VenueTime; closesAt: VenueTime }, nowMs: number): string {
  const window = entryWindow(times, nowMs);
  if (window === 'upcoming') return `Opens ${showClockOrDay(times.opensAt, nowMs)}`;
  return window === 'open' ? `Closes ${showClockOrDay(times.closesAt, nowMs)}` : 'Closed';
}
