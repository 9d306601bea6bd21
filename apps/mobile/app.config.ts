import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Puzzle Swap',
  slug: 'puzzle-swap',
  scheme: 'puzzleswap',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.puzzleswap.app', supportsTablet: true },
  android: {
    package: 'org.puzzleswap.app',
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
  },
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: 'To photograph your boxes.',
        photosPermission: 'To add photos of your boxes.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To find swaps near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};

export default config;
