import { networkInterfaces } from 'node:os';
import { SIGN_IN } from '@arena/shared';
import { publicUrl, type Settings } from '../../settings';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const METRO_PORT = 8081;
const VITE_PORT = 5173;

function lanHosts({ HOST, demo }: Settings): string[] {
  if (!demo || ['localhost', '127.0.0.1', '::1'].includes(HOST)) return [];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function webOrigins(settings: Settings, devServerPort: number): string[] {
  const hosts = [...LOOPBACK_HOSTS, ...lanHosts(settings)];
  const onPort = (port: number): string[] => hosts.map((host) => new URL(`http://${host}:${port}`).origin);
  if (settings.demo) return [publicUrl(settings), ...onPort(settings.PORT), ...onPort(devServerPort)];
  return settings.ARENA_PUBLIC_URL ? [settings.ARENA_PUBLIC_URL] : onPort(settings.PORT);
}

/** Every address to which this client's code may be sent. They are compared whole. None for an unknown client. */
export function redirectAddresses(settings: Settings, clientId: string): string[] {
  if (clientId === SIGN_IN.app.clientId) {
    return [
      SIGN_IN.app.nativeRedirect,
      ...webOrigins(settings, METRO_PORT).map((origin) => origin + SIGN_IN.app.webRedirectPath),
      // Expo Go, on a phone on the demo's network.
      ...lanHosts(settings).map((host) => `exp://${host}:${METRO_PORT}/--/signed-in`),
      ...settings.ARENA_REDIRECT_URLS,
    ];
  }
  if (clientId === SIGN_IN.console.clientId) {
    return [
      ...webOrigins(settings, VITE_PORT).map((origin) => origin + SIGN_IN.console.webRedirectPath),
      ...settings.ARENA_REDIRECT_URLS,
    ];
  }
  return [];
}
