import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { featureFilter, type FilterSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { Feature } from 'geojson';

import { convertSeamarks } from '../../scripts/seamarks/convert';
import recipe from '../../scripts/seamarks/recipe.json';
import type { FeaturePredicate } from './tileset';

const LAYER_FILTERS = new Map(
  Object.entries(recipe.layers).map(([name, { features }]) => [
    name,
    featureFilter(features.filter as FilterSpecification),
  ]),
);

/** Evaluates the recipe's filter for `layer`, as the Mapbox Tiling Service does. */
export const matchesRecipe: FeaturePredicate = (layer, zoom, properties) =>
  LAYER_FILTERS.get(layer)?.filter({ zoom }, { type: 'Unknown', properties }) ?? false;

/**
 * The synthetic marks, or the OpenStreetMap extract that `SEAMARKS_FILE` names, converted. Every
 * layer has the same source, from which `matchesRecipe` selects.
 */
export async function loadMarkLayers(): Promise<Record<string, Feature[]>> {
  const inputPath = process.env.SEAMARKS_FILE || path.join(__dirname, 'marks.geojson');
  const directory = await mkdtemp(path.join(tmpdir(), 'lubberline-marks-'));
  const outputPath = path.join(directory, 'marks.ldgeojson');
  try {
    await convertSeamarks(inputPath, outputPath);
    const lines = (await readFile(outputPath, 'utf8')).trimEnd().split('\n');
    const features = lines.map((line) => JSON.parse(line));
    return Object.fromEntries(Object.keys(recipe.layers).map((name) => [name, features]));
  } catch (cause) {
    throw new Error(`Cannot serve the sea marks of ${inputPath}. ${cause}`, { cause });
  } finally {
    await rm(directory, { recursive: true });
  }
}
