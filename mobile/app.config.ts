import type { ExpoConfig } from 'expo/config';
import palette from './constants/palette.json';

const APPLICATION_ID = 'com.lotline.crm';
const LINK_SCHEMES = ['tel', 'sms', 'mailto'];

if (!/^https?:\/\/[^\s/]+/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL to the address of your Lotline server, such as https://crm.example.com',
  );
}

const config: ExpoConfig = {
  name: 'Lotline',
  slug: 'lotline',
  version: '1.0.0',
  scheme: 'lotline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: palette.colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: LINK_SCHEMES,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Lotline connects to your company’s server when it is on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would bring company data and an outdated queue to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: palette.colors.accent,
    },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.WAKE_LOCK',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: palette.colors.accent },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Lotline uses the camera so you can photograph properties and attach the photos to an account.',
        photosPermission:
          'Lotline opens your photo library so you can attach photos to an account or jobsite.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['./plugins/withAndroidLinkQueries.cjs', LINK_SCHEMES],
    ['./plugins/withAndroidStorageLimit.cjs', { megabytes: 1024 }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
