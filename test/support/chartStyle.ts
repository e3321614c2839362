import { expression, featureFilter } from '@mapbox/mapbox-gl-style-spec';

import { createSeamarkLayers } from '../../src/components/organisms/chart/style/seamarkLayers';

export const TILES = {
  base: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
  seamarks: { type: 'vector', url: 'mapbox://operator.seamarks' },
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
};

/** What each sea-mark layer draws for a mark, worked out by Mapbox's own expression engine. */
export function drawnParts(properties, palette, zoom = 14) {
  const feature = { type: 1, properties };
  const evaluate = (value) =>
    Array.isArray(value)
      ? expression.createExpression(value).value.evaluate({ zoom }, feature)
      : value;
  return Object.fromEntries(
    createSeamarkLayers(palette)
      .filter(({ type, minzoom = 0 }) => type === 'symbol' && zoom >= minzoom)
      .filter(({ filter }) => featureFilter(filter).filter({ zoom }, feature))
      .map(({ id, layout, paint }) => [
        id.replace('seamark-', ''),
        layout['text-field']
          ? evaluate(layout['text-field'])
          : {
              image: evaluate(layout['icon-image']),
              color: evaluate(paint['icon-color']),
              size: evaluate(layout['icon-size']),
            },
      ]),
  );
}
