import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.courtjot';
const PAGE_COLORS = { light: '#F5F0E8', dark: '#0E1729' };
const ACCENT_COLORS = { light: '#146C43', dark: '#3DDC84' };

// The reasons that React Native and the Expo modules declare in their own manifests.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'OtherUserContent', 'CrashData'];

const config: ExpoConfig = {
  name: 'Courtjot',
  slug: 'courtjot',
  scheme: 'courtjot',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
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
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLORS.dark,
    },
    // Android's automatic backup would copy the notes and the sign-in token to Google Drive.
    allowBackup: false,
    // Requested by Expo's template and modules for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: PAGE_COLORS.light,
        dark: { backgroundColor: PAGE_COLORS.dark },
      },
    ],
    // The app is in English, but Android would mirror it on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    ['./plugins/with-accent-color.ts', ACCENT_COLORS],
    './plugins/with-documents-backup-exclusion.ts',
    './plugins/with-storage-limit.ts',
  ],
  experiments: { typedRoutes: true },
};

export default config;
