import { wrapBounds, type Bounds } from '../chart/bounds';
import { toScreen, type Viewport } from '../chart/camera';
import { toMercator, worldPx, type Point } from '../chart/mercator';
import type { LatLon } from '../geodesy';
import type { TideStation } from './station';

/** Stations are drawn from this zoom level. */
export const MIN_STATION_ZOOM = 9;

const MIN_SPACING_PX = 48;

const getPointDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** Expands `bounds` to multiples of a tile's width, so that small camera moves give equal bounds. */
export function snapBounds({ west, south, east, north }: Bounds, zoomLevel: number): Bounds {
  const stepDeg = 360 / 2 ** zoomLevel;
  return wrapBounds({
    west: Math.floor(west / stepDeg) * stepDeg,
    south: Math.floor(south / stepDeg) * stepDeg,
    east: Math.ceil(east / stepDeg) * stepDeg,
    north: Math.ceil(north / stepDeg) * stepDeg,
  });
}

/** Leaves out stations whose symbols would crowd others. Reference stations take precedence. */
export function selectSpacedStations(stations: TideStation[], zoomLevel: number): TideStation[] {
  const minSpacing = MIN_SPACING_PX / worldPx(zoomLevel);
  const references = stations.filter((station) => !station.offsets);
  const subordinates = stations.filter((station) => station.offsets);
  const selected: { station: TideStation; point: Point }[] = [];
  for (const station of [...references, ...subordinates]) {
    const point = toMercator(station);
    if (selected.every((other) => getPointDistance(point, other.point) >= minSpacing)) {
      selected.push({ station, point });
    }
  }
  return selected.map(({ station }) => station);
}

/** The station drawn nearest to `touched`, within `radiusPx`, unless `otherTarget` is nearer still. */
export function findTappedStation(
  stations: TideStation[],
  view: Viewport,
  {
    touched,
    otherTarget,
    radiusPx,
  }: { touched: LatLon; otherTarget: LatLon | null; radiusPx: number },
): TideStation | null {
  const getDistancePx = (position: LatLon) =>
    getPointDistance(toScreen(view, touched), toScreen(view, position));
  const maxDistancePx = Math.min(radiusPx, otherTarget ? getDistancePx(otherTarget) : Infinity);
  const [nearest = null] = stations
    .filter((station) => getDistancePx(station) < maxDistancePx)
    .sort((first, second) => getDistancePx(first) - getDistancePx(second));
  return nearest;
}
