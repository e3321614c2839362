import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const REPO = join(__dirname, '../..');

/** Of the right form for a release, and good for nothing else. */
const OPERATOR_SETTINGS = {
  MAPBOX_TOKEN: 'pk.test',
  SEAMARK_TILESET: 'test.seamarks',
  RELAY_URL: 'https://relay.invalid',
  IOS_CRITICAL_ALERTS: 'false',
};

/** Runs Expo's command line on a release configuration, in which `settings` take precedence. */
export function runExpo(
  cwd: string,
  args: string[],
  settings: Record<string, string> = {},
): string {
  const env = {
    ...process.env,
    ...OPERATOR_SETTINGS,
    ...settings,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: 'true',
  };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    maxBuffer: 64e6,
  });
}
