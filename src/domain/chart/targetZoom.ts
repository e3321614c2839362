import { distanceM, type LatLon } from '../geodesy';
import { boundsAround } from './bounds';
import { fitCamera, type Size } from './camera';

/** Keeps the target clear of the controls at the chart's edges. */
const PADDING_PX = 72;
/** The fraction of the height that is centred on the boat, which sits low on a course-up chart. */
const USABLE_HEIGHT_FRACTION = 0.75;
const MIN_RADIUS_M = 20;
const ZOOM_STEP = 0.5;

/**
 * The zoom at which a chart of `size` that follows `boat` also shows `target`, in any orientation.
 * It returns `currentZoom` while that is near enough, so that GPS noise does not change the scale.
 */
export function getTargetZoom(
  boat: LatLon,
  target: LatLon,
  size: Size,
  currentZoom: number,
): number {
  const { zoom: maxZoom } = fitCamera(
    {
      fit: boundsAround(boat, Math.max(MIN_RADIUS_M, distanceM(boat, target))),
      paddingPx: PADDING_PX,
    },
    { width: size.width, height: size.height * USABLE_HEIGHT_FRACTION },
  );
  const isNearEnough = currentZoom <= maxZoom && maxZoom - currentZoom < 2 * ZOOM_STEP;
  return isNearEnough ? currentZoom : Math.floor(maxZoom / ZOOM_STEP) * ZOOM_STEP;
}
