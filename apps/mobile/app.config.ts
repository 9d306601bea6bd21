import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Puzzle Swap',
  slug: 'puzzle-swap',
  scheme: 'puzzleswap',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.puzzleswap.app', supportsTablet: true },
  android: { package: 'org.puzzleswap.app' },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-router', 'expo-localization', 'expo-secure-store'],
};

export default config;
