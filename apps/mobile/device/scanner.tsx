import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ScannerProps {
  /** Called for as long as a code is in view. */
  onCode: (text: string) => void;
  style: StyleProp<ViewStyle>;
  /** Drawn until the camera is allowed. `allow` asks, or opens Settings once the phone has stopped asking. */
  whenRefused: (allow: () => unknown) => ReactNode;
}

export function Scanner({ onCode, style, whenRefused }: ScannerProps): ReactNode {
  const [permission, ask] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) return whenRefused(permission.canAskAgain ? ask : openSettings);
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}
