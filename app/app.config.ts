import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'ca.miningclaimsmap.app';
const BRAND_COLOR = '#1E4D3F';

/** Sent to the app's own server, linked to the account, and never used for tracking. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];

/** Apple's required-reason APIs: the app's own settings, its own files' dates, elapsed time, and free space before a download. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

function getAssetPath(fileName: string): string {
  // Absolute, because the development build extends this file from another directory.
  return `${__dirname}/assets/${fileName}`;
}

export const baseConfig: ExpoConfig = {
  name: 'Mining Claims Map',
  slug: 'mining-claims-map',
  version: '1.0.0',
  scheme: 'miningclaims',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS'],
    // expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-iap',
    'expo-sqlite',
    [
      'expo-calendar',
      {
        calendarPermission: 'Put the due dates of the claims you watch in your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos for your field notes and receipts.',
        photosPermission: 'Add photos to your field notes and receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Show where you are on the map, and whose ground you are standing on.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

/**
 * Prebuild applies the plugin of `expo-dev-client` whenever the package can be resolved, which it
 * can throughout this workspace. Marking it as applied keeps its permissions out of a store build.
 */
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

export default { ...baseConfig, plugins: [...(baseConfig.plugins ?? []), withoutDevClient] };
