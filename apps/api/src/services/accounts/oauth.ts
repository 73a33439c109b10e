import { MINUTE_MS, toInstant } from '@arena/shared';
import OAuth2Server, { type AuthorizationCodeModel } from '@node-oauth/oauth2-server';
import { z } from 'zod';
import { atomically, nowInstant, type Arena } from '../arena';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { passwordStamp, type Proven } from './credentials';
import { redirectAddresses } from './redirects';
import { openSession, SESSION_MS } from './sessions';

const CODE_MS = 5 * MINUTE_MS;

const printable = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[ -~]+$/);

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: printable(40),
  redirect_uri: printable(2000),
  state: printable(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
/** What the app or the console asked for, which is carried from page to page in the query. */
export type Authorization = z.output<typeof authorizationSchema>;

const tokenRequestSchema = z.object({
  grant_type: printable(100),
  client_id: printable(40),
  redirect_uri: printable(2000),
  code: printable(200),
  code_verifier: printable(128),
});

/** Checked before any form is shown. A bad request is never redirected. */
export function readAuthorization(arena: Arena, query: unknown): Authorization {
  const { data } = authorizationSchema.safeParse(query);
  if (!data)
    throw new Refusal(400, 'invalid', 'This sign-in link is incomplete. Go back to the app and start again.');
  if (!redirectAddresses(arena.settings, data.client_id).includes(data.redirect_uri))
    throw new Refusal(
      400,
      'unknown_redirect',
      'This sign-in was not started by an app that the arena knows.',
    );
  return data;
}

/** The lock makes a password reset either come first and refuse this, or come second and end the session. */
const openSessionIfUnchanged = (arena: Arena, user: Proven, token: string): Promise<boolean> =>
  atomically(arena, async (tx) => {
    const current = await tx.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirst();
    if (!current || passwordStamp(current.passwordHash) !== user.passwordStamp) return false;
    await openSession(tx, user.id, token);
    return true;
  });

function oauthServer(arena: Arena): OAuth2Server {
  const grants = ['authorization_code'];
  const model: Omit<AuthorizationCodeModel, 'getAccessToken'> = {
    async getClient(id) {
      const redirectUris = redirectAddresses(arena.settings, id);
      return redirectUris.length > 0 && { id, grants, redirectUris };
    },
    async saveAuthorizationCode(code, client, user) {
      await arena.db
        .insertInto('authorizationCodes')
        .values({
          codeHash: digest(code.authorizationCode),
          userId: user.id,
          passwordStamp: user.passwordStamp,
          clientId: client.id,
          redirectUri: code.redirectUri,
          codeChallenge: code.codeChallenge!,
          expiresAt: toInstant(arena.clock.now() + CODE_MS),
        })
        .execute();
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      const row = await arena.db
        .selectFrom('authorizationCodes')
        .selectAll()
        .where('codeHash', '=', digest(authorizationCode))
        .where('expiresAt', '>', nowInstant(arena))
        .executeTakeFirst();
      return (
        row && {
          authorizationCode,
          // The library reads the machine's clock. The query has already judged expiry by ours.
          expiresAt: new Date(Date.now() + CODE_MS),
          redirectUri: row.redirectUri,
          codeChallenge: row.codeChallenge,
          codeChallengeMethod: 'S256',
          client: { id: row.clientId, grants },
          user: { id: row.userId, passwordStamp: row.passwordStamp },
        }
      );
    },
    async revokeAuthorizationCode({ authorizationCode }) {
      const { numDeletedRows } = await arena.db
        .deleteFrom('authorizationCodes')
        .where('codeHash', '=', digest(authorizationCode))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },
    async saveToken({ accessToken, accessTokenExpiresAt }, client, user) {
      if (!(await openSessionIfUnchanged(arena, user as Proven, accessToken)))
        throw new OAuth2Server.InvalidGrantError('Invalid grant: the password has changed');
      return { accessToken, accessTokenExpiresAt, client, user };
    },
  };
  return new OAuth2Server({
    model: model as AuthorizationCodeModel,
    requirePKCE: true,
    accessTokenLifetime: SESSION_MS / 1000,
  });
}

/** Returns the address that hands a one-time code back to the app. */
export async function grantCode(arena: Arena, authorization: Authorization, user: Proven): Promise<string> {
  const response = new OAuth2Server.Response();
  await oauthServer(arena).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query: authorization }),
    response,
    { authenticateHandler: { handle: () => user } },
  );
  return response.get('location') as string;
}

/** The token endpoint. Its answers, errors too, have the shape that RFC 6749 gives them. */
export async function exchangeCode(arena: Arena, form: unknown): Promise<{ status: number; body: object }> {
  const { data: body } = tokenRequestSchema.safeParse(form);
  if (!body) {
    const error_description = `Send ${Object.keys(tokenRequestSchema.shape).join(', ')}.`;
    return { status: 400, body: { error: 'invalid_request', error_description } };
  }
  const headers = { 'content-type': 'application/x-www-form-urlencoded', 'transfer-encoding': 'chunked' };
  const response = new OAuth2Server.Response();
  try {
    await oauthServer(arena).token(
      new OAuth2Server.Request({ method: 'POST', headers, query: {}, body }),
      response,
    );
  } catch (error) {
    if (error instanceof OAuth2Server.ServerError) throw (error as { inner?: Error }).inner ?? error;
    if (!(error instanceof OAuth2Server.OAuthError)) throw error;
  }
  return { status: response.status ?? 200, body: response.body };
}
