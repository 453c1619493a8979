import { OAUTH_CLIENT_ID, type SessionRequest } from '@astrology/contract/account';
import OAuth2Server from '@node-oauth/oauth2-server';
import { timestampAfter } from '../clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { PageQuery } from './form';
import { digest } from './secrets';

/** Long enough to write down a recovery code before going on. */
const CODE_LIFE_SECONDS = 600;
const GRANT = 'authorization_code';

/** The library checks codes, redirects and PKCE. Tokens, with their rotation, are sessions.ts's job. */
function oauthServer({ db, now }: ServerContext, redirectUris: string[]): OAuth2Server {
  const client = { id: OAUTH_CLIENT_ID, grants: [GRANT], redirectUris };
  const model: OAuth2Server.AuthorizationCodeModel = {
    getClient: (id) => Promise.resolve(id === client.id && client),
    getAccessToken: () => Promise.resolve(null),
    saveToken: (token, _client, user) =>
      Promise.resolve({ accessToken: String(token.accessToken), client, user }),

    async saveAuthorizationCode(code, _client, user) {
      const { authorizationCode, redirectUri, codeChallenge = '' } = code;
      const expiresAt = timestampAfter(now(), CODE_LIFE_SECONDS * 1000);
      await db
        .insertInto('authorizationCodes')
        .values({
          codeHash: digest(authorizationCode),
          ownerId: String(user.id),
          redirectUri,
          codeChallenge,
          expiresAt,
        })
        .execute();
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const row = await db
        .selectFrom('authorizationCodes')
        .selectAll()
        .where('codeHash', '=', digest(authorizationCode))
        .executeTakeFirst();
      if (!row) return null;
      // The library reads the system clock, so it is given the time that is left by ours.
      const expiresAt = new Date(Date.now() + Date.parse(row.expiresAt) - now().getTime());
      return {
        ...row,
        authorizationCode,
        expiresAt,
        codeChallengeMethod: 'S256',
        client,
        user: { id: row.ownerId },
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { numDeletedRows } = await db
        .deleteFrom('authorizationCodes')
        .where('codeHash', '=', digest(authorizationCode))
        .executeTakeFirst();
      return numDeletedRows > 0;
    },
  };
  return new OAuth2Server({ model, requirePKCE: true, requireClientAuthentication: { [GRANT]: false } });
}

/** The address that takes a signed-in user back to the app with a one-time code. */
export async function grantCode(
  context: ServerContext,
  query: PageQuery,
  redirectUris: string[],
  userId: string,
): Promise<string> {
  const response = new OAuth2Server.Response();
  await oauthServer(context, redirectUris).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
    response,
    { authenticateHandler: { handle: () => ({ id: userId }) } },
  );
  return String(response.get('location'));
}

/** Spends a code and returns the id of the user it was granted to. */
export async function redeemCode(
  context: ServerContext,
  { code, codeVerifier, redirectUri }: SessionRequest,
): Promise<string> {
  const request = new OAuth2Server.Request({
    method: 'POST',
    query: {},
    // The library accepts only what looks like a posted form.
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'transfer-encoding': 'chunked' },
    body: {
      grant_type: GRANT,
      client_id: OAUTH_CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    },
  });
  try {
    const { user } = await oauthServer(context, []).token(request, new OAuth2Server.Response());
    return String(user.id);
  } catch (error) {
    const isRefusal = error instanceof OAuth2Server.OAuthError && error.code < 500;
    throw isRefusal ? new ApiError('unauthorized', error.message) : error;
  }
}
