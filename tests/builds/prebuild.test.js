import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'badminton-prebuild-'));
const read = (file) => readFileSync(path.join(folder, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

beforeAll(() => {
  for (const item of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(item, path.join(folder, item), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: folder,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
});

afterAll(() => rmSync(folder, { recursive: true }));

test('Android asks only for the permissions that the app uses, and has no cloud backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(found(manifest, /android\.permission\.(\w+)"(?! tools:node="remove")/g)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS asks only to add photos, turns to landscape, and keeps the records out of iCloud', () => {
  const plist = read('ios/BadmintonMatchTracker/Info.plist');
  expect(found(plist, /<key>(\w+UsageDescription)</g)).toEqual(['NSPhotoLibraryAddUsageDescription']);
  expect(plist).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(read('ios/BadmintonMatchTracker/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});
