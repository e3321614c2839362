import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { DIGIT_FONT } from '../../src/theme/tokens';
import { expo, REPO } from './expo';

/** Every permission that the app may hold, with its use. */
const ANDROID_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: 'fixes after the system has restarted the app',
  ACCESS_COARSE_LOCATION: 'asked for with the precise one',
  ACCESS_FINE_LOCATION: 'fixes',
  ACCESS_NETWORK_STATE: 'the Offline badge',
  CAMERA: 'the pairing QR code',
  FOREGROUND_SERVICE: 'running with the screen off',
  FOREGROUND_SERVICE_LOCATION: 'fixes with the screen off',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'the siren with the screen off',
  FOREGROUND_SERVICE_SPECIAL_USE: 'timers with the screen off',
  INTERNET: 'the chart and the relay',
  MODIFY_AUDIO_SETTINGS: 'raising the volume for the siren',
  POST_NOTIFICATIONS: 'alarms and the MOB button',
  RECEIVE_BOOT_COMPLETED: 'the location task’s persisted jobs',
  SCHEDULE_EXACT_ALARM: 'the notification that a dead watch leaves behind',
  VIBRATE: 'alarms and MOB',
  WAKE_LOCK: 'timers with the screen off',
};

const IOS_USAGES = [
  'Camera',
  'LocationAlways',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'Motion',
];

const found = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
const sounds = () =>
  readdirSync(join(REPO, 'assets/sounds')).filter((name) => name.endsWith('.wav'));

/** The manifests that Gradle would merge into the app's. */
function libraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync(join(REPO, 'package-lock.json'), 'utf8')) as {
    packages: object;
  };
  return Object.keys(packages)
    .map((folder) => join(REPO, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

function checkAndroid(android: string): void {
  const main = join(android, 'app/src/main');
  const manifest = readFileSync(join(main, 'AndroidManifest.xml'), 'utf8');
  const merged = [manifest, ...libraryManifests()].join('');
  const removed = found(manifest, /\.permission\.(\w+)"[^>]*tools:node="remove"/g);
  const held = found(merged, /<uses-permission[^>]*\.permission\.(\w+)"/g).filter(
    (name) => !removed.includes(name),
  );
  assert.deepEqual([...new Set(held)], Object.keys(ANDROID_PERMISSIONS));

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    manifest,
    /RNBackgroundActionsTask"[^>]*foregroundServiceType="specialUse">\s*<property[^>]*SPECIAL_USE_FGS_SUBTYPE/,
  );
  assert.match(merged, /LocationTaskService"[^>]*foregroundServiceType="location"/);
  assert.match(
    readFileSync(join(android, 'gradle.properties'), 'utf8'),
    /@notifee\/react-native\/android\/libs/,
  );
  assert.match(
    readFileSync(join(main, 'java/app/lubberline/MainApplication.kt'), 'utf8'),
    new RegExp(`"${DIGIT_FONT}"`),
  );
  const resources = [
    ...sounds().map((name) => `raw/${name}`),
    'drawable/notification_icon.xml',
    'mipmap-anydpi-v26/ic_launcher.xml',
    'drawable-xxhdpi/splashscreen_logo.png',
  ];
  for (const resource of resources)
    assert(existsSync(join(main, 'res', resource)), `${resource} is missing`);
}

function checkIos(ios: string): void {
  const read = (path: string) => readFileSync(join(ios, path), 'utf8');
  const plist = read('Lubberline/Info.plist');
  const [modes = ''] = found(plist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(found(modes, /<string>(\w+)/g), ['audio', 'location']);
  assert.deepEqual(found(plist, /NS(\w+)UsageDescription/g), IOS_USAGES);
  assert.deepEqual(
    found(plist, /NS(\w+)UsageDescription<\/key>\s*<string>Lubberline /g),
    IOS_USAGES,
  );
  assert.deepEqual(found(plist, /<string>(\w+)\.ttf/g), [
    'JetBrainsMono_700Bold',
    'MaterialDesignIcons',
  ]);
  assert.deepEqual(found(read('Lubberline/Lubberline.entitlements'), /<key>(.*)<\/key>/g), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  assert.match(read('Lubberline/Images.xcassets/AppIcon.appiconset/Contents.json'), /"filename"/);
  const project = read('Lubberline.xcodeproj/project.pbxproj');
  for (const sound of sounds())
    assert(project.includes(`${sound} in Resources`), `${sound} is missing`);
}

/** Runs the config plugins on Expo's project template, which takes no phone SDK, and reads the result. */
export function checkProjects(folder: string): void {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(REPO, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(REPO, 'node_modules'), join(folder, 'node_modules'), 'junction');
  expo(folder, 'prebuild', '--no-install');
  checkAndroid(join(folder, 'android'));
  checkIos(join(folder, 'ios'));
}
