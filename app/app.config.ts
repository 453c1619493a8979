import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.chineseastrologyai';

const config: ExpoConfig = {
  name: 'Chinese Astrology Ai',
  slug: 'chinese-astrology-ai',
  scheme: 'chineseastrologyai',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  // The web build leaves this empty and calls the address that served it.
  extra: { backendUrl: process.env.BACKEND_URL },
};

export default config;
