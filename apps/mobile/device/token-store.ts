import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** `arena.retired` holds tokens that have been signed out of, until the server has revoked them. */
export type TokenKey = 'arena.token' | 'arena.retired';

export const readToken = (key: TokenKey = 'arena.token'): Promise<string | null> => getItemAsync(key);

export const writeToken = (token: string | null, key: TokenKey = 'arena.token'): Promise<void> =>
  token ? setItemAsync(key, token, { keychainAccessible: AFTER_FIRST_UNLOCK }) : deleteItemAsync(key);
