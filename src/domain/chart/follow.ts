import { turnDeg } from '../angles';
import { UNDER_WAY_KN, type Fix } from '../fix/fix';
import type { LatLon } from '../geodesy';
import { fromScreen, MIN_ZOOM, toScreen, type Camera, type Size } from './camera';

export const ORIENTATIONS = ['northUp', 'courseUp'] as const;

type Orientation = (typeof ORIENTATIONS)[number];

/** A boat yaws this much in a seaway, and the chart should not swing with her. */
const YAW_DEG = 8;

/** With the course up, the boat sits this share of the height below the middle, to show more ahead. */
const LOOK_AHEAD = 0.12;

/** A pinch that leaves the middle within this share of the chart's shorter side is only a zoom. */
const PINCH_DRIFT = 0.3;

/** A step this small is made at once: gliding after every fix would keep the screen redrawing. */
const STEP_PX = 12;
const GLIDE_MS = 300;

/** What is up on a course-up chart. It holds still while the boat has no course. */
export function courseUpDeg(nowUpDeg: number, { sogKn, cogDeg }: Pick<Fix, 'sogKn' | 'cogDeg'>) {
  if (cogDeg === null || (sogKn ?? 0) < UNDER_WAY_KN) return nowUpDeg;
  return Math.abs(turnDeg(nowUpDeg, cogDeg)) > YAW_DEG ? cogDeg : nowUpDeg;
}

/** How the user wants the chart to look. */
export interface Outlook {
  orientation: Orientation;
  zoom: number;
  /** Where the user has moved the chart to; null while it follows the boat. */
  pannedTo: LatLon | null;
  /** The true direction that is up on the screen. */
  upDeg: number;
}

/** What a phone that has never had a position shows. */
export const WHOLE_OCEAN: Camera = { center: { lat: 30, lon: -40 }, zoom: MIN_ZOOM, bearingDeg: 0 };

export function cameraFor(outlook: Outlook, boat: LatLon | null, heightPx: number): Camera {
  const { orientation, pannedTo, zoom, upDeg } = outlook;
  const middle = pannedTo ?? boat;
  if (!middle) return WHOLE_OCEAN;
  const camera = { center: { lat: middle.lat, lon: middle.lon }, zoom, bearingDeg: upDeg };
  if (pannedTo || orientation === 'northUp') return camera;
  const ahead = { x: 0, y: -heightPx * LOOK_AHEAD };
  return { ...camera, center: fromScreen({ ...camera, width: 0, height: 0 }, ahead) };
}

function shiftPx(from: Camera, to: Camera): number {
  const { x, y } = toScreen({ ...to, width: 0, height: 0 }, from.center);
  return Math.hypot(x, y);
}

const sameZoom = (from: Camera, to: Camera) => Math.abs(to.zoom - from.zoom) < 0.001;

const sameZoomAndBearing = (from: Camera, to: Camera) =>
  sameZoom(from, to) && Math.abs(turnDeg(from.bearingDeg, to.bearingDeg)) < 0.1;

export const isSameCamera = (from: Camera, to: Camera): boolean =>
  sameZoomAndBearing(from, to) && shiftPx(from, to) < 0.01;

/** A pan lets go of the boat. A slip of the finger, or a pinch near the middle, does not. */
export const isPan = (from: Camera, to: Camera & Size): boolean =>
  shiftPx(from, to) > (sameZoom(from, to) ? STEP_PX : PINCH_DRIFT * Math.min(to.width, to.height));

/** How long a move takes. A leap to somewhere far off the screen is made at once, like a step. */
export function glideMs(from: Camera & Size, to: Camera): number {
  const shift = shiftPx(from, to);
  const isStep = shift <= STEP_PX && sameZoomAndBearing(from, to);
  return isStep || shift > 2 * Math.max(from.width, from.height) ? 0 : GLIDE_MS;
}
