import * as z from 'zod/mini';

import type { Range } from '../settings';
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

const STEP_M = 5;
const LEAST_GPS_MARGIN_M = 10;

const withinRange = (radiusM: number) =>
  Math.min(RADIUS_RANGE_M.max, Math.max(RADIUS_RANGE_M.min, radiusM));

/** The next multiple of 5 m, up or down. */
export const stepRadius = (radiusM: number, direction: 1 | -1): number =>
  withinRange(direction * (Math.floor((direction * radiusM) / STEP_M) + 1) * STEP_M);

/**
 * The furthest that a phone at the stern can seem to be from a holding anchor: the reach of a taut
 * rode, the boat's length, and the GPS error twice, once in the anchor's position and once in the
 * boat's. Null if the rode does not reach the bottom.
 */
export function suggestRadius({ rodeM, depthM, boatLengthM }: GroundTackle, accM: number | null) {
  if (rodeM <= depthM) return null;
  const reachM = Math.sqrt(rodeM ** 2 - depthM ** 2);
  const gpsM = Math.max(LEAST_GPS_MARGIN_M, 2 * (accM ?? 0));
  const radiusM = withinRange(Math.ceil((reachM + boatLengthM + gpsM) / STEP_M) * STEP_M);
  return { radiusM, reachM, gpsM };
}
