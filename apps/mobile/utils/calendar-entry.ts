import { EVENT_TYPE_WORDS, showClock, type ArenaEvent, type Venue } from '@arena/shared';

export interface CalendarEntry {
  id: string;
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

/** It begins at doors, which is the time to be there by. */
export const calendarEntryFor = (event: ArenaEvent, venue: Venue | undefined): CalendarEntry => ({
  id: event.id,
  title: event.title,
  location: [event.venueName, venue?.address].filter(Boolean).join(', '),
  notes: `Doors ${showClock(event.doorsAt)}. ${EVENT_TYPE_WORDS[event.type].start} ${showClock(event.startsAt)}.`,
  startDate: new Date(event.doorsAt),
  endDate: new Date(event.endsAt),
});

const stamp = (date: Date): string => date.toISOString().replace(/[-:]|\.\d+/g, '');
const escaped = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

// A line holds 75 bytes: that many plain characters, or a quarter as many of the widest.
const folded = (line: string): string => (line.match(/[ -~]{19,74}|.{1,18}/gsu) ?? []).join('\r\n ');

/** An iCalendar (RFC 5545) file. The same event keeps its id, so adding it again after a move updates it. */
export const asCalendarFile = (entry: CalendarEntry, nowMs: number): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Arena//App//EN',
    'BEGIN:VEVENT',
    `UID:${entry.id}`,
    `DTSTAMP:${stamp(new Date(nowMs))}`,
    `DTSTART:${stamp(entry.startDate)}`,
    `DTEND:${stamp(entry.endDate)}`,
    `SUMMARY:${escaped(entry.title)}`,
    `LOCATION:${escaped(entry.location)}`,
    `DESCRIPTION:${escaped(entry.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .map(folded)
    .join('\r\n');
