import { DEFAULT_TIME_ZONE } from '@arena/shared';
import type { ReactElement } from 'react';
import { AutocompleteInput, DataTable, NumberInput, TextInput } from 'react-admin';
import { FieldRow, Panel, RecordForm, RecordList } from '../frame';
import { MediaInput } from '../offers/MediaInput';

const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((id) => ({
  id,
  name: id.replaceAll('_', ' '),
}));

export const VenueList = (): ReactElement => (
  <RecordList empty="Start with the venue. Its outlets and events come next.">
    <DataTable.Col source="name" />
    <DataTable.Col source="address" />
    <DataTable.Col source="timeZone" label="Time zone" />
  </RecordList>
);

export const VenueForm = (): ReactElement => (
  <RecordForm
    defaultValues={{ timeZone: DEFAULT_TIME_ZONE }}
    deleteWarning="Its outlets close, and fans no longer see it. Past orders keep their details."
  >
    <Panel title="Venue">
      <FieldRow>
        <TextInput source="name" />
        <AutocompleteInput
          source="timeZone"
          label="Time zone"
          choices={TIME_ZONES}
          translateChoice={false}
          helperText="Every time at this venue is typed and shown in it"
        />
      </FieldRow>
      <TextInput source="address" multiline />
      <FieldRow>
        <NumberInput source="lat" label="Latitude" step="any" helperText="For the street map, such as 53.4" />
        <NumberInput source="lng" label="Longitude" step="any" helperText="West is negative, such as -1.42" />
      </FieldRow>
      <MediaInput source="floorPlanUrl" label="Floor plan" />
    </Panel>
    <Panel title="On receipts">
      <FieldRow>
        <TextInput source="sellerName" label="Seller’s legal name" />
        <TextInput source="vatNumber" label="VAT number" />
      </FieldRow>
    </Panel>
  </RecordForm>
);
