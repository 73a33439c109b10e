import { createArenaClient, type ArenaClient } from '@arena/api-client';
import type * as StandIn from '../stand-in';
import { noteRoundTrip } from '../stores/frame/clock';
import { dropToken, useToken } from '../stores/frame/token';
import { SERVER_URL } from './settings';

// `__DEV__` is false in a release build, so the bundler leaves the whole stand-in out.
export const standIn: typeof StandIn | null =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  __DEV__ && process.env.EXPO_PUBLIC_STAND_IN === '1' ? require('../stand-in') : null;

const connection = { baseUrl: SERVER_URL, onRoundTrip: noteRoundTrip, adapter: standIn?.adapter };

export const client = createArenaClient({
  ...connection,
  tokens: { read: () => useToken.getState().token },
  onSignedOut: () => void dropToken({ refused: true }),
});

/** For a session other than the present one. */
export const clientWithToken = (token: string): ArenaClient =>
  createArenaClient({ ...connection, tokens: { read: () => token } });
