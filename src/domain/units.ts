import type { LengthUnit, Range } from './settings';

export const M_PER_NM = 1852;

/** Metres a second in one knot. */
export const MPS_PER_KN = M_PER_NM / 3600;

/** The speed that covers a distance in a time, which must be above zero. */
export const speedKn = (distM: number, elapsedMs: number): number =>
  distM / (elapsedMs / 1000) / MPS_PER_KN;

const M_PER_LENGTH_UNIT: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };

export const convertFromMetres = (lengthM: number, unit: LengthUnit): number =>
  lengthM / M_PER_LENGTH_UNIT[unit];

/** Rounded to a micrometre, so that no floating-point residue is stored or sent. */
export const convertToMetres = (length: number, unit: LengthUnit): number =>
  Math.round(length * M_PER_LENGTH_UNIT[unit] * 1e6) / 1e6;

/** The nearest whole number of `unit`, in metres. */
export const roundToLengthUnit = (lengthM: number, unit: LengthUnit): number =>
  convertToMetres(Math.round(convertFromMetres(lengthM, unit)), unit);

/** Limits in feet are rounded, so a length converted back to metres needs `clampToRange`. */
export function convertRangeFromMetres(rangeM: Range, unit: LengthUnit): Range {
  if (unit === 'm') return rangeM;
  return {
    min: Math.round(convertFromMetres(rangeM.min, unit)),
    max: Math.round(convertFromMetres(rangeM.max, unit)),
  };
}

export const clampToRange = (value: number, { min, max }: Range): number =>
  Math.min(max, Math.max(min, value));
