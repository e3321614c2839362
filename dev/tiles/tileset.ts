import type { Feature } from 'geojson';
import geojsonvt from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

/** Gives a Mapbox Vector Tile, which has no bytes where there is nothing to draw. */
export type Tileset = (z: number, x: number, y: number) => Uint8Array;

const MAX_TILE_ZOOM = 16;

/** A feature with a `minZoom` is left out of the tiles below that zoom. */
export function cutTileset(layers: Record<string, Feature[]>): Tileset {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: geojsonvt({ type: 'FeatureCollection', features }, { maxZoom: MAX_TILE_ZOOM }),
  }));

  return (z, x, y) => {
    const drawn = indexes.flatMap(({ name, index }) => {
      const features = index
        .getTile(z, x, y)
        ?.features.filter(({ tags }) => z >= (tags?.minZoom ?? 0));
      return features?.length ? [[name, { features }]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(drawn), { version: 2 });
  };
}
