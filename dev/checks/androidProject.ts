import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DIGIT_FONT } from '../../src/theme/digitFont';
import { findCaptures } from './captures';
import { REPO } from './expo';
import { checkAndroidLocales } from './locales';

/**
 * Every permission that the source manifests may declare, with its use. Gradle also merges the
 * manifests of binary dependencies, which this check cannot read: see docs/release.md.
 */
const EXPECTED_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: 'fixes after the system has restarted the app',
  ACCESS_COARSE_LOCATION: 'must be requested together with ACCESS_FINE_LOCATION',
  ACCESS_FINE_LOCATION: 'fixes',
  ACCESS_NETWORK_STATE: 'the Offline badge',
  ACCESS_WIFI_STATE: 'NetInfo; not blocked, because the closed-source Mapbox SDK may also need it',
  CAMERA: 'the pairing QR code',
  FOREGROUND_SERVICE: 'running with the screen off',
  FOREGROUND_SERVICE_LOCATION: 'fixes with the screen off',
  FOREGROUND_SERVICE_SPECIAL_USE: 'timers with the screen off',
  INTERNET: 'the chart and the relay',
  MODIFY_AUDIO_SETTINGS: 'raising the volume for the siren',
  POST_NOTIFICATIONS: 'alarms and the MOB button',
  RECEIVE_BOOT_COMPLETED: 'the location task’s persisted jobs',
  SCHEDULE_EXACT_ALARM: 'the "watch stopped" notification',
  VIBRATE: 'alarms and MOB',
  WAKE_LOCK: 'timers with the screen off',
};

const ALARM_CHANNEL_IDS = ['siren_dragging', 'siren_link_lost', 'siren_no_fix'];

/** Reads the source manifests that Gradle would merge into the app's. */
function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync(join(REPO, 'package-lock.json'), 'utf8')) as {
    packages: object;
  };
  return Object.keys(packages)
    .map((packageDirectory) => join(REPO, packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

function checkManifest(appManifest: string): void {
  const allManifests = [appManifest, ...readLibraryManifests()].join('');
  const declared = findCaptures(allManifests, /<uses-permission[^>]*\.permission\.(\w+)"/g);
  const removed = findCaptures(appManifest, /\.permission\.(\w+)"[^>]*tools:node="remove"/g);
  assert.deepEqual(
    declared.filter((name) => !removed.includes(name)),
    Object.keys(EXPECTED_PERMISSIONS),
  );

  assert.deepEqual(findCaptures(allManifests, /foregroundServiceType="(.*?)"/g), [
    'location',
    'specialUse',
  ]);
  assert.match(allManifests, /LocationTaskService"[^>]*foregroundServiceType="location"/);
  assert.match(
    appManifest,
    /RNBackgroundActionsTask"[^>]*foregroundServiceType="specialUse">\s*<property[^>]*SPECIAL_USE_FGS_SUBTYPE/,
  );
  assert.match(appManifest, /android:allowBackup="false"/);

  assert.deepEqual(
    findCaptures(appManifest, /datatransport\.runtime[\w.]*\.(\w+)" tools:node="remove"/g),
    [
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ],
  );
}

/** "Open with" must reach the one running activity, and only with a content URI. */
function checkOpenWith(appManifest: string): void {
  const filters = findCaptures(appManifest, /<intent-filter[^>]*>(.*?)<\/intent-filter>/gs).filter(
    (filter) => filter.includes('android:mimeType'),
  );
  assert.equal(
    filters.length,
    1,
    `Expected 1 intent filter with MIME types, got ${filters.length}`,
  );
  const [filter = ''] = filters;
  assert.deepEqual(findCaptures(filter, /android\.intent\.([\w.]+)/g), [
    'action.VIEW',
    'category.DEFAULT',
  ]);
  assert.deepEqual(findCaptures(filter, /android:scheme="(.*?)"/g), ['content']);
  assert.deepEqual(findCaptures(filter, /android:mimeType="(.*?)"/g), [
    'application/gpx',
    'application/gpx+xml',
    'application/octet-stream',
    'application/xml',
    'text/xml',
  ]);
  assert.match(appManifest, /\.MainActivity"[^>]*android:launchMode="singleTask"/);
}

/** The old URL must be dropped before `super.onCreate`, where Expo's modules read it. */
function checkLaunchIntent(activity: string): void {
  assert.match(
    activity,
    /onCreate\(savedInstanceState.*intent\.setData\(null\).*super\.onCreate\(/s,
  );
  assert.equal(activity.match(/override fun onNewIntent/g)?.length, 1);
}

/** Without a compiler, checks the Kotlin's position and length, and the resources that it names. */
function checkAlarmChannels(application: string, strings: string, soundFiles: string[]): void {
  const [kotlin = ''] = findCaptures(
    application,
    /super\.onCreate\(\).*(\/\/ @generated begin alarm-channels.*@generated end alarm-channels).*loadReactNative\(/gs,
  );
  assert.match(kotlin, /setUsage\(android\.media\.AudioAttributes\.USAGE_ALARM\)/);
  const lineCount = kotlin.split('\n').length;
  assert(lineCount < 30, `The generated Kotlin has lineCount=${lineCount}, expected under 30`);

  assert.deepEqual(findCaptures(kotlin, /createAlarmChannel\("(\w+)"/g), ALARM_CHANNEL_IDS);
  assert.deepEqual(findCaptures(kotlin, /R\.string\.(\w+)/g), ALARM_CHANNEL_IDS);
  assert.deepEqual(findCaptures(strings, /<string name="(siren_\w+)">/g), ALARM_CHANNEL_IDS);
  for (const sound of findCaptures(kotlin, /R\.string\.\w+, "(\w+)"/g)) {
    assert(soundFiles.includes(`${sound}.wav`), `The channel sound ${sound}.wav does not exist`);
  }
}

export function checkAndroidProject(androidDirectory: string, soundFiles: string[]): void {
  const readProjectFile = (path: string) => readFileSync(join(androidDirectory, path), 'utf8');
  const assertExists = (path: string) =>
    assert(existsSync(join(androidDirectory, path)), `android/${path} does not exist`);

  const appManifest = readProjectFile('app/src/main/AndroidManifest.xml');
  checkManifest(appManifest);
  checkOpenWith(appManifest);
  checkLaunchIntent(readProjectFile('app/src/main/java/app/lubberline/MainActivity.kt'));
  checkAndroidLocales(readProjectFile);

  // Gradle resolves a relative repository URL against the app module.
  const [mavenUrl] = findCaptures(
    readProjectFile('gradle.properties'),
    /extraMavenRepos=.*"url":"(.*?)"/g,
  );
  assertExists(`app/${mavenUrl}/app/notifee/core/maven-metadata.xml`);

  const application = readProjectFile('app/src/main/java/app/lubberline/MainApplication.kt');
  assert.deepEqual(findCaptures(application, /addCustomFont\(this, "(.*?)"/g), [DIGIT_FONT]);
  checkAlarmChannels(
    application,
    readProjectFile('app/src/main/res/values/strings.xml'),
    soundFiles,
  );

  const resources = [
    ...soundFiles.map((name) => `raw/${name}`),
    'drawable-xxxhdpi/notification_icon.png',
    'mipmap-anydpi-v26/ic_launcher.xml',
    'drawable-xxhdpi/splashscreen_logo.png',
  ];
  for (const resource of resources) assertExists(`app/src/main/res/${resource}`);
}
