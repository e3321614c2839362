import { toRad, turnDeg, wrap180 } from './angles';
import { lonNear } from './chart/bounds';
import { fromMercator, toMercator } from './chart/mercator';
import { bearingDeg, destination, distanceM, type LatLon } from './geodesy';

/** The positions from which the object at `lat`, `lon` bears `trueDeg`. */
export interface PositionLine extends LatLon {
  trueDeg: number;
}

export interface BearingFix {
  position: LatLon;
  /** The triangle of error. Null unless each two of three lines cross. */
  triangle: { corners: LatLon[]; longestSideM: number } | null;
  /** The widest angle between two lines, from 0 to 90: bearings 170° apart cross at 10°. */
  crossingDeg: number;
  /** The largest difference between a line's bearing and that of its object from `position`. */
  residualDeg: number;
}

/** No object is seen from farther away than this. */
export const MAX_OBJECT_RANGE_M = 50_000;

/** Lines that cross at less are parallel within the error of a hand bearing. */
const MIN_CROSSING_DEG = 2;
/** At a shorter range, the error of the object's position outweighs that of the bearing. */
const MIN_WEIGHTED_RANGE_M = 200;
const ITERATION_COUNT = 5;

const listPairs = <Item>(items: Item[]): [Item, Item][] =>
  items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );

function getCrossingDeg([first, second]: [PositionLine, PositionLine]): number {
  const angleDeg = Math.abs(turnDeg(first.trueDeg, second.trueDeg));
  return Math.min(angleDeg, 180 - angleDeg);
}

/** The point of `line` at `rangeM` from its object. Meridians converge, so it is off the reciprocal. */
export function getLinePoint(line: PositionLine, rangeM: number): LatLon {
  let outwardDeg = line.trueDeg + 180;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    outwardDeg += turnDeg(bearingDeg(destination(line, outwardDeg, rangeM), line), line.trueDeg);
  }
  return destination(line, outwardDeg, rangeM);
}

/**
 * One step of weighted least squares on the Mercator plane, where a great-circle bearing becomes a
 * straight line by adding half the convergence of the meridians between `estimate` and the object.
 */
function refineEstimate(lines: PositionLine[], estimate: LatLon): LatLon {
  const origin = toMercator(estimate);
  const sums = { xx: 0, xy: 0, yy: 0, xOffset: 0, yOffset: 0 };
  for (const line of lines) {
    const lon = lonNear(line.lon, estimate.lon);
    const object = toMercator({ lat: line.lat, lon });
    const convergenceDeg = (lon - estimate.lon) * Math.sin(toRad(line.lat));
    const rhumbRad = toRad(line.trueDeg + convergenceDeg / 2);
    const normal = { x: Math.cos(rhumbRad), y: Math.sin(rhumbRad) };
    const offset = normal.x * (object.x - origin.x) + normal.y * (object.y - origin.y);
    const weight = Math.max(MIN_WEIGHTED_RANGE_M, distanceM(estimate, line)) ** -2;
    sums.xx += weight * normal.x * normal.x;
    sums.xy += weight * normal.x * normal.y;
    sums.yy += weight * normal.y * normal.y;
    sums.xOffset += weight * normal.x * offset;
    sums.yOffset += weight * normal.y * offset;
  }
  const determinant = sums.xx * sums.yy - sums.xy ** 2;
  const { lat, lon } = fromMercator({
    x: origin.x + (sums.yy * sums.xOffset - sums.xy * sums.yOffset) / determinant,
    y: origin.y + (sums.xx * sums.yOffset - sums.xy * sums.xOffset) / determinant,
  });
  return { lat, lon: wrap180(lon) };
}

const getResidualDeg = (line: PositionLine, position: LatLon): number =>
  Math.abs(turnDeg(line.trueDeg, bearingDeg(position, line)));

/** Null if `lines` are parallel, or meet behind an object or out of its sight. */
function findCrossing(lines: PositionLine[]): LatLon | null {
  const [firstLine] = lines;
  const areParallel = listPairs(lines).every((pair) => getCrossingDeg(pair) < MIN_CROSSING_DEG);
  if (!firstLine || areParallel) return null;
  let position: LatLon = firstLine;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    position = refineEstimate(lines, position);
  }
  const isOnObserverSide = (line: PositionLine) =>
    getResidualDeg(line, position) < 90 && distanceM(position, line) <= MAX_OBJECT_RANGE_M;
  return lines.every(isOnObserverSide) ? position : null;
}

function findTriangle(lines: PositionLine[]): BearingFix['triangle'] {
  const corners = listPairs(lines).flatMap((pair) => findCrossing(pair) ?? []);
  if (corners.length !== 3) return null;
  const sidesM = listPairs(corners).map(([from, to]) => distanceM(from, to));
  return { corners, longestSideM: Math.max(...sidesM) };
}

/** The fix from two or three `lines`. Null if they do not cross on the observer's side. */
export function computeBearingFix(lines: PositionLine[]): BearingFix | null {
  const position = findCrossing(lines);
  if (!position) return null;
  return {
    position,
    triangle: findTriangle(lines),
    crossingDeg: Math.max(...listPairs(lines).map(getCrossingDeg)),
    residualDeg: Math.max(...lines.map((line) => getResidualDeg(line, position))),
  };
}
