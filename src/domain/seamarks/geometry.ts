import type { Position } from 'geojson';

import { boundsOf, lonNear, type Bounds } from '../chart/bounds';

export type LonLat = [lon: number, lat: number];

/** A line or area. `lines` are the rings of `polygons`, if there are any. */
export interface Outline {
  lines: LonLat[][];
  polygons: LonLat[][][];
}

/** Null unless `value` is a longitude and a latitude in degrees. An altitude is dropped. */
export function parsePosition(value: unknown): LonLat | null {
  if (!Array.isArray(value)) return null;
  const [lon, lat]: unknown[] = value;
  if (typeof lon !== 'number' || typeof lat !== 'number') return null;
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90 ? [lon, lat] : null;
}

function parseList<Item>(
  value: unknown,
  minLength: number,
  parseItem: (item: unknown, index: number) => Item | null,
): Item[] | null {
  if (!Array.isArray(value) || value.length < minLength) return null;
  const items = value.map(parseItem);
  return items.every((item) => item !== null) ? items : null;
}

/** Longitudes continue past 180° instead of jumping across the map. */
function parseLine(value: unknown): LonLat[] | null {
  let previousLon: number | undefined;
  const line = parseList(value, 2, parsePosition)?.map(([lon, lat]): LonLat => {
    previousLon = lonNear(lon, previousLon ?? lon);
    return [previousLon, lat];
  });
  return line ?? null;
}

const isClosed = (line: Position[]) => line.length >= 4 && String(line[0]) === String(line.at(-1));

/** By the sign of the shoelace formula. */
function isClockwise(ring: LonLat[]): boolean {
  const doubleArea = ring.reduce((sum, [lon, lat], index) => {
    const [nextLon, nextLat] = ring[index + 1] ?? [lon, lat];
    return sum + (nextLon - lon) * (nextLat + lat);
  }, 0);
  return doubleArea > 0;
}

/** Winds a ring as RFC 7946 requires, with the area on its left. Rings after the first are holes. */
function parseRing(value: unknown, index: number): LonLat[] | null {
  const ring = parseLine(value);
  if (!ring || !isClosed(ring)) return null;
  const isHole = index > 0;
  return isClockwise(ring) === isHole ? ring : ring.reverse();
}

function parsePolygons(value: unknown): Outline | null {
  const polygons = parseList(value, 1, (rings) => parseList(rings, 1, parseRing));
  return polygons && { lines: polygons.flat(), polygons };
}

/** Overpass exports an area as a closed line. */
function parseLines(value: unknown): Outline | null {
  const lines = parseList(value, 1, parseLine);
  if (lines?.length === 1 && lines.every(isClosed)) return parsePolygons([value]);
  return lines && { lines, polygons: [] };
}

/** Null unless the GeoJSON geometry is a well-formed line or area in degrees. */
export function parseOutline({ type, coordinates }: Record<string, unknown>): Outline | null {
  switch (type) {
    case 'LineString':
      return parseLines([coordinates]);
    case 'MultiLineString':
      return parseLines(coordinates);
    case 'Polygon':
      return parsePolygons([coordinates]);
    case 'MultiPolygon':
      return parsePolygons(coordinates);
    default:
      return null;
  }
}

/** Null for a line. */
export const getAreaBounds = ({ polygons }: Outline): Bounds | null =>
  boundsOf(polygons.flat(2).map(([lon, lat]) => ({ lat, lon })));
