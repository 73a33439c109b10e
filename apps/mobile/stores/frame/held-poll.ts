import type { Held } from '@arena/shared';
import { asFailure, type Failure } from './failure';
import { onWake } from './network';

export interface HeldPollOptions<Value> {
  /** `(seen, signal) => client.call(watchOrders, { query: { seen } }, { signal })` */
  ask: (seen: string | undefined, signal: AbortSignal) => Promise<Held<Value>>;
  /** Called for every reply, changed or not. */
  onReply: (reply: Held<Value>) => void;
  onFailure?: (failure: Failure) => void;
}

export interface HeldPoll {
  /** Drops the request under way and asks afresh. Resolves once that has been answered or has failed. */
  askNow(): Promise<void>;
  stop(): void;
}

/** From one request to the next, so that a busy lane asks at most four times a second. */
const LEAST_GAP_MS = 250;
const LONGEST_BACK_OFF_MS = 8000;

/** Keeps one request open with the server, which answers when something changes. It outlasts any failure. */
export function startHeldPoll<Value>({ ask, onReply, onFailure }: HeldPollOptions<Value>): HeldPoll {
  let request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function interrupt(): void {
    request.abort();
    clearTimeout(timer);
  }

  async function poll(seen?: string, failures = 0): Promise<void> {
    if (stopped) return;
    interrupt();
    const { signal } = (request = new AbortController());
    const askedAt = performance.now();
    try {
      const reply = await ask(seen, signal);
      if (signal.aborted) return;
      timer = setTimeout(() => void poll(reply.tag), askedAt + LEAST_GAP_MS - performance.now());
      onReply(reply);
    } catch (error) {
      if (signal.aborted) return;
      const failure = asFailure(error);
      const backOffMs = Math.min(1000 * 2 ** failures, LONGEST_BACK_OFF_MS);
      // The jitter keeps a crowd from returning together.
      const waitMs = failure.retryAfterMs + backOffMs * (0.5 + Math.random());
      clearTimeout(timer);
      timer = setTimeout(() => void poll(undefined, failures + 1), waitMs);
      onFailure?.(failure);
    }
  }

  const stopWaking = onWake(() => void poll());
  void poll();
  return {
    askNow: () => poll(),
    stop() {
      stopped = true;
      stopWaking();
      interrupt();
    },
  };
}
