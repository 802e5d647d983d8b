import { existsSync } from 'node:fs';
import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const appRoot = path.resolve(__dirname, '..');

// Expo loads .env files from this directory only, but the build settings are in the app's.
const envPath = path.join(appRoot, '.env.local');
if (existsSync(envPath)) process.loadEnvFile(envPath);

const { exp: appConfig } = getConfig(appRoot, { skipPlugins: true });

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
