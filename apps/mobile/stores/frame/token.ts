import { create } from 'zustand';
import { readToken, writeToken } from '../../device/token-store';
import { forgetPerson } from './saved-store';

/** `refused` means that the server ended the session, and not the person. */
export const useToken = create(() => ({ token: null as string | null, refused: false }));

export async function keepToken(token: string): Promise<void> {
  await writeToken(token);
  useToken.setState({ token, refused: false });
}

/** Tokens that the person has signed out of, and that the server may still honour. */
export const readRetiredTokens = async (): Promise<string[]> =>
  (await readToken('arena.retired'))?.split(' ') ?? [];
export const writeRetiredTokens = (tokens: string[]): Promise<void> =>
  writeToken(tokens.join(' '), 'arena.retired');

export async function dropToken({ refused }: { refused: boolean }): Promise<void> {
  const { token } = useToken.getState();
  if (token && !refused) await writeRetiredTokens([...(await readRetiredTokens()), token]);
  useToken.setState({ token: null, refused });
  forgetPerson();
  await writeToken(null);
}
