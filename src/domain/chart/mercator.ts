import { toDeg, toRad } from '../angles';
import { EARTH_RADIUS_M, type LatLon } from '../geodesy';

export interface Point {
  x: number;
  y: number;
}

/** Where the square world of Web Mercator ends. */
export const MAX_CHART_LAT = 85.051129;

/**
 * Web Mercator, with the world from 0 to 1: x eastward from 180° W, y southward from the top.
 * Longitudes are not wrapped either way, so 190° lies east of 170°.
 */
export function toMercator({ lat, lon }: LatLon): Point {
  const chartLat = Math.max(-MAX_CHART_LAT, Math.min(MAX_CHART_LAT, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRad(chartLat))) / (2 * Math.PI) };
}

export const fromMercator = ({ x, y }: Point): LatLon => ({
  lat: toDeg(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
  lon: (x - 0.5) * 360,
});

/** The width of the world on screen. Both chart engines count zoom in 512-pixel tiles. */
export const worldPx = (zoom: number): number => 512 * 2 ** zoom;

export const metresPerPx = (lat: number, zoom: number): number =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRad(lat))) / worldPx(zoom);
