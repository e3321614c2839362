import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { encodeRegions, selectStations } from './deriveRegions';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../src/generated/tides');
const MAX_SIZE_BYTES = 3_000_000;

/** Each `require` is inside a function, so a region is bundled but not evaluated until it is needed. */
const createIndexSource = (keys: string[]) => `// Written by \`npm run tide-data\`. Do not edit.
import type { TideRegion } from '../../domain/tides/region';

export const REGION_LOADERS: Record<string, () => TideRegion> = {
${keys.map((key) => `  ${key}: () => require('./${key}.json'),`).join('\n')}
};
`;

async function main(): Promise<void> {
  const { allStations } = await import('@neaps/tide-database');
  const stations = selectStations(allStations);
  const regions = encodeRegions(stations);
  const files = [
    ...regions.map(({ key, region }) => ({ name: `${key}.json`, text: JSON.stringify(region) })),
    { name: 'index.ts', text: createIndexSource(regions.map(({ key }) => key).sort()) },
  ];
  const sizeBytes = files.reduce((sum, { text }) => sum + Buffer.byteLength(text), 0);
  if (sizeBytes > MAX_SIZE_BYTES) {
    throw new Error(`Tide data of ${sizeBytes} bytes exceeds MAX_SIZE_BYTES=${MAX_SIZE_BYTES}`);
  }

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, text } of files) writeFileSync(join(OUTPUT_DIRECTORY, name), text);
  const sizeMb = (sizeBytes / 1e6).toFixed(2);
  console.log(`Wrote ${stations.length} tide stations in ${regions.length} regions, ${sizeMb} MB`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
