import type { Feature, Geometry } from 'geojson';

import { readConditions, readNameAndNote, readRestrictions, readStatuses } from './details';
import type { Outline } from './geometry';
import type { Zone, ZoneKind } from './seamark';
import { createKeyLookup, createValueLookup, joinItems, readItems, type Tags } from './tags';
import { EXCLUDED_MIN_ZOOM } from './tileset';

const getKeys = createKeyLookup('category', 'product');

const getKindByType = createValueLookup<ZoneKind>({
  restricted: ['restricted_area', 'military_area'],
  cable: ['cable_submarine', 'cable_area'],
  pipeline: ['pipeline_submarine', 'pipeline_area'],
  trafficLane: ['separation_lane'],
  trafficSeparator: ['separation_zone', 'separation_line'],
  trafficLimit: [
    'separation_boundary',
    'separation_crossing',
    'separation_roundabout',
    'inshore_traffic_zone',
    'precautionary_area',
  ],
  anchorage: ['anchorage', 'anchor_berth'],
});

/** These enclose no area, even where they form a loop. */
const LINEAR_TYPES = [
  'cable_submarine',
  'pipeline_submarine',
  'separation_line',
  'separation_boundary',
];

const MIN_ZOOMS: Record<ZoneKind, number> = {
  trafficLane: 7,
  trafficSeparator: 7,
  trafficLimit: 7,
  restricted: 9,
  noAnchoring: 9,
  cable: 10,
  pipeline: 10,
  anchorage: 10,
};

const ENTRY_RESTRICTIONS = ['no_entry', 'restricted_entry', 'to_be_avoided'];

/** An area of any other type, such as a marine farm, is a zone if it has a restriction. */
function getZoneKind(type: string, tags: Tags, isArea: boolean): ZoneKind | undefined {
  const restrictions = readRestrictions(type, tags);
  const kind =
    getKindByType(type) ?? (isArea && restrictions.length > 0 ? 'restricted' : undefined);
  if (kind !== 'restricted' && kind !== 'anchorage') return kind;
  // Restrictions are also found in the category tag.
  const rules = [...restrictions, ...readItems(tags, [getKeys(type).category])];
  // A crossed anchor would suggest that a boat may sail through.
  if (rules.some((rule) => ENTRY_RESTRICTIONS.includes(rule))) return 'restricted';
  return rules.includes('no_anchoring') ? 'noAnchoring' : kind;
}

/** The features of the zones layer for a line or area; none if the chart does not draw its `type`. */
export function createZoneFeatures(type: string, tags: Tags, outline: Outline): Feature[] {
  const isArea = outline.polygons.length > 0 && !LINEAR_TYPES.includes(type);
  const zoneKind = getZoneKind(type, tags, isArea);
  if (!zoneKind) return [];

  const { category, product } = getKeys(type);
  const zone: Omit<Zone, 'part'> = {
    zoneKind,
    type,
    categories: joinItems(readItems(tags, [category, product])),
    zoneMinZoom: MIN_ZOOMS[zoneKind],
    ...readNameAndNote(type, tags),
    ...readConditions(type, tags, readStatuses(type, tags)),
  };
  const createFeature = (part: Zone['part'], geometry: Geometry): Feature => ({
    type: 'Feature',
    geometry,
    properties: { part, minZoom: EXCLUDED_MIN_ZOOM, ...zone },
  });
  const lines: Geometry = { type: 'MultiLineString', coordinates: outline.lines };
  if (!isArea) return [createFeature('line', lines)];
  // Tiling gives a polygon new edges at tile borders, so its own outline cannot be the boundary.
  return [
    createFeature('interior', { type: 'MultiPolygon', coordinates: outline.polygons }),
    createFeature('boundary', lines),
  ];
}
