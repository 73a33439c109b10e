import { CallFailure, createArenaClient } from '@arena/api-client';
import { QueryClient } from '@tanstack/react-query';

const TOKEN_KEY = 'arena.console.token';

export const tokenStore = {
  read: (): string | null => localStorage.getItem(TOKEN_KEY),
  save: (token: string): void => localStorage.setItem(TOKEN_KEY, token),
  clear: (): void => localStorage.removeItem(TOKEN_KEY),
};

/** Reloading drops everything that was fetched as that person. */
export function forgetSession(): void {
  tokenStore.clear();
  location.reload();
}

export const client = createArenaClient({ baseUrl: '', tokens: tokenStore, onSignedOut: forgetSession });

const isWorthRetrying = (error: Error): boolean =>
  error instanceof CallFailure && (error.kind === 'server' || error.kind === 'slow');

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call should fail and say so rather than wait in silence.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again whatever is on the screen. */
export const refreshScreen = (): Promise<void> => queryClient.invalidateQueries();
