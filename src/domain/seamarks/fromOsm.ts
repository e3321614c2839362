import type { Feature, Point } from 'geojson';
import * as z from 'zod/mini';

import { wrap180 } from '../angles';
import { boundsOf } from '../chart/bounds';
import { describeAppearance } from './appearance';
import { describeLight } from './light';
import type { MarkKind, Seamark } from './seamark';
import { byTagValue, keysFor, textOf, wordOf, wordsOf, type Tags } from './tags';

export type SkipReason =
  'notAFeature' | 'notASeamark' | 'closedLine' | 'lineOrZone' | 'badPosition';

const keysOf = keysFor('category', 'information');

const kindOf = byTagValue<MarkKind>({
  lateral: ['buoy_lateral', 'beacon_lateral'],
  cardinal: ['buoy_cardinal', 'beacon_cardinal'],
  isolatedDanger: ['buoy_isolated_danger', 'beacon_isolated_danger'],
  safeWater: ['buoy_safe_water', 'beacon_safe_water'],
  special: ['buoy_special_purpose', 'beacon_special_purpose'],
  light: ['light', 'light_major', 'light_minor', 'light_float', 'light_vessel'],
  wreck: ['wreck'],
  rock: ['rock'],
  obstruction: ['obstruction'],
  mooring: ['mooring'],
  anchorage: ['anchorage', 'anchor_berth'],
});

/** A light that carries this far is one to make a landfall by. */
const LANDFALL_RANGE_NM = 15;

function minZoomOf(kind: MarkKind, type: string, { flare, lightRangeNm = 0 }: Partial<Seamark>) {
  if (type === 'light_major' || type === 'light_vessel' || lightRangeNm >= LANDFALL_RANGE_NM)
    return 6;
  return (kind === 'mooring' || kind === 'other') && !flare ? 12 : 9;
}

function describe(type: string, tags: Tags): Seamark {
  const light = describeLight(tags);
  // A lighthouse is often mapped as a landmark that has a light.
  const kind = kindOf(type) ?? (type === 'landmark' && light.flare ? 'light' : 'other');
  const hasRacon = wordOf(tags, 'seamark:radar_transponder:category') === 'racon';
  const category = wordsOf(tags, keysOf(type).category)[0];
  const look = describeAppearance({ kind, type, category }, tags);
  // Field by field: spreading the parts makes a large extract take several times as long.
  return {
    kind,
    type,
    category,
    name: textOf(tags, 'seamark:name') ?? textOf(tags, 'name') ?? textOf(tags, 'ref'),
    minZoom: minZoomOf(kind, type, light),
    symbol: look.symbol,
    colour: look.colour,
    secondColour: look.secondColour,
    pattern: look.pattern,
    topmark: look.topmark,
    topmarkColour: look.topmarkColour,
    colours: look.colours,
    flare: light.flare,
    light: light.light,
    lightHeightM: light.lightHeightM,
    lightRangeNm: light.lightRangeNm,
    sectors: light.sectors,
    fogSignal: wordOf(tags, 'seamark:fog_signal:category'),
    racon: hasRacon ? (textOf(tags, 'seamark:radar_transponder:group') ?? '') : undefined,
    note: textOf(tags, 'seamark:information') ?? textOf(tags, keysOf(type).information),
  };
}

const position = z.tuple(
  [z.number().check(z.gte(-180), z.lte(180)), z.number().check(z.gte(-90), z.lte(90))],
  z.unknown(),
);
const outline = z.array(position);

/** How deep points and areas nest their positions. */
const NESTING = new Map<unknown, number>([
  ['Point', 0],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

function middleOf(coordinates: unknown, nesting: number): number[] | null {
  const positions =
    outline.safeParse(nesting ? [coordinates].flat(nesting) : [coordinates]).data ?? [];
  const bounds = boundsOf(positions.map(([lon, lat]) => ({ lat, lon })));
  return bounds && [wrap180((bounds.west + bounds.east) / 2), (bounds.south + bounds.north) / 2];
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isClosedLine = ({ type, coordinates }: Record<string, unknown>): boolean =>
  type === 'LineString' &&
  Array.isArray(coordinates) &&
  coordinates.length >= 4 &&
  String(coordinates[0]) === String(coordinates.at(-1));

/**
 * Turns one GeoJSON feature with OpenStreetMap's tags into the point that a tile holds.
 *
 * An anchorage, wreck or lighthouse mapped as an outline becomes its middle. Lines and other zones,
 * such as cables and traffic lanes, are skipped: one symbol would misplace them.
 */
export function seamarkFromOsm(
  osm: unknown,
): { feature: Feature<Point, Seamark> } | { skipped: SkipReason; type?: string } {
  if (!isRecord(osm) || osm.type !== 'Feature') return { skipped: 'notAFeature' };
  const properties = isRecord(osm.properties) ? osm.properties : {};
  const tags = isRecord(properties.tags) ? properties.tags : properties;
  const [type] = wordsOf(tags, 'seamark:type');
  if (!type) return { skipped: 'notASeamark' };
  if (!isRecord(osm.geometry)) return { skipped: 'badPosition', type };
  if (isClosedLine(osm.geometry)) return { skipped: 'closedLine', type };

  const mark = describe(type, tags);
  const nesting = NESTING.get(osm.geometry.type);
  if (nesting === undefined || (nesting > 0 && mark.kind === 'other' && !mark.flare))
    return { skipped: 'lineOrZone', type };
  const coordinates = middleOf(osm.geometry.coordinates, nesting);
  if (!coordinates) return { skipped: 'badPosition', type };
  return {
    feature: { type: 'Feature', geometry: { type: 'Point', coordinates }, properties: mark },
  };
}
