import { magneticField } from 'magvar';

import type { LatLon } from './geodesy';

export interface EarthField {
  /** Positive east. */
  variationDeg: number;
  /** Positive where the field points below the horizon. */
  dipDeg: number;
  strengthUt: number;
  /** The date is past the model's five years, so these are the values of its last day. */
  expired: boolean;
}

const MODEL_FIRST_MS = Date.UTC(2025, 0, 1);
const MODEL_LAST_MS = Date.UTC(2029, 11, 31, 23, 59, 59);

/** The Earth's field by the World Magnetic Model 2025. */
export function earthField({ lat, lon }: LatLon, nowMs: number, altitudeKm = 0): EarthField {
  const when = new Date(Math.max(MODEL_FIRST_MS, Math.min(MODEL_LAST_MS, nowMs)));
  const { declination, inclination, f } = magneticField(lat, lon, altitudeKm, when);
  return {
    variationDeg: declination,
    dipDeg: inclination,
    strengthUt: f / 1000,
    expired: nowMs > MODEL_LAST_MS,
  };
}
