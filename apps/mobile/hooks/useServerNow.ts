import { useEffect, useState } from 'react';
import { serverNow } from '../stores/frame/clock';
import { onWake } from '../stores/frame/network';

/** The server's time, redrawn every `everyMs` and on waking. */
export function useServerNow(everyMs = 5000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const stopWaking = onWake(tick);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [everyMs]);
  return now;
}
