import * as z from 'zod/mini';

import { toDeg, turnDeg, wrap360 } from '../angles';
import { destination, type LatLon } from '../geodesy';

/** Bearings from the anchor in degrees true. The sector runs clockwise from `fromDeg` to `toDeg`. */
export const sectorSchema = z.object({ fromDeg: z.number(), toDeg: z.number() });

export type Sector = z.infer<typeof sectorSchema>;

/** Closer to the anchor than this, GPS error can put the boat on any bearing. */
export const MIN_BEARING_DISTANCE_M = 10;

const MIN_WIDTH_DEG = 10;
const DEFAULT_WIDTH_DEG = 90;
const OUTLINE_STEP_DEG = 5;

const getWidthDeg = ({ fromDeg, toDeg: endDeg }: Sector) => wrap360(endDeg - fromDeg);

/** A new sector lies opposite `boatBearingDeg`, so that adding it rings no alarm. */
export function createDefaultSector(boatBearingDeg: number): Sector {
  const fromDeg = wrap360(Math.round(boatBearingDeg + 180 - DEFAULT_WIDTH_DEG / 2));
  return { fromDeg, toDeg: wrap360(fromDeg + DEFAULT_WIDTH_DEG) };
}

/** Turns one edge toward `bearingDeg`. It stops `MIN_WIDTH_DEG` short of the other edge. */
export function moveSectorEdge(sector: Sector, edge: keyof Sector, bearingDeg: number): Sector {
  const direction = edge === 'toDeg' ? 1 : -1;
  const widthDeg = getWidthDeg(sector);
  const requestedWidthDeg = widthDeg + direction * turnDeg(sector[edge], bearingDeg);
  const newWidthDeg = Math.max(MIN_WIDTH_DEG, Math.min(360 - MIN_WIDTH_DEG, requestedWidthDeg));
  const edgeDeg = sector[edge] + direction * (newWidthDeg - widthDeg);
  return { ...sector, [edge]: wrap360(Math.round(edgeDeg)) };
}

/**
 * Whether a position at `bearingDeg` and `distM` from the anchor is in `sector`. Null if an error of
 * `uncertaintyM`, which must be less than `distM`, reaches both sides of an edge.
 */
export function isInSector(
  sector: Sector,
  bearingDeg: number,
  distM: number,
  uncertaintyM: number,
): boolean | null {
  const halfWidthDeg = getWidthDeg(sector) / 2;
  const offCenterDeg = Math.abs(turnDeg(sector.fromDeg + halfWidthDeg, bearingDeg));
  const uncertaintyDeg = toDeg(Math.asin(uncertaintyM / distM));
  if (offCenterDeg + uncertaintyDeg <= halfWidthDeg) return true;
  return offCenterDeg - uncertaintyDeg > halfWidthDeg ? false : null;
}

/** The corners of the part of the circle in which `sector` rings. */
export function getSectorOutline(anchor: LatLon, radiusM: number, sector: Sector): LatLon[] {
  const widthDeg = getWidthDeg(sector);
  const stepCount = Math.max(1, Math.ceil(widthDeg / OUTLINE_STEP_DEG));
  const getArc = (distM: number) =>
    Array.from({ length: stepCount + 1 }, (_, index) =>
      destination(anchor, sector.fromDeg + (widthDeg * index) / stepCount, distM),
    );
  return [...getArc(MIN_BEARING_DISTANCE_M), ...getArc(radiusM).reverse()];
}
