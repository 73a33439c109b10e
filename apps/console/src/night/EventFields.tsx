import { EVENT_TYPE_WORDS, type EventRecord, type EventType } from '@arena/shared';
import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, SelectInput, TextInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { FieldRow, Panel, PickByName, VenueTimeInput } from '../frame';
import { MediaInput } from '../offers/MediaInput';
import { AccentInput } from './AccentInput';
import { TYPE_CHOICES } from './event-words';

export function EventFields(): ReactElement {
  const saved = useRecordContext<EventRecord>();
  const type: EventType = useWatch({ name: 'type' }) || 'concert';
  const startsAt = useWatch({ name: 'startsAt' });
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
      <Panel title="Times">
        <FieldRow>
          <VenueTimeInput source="doorsAt" label="Doors" />
          <VenueTimeInput source="startsAt" label={EVENT_TYPE_WORDS[type].start} />
          <VenueTimeInput source="endsAt" label="Ends" />
        </FieldRow>
        {saved && startsAt !== saved.startsAt && (
          <Alert severity="info">
            Its slots, orders, offers and content will move by as much as the start does.
          </Alert>
        )}
      </Panel>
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
