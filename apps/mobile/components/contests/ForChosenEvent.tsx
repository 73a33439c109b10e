import type { ReactNode } from 'react';
import { Screen } from '..';
import { useChosenEventId } from '../../stores/choice';
import { ChooseEventPrompt } from '../ChooseEventPrompt';
import { EventAccent } from '../content/EventAccent';

interface Props {
  /** What each event has: "competitions". */
  things: string;
  children: (eventId: string) => ReactNode;
}

/** A link can open a screen before any event is chosen. */
export function ForChosenEvent({ things, children }: Props): ReactNode {
  const eventId = useChosenEventId();
  if (eventId) return <EventAccent eventId={eventId}>{children(eventId)}</EventAccent>;
  return (
    <Screen>
      <ChooseEventPrompt things={things} />
    </Screen>
  );
}
