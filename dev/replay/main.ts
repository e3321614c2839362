import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { RADIUS_RANGE_M, radiusSchema } from '../../src/domain/anchor/watch';
import { readLog } from '../logs/readLog';
import { replay, type AnchorCircle } from './replay';

const USAGE = 'Usage: npm run -s replay -- FILE.csv [--gpx OUT.gpx] [--anchor=LAT,LON,RADIUS]';

/** npm runs a script in the project's root, and notes where it was typed. */
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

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

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { gpx: { type: 'string' }, anchor: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (values.help) return console.log(USAGE);
  if (!file || positionals.length > 1 || values.gpx === '') throw new Error(USAGE);
  if (values.gpx && typedPath(values.gpx) === typedPath(file)) {
    throw new Error(`--gpx would overwrite the log ${file}.`);
  }

  const anchor = values.anchor === undefined ? undefined : readAnchor(values.anchor);
  const rows = readLog(await readFile(typedPath(file), 'utf8'));
  const { figures, exportGpx } = await replay(rows, anchor);
  console.log(JSON.stringify(figures));
  if (values.gpx) await writeFile(typedPath(values.gpx), await exportGpx());
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
