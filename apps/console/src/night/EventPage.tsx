import { showEventKind, type EventInput, type EventRecord } from '@arena/shared';
import { Box, Stack, Tab, Tabs } from '@mui/material';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRecordContext } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { useSearchParams } from 'react-router-dom';
import { EventOutlets } from '../catalogue/EventOutlets';
import { EventSlots } from '../catalogue/EventSlots';
import { EventStock } from '../catalogue/EventStock';
import { EventCompetitions } from '../contests/EventCompetitions';
import { EventPolls } from '../contests/EventPolls';
import { RecordForm, Tag } from '../frame';
import { EventLightshow } from '../lightshow/EventLightshow';
import { EventContent } from '../offers/EventContent';
import { EventOffers } from '../offers/EventOffers';
import { EventQuizzes } from '../quiz/QuizList';
import { CancellationProgress } from './Cancellation';
import { Checklist } from './Checklist';
import { showStart, StateTag } from './event-words';
import { EventActions } from './EventActions';
import { EventFields } from './EventFields';
import { HomePreview } from './HomePreview';

const Contests = ({ eventId }: { eventId: string }): ReactElement => (
  <>
    <EventQuizzes eventId={eventId} />
    <EventCompetitions eventId={eventId} />
    <EventPolls eventId={eventId} />
  </>
);

const PARTS = [
  { name: 'offers', label: 'Offers', Part: EventOffers },
  { name: 'content', label: 'Content', Part: EventContent },
  { name: 'outlets', label: 'Outlets', Part: EventOutlets },
  { name: 'stock', label: 'Items and stock', Part: EventStock },
  { name: 'slots', label: 'Slots', Part: EventSlots },
  { name: 'contests', label: 'Contests', Part: Contests },
  { name: 'lightshow', label: 'Lightshow', Part: EventLightshow },
];

function Subtitle(): ReactNode {
  const event = useRecordContext<EventRecord>();
  return (
    event && (
      <>
        <StateTag event={event} /> {showEventKind(event)} · {showStart(event)} · {event.venueName}
      </>
    )
  );
}

function EventParts({ form, event }: { form: ReactElement; event: EventRecord }): ReactElement {
  // In the address, so that an offer's or a slot's form comes back to its tab.
  const [search, setSearch] = useSearchParams();
  const open = PARTS.find(({ name }) => name === search.get('part'));
  const show = (part: string): void => setSearch({ ...Object.fromEntries(search), part }, { replace: true });
  return (
    <>
      {event.status === 'cancelled' && <CancellationProgress id={event.id} />}
      {(event.status === 'draft' || (event.status === 'published' && !event.ended)) && (
        <Checklist event={event} onOpen={show} />
      )}
      <Tabs
        value={open?.name ?? 'details'}
        onChange={(_, part) => show(part)}
        variant="scrollable"
        aria-label="Parts of the event"
      >
        <Tab value="details" label="Details and preview" />
        {PARTS.map(({ name, label }) => (
          <Tab key={name} value={name} label={label} />
        ))}
      </Tabs>
      {open && <open.Part eventId={event.id} />}
      {/* Hidden and not removed, so that a look at another tab loses nothing that was typed. */}
      <Stack direction="row" flexWrap="wrap" alignItems="flex-start" gap={3} display={open ? 'none' : 'flex'}>
        <Box sx={{ flex: '1 1 440px', maxWidth: 880, minWidth: 0 }}>{form}</Box>
        <HomePreview event={event} />
      </Stack>
    </>
  );
}

// The switch is hidden for a concert, but keeps the value that it had.
const onlyHockeyIsAHomeGame = (values: EventInput): EventInput => ({
  ...values,
  isHomeGame: values.type === 'hockey' && values.isHomeGame,
});

function ReportEdits({ to }: { to: (hasEdits: boolean) => void }): null {
  const { isDirty } = useFormState();
  useEffect(() => to(isDirty), [to, isDirty]);
  return null;
}

export function EventPage(): ReactElement {
  // Each action works on the saved event and then reloads the form, which would lose what had been typed.
  const [hasEdits, setHasEdits] = useState(false);
  return (
    <RecordForm
      stay
      defaultValues={{ type: 'concert' }}
      transform={onlyHockeyIsAHomeGame}
      deleteWarning="Its slots, offers and content go with it. Any past orders are kept."
      subtitle={<Subtitle />}
      actions={
        hasEdits ? <Tag tone="waiting">Save the details to publish, move or copy</Tag> : <EventActions />
      }
      around={(form, record) => <EventParts form={form} event={record as EventRecord} />}
    >
      <ReportEdits to={setHasEdits} />
      <EventFields />
    </RecordForm>
  );
}
