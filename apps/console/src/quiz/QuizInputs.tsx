import { QUIZ_LIMITS, type QuizInput, type QuizRecord } from '@arena/shared';
import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, NumberInput, TextInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { FieldRow, Panel, PickByName, VenueTimeInput } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';
import { Fixed, PrizeInputs } from './prizes/PrizeInputs';

export function QuizInputs(): ReactElement {
  const frozen = useRecordContext<QuizRecord>()?.frozen ?? false;
  const hasPrize = useWatch<QuizInput, 'prizeKind'>({ name: 'prizeKind' }) !== 'none';
  return (
    <>
      {frozen && <Alert severity="info">Someone has played, so only the title can change.</Alert>}
      <Panel title="Quiz">
        <TextInput source="title" />
        <Fixed when={frozen}>
          <FieldRow>
            <PickByName source="eventId" {...EVENT_PICKER} />
            <NumberInput
              source="secondsPerQuestion"
              label="Seconds for each question"
              helperText={`${QUIZ_LIMITS.fewestSeconds} to ${QUIZ_LIMITS.mostSeconds}`}
            />
          </FieldRow>
          <FieldRow>
            <VenueTimeInput source="opensAt" label="Opens" />
            <VenueTimeInput source="closesAt" label="Closes" />
          </FieldRow>
        </Fixed>
      </Panel>
      <PrizeInputs frozen={frozen}>
        {hasPrize ? (
          <NumberInput
            source="passMark"
            label="Pass mark (%)"
            helperText="Everyone at or above it has the same chance. Answers stay hidden until the quiz closes."
          />
        ) : (
          <BooleanInput
            source="showsAnswers"
            label="Show right or wrong after each question"
            helperText={false}
          />
        )}
      </PrizeInputs>
    </>
  );
}
