import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { refusal } from '../../../test/backend';
import { entries } from '../../../test/mocks/secureStore';
import { SELF, launchApp, press, renderApp, setOnline } from '../../../test/renderApp';
import { changesOf, sessionOf } from '../../../test/served';

const unauthorized =
  (details = {}) =>
  () =>
    refusal(401, { code: 'unauthorized', ...details });

function returnFromBrowser(stateOf) {
  openAuthSessionAsync.mockImplementation(async (url, redirect) => ({
    type: 'success',
    url: `${redirect}?code=granted&state=${stateOf(new URL(url).searchParams)}`,
  }));
}

test('signs in through the system browser with PKCE and keeps the session in the keychain', async () => {
  returnFromBrowser((query) => query.get('state'));
  const requests = launchApp({
    'POST /auth/session': () => sessionOf(),
    'GET /changes': () => changesOf({ people: [SELF] }),
  });
  await press('Sign in or create account');
  await screen.findAllByRole('tab');

  const page = new URL(openAuthSessionAsync.mock.lastCall[0]);
  const { code, codeVerifier, redirectUri } = requests[0].body;
  expect(page.origin + page.pathname).toBe('https://backend.test/auth/authorize');
  expect(page.searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
  expect([code, redirectUri]).toEqual(['granted', 'chineseastrologyai://signed-in']);
  expect(entries.get('session')).toContain('user-refresh');
});

test('ignores a return link that answers another request', async () => {
  returnFromBrowser(() => 'another');
  const requests = launchApp();
  await press('Sign in or create account');
  await screen.findByText(/could not be used/);
  expect(requests).toEqual([]);
});

test('says that signing in needs a connection', async () => {
  launchApp();
  await setOnline(false);
  await press('Sign in or create account');
  expect(await screen.findByText('Needs connection')).toBeVisible();
});

test.each([
  { refused: {}, message: /Your sign-in has ended/, kept: ['cache-key.user'] },
  { refused: { accountDeleted: true }, message: 'Your account was deleted.', kept: [] },
])('a refused refresh returns to Welcome: $message', async ({ refused, message, kept }) => {
  await renderApp();
  screen.unmount();
  launchApp({ 'GET /changes': unauthorized(), 'POST /auth/refresh': unauthorized(refused) });
  await screen.findByText(message);
  expect([...entries.keys()]).toEqual(kept);
});
