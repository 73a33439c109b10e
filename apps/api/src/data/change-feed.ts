import pg from 'pg';
import { CONNECTION_CHECKS } from './server-pool';

/** Tells listeners that something may have changed. Topics are short, and have no spaces. */
export interface ChangeFeed {
  announce(...topics: string[]): void;
  /** Returns the way to stop listening. */
  listen(topics: readonly string[], onChange: () => void): () => void;
  /** True once the server is stopping, when held polls must answer. */
  closed: boolean;
  close(): Promise<void>;
}

const CHANNEL = 'arena_changes';
const BATCH_MS = 15;
const TOPICS_PER_NOTICE = 80;
const RECONNECT_MS = 500;

/**
 * Wakes held polls, in this process at once and in the others through NOTIFY. It is only ever a hint to read again.
 * Notices go out in batches after the commit, because NOTIFY inside a transaction makes all commits take turns.
 */
export function openChangeFeed(databaseUrl: string | undefined): ChangeFeed {
  // Sets, because an EventEmitter takes seconds to let go of 20,000 listeners on one topic.
  const listeners = new Map<string, Set<() => void>>();
  const wake = (topic: string): void => [...(listeners.get(topic) ?? [])].forEach((onChange) => onChange());
  const wakeAll = (): void => [...listeners.keys()].forEach(wake);
  const outbox = new Set<string>();
  let link: pg.Client | null = null;
  let flushTimer: NodeJS.Timeout | null = null;
  let sending = Promise.resolve();

  async function sendOutbox(): Promise<void> {
    if (!link || outbox.size === 0) return;
    const topics = [...outbox];
    outbox.clear();
    const notices = Array.from({ length: Math.ceil(topics.length / TOPICS_PER_NOTICE) }, (_, index) =>
      topics.slice(index * TOPICS_PER_NOTICE, (index + 1) * TOPICS_PER_NOTICE).join(' '),
    );
    await link
      .query('select pg_notify($1, notice) from unnest($2::text[]) as notice', [CHANNEL, notices])
      // If the link broke under them, they go once it is back.
      .catch(() => topics.forEach((topic) => outbox.add(topic)));
  }

  /** A connection takes one query at a time. */
  function flush(): Promise<void> {
    flushTimer = null;
    return (sending = sending.then(sendOutbox));
  }

  async function connect(): Promise<void> {
    if (feed.closed) return;
    const client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_CHECKS });
    client.on('error', () => {});
    try {
      await client.connect();
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      await client.query(`listen ${CHANNEL}`);
      client.on('notification', ({ processId, payload = '' }) => {
        if (processId !== rows[0]?.pid) payload.split(' ').forEach(wake);
      });
      await new Promise((ended) => {
        client.once('end', ended);
        if (feed.closed) return ended(null);
        link = client;
        void flush();
        // Whatever was announced while the link was down is unknown.
        wakeAll();
      });
    } catch {
      // The database is away: try again below.
    }
    link = null;
    await client.end().catch(() => {});
    if (!feed.closed) setTimeout(connect, RECONNECT_MS).unref();
  }

  const feed: ChangeFeed = {
    closed: false,
    announce(...topics) {
      for (const topic of topics) {
        wake(topic);
        if (databaseUrl) outbox.add(topic);
      }
      if (outbox.size > 0) flushTimer ??= setTimeout(flush, BATCH_MS);
    },
    listen(topics, onChange) {
      for (const topic of topics) listeners.set(topic, (listeners.get(topic) ?? new Set()).add(onChange));
      return () => {
        for (const topic of topics) {
          listeners.get(topic)?.delete(onChange);
          if (listeners.get(topic)?.size === 0) listeners.delete(topic);
        }
      };
    },
    async close() {
      if (feed.closed) return;
      feed.closed = true;
      wakeAll();
      await flush();
      await link?.end();
    },
  };
  if (databaseUrl) void connect();
  return feed;
}
