import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.petrolpay';
const LIME = '#C8F000';

const config: ExpoConfig = {
  name: 'Petrol Pay',
  slug: 'petrol-pay',
  version: '0.1.0',
  scheme: 'petrolpay',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: LIME,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: LIME }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds nearby stations and shows that you are at the pump.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID confirms each payment.' }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
    'expo-secure-store',
    'expo-web-browser',
    './plugins/with-android-auto',
    './plugins/with-storage-room',
  ],
  // The web build shares its origin with the API, whose routes sit at the root.
  experiments: { reactCompiler: true, baseUrl: '/app' },
};

export default config;
