import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';

import { RADIUS_RANGE_M, radiusSchema } from '../../src/domain/anchor/watch';
import { resolveTypedPath, runCommand } from '../commandLine';
import { parseLogTime, readLogEntries } from '../logs/readLog';
import { readFirstRoute } from './readRoute';
import { replay, type AnchorCircle } from './replay';

const USAGE =
  'Usage: npm run -s replay -- FILE.csv [--gpx OUT.gpx] [--readings OUT.csv] ' +
  '[--anchor=LAT,LON,RADIUS] [--mob=TIME] [--route FILE.gpx]';

function readAnchor(text: string): AnchorCircle {
  const numbers = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  const [lat = NaN, lon = NaN, radiusM = NaN] = numbers;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (numbers.length === 3 && onEarth && radiusSchema.safeParse(radiusM).success) {
    return { lat, lon, radiusM };
  }
  throw new Error(
    `--anchor is "${text}". Give a latitude, a longitude and a radius in whole metres from ` +
      `${RADIUS_RANGE_M.min} to ${RADIUS_RANGE_M.max}, such as --anchor=37.86,-122.44,40`,
  );
}

function readMobTimeMs(text: string, rows: { timeMs: number }[]): number {
  const timeMs = parseLogTime(text.trim());
  if (Number.isNaN(timeMs)) {
    throw new Error(
      `--mob is "${text}". Give a time as in the log's t column, such as --mob=2026-06-20T18:00:00Z`,
    );
  }
  const startMs = rows.reduce((minMs, row) => Math.min(minMs, row.timeMs), Infinity);
  const endMs = rows.reduce((maxMs, row) => Math.max(maxMs, row.timeMs), -Infinity);
  if (timeMs >= startMs && timeMs <= endMs) return timeMs;
  throw new Error(
    `--mob is "${text}", but the log runs from ${new Date(startMs).toISOString()} ` +
      `to ${new Date(endMs).toISOString()}.`,
  );
}

async function readRoute(path: string) {
  const route = await readFile(resolveTypedPath(path))
    .then(readFirstRoute)
    .catch((cause: Error) => {
      throw new Error(`--route is "${path}", which cannot be read as GPX. ${cause.message}`);
    });
  if (!route) throw new Error(`--route is "${path}", which holds no route with a valid point.`);
  return route;
}

type PathsByName = Record<string, string | undefined>;

function checkOutputPaths(inputs: PathsByName, outputs: PathsByName): void {
  const namesByPath = new Map<string, string>();
  for (const [name, path] of Object.entries(inputs)) {
    if (path) namesByPath.set(resolveTypedPath(path), `the ${name} ${path}`);
  }
  for (const [option, path] of Object.entries(outputs)) {
    if (path === undefined) continue;
    if (path === '') throw new Error(USAGE);
    const existingName = namesByPath.get(resolveTypedPath(path));
    if (existingName) throw new Error(`--${option} would overwrite ${existingName}.`);
    namesByPath.set(resolveTypedPath(path), `the output of --${option}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      gpx: { type: 'string' },
      readings: { type: 'string' },
      anchor: { type: 'string' },
      mob: { type: 'string' },
      route: { type: 'string' },
      help: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const [logPath] = positionals;
  if (values.help) return console.log(USAGE);
  if (!logPath || positionals.length > 1) throw new Error(USAGE);
  checkOutputPaths(
    { log: logPath, route: values.route },
    { gpx: values.gpx, readings: values.readings },
  );

  const anchor = values.anchor === undefined ? undefined : readAnchor(values.anchor);
  const route = values.route === undefined ? undefined : await readRoute(values.route);
  const entries = readLogEntries(await readFile(resolveTypedPath(logPath), 'utf8'));
  const rows = entries.map(({ row }) => row);
  const mobTimeMs = values.mob === undefined ? undefined : readMobTimeMs(values.mob, rows);
  const { figures, readings, exportGpx } = await replay(rows, anchor, { mobTimeMs, route });
  console.log(JSON.stringify(figures));
  if (values.readings) {
    const records = entries.map(({ timeText }, index) => ({ t: timeText, ...readings[index] }));
    const csv = Papa.unparse(records, { newline: '\n' });
    await writeFile(resolveTypedPath(values.readings), `${csv}\n`);
  }
  if (values.gpx) await writeFile(resolveTypedPath(values.gpx), await exportGpx());
}

runCommand(main);
