import { toRad, wrap360 } from '../angles';
import { bearingDeg, destination, distanceM, EARTH_RADIUS_M, type LatLon } from '../geodesy';

/** A shorter leg has no usable direction. */
const MIN_LEG_M = 1;

/** A straight line of this length on the chart stays within 1.5 m of the great circle at 70°. */
const MAX_DRAWN_SEGMENT_M = 5000;
const MAX_DRAWN_SEGMENTS = 500;

/** The great circle between two positions. */
export interface Leg {
  from: LatLon;
  to: LatLon;
}

interface LegOffset {
  /** Positive to the right of the leg. */
  xteM: number;
  /** Along the leg to its end. Negative once the end has passed abeam. */
  remainingM: number;
}

export const createLeg = (from: LatLon | null | undefined, to: LatLon | undefined): Leg | null =>
  from && to && distanceM(from, to) >= MIN_LEG_M ? { from, to } : null;

/** The true course on which the leg reaches its end. */
export const getFinalCourseDeg = ({ from, to }: Leg): number => wrap360(bearingDeg(to, from) + 180);

/** Solves the right spherical triangle of the leg's end, `position` and its foot on the leg. */
export function getLegOffset({ from, to }: Leg, position: LatLon): LegOffset {
  const arc = distanceM(to, position) / EARTH_RADIUS_M;
  const angle = toRad(bearingDeg(to, from) - bearingDeg(to, position));
  return {
    xteM: EARTH_RADIUS_M * Math.asin(Math.sin(arc) * Math.sin(angle)),
    remainingM: EARTH_RADIUS_M * Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)),
  };
}

/** `fraction` runs from 0 at the leg's start to 1 at its end. */
export const interpolateLeg = ({ from, to }: Leg, fraction: number): LatLon =>
  destination(from, bearingDeg(from, to), fraction * distanceM(from, to));

/** Adds positions between `points`, so that the chart draws the great circles that XTE refers to. */
export const densifyPath = (points: readonly LatLon[]): LatLon[] =>
  points.flatMap((to, index) => {
    const from = points[index - 1];
    if (!from) return to;
    const segmentCount = Math.min(
      MAX_DRAWN_SEGMENTS,
      Math.ceil(distanceM(from, to) / MAX_DRAWN_SEGMENT_M),
    );
    const between = Array.from({ length: segmentCount - 1 }, (_, step) =>
      interpolateLeg({ from, to }, (step + 1) / segmentCount),
    );
    return [...between, to];
  });

export const getPathLengthM = (points: readonly LatLon[]): number =>
  points.reduce((totalM, to, index) => totalM + distanceM(points[index - 1] ?? to, to), 0);
