import type { ReactElement } from 'react';
import { DataTable, type SortPayload } from 'react-admin';
import { PickByName, showInZone } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';

export const BY_EVENT: { sort: SortPayload; filters: ReactElement[] } = {
  sort: { field: 'closesAt', order: 'DESC' },
  filters: [<PickByName key="event" source="eventId" {...EVENT_PICKER} sx={{ minWidth: 340 }} alwaysOn />],
};

export const ClosesColumn = (): ReactElement => (
  <DataTable.Col
    source="closesAt"
    label="Closes"
    sx={{ whiteSpace: 'nowrap' }}
    render={({ closesAt, timeZone }) => showInZone(closesAt, timeZone)}
  />
);
