import {
  EVENT_STATE_LOOK,
  EVENT_TYPE_WORDS,
  inZone,
  showClock,
  showDay,
  type EventRecord,
} from '@arena/shared';
import type { ReactElement } from 'react';
import { choicesFrom, Tag } from '../frame';

export const TYPE_CHOICES = choicesFrom({
  concert: EVENT_TYPE_WORDS.concert.name,
  hockey: EVENT_TYPE_WORDS.hockey.name,
});

/** Sat 9 Jan 2027, 19:30 */
export function showStart({ startsAt, timeZone }: EventRecord): string {
  const time = inZone(startsAt, timeZone);
  return `${showDay(time, 'EEE d MMM yyyy')}, ${showClock(time)}`;
}

export function StateTag({ event }: { event: EventRecord }): ReactElement {
  if (event.ended && event.status === 'published') return <Tag tone="meta">Ended</Tag>;
  const { label, tone } = EVENT_STATE_LOOK[event.status];
  return <Tag tone={tone}>{label}</Tag>;
}
