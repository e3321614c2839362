import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';

export const DEV_ROOT = resolve(__dirname, '..');

/** Runs Expo's command line with no network and no telemetry. */
export const runExpo = (args: string[], stdio: StdioOptions, env = {}) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo downloads its debugger and announces Metro to the local network.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });

/** Makes a production web export of an Expo project root, and returns its output directory. */
export async function exportWeb(root = DEV_ROOT): Promise<string> {
  const exporter = runExpo(
    ['export', '--platform', 'web', '--source-maps=true', root],
    ['ignore', 'ignore', 'inherit'],
    { NODE_ENV: 'production' },
  );
  const [status] = await once(exporter, 'exit');
  if (status !== 0) throw new Error(`The web export of ${root} failed.`);
  return join(root, 'dist');
}
