import { create } from 'zustand';
import { writeToken } from '../../device/token-store';
import { forgetPerson } from './saved-store';

/** `refused` means that the server ended the session, and not the person. */
export const useToken = create(() => ({ token: null as string | null, refused: false }));

export async function keepToken(token: string): Promise<void> {
  await writeToken(token);
  useToken.setState({ token, refused: false });
}

export async function dropToken({ refused }: { refused: boolean }): Promise<void> {
  useToken.setState({ token: null, refused });
  forgetPerson();
  await writeToken(null);
}
