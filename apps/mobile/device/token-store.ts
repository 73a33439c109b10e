import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'arena.token';

export const readToken = (): Promise<string | null> => getItemAsync(KEY);

export const writeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK }) : deleteItemAsync(KEY);
