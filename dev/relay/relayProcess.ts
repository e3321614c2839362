import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { TEST_RELAY_KEY } from './testKey';

const ROOT = resolve(__dirname, '../..');
/** The same limit as in the `relay` and `relay:start` scripts; docs/relay.md gives the reason. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=1024';

/** Runs the production build into `outputDirectory`, and returns the bundle's path. */
export async function buildRelay(outputDirectory: string): Promise<string> {
  const bundle = resolve(outputDirectory, 'relay.cjs');
  const args = ['run', '-s', 'relay:build', '--', `--outfile=${bundle}`];
  await promisify(execFile)('npm', args, { cwd: ROOT });
  return bundle;
}

/** Starts a built relay in a child process, on a free loopback port unless `settings` has `PORT`. */
export async function spawnRelay(bundle: string, settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, [HEAP_LIMIT_FLAG, bundle], {
    env: { NODE_ENV: 'production', RELAY_KEY: TEST_RELAY_KEY, PORT: '0', ...settings },
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode as number | null);
  let output = '';

  const url = await new Promise<string>((resolveUrl, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const address = /listening on ([^"]+)"/.exec(output)?.[1];
        if (address) resolveUrl(address);
      });
    }
    exited.then((exitCode) => reject(new Error(`Exit code ${exitCode}: ${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
