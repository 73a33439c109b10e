import { DECIDED_NAMES } from '@arena/shared';
import type { ReactElement } from 'react';
import { DateInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { choicesFrom, FieldRow, Panel, RecordForm } from '../../frame';

export const FixtureForm = (): ReactElement => (
  <RecordForm>
    <Panel title="Game">
      <FieldRow>
        <TextInput source="homeTeam" />
        <TextInput source="awayTeam" />
      </FieldRow>
      <FieldRow>
        <DateInput source="date" />
        <TextInput
          source="time"
          label="Face-off"
          type="time"
          slotProps={{ inputLabel: { shrink: true } }}
          helperText="By the rink’s clocks. Optional"
        />
      </FieldRow>
    </Panel>
    <Panel title="Result" hint="Leave these empty until the game is over. They do not change the table.">
      <FieldRow>
        <NumberInput source="homeScore" />
        <NumberInput source="awayScore" />
        <SelectInput
          source="decided"
          label="Decided in"
          emptyText="Normal time"
          choices={choicesFrom(DECIDED_NAMES)}
        />
      </FieldRow>
    </Panel>
  </RecordForm>
);

export const LeagueRowForm = (): ReactElement => (
  <RecordForm>
    <Panel
      title="Table row"
      hint="Copy the rank and points from the league’s own table. They are never worked out here."
    >
      <FieldRow>
        <TextInput source="team" />
        <NumberInput source="rank" />
        <NumberInput source="points" />
      </FieldRow>
      <FieldRow>
        <NumberInput source="played" />
        <NumberInput source="won" />
        <NumberInput source="lost" />
      </FieldRow>
    </Panel>
  </RecordForm>
);
