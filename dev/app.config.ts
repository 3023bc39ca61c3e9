import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

// This root only serves JavaScript. Native builds take their settings from ../app.config.ts.
const config: ExpoConfig = {
  name: 'Wayfellow',
  slug: 'wayfellow',
  scheme: 'wayfellow',
  version: process.env.npm_package_version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', favicon: path.resolve(__dirname, '../app/assets/favicon.png') },
  extra: { usesDeviceMedia: process.env.WAYFELLOW_DEVICE_MEDIA === 'true' },
};

export default config;
