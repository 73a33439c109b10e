import type { CompetitionInput, CompetitionRecord } from '@arena/shared';
import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, SelectInput, TextInput, useRecordContext } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { choicesFrom, FieldRow, Panel, PickByName, VenueTimeInput } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';
import { Fixed, PrizeInputs } from '../quiz/prizes/PrizeInputs';
import { BLANK_OPTIONS, OptionsInput, useOptions } from './OptionsInput';

const KINDS = choicesFrom({ question: 'A question', ticket_giveaway: 'A ticket giveaway (home games only)' });

export const NEW_COMPETITION = {
  kind: 'question',
  options: BLANK_OPTIONS,
  prizeKind: 'credit',
  winnersCount: 1,
};

function KindInput(): ReactElement {
  const { getValues, setValue } = useFormContext<CompetitionInput>();
  function fitToKind(): void {
    const isGiveaway = getValues('kind') === 'ticket_giveaway';
    setValue('options', isGiveaway ? null : BLANK_OPTIONS);
    setValue('prizeKind', isGiveaway ? 'described' : 'credit');
  }
  return <RadioButtonGroupInput source="kind" choices={KINDS} helperText={false} onChange={fitToKind} />;
}

function QuestionInputs(): ReactElement {
  const written = new Set(useOptions().flatMap((option) => option?.trim() || []));
  return (
    <>
      <TextInput source="question" />
      <OptionsInput />
      <SelectInput
        source="rightAnswer"
        label="Right answer"
        choices={[...written].map((option) => ({ id: option, name: option }))}
        translateChoice={false}
        helperText="The draw is among those who give it. No fan is told it until then."
      />
    </>
  );
}

export function CompetitionInputs(): ReactElement {
  const frozen = useRecordContext<CompetitionRecord>()?.frozen ?? false;
  const isGiveaway = useWatch<CompetitionInput, 'kind'>({ name: 'kind' }) === 'ticket_giveaway';
  return (
    <>
      {frozen && <Alert severity="info">Someone has entered, so only the title can change.</Alert>}
      <Panel title="Competition" hint="Fans see it as soon as it is saved, unless its event is a draft.">
        <TextInput source="title" />
        <Fixed when={frozen}>
          <KindInput />
          <PickByName source="eventId" {...EVENT_PICKER} />
          <FieldRow>
            <VenueTimeInput source="opensAt" label="Opens" />
            <VenueTimeInput source="closesAt" label="Closes" />
          </FieldRow>
        </Fixed>
      </Panel>
      {!isGiveaway && (
        <Panel title="Question">
          <Fixed when={frozen}>
            <QuestionInputs />
          </Fixed>
        </Panel>
      )}
      <PrizeInputs frozen={frozen} kinds={isGiveaway ? ['described'] : ['credit', 'described']} />
    </>
  );
}
