import { pollRecords, showVoteCount, sumOf, votePercentages, type PollRecord } from '@arena/shared';
import { Alert, Box, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput, useRecordContext } from 'react-admin';
import { FieldRow, Loaded, Panel, PickByName, RecordForm, useEndpoint, VenueTimeInput } from '../frame';
import { Meter } from '../manager/tonight/Meter';
import { EVENT_PICKER } from '../offers/event-picker';
import { Fixed } from '../quiz/prizes/PrizeInputs';
import { PollTag } from './EventPolls';
import { BLANK_OPTIONS, OptionsInput } from './OptionsInput';

const NEW_POLL = { options: BLANK_OPTIONS };

function PollInputs(): ReactElement {
  const frozen = useRecordContext<PollRecord>()?.frozen ?? false;
  return (
    <>
      {frozen && <Alert severity="info">Someone has voted, so only the closing time can change.</Alert>}
      <Panel title="Poll" hint="The first vote fixes the question and its options.">
        <Fixed when={frozen}>
          <TextInput source="question" />
          <OptionsInput />
        </Fixed>
        <FieldRow>
          <Fixed when={frozen}>
            <PickByName source="eventId" {...EVENT_PICKER} />
          </Fixed>
          <VenueTimeInput source="closesAt" label="Closes" />
        </FieldRow>
      </Panel>
    </>
  );
}

function LiveResults({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useEndpoint(pollRecords.read, { params: { id } }, { everyMs: 3000 })}>
      {({ options, counts }) => (
        <Panel title="Results" hint={showVoteCount(sumOf(counts, Number))}>
          <Stack gap={1.5}>
            {votePercentages(counts).map((percent, index) => (
              <Meter
                key={index}
                label={options[index]}
                figure={`${percent}%`}
                share={percent / 100}
                tone="accent"
              />
            ))}
          </Stack>
        </Panel>
      )}
    </Loaded>
  );
}

function Summary(): ReactElement {
  const { state, eventTitle } = useRecordContext<PollRecord>()!;
  return (
    <>
      <PollTag state={state} /> {eventTitle}
    </>
  );
}

export const PollPage = (): ReactElement => (
  <RecordForm
    defaultValues={NEW_POLL}
    deleteWarning="Its votes are deleted too."
    subtitle={<Summary />}
    around={(form, { id }) => (
      <Stack gap={3}>
        <Box maxWidth={880}>
          <LiveResults id={String(id)} />
        </Box>
        {form}
      </Stack>
    )}
  >
    <PollInputs />
  </RecordForm>
);
