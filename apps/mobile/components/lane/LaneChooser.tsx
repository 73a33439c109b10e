import { isSameVenueDay, showClock, showDay, type LaneEvent } from '@arena/shared';
import type { ReactNode } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { myLanes, workLane } from '../../stores/lane/station';
import { AppText, Column, ListRow, Loaded, Row, Screen, Tag } from '..';

function EventLanes({ event }: { event: LaneEvent }): ReactNode {
  const now = useServerNow();
  const ended = now > Date.parse(event.endsAt);
  return (
    <Column role="group" aria-label={event.title}>
      <Row>
        <Column grow space="hair">
          <AppText variant="figure" role="heading">
            {event.title}
          </AppText>
          <AppText ink="meta">
            {showDay(event.doorsAt)} · Doors {showClock(event.doorsAt)} · {event.venueName}
          </AppText>
        </Column>
        {ended ? (
          <Tag label="Ended" />
        ) : (
          isSameVenueDay(event.doorsAt, now) && <Tag tone="good" label="Today" />
        )}
      </Row>
      {event.outlets.map((outlet) => (
        <ListRow
          key={outlet.id}
          icon="storefront-outline"
          title={outlet.name}
          end={<Tag tone="staff" label={`Lane ${outlet.laneCode}`} />}
          onPress={() => workLane(event, outlet)}
        />
      ))}
    </Column>
  );
}

export function LaneChooser(): ReactNode {
  const copy = myLanes.useCopy({});
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded
        copy={copy}
        empty={{
          icon: 'storefront-outline',
          title: 'No lane to work',
          message: 'None of your outlets is open at a coming event. Ask a manager to assign you to one.',
          action: { label: 'Check again', onPress: copy.refresh },
        }}
      >
        {(events) => events.map((event) => <EventLanes key={event.id} event={event} />)}
      </Loaded>
    </Screen>
  );
}
