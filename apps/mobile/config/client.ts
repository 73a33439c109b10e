import { createArenaClient } from '@arena/api-client';
import type * as StandIn from '../stand-in';
import { noteRoundTrip } from '../stores/frame/clock';
import { dropToken, useToken } from '../stores/frame/token';
import { SERVER_URL } from './settings';

// `__DEV__` is false in a release build, so the bundler leaves the whole stand-in out.
export const standIn: typeof StandIn | null =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  __DEV__ && process.env.EXPO_PUBLIC_STAND_IN === '1' ? require('../stand-in') : null;

export const client = createArenaClient({
  baseUrl: SERVER_URL,
  tokens: { read: () => useToken.getState().token },
  onSignedOut: () => void dropToken({ refused: true }),
  onRoundTrip: noteRoundTrip,
  adapter: standIn?.adapter,
});
