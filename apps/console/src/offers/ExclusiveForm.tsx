import { EXCLUSIVE_KIND_NAMES, TEASER_LENGTH, UNLOCKS_NAMES, type ExclusiveInput } from '@arena/shared';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { choicesFrom, FieldRow, Panel, PickByName, RecordForm, VenueTimeInput } from '../frame';
import { ArticleInput } from './ArticleInput';
import { EVENT_PICKER } from './event-picker';
import { MediaInput } from './MediaInput';

function ContentInputs(): ReactElement {
  const kind = useWatch<ExclusiveInput, 'kind'>({ name: 'kind' });
  return (
    <Panel title="Content" hint="Fans cannot fetch any of this before it unlocks.">
      <RadioButtonGroupInput source="kind" choices={choicesFrom(EXCLUSIVE_KIND_NAMES)} helperText={false} />
      {kind === 'article' ? (
        <ArticleInput source="body" label="Article text" />
      ) : (
        <>
          <MediaInput key={kind} source="mediaUrl" kind={kind} label={EXCLUSIVE_KIND_NAMES[kind]} />
          <TextInput source="body" label="Words underneath" multiline minRows={2} />
        </>
      )}
    </Panel>
  );
}

function ReleaseInputs(): ReactElement {
  const unlocks = useWatch<ExclusiveInput, 'unlocks'>({ name: 'unlocks' });
  return (
    <FieldRow>
      <SelectInput
        source="unlocks"
        choices={choicesFrom(UNLOCKS_NAMES)}
        isRequired
        helperText="It moves with the event."
      />
      {unlocks === 'time' ? <VenueTimeInput source="unlocksAt" label="Unlocks at" /> : <div />}
    </FieldRow>
  );
}

export function ExclusiveForm(): ReactElement {
  return (
    <RecordForm defaultValues={{ kind: 'article', unlocks: 'at_once' }}>
      <Panel title="Card" hint="Fans see this on Home as soon as the event is published.">
        <FieldRow>
          <TextInput source="title" />
          <PickByName source="eventId" {...EVENT_PICKER} />
        </FieldRow>
        <TextInput
          source="teaser"
          helperText={`One line to tempt them, up to ${TEASER_LENGTH} characters.`}
        />
        <ReleaseInputs />
        <MediaInput
          source="coverUrl"
          label="Cover"
          helperText="Shown while it is locked, and as a video's poster."
        />
      </Panel>
      <ContentInputs />
    </RecordForm>
  );
}
