import type { ExpoConfig } from 'expo/config';

import englishMessages from './locales/en/native.json';
import packageManifest from './package.json';

const APPLICATION_ID = 'app.weekleaf';
/** The first gradient stops of the default palette. */
const BACKGROUND_COLORS = { light: '#CFC8FB', dark: '#07061A' };

const usageDescriptions = englishMessages.ios;
/** Code signing fails with this entitlement unless Apple has granted it to the team. */
const accessesContactNotes = process.env.WEEKLEAF_CONTACT_NOTES === '1';

const config: ExpoConfig = {
  name: 'Weekleaf',
  slug: 'weekleaf',
  description: packageManifest.description,
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  // A runtime lock can only select among the declared orientations: see lockOrientation.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/en/native.json', de: './locales/de/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad ignores the orientation lock of an app that supports Split View.
    requireFullScreen: true,
    accessesContactNotes,
    // SDK 57 skips its own plugin for accessesContactNotes when expo-contacts is installed.
    entitlements: accessesContactNotes ? { 'com.apple.developer.contacts.notes': true } : {},
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
    ],
    // Expo's template, expo-contacts, expo-file-system and expo-network declare these.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: usageDescriptions.NSCalendarsUsageDescription,
        // Never requested, but expo-calendar can crash at launch without the reminders keys.
        remindersPermission: usageDescriptions.NSRemindersUsageDescription,
      },
    ],
    ['expo-contacts', { contactsPermission: usageDescriptions.NSContactsUsageDescription }],
    // Both languages read left to right, so the layout must not mirror in other system languages.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        // Android clips the image to a circle of 192 dp.
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    // 2,000 notes of 10,000 characters take up to 60 MB in UTF-8.
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
  ],
};

export default config;
