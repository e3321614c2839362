import { turnDeg } from '../angles';
import { UNDER_WAY_KN, type Fix } from '../fix/fix';
import type { LatLon } from '../geodesy';
import { fromScreen, MIN_ZOOM, toScreen, type Camera, type Size } from './camera';
import type { Point } from './mercator';
import { findUncoveredPoint, type ChartLayout } from './uncoveredPoint';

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

/** What is up on a course-up chart. It stays `upDeg` while the boat has no course. */
export function getCourseUpDeg(
  upDeg: number | null,
  { sogKn, cogDeg }: Pick<Fix, 'sogKn' | 'cogDeg'>,
): number | null {
  if (cogDeg === null || (sogKn ?? 0) < UNDER_WAY_KN) return upDeg;
  return upDeg === null || Math.abs(turnDeg(upDeg, cogDeg)) > YAW_DEG ? cogDeg : upDeg;
}

/** What determines the Chart tab's camera, besides the boat's position. */
export interface ChartViewState {
  orientation: Orientation;
  zoom: number;
  /** Where the user has moved the chart to; null while it follows the boat. */
  pannedTo: LatLon | null;
  /** The true course that is up on the screen; null in north-up, and until there is a course. */
  upDeg: number | null;
  /** How far the followed boat is moved from its usual pixel to keep it uncovered. */
  boatShiftPx: Point;
  /** The camera while there is neither a position nor `pannedTo`. */
  noPositionCamera: Camera;
}

/** A pan or a pinch, from its start to its latest frame. */
export interface ChartGesture {
  from: Camera;
  to: Camera & Size;
}

/** What a phone that has never had a position shows. */
export const WHOLE_OCEAN: Camera = { center: { lat: 30, lon: -40 }, zoom: MIN_ZOOM, bearingDeg: 0 };

const getLookAheadPx = (orientation: Orientation, heightPx: number): number =>
  orientation === 'courseUp' ? heightPx * LOOK_AHEAD : 0;

export function getBoatShiftPx(orientation: Orientation, layout: ChartLayout): Point {
  const { width, height } = layout;
  const preferred = { x: width / 2, y: height / 2 + getLookAheadPx(orientation, height) };
  const { x, y } = findUncoveredPoint(preferred, layout);
  return { x: x - preferred.x, y: y - preferred.y };
}

export function getChartCamera(
  state: ChartViewState,
  boat: LatLon | null,
  heightPx: number,
): Camera {
  const { orientation, pannedTo, zoom, upDeg, boatShiftPx } = state;
  const focus = pannedTo ?? boat;
  if (!focus) return state.noPositionCamera;
  const camera = { center: { lat: focus.lat, lon: focus.lon }, zoom, bearingDeg: upDeg ?? 0 };
  const offset = { x: -boatShiftPx.x, y: -boatShiftPx.y - getLookAheadPx(orientation, heightPx) };
  if (pannedTo || (offset.x === 0 && offset.y === 0)) return camera;
  return { ...camera, center: fromScreen({ ...camera, width: 0, height: 0 }, offset) };
}

function getCenterDistancePx(from: Camera, to: Camera): number {
  const { x, y } = toScreen({ ...to, width: 0, height: 0 }, from.center);
  return Math.hypot(x, y);
}

export const isSameZoom = (from: Camera, to: Camera): boolean =>
  Math.abs(to.zoom - from.zoom) < 0.001;

const isSameZoomAndBearing = (from: Camera, to: Camera) =>
  isSameZoom(from, to) && Math.abs(turnDeg(from.bearingDeg, to.bearingDeg)) < 0.1;

export const isSameCamera = (from: Camera, to: Camera): boolean =>
  isSameZoomAndBearing(from, to) && getCenterDistancePx(from, to) < 0.01;

/** A pan lets go of the boat. A slip of the finger, or a pinch near the middle, does not. */
export const isPan = (from: Camera, to: Camera & Size): boolean =>
  getCenterDistancePx(from, to) >
  (isSameZoom(from, to) ? STEP_PX : PINCH_DRIFT * Math.min(to.width, to.height));

/** How long a move takes. A leap to somewhere far off the screen is made at once, like a step. */
export function getGlideDurationMs(from: Camera & Size, to: Camera): number {
  const shift = getCenterDistancePx(from, to);
  const isStep = shift <= STEP_PX && isSameZoomAndBearing(from, to);
  return isStep || shift > 2 * Math.max(from.width, from.height) ? 0 : GLIDE_MS;
}
