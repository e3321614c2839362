import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findCaptures } from './captures';
import { checkIosLocales } from './locales';

/** Each is the middle of an `NS…UsageDescription` key. */
const EXPECTED_USAGE_KEYS = [
  'Camera',
  'LocationAlways',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'Motion',
  'PhotoLibraryAdd',
];

function checkInfoPlist(plist: string): void {
  const [backgroundModes = ''] = findCaptures(plist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(findCaptures(backgroundModes, /<string>(\w+)/g), ['audio', 'location']);

  assert.deepEqual(findCaptures(plist, /NS(\w+)UsageDescription/g), EXPECTED_USAGE_KEYS);
  // The libraries' default descriptions start with "Allow $(PRODUCT_NAME)".
  assert.deepEqual(
    findCaptures(plist, /NS(\w+)UsageDescription<\/key>\s*<string>Lubberline /g),
    EXPECTED_USAGE_KEYS,
  );

  assert.deepEqual(findCaptures(plist, /<string>(\w+)\.ttf/g), [
    'MaterialDesignIcons',
    'RobotoCondensed_700Bold',
  ]);
  assert.match(plist, /<key>UIApplicationSceneManifest<\/key>/);
}

function checkOpenWith(plist: string): void {
  const expectedTypes = ['app.lubberline.backup', 'com.topografix.gpx'];
  const findValues = (key: string) =>
    findCaptures(plist, new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*?)<`, 'g'));
  assert.deepEqual(findValues('LSItemContentTypes'), expectedTypes);
  assert.deepEqual(findValues('UTTypeIdentifier'), expectedTypes);
  assert.deepEqual(findValues('public.filename-extension'), ['gpx', 'lubberline']);
  // The app reads a copy in its inbox, and keeps its own files out of the Files app.
  assert.match(plist, /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
  assert.doesNotMatch(plist, /UIFileSharingEnabled/);
}

export function checkIosProject(iosDirectory: string, soundFiles: string[]): void {
  const readProjectFile = (path: string) => readFileSync(join(iosDirectory, path), 'utf8');

  const plist = readProjectFile('Lubberline/Info.plist');
  checkInfoPlist(plist);
  checkOpenWith(plist);
  checkIosLocales(readProjectFile);

  const entitlements = readProjectFile('Lubberline/Lubberline.entitlements');
  assert.deepEqual(findCaptures(entitlements, /<key>(.*)<\/key>/g), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);

  const appIcon = readProjectFile('Lubberline/Images.xcassets/AppIcon.appiconset/Contents.json');
  assert.match(appIcon, /"filename"/);

  const xcodeProject = readProjectFile('Lubberline.xcodeproj/project.pbxproj');
  assert.deepEqual(findCaptures(xcodeProject, /(\w+\.wav) in Resources/g), [...soundFiles].sort());
}
