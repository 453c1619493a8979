import { APP_SCHEME, REDIRECT_PATH } from '@astrology/contract/account';
import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Matched exactly. The Host header is the caller's to write, so it is believed only for loopback. */
export function allowedRedirects({ PUBLIC_URL, EXTRA_REDIRECT_URIS }: Settings, host: string): string[] {
  const allowed = [`${APP_SCHEME}://${REDIRECT_PATH}`, ...EXTRA_REDIRECT_URIS];
  if (PUBLIC_URL) allowed.push(new URL(`/${REDIRECT_PATH}`, PUBLIC_URL).href);
  if (LOOPBACK_HOST.test(host)) allowed.push(`http://${host}/${REDIRECT_PATH}`);
  return allowed;
}
