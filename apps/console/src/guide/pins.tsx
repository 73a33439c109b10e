import { PIN_CATEGORIES, showLevel, type MapPointRecord } from '@arena/shared';
import { Box, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, NumberInput, SelectInput, TextInput } from 'react-admin';
import { Panel, PickByName, RecordForm, RecordList } from '../frame';
import { PlanInput } from './PlanInput';

const CATEGORIES = Object.entries(PIN_CATEGORIES).map(([id, { one }]) => ({ id, name: one }));

export const PinList = (): ReactElement => (
  <RecordList
    title="Map"
    hint="The pins on each venue’s floor plan. To change the plan itself, open the venue."
    empty="Mark the bars, collection lanes, toilets and exits, so that fans can find them."
    filters={[
      <PickByName key="venue" source="venueId" reference="venues" label="Venue" alwaysOn />,
      <SelectInput key="category" source="category" choices={CATEGORIES} alwaysOn />,
    ]}
  >
    <DataTable.Col source="name" />
    <DataTable.Col<MapPointRecord>
      source="category"
      render={({ category }) => PIN_CATEGORIES[category].one}
    />
    <DataTable.Col<MapPointRecord> source="level" render={({ level }) => showLevel(level)} />
    <DataTable.Col source="venueName" label="Venue" />
  </RecordList>
);

export const PinForm = (): ReactElement => (
  <RecordForm defaultValues={{ level: 0 }}>
    <Panel title="Pin">
      <Stack direction="row" flexWrap="wrap" gap={3}>
        <Box flex="1 1 280px" minWidth={0}>
          <PickByName source="venueId" reference="venues" label="Venue" />
          <TextInput source="name" />
          <SelectInput source="category" choices={CATEGORIES} isRequired />
          <NumberInput source="level" helperText="0 is the ground floor" />
          <TextInput
            source="note"
            label="Details"
            multiline
            minRows={3}
            helperText="Shown when a fan taps the pin"
          />
        </Box>
        <Box flex="1 1 360px" minWidth={0}>
          <PlanInput />
        </Box>
      </Stack>
    </Panel>
  </RecordForm>
);
