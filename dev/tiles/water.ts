import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, FeatureCollection, MultiPolygon, Position } from 'geojson';
import clipping, { type Pair, type Polygon } from 'polygon-clipping';
import { feature } from 'topojson-client';

import { lonNear } from '../../src/domain/chart/bounds';

const rectangle = (west: number, south: number, east: number, north: number): Polygon => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ],
];

/** It stops short of Antarctica, whose coast rings the pole and so is no polygon on a flat map. */
const SOUTHERN_LIMIT = -60;
const OCEANS = rectangle(-180, SOUTHERN_LIMIT, 180, 85);
const BAY_BOX = rectangle(-122.75, 37.4, -121.95, 38.2);

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

/** Lets a ring's longitudes run on past 180° instead of leaping across the map. */
function unwrap(ring: Position[], shiftDeg: number): Pair[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previous = lonNear(lon, previous);
    return [previous + shiftDeg, lat];
  });
}

/** Natural Earth's 1:50m land, which is in the public domain. */
function worldLand(): Polygon[] {
  const topology = readJson(require.resolve('world-atlas/land-50m.json'));
  const land = feature(topology, 'land') as unknown as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .flatMap(([coast = []]) => {
      if (coast.every(([, lat = 0]) => lat < SOUTHERN_LIMIT)) return [];
      const meets180 = coast.some(([lon = 0]) => Math.abs(lon) > 179);
      return (meets180 ? [-360, 0, 360] : [0]).map((shiftDeg) => [unwrap(coast, shiftDeg)]);
    });
}

/** The sea: a detailed coast round San Francisco Bay, and a rough one for the rest of the world. */
export function waterFeatures(): Feature[] {
  const bayLand = readJson(path.join(__dirname, '../coast/sf-bay-land.geojson')).coordinates;
  const beyondBay = clipping.difference(OCEANS, BAY_BOX, worldLand());
  return [...beyondBay, ...clipping.difference(BAY_BOX, bayLand)].map((coordinates) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates },
  }));
}
