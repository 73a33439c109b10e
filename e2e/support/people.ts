import { randomBytes } from 'node:crypto';
import { createArenaClient, type ArenaClient } from '@arena/api-client';
import { getProfile } from '@arena/shared';
import { startSignIn } from '../../apps/api/test/support/sign-in';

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
async function throughForm(url: string, which: 'signIn' | 'register', form): Promise<Person> {
  const flow = startSignIn(url);
  const page = await flow[which](form);
  if (page.status !== 303) throw new Error(`Signing in as ${form.email} was answered with ${page.status}.`);
  const token = await flow.tokenFrom(page);
  const client = clientFor(url, token);
  const { id, displayName } = await client.call(getProfile);
  return { ...client, id, displayName, email: form.email, password: form.password, token };
}

export const signInAs = (url: string, { email, password }) => throughForm(url, 'signIn', { email, password });

export const newCredentials = () => ({
  email: `fan-${randomBytes(5).toString('hex')}@example.com`,
  password: randomBytes(12).toString('base64url'),
});

export const signUp = (url: string, displayName: string) =>
  throughForm(url, 'register', { displayName, ...newCredentials() });
