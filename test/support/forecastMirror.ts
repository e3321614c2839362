import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { createDownloader } from '../../server/weather/download/downloader';
import { createMirror } from '../../server/weather/download/mirror';
import { createTestLogger } from './relayLogger';

/** The bytes that an inventory describes: GRIB 2 envelopes, each holding its field's name. */
function* generateGribBytes(inventory, from, to) {
  const lines = inventory
    .trim()
    .split('\n')
    .map((line) => line.split(':'));
  for (const [i, [, offset, , name, level]] of lines.entries()) {
    const start = Number(offset);
    const length = Number(lines[i + 1]?.[1] ?? start + 100) - start;
    if (length === 0 || start + length <= from || start >= to) continue;
    const message = Buffer.alloc(length);
    message.write('GRIB');
    message.writeUInt32BE(length, 12);
    message.write(`<<${name}:${level}>>`, 20);
    message.write('7777', length - 4);
    yield message.subarray(Math.max(0, from - start), to - start);
  }
}

const createShortTemplates = (baseUrl) => ({
  gfs: [`${baseUrl}/gfs/{date}{hour}/{step}`],
  gfswave: [`${baseUrl}/gfswave/{date}{hour}/{step}`],
});

/**
 * A downloader with an empty directory, and a mirror for it on a loopback port. `lastSteps` says how far
 * each run is published; `fault(req, res)` may answer in the mirror's place and return true.
 */
export async function startMirror(
  inventories,
  { timeoutMs = 20_000, requestIntervalMs = 0, createTemplates = createShortTemplates } = {},
) {
  const directory = mkdtempSync(join(tmpdir(), 'forecasts-'));
  const server = createServer((req, res) => {
    mirror.requests.push(req.url);
    if (mirror.fault?.(req, res)) return;
    const [, product, run, step, extension] = req.url.split(/[/.]/);
    if (!(Number(step) <= mirror.lastSteps[run])) return res.writeHead(404).end();
    const inventory = inventories[product](Number(step));
    if (extension) return res.end(inventory.replace(/d=\d+/g, `d=${run}`));
    const [, from, last] = /(\d+)-(\d*)/.exec(mirror.ignoresRange ? '0-' : req.headers.range);
    res.writeHead(mirror.ignoresRange ? 200 : 206);
    pipeline(generateGribBytes(inventory, +from, last ? +last + 1 : Infinity), res).catch(() => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { logger, messages } = createTestLogger();
  const downloader = createDownloader(
    { directory, templates: createTemplates(`http://127.0.0.1:${server.address().port}`) },
    createMirror({ timeoutMs, requestIntervalMs, signal: new AbortController().signal }),
    logger,
  );
  const mirror = {
    directory,
    lastSteps: {},
    ignoresRange: false,
    fault: null,
    requests: [],
    logged: messages,
    refresh: () => downloader.refresh(Date.UTC(2026, 5, 20, 17)),
    /** How many files each directory shows to the forecast store. */
    shown: () =>
      Object.fromEntries(
        readdirSync(directory)
          .map((run) => [run, readdirSync(join(directory, run)).filter((f) => f[0] !== '.').length])
          .filter(([, count]) => count > 0),
      ),
    fieldsIn: (path) => readFileSync(join(directory, path), 'latin1').match(/(?<=<<)[^>]+(?=>>)/g),
    close() {
      server.close().closeAllConnections();
      rmSync(directory, { recursive: true });
    },
  };
  return mirror;
}
