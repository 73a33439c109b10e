import { allowMediaPreviews, endSession, getProfile, SIGN_IN, type Profile } from '@arena/shared';
import { client, forgetSession, tokenStore } from './client';

const ATTEMPT_KEY = 'arena.console.sign-in';
const CLIENT = {
  client_id: SIGN_IN.console.clientId,
  redirect_uri: location.origin + SIGN_IN.console.webRedirectPath,
};

interface Attempt {
  verifier: string;
  state: string;
  /** The page that was asked for. */
  hash: string;
}

const toBase64Url = (bytes: Uint8Array): string =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

const randomSecret = (): string => toBase64Url(crypto.getRandomValues(new Uint8Array(32)));

export async function startSignIn(): Promise<void> {
  if (!isSecureContext) throw new Error('Open the console at an https:// address to sign in.');
  const attempt: Attempt = { verifier: randomSecret(), state: randomSecret(), hash: location.hash };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(attempt.verifier));
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    state: attempt.state,
    code_challenge: toBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
  });
  location.assign(`${SIGN_IN.authorizePath}?${query}`);
}

async function finishSignIn(returned: URLSearchParams): Promise<void> {
  const attempt = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? 'null') as Attempt | null;
  sessionStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, '', location.pathname + (attempt?.hash ?? ''));
  const code = returned.get('code');
  if (!code || attempt?.state !== returned.get('state'))
    throw new Error('That sign-in did not finish. Try again.');
  const granted = await client.send<{ access_token: string }>({
    method: 'POST',
    url: SIGN_IN.tokenPath,
    data: new URLSearchParams({
      ...CLIENT,
      grant_type: 'authorization_code',
      code,
      code_verifier: attempt.verifier,
    }),
  });
  tokenStore.save(granted.access_token);
}

/** Who is signed in, after finishing a sign-in that has just come back. */
export async function findSignedIn(): Promise<Profile | null> {
  const returned = new URLSearchParams(location.search);
  if (returned.has('state')) await finishSignIn(returned);
  if (!tokenStore.read()) return null;
  const profile = await client.call(getProfile);
  if (profile.role === 'editor') await client.call(allowMediaPreviews);
  return profile;
}

/** A shared desk is signed out even when the server cannot be told. */
export const signOut = (): Promise<unknown> => client.call(endSession).finally(forgetSession);
