import { getNearestEvent, type EventRecord } from '@arena/shared';
import EventIcon from '@mui/icons-material/EventOutlined';
import { Autocomplete, Button, TextField } from '@mui/material';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useGetList, useGetOne } from 'react-admin';
import { Link as RouterLink, useSearchParams } from 'react-router-dom';
import { Loaded, NothingHere, Page, showInZone, useEndpoint } from '../frame';
import { eventName, LATEST_EVENTS } from './parts';

function EventChooser({ event }: { event: EventRecord }): ReactElement {
  const [, setParams] = useSearchParams();
  const [q, setWords] = useState('');
  const { data = [] } = useGetList<EventRecord>(
    'events',
    { filter: { q }, sort: LATEST_EVENTS, pagination: { page: 1, perPage: 100 } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Autocomplete
      disableClearable
      value={event}
      options={data}
      getOptionKey={(option) => option.id}
      getOptionLabel={eventName}
      isOptionEqualToValue={(a, b) => a.id === b.id}
      filterOptions={(options) => options}
      onInputChange={(_, typed, cause) => setWords(cause === 'input' ? typed : '')}
      onChange={(_, chosen) => setParams({ eventId: chosen.id })}
      renderInput={(input) => <TextField {...input} label="Event" size="small" margin="none" />}
      sx={{ width: 420, maxWidth: '90vw' }}
    />
  );
}

interface EventPageProps {
  title: string;
  actions?(event: EventRecord): ReactNode;
  children(event: EventRecord): ReactNode;
}

/** A page about the event in `?eventId`, or else the one nearest to now. */
export function EventPage({ title, actions, children }: EventPageProps): ReactElement {
  const askedFor = useSearchParams()[0].get('eventId');
  const nearest = useEndpoint(getNearestEvent, undefined, { enabled: !askedFor });
  const id = askedFor ?? nearest.data?.eventId ?? undefined;
  const query = useGetOne<EventRecord>('events', { id }, { enabled: Boolean(id) });
  const event = query.data;
  return (
    <Page
      title={title}
      subtitle={event && `${event.venueName} · ${showInZone(event.startsAt, event.timeZone)}`}
      actions={
        event && (
          <>
            <EventChooser event={event} />
            {actions?.(event)}
          </>
        )
      }
    >
      {id ? (
        <Loaded query={query}>{children}</Loaded>
      ) : (
        <Loaded query={nearest}>
          {() => (
            <NothingHere
              icon={EventIcon}
              title="No event has been published yet"
              action={
                <Button component={RouterLink} to="/events">
                  Go to Events
                </Button>
              }
            >
              Add a venue, its outlets and their menus, then publish an event. Its figures will appear here.
            </NothingHere>
          )}
        </Loaded>
      )}
    </Page>
  );
}
