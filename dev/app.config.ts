import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// The development build comes from the root project, so icons and plugins do not apply here.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
