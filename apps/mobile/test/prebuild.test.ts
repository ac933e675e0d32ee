import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '..');
const MODULES = join(APP, '../../node_modules');
const CONFIG = ['package.json', 'app.config.js', 'react-native.config.js', 'firebase-files.js', 'assets/icons'];

const DUMMY_FIREBASE_FILES = {
  'google-services.json': '{"project_info":{"project_id":"dummy"},"client":[]}',
  'GoogleService-Info.plist': '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict></dict></plist>',
};

let copy: string;

beforeEach(() => {
  copy = mkdtempSync(join(tmpdir(), 'shot-analysis-prebuild-'));
  for (const path of CONFIG) cpSync(join(APP, path), join(copy, path), { recursive: true });
  symlinkSync(MODULES, join(copy, 'node_modules'));
});

afterEach(() => rmSync(copy, { recursive: true, force: true }));

function run(tool: string, args: string[], serverAddress = '') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  Object.assign(env, { EXPO_PUBLIC_API_URL: serverAddress });
  return execFileSync(join(MODULES, '.bin', tool), args, { cwd: copy, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Writes both native projects from Expo's own template, which needs no SDK. */
const prebuild = (serverAddress: string) => run('expo', ['prebuild', '--no-install'], serverAddress);
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

function linkedFirebasePackages(platform: string) {
  const config = JSON.parse(run('expo-modules-autolinking', ['react-native-config', '--json', '--platform', platform]));
  expect(config.dependencies).toHaveProperty(['react-native-compressor']);
  return Object.keys(config.dependencies).filter((name) => name.includes('firebase'));
}

test('without Firebase files, prebuild leaves Firebase out and allows a plain-HTTP server that was named', () => {
  prebuild('http://192.168.1.20:3000');

  expect(read('android/app/build.gradle')).not.toMatch(/google-services|crashlytics/);
  expect(read('ios/ShotAnalysis/AppDelegate.swift')).not.toContain('Firebase');
  expect([...linkedFirebasePackages('ios'), ...linkedFirebasePackages('android')]).toEqual([]);

  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="true"');
  for (const unused of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain(`${unused}" tools:node="remove"`);
  }
  const plist = read('ios/ShotAnalysis/Info.plist');
  expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  for (const use of ['Camera', 'PhotoLibrary', 'Microphone', 'LocalNetwork']) {
    expect(plist).toContain(`NS${use}UsageDescription`);
  }
  expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
});

test('with both Firebase files, prebuild sets up Crashlytics, and an HTTPS server allows no plain HTTP', () => {
  for (const [name, text] of Object.entries(DUMMY_FIREBASE_FILES)) writeFileSync(join(copy, name), text);
  prebuild('https://shots.example.com');

  expect(read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  expect(read('ios/ShotAnalysis/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  expect(read('ios/Podfile.properties.json')).toContain('"ios.useFrameworks": "static"');
  expect(linkedFirebasePackages('android')).toHaveLength(2);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="false"');
});

test('one Firebase file without the other is refused by name', () => {
  writeFileSync(join(copy, 'google-services.json'), DUMMY_FIREBASE_FILES['google-services.json']);
  expect(() => prebuild('')).toThrow('GoogleService-Info.plist is missing');
});
