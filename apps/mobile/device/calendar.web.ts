import { serverNow } from '../stores/frame/clock';
import { asCalendarFile, type CalendarEntry } from '../utils/calendar-entry';
import type { CalendarOutcome } from './calendar';

export async function addToCalendar(entry: CalendarEntry): Promise<CalendarOutcome> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(asCalendarFile(entry, serverNow()))}`;
  link.download = `${entry.title}.ics`;
  link.click();
  return 'downloaded';
}
