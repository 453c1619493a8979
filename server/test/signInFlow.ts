import { hash, randomBytes } from 'node:crypto';
import { OAUTH_CLIENT_ID } from '@astrology/contract/account';

export const APP_REDIRECT = 'chineseastrologyai://signed-in';
export const DETAILS = { email: 'mei@example.com', password: 'plum blossom 1992' };

/** A JSON call over a real socket. */
export async function call(url, method, path, { token, body } = {}) {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

export const pagePath = (query = {}, codeVerifier = 'v'.repeat(43)) =>
  `/auth/authorize?${new URLSearchParams({
    client_id: OAUTH_CLIENT_ID,
    response_type: 'code',
    redirect_uri: APP_REDIRECT,
    state: 'state',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    ...query,
  })}`;

/** Posts the sign-in form as a browser does. `grant` is what the app then exchanges. */
export async function postForm(url, query, form = DETAILS) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const response = await fetch(url + pagePath(query, codeVerifier), {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  const html = await response.text();
  const code = /[0-9a-f]{64}/.exec(response.headers.get('location') ?? html)?.[0];
  return {
    status: response.status,
    html,
    recoveryCode: /<code>(.+)<\/code>/.exec(html)?.[1],
    grant: { code, codeVerifier, redirectUri: APP_REDIRECT },
  };
}

export const exchange = (url, grant) => call(url, 'POST', '/auth/session', { body: grant });

export const sessionBy = async (url, mode, form = DETAILS) =>
  (await exchange(url, (await postForm(url, { mode }, form)).grant)).body;
