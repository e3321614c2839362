import type { LayerSpecification } from '@mapbox/mapbox-gl-style-spec';
import { useMemo, type ElementType } from 'react';

import { MAX_ZOOM } from '../domain/chart/camera';
import type { SourceProps } from '../ports/chart';
import type { Mapbox } from './mapbox';

/** The library's layers take layout and paint together, with `icon-size` written `iconSize`. */
const styleOf = ({ layout, paint }: LayerSpecification) =>
  Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

export function createMapboxSource(mapbox: Mapbox) {
  const components: Partial<Record<LayerSpecification['type'], ElementType>> = {
    fill: mapbox.FillLayer,
    line: mapbox.LineLayer,
    circle: mapbox.CircleLayer,
    symbol: mapbox.SymbolLayer,
  };

  return function MapboxSource({ id, data, layers, belowLayerId, tolerancePx }: SourceProps) {
    const children = useMemo(
      () =>
        layers.map((layer) => {
          const Layer = components[layer.type];
          if (!Layer) throw new Error(`An overlay cannot have a ${layer.type} layer`);
          return (
            <Layer
              key={layer.id}
              id={layer.id}
              belowLayerID={belowLayerId}
              filter={layer.filter}
              style={styleOf(layer)}
            />
          );
        }),
      [layers, belowLayerId],
    );
    return (
      <mapbox.ShapeSource id={id} shape={data} tolerance={tolerancePx} maxZoomLevel={MAX_ZOOM}>
        {children}
      </mapbox.ShapeSource>
    );
  };
}
