import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Feature } from 'geojson';

import { convertSeamarks } from '../../scripts/seamarks/convert';
import { SEAMARK_TILESET } from '../../src/domain/seamarks/tileset';

/** The made-up marks, or the OpenStreetMap extract that `SEAMARKS_FILE` names, converted. */
export async function loadMarkLayers(): Promise<Record<string, Feature[]>> {
  const extract = process.env.SEAMARKS_FILE || path.join(__dirname, 'marks.geojson');
  const folder = await mkdtemp(path.join(tmpdir(), 'lubberline-marks-'));
  const converted = path.join(folder, 'marks.ldgeojson');
  try {
    await convertSeamarks(extract, converted);
    const lines = (await readFile(converted, 'utf8')).trimEnd().split('\n');
    return { [SEAMARK_TILESET.layer]: lines.map((line) => JSON.parse(line)) };
  } catch (cause) {
    throw new Error(`Cannot serve the sea marks of ${extract}. ${cause}`, { cause });
  } finally {
    await rm(folder, { recursive: true });
  }
}
