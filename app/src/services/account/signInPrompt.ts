import { OAUTH_CLIENT_ID, REDIRECT_PATH, type SessionRequest } from '@astrology/contract/account';
import type { Language } from '@astrology/contract/primitives';
import { AuthRequest } from 'expo-auth-session';
import { createURL } from 'expo-linking';
import { backendUrl } from '../device/backendUrl';

export interface SignInLook {
  language: Language;
  theme: 'light' | 'dark';
}

/** Shows the backend's sign-in page in the system browser. Null when the user closes it. */
export async function promptSignIn(look: SignInLook): Promise<SessionRequest | null> {
  const redirectUri = createURL(REDIRECT_PATH);
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri, extraParams: { ...look } });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${backendUrl()}/auth/authorize` },
    // The page uses no cookies, and this spares iOS users a prompt about sharing them.
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw new Error('The sign-in page returned an error', { cause: result.error });
  if (result.type !== 'success') return null;
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri };
}
