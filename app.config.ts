import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'app.wayfellow';
const BRAND_COLOR = '#C93068';
const NAVY = '#16213E';

const CAMERA_PERMISSION =
  'Wayfellow uses the camera to photograph your ID and a selfie when you ask to be verified.';
const PHOTOS_PERMISSION =
  'Wayfellow uses only the photos that you choose for your profile, posts and messages.';
const LOCATION_PERMISSION =
  'Wayfellow uses your location to suggest the nearest city. Your position stays on your phone.';

const config: ExpoConfig = {
  name: 'Wayfellow',
  slug: 'wayfellow',
  scheme: 'wayfellow',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './app/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './app/assets/adaptive-icon.png', backgroundColor: NAVY },
    // A backup would copy the session and cached chats to another device.
    allowBackup: false,
    // Libraries and the native template declare these, but the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './app/assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './app/assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    // Android would mirror the English interface on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './app/assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-build-properties',
      // notifee ships its Android core as a Maven repository inside its npm package.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};

export default config;
