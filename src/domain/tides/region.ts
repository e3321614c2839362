import { wrap360 } from '../angles';
import type { Bounds } from '../chart/bounds';
import type { LatLon } from '../geodesy';
import type { Harmonics, StationSite, StationSource, TideStation } from './station';

const REGION_SIZE_DEG = 15;

/**
 * The content of a region's file: its stations, grouped by source and then by reference station.
 * The harmonics of a reference station in another region are repeated, so each file stands alone.
 */
export type TideRegion = (StationSource & {
  groups: { harmonics: Harmonics; sites: StationSite[] }[];
})[];

const floorToRegion = (deg: number) => Math.floor(deg / REGION_SIZE_DEG) * REGION_SIZE_DEG;

/** Names the region by its south-west corner, in degrees east from 0 to 345: `n30e225`. */
export function getRegionKey({ lat, lon }: LatLon): string {
  const south = floorToRegion(lat);
  return `${south < 0 ? 's' : 'n'}${Math.abs(south)}e${wrap360(floorToRegion(lon))}`;
}

export function listRegionKeys({ west, south, east, north }: Bounds): string[] {
  const keys = new Set<string>();
  for (let lat = floorToRegion(south); lat <= north; lat += REGION_SIZE_DEG) {
    for (let lon = floorToRegion(west); lon <= east; lon += REGION_SIZE_DEG) {
      keys.add(getRegionKey({ lat, lon }));
    }
  }
  return [...keys];
}

export const listRegionStations = (region: TideRegion): TideStation[] =>
  region.flatMap(({ credit, isEstimate, groups }) =>
    groups.flatMap(({ harmonics, sites }) =>
      sites.map((site) => ({ ...site, credit, isEstimate, harmonics })),
    ),
  );
