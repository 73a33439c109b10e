import { MINUTE_MS, type CallInput, type Endpoint, type Reply } from '@arena/shared';
import { useCallback } from 'react';
import { create } from 'zustand';
import { client } from '../../config/client';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { serverNow } from './clock';
import { asFailure, pauseAfter, type Failure } from './failure';
import { onSignOut, savedStore } from './saved-store';
import { useToken } from './token';

/** What a screen knows of one reply. Hand it to `<Loaded>`. */
export interface Copy<Data> {
  data: Data | undefined;
  /** When the server last confirmed `data`, to the minute. */
  savedAt: number | undefined;
  /** Why the latest refresh failed. */
  failure: Failure | undefined;
  refresh: () => Promise<unknown>;
}

export interface SavedCopies<Input, Data> {
  /** Draws the saved copy at once, and refreshes it on focus, on reconnecting and `everyMs`. Null asks for nothing. */
  useCopy(input: Input | null, options?: { everyMs?: number }): Copy<Data>;
  /** The saved copy, without asking the server. */
  useSaved(input: Input | null): Data | undefined;
  read(input: Input): Data | undefined;
  /** Also the way to prefetch. Never rejects: resolves to the reply, or to undefined on failure. */
  refresh(input: Input): Promise<Data | undefined>;
  /** Stores a reply that came another way, such as from a save. Replies to earlier requests are then ignored. */
  put(input: Input, data: Data): void;
}

interface Options {
  /** Cleared on sign-out. The default for any call that is not public. */
  personal?: boolean;
  /** How many different inputs are kept. The oldest go first. */
  keep?: number;
}

/** A store of one GET call's replies, keyed by its input (`{}` when it takes none). */
export function savedCopies<E extends Endpoint>(
  endpoint: E,
  { personal = endpoint.access !== 'public', keep = 12 }: Options = {},
): SavedCopies<CallInput<E>, Reply<E>> {
  type Data = Reply<E>;
  type Entries = Record<string, { data: Data; savedAt: number }>;

  const keepOnly = (entries: Entries, wanted: (entry: Entries[string], key: string) => boolean): Entries =>
    Object.fromEntries(
      Object.entries(entries)
        .filter(([key, entry]) => wanted(entry, key))
        .sort(([, a], [, b]) => b.savedAt - a.savedAt)
        .slice(0, keep),
    );
  const useEntries = savedStore(
    `copies${endpoint.path}`,
    { entries: {} as Entries },
    {
      personal,
      revive: ({ entries }) => ({
        entries: keepOnly(entries, ({ data }) => endpoint.response.safeParse(data).success),
      }),
    },
  );
  const useFailures = create<Record<string, Failure | undefined>>(() => ({}));
  if (personal) onSignOut(() => useFailures.setState({}, true));

  // Requests are numbered, so that a slow reply cannot replace a later one.
  let lastTurn = 0;
  const settledTurns = new Map<string, number>();

  function store(key: string, turn: number, data: Data): void {
    settledTurns.set(key, turn);
    if (useFailures.getState()[key]) useFailures.setState({ [key]: undefined });
    const { entries } = useEntries.getState();
    const old = entries[key];
    const unchanged = old && JSON.stringify(old.data) === JSON.stringify(data);
    if (unchanged && serverNow() - old.savedAt < MINUTE_MS) return;
    const entry = { data: unchanged ? old.data : data, savedAt: serverNow() };
    useEntries.setState({ entries: keepOnly({ ...entries, [key]: entry }, () => true) });
  }

  async function refreshKey(key: string): Promise<Data | undefined> {
    const { token } = useToken.getState();
    if (endpoint.access !== 'public' && !token) return undefined;
    const turn = ++lastTurn;
    const isWanted = (): boolean =>
      turn > (settledTurns.get(key) ?? 0) && (!personal || token === useToken.getState().token);
    try {
      const data = (await client.call(endpoint as Endpoint, JSON.parse(key))) as Data;
      if (isWanted()) store(key, turn, data);
      return data;
    } catch (error) {
      const failure = asFailure(error);
      if (!isWanted()) return undefined;
      useFailures.setState({ [key]: failure });
      // What has been withdrawn must not live on as a saved copy.
      if (failure.kind === 'refused' && [403, 404, 410].includes(failure.status))
        useEntries.setState(({ entries }) => ({ entries: keepOnly(entries, (_, other) => other !== key) }));
      return undefined;
    }
  }

  const keyOf = (input: CallInput<E> | null): string => (input ? JSON.stringify(input) : '');

  return {
    useCopy(input, { everyMs } = {}) {
      const key = keyOf(input);
      const entry = useEntries((state) => state.entries[key]);
      const failure = useFailures((state) => state[key]);
      const asker = useToken((state) => (personal ? state.token : null));
      const refresh = useCallback(async () => key && refreshKey(key), [key]);
      useRefreshInView(refresh, { everyMs: pauseAfter(failure, everyMs), restartKey: asker });
      return { data: entry?.data, savedAt: entry?.savedAt, failure, refresh };
    },
    useSaved: (input) => useEntries((state) => state.entries[keyOf(input)]?.data),
    read: (input) => useEntries.getState().entries[keyOf(input)]?.data,
    refresh: (input) => refreshKey(keyOf(input)),
    put: (input, data) => store(keyOf(input), ++lastTurn, data),
  };
}
