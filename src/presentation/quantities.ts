import { magneticFromTrue, trueFromMagnetic, wrap360, type NorthRef } from '../domain/angles';
import type { SpeedUnit } from '../domain/settings';
import { M_PER_NM, MPS_PER_KN } from '../domain/units';

export const UNKNOWN = '---';

type Maybe = number | null | undefined;

/** A value ready to show: its parts for a card, and `text` for a sentence. */
export interface FormattedValue {
  digits: string;
  unit: string;
  text: string;
}

export function formatValue(value: Maybe, decimals: number, unit: string): FormattedValue {
  if (value == null || !Number.isFinite(value)) return { digits: UNKNOWN, unit, text: UNKNOWN };
  // Parsing it again turns "-0.0" into "0.0".
  const digits = Number(value.toFixed(decimals)).toFixed(decimals);
  return { digits, unit, text: `${digits} ${unit}` };
}

const PER_KNOT: Record<SpeedUnit, number> = { kn: 1, 'km/h': M_PER_NM / 1000, 'm/s': MPS_PER_KN };

export const convertSpeed = (kn: number, unit: SpeedUnit): number => kn * PER_KNOT[unit];

export const formatSpeed = (kn: Maybe, unit: SpeedUnit, decimals = 1): FormattedValue =>
  formatValue(kn == null ? null : convertSpeed(kn, unit), decimals, unit);

export const formatMiles = (nm: Maybe): FormattedValue =>
  formatValue(nm, (nm ?? 0) < 99.995 ? 2 : 1, 'nm');

/** Metres below one nautical mile, then miles. */
export const formatDistance = (m: Maybe): FormattedValue =>
  m != null && m >= M_PER_NM ? formatMiles(m / M_PER_NM) : formatValue(m, 0, 'm');

/** From 000 to 359, with M or T: `045°M`. */
export function formatDirection(deg: Maybe, ref: NorthRef): FormattedValue {
  const unit = ref === 'true' ? 'T' : 'M';
  if (deg == null) return { digits: UNKNOWN, unit, text: UNKNOWN };
  const digits = `${String(wrap360(Math.round(deg))).padStart(3, '0')}°`;
  return { digits, unit, text: digits + unit };
}

/** A direction in the wanted reference, or in its own where variation is unknown. */
export function formatTrueDirection(
  deg: Maybe,
  own: NorthRef,
  wanted: NorthRef,
  variationDeg: number | null,
): FormattedValue {
  if (variationDeg === null || own === wanted) return formatDirection(deg, own);
  const convert = wanted === 'true' ? trueFromMagnetic : magneticFromTrue;
  return formatDirection(deg == null ? null : convert(deg, variationDeg), wanted);
}

/** `13.0° E` */
export const formatVariation = (deg: Maybe): string =>
  deg == null ? UNKNOWN : `${Math.abs(deg).toFixed(1)}° ${deg < 0 ? 'W' : 'E'}`;

/** Signed whole degrees, positive to starboard, and the side that is down. */
export function formatHeel(deg: Maybe): {
  digits: string;
  side: 'port' | 'starboard' | 'level' | null;
} {
  if (deg == null) return { digits: UNKNOWN, side: null };
  const whole = Math.round(Math.abs(deg));
  if (whole === 0) return { digits: '0°', side: 'level' };
  return deg < 0
    ? { digits: `-${whole}°`, side: 'port' }
    : { digits: `+${whole}°`, side: 'starboard' };
}
