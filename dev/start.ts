import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { readLog } from './logs/readLog';
import { urlOf } from './serve/addresses';
import { startBackends } from './serve/backends';
import { DEV_ROOT, runExpo } from './serve/expoCli';
import { findFreePorts } from './serve/freePorts';

const USAGE = `Usage: npm run dev [-- --log FILE]

  --log FILE  play a CSV log in place of the default scenario
  PORT        the app's port (8081); the relay and the tiles take the next two`;

function readRequestedPort(): number {
  const port = Number(process.env.PORT || 8081);
  if (Number.isInteger(port) && port >= 1024 && port <= 65_000) return port;
  throw new Error(`PORT is "${process.env.PORT}", not a whole number from 1024 to 65000.`);
}

async function validateLogPath(file: string): Promise<string> {
  // npm runs a script in the project's root, and notes where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  await readFile(path, 'utf8')
    .then(readLog)
    .catch((error: Error) => {
      throw new Error(`Cannot play ${file}. ${error.message}`);
    });
  return path;
}

async function printUrlsWhenReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(250);
  console.log(`
  Lubberline       ${url}
  A second device  ${url}/?device=second

  The first load bundles the app. Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { log: { type: 'string' }, help: { type: 'boolean' } } });
  if (values.help) return console.log(USAGE);
  const log = values.log === undefined ? '' : await validateLogPath(values.log);
  const requestedPort = readRequestedPort();
  const ports = await findFreePorts(requestedPort);
  if (ports.app !== requestedPort) {
    console.log(
      `Port ${requestedPort} or one of the next two is busy, so the app takes ${ports.app}.`,
    );
  }

  const stopBackends = await startBackends(ports);
  const metro = runExpo(
    ['start', '--localhost', '--port', String(ports.app), DEV_ROOT],
    // Without a terminal of its own, Expo offers no phone that this web-only root cannot serve.
    ['ignore', 'pipe', 'inherit'],
    { LUBBERLINE_LOG: log },
  );
  metro.stdout?.pipe(process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(signal, () => metro.kill());
  void printUrlsWhenReady(urlOf(ports.app));

  const [status] = await once(metro, 'exit');
  await stopBackends();
  process.exit(status ?? 0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
