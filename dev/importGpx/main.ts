import { openAsBlob } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { resolveTypedPath, runCommand } from '../commandLine';
import { importGpx } from './importGpx';

const USAGE = 'Usage: npm run -s import-gpx -- FILE.gpx [--gpx OUT.gpx]';

/** A pipe has no size and cannot be read from an offset, so it is read whole. */
const openFile = async (path: string): Promise<Blob> =>
  (await stat(path)).isFile() ? openAsBlob(path) : new Blob([await readFile(path)]);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { gpx: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (!positionals[0] || positionals.length > 1 || values.gpx === '') throw new Error(USAGE);
  const inputPath = resolveTypedPath(positionals[0]);
  const outputPath = values.gpx && resolveTypedPath(values.gpx);
  if (outputPath === inputPath) throw new Error(`--gpx would overwrite ${positionals[0]}.`);

  const { figures, skipped, exportGpx } = await importGpx(await openFile(inputPath));
  if (outputPath) await writeFile(outputPath, await exportGpx());
  const skippedCounts = Object.entries(skipped ?? {}).filter(([, count]) => count > 0);
  if (skippedCounts.length > 0) {
    console.error(`Skipped: ${skippedCounts.map((entry) => entry.join('=')).join(', ')}`);
  }
  console.log(JSON.stringify(figures));
}

runCommand(main);
