import type { Bounds } from '../chart/bounds';
import { areaFor, encloses, getCenterBounds, type Area } from './area';
import { HOUR_MS } from './frame';

const FRESH_FOR_MS = 3 * HOUR_MS;

/** Zooming in asks again only once a saved grid is this many times coarser than need be. */
const COARSE_RATIO = 1.5;

/** What is known of a forecast on the phone without opening it. */
export interface SavedForecast {
  area: Area;
  fetchedMs: number;
  /** The time of its last step. */
  endMs: number;
}

/** One that seems to come from the future has an unknown age, and so has expired. */
export const isFresh = ({ fetchedMs, endMs }: SavedForecast, nowMs: number): boolean =>
  nowMs >= fetchedMs && nowMs - fetchedMs < FRESH_FOR_MS && nowMs <= endMs;

/** Whether a request for `bounds` would give a much finer grid. */
export const isTooCoarse = ({ area }: SavedForecast, bounds: Bounds): boolean =>
  area.stepDeg > areaFor(bounds).stepDeg * COARSE_RATIO;

/** Whether there is nothing to gain by a request for `bounds`. */
export const isSufficient = (saved: SavedForecast, bounds: Bounds): boolean =>
  encloses(saved.area, bounds) && !isTooCoarse(saved, bounds);

/** Of those that reach the middle of the bounds: one that fills them, the finest, the newest. */
export function findBestForecast(
  saved: readonly SavedForecast[],
  bounds: Bounds,
): SavedForecast | null {
  const center = getCenterBounds(bounds);
  const fills = ({ area }: SavedForecast) => Number(encloses(area, bounds));
  const [best] = saved
    .filter(({ area }) => encloses(area, center))
    .sort(
      (a, b) => fills(b) - fills(a) || a.area.stepDeg - b.area.stepDeg || b.fetchedMs - a.fetchedMs,
    );
  return best ?? null;
}
