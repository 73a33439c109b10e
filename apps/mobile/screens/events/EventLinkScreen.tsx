import { isStillOn } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { Loaded, Screen, Spinner } from '../../components';
import { NoSuchEvent } from '../../components/events/EventNotices';
import type { ScreenProps } from '../../navigation/types';
import { homes, isWithdrawn } from '../../stores/events';
import { serverNow } from '../../stores/frame/clock';
import { goToEvent } from './go-to-event';

/** Where a poster's or a ticket's link arrives. An old link shows its event without replacing the fan's choice. */
export function EventLinkScreen({ route, navigation }: ScreenProps<'EventLink'>): ReactNode {
  const copy = homes.useCopy({ params: { eventId: route.params.eventId } });
  const event = copy.data?.event;

  useEffect(() => {
    if (!event) return;
    if (isStillOn(event, serverNow())) goToEvent(event);
    else navigation.replace('EventDetail', { eventId: event.id });
  }, [event, navigation]);

  return (
    <Screen>{isWithdrawn(copy) ? <NoSuchEvent /> : <Loaded copy={copy}>{() => <Spinner />}</Loaded>}</Screen>
  );
}
