// Checks what a release of the phone app contains: its bundles and its native configuration.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import type { ExpoConfig } from 'expo/config';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const RELEASE_ENVIRONMENT = { ...process.env, OBLO_API_URL: 'https://oblo.example.com' };
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

type Metadata = { fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { ext: string }[] }> };
type Permission = { $: { 'android:name': string; 'tools:node'?: string } };
type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': Permission[] } } };
      ios: { entitlements: object; infoPlist: Record<string, unknown> };
    };
  };
};

function runExpo(...args: string[]): string {
  return execFileSync('expo', args, { cwd: MOBILE_DIRECTORY, env: RELEASE_ENVIRONMENT, encoding: 'utf8' });
}

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
}

function readMetadata(platform: 'ios' | 'android') {
  return (JSON.parse(readOutput('metadata.json').toString()) as Metadata).fileMetadata[platform];
}

describe('bundles', () => {
  before(() =>
    runExpo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY),
  );

  for (const platform of ['ios', 'android'] as const) {
    const readBundle = () => readOutput(readMetadata(platform).bundle);

    test(`${platform} is Hermes bytecode`, () => {
      assert.equal(readBundle().readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test(`${platform} is under ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const byteCount = readBundle().length;
      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount < MAX_BUNDLE_BYTES, `the bundle has ${byteCount} bytes`);
    });

    test(`${platform} has two fonts, one for icons and one for titles`, () => {
      assert.equal(readMetadata(platform).assets.filter((asset) => asset.ext === 'ttf').length, 2);
    });

    test(`${platform} has no module from dev/, a test or react-native-web`, () => {
      const sourceMap = readOutput(`${readMetadata(platform).bundle}.map`).toString();
      const { sources } = JSON.parse(sourceMap) as { sources: string[] };
      assert.ok(sources.includes('/mobile/src/App.tsx'), 'source paths start at the repository root');
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|mobile\/test)\/|\.test\.tsx?$|\/react-native-web\//.test(source)),
        [],
      );
    });

    test(`${platform} has no test login or dev route`, () => {
      const markers = ['tenant@example.com', 'neighbour@example.com', 'manager@example.com', '/dev/mail'];
      assert.deepEqual(
        markers.filter((marker) => readBundle().includes(marker)),
        [],
      );
    });
  }
});

describe('native configuration', () => {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json')) as IntrospectedConfig;
  const { android, ios } = config._internal.modResults;

  function listPermissions(isBlocked: boolean) {
    return android.manifest.manifest['uses-permission']
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('Android declares only the permissions that a feature uses', () => {
    assert.deepEqual(listPermissions(false), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test('Android removes the camera, microphone and storage permissions of libraries', () => {
    const expectedNames = ['CAMERA', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE'];
    assert.deepEqual(
      listPermissions(true).filter((name) => expectedNames.includes(name)),
      expectedNames,
    );
  });

  test('iOS has only the push and time-sensitive entitlements', () => {
    assert.deepEqual(Object.keys(ios.entitlements).sort(), [
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('iOS asks only for photos, and for the local network in a development build', () => {
    // A build phase of expo-dev-launcher removes its local network key from a release.
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('the photo usage text exists in four languages', () => {
    const locales = config.locales as Record<string, { ios: { NSPhotoLibraryUsageDescription: string } }>;
    assert.deepEqual(Object.keys(locales), ['de', 'fr', 'it', 'en']);
    assert.equal(
      new Set(Object.values(locales).map((locale) => locale.ios.NSPhotoLibraryUsageDescription)).size,
      4,
    );
  });

  test('the app receives OBLO_API_URL', () => {
    assert.equal(config.extra?.apiUrl, RELEASE_ENVIRONMENT.OBLO_API_URL);
  });

  for (const apiUrl of [undefined, 'http://oblo.example.com']) {
    test(`a release build fails when OBLO_API_URL is ${apiUrl}`, () => {
      const { status, stderr } = spawnSync('expo', ['export', '-p', 'ios'], {
        cwd: MOBILE_DIRECTORY,
        env: { ...process.env, OBLO_API_URL: apiUrl },
        encoding: 'utf8',
      });
      assert.equal(status, 1);
      assert.match(stderr, /A release build needs OBLO_API_URL/);
    });
  }
});
