import { wrap180 } from '../angles';
import { destination, type LatLon } from '../geodesy';

/** -180 ≤ west < 180 and west ≤ east, so bounds across 180° have an east above 180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The same meridian, written within half a turn of another: -179 beside 179 is 181. */
export const lonNear = (lon: number, nearLon: number): number =>
  lon + 360 * Math.round((nearLon - lon) / 360);

/** Moves bounds by whole turns until their west is a longitude. */
export function wrapBounds({ west, south, east, north }: Bounds): Bounds {
  const shift = 360 * Math.round((wrap180(west) - west) / 360);
  return { west: west + shift, south, east: Math.min(east, west + 360) + shift, north };
}

/** The bounds of a path that takes the short way from each point to the next. */
export function boundsOf(points: readonly [LatLon, ...LatLon[]]): Bounds;
export function boundsOf(points: Iterable<LatLon>): Bounds | null;
export function boundsOf(points: Iterable<LatLon>): Bounds | null {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  let lon: number | null = null;
  for (const point of points) {
    lon = lonNear(point.lon, lon ?? point.lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (point.lat < bounds.south) bounds.south = point.lat;
    if (point.lat > bounds.north) bounds.north = point.lat;
  }
  return lon === null ? null : wrapBounds(bounds);
}

/** The bounds of a circle, and of any other points that must be seen with it. */
export function boundsAround(center: LatLon, radiusM: number, ...others: LatLon[]): Bounds {
  const rim = [0, 90, 180, 270].map((trueDeg) => destination(center, trueDeg, radiusM));
  return boundsOf([center, ...rim, ...others]);
}

export function isWithinBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  if (lat < bounds.south || lat > bounds.north) return false;
  const nearLon = lonNear(lon, (bounds.west + bounds.east) / 2);
  return nearLon >= bounds.west && nearLon <= bounds.east;
}

/** Its longitude is above 180 for bounds that lie mostly beyond 180°. */
export const getBoundsCenter = ({ west, south, east, north }: Bounds): LatLon => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});
