import type { SlotRecord } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, NumberInput, TextInput, useRecordContext } from 'react-admin';
import { FieldRow, Panel, PickByName, RecordForm, RecordList, showInZone, VenueTimeInput } from '../frame';

const COMING = { ended: false };

export const SlotList = (): ReactElement => (
  <RecordList
    hint="To move or resize many at once, use their event’s page."
    empty="Each new event gets slots at its outlets."
    filter={COMING}
    filters={[
      <PickByName key="event" source="eventId" reference="events" label="Event" filter={COMING} alwaysOn />,
      <PickByName key="outlet" source="outletId" reference="outlets" label="Outlet" alwaysOn />,
    ]}
  >
    <DataTable.Col<SlotRecord>
      source="startsAt"
      label="Starts"
      sx={{ whiteSpace: 'nowrap' }}
      render={(slot) => showInZone(slot.startsAt, slot.timeZone)}
    />
    <DataTable.Col source="name" />
    <DataTable.Col source="eventTitle" label="Event" />
    <DataTable.Col source="outletName" label="Outlet" />
    <DataTable.NumberCol source="taken" label="Orders" />
    <DataTable.NumberCol source="capacity" />
  </RecordList>
);

function SlotFields(): ReactElement {
  const slot = useRecordContext<SlotRecord>();
  return (
    <Panel title="Slot" hint="Orders close 15 minutes before it starts. If it moves, its fans are told.">
      <FieldRow>
        <PickByName
          source="eventId"
          reference="events"
          label="Event"
          filter={COMING}
          readOnly={Boolean(slot)}
        />
        <PickByName source="outletId" reference="outlets" label="Outlet" readOnly={Boolean(slot)} />
      </FieldRow>
      <FieldRow>
        <TextInput source="name" helperText="Such as First interval" />
        <VenueTimeInput source="startsAt" label="Starts" />
        <NumberInput
          source="capacity"
          helperText={slot ? `Orders so far: ${slot.taken}` : 'How many orders it takes'}
        />
      </FieldRow>
    </Panel>
  );
}

export const SlotForm = (): ReactElement => (
  <RecordForm deleteWarning="Fans can no longer choose it. Past orders keep their details.">
    <SlotFields />
  </RecordForm>
);
