import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.chineseastrologyai';
const BRAND = '#4A1D78';
const LOCATION_REASON = {
  en: 'Your location sets the true solar time of a chart. You can search for a town instead.',
  zh: '位置用于计算排盘的真太阳时。你也可以改为搜索地名。',
};

const config: ExpoConfig = {
  name: 'Chinese Astrology Ai',
  slug: 'chinese-astrology-ai',
  scheme: 'chineseastrologyai',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // A restored cache could not be read, since its key never leaves the old phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  locales: {
    'zh-Hans': {
      ios: { CFBundleDisplayName: '命理智询', NSLocationWhenInUseUsageDescription: LOCATION_REASON.zh },
      android: { app_name: '命理智询' },
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
  ],
  // The web build leaves this empty and calls the address that served it.
  extra: { backendUrl: process.env.BACKEND_URL as string | undefined },
};

export default config;
