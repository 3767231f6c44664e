import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sameframe',
  slug: 'sameframe',
  scheme: 'sameframe',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.sameframe', supportsTablet: true },
  android: { package: 'app.sameframe', allowBackup: false },
};

export default config;
