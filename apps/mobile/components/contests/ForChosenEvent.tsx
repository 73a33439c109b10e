import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NothingHere, Screen } from '..';
import { useChosenEventId } from '../../stores/choice';
import { EventAccent } from '../content/EventAccent';

interface Props {
  /** What each event has: "competitions". */
  things: string;
  children: (eventId: string) => ReactNode;
}

/** A link can open a screen before any event is chosen. */
export function ForChosenEvent({ things, children }: Props): ReactNode {
  const eventId = useChosenEventId();
  const { navigate } = useNavigation();
  if (eventId) return <EventAccent eventId={eventId}>{children(eventId)}</EventAccent>;
  return (
    <Screen>
      <NothingHere
        icon="calendar-outline"
        title="Which event are you going to?"
        message={`Each event has its own ${things}.`}
        action={{ label: 'Choose an event', onPress: () => navigate('Picker') }}
      />
    </Screen>
  );
}
