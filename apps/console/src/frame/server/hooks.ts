import type { CallInput, Endpoint, Reply } from '@arena/shared';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { client, refreshScreen } from './client';

type Input<E extends Endpoint> = keyof CallInput<E> extends never ? void : CallInput<E>;

const call = client.call as <E extends Endpoint>(endpoint: E, input?: Input<E>) => Promise<Reply<E>>;

interface ReadOptions {
  enabled?: boolean;
  /** For live figures. */
  everyMs?: number;
  /** Goes on showing the last answer while the input changes. */
  keepLast?: boolean;
}

/** Reads from any endpoint. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { enabled, everyMs, keepLast }: ReadOptions = {},
): UseQueryResult<Reply<E>> {
  return useQuery<Reply<E>>({
    queryKey: [endpoint.path, input],
    queryFn: () => call(endpoint, input),
    enabled,
    refetchInterval: everyMs,
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
}

/** Changes something through any endpoint, then refreshes the screen. The caller shows `error`. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  doneMessage?: string,
): UseMutationResult<Reply<E>, Error, Input<E>> {
  const notify = useNotify();
  return useMutation({
    mutationFn: (input: Input<E>) => call(endpoint, input),
    onSuccess() {
      if (doneMessage) notify(doneMessage, { type: 'success' });
      return refreshScreen();
    },
  });
}
