import { nightPhase, showDayAndClock, type EventOutline } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NothingHere, Notice } from '..';

export function MovedNotice({ event, nowMs }: { event: EventOutline; nowMs: number }): ReactNode {
  if (!event.movedFrom || nightPhase(event, nowMs) !== 'before') return null;
  return (
    <Notice
      tone="waiting"
      icon="calendar-outline"
      text={`This event has moved from ${showDayAndClock(event.movedFrom)} to ${showDayAndClock(event.startsAt)}. Any orders have moved with it.`}
    />
  );
}

/** For an event that was deleted or taken back to draft, or a link that names none. */
export function NoSuchEvent(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <NothingHere
      icon="calendar-clear-outline"
      title="This event is not listed"
      message="It may have been withdrawn. See what else is on."
      action={{ label: 'Choose an event', onPress: () => navigate('Picker') }}
    />
  );
}
