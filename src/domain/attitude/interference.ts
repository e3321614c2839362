import type { EarthField } from '../variation';
import { dipDeg } from './frame';
import type { MotionSample } from './sample';
import { magnitude } from './vector';

const ANYWHERE_ON_EARTH_UT = { min: 20, max: 70 };
const STRENGTH_TOLERANCE = 0.25;
const DIP_TOLERANCE_DEG = 15;

/** Whether the measured field is unlike the Earth's: here if the place is known, else anywhere. */
export function isDisturbed({ gravity, field }: MotionSample, earth: EarthField | null): boolean {
  if (!field) return false;
  const strengthUt = magnitude(field);
  const plausible = earth
    ? Math.abs(strengthUt / earth.strengthUt - 1) <= STRENGTH_TOLERANCE &&
      Math.abs(dipDeg(field, gravity) - earth.dipDeg) <= DIP_TOLERANCE_DEG
    : strengthUt >= ANYWHERE_ON_EARTH_UT.min && strengthUt <= ANYWHERE_ON_EARTH_UT.max;
  return !plausible;
}
