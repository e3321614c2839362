import type { Position } from 'geojson';

import type { Places } from './lattice';

interface Corner {
  lon: number;
  lat: number;
  value: number;
}

/** The part of a polygon on one side of a level: 1 keeps what is above (Sutherland–Hodgman). */
function cutAt(corners: Corner[], level: number, side: 1 | -1): Corner[] {
  const kept: Corner[] = [];
  corners.forEach((from, i) => {
    const to = corners[(i + 1) % corners.length] ?? from;
    if ((from.value - level) * side >= 0) kept.push(from);
    if ((from.value - level) * (to.value - level) >= 0) return;
    const share = (level - from.value) / (to.value - from.value);
    const lon = from.lon + (to.lon - from.lon) * share;
    kept.push({ lon, lat: from.lat + (to.lat - from.lat) * share, value: level });
  });
  return kept;
}

/**
 * Splits a field into bands of values, as polygons by band number: band n runs from n intervals to
 * n + 1. Unlike filled contours, which lie on one another, bands can be translucent.
 */
export function bandsOf(values: Float32Array, { lats, lons }: Places, interval: number) {
  const bands = new Map<number, Position[][][]>();

  const corner = (y: number, x: number): Corner => ({
    lon: lons[x] ?? NaN,
    lat: lats[y] ?? NaN,
    value: (values[y * lons.length + x] ?? NaN) / interval,
  });
  const strip = (y: number, fromX: number, toX: number) => [
    corner(y, fromX),
    corner(y + 1, fromX),
    corner(y + 1, toX),
    corner(y, toX),
  ];

  function add(band: number, corners: Corner[]): void {
    if (corners.length < 3) return;
    const polygons = bands.get(band) ?? [];
    polygons.push([corners.concat(corners[0] ?? []).map(({ lon, lat }) => [lon, lat])]);
    bands.set(band, polygons);
  }

  for (let y = 0; y < lats.length - 1; y += 1) {
    /** Neighbouring cells that lie wholly in one band make one polygon. */
    let run: { band: number; fromX: number } | null = null;
    for (let x = 0; x < lons.length - 1; x += 1) {
      const cell = strip(y, x, x + 1).filter(({ value }) => !Number.isNaN(value));
      const spanned = cell.map(({ value }) => Math.floor(value));
      const [lowest, highest] = [Math.min(...spanned), Math.max(...spanned)];
      const plain = cell.length === 4 && lowest === highest;
      if (plain) run ??= { band: lowest, fromX: x };
      else {
        if (run) add(run.band, strip(y, run.fromX, x));
        run = null;
        for (let band = lowest; band <= highest; band += 1)
          add(band, cutAt(cutAt(cell, band, 1), band + 1, -1));
      }
    }
    if (run) add(run.band, strip(y, run.fromX, lons.length - 1));
  }
  return bands;
}
