import type { ExpressionSpecification, LayerSpecification } from '@mapbox/mapbox-gl-style-spec';

import { shapesOf, type OverlayLayer, type PerFeature } from '../../../../domain/chart/overlay';
import { PACK_FONTS } from '../../../../domain/chartCache/packStyle';
import { HALO_WIDTH } from '../symbols/drawing';

const value = <Value extends string | number>(given: PerFeature<Value>) =>
  typeof given === 'object' ? (['get', given.get] as ExpressionSpecification) : given;

function filterOf(layer: OverlayLayer): ExpressionSpecification {
  const hasShape = ['match', ['geometry-type'], shapesOf(layer), true, false];
  return ['all', hasShape, ...(layer.role ? [['==', ['get', 'role'], layer.role]] : [])];
}

function styleLayer(layer: OverlayLayer, id: string, source: string): LayerSpecification {
  const common = { id, source, filter: filterOf(layer) };
  const color = value(layer.color);
  const opacity = layer.opacity ?? 1;
  const haloColor = 'haloColor' in layer ? layer.haloColor : undefined;
  const halo = { color: haloColor ?? color, width: haloColor ? HALO_WIDTH : 0 };

  switch (layer.type) {
    case 'fill':
      return {
        ...common,
        type: 'fill',
        // Smoothing would draw a seam wherever two see-through polygons meet.
        paint: { 'fill-color': color, 'fill-opacity': opacity, 'fill-antialias': false },
      };
    case 'line':
      return {
        ...common,
        type: 'line',
        layout: { 'line-join': 'round', 'line-cap': layer.dash ? 'butt' : 'round' },
        paint: {
          'line-color': color,
          'line-opacity': opacity,
          'line-width': value(layer.widthPx),
          ...(layer.dash && { 'line-dasharray': layer.dash }),
        },
      };
    case 'dot':
      return {
        ...common,
        type: 'circle',
        paint: {
          'circle-color': color,
          'circle-opacity': opacity,
          'circle-radius': value(layer.radiusPx),
          'circle-stroke-color': halo.color,
          'circle-stroke-width': halo.width,
          'circle-stroke-opacity': opacity,
        },
      };
    case 'symbol':
      return {
        ...common,
        type: 'symbol',
        layout: {
          'icon-image': layer.symbol,
          'icon-size': value(layer.scale ?? 1),
          'icon-rotate': value(layer.trueDeg ?? 0),
          'icon-rotation-alignment': layer.trueDeg === undefined ? 'viewport' : 'map',
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
        paint: {
          'icon-color': color,
          'icon-opacity': opacity,
          'icon-halo-color': halo.color,
          'icon-halo-width': halo.width,
        },
      };
    case 'label':
      return {
        ...common,
        type: 'symbol',
        layout: {
          'symbol-placement': layer.alongLine ? 'line' : 'point',
          'symbol-spacing': 200,
          'text-max-angle': 60,
          'text-field': ['to-string', value(layer.text)],
          'text-font': PACK_FONTS.bold,
          'text-size': layer.sizePx,
          'text-offset': [0, (layer.belowPx ?? 0) / layer.sizePx],
          'text-allow-overlap': layer.always ?? false,
        },
        paint: {
          'text-color': color,
          'text-opacity': opacity,
          'text-halo-color': halo.color,
          'text-halo-width': halo.width,
        },
      };
  }
}

/** An overlay's layers in the style language. */
export const overlayLayers = (source: string, layers: OverlayLayer[]): LayerSpecification[] =>
  layers.map((layer, index) => styleLayer(layer, `${source}-${index}-${layer.type}`, source));
