import type { ExpoConfig } from 'expo/config';

const GROUND = '#0D1117';
const appId = process.env.ARENA_APP_ID ?? 'com.example.arena';
const buildNumber = process.env.ARENA_BUILD_NUMBER ?? '1';
const cameraPermission =
  'Arena uses the camera for Photo Wall selfies and to scan collection codes, and its torch in the lightshow.';
const calendarPermission = 'Arena adds the events that you choose to your calendar.';

const config: ExpoConfig = {
  name: 'Arena',
  slug: 'arena',
  scheme: 'arena',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'en-GB',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GROUND,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Libraries ask for these, for abilities that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/icon.png', themeColor: GROUND },
  experiments: { baseUrl: '/app' },
  extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GROUND }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Arena uses a photo that you pick for the Photo Wall.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission,
        writeOnlyCalendarPermission: calendarPermission,
        remindersPermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      // notifee ships its Android library inside its package. The path starts from android/app.
      { android: { extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};

export default config;
