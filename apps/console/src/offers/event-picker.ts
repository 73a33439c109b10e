import type { RaRecord } from 'react-admin';
import { showInZone } from '../frame';

/** A season repeats its titles, so each event is named with its date. */
export const EVENT_PICKER = {
  reference: 'events',
  label: 'Event',
  optionText: (event: RaRecord): string => `${event.title} · ${showInZone(event.startsAt, event.timeZone)}`,
};
