import { useEffect } from 'react';
import { navigationRef } from '../navigation/actions';
import { useChoice } from '../stores/choice';
import { syncChoice } from '../stores/choice-sync';
import { homes } from '../stores/events';
import { onWake } from '../stores/frame/network';
import { useToken } from '../stores/frame/token';
import { fetchNightNeeds } from '../stores/night-needs';
import { useProfile } from '../stores/session';

/** Not over a link, and not for someone whose profile may be about to bring a choice. */
function openPickerOnFirstLaunch(): void {
  const { eventId, pickerSeen } = useChoice.getState();
  if (eventId || pickerSeen || useToken.getState().token) return;
  if (navigationRef.getCurrentRoute()?.name === 'Home') navigationRef.navigate('Picker');
}

export function useNightStartUp(): void {
  const { venueId, eventId, sent } = useChoice();
  const profile = useProfile();
  // On one bar of signal, nothing may compete with Home's request.
  const hasHome = homes.useSaved(eventId ? { params: { eventId } } : null) !== undefined;

  useEffect(() => openPickerOnFirstLaunch(), []);

  useEffect(() => {
    if (!venueId || !eventId || !hasHome) return;
    let complete = false;
    const fetchAll = async (): Promise<void> => {
      if (!complete) complete = await fetchNightNeeds({ venueId, eventId });
    };
    void fetchAll();
    return onWake(() => void fetchAll());
  }, [venueId, eventId, hasHome]);

  useEffect(() => {
    if (!profile) return;
    void syncChoice(profile);
    return onWake(() => void syncChoice(profile));
  }, [profile, eventId, hasHome, sent]);
}
