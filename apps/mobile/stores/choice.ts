import type { ArenaEvent } from '@arena/shared';
import { useEventCopy } from './events';
import type { Copy } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';

export const useChoice = savedStore('choice', {
  venueId: null as string | null,
  eventId: null as string | null,
  /** False when it came from the profile. */
  madeHere: true,
  /** Whether the signed-in person's profile has been told of it. */
  sent: false,
  pickerSeen: false,
});

export const useChosenEventId = (): string | null => useChoice((state) => state.eventId);

export const useChosenEvent = (): Copy<ArenaEvent> => useEventCopy(useChosenEventId());

export function chooseEvent({ id, venueId }: Pick<ArenaEvent, 'id' | 'venueId'>): void {
  useChoice.setState({ venueId, eventId: id, madeHere: true, sent: false });
}

export const notePickerSeen = (): void => void useChoice.setState({ pickerSeen: true });
