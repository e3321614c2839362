import { boundsAround } from '../chart/bounds';
import { MAX_ZOOM, type Fit } from '../chart/camera';
import { bearingDeg, destination, distanceM, type LatLon } from '../geodesy';
import { sliceTrail, type TrailPoint } from './trail';
import type { SwingCircle } from './watch';

const ZOOM_OUT_FACTOR = 1.25;
const ALARM_PADDING_PX = 12;
const ALARM_MARGIN_FACTOR = 1.2;
const ALARM_TRAIL_AGE_MS = 15 * 60_000;

/** A view of the circle and a boat `distM` from the anchor. It widens in steps, not with each fix. */
export function getSwingFit(circle: SwingCircle, distM: number | null, paddingPx: number): Fit {
  const ratio = Math.max(1, (distM ?? 0) / circle.radiusM);
  const stepCount = Math.ceil(Math.log(ratio) / Math.log(ZOOM_OUT_FACTOR));
  const fit = boundsAround(circle, circle.radiusM * ZOOM_OUT_FACTOR ** stepCount);
  return { fit, paddingPx, maxZoom: MAX_ZOOM };
}

/** The closest view of the circle, the boat and the last 15 minutes of its trail. */
export function getAlarmFit(circle: SwingCircle, boat: LatLon | null, trail: TrailPoint[]): Fit {
  const points: LatLon[] = sliceTrail(trail, trail.at(-1)?.wallMs ?? 0, 0, ALARM_TRAIL_AGE_MS);
  if (boat) {
    const reachM = ALARM_MARGIN_FACTOR * distanceM(circle, boat);
    points.push(destination(circle, bearingDeg(circle, boat), reachM));
  }
  const fit = boundsAround(circle, circle.radiusM, ...points);
  return { fit, paddingPx: ALARM_PADDING_PX, maxZoom: MAX_ZOOM };
}
