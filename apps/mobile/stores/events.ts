import { getEvent, getHome, listEvents, listVenues, type ArenaEvent } from '@arena/shared';
import { savedCopies, type Copy } from './frame/saved-copies';

export const venueCopies = savedCopies(listVenues);
export const eventLists = savedCopies(listEvents, { keep: 4 });
export const eventCopies = savedCopies(getEvent);
export const homes = savedCopies(getHome, { keep: 4 });

/** The server has answered that there is no such thing, which is not the same as failing to answer. */
export const isWithdrawn = ({ failure }: Copy<unknown>): boolean =>
  failure?.kind === 'refused' && [400, 404].includes(failure.status);

const findInLists = (eventId: string | null): ArenaEvent | undefined =>
  venueCopies
    .read({})
    ?.flatMap(({ id }) => eventLists.read({ params: { venueId: id } }) ?? [])
    .find(({ id }) => id === eventId);

/** Any listed event opens at once, and with no signal, because a saved list holds the whole of it. */
export function useEventCopy(eventId: string | null): Copy<ArenaEvent> {
  const copy = eventCopies.useCopy(eventId ? { params: { eventId } } : null);
  return copy.data || isWithdrawn(copy) ? copy : { ...copy, data: findInLists(eventId) };
}
