import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const config: ExpoConfig = {
  name: 'Clearpost',
  slug: 'clearpost',
  scheme: 'clearpost',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: {
    package: 'app.clearpost',
  },
  ios: {
    bundleIdentifier: 'app.clearpost',
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    [
      'expo-media-library',
      {
        granularPermissions: [],
        photosPermission: false,
        savePhotosPermission: 'Clearpost saves your finished photos and videos to your library.',
      },
    ],
  ],
};

export default config;
