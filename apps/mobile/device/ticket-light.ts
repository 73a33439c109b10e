import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const TAG = 'ticket';

// One change at a time, or a quick return would save the raised brightness as the one to restore.
let changes = Promise.resolve();
const inTurn = (change: () => Promise<void>): void =>
  void (changes = changes.then(change).catch(() => undefined));

/** Keeps the screen awake and bright enough to scan. Returns the function that puts it back. */
export function lightUp(): () => void {
  let before: number | undefined;
  inTurn(async () => {
    await activateKeepAwakeAsync(TAG);
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      await deactivateKeepAwake(TAG);
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
}
