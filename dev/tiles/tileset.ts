import type { Feature } from 'geojson';
import geojsonvt from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

/** Gives a Mapbox Vector Tile, which has no bytes where there is nothing to draw. */
export type Tileset = (z: number, x: number, y: number) => Uint8Array;

const MAX_TILE_ZOOM = 16;
const EXTENT = 4096;
const BUFFER = 64;

/** Moves the edge where the sea is cut at 180° out of sight, or it would be drawn as a coast. */
function hideSeam(feature: geojsonvt.Feature, z: number, column: number) {
  const [first, last] = [column === 0, column === 2 ** z - 1];
  if (feature.type !== 3 || !(first || last)) return feature;
  const hide = (x = 0) => (first && x <= 0 ? -BUFFER : last && x >= EXTENT ? EXTENT + BUFFER : x);
  const rings = feature.geometry as unknown as number[][][];
  return { ...feature, geometry: rings.map((ring) => ring.map(([x, y]) => [hide(x), y])) };
}

/** Whether the tiles of `layer` at `zoom` hold a feature. */
export type FeaturePredicate = (
  layer: string,
  zoom: number,
  properties: Record<string, unknown>,
) => boolean;

const matchesMinZoom: FeaturePredicate = (_layer, zoom, { minZoom = 0 }) => zoom >= Number(minZoom);

export function createTileset(
  layers: Record<string, Feature[]>,
  isIncluded = matchesMinZoom,
): Tileset {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: geojsonvt({ type: 'FeatureCollection', features }, { maxZoom: MAX_TILE_ZOOM }),
  }));

  return (z, x, y) => {
    const drawn = indexes.flatMap(({ name, index }) => {
      const features = index
        .getTile(z, x, y)
        ?.features.filter(({ tags }) => isIncluded(name, z, tags ?? {}))
        .map((feature) => hideSeam(feature, z, x));
      return features?.length ? [[name, { features }]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(drawn), { version: 2 });
  };
}
