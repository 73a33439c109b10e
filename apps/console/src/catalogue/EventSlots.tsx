import { LIMITS, listEventOutlets, slotRecords, type Reply, type SlotRecord } from '@arena/shared';
import { useState, type ReactElement } from 'react';
import { Loaded, NothingHere, Section, useEndpoint } from '../frame';
import { AddSlot, ChosenSlots } from './SlotActions';
import { SlotGrid } from './SlotGrid';

interface TimetableProps {
  eventId: string;
  event: Reply<typeof listEventOutlets>;
  slots: SlotRecord[];
}

function Timetable({ eventId, event, slots: all }: TimetableProps): ReactElement {
  const [chosenIds, choose] = useState<string[]>([]);
  const outlets = event.outlets.filter(({ listed }) => listed);
  const slots = all.filter(({ outletId }) => outlets.some(({ id }) => id === outletId));
  return (
    <Section
      title="Collection slots"
      hint="Orders taken, out of each slot’s capacity. If play runs late, tick the slots and move them."
      actions={outlets.length > 0 && <AddSlot {...event} eventId={eventId} outlets={outlets} />}
    >
      {slots.length === 0 ? (
        <NothingHere title="No slots yet">Fans cannot order until an open outlet has one.</NothingHere>
      ) : (
        <>
          <SlotGrid slots={slots} outlets={outlets} chosenIds={chosenIds} onChoose={choose} />
          <ChosenSlots
            eventId={eventId}
            chosen={slots.filter(({ id }) => chosenIds.includes(id))}
            onDone={() => choose([])}
          />
        </>
      )}
    </Section>
  );
}

export function EventSlots({ eventId }: { eventId: string }): ReactElement {
  const outlets = useEndpoint(listEventOutlets, { params: { eventId } });
  const slots = useEndpoint(
    slotRecords.list,
    { query: { eventId, perPage: LIMITS.pageSize } },
    { everyMs: 10_000 },
  );
  return (
    <Loaded query={outlets}>
      {(event) => (
        <Loaded query={slots}>
          {({ data }) => <Timetable eventId={eventId} event={event} slots={data} />}
        </Loaded>
      )}
    </Loaded>
  );
}
