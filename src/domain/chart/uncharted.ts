import type { Bounds } from './bounds';
import { MAX_CHART_LAT } from './mercator';

/** The rest of the world as rectangles, given some cells of one grid. */
export function boundsOutside(cells: Bounds[]): Bounds[] {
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
