import { useEffect } from 'react';
import { navigationRef } from '../navigation/actions';
import { onWake } from '../stores/frame/network';
import { sendWaiting } from '../stores/lane/outbox';
import { useQueue } from '../stores/lane/queue';
import { leaveLaneIfOver } from '../stores/lane/station';
import { useProfile } from '../stores/session';

const RESEND_MS = 5000;

/** Staff who sign in anywhere else, such as at the basket, keep their place. */
const LAND_FROM = ['Home', 'Picker', 'Account'];

export function useLaneStartUp(): void {
  const role = useProfile()?.role ?? 'visitor';

  useEffect(() => {
    if (role === 'lane_staff' && LAND_FROM.includes(navigationRef.getCurrentRoute()?.name ?? ''))
      navigationRef.navigate('Lane');
  }, [role]);

  // The outbox empties whichever screen is showing.
  useEffect(() => {
    if (role === 'visitor') return;
    const catchUp = (): void => {
      leaveLaneIfOver();
      void sendWaiting();
    };
    catchUp();
    const timer = setInterval(sendWaiting, RESEND_MS);
    const stops = [
      onWake(catchUp),
      useQueue.subscribe((now, before) => now.heardAt > before.heardAt && void sendWaiting()),
    ];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [role]);
}
