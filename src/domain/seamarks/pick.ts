import type { Feature } from 'geojson';

import { wrap180 } from '../angles';
import { distanceM, type LatLon } from '../geodesy';
import type { Waypoint } from '../navigation/waypoint';
import { seamarkSchema, type Seamark } from './seamark';

/** A place that the user has asked about, and the sea mark and the waypoint there, if any. */
export interface ChartPick {
  position: LatLon;
  mark: Seamark | null;
  waypoint?: Waypoint;
}

/** A waypoint this near to a sea mark stands for that mark. */
const SAME_OBJECT_M = 30;

/** Keeps the sea mark of `previous` if `waypoint` lies on it. */
export function createWaypointPick(waypoint: Waypoint, previous: ChartPick | null): ChartPick {
  const isOnMark = previous && distanceM(previous.position, waypoint) <= SAME_OBJECT_M;
  const position = { lat: waypoint.lat, lon: waypoint.lon };
  return { position, mark: isOnMark ? previous.mark : null, waypoint };
}

/** The nearest of the marks under a finger, or else the place itself. */
export function pickAt(touched: LatLon, drawn: Feature[]): ChartPick {
  const picks = drawn.flatMap(({ geometry, properties }) => {
    const mark = seamarkSchema.safeParse(properties).data;
    if (!mark || geometry.type !== 'Point') return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { mark, position: { lat, lon: wrap180(lon) } };
  });
  picks.sort((a, b) => distanceM(touched, a.position) - distanceM(touched, b.position));
  return picks[0] ?? { position: touched, mark: null };
}
