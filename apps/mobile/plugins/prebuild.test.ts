import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const MODULE_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function runExpo(parameters, environment = {}) {
  return promisify(execFile)(process.execPath, [path.join(MODULE_DIRECTORY, 'expo/bin/cli'), ...parameters], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: undefined, ...environment },
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULE_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('requests only the camera, the network and billing', () => {
    expect(listMatches(readManifest(), /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the storage and push permissions of libraries, and keeps those of reminders', () => {
    const removedPermissions = listMatches(readManifest(), /\.permission\.(\w+)"[^>]*tools:node="remove"/g);
    expect(removedPermissions).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECEIVE']),
    );
    expect(removedPermissions).not.toContain('POST_NOTIFICATIONS');
    expect(removedPermissions).not.toContain('RECEIVE_BOOT_COMPLETED');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', (section) => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml').split(section)[1];
    expect(listMatches(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'database',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });
});

describe('iOS project', () => {
  test('explains the camera and the photo library, and asks for no microphone', () => {
    const infoPlist = readProjectFile('ios/GrassID/Info.plist');
    // A build phase of expo-dev-client removes the local network key from release builds.
    expect(listMatches(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
    expect(
      listMatches(infoPlist, /NS(\w+)UsageDescription<\/key>\s*<string>[^<]*sent to our server/g),
    ).toEqual(['Camera', 'PhotoLibrary']);
  });

  test('has no entitlement and no background mode', () => {
    expect(readProjectFile('ios/GrassID/GrassID.entitlements')).not.toContain('<key>');
    expect(readProjectFile('ios/GrassID/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('excludes the document directory from backup before the app starts', () => {
    expect(readProjectFile('ios/GrassID/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*URL\.documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('bundles a privacy manifest with the required-reason APIs and no tracking', () => {
    const manifest = readProjectFile('ios/GrassID/PrivacyInfo.xcprivacy');
    expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(listMatches(manifest, /NSPrivacyAccessedAPICategory(\w+)/g)).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
    expect(readProjectFile('ios/GrassID.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy');
  });
});

describe('EAS build', () => {
  test.each([undefined, 'http://lawn.example.com', 'https://'])(
    'the production profile rejects EXPO_PUBLIC_API_URL=%s',
    async (apiUrl) => {
      const environment = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: apiUrl };
      await expect(runExpo(['config'], environment)).rejects.toThrow(
        "requires EXPO_PUBLIC_API_URL to be the server's HTTPS address",
      );
    },
  );

  test.each([
    ['production', 'https://lawn.example.com'],
    ['development', undefined],
  ])('the %s profile accepts EXPO_PUBLIC_API_URL=%s', async (profile, apiUrl) => {
    const { stdout } = await runExpo(['config', '--json'], {
      EAS_BUILD_PROFILE: profile,
      EXPO_PUBLIC_API_URL: apiUrl,
    });
    expect(JSON.parse(stdout).name).toBe('Grass ID');
  });
});
