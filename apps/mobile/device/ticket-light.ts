import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

export const CAN_BRIGHTEN: boolean = true;

const TAG = 'lit';

// One change at a time, or a quick return would save the raised brightness as the one to restore.
let changes = Promise.resolve();
const inTurn = (change: () => Promise<void>): void =>
  void (changes = changes.then(change).catch(() => undefined));

/** Keeps the screen on. Returns the function that lets it sleep again. */
export function keepAwake(): () => void {
  inTurn(() => activateKeepAwakeAsync(TAG));
  return () => inTurn(() => deactivateKeepAwake(TAG));
}

/** Keeps the screen on at full brightness, for a ticket or the lightshow. Returns the function that puts it back. */
export function lightUp(): () => void {
  let before: number | undefined;
  const letSleep = keepAwake();
  inTurn(async () => {
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () => {
    inTurn(async () => {
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
    letSleep();
  };
}
