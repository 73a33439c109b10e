import type { OutletRecord } from '@arena/shared';
import type { ReactElement, ReactNode } from 'react';
import { BooleanInput, DataTable, TextInput, useRecordContext } from 'react-admin';
import { Stack } from '@mui/material';
import { FieldRow, Panel, PickByName, RecordForm, RecordList, RecordTable, Tag } from '../frame';
import { itemColumns } from './ItemList';
import { ExportButton, ImportLink } from './menu-file-buttons';

export const OutletList = (): ReactElement => (
  <RecordList
    hint="The bars, kiosks and stands that take orders. Each has its own lane and menu."
    empty="Add the first bar or stand, then type or import its menu."
    filters={[<PickByName key="venue" source="venueId" reference="venues" label="Venue" alwaysOn />]}
  >
    <DataTable.Col source="name" />
    <DataTable.Col source="laneCode" label="Lane" />
    <DataTable.Col source="venueName" label="Venue" />
    <DataTable.Col<OutletRecord>
      label="Open at"
      render={({ everyEvent }) => (everyEvent ? 'Every event' : <Tag tone="info">Chosen events</Tag>)}
    />
    <DataTable.NumberCol source="itemCount" label="Items" />
  </RecordList>
);

function OutletFields(): ReactElement {
  const isSaved = Boolean(useRecordContext());
  return (
    <Panel title="Outlet">
      <FieldRow>
        <TextInput source="name" />
        <TextInput source="laneCode" label="Lane" helperText="As on the sign above it, such as A" />
        <PickByName source="venueId" reference="venues" label="Venue" readOnly={isSaved} />
      </FieldRow>
      <BooleanInput
        source="everyEvent"
        label="Open at every event"
        helperText="An event’s own page can open or close it for that night"
      />
    </Panel>
  );
}

const withMenu = (form: ReactElement, outletId: string): ReactNode => (
  <Stack gap={3}>
    {form}
    <RecordTable
      resource="menu-items"
      title="Menu"
      filter={{ outletId }}
      empty="Import your till’s export, or add items one by one."
      actions={
        <>
          <ExportButton outletId={outletId} />
          <ImportLink outletId={outletId} />
        </>
      }
    >
      {itemColumns({ withOutlet: false })}
    </RecordTable>
  </Stack>
);

export const OutletForm = (): ReactElement => (
  <RecordForm
    stay
    defaultValues={{ everyEvent: true }}
    deleteWarning="Its menu and slots go with it. Past orders keep their details."
    around={(form, outlet) => withMenu(form, String(outlet.id))}
  >
    <OutletFields />
  </RecordForm>
);
