import { openSettings } from 'expo-linking';

export const CAMERA_ADVICE: string = 'To take a selfie, allow the camera for Arena in Settings.';

export const openCameraSettings: (() => Promise<void>) | null = openSettings;
