import type { Feature } from 'geojson';

import { wrap180 } from '../angles';
import { distanceM, type LatLon } from '../geodesy';
import type { Waypoint } from '../navigation/waypoint';
import {
  seamarkSchema,
  sectorSchema,
  zoneSchema,
  ZONE_KINDS,
  type Seamark,
  type Zone,
} from './seamark';

/** A place that the user has asked about, and the sea mark and the waypoint there, if any. */
export interface ChartPick {
  position: LatLon;
  mark: Seamark | null;
  waypoint?: Waypoint;
  /** The lines and areas there, most relevant first. Absent if there are none, or a mark is picked. */
  zones?: Zone[];
}

/** A waypoint this near to a sea mark stands for that mark. */
const SAME_OBJECT_M = 30;

/** Keeps the sea mark of `previous` if `waypoint` lies on it. */
export function createWaypointPick(waypoint: Waypoint, previous: ChartPick | null): ChartPick {
  const isOnMark = previous && distanceM(previous.position, waypoint) <= SAME_OBJECT_M;
  const position = { lat: waypoint.lat, lon: waypoint.lon };
  return { position, mark: isOnMark ? previous.mark : null, waypoint };
}

function parseMarkPick({ geometry, properties }: Feature): ChartPick | null {
  const mark = seamarkSchema.safeParse(properties).data;
  if (!mark || geometry.type !== 'Point') return null;
  const [lon = 0, lat = 0] = geometry.coordinates;
  return { mark, position: { lat, lon: wrap180(lon) } };
}

function parseSectorPick({ properties }: Feature): ChartPick | null {
  const sector = sectorSchema.safeParse(properties).data;
  if (!sector?.markJson) return null;
  const mark = seamarkSchema.safeParse(JSON.parse(sector.markJson)).data;
  return mark ? { mark, position: { lat: sector.lightLat, lon: sector.lightLon } } : null;
}

const findNearestPick = (position: LatLon, picks: (ChartPick | null)[]) =>
  picks
    .filter((pick) => pick !== null)
    .sort((a, b) => distanceM(position, a.position) - distanceM(position, b.position))[0];

const isLine = ({ part }: Zone) => part !== 'interior';

/** Lines precede interiors. A zone is listed once, although each tile and part returns it. */
function parseZones(features: Feature[]): Zone[] {
  const zones = features
    .flatMap(({ properties }) => zoneSchema.safeParse(properties).data ?? [])
    .sort(
      (a, b) =>
        Number(isLine(b)) - Number(isLine(a)) ||
        ZONE_KINDS.indexOf(a.zoneKind) - ZONE_KINDS.indexOf(b.zoneKind),
    );
  const keys = zones.map((zone) => JSON.stringify({ ...zone, part: null }));
  return zones.filter((_, index) => keys.findIndex((key) => key === keys[index]) === index);
}

/** Chooses among the `features` under a tap: a mark, then a line, a light's sector, or an area. */
export function resolvePick(position: LatLon, features: Feature[]): ChartPick {
  const markPick = findNearestPick(position, features.map(parseMarkPick));
  if (markPick) return markPick;
  const zones = parseZones(features);
  const sectorPick = findNearestPick(position, features.map(parseSectorPick));
  if (sectorPick && !zones.some(isLine)) return sectorPick;
  return { position, mark: null, zones: zones.length > 0 ? zones : undefined };
}

/** An area may fill the screen, so its interior yields to the weather while that is shown. */
export const hasPickCard = ({ mark, zones = [] }: ChartPick, isWeatherShown: boolean): boolean =>
  mark !== null || zones.some((zone) => isLine(zone) || !isWeatherShown);
