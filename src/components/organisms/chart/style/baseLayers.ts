import type { ExpressionSpecification, LayerSpecification } from '@mapbox/mapbox-gl-style-spec';

import { PACK_FONTS } from '../../../../domain/chartCache/packStyle';
import { hatchImage, type ChartPalette } from '../../../../theme/chartPalette';
import { byZoom, isOneOf } from './expressions';

/** The layer and field names in this file are those of Mapbox Streets v8. */
const from = (layer: string) => ({ source: 'base', 'source-layer': layer });

const isA = (shape: string): ExpressionSpecification => ['==', ['geometry-type'], shape];
const isMainRoad = isOneOf('class', ['motorway', 'trunk', 'primary']);
const isBridge = isOneOf('structure', ['bridge']);

/** Piers, breakwaters and groynes. */
const isMadeLand = isOneOf('class', ['land']);

export const waterLayer = ({ water }: ChartPalette): LayerSpecification => ({
  id: 'water',
  type: 'fill',
  ...from('water'),
  paint: { 'fill-color': water },
});

export const UNCHARTED = 'uncharted';

/** What the engine still has in its own cache shows faintly through. */
export const unchartedLayers = (palette: ChartPalette): LayerSpecification[] => [
  {
    id: 'blank',
    type: 'fill',
    source: UNCHARTED,
    paint: { 'fill-color': palette.blank, 'fill-opacity': 0.85, 'fill-antialias': false },
  },
  {
    id: 'hatch',
    type: 'fill',
    source: UNCHARTED,
    paint: { 'fill-pattern': hatchImage(palette), 'fill-antialias': false },
  },
];

/** Of the land, only what a boat can hit or steer by. */
export const shoreLayers = ({ coast, land, road }: ChartPalette): LayerSpecification[] => [
  {
    id: 'roads',
    type: 'line',
    ...from('road'),
    minzoom: 10,
    filter: ['all', isMainRoad, ['!=', ['get', 'structure'], 'tunnel']],
    paint: { 'line-color': road, 'line-width': byZoom({ 10: 0.6, 16: 2.5 }) },
  },
  {
    id: 'coast',
    type: 'line',
    ...from('water'),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': coast, 'line-width': byZoom({ 5: 0.5, 14: 1.3 }) },
  },
  {
    id: 'quays',
    type: 'fill',
    ...from('structure'),
    filter: ['all', isMadeLand, isA('Polygon')],
    paint: { 'fill-color': land, 'fill-outline-color': coast },
  },
  {
    id: 'piers',
    type: 'line',
    ...from('structure'),
    filter: ['all', isMadeLand, isA('LineString')],
    paint: { 'line-color': coast, 'line-width': byZoom({ 13: 1, 18: 4 }) },
  },
  {
    id: 'buildings',
    type: 'fill',
    ...from('building'),
    minzoom: 15,
    paint: { 'fill-color': road },
  },
  {
    id: 'bridges',
    type: 'line',
    ...from('road'),
    filter: ['all', isBridge, isA('LineString')],
    paint: { 'line-color': coast, 'line-width': byZoom({ 13: 2, 18: 8 }) },
  },
];

export const nameLayers = (palette: ChartPalette): LayerSpecification[] => [
  {
    id: 'water-names',
    type: 'symbol',
    ...from('natural_label'),
    filter: ['all', isOneOf('class', ['ocean', 'sea', 'bay', 'water']), isA('Point')],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': PACK_FONTS.italic,
      'text-size': 14,
      'text-letter-spacing': 0.15,
      'text-max-width': 7,
    },
    paint: { 'text-color': palette.waterName },
  },
  ...[
    { id: 'landform-names', ...from('natural_label'), filter: isOneOf('class', ['landform']) },
    { id: 'place-names', ...from('place_label'), filter: isOneOf('class', ['settlement']) },
  ].map((layer): LayerSpecification => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': PACK_FONTS.regular,
      'text-size': 13,
      'text-max-width': 7,
      'text-padding': 16,
      'symbol-sort-key': ['coalesce', ['get', 'symbolrank'], ['get', 'sizerank'], 0],
    },
    paint: {
      'text-color': palette.landName,
      'text-halo-color': palette.land,
      'text-halo-width': 1.2,
    },
  })),
];
