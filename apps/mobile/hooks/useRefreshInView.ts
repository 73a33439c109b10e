import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { onWake, useNetwork } from '../stores/frame/network';

/** Calls a stable `refresh` when the screen comes into view, on waking, and `everyMs` after each answer. */
export function useRefreshInView(
  refresh: () => Promise<unknown>,
  { everyMs, restartKey }: { everyMs?: number; restartKey?: unknown } = {},
): void {
  const inView = useIsFocused();

  useEffect(() => {
    if (!inView) return;
    void refresh();
    return onWake(() => void refresh());
  }, [inView, refresh, restartKey]);

  useEffect(() => {
    if (!inView || !everyMs) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = async (): Promise<void> => {
      if (useNetwork.getState().inForeground) await refresh();
      if (timer !== undefined) timer = setTimeout(tick, everyMs);
    };
    timer = setTimeout(tick, everyMs);
    return () => {
      clearTimeout(timer);
      timer = undefined;
    };
  }, [inView, refresh, everyMs]);
}
