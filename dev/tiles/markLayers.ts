import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Feature, FeatureCollection } from 'geojson';

import { seamarkFromOsm } from '../../src/domain/seamarks/fromOsm';
import { SEAMARK_TILESET } from '../../src/domain/seamarks/tileset';

/** The made-up marks, or the OpenStreetMap extract that `SEAMARKS_FILE` names, converted. */
export async function loadMarkLayers(): Promise<Record<string, Feature[]>> {
  const file = process.env.SEAMARKS_FILE || path.join(__dirname, 'marks.geojson');
  try {
    const extract: FeatureCollection = await new Response(await readFile(file)).json();
    const marks = extract.features
      .map(seamarkFromOsm)
      .flatMap((result) => ('feature' in result ? [result.feature] : []));
    // As in the converter's output, properties without a value are left out.
    return { [SEAMARK_TILESET.layer]: JSON.parse(JSON.stringify(marks)) };
  } catch (cause) {
    throw new Error(`${file} cannot be read as a GeoJSON FeatureCollection: ${cause}`, { cause });
  }
}
