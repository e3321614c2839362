import type { Feature } from 'geojson';

import type { LatLon } from '../geodesy';
import { getBoundsCenter, isWithinBounds, type Bounds } from './bounds';
import { lineFeature, pointFeature } from './features';
import { MAX_CHART_LAT } from './mercator';

/** The rest of the world as rectangles, given some cells of one grid. */
export function getComplementBounds(cells: Bounds[]): Bounds[] {
  const edges = cells.flatMap(({ south, north }) => [south, north]);
  const lats = [...new Set([-MAX_CHART_LAT, ...edges, MAX_CHART_LAT])].sort((a, b) => a - b);
  return lats.flatMap((south, index) => {
    const north = lats[index + 1];
    if (north === undefined) return [];
    const row = cells.filter((cell) => cell.south === south).sort((a, b) => a.west - b.west);
    return [...row.map((cell) => cell.west), 180]
      .map((east, gap) => ({ west: row[gap - 1]?.east ?? -180, south, east, north }))
      .filter(({ west, east }) => west < east);
  });
}

/** Each edge runs eastward or northward, so that neighbours give the same value for the one they share. */
const listEdges = ({ west, south, east, north }: Bounds): LatLon[][] => [
  ...[south, north].map((lat) => [west, east].map((lon) => ({ lat, lon }))),
  ...[west, east].map((lon) => [south, north].map((lat) => ({ lat, lon }))),
];

/** The outer edges and the centres of those `cells` of one grid that lie outside `excludedAreas`. */
export function createOutlineFeatures(cells: Bounds[], excludedAreas: Bounds[]): Feature[] {
  const outlinedCells = cells.filter(
    (cell) => !excludedAreas.some((area) => isWithinBounds(getBoundsCenter(cell), area)),
  );
  const outerEdges = new Map<string, LatLon[]>();
  for (const edge of outlinedCells.flatMap(listEdges)) {
    const key = JSON.stringify(edge);
    if (outerEdges.has(key)) outerEdges.delete(key);
    else outerEdges.set(key, edge);
  }
  return [
    ...[...outerEdges.values()].map((edge) => lineFeature(edge)),
    ...outlinedCells.map((cell) => pointFeature(getBoundsCenter(cell))),
  ];
}
