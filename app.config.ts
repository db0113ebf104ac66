import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'th.kilopost.app';
const NAVY = '#172033';
const RELEASE_SETTINGS = ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];

const NAMES = { en: 'Kilopost', th: 'หลักกิโล' };
const LOCATION_PERMISSION_TEXTS = {
  en: 'Kilopost uses your location to list road conditions near you. Your location stays on this phone.',
  th: 'หลักกิโลใช้ตำแหน่งของคุณเพื่อแสดงสภาพถนนที่อยู่ใกล้ ตำแหน่งของคุณจะอยู่ในเครื่องนี้เท่านั้น',
};

function assertReleaseSettings(): void {
  const missingNames = RELEASE_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0) throw new Error(`A release build needs ${missingNames.join(', ')}. See .env.example.`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https: URL in a release build, got ${apiUrl}`);
  }
}

function readBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d{0,8}$/.test(buildNumber))
    throw new Error(`BUILD_NUMBER must be a positive integer of at most 9 digits, got ${buildNumber}`);
  return Number(buildNumber);
}

function createLocale(language: 'en' | 'th'): Record<string, Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: NAMES[language],
      NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS[language],
    },
    android: { app_name: NAMES[language] },
  };
}

export default function createAppConfig(): ExpoConfig {
  // Expo sets NODE_ENV to production whenever it bundles for a release, from Gradle and Xcode too.
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease) assertReleaseSettings();
  const buildNumber = readBuildNumber();

  return {
    name: NAMES.en,
    slug: 'kilopost',
    scheme: 'kilopost',
    version,
    platforms: ['android', 'ios'],
    // Full-screen video unlocks rotation at run time.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: createLocale('en'), th: createLocale('th') },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: NAVY,
      },
      // Declared by the project template or by libraries, for features that the app does not use.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      ['expo-localization', { supportedLocales: Object.keys(NAMES) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: NAVY }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  };
}
