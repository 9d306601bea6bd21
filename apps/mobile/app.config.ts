import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BRAND = '#1F6F63';
const PIECE = './assets/piece.png';
const APP_ID = process.env.APP_ID ?? 'org.puzzleswap.app';

// Only iOS shows an app's own reasons. Android words its prompts itself.
const REASONS = {
  en: {
    NSCameraUsageDescription: 'To photograph your boxes and scan their barcodes.',
    NSPhotoLibraryUsageDescription: 'To add the photos you choose to an item or a message.',
    NSLocationWhenInUseUsageDescription:
      'To find swaps near you. Only an area about 5 km wide leaves your phone.',
    NSLocalNetworkUsageDescription: 'To reach a club whose server is on this network.',
  },
  fr: {
    NSCameraUsageDescription: 'Pour photographier vos boîtes et scanner leurs codes-barres.',
    NSPhotoLibraryUsageDescription:
      'Pour ajouter les photos de votre choix à un article ou à un message.',
    NSLocationWhenInUseUsageDescription:
      'Pour trouver des échanges près de chez vous. Seule une zone d’environ 5 km est transmise.',
    NSLocalNetworkUsageDescription: 'Pour joindre un club dont le serveur est sur ce réseau.',
  },
};

// Expo's template and libraries ask for these. The app has no use for them.
const UNUSED_ON_ANDROID = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

// A build made for one club can open that club's web links.
const clubHost = process.env.EXPO_PUBLIC_SERVER_URL?.match(/^https:\/\/([^/:]+)\/?$/)?.[1];
const LINKED_PATHS = ['/app/items/', '/app/swaps/', '/app/delete-account'];

const config: ExpoConfig = {
  name: 'Puzzle Swap',
  slug: 'puzzle-swap',
  scheme: 'puzzleswap',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, fr: { ios: REASONS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: clubHost ? [`applinks:${clubHost}`] : undefined,
    infoPlist: { ...REASONS.en, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    // The cache holds private threads.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: PIECE, monochromeImage: PIECE, backgroundColor: BRAND },
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
    intentFilters: clubHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({
              scheme: 'https',
              host: clubHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    ['expo-splash-screen', { image: PIECE, imageWidth: 240, backgroundColor: BRAND }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

// Notifications are local, but their plugin always asks for Apple's push service.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
