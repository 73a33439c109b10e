import {
  copyEvent,
  DAY_MS,
  eventLinkPath,
  getEventChecklist,
  moveEvent,
  setEventState,
  shiftOnClocks,
  type EventRecord,
} from '@arena/shared';
import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput, useRecordContext } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { ConfirmButton, FormDialog, Loaded, useAction, useEndpoint, VenueTimeInput } from '../frame';
import { CancelButton } from './Cancellation';
import { MissingItems } from './Checklist';

interface Props {
  event: EventRecord;
}

function CopyButton({ event }: Props): ReactElement {
  const copy = useAction(copyEvent, 'Copied as a draft');
  const navigate = useNavigate();
  return (
    <FormDialog
      label="Copy"
      title="Copy to another date"
      submitLabel="Make the copy"
      schema={copyEvent.body}
      defaultValues={{
        title: event.title,
        startsAt: shiftOnClocks(event.startsAt, 7 * DAY_MS, event.timeZone),
      }}
      onSubmit={async (body) =>
        navigate(`/events/${(await copy.mutateAsync({ params: { id: event.id }, body })).id}`)
      }
    >
      <Typography mb={1}>
        The copy is a draft, with this event’s slots, outlets, items, offers and content moved to its date.
        Give it its own ticket link.
      </Typography>
      <TextInput source="title" label="Title of the copy" />
      <VenueTimeInput source="startsAt" label="Start of the copy" timeZone={event.timeZone} />
    </FormDialog>
  );
}

function MoveButton({ event: { id, startsAt, version, timeZone } }: Props): ReactElement {
  const move = useAction(moveEvent, 'Event moved');
  return (
    <FormDialog
      label="Move"
      title="Move to another time"
      submitLabel="Move the event"
      schema={moveEvent.body.pick({ startsAt: true })}
      defaultValues={{ startsAt }}
      onSubmit={(values) => move.mutateAsync({ params: { id }, body: { ...values, version } })}
    >
      <Typography mb={1}>
        Doors, the end, slots, offers, content, votes and the lightshow move by as much as the start. Orders
        keep their codes, and Home tells fans of the change. A quiz or competition moves too, unless someone
        has entered it.
      </Typography>
      <VenueTimeInput source="startsAt" label="New start" timeZone={timeZone} />
    </FormDialog>
  );
}

function LastLook({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useEndpoint(getEventChecklist, { params: { id } })}>
      {(items) => (
        <Stack gap={2}>
          <Typography>
            Fans can see it, choose it and order for it straight away.
            {items.length > 0 && ' You can still put these right afterwards:'}
          </Typography>
          {items.length > 0 && <MissingItems items={items} />}
        </Stack>
      )}
    </Loaded>
  );
}

function PublishButton({ event: { id, title, status } }: Props): ReactElement {
  const isDraft = status === 'draft';
  const change = useAction(setEventState, isDraft ? 'Event published' : 'Taken back to draft');
  const confirm = (): Promise<unknown> =>
    change.mutateAsync({ params: { id }, body: { status: isDraft ? 'published' : 'draft' } });
  return isDraft ? (
    <ConfirmButton
      label="Publish"
      color="primary"
      variant="contained"
      question={`Publish ${title}?`}
      onConfirm={confirm}
    >
      <LastLook id={id} />
    </ConfirmButton>
  ) : (
    <ConfirmButton
      label="Unpublish"
      color="primary"
      question={`Take ${title} back to draft?`}
      onConfirm={confirm}
    >
      Fans will no longer see it. This is possible only until somebody has ordered.
    </ConfirmButton>
  );
}

export function EventActions(): ReactElement | null {
  const event = useRecordContext<EventRecord>();
  if (!event) return null;
  const isLive = event.status === 'published' && !event.ended;
  return (
    <>
      {isLive && (
        <Button variant="outlined" href={`${eventLinkPath(event.id)}/poster`} target="_blank">
          QR poster
        </Button>
      )}
      <CopyButton event={event} />
      {event.status !== 'cancelled' && <MoveButton event={event} />}
      {(isLive || event.status === 'draft') && <PublishButton event={event} />}
      {event.status === 'published' && <CancelButton event={event} />}
    </>
  );
}
