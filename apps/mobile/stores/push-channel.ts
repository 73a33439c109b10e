import type { LocalNotice } from '../device/notices';

export type PushMessage = LocalNotice;
type Handler = (message: PushMessage) => void;

/** How news reaches a signed-in fan. A vendor's push service could stand behind the same three calls. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns the function that removes the handler. */
  onMessage(handler: Handler): () => void;
  unregister(): Promise<void>;
}

/** Starts polling for one kind of news, and returns the function that stops it. */
export type PushSource = (emit: Handler) => () => void;

export function createPollingChannel(sources: readonly PushSource[]): PushChannel {
  const handlers = new Set<Handler>();
  let stops: (() => void)[] = [];
  return {
    async register() {
      if (stops.length > 0) return;
      stops = sources.map((start) => start((message) => handlers.forEach((handler) => handler(message))));
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      stops.splice(0).forEach((stop) => stop());
    },
  };
}
