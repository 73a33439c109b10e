import { createHash, randomBytes } from 'node:crypto';
import { ACCOUNT_PAGES, SIGN_IN } from '@arena/shared';

type Fields = Record<string, string>;

export const postForm = (url: string, fields: Fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** One run of the authorization code flow, as the phone app starts it, without a browser. */
export function startSignIn(baseUrl: string, changes: Fields = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const asked = {
    response_type: 'code',
    client_id: SIGN_IN.app.clientId,
    redirect_uri: SIGN_IN.app.nativeRedirect,
    state: 'some state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  const address = (path: string) => `${baseUrl}${path}?${new URLSearchParams(asked)}`;
  const exchange = (redirect: Response, tokenChanges: Fields = {}) =>
    postForm(baseUrl + SIGN_IN.tokenPath, {
      grant_type: 'authorization_code',
      client_id: asked.client_id,
      redirect_uri: asked.redirect_uri,
      code: new URL(redirect.headers.get('location')!).searchParams.get('code')!,
      code_verifier: verifier,
      ...tokenChanges,
    });
  return {
    open: () => fetch(address(SIGN_IN.authorizePath), { redirect: 'manual' }),
    signIn: (fields: Fields) => postForm(address(SIGN_IN.authorizePath), fields),
    register: (fields: Fields) => postForm(address(ACCOUNT_PAGES.register), fields),
    exchange,
    tokenFrom: async (redirect: Response): Promise<string> =>
      (await (await exchange(redirect)).json()).access_token,
  };
}
