import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/limits';
import { isSameVenueDay, showDay } from '../core/time';
import type { Tone } from '../core/tokens';
import type { ArenaEvent, EventState, EventType } from './listing';

export const EVENT_TYPE_WORDS: Record<EventType, { name: string; start: string }> = {
  concert: { name: 'Concert', start: 'Starts' },
  hockey: { name: 'Ice hockey', start: 'Face-off' },
};

export const EVENT_STATE_LOOK: Record<EventState, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'waiting' },
  published: { label: 'Published', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

export const showEventKind = ({ type, isHomeGame }: Pick<ArenaEvent, 'type' | 'isHomeGame'>): string =>
  isHomeGame ? 'Home game' : EVENT_TYPE_WORDS[type].name;

/** The address on posters and tickets, below the server's own. The app knows the same path. */
export const eventLinkPath = (eventId: string): string => `/e/${eventId}`;

type Timed = Pick<ArenaEvent, 'status' | 'doorsAt' | 'startsAt' | 'endsAt'>;
export type NightPhase = 'before' | 'during' | 'after' | 'cancelled';

export function nightPhase(event: Timed, nowMs: number): NightPhase {
  if (event.status === 'cancelled') return 'cancelled';
  if (nowMs >= Date.parse(event.endsAt)) return 'after';
  return nowMs >= Date.parse(event.doorsAt) ? 'during' : 'before';
}

export const isStillOn = (event: Timed, nowMs: number): boolean =>
  ['before', 'during'].includes(nightPhase(event, nowMs));

/** "Tonight" lasts until the event ends, even past midnight. */
export function showNearness(event: Timed, nowMs: number): 'Tonight' | 'Today' | 'Tomorrow' | null {
  if (!isStillOn(event, nowMs)) return null;
  if (nightPhase(event, nowMs) === 'during' || isSameVenueDay(event.doorsAt, nowMs)) {
    const hour = Number(event.startsAt.slice(11, 13));
    return hour >= 5 && hour < 17 ? 'Today' : 'Tonight';
  }
  return isSameVenueDay(event.doorsAt, nowMs + DAY_MS) ? 'Tomorrow' : null;
}

export interface EventFilter {
  type: EventType | 'all';
  words: string;
}

const folded = (words: string): string =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Events that have not ended and match the filter: today's first, then the rest by month. */
export function groupEvents(
  events: readonly ArenaEvent[],
  filter: EventFilter,
  nowMs: number,
): { title: string; today: boolean; data: ArenaEvent[] }[] {
  const wanted = folded(filter.words).split(/\s+/);
  const today: ArenaEvent[] = [];
  const months = new Map<string, ArenaEvent[]>();
  for (const event of events) {
    if (Date.parse(event.endsAt) <= nowMs || (filter.type !== 'all' && filter.type !== event.type)) continue;
    const month = showDay(event.startsAt, 'MMMM yyyy');
    const searched = folded(`${event.title} ${EVENT_TYPE_WORDS[event.type].name} ${month}`);
    if (!wanted.every((word) => searched.includes(word))) continue;
    const nearness = showNearness(event, nowMs);
    if (nearness && nearness !== 'Tomorrow') today.push(event);
    else months.set(month, [...(months.get(month) ?? []), event]);
  }
  const allTonight = today.every((event) => showNearness(event, nowMs) === 'Tonight');
  return [
    { title: allTonight ? 'Tonight' : 'Today', today: true, data: today },
    ...[...months].map(([title, data]) => ({ title, today: false, data })),
  ].filter((group) => group.data.length > 0);
}

/** The three figures of a countdown: down to the minute while it is days away, and to the second after that. */
export function countdownParts(remainingMs: number): { value: number; unit: string }[] {
  const ms = Math.max(0, remainingMs);
  const parts = [
    { value: Math.floor(ms / DAY_MS), unit: 'day' },
    { value: Math.floor((ms % DAY_MS) / HOUR_MS), unit: 'hour' },
    { value: Math.floor((ms % HOUR_MS) / MINUTE_MS), unit: 'minute' },
    { value: Math.floor((ms % MINUTE_MS) / 1000), unit: 'second' },
  ].map(({ value, unit }) => ({ value, unit: value === 1 ? unit : `${unit}s` }));
  return ms >= DAY_MS ? parts.slice(0, 3) : parts.slice(1);
}
