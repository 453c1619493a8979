import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { ConnectionStore } from '../../store/ConnectionStore';
import { backendUrl } from './backendUrl';

function build({ isRelease, address }) {
  globalThis.__DEV__ = !isRelease;
  Constants.expoConfig.extra.backendUrl = address;
}

test('a development build may use plain HTTP', () => {
  build({ isRelease: false, address: 'http://192.168.1.5:3000/' });
  expect(backendUrl()).toBe('http://192.168.1.5:3000');
});

test.each(['http://backend.test', undefined])('a release build refuses %s', (address) => {
  build({ isRelease: true, address });
  expect(backendUrl).toThrow(/BACKEND_URL/);
});

test('NetInfo is pointed at the backend before anything listens to it', () => {
  new ConnectionStore('https://backend.test');
  const { configure, addEventListener } = NetInfo;
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://backend.test/health');
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});
