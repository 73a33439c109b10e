import type { ExpoConfig } from 'expo/config';

const GROUND = '#0D1117';
const appId = process.env.ARENA_APP_ID ?? 'com.example.arena';
const cameraPermission = 'Arena uses the camera for Photo Wall selfies and to scan collection codes.';

const config: ExpoConfig = {
  name: 'Arena',
  slug: 'arena',
  scheme: 'arena',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: { bundleIdentifier: appId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GROUND },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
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
        writeOnlyCalendarPermission: 'Arena adds the events that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    [
      'expo-build-properties',
      // notifee ships its Android library inside its package. The path starts from android/app.
      { android: { extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};

export default config;
