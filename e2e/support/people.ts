import { createHash, randomBytes } from 'node:crypto';
import { createArenaClient, type ArenaClient } from '@arena/api-client';
import { ACCOUNT_PAGES, getProfile, SIGN_IN } from '@arena/shared';

/** Someone who is signed in. `call` and `send` are the typed client's, with their token. */
export interface Person extends ArenaClient {
  id: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
}

export const clientFor = (url: string, token: string | null = null) =>
  createArenaClient({ baseUrl: url, tokens: { read: () => token } });

/** Posts the real sign-in or sign-up form, and exchanges its code as the app does. */
async function throughForm(url: string, formPath: string, form): Promise<Person> {
  const verifier = randomBytes(32).toString('base64url');
  const app = { client_id: SIGN_IN.app.clientId, redirect_uri: SIGN_IN.app.nativeRedirect };
  const query = new URLSearchParams({
    ...app,
    response_type: 'code',
    state: 'test',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const post = (path: string, fields) =>
    fetch(url + path, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

  const page = await post(`${formPath}?${query}`, form);
  if (page.status !== 303) throw new Error(`Signing in as ${form.email} was answered with ${page.status}.`);
  const code = new URL(page.headers.get('location')).searchParams.get('code');
  const exchange = { ...app, grant_type: 'authorization_code', code, code_verifier: verifier };
  const { access_token: token } = await (await post(SIGN_IN.tokenPath, exchange)).json();
  const client = clientFor(url, token);
  const { id, displayName } = await client.call(getProfile);
  return { ...client, id, displayName, email: form.email, password: form.password, token };
}

export const signInAs = (url: string, { email, password }) =>
  throughForm(url, SIGN_IN.authorizePath, { email, password });

export const newCredentials = () => ({
  email: `fan-${randomBytes(5).toString('hex')}@example.com`,
  password: randomBytes(12).toString('base64url'),
});

export const signUp = (url: string, displayName: string) =>
  throughForm(url, ACCOUNT_PAGES.register, { displayName, ...newCredentials() });
