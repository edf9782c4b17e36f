import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { PALETTES } from '@/constants/palettes';
import germanMessages from '@/locales/de/native.json';
import englishMessages from '@/locales/en/native.json';
import packageManifest from '@/package.json';

const USED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'VIBRATE',
  'WRITE_CALENDAR',
];

function introspectConfig(contactNotesSetting: string) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        WEEKLEAF_CONTACT_NOTES: contactNotesSetting,
      },
    },
  );
  return JSON.parse(output);
}

/** The permissions that Gradle merges in from the manifests of installed packages. */
function readLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => manifestPath.startsWith('node_modules/') && existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name);
}

const config = introspectConfig('');
const { ios, android } = config._internal.modResults;

test('Android gets only the permissions that the app uses, including those of libraries', () => {
  const declarations = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const getName = (declaration) => declaration['android:name'];
  const blockedNames = declarations
    .filter((declaration) => declaration['tools:node'] === 'remove')
    .map(getName);
  const libraryNames = readLibraryPermissions();
  const mergedNames = [...new Set([...declarations.map(getName), ...libraryNames])].filter(
    (name) => !blockedNames.includes(name),
  );
  expect(libraryNames).toContain('android.permission.VIBRATE');
  expect(mergedNames.sort()).toEqual(USED_PERMISSIONS.map((name) => `android.permission.${name}`));
});

test('every iOS usage description has the app’s own text in both languages', () => {
  // expo-dev-client removes its local network description from release builds.
  const { NSLocalNetworkUsageDescription, ...releasePlist } = ios.infoPlist;
  const usageKeys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSContactsUsageDescription',
    'NSRemindersFullAccessUsageDescription',
    'NSRemindersUsageDescription',
  ]);
  for (const key of usageKeys) {
    expect(ios.infoPlist[key]).toBe(englishMessages.ios[key]);
    expect(germanMessages.ios[key]).toMatch(/^Weekleaf .* deine/);
  }
  expect(config.locales).toEqual({
    en: './locales/en/native.json',
    de: './locales/de/native.json',
  });
});

test('the declared orientations allow the runtime lock on phones and tablets', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UIRequiresFullScreen).toBe(true);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining(
      ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        (name) => `UIInterfaceOrientation${name}`,
      ),
    ),
  );
  const [mainActivity] = android.manifest.manifest.application[0].activity;
  expect(mainActivity.$['android:screenOrientation']).toBe('unspecified');
});

test('only WEEKLEAF_CONTACT_NOTES=1 adds the contact notes entitlement', () => {
  expect(ios.entitlements).toEqual({});
  expect(introspectConfig('1')._internal.modResults.ios.entitlements).toEqual({
    'com.apple.developer.contacts.notes': true,
  });
});

test('the size limit of AsyncStorage on Android is raised', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('the version comes from package.json', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageManifest.version);
});

test.each([
  ['light', 'colors'],
  ['dark', 'colorsNight'],
])('the %s splash screen has the background of the default palette', (colorScheme, fileKey) => {
  expect(android[fileKey].resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: PALETTES.lavender[colorScheme].backgroundGradient[0],
  });
});

test('every configured image exists', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
  expect(imagePaths.size).toBe(6);
  expect([...imagePaths].filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
