import type { EventRecord, EventType } from '@arena/shared';
import type { ReactElement } from 'react';
import { BooleanInput, SelectInput, TextInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { FieldRow, Panel, PickByName } from '../frame';
import { MediaInput } from '../offers/MediaInput';
import { AccentInput } from './AccentInput';
import { TYPE_CHOICES } from './event-words';
import { EventTimes } from './EventTimes';

export function EventFields(): ReactElement {
  const saved = useRecordContext<EventRecord>();
  const type: EventType = useWatch({ name: 'type' }) || 'concert';
  return (
    <>
      <Panel title="Event">
        <TextInput source="title" />
        <FieldRow>
          {!saved && <PickByName source="venueId" reference="venues" label="Venue" />}
          <SelectInput source="type" choices={TYPE_CHOICES} isRequired />
          {type === 'hockey' && <BooleanInput source="isHomeGame" label="Home game" sx={{ mt: 1 }} />}
        </FieldRow>
        <TextInput source="description" multiline minRows={3} />
      </Panel>
      <EventTimes type={type} />
      <Panel title="Look">
        <MediaInput
          source="artworkUrl"
          label="Artwork"
          helperText="Landscape, about 1200 by 800, with no lettering."
        />
        <AccentInput />
      </Panel>
      <Panel title="Tickets">
        <FieldRow>
          <TextInput
            source="ticketUrl"
            type="url"
            label="Ticket link"
            helperText="The seller’s page for this event."
          />
          <TextInput
            source="externalEventId"
            label="Outside reference"
            helperText="Optional: another system’s id for it."
          />
        </FieldRow>
      </Panel>
    </>
  );
}
