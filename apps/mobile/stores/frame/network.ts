import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchConnection } from '../../device/connection';

export const useNetwork = create(() => ({ connected: true, inForeground: true }));

export const useIsOffline = (): boolean => useNetwork((state) => !state.connected);

/** Calls `handler` when the connection returns, or the app comes back to the front. */
export const onWake = (handler: () => void): (() => void) =>
  useNetwork.subscribe((now, before) => {
    if ((now.connected && !before.connected) || (now.inForeground && !before.inForeground)) handler();
  });

export function watchNetwork(): () => void {
  const stopWatching = watchConnection((connected) => useNetwork.setState({ connected }));
  const appState = AppState.addEventListener('change', (state) =>
    useNetwork.setState({ inForeground: state === 'active' }),
  );
  return () => {
    stopWatching();
    appState.remove();
  };
}
