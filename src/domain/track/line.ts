import simplify from 'simplify-js';

import { lonNear } from '../chart/bounds';
import { toMercator, type Point } from '../chart/mercator';
import { EARTH_RADIUS_M, type LatLon } from '../geodesy';

/** A track as it is drawn: unbroken stretches of two points or more. */
export interface TrackLine {
  /** Thinned. It stays the same array until the next block of points is added to it. */
  settled: LatLon[][];
  /** The newest points, all of them, going on from the end of `settled`. */
  recent: LatLon[];
}

type Vertex = LatLon & Point;

const BLOCK_POINTS = 200;
const MOST_BENDS = 3000;

/** One metre at the equator, in Mercator's units. */
const FINEST_TOLERANCE = 1 / (2 * Math.PI * EARTH_RADIUS_M);

/** Douglas-Peucker takes quadratic time on a beat to windward, so it is given short pieces. */
const PIECE_POINTS = 50;

/** Leaves out the points that lie within `tolerance` of the line through the others. */
export function thin<Kept extends Point>(points: Kept[], tolerance: number): Kept[] {
  const kept = points.slice(0, 1);
  for (let from = 0; from < points.length - 1; from += PIECE_POINTS) {
    const piece = simplify(points.slice(from, from + PIECE_POINTS + 1), tolerance) as Kept[];
    kept.push(...piece.slice(1));
  }
  return kept;
}

/** Keeps a track of any length as a few thousand points, at a steady cost for each one added. */
export function createLine() {
  let settled: Vertex[][] = [];
  let recent: Vertex[] = [];
  let tolerance = FINEST_TOLERANCE;
  let bends = 0;
  let lon: number | null = null;

  function settle(): void {
    if (recent.length < 2) return;
    const block = thin(recent, tolerance);
    const before = settled.at(-1);
    const goesOn = before && before.at(-1) === block[0];
    settled = goesOn
      ? settled.slice(0, -1).concat([before.concat(block.slice(1))])
      : settled.concat([block]);
    bends += block.length - (goesOn ? 1 : 2);
    if (bends <= MOST_BENDS) return;
    tolerance *= 2;
    settled = settled.map((stretch) => thin(stretch, tolerance));
    bends = settled.reduce((sum, stretch) => sum + stretch.length - 2, 0);
  }

  return {
    add(point: LatLon, beginsSegment: boolean): void {
      if (beginsSegment || recent.length > BLOCK_POINTS) {
        settle();
        recent = beginsSegment ? [] : recent.slice(-1);
      }
      lon = lonNear(point.lon, lon ?? point.lon);
      const { x, y } = toMercator({ lat: point.lat, lon });
      recent.push({ lat: point.lat, lon: point.lon, x, y });
    },
    read: (): TrackLine => ({ settled, recent: recent.slice() }),
  };
}

export const stretchesOf = ({ settled, recent }: TrackLine): LatLon[][] =>
  recent.length < 2 ? settled : [...settled, recent];
