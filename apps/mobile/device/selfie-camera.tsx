import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface SelfieCamera {
  state: 'asking' | 'refused' | 'broken' | 'starting' | 'ready';
  /** Fills its parent. */
  view: ReactNode;
  /** Shows the phone's question again, if the phone will still ask. */
  askAgain: () => Promise<unknown>;
  /** Reads the permission without asking, for when the fan comes back from Settings. */
  recheck: () => Promise<unknown>;
  flip: () => void;
  /** Resolves to the picture's address on the phone. */
  snap: () => Promise<string | undefined>;
}

/** Asks for the camera on first use. It scans no codes, so a browser never fetches expo-camera's decoder. */
export function useSelfieCamera(): SelfieCamera {
  const [permission, askAgain, recheck] = useCameraPermissions({ request: true });
  const [running, setRunning] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [facing, setFacing] = useState<'front' | 'back'>('front');
  const camera = useRef<CameraView>(null);
  return {
    state: !permission ? 'asking' : permission.granted ? running : 'refused',
    view: permission?.granted && (
      <CameraView
        ref={camera}
        facing={facing}
        onCameraReady={() => setRunning((state) => (state === 'broken' ? state : 'ready'))}
        onMountError={() => setRunning('broken')}
        style={StyleSheet.absoluteFill}
      />
    ),
    askAgain,
    recheck,
    flip: () => setFacing(facing === 'front' ? 'back' : 'front'),
    snap: async () => (await camera.current?.takePictureAsync())?.uri,
  };
}
