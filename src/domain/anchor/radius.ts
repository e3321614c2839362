import * as z from 'zod/mini';

import type { LengthUnit, Range } from '../settings';
import { clampToRange, convertFromMetres, convertToMetres } from '../units';
import { RADIUS_RANGE_M } from './watch';

export const groundTackleSchema = z.object({
  /** Chain and warp let out. */
  rodeM: z.number(),
  depthM: z.number(),
  boatLengthM: z.number(),
});

export type GroundTackle = z.infer<typeof groundTackleSchema>;

export const TACKLE_RANGES = {
  rodeM: { min: 1, max: 300 },
  depthM: { min: 0.5, max: 100 },
  boatLengthM: { min: 2, max: 100 },
} satisfies Record<keyof GroundTackle, Range>;

const RADIUS_STEP: Record<LengthUnit, number> = { m: 5, ft: 10 };
const MIN_GPS_MARGIN_M = 10;

const convertStepsToRadiusM = (stepCount: number, unit: LengthUnit) =>
  clampToRange(convertToMetres(stepCount * RADIUS_STEP[unit], unit), RADIUS_RANGE_M);

/** The next multiple of 5 m or 10 ft from the displayed radius, in metres. */
export function stepRadius(radiusM: number, direction: 1 | -1, unit: LengthUnit): number {
  const stepCount = Math.round(convertFromMetres(radiusM, unit)) / RADIUS_STEP[unit];
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return convertStepsToRadiusM(nextStepCount, unit);
}

/**
 * The farthest that a phone at the stern can seem to be from a holding anchor: the reach of a taut
 * rode, the boat's length, and the GPS error twice, once in the anchor's position and once in the
 * boat's. Null if the rode does not reach the bottom.
 */
export function suggestRadius(
  { rodeM, depthM, boatLengthM }: GroundTackle,
  accM: number | null,
  unit: LengthUnit,
) {
  if (rodeM <= depthM) return null;
  const reachM = Math.sqrt(rodeM ** 2 - depthM ** 2);
  const gpsM = Math.max(MIN_GPS_MARGIN_M, 2 * (accM ?? 0));
  const stepCount = Math.ceil(
    convertFromMetres(reachM + boatLengthM + gpsM, unit) / RADIUS_STEP[unit],
  );
  return { radiusM: convertStepsToRadiusM(stepCount, unit), reachM, gpsM, scope: rodeM / depthM };
}
