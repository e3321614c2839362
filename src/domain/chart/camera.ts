import { toRad, wrap180 } from '../angles';
import type { LatLon } from '../geodesy';
import { lonNear, wrapBounds, type Bounds } from './bounds';
import { fromMercator, MAX_CHART_LAT, toMercator, worldPx, type Point } from './mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;

/** Close enough to tell one berth from the next. */
const CLOSEST_FIT_ZOOM = 17;

export interface Camera {
  center: LatLon;
  zoom: number;
  /** The true direction that is up on the screen. */
  bearingDeg: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a chart of some size shows. On a turned chart the bounds enclose its four corners. */
export interface Viewport extends Camera, Size {
  bounds: Bounds;
}

/** Asks for the closest north-up view that holds some bounds. */
export interface Fit {
  fit: Bounds;
  paddingPx?: number;
  maxZoom?: number;
}

export const clampZoom = (zoom: number): number => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

export function fitCamera(
  { fit, paddingPx = 32, maxZoom = CLOSEST_FIT_ZOOM }: Fit,
  { width, height }: Size,
): Camera {
  const topLeft = toMercator({ lat: fit.north, lon: fit.west });
  const bottomRight = toMercator({ lat: fit.south, lon: fit.east });
  const zoomFor = (sidePx: number, span: number) =>
    Math.log2(Math.max(sidePx - 2 * paddingPx, sidePx / 4, 1) / (span * worldPx(0)));
  const middle = fromMercator({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  const across = zoomFor(width, bottomRight.x - topLeft.x);
  const down = zoomFor(height, bottomRight.y - topLeft.y);
  return {
    center: { lat: middle.lat, lon: wrap180(middle.lon) },
    zoom: clampZoom(Math.min(across, down, maxZoom)),
    bearingDeg: 0,
  };
}

function turn({ x, y }: Point, clockwiseDeg: number): Point {
  const cos = Math.cos(toRad(clockwiseDeg));
  const sin = Math.sin(toRad(clockwiseDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Pixels from the top left corner, taking the longitude as written: for unwrapped lines. */
export function project(view: Camera & Size, position: LatLon): Point {
  const from = toMercator(view.center);
  const to = toMercator(position);
  const { x, y } = turn({ x: to.x - from.x, y: to.y - from.y }, -view.bearingDeg);
  const scale = worldPx(view.zoom);
  return { x: view.width / 2 + x * scale, y: view.height / 2 + y * scale };
}

function unproject(view: Camera & Size, pixel: Point): LatLon {
  const from = toMercator(view.center);
  const offset = { x: pixel.x - view.width / 2, y: pixel.y - view.height / 2 };
  const { x, y } = turn(offset, view.bearingDeg);
  const scale = worldPx(view.zoom);
  return fromMercator({ x: from.x + x / scale, y: from.y + y / scale });
}

/** Pixels from the top left corner, on whichever side of 180° is nearer. */
export const toScreen = (view: Camera & Size, { lat, lon }: LatLon): Point =>
  project(view, { lat, lon: lonNear(lon, view.center.lon) });

export function fromScreen(view: Camera & Size, pixel: Point): LatLon {
  const { lat, lon } = unproject(view, pixel);
  return { lat, lon: wrap180(lon) };
}

export function viewportOf(
  { center, zoom, bearingDeg }: Camera,
  { width, height }: Size,
): Viewport {
  const view = { center, zoom, bearingDeg, width, height };
  const corners = [0, width].flatMap((x) => [0, height].map((y) => unproject(view, { x, y })));
  const lats = corners.map(({ lat }) => lat);
  const lons = corners.map(({ lon }) => lon);
  const bounds = wrapBounds({
    west: Math.min(...lons),
    south: Math.max(-MAX_CHART_LAT, Math.min(...lats)),
    east: Math.max(...lons),
    north: Math.min(MAX_CHART_LAT, Math.max(...lats)),
  });
  return { ...view, bounds };
}
