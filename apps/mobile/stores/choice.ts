import { getEvent, type ArenaEvent } from '@arena/shared';
import { savedCopies, type Copy } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';
import { menus } from './menu';

export const useChoice = savedStore('choice', {
  venueId: null as string | null,
  eventId: null as string | null,
});

export const eventCopies = savedCopies(getEvent);

export const useChosenEventId = (): string | null => useChoice((state) => state.eventId);

export function useChosenEvent(): Copy<ArenaEvent> {
  const eventId = useChosenEventId();
  return eventCopies.useCopy(eventId ? { params: { eventId } } : null);
}

/** Also fetches what the night needs, so that it opens with no signal. */
export function chooseEvent(event: ArenaEvent): void {
  const input = { params: { eventId: event.id } };
  eventCopies.put(input, event);
  useChoice.setState({ venueId: event.venueId, eventId: event.id });
  void menus.refresh(input);
}
