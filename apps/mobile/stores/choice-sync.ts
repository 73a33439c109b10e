import { isStillOn, saveProfile, type Profile } from '@arena/shared';
import { client } from '../config/client';
import { useChoice } from './choice';
import { homes } from './events';
import { serverNow } from './frame/clock';
import { onSignOut } from './frame/saved-store';
import { useToken } from './frame/token';
import { profiles } from './session';

onSignOut(() => useChoice.setState({ sent: false }));

async function sendChoice(eventId: string): Promise<void> {
  const { token } = useToken.getState();
  // After a failure it stays unsent, and is tried again when the phone next wakes.
  const profile = await client.call(saveProfile, { body: { selectedEventId: eventId } }).catch(() => null);
  if (!profile || token !== useToken.getState().token) return;
  profiles.put({}, profile);
  // With two in flight either may have arrived last, so whatever is chosen now goes again.
  useChoice.setState((now) => ({ sent: now.eventId === eventId }));
}

async function followProfile({ selectedVenueId, selectedEventId }: Profile): Promise<void> {
  const { eventId } = useChoice.getState();
  if (!selectedEventId || selectedEventId === eventId) return;
  if (eventId) {
    // Tonight's receipts must not give way to a night that is over too, or was called off.
    const home = await homes.refresh({ params: { eventId: selectedEventId } });
    if (!home || !isStillOn(home.event, serverNow()) || useChoice.getState().eventId !== eventId) return;
  }
  useChoice.setState({ venueId: selectedVenueId, eventId: selectedEventId, madeHere: false });
  if (!eventId) await homes.refresh({ params: { eventId: selectedEventId } });
}

/** A choice made on this phone wins, until its night is over. Otherwise the phone follows the profile. */
export async function syncChoice(profile: Profile): Promise<void> {
  const { eventId, madeHere, sent } = useChoice.getState();
  if (eventId && madeHere) {
    const home = homes.read({ params: { eventId } });
    // Home's one request goes first.
    if (!home) return;
    if (serverNow() < Date.parse(home.event.endsAt)) return sent ? undefined : sendChoice(eventId);
  }
  await followProfile(profile);
}
