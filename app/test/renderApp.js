import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { SELF } from '../../packages/contract/test/family';
import { App } from '../App';
import { asGuest, createApi } from '../src/helpers/http/api';
import { writeSession } from '../src/services/account/SavedSession';
import { openAccountData } from '../src/store/accountData';
import { scriptBackend } from './backend';
import { entries } from './mocks/secureStore';
import { changesOf, sessionOf } from './served';

export { MOTHER, SELF, person } from '../../packages/contract/test/family';

// Screens load their modules on first use, which is slow with a cold cache.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  entries.clear();
  await AsyncStorage.clear();
});

/** Starts the app on whatever the device holds. Returns the list of requests that it makes. */
export function launchApp(routes = {}) {
  const requests = scriptBackend(routes);
  render(<App />);
  return requests;
}

/** Starts the app signed in, on a device that has already pulled `people` and `records`. */
export async function renderApp({ people = [SELF], records = {}, premium = false, routes = {} } = {}) {
  const session = sessionOf({ premium });
  await writeSession(session);
  scriptBackend({ 'GET /changes': () => changesOf({ people, ...records }) });
  const api = createApi({ baseUrl: '', authorize: asGuest });
  const data = await openAccountData({ userId: session.user.id, api, connection: { isOnline: false } });
  await data.sync.run();
  data.close();

  const requests = launchApp(routes);
  await screen.findAllByRole(people.some(({ isSelf }) => isSelf) ? 'tab' : 'button');
  return requests;
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export const setOnline = (isOnline) =>
  act(async () =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: isOnline, isInternetReachable: isOnline }),
  );
