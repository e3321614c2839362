export const toRad = (deg: number): number => (deg * Math.PI) / 180;

export const toDeg = (rad: number): number => (rad * 180) / Math.PI;

/** Any angle as a compass direction, 0 ≤ result < 360. */
export function wrap360(deg: number): number {
  return deg > 0 && deg < 360 ? deg : ((deg % 360) + 360) % 360;
}

/** Any angle as a longitude or a signed turn, -180 ≤ result < 180. */
export function wrap180(deg: number): number {
  return deg >= -180 && deg < 180 ? deg : wrap360(deg + 180) - 180;
}

/** The short way round from one direction to another; positive is to starboard. */
export const turnDeg = (fromDeg: number, towardDeg: number): number => wrap180(towardDeg - fromDeg);

export type NorthRef = 'magnetic' | 'true';

/** Variation is positive east. */
export const trueFromMagnetic = (magDeg: number, variationDeg: number): number =>
  wrap360(magDeg + variationDeg);

export const magneticFromTrue = (trueDeg: number, variationDeg: number): number =>
  wrap360(trueDeg - variationDeg);
