import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// This project only serves JavaScript, so it takes none of the app's native settings or plugins.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  platforms: ['ios', 'android', 'web'],
};

export default config;
