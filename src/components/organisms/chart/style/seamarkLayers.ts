import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@mapbox/mapbox-gl-style-spec';

import { PACK_FONTS } from '../../../../domain/chartCache/packStyle';
import { BODIES, type Body } from '../../../../domain/seamarks/seamark';
import { SEAMARK_TILESET } from '../../../../domain/seamarks/tileset';
import { topmarkPaints, type ChartPalette } from '../../../../theme/chartPalette';
import { leanDeg, topmarkRise } from '../symbols/bodies';
import { OUTLINE_WIDTH, POSITION_RING } from '../symbols/drawing';
import { byZoom, isOneOf, lookUp } from './expressions';
import { SECTOR_LAYER_IDS } from './sectorLayers';
import { ZONE_LAYER_IDS } from './zoneLayers';

/** The layers that a tap queries. Every mark, zone and sector is in one of them. */
export const MARK_LAYER_IDS = [
  'seamark-body',
  'seamark-sign',
  ...ZONE_LAYER_IDS,
  ...SECTOR_LAYER_IDS,
];

const FLARES_FROM_ZOOM = 12;
const NAMES_FROM_ZOOM = 12;
const LIGHTS_FROM_ZOOM = 13;

const FROM_TILES = { source: 'seamarks', 'source-layer': SEAMARK_TILESET.layers.marks };
const hasBody = isOneOf('symbol', BODIES);
const isIslet = ['all', isOneOf('kind', ['rock']), isOneOf('waterLevel', ['dry'])];

/** Symbols shrink on a small-scale chart, where marks crowd together. */
const scaleByZoom = (px: number) => byZoom({ 9: 0.35 * px, 11: 0.48 * px, 13: px, 15: 1.1 * px });

const matchBody = (value: (body: Body) => unknown, otherwise: unknown) =>
  lookUp('symbol', Object.fromEntries(BODIES.map((body) => [body, value(body)])), otherwise);

/** A mark never gives way to another, nor to a label. */
const createPartLayer = (
  name: string,
  filter: ExpressionSpecification,
  layout: SymbolLayerSpecification['layout'],
  paint: SymbolLayerSpecification['paint'],
): SymbolLayerSpecification => ({
  id: `seamark-${name}`,
  type: 'symbol',
  ...FROM_TILES,
  filter,
  layout: { 'icon-size': scaleByZoom(1), 'icon-allow-overlap': true, 'icon-padding': 0, ...layout },
  paint,
});

function createLabelLayer({ ink, water }: ChartPalette): LayerSpecification {
  const name = ['coalesce', ['get', 'name'], ''];
  const lineBreak = ['case', ['all', ['has', 'name'], ['has', 'light']], '\n', ''];
  const nameAndLight = ['concat', name, lineBreak, ['coalesce', ['get', 'light'], '']];
  return {
    id: 'seamark-label',
    type: 'symbol',
    ...FROM_TILES,
    minzoom: NAMES_FROM_ZOOM,
    layout: {
      'text-field': ['step', ['zoom'], name, LIGHTS_FROM_ZOOM, nameAndLight],
      'text-font': PACK_FONTS.medium,
      'text-size': 12,
      'text-variable-anchor': ['right', 'left'],
      'text-radial-offset': 1.6,
      'text-justify': 'auto',
      'text-padding': 1,
      'symbol-sort-key': ['get', 'minZoom'],
    },
    paint: { 'text-color': ink, 'text-halo-color': water, 'text-halo-width': 1.5 },
  };
}

/** A mark is put together from parts, so that any body can have any colours and topmark. */
export function createSeamarkLayers(palette: ChartPalette): LayerSpecification[] {
  const { ink, halo, water, accent, paints, flares } = palette;
  const createPaint = (field: string) => ({ 'icon-color': lookUp(field, paints, paints.grey) });
  const outlined = { 'icon-halo-color': ink, 'icon-halo-width': scaleByZoom(OUTLINE_WIDTH) };
  return [
    // Lowest, since a label keeps clear only of the layers above it.
    createLabelLayer(palette),
    {
      ...createPartLayer(
        'flare',
        ['has', 'flare'],
        { 'icon-image': 'flare', 'icon-ignore-placement': true },
        { 'icon-color': lookUp('flare', flares, flares.mixed) },
      ),
      minzoom: FLARES_FROM_ZOOM,
    },
    createPartLayer('waterline', hasBody, { 'icon-image': 'waterline' }, { 'icon-color': ink }),
    createPartLayer(
      'body',
      hasBody,
      { 'icon-image': ['get', 'symbol'] },
      { ...createPaint('colour'), ...outlined },
    ),
    createPartLayer(
      'pattern',
      ['has', 'pattern'],
      { 'icon-image': ['concat', ['get', 'symbol'], '-', ['get', 'pattern']] },
      createPaint('secondColour'),
    ),
    createPartLayer(
      'topmark',
      ['has', 'topmark'],
      {
        'icon-image': ['concat', 'top-', ['get', 'topmark']],
        'icon-rotate': matchBody(leanDeg, 0),
        'icon-offset': matchBody(
          (body) => ['literal', [0, -topmarkRise(body)]],
          ['literal', [0, 0]],
        ),
        'icon-ignore-placement': true,
      },
      { 'icon-color': lookUp('topmarkColour', topmarkPaints(palette), paints.grey), ...outlined },
    ),
    {
      id: 'seamark-position',
      type: 'circle',
      ...FROM_TILES,
      filter: hasBody,
      paint: {
        'circle-radius': scaleByZoom(POSITION_RING),
        'circle-color': halo,
        'circle-stroke-color': ink,
        'circle-stroke-width': scaleByZoom(OUTLINE_WIDTH),
      },
    },
    createPartLayer(
      'sign',
      ['!', hasBody],
      { 'icon-image': ['case', isIslet, 'islet', ['get', 'symbol']] },
      {
        'icon-color': lookUp('symbol', { anchorage: accent }, ink),
        'icon-halo-color': water,
        'icon-halo-width': scaleByZoom(1),
      },
    ),
  ];
}
