import { contours } from 'd3-contour';
import type { Position } from 'geojson';

import type { Places } from './lattice';

/** From the 4 hPa of a synoptic chart to what still shows the gradient across a bay. */
const INTERVALS = [
  { hpa: 0.2, fromZoom: 8 },
  { hpa: 0.5, fromZoom: 6.5 },
  { hpa: 1, fromZoom: 5 },
  { hpa: 2, fromZoom: 3.5 },
];
const SYNOPTIC_HPA = 4;

export const isobarIntervalHpa = (zoom: number): number =>
  INTERVALS.find(({ fromZoom }) => zoom >= fromZoom)?.hpa ?? SYNOPTIC_HPA;

const towards = ([x = 0, y = 0]: Position, [toX = 0, toY = 0]: Position, share: number) => [
  x + (toX - x) * share,
  y + (toY - y) * share,
];

/** Rounds a line's corners, keeping its ends (Chaikin). */
const rounded = (line: Position[]): Position[] => [
  ...line.slice(0, 1),
  ...line.flatMap((from, i) => {
    const to = line[i + 1];
    return to ? [towards(from, to, 0.25), towards(from, to, 0.75)] : [from];
  }),
];

function degreesAt(degrees: readonly number[], index: number): number {
  const from = degrees[Math.floor(index)] ?? NaN;
  return from + ((degrees[Math.ceil(index)] ?? NaN) - from) * (index % 1);
}

/** Lines of equal pressure. */
export function isobarsOf(pressuresHpa: Float32Array, { lats, lons }: Places, intervalHpa: number) {
  const values = Array.from(pressuresHpa);
  const known = values.filter((value) => !Number.isNaN(value));
  const [lowest, highest] = [Math.min(...known), Math.max(...known)];
  const levels: number[] = [];
  for (let n = Math.ceil(lowest / intervalHpa); n * intervalHpa <= highest; n += 1)
    levels.push(n * intervalHpa);

  const valueAt = (x: number, y: number) =>
    x >= 0 && x < lons.length ? (values[y * lons.length + x] ?? NaN) : NaN;

  /** d3 closes each ring along the edge of the data. Those stretches are no isobar. */
  function openRing(ring: Position[], hpa: number): Position[][] {
    const lines: Position[][] = [[]];
    for (const [atX = 0, atY = 0] of ring) {
      // d3 puts a value in the middle of its pixel.
      const [x, y] = [atX - 0.5, atY - 0.5];
      const before = valueAt(Math.floor(x), Math.floor(y)) - hpa;
      const after = valueAt(Math.ceil(x), Math.ceil(y)) - hpa;
      if (before * after <= 0) lines.at(-1)?.push([degreesAt(lons, x), degreesAt(lats, y)]);
      else if (lines.at(-1)?.length || lines.length === 1) lines.push([]);
    }
    if (lines.length > 1) lines.at(-1)?.push(...(lines.shift() ?? []).slice(1));
    return lines
      .filter((line) => line.length > 1)
      .map(rounded)
      .map(rounded);
  }

  return contours()
    .size([lons.length, lats.length])
    .thresholds(levels)(values)
    .map(({ value, coordinates }) => ({
      hpa: value,
      lines: coordinates.flat().flatMap((ring) => openRing(ring, value)),
    }))
    .filter(({ lines }) => lines.length > 0);
}

const NEAR = [-2, -1, 0, 1, 2];

/** Less than this is a ripple in an even field. */
const CENTRE_DEPTH_HPA = 1;

/** The highs and lows: places that stand above, or below, all within two nodes of them. */
export function pressureCentres(pressuresHpa: Float32Array, { lats, lons }: Places) {
  return lats.slice(2, -2).flatMap((lat, y) =>
    lons.slice(2, -2).flatMap((lon, x) => {
      const index = (y + 2) * lons.length + x + 2;
      const hpa = pressuresHpa[index] ?? NaN;
      const around = NEAR.flatMap((down) =>
        NEAR.map((across) => pressuresHpa[index + down * lons.length + across] ?? NaN),
      );
      const [lowest, highest] = [Math.min(...around), Math.max(...around)];
      // Of equal neighbours, the first is the centre.
      const isCentre =
        (hpa === lowest || hpa === highest) && around.indexOf(hpa) * 2 + 1 === around.length;
      return isCentre && highest - lowest >= CENTRE_DEPTH_HPA
        ? [{ lat, lon, hpa, kind: hpa === lowest ? ('low' as const) : ('high' as const) }]
        : [];
    }),
  );
}
