import { toDeg, toRad, wrap180, wrap360 } from './angles';

/** Degrees on WGS 84; north and east are positive. */
export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;

/** Great-circle distance by the haversine formula. */
export function distanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRad(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRad(from.lat)) *
      Math.cos(toRad(to.lat)) *
      Math.sin(toRad(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The position of `to` in the plane that is tangent at `from`, in earth radii. */
export function projectToTangentPlane(from: LatLon, to: LatLon): { east: number; north: number } {
  const fromLat = toRad(from.lat);
  const toLat = toRad(to.lat);
  const dLon = toRad(to.lon - from.lon);
  const east = Math.sin(dLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(dLon);
  return { east, north };
}

/** Initial great-circle bearing, in degrees true. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const { east, north } = projectToTangentPlane(from, to);
  return wrap360(toDeg(Math.atan2(east, north)));
}

/** Where a great circle that starts on a true bearing ends after a distance. */
export function destination(from: LatLon, trueDeg: number, distM: number): LatLon {
  const arc = distM / EARTH_RADIUS_M;
  const lat = toRad(from.lat);
  const course = toRad(trueDeg);
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const dLon = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: toDeg(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: wrap180(from.lon + toDeg(dLon)),
  };
}
