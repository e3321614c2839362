import { wrap360 } from '../angles';
import type { LatLon } from '../geodesy';

/** Evenly spaced nodes. Rows run south to north, and columns west to east, across 180° too. */
export interface Lattice {
  south: number;
  west: number;
  latStepDeg: number;
  lonStepDeg: number;
  rows: number;
  cols: number;
}

/** Every crossing of these parallels and meridians, taken a parallel at a time. */
export interface Places {
  lats: readonly number[];
  lons: readonly number[];
}

export const onePlace = ({ lat, lon }: LatLon): Places => ({ lats: [lat], lons: [lon] });

/** Two neighbouring indexes, and how far from the first to the second, 0 ≤ share < 1. */
export interface Between {
  low: number;
  high: number;
  share: number;
}

/** GRIB edition 1 gives a grid's corners only to a thousandth of a degree. */
const EDGE_DEG = 0.001;

function between(position: number, count: number): Between {
  const low = Math.floor(position);
  const share = position - low;
  return { low: low % count, high: (share > 0 ? low + 1 : low) % count, share };
}

function along(offsetDeg: number, stepDeg: number, count: number): Between | null {
  if (offsetDeg < -EDGE_DEG || offsetDeg > (count - 1) * stepDeg + EDGE_DEG) return null;
  return between(Math.max(0, Math.min(count - 1, offsetDeg / stepDeg)), count);
}

export const circlesGlobe = ({ cols, lonStepDeg }: Lattice): boolean =>
  (cols + 0.5) * lonStepDeg > 360;

const rowsAround = ({ south, latStepDeg, rows }: Lattice, lat: number) =>
  along(lat - south, latStepDeg, rows);

function colsAround(lattice: Lattice, lon: number): Between | null {
  const { west, lonStepDeg, cols } = lattice;
  return circlesGlobe(lattice)
    ? between(wrap360(lon - west) / lonStepDeg, cols)
    : along(wrap360(lon - west + EDGE_DEG) - EDGE_DEG, lonStepDeg, cols);
}

export const reaches = (lattice: Lattice, { lats, lons }: Places): boolean =>
  lats.some((lat) => rowsAround(lattice, lat)) && lons.some((lon) => colsAround(lattice, lon));

type NodeReader = (row: number, col: number) => number;

/**
 * A place is known if known nodes carry at least half of its weight, so waves neither spread inland
 * nor fade to a false calm towards the shore.
 */
function blend(valueAt: NodeReader, row: Between, col: Between): number {
  let sum = 0;
  let known = 0;
  for (let corner = 0; corner < 4; corner += 1) {
    const north = corner > 1;
    const east = corner % 2 === 1;
    const weight = (north ? row.share : 1 - row.share) * (east ? col.share : 1 - col.share);
    if (weight === 0) continue;
    const value = valueAt(north ? row.high : row.low, east ? col.high : col.low);
    if (Number.isNaN(value)) continue;
    sum += value * weight;
    known += weight;
  }
  return known >= 0.5 ? sum / known : NaN;
}

/** A lattice's values at other places, by bilinear interpolation; NaN is unknown. */
export function resample(
  lattice: Lattice,
  valueAt: NodeReader,
  { lats, lons }: Places,
): Float32Array {
  const values = new Float32Array(lats.length * lons.length).fill(NaN);
  const columns = lons.map((lon) => colsAround(lattice, lon));
  lats.forEach((lat, y) => {
    const row = rowsAround(lattice, lat);
    for (let x = 0; row && x < columns.length; x += 1) {
      const col = columns[x];
      if (col) values[y * columns.length + x] = blend(valueAt, row, col);
    }
  });
  return values;
}
