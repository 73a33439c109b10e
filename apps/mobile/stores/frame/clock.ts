import type { RoundTrip } from '@arena/api-client';
import { MINUTE_MS } from '@arena/shared';
import { savedStore } from './saved-store';

const SAMPLE_LIFE_MS = 5 * MINUTE_MS;
// A held poll's reply is stamped as it leaves, so most of its round trip was not spent travelling.
const LONGEST_ONE_WAY_MS = 1000;

const clock = savedStore('clock', { offsetMs: 0 });
let best = { tookMs: Infinity, receivedAt: 0 };

/** Keeps the offset from the quickest recent round trip, which has the least room for error. */
export function noteRoundTrip({ sentAt, receivedAt, serverTime }: RoundTrip): void {
  const tookMs = receivedAt - sentAt;
  const offsetMs = serverTime + Math.min(tookMs / 2, LONGEST_ONE_WAY_MS) - receivedAt;
  const expired = Math.abs(receivedAt - best.receivedAt) > SAMPLE_LIFE_MS;
  const phoneClockMoved = Math.abs(offsetMs - clock.getState().offsetMs) > tookMs + best.tookMs;
  if (tookMs < 0 || (tookMs > best.tookMs && !expired && !phoneClockMoved)) return;
  best = { tookMs, receivedAt };
  clock.setState({ offsetMs: Math.round(offsetMs) });
}

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export const serverNow = (): number => Date.now() + clock.getState().offsetMs;
