import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { BRAND_COLORS } from './domain/brand';
import { APP_SCHEME, INVITE_PATH_PREFIX } from './domain/inviteLink';
import { ANDROID_CHANNEL_ID } from './domain/notification';
import { version } from './package.json';

// Expo loads these from .env; see .env.example.
const settings = {
  FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
  FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
  FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
  LINK_ORIGIN: process.env.LINK_ORIGIN,
};
const appId = process.env.APP_ID || 'app.nearly.mobile';
const linkHosts = settings.LINK_ORIGIN ? [new URL(settings.LINK_ORIGIN).host] : [];

const BACKGROUND_LOCATION_PURPOSE =
  'Nearly keeps your position and arrival time current for an active meeting, even with your phone in your pocket.';

const config: ExpoConfig = {
  name: 'Nearly',
  slug: 'nearly',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLORS.action,
  extra: { settings },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // `npm run ios` sets this: the development client reaches Metro without TLS.
        NSAllowsLocalNetworking: process.env.ALLOW_LOCAL_NETWORKING === 'true',
      },
    },
  },
  android: {
    package: appId,
    // A backup would hold the refresh token and cached positions.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLORS.primary,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: INVITE_PATH_PREFIX }],
    })),
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nearly shows your position and arrival time to people in a meeting you joined, and finds places near you.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        // expo-location links Core Motion, and App Store Connect rejects that without a string.
        motionUsagePermission: 'Nearly does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Nearly lists your contacts so you can invite them. Only the ones you choose leave your phone.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLORS.action,
        defaultChannel: ANDROID_CHANNEL_ID,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLORS.primary,
        dark: { backgroundColor: BRAND_COLORS.navy },
      },
    ],
    'expo-localization',
  ],
};

// expo-task-manager adds the `fetch` background mode, which Nearly does not use.
export default withInfoPlist(config, (modifiedConfig) => {
  modifiedConfig.modResults.UIBackgroundModes = ['location', 'remote-notification'];
  return modifiedConfig;
});
