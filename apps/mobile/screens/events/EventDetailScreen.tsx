import { isStillOn, MINUTE_MS, readableAccent, type ArenaEvent } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, Button, Loaded, Notice, Screen, Section, StaleNotice } from '../../components';
import { EventActions } from '../../components/events/EventActions';
import { MovedNotice, NoSuchEvent } from '../../components/events/EventNotices';
import { EventTicket } from '../../components/events/EventTicket';
import { OffersForEvent } from '../../components/offers/OffersForEvent';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { useChosenEventId } from '../../stores/choice';
import { isWithdrawn, useEventCopy } from '../../stores/events';
import { AccentContext } from '../../theme';
import { goToEvent } from './go-to-event';

function GoingButton({ event }: { event: ArenaEvent }): ReactNode {
  const look =
    useChosenEventId() === event.id
      ? ({ kind: 'secondary', icon: 'checkmark', label: 'You’re going: open Home' } as const)
      : { label: "I'm going" };
  return <Button {...look} onPress={() => goToEvent(event)} />;
}

function Stub({ event, nowMs }: { event: ArenaEvent; nowMs: number }): ReactNode {
  if (event.status === 'cancelled') return <Notice tone="bad" text="This event has been cancelled." />;
  if (!isStillOn(event, nowMs)) return <Notice text="This event has ended." />;
  return (
    <>
      <MovedNotice event={event} nowMs={nowMs} />
      <EventActions event={event} />
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const copy = useEventCopy(route.params.eventId);
  const nowMs = useServerNow(MINUTE_MS);
  const isOn = copy.data !== undefined && isStillOn(copy.data, nowMs);
  return (
    <AccentContext value={readableAccent(copy.data?.accent ?? null)}>
      <Screen onRefresh={copy.refresh} footer={isOn && copy.data && <GoingButton event={copy.data} />}>
        {isWithdrawn(copy) ? (
          <NoSuchEvent />
        ) : (
          <Loaded copy={copy} quiet>
            {(event) => (
              <>
                <EventTicket event={event} nowMs={nowMs}>
                  <Stub event={event} nowMs={nowMs} />
                </EventTicket>
                <StaleNotice copy={copy} />
                {event.description ? (
                  <Section label="About">
                    <AppText>{event.description}</AppText>
                  </Section>
                ) : null}
                {isOn && <OffersForEvent eventId={event.id} />}
              </>
            )}
          </Loaded>
        )}
      </Screen>
    </AccentContext>
  );
}
