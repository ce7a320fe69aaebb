import { readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryCopy, runExpo } from './commands';
import { REPOSITORY_ROOT } from '../../dev/launcher/emulatorProject';

const directory = createTemporaryCopy(['package.json', 'app.config.ts', 'assets', 'domain']);

beforeAll(() => {
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(directory, ['prebuild', '--no-install']);
});

describe('iOS', () => {
  function readPlist(fileName = 'Info.plist') {
    return plist.parse(readFileSync(path.join(directory, 'ios/Nearly', fileName), 'utf8'));
  }

  test('has its own purpose string for each protected API that it links, and no other', () => {
    // expo-dev-client adds the local network string and strips it from release builds.
    const { NSLocalNetworkUsageDescription: _developmentOnly, ...entries } = readPlist();
    const ownText = expect.stringMatching(/^Nearly /);

    expect(
      Object.fromEntries(
        Object.entries(entries).filter(([key]) => key.endsWith('UsageDescription')),
      ),
    ).toEqual({
      NSContactsUsageDescription: ownText,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
    });
  });

  test('runs in the background only for location and pushes', () => {
    expect(readPlist().UIBackgroundModes).toEqual(['location', 'remote-notification']);
  });

  test('allows no cleartext traffic', () => {
    expect(readPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('claims the link domain', () => {
    expect(readPlist('Nearly.entitlements')['com.apple.developer.associated-domains']).toEqual([
      'applinks:nearly.example',
    ]);
  });
});

describe('Android', () => {
  function readManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
  }

  async function listPermissions(mergeRule?: 'remove') {
    return (await readManifest()).manifest['uses-permission']
      ?.filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  }

  test('requests only the permissions that the app uses', async () => {
    expect(await listPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('removes the unused permissions that libraries add', async () => {
    expect(await listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:usesCleartextTraffic', undefined],
  ])('%s is %s', async (name, expected) => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest()).$[name]).toBe(
      expected,
    );
  });

  test('claims invite links', async () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest())[
      'intent-filter'
    ];

    expect(filters?.find((filter) => filter.$?.['android:autoVerify'])?.data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'nearly.example',
          'android:pathPrefix': '/invite/',
        },
      },
    ]);
  });
});
