import type { Position } from 'geojson';

import type { Places } from './lattice';

interface Corner {
  lon: number;
  lat: number;
  value: number;
}

const isKnown = (corner?: Corner): corner is Corner => !Number.isNaN(corner?.value ?? NaN);

/**
 * Levels cross a cell's side at whole pixels, or near enough, so a piece is empty or a pixel wide. A
 * chart engine's rounding can turn a thinner one inside out, and it is then drawn as a hole.
 */
const SIDE_PARTS = 24;

/** Puts ground that lies exactly on a level into the band above, and not into both. */
const LIFT = 1e-9;

/** In square degrees, positive when anticlockwise (the shoelace formula). */
export function ringArea(ring: Position[]): number {
  const [x0 = 0, y0 = 0] = ring[0] ?? [];
  let [twice, lastX, lastY] = [0, 0, 0];
  for (const corner of ring) {
    const x = (corner[0] ?? 0) - x0;
    const y = (corner[1] ?? 0) - y0;
    twice += lastX * y - x * lastY;
    lastX = x;
    lastY = y;
  }
  return twice / 2;
}

/** The part of a cell that lies in a band, as a closed ring: a walk round the cell's sides. */
function ringIn(cell: Corner[], band: number): Position[] {
  const ring: Position[] = [];
  let from = cell[cell.length - 1];
  for (const to of cell) {
    if (!from) break;
    for (const level of from.value < to.value ? [band, band + 1] : [band + 1, band]) {
      const exact = (level - from.value) / (to.value - from.value);
      const share = Math.round(exact * SIDE_PARTS) / SIDE_PARTS;
      if (exact > 0 && exact < 1)
        ring.push([from.lon + (to.lon - from.lon) * share, from.lat + (to.lat - from.lat) * share]);
    }
    if (to.value >= band && to.value <= band + 1) ring.push([to.lon, to.lat]);
    from = to;
  }
  if (ring[0]) ring.push(ring[0]);
  return ring;
}

/** Both ends of one diagonal lie above both ends of the other, so a level crosses all four sides. */
const isSaddle = (a: number, b: number, c: number, d: number) =>
  Math.min(a, c) > Math.max(b, d) || Math.min(b, d) > Math.max(a, c);

/**
 * Splits a field into bands, as polygons by band number: band n holds the values from n to n + 1.
 * Unlike filled contours, which lie on one another, bands can be translucent.
 */
export function bandsOf(values: Float32Array, { lats, lons }: Places) {
  const bands = new Map<number, Position[][][]>();
  const emptyArea = (((lons[1] ?? 0) - (lons[0] ?? 0)) / 1000) ** 2;
  const rows = lats.map((lat, y) =>
    lons.map((lon, x): Corner => ({
      lon,
      lat,
      value: (values[y * lons.length + x] ?? NaN) + LIFT,
    })),
  );

  function add(cell: Corner[]): void {
    const spanned = cell.map(({ value }) => Math.floor(value));
    for (let band = Math.min(...spanned), last = Math.max(...spanned); band <= last; band += 1) {
      const ring = ringIn(cell, band);
      if (ringArea(ring) < emptyArea) continue;
      if (!bands.has(band)) bands.set(band, []);
      bands.get(band)?.push([ring]);
    }
  }

  rows.forEach((upper, y) => {
    const lower = rows[y + 1] ?? [];
    const bandAt = (x: number) => {
      const band = Math.floor(upper[x]?.value ?? NaN);
      return band === Math.floor(lower[x]?.value ?? NaN) ? band : NaN;
    };
    for (let x = 0, toX = 1; toX < lower.length; x = toX, toX += 1) {
      // Neighbouring cells that lie wholly in one band make one polygon.
      const band = bandAt(x);
      if (bandAt(toX) === band) while (bandAt(toX + 1) === band) toX += 1;
      const cell = [upper[x], lower[x], lower[toX], upper[toX]].filter(isKnown);
      const [a, b, c, d] = cell;
      if (a && b && c && d && isSaddle(a.value, b.value, c.value, d.value)) {
        add([a, b, c]);
        add([a, c, d]);
      } else if (c) add(cell);
    }
  });
  return bands;
}
