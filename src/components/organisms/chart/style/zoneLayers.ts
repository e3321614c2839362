import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@mapbox/mapbox-gl-style-spec';

import { PACK_FONTS } from '../../../../domain/chartCache/packStyle';
import type { Zone, ZoneKind } from '../../../../domain/seamarks/seamark';
import { SEAMARK_TILESET } from '../../../../domain/seamarks/tileset';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { getZonePatternImage, PATTERNED_ZONE_KINDS } from '../symbols/zoneDrawings';
import { byZoom, isOneOf, lookUp } from './expressions';

/** Every part of every zone is in one of these. */
export const ZONE_LAYER_IDS = [
  'zone-tint',
  'zone-limit',
  'zone-cable',
  'zone-pipeline',
  'zone-traffic',
];

const NAMES_FROM_ZOOM = 13;
const PATTERNS_FROM_ZOOM = 13;

/** Below this zoom, the mark at its centre identifies an anchorage. */
const ANCHORAGE_PATTERN_FROM_ZOOM = 15;

const FROM_TILES = { source: 'seamarks', 'source-layer': SEAMARK_TILESET.layers.zones };

const createFilter = (
  kinds: readonly ZoneKind[],
  parts: Zone['part'][],
): ExpressionSpecification => ['all', isOneOf('zoneKind', kinds), isOneOf('part', parts)];

const isInterior = isOneOf('part', ['interior']);
const isCable = isOneOf('type', ['cable_submarine']);
const isPipeline = isOneOf('type', ['pipeline_submarine']);
const isLaneAxis = createFilter(['trafficLane'], ['line']);
const isTraffic: ExpressionSpecification = [
  'any',
  isLaneAxis,
  createFilter(['trafficSeparator'], ['line', 'boundary']),
];
const isLimit: ExpressionSpecification = ['!', ['any', isInterior, isCable, isPipeline, isTraffic]];

const createFillLayers = (palette: ChartPalette): LayerSpecification[] => [
  {
    id: 'zone-tint',
    type: 'fill',
    ...FROM_TILES,
    filter: isInterior,
    paint: {
      'fill-color': palette.zone,
      'fill-opacity': lookUp('zoneKind', { trafficSeparator: 0.25 }, 0.04),
      'fill-antialias': false,
    },
  },
  ...PATTERNED_ZONE_KINDS.map((kind): LayerSpecification => ({
    id: `zone-pattern-${kind}`,
    type: 'fill',
    ...FROM_TILES,
    minzoom: kind === 'anchorage' ? ANCHORAGE_PATTERN_FROM_ZOOM : PATTERNS_FROM_ZOOM,
    filter: createFilter([kind], ['interior']),
    paint: {
      'fill-pattern': getZonePatternImage(kind, palette),
      'fill-opacity': 0.5,
      'fill-antialias': false,
    },
  })),
];

function createLineLayers(palette: ChartPalette): LayerSpecification[] {
  const createLayer = (
    name: string,
    filter: ExpressionSpecification,
    paint: LineLayerSpecification['paint'],
    layout: LineLayerSpecification['layout'] = {},
  ): LayerSpecification => ({
    id: `zone-${name}`,
    type: 'line',
    ...FROM_TILES,
    filter,
    layout,
    paint,
  });
  const colour = { 'line-color': palette.zone };
  return [
    createLayer('limit', isLimit, {
      ...colour,
      'line-width': byZoom({ 9: 0.7, 13: 1.4 }),
      'line-dasharray': [6, 3],
    }),
    // One tick in the middle of each dash. The area is on the left, where a negative offset points.
    createLayer(
      'ticks',
      createFilter(['noAnchoring', 'restricted', 'cable', 'pipeline'], ['boundary']),
      {
        ...colour,
        'line-width': byZoom({ 9: 2, 13: 5 }),
        'line-offset': byZoom({ 9: -1, 13: -2.5 }),
        'line-dasharray': [0, 0.7, 0.28, 1.54],
      },
    ),
    createLayer('traffic', isTraffic, {
      ...colour,
      'line-width': lookUp('type', { separation_line: 4 }, 1),
      'line-opacity': 0.3,
    }),
    createLayer('cable', isCable, {
      'line-pattern': getZonePatternImage('cableLine', palette),
      'line-width': byZoom({ 10: 4, 13: 8 }),
    }),
    createLayer('pipeline', isPipeline, { ...colour, 'line-width': byZoom({ 10: 0.6, 13: 1.2 }) }),
    createLayer(
      'pipeline-dots',
      isPipeline,
      { ...colour, 'line-width': byZoom({ 10: 2.5, 13: 5 }), 'line-dasharray': [0, 3] },
      { 'line-cap': 'round' },
    ),
  ];
}

const createSymbolLayers = ({ zone, accent, water }: ChartPalette): LayerSpecification[] => [
  {
    id: 'zone-arrow',
    type: 'symbol',
    ...FROM_TILES,
    // OpenStreetMap draws a lane in the direction of its traffic.
    filter: isLaneAxis,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'icon-image': 'trafficArrow',
      'icon-size': byZoom({ 7: 0.5, 13: 1.1 }),
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint: { 'icon-color': zone },
  },
  {
    id: 'zone-name',
    type: 'symbol',
    ...FROM_TILES,
    minzoom: NAMES_FROM_ZOOM,
    // An anchorage's name is beside its mark.
    filter: ['all', ['has', 'name'], ['!', isInterior], ['!', isOneOf('zoneKind', ['anchorage'])]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': ['get', 'name'],
      'text-font': PACK_FONTS.italic,
      'text-size': 12,
      'text-offset': [0, -1.1],
    },
    paint: { 'text-color': accent, 'text-halo-color': water, 'text-halo-width': 1.5 },
  },
];

/** Cables, pipelines, traffic schemes and regulated areas, after INT 1, sections L, M and N. */
export const createZoneLayers = (palette: ChartPalette): LayerSpecification[] => [
  ...createFillLayers(palette),
  ...createLineLayers(palette),
  ...createSymbolLayers(palette),
];
