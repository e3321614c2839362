import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findCaptures } from './captures';

const PASSWORD = 'test-keystore-password';
const APPLE_TEAM_ID = 'TEST123456';

/** Prebuild only checks that the keystore exists, so it is an empty file. */
export function createSigningSettings(projectDirectory: string): Record<string, string> {
  const keystorePath = join(projectDirectory, 'upload.keystore');
  writeFileSync(keystorePath, '');
  return {
    ANDROID_KEYSTORE_PATH: keystorePath,
    ANDROID_KEYSTORE_PASSWORD: PASSWORD,
    ANDROID_KEY_ALIAS: 'upload',
    APPLE_TEAM_ID,
  };
}

function checkNoPassword(directory: string): void {
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    assert(!entry.isFile() || !readFileSync(path).includes(PASSWORD), `${path} holds the password`);
  }
}

/** Checks projects that were generated with `createSigningSettings`, after `previousBuildNumber`. */
export function checkSigning(projectDirectory: string, previousBuildNumber: number): void {
  const readProjectFile = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');
  const gradle = readProjectFile('android/app/build.gradle');
  const plist = readProjectFile('ios/Lubberline/Info.plist');

  const [versionCode] = findCaptures(gradle, /versionCode (\d+)/g);
  assert.deepEqual(findCaptures(plist, /CFBundleVersion<\/key>\s*<string>(\d+)/g), [versionCode]);
  assert(
    Number(versionCode) > previousBuildNumber,
    `versionCode=${versionCode} is not above previousBuildNumber=${previousBuildNumber}`,
  );

  // The last assignment wins over the template's debug key.
  assert.equal(gradle.match(/signingConfig \S+/g)?.at(-1), 'signingConfig signingConfigs.upload');
  checkNoPassword(join(projectDirectory, 'android'));

  const xcodeProject = readProjectFile('ios/Lubberline.xcodeproj/project.pbxproj');
  assert.deepEqual(findCaptures(xcodeProject, /DEVELOPMENT_TEAM = "?(\w+)/g), [APPLE_TEAM_ID]);
}
