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
  icon: './assets/icons/icon.png',
  android: {
    package: 'app.clearpost',
    adaptiveIcon: {
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  ios: {
    bundleIdentifier: 'app.clearpost',
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 112,
        backgroundColor: '#F3F6F4',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0B0F0E' },
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    './modules/transcoder/plugin/with-android.ts',
    [
      'expo-media-library',
      {
        granularPermissions: [],
        // Never shown: the app requests add-only access. App Store validation requires the text.
        photosPermission: 'Clearpost opens only the photos and videos that you pick.',
        savePhotosPermission: 'Clearpost saves your finished photos and videos to your library.',
      },
    ],
    './modules/transcoder/plugin/with-ios.ts',
  ],
};

export default config;
