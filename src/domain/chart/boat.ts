import type { Feature } from 'geojson';

import { UNDER_WAY_KN } from '../fix/fix';
import { destination, type LatLon } from '../geodesy';
import { MPS_PER_KN } from '../units';
import { circleFeature, lineFeature, pointFeature } from './features';

/** A tenth of an hour, so the vector's length in cables is the speed in knots. */
const VECTOR_MINUTES = 6;

/** What is known of a boat. */
export interface BoatPlot {
  position: LatLon;
  /** The position is fresh. */
  live: boolean;
  hdgTrueDeg?: number | null;
  cogDeg?: number | null;
  sogKn?: number | null;
  accM?: number | null;
}

/** Where the boat will be after each minute, and the line through those places. */
function vectorFeatures(position: LatLon, cogDeg: number, sogKn: number): Feature[] {
  const ahead = Array.from({ length: VECTOR_MINUTES }, (_, minute) =>
    destination(position, cogDeg, sogKn * MPS_PER_KN * 60 * (minute + 1)),
  );
  return [
    lineFeature([position, ...ahead], { role: 'vector' }),
    ...ahead.map((place) => pointFeature(place, { role: 'minute' })),
  ];
}

/**
 * The `hull` points along the heading, or else the course; with neither the boat is a `spot`.
 * A stale position is only marked `last`: it has no vector and no accuracy to promise.
 */
export function boatFeatures({
  position,
  live,
  hdgTrueDeg,
  cogDeg,
  sogKn,
  accM,
}: BoatPlot): Feature[] {
  if (!live) return [pointFeature(position, { role: 'last' })];
  const underWay = cogDeg != null && sogKn != null && sogKn >= UNDER_WAY_KN;
  const trueDeg = hdgTrueDeg ?? (underWay ? cogDeg : null);
  return [
    ...(accM ? [circleFeature(position, accM, { role: 'accuracy' })] : []),
    ...(underWay ? vectorFeatures(position, cogDeg, sogKn) : []),
    pointFeature(position, trueDeg === null ? { role: 'spot' } : { role: 'hull', trueDeg }),
  ];
}
