import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export { openSettings as openTorchSettings } from 'expo-linking';

export const HAS_TORCH: boolean = true;

/** The torch belongs to the camera, so it needs the camera's permission. */
export const askForTorch = async (): Promise<boolean> =>
  (await Camera.requestCameraPermissionsAsync()).granted;

/** A camera that nobody sees. The torch goes out when it is unmounted. */
export function Torch({ on }: { on: boolean }): ReactNode {
  return <CameraView aria-hidden facing="back" enableTorch={on} style={styles.unseen} />;
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
