import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 4000;

function findServer(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL.replace(/\/$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  if (!__DEV__) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the app.');
  // While developing, the server runs on the computer that runs Metro.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEV_SERVER_PORT}`;
}

export const SERVER_URL = findServer();

/** The full address of a path on our server. An address elsewhere is left as it is. */
export const onServer = (address: string): string =>
  address.startsWith('/') ? `${SERVER_URL}${address}` : address;
