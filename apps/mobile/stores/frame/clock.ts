import type { RoundTrip } from '@arena/api-client';
import { savedStore } from './saved-store';

// How quickly a poor phone clock can wander: 12 ms a minute.
const DRIFT = 0.0002;
// A held poll's reply is stamped as it leaves, so most of its round trip was not spent travelling.
const LONGEST_ONE_WAY_MS = 1000;

const clock = savedStore('clock', { offsetMs: 0 });
let best = { tookMs: Infinity, receivedAt: 0 };

/** Keeps the offset from the round trip with the least room for error: the quickest, allowing for its age. */
export function noteRoundTrip({ sentAt, receivedAt, serverTime }: RoundTrip): void {
  const tookMs = receivedAt - sentAt;
  if (tookMs < 0) return;
  const kept = clock.getState().offsetMs;
  const doubtMs = best.tookMs / 2 + Math.abs(receivedAt - best.receivedAt) * DRIFT;
  // The server stamped its reply between the sending and the receiving. An offset that says otherwise is out of date.
  const phoneClockMoved = receivedAt + kept + doubtMs < serverTime || sentAt + kept - doubtMs > serverTime;
  if (tookMs / 2 > doubtMs && !phoneClockMoved) return;
  best = { tookMs, receivedAt };
  clock.setState({
    offsetMs: Math.round(serverTime + Math.min(tookMs / 2, LONGEST_ONE_WAY_MS) - receivedAt),
  });
}

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export const serverNow = (): number => Date.now() + clock.getState().offsetMs;
