import type { SwingArea } from '../anchor/zone';
import { STALE_AFTER_MS } from '../fix/fix';
import { distanceM } from '../geodesy';
import type { BoatMessage } from './wire';

export const getDistanceFromAnchorM = ({ pos, anchor }: BoatMessage): number | null =>
  pos && anchor ? distanceM(anchor, pos) : null;

export const isOutsideCircle = (message: BoatMessage): boolean =>
  (getDistanceFromAnchorM(message) ?? 0) > message.radius;

export const getReportedArea = ({ anchor, radius, sector }: BoatMessage): SwingArea | null =>
  anchor ? { ...anchor, radiusM: radius, sector } : null;

export const hasLiveFix = ({ pos, fixAgeS = 0 }: BoatMessage): boolean =>
  pos !== null && fixAgeS * 1000 <= STALE_AFTER_MS;

export const getBoatBattery = ({ batteryPct: pct, charging = false }: BoatMessage) =>
  pct === undefined ? null : { pct, charging };
