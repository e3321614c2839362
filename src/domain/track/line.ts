import simplify from 'simplify-js';

import { lonNear } from '../chart/bounds';
import { toMercator, type Point } from '../chart/mercator';
import { EARTH_RADIUS_M, type LatLon } from '../geodesy';

/** A point, with its index in the file and the track's totals up to it. */
export interface TrackProgress extends LatLon {
  index: number;
  timeMs: number | null;
  distanceM: number;
  movingMs: number;
}

type TrackVertex = TrackProgress & Point;

/** A track as it is drawn: polylines of two points or more. */
export interface TrackLine {
  /** It stays the same array until the next block of points is added to it. */
  simplified: TrackVertex[][];
  /** The newest points, all of them, continuing from the end of `simplified`. */
  recent: TrackVertex[];
  /** The straight lines across bridged gaps. */
  bridges: TrackVertex[][];
}

/** How a bridged gap is drawn: dash and space, in line widths. */
export const GAP_DASH: [number, number] = [2, 2];

const BLOCK_SIZE = 200;
const MAX_BEND_COUNT = 3000;

/** One metre at the equator, in Mercator's units. */
const FINEST_TOLERANCE = 1 / (2 * Math.PI * EARTH_RADIUS_M);

/** Douglas-Peucker takes quadratic time on a beat to windward, so it is given short chunks. */
const CHUNK_SIZE = 50;

/** Leaves out the points that lie within `tolerance` of the line through the others. */
export function simplifyLine<Item extends Point>(points: Item[], tolerance: number): Item[] {
  const result = points.slice(0, 1);
  for (let from = 0; from < points.length - 1; from += CHUNK_SIZE) {
    const chunk = simplify(points.slice(from, from + CHUNK_SIZE + 1), tolerance) as Item[];
    result.push(...chunk.slice(1));
  }
  return result;
}

/** Keeps a track of any length as a few thousand points, at a steady cost for each one added. */
export function createLine() {
  let simplified: TrackVertex[][] = [];
  let recent: TrackVertex[] = [];
  let bridges: TrackVertex[][] = [];
  let tolerance = FINEST_TOLERANCE;
  let bendCount = 0;
  let lon: number | null = null;

  function simplifyRecent(): void {
    if (recent.length < 2) return;
    const block = simplifyLine(recent, tolerance);
    const previous = simplified.at(-1);
    const isContinuation = previous && previous.at(-1) === block[0];
    simplified = isContinuation
      ? simplified.slice(0, -1).concat([previous.concat(block.slice(1))])
      : simplified.concat([block]);
    bendCount += block.length - (isContinuation ? 1 : 2);
    if (bendCount <= MAX_BEND_COUNT) return;
    tolerance *= 2;
    simplified = simplified.map((polyline) => simplifyLine(polyline, tolerance));
    bendCount = simplified.reduce((sum, polyline) => sum + polyline.length - 2, 0);
  }

  return {
    /** `connection` is how `point` joins the previous one. */
    addPoint(point: TrackProgress, connection: 'measured' | 'bridged' | 'none'): void {
      const previous = recent[recent.length - 1];
      if (connection !== 'measured' || recent.length > BLOCK_SIZE) {
        simplifyRecent();
        recent = connection === 'measured' ? recent.slice(-1) : [];
      }
      lon = lonNear(point.lon, lon ?? point.lon);
      const { lat, index, timeMs, distanceM, movingMs } = point;
      const { x, y } = toMercator({ lat, lon });
      const vertex = { lat, lon: point.lon, index, timeMs, distanceM, movingMs, x, y };
      recent.push(vertex);
      if (previous && connection === 'bridged') bridges = [...bridges, [previous, vertex]];
    },
    getLine: (): TrackLine => ({ simplified, recent: recent.slice(), bridges }),
  };
}

export const getPolylines = ({ simplified, recent }: TrackLine): TrackProgress[][] =>
  recent.length < 2 ? simplified : [...simplified, recent];
