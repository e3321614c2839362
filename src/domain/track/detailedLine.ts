import { lonNear } from '../chart/bounds';
import { toMercator, type Point } from '../chart/mercator';
import { EARTH_RADIUS_M } from '../geodesy';
import { simplifyLine } from './line';
import { isPoint, type Entry } from './pointsFile';
import { isWithinTrim, type TrackTrim } from './track';

/** A rectangle in Mercator units. */
export interface Box {
  min: Point;
  max: Point;
}

interface LineBlock {
  box: Box;
  /** The block's points, simplified to each of `LEVEL_TOLERANCES`. */
  levels: Point[][];
}

/**
 * A whole track to about a metre, in Mercator units that run on past 180°. Consecutive blocks of
 * one segment share a point.
 */
export type DetailedLine = LineBlock[];

const BLOCK_SIZE = 200;
const LEVEL_COUNT = 7;

/** In Mercator units: 1 m at the equator, 4 m, 16 m and so on. */
export const LEVEL_TOLERANCES = Array.from(
  { length: LEVEL_COUNT },
  (_, level) => 4 ** level / (2 * Math.PI * EARTH_RADIUS_M),
);

function createBlock(points: Point[]): LineBlock {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const levels: Point[][] = [];
  for (const tolerance of LEVEL_TOLERANCES) {
    levels.push(simplifyLine(levels.at(-1) ?? points, tolerance));
  }
  const min = { x: Math.min(...xs), y: Math.min(...ys) };
  const max = { x: Math.max(...xs), y: Math.max(...ys) };
  return { box: { min, max }, levels };
}

/** Builds the line from a points file, part by part. Gaps stay open: the way across is unknown. */
export function createDetailedLineBuilder(trim?: TrackTrim) {
  const blocks: DetailedLine = [];
  let pendingPoints: Point[] = [];
  let nextIndex = 0;
  let lon: number | null = null;

  function flushBlock(nextBlockStart: Point[]): void {
    if (pendingPoints.length > 1) blocks.push(createBlock(pendingPoints));
    pendingPoints = nextBlockStart;
  }

  function addEntry(entry: Entry): void {
    if (!isPoint(entry)) {
      if (entry.segment) flushBlock([]);
      return;
    }
    if (!isWithinTrim(nextIndex++, trim)) return;
    lon = lonNear(entry.lon, lon ?? entry.lon);
    const point = toMercator({ lat: entry.lat, lon });
    if (pendingPoints.push(point) > BLOCK_SIZE) flushBlock([point]);
  }

  return {
    addEntries: (entries: Entry[]): void => entries.forEach(addEntry),
    finishLine(): DetailedLine {
      flushBlock([]);
      return blocks;
    },
  };
}
