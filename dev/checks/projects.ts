import assert from 'node:assert/strict';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { checkAndroidProject } from './androidProject';
import { REPO, runExpo } from './expo';
import { checkIosProject } from './iosProject';
import { checkSigning, createSigningSettings } from './signing';

interface IntrospectedConfig {
  android: { versionCode: number };
  ios: { entitlements: object };
}

function introspectConfig(projectDirectory: string, settings: Record<string, string>) {
  const output = runExpo(projectDirectory, ['config', '--type', 'introspect', '--json'], settings);
  return JSON.parse(output) as IntrospectedConfig;
}

function checkCriticalAlerts({ ios }: IntrospectedConfig): void {
  assert.deepEqual(ios.entitlements, {
    'com.apple.developer.usernotifications.critical-alerts': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
}

/** Runs the config plugins on Expo's project template, which takes no phone SDK, and reads the result. */
export function checkProjects(projectDirectory: string): void {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(REPO, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(REPO, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  const earlierConfig = introspectConfig(projectDirectory, { IOS_CRITICAL_ALERTS: 'true' });
  checkCriticalAlerts(earlierConfig);
  runExpo(projectDirectory, ['prebuild', '--no-install'], createSigningSettings(projectDirectory));
  checkSigning(projectDirectory, earlierConfig.android.versionCode);

  const soundFiles = readdirSync(join(REPO, 'assets/sounds')).filter((name) =>
    name.endsWith('.wav'),
  );
  checkAndroidProject(join(projectDirectory, 'android'), soundFiles);
  checkIosProject(join(projectDirectory, 'ios'), soundFiles);
}
