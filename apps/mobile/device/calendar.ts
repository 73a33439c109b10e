import {
  CalendarDialogResultActions,
  EntityTypes,
  getCalendars,
  requestCalendarPermissions,
} from 'expo-calendar';
import type { CalendarEntry } from '../utils/calendar-entry';

/** `unknown` is a form that was closed, or Android's, which does not say whether it was saved. */
export type CalendarOutcome = 'saved' | 'unknown' | 'downloaded' | 'denied' | 'no_calendar';

/** Opens the phone's own form, filled in. It asks only for permission to write. */
export async function addToCalendar({ id, ...entry }: CalendarEntry): Promise<CalendarOutcome> {
  if (!(await requestCalendarPermissions(true)).granted) return 'denied';
  const calendars = await getCalendars(EntityTypes.EVENT);
  const calendar = calendars.find((one) => one.isPrimary) ?? calendars[0];
  if (!calendar) return 'no_calendar';
  const { action } = await calendar.addEventWithForm(entry);
  return action === CalendarDialogResultActions.saved ? 'saved' : 'unknown';
}
