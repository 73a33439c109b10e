import { getProfile, type Profile } from '@arena/shared';
import { standIn } from '../config/client';
import { askForToken } from '../device/sign-in-page';
import { readToken } from '../device/token-store';
import { OFFLINE_TEXT, refusal } from './frame/failure';
import { useNetwork } from './frame/network';
import { savedCopies, type Copy } from './frame/saved-copies';
import { forgetPerson } from './frame/saved-store';
import { dropToken, keepToken, useToken } from './frame/token';

export const profiles = savedCopies(getProfile);

export const useIsSignedIn = (): boolean => useToken((state) => state.token !== null);
/** The saved profile, or undefined for a guest. */
export const useProfile = (): Profile | undefined => profiles.useSaved({});
/** The profile, refreshed while the screen is in view. */
export const useProfileCopy = (): Copy<Profile> => profiles.useCopy({});
export const refreshProfile = (): Promise<Profile | undefined> => profiles.refresh({});

export async function restoreSession(): Promise<void> {
  const token = await readToken();
  useToken.setState({ token });
  // The token can be gone while saved copies remain, as after restoring a backup.
  if (!token && profiles.read({})) forgetPerson();
}

/** Opens the sign-in page over the current screen. Resolves to false if it was closed. */
export async function signIn(): Promise<boolean> {
  if (!useNetwork.getState().connected) throw refusal('offline', `${OFFLINE_TEXT}. Connect to sign in.`);
  const token =
    standIn?.TOKEN ??
    (await askForToken().catch(() => {
      throw refusal('sign_in_failed', 'Signing in did not finish. Try again.');
    }));
  if (!token) return false;
  await keepToken(token);
  await refreshProfile();
  return true;
}

/** The token leaves this phone at once, and is revoked as soon as there is signal. */
export const signOut = (): Promise<void> => dropToken({ refused: false });
