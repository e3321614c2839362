import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, FeatureCollection, MultiPolygon, Position } from 'geojson';
import clipping, { type Pair, type Polygon } from 'polygon-clipping';
import { feature } from 'topojson-client';

import { lonNear, type Bounds } from '../../src/domain/chart/bounds';

const createRectangle = ({ west, south, east, north }: Bounds): Polygon => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ],
];

/** It stops short of Antarctica, whose coast rings the pole and so is no polygon on a flat map. */
const OCEANS = { west: -180, south: -60, east: 180, north: 85 };
const BAY = { west: -122.75, south: 37.4, east: -121.95, north: 38.2 };

const entersBay = ([coast = []]: Polygon) =>
  coast.some(
    ([lon, lat]) => lon > BAY.west && lon < BAY.east && lat > BAY.south && lat < BAY.north,
  );

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

/** Lets a ring's longitudes run on past 180° instead of leaping across the map. */
function unwrapLongitudes(ring: Position[], shiftDeg: number): Pair[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previous = lonNear(lon, previous);
    return [previous + shiftDeg, lat];
  });
}

/** Natural Earth's 1:50m land, which is in the public domain. */
function loadWorldLand(): Polygon[] {
  const topology = readJson(require.resolve('world-atlas/land-50m.json'));
  const land = feature(topology, 'land') as unknown as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .flatMap(([coast = []]) => {
      if (coast.every(([, lat = 0]) => lat < OCEANS.south)) return [];
      const meets180 = coast.some(([lon = 0]) => Math.abs(lon) > 179);
      return (meets180 ? [-360, 0, 360] : [0]).map((shiftDeg) => [
        unwrapLongitudes(coast, shiftDeg),
      ]);
    });
}

/** The sea: a detailed coast round San Francisco Bay, and a rough one for the rest of the world. */
export function createWaterFeatures(): Feature[] {
  const bayLand = readJson(path.join(__dirname, '../coast/sf-bay-land.geojson')).coordinates;
  const roughLand = loadWorldLand().flatMap((land) =>
    entersBay(land) ? clipping.difference(land, createRectangle(BAY)) : [land],
  );
  return clipping.difference(createRectangle(OCEANS), roughLand, bayLand).map((coordinates) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates },
  }));
}
