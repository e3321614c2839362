import { boundsAround, isWithinBounds, type Bounds } from '../../domain/chart/bounds';
import { distanceM, type LatLon } from '../../domain/geodesy';
import { listRegionKeys, listRegionStations } from '../../domain/tides/region';
import { MAX_STATION_DISTANCE_M, type TideStation } from '../../domain/tides/station';
import { REGION_LOADERS } from '../../generated/tides';

/** At high latitudes a circle is slightly wider than `boundsAround` makes it. */
const SEARCH_RADIUS_M = 1.1 * MAX_STATION_DISTANCE_M;

/** The bundled tide stations. Each region's data is evaluated when a search first reaches it. */
export function createStationCatalog() {
  const stationsByRegion = new Map<string, TideStation[]>();

  function loadRegion(key: string): TideStation[] {
    const stations = stationsByRegion.get(key) ?? listRegionStations(REGION_LOADERS[key]?.() ?? []);
    stationsByRegion.set(key, stations);
    return stations;
  }

  function findStations(bounds: Bounds): TideStation[] {
    return listRegionKeys(bounds)
      .flatMap(loadRegion)
      .filter((station) => isWithinBounds(station, bounds));
  }

  /** Null if there is none within `MAX_STATION_DISTANCE_M`. */
  function findNearestStation(position: LatLon): TideStation | null {
    const [nearest] = findStations(boundsAround(position, SEARCH_RADIUS_M))
      .map((station) => ({ station, rangeM: distanceM(position, station) }))
      .sort((first, second) => first.rangeM - second.rangeM);
    return nearest && nearest.rangeM <= MAX_STATION_DISTANCE_M ? nearest.station : null;
  }

  return { findStations, findNearestStation };
}
