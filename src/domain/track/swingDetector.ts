import { distanceM, type LatLon } from '../geodesy';

/** Wider than a yacht's swinging circle. */
export const SWING_DIAMETER_M = 200;

/** Wider than one sheer on a long rode. */
const MAX_SHEER_M = 100;
const SAMPLE_SPACING_M = 10;
const MAX_CONFINED_SAMPLES = 30;

/**
 * Second by second, sheering at anchor looks like slow sailing. It differs in never leaving a small
 * area. Returns a function that takes each slowly moving position, and returns true from when a path
 * of about 300 m has stayed within `MAX_SHEER_M` until the boat leaves her swinging circle.
 */
export function createSwingDetector(): (position: LatLon) => boolean {
  let samples: LatLon[] = [];

  return (position) => {
    const last = samples.at(-1);
    const spacingM = samples.length > MAX_CONFINED_SAMPLES ? SWING_DIAMETER_M : SAMPLE_SPACING_M;
    if (!last || distanceM(last, position) >= spacingM) {
      const farIndex = samples.findLastIndex((other) => distanceM(other, position) > MAX_SHEER_M);
      samples = [...samples.slice(farIndex + 1), position];
    }
    return samples.length > MAX_CONFINED_SAMPLES;
  };
}
