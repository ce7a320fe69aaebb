import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle } = appConfig;

// This project only serves JavaScript. The development client is built from the root's config.
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
