import Constants from 'expo-constants';

/** Fixed when the app is built. Only a development build may send tokens and births unencrypted. */
export function backendUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.backendUrl;
  const allowed = __DEV__ ? /^https?:\/\/./ : /^https:\/\/./;
  if (typeof configured !== 'string' || !allowed.test(configured)) {
    throw new Error('Build the app with BACKEND_URL set to the https:// address of its backend');
  }
  return configured.replace(/\/+$/, '');
}
