import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';

import { PACK_FONTS } from '../../../../domain/chartCache/packStyle';
import { SEAMARK_TILESET } from '../../../../domain/seamarks/tileset';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { byZoom, isOneOf, lookUp } from './expressions';

/** Every line of a sector light is in one of these. */
export const SECTOR_LAYER_IDS = ['sector-line', 'sector-arc'];

const FROM_TILES = { source: 'seamarks', 'source-layer': SEAMARK_TILESET.layers.sectors };

/** An arc carries its colour's letter, since the Red theme cannot show the colour. */
export const createSectorLayers = ({ ink, water, flares }: ChartPalette): LayerSpecification[] => [
  {
    id: 'sector-line',
    type: 'line',
    ...FROM_TILES,
    filter: isOneOf('part', ['rays']),
    paint: { 'line-color': ink, 'line-opacity': 0.55, 'line-width': 1, 'line-dasharray': [4, 3] },
  },
  {
    id: 'sector-arc',
    type: 'line',
    ...FROM_TILES,
    filter: isOneOf('part', ['arc']),
    paint: {
      'line-color': lookUp('sectorColour', flares, flares.mixed),
      'line-width': byZoom({ 12: 3.5, 14: 6 }),
    },
  },
  {
    id: 'sector-label',
    type: 'symbol',
    ...FROM_TILES,
    filter: isOneOf('part', ['label']),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': PACK_FONTS.medium,
      'text-size': 12,
      'text-padding': 0,
    },
    paint: { 'text-color': ink, 'text-halo-color': water, 'text-halo-width': 1.5 },
  },
];
