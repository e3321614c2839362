import { toRad } from '../angles';
import type { Viewport } from './camera';
import { worldPx } from './mercator';

/** In minutes of arc. */
const STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600];
const WIDEST_STEP = 1800;

/** Room for a label between two lines. */
const MIN_GAP_PX = 100;

function linesBetween(fromDeg: number, toDeg: number, pxPerDeg: number): number[] {
  const step = STEPS.find((minutes) => (minutes / 60) * pxPerDeg >= MIN_GAP_PX) ?? WIDEST_STEP;
  const first = Math.ceil((fromDeg * 60) / step);
  const last = Math.floor((toDeg * 60) / step);
  return Array.from({ length: last - first + 1 }, (_, index) => ((first + index) * step) / 60);
}

/** The round parallels and meridians in view. Meridians run on past 180°, as the bounds do. */
export function graticuleOf({ bounds, center, zoom }: Viewport) {
  const pxPerLonDeg = worldPx(zoom) / 360;
  return {
    lats: linesBetween(bounds.south, bounds.north, pxPerLonDeg / Math.cos(toRad(center.lat))),
    lons: linesBetween(bounds.west, bounds.east, pxPerLonDeg),
  };
}
