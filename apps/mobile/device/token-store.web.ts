export const readToken = async (key = 'arena.token'): Promise<string | null> => localStorage.getItem(key);

export const writeToken = async (token: string | null, key = 'arena.token'): Promise<void> =>
  token ? localStorage.setItem(key, token) : localStorage.removeItem(key);
