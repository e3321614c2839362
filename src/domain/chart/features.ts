import type { Feature, LineString, Point, Polygon, Position } from 'geojson';

import { destination, type LatLon } from '../geodesy';
import { lonNear, type Bounds } from './bounds';

const CIRCLE_SIDES = 72;

/** `role` chooses which of an overlay's layers draw the feature; the rest are theirs to read. */
export type FeatureProperties = { role?: string } & Record<string, string | number | boolean>;

/** GeoJSON positions that run on past 180° instead of jumping back across the world. */
function unwrapLine(points: readonly LatLon[]): Position[] {
  let lon = points[0]?.lon ?? 0;
  return points.map((point) => [(lon = lonNear(point.lon, lon)), point.lat]);
}

export const pointFeature = (
  { lat, lon }: LatLon,
  properties: FeatureProperties = {},
): Feature<Point> => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

/** Needs two points or more. */
export const lineFeature = (
  points: readonly LatLon[],
  properties: FeatureProperties = {},
): Feature<LineString> => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: unwrapLine(points) },
});

const ringFeature = (corners: Position[], properties: FeatureProperties): Feature<Polygon> => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Polygon', coordinates: [[...corners, ...corners.slice(0, 1)]] },
});

export const createPolygonFeature = (corners: readonly LatLon[], properties: FeatureProperties) =>
  ringFeature(unwrapLine(corners), properties);

/** A circle on the ground, which grows and shrinks with the chart. */
export function circleFeature(center: LatLon, radiusM: number, properties: FeatureProperties = {}) {
  const rim = Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const { lat, lon } = destination(center, (-360 * side) / CIRCLE_SIDES, radiusM);
    return [lonNear(lon, center.lon), lat];
  });
  return ringFeature(rim, properties);
}

export const boundsFeature = (
  { west, south, east, north }: Bounds,
  properties: FeatureProperties = {},
) =>
  ringFeature(
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
    properties,
  );
