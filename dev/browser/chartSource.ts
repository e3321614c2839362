import type { GeoJSONSource, LayerSpecification, Map } from 'maplibre-gl';
import { createContext, use, useEffect, useMemo } from 'react';

import { MAX_ZOOM } from '../../src/domain/chart/camera';
import type { SourceProps } from '../../src/ports/chart';

/** The surface's map, once its style has loaded. */
export const LoadedMap = createContext<Map | null>(null);

export function applyPaint(map: Map | null, layers: SourceProps['layers']): void {
  for (const { id, paint = {} } of layers)
    for (const [name, value] of Object.entries(paint)) map?.setPaintProperty(id, name, value);
}

export function MapLibreSource({ id, data, layers, belowLayerId, tolerancePx }: SourceProps) {
  const map = use(LoadedMap);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(id);
    if (source) source.setData(data);
    else map?.addSource(id, { type: 'geojson', data, tolerance: tolerancePx, maxzoom: MAX_ZOOM });
  }, [map, id, data, tolerancePx]);

  // Layers that change only in paint, as with the theme, stay where they are.
  const unpainted = useMemo(
    () =>
      JSON.stringify(
        layers.map((layer) => ({ ...layer, paint: {}, metadata: Object.keys(layer.paint ?? {}) })),
      ),
    [layers],
  );
  useEffect(() => {
    const added = JSON.parse(unpainted) as LayerSpecification[];
    for (const layer of added) map?.addLayer(layer, belowLayerId);
    return () => added.forEach((layer) => map?.removeLayer(layer.id));
  }, [map, unpainted, belowLayerId]);
  useEffect(() => applyPaint(map, layers), [map, layers, belowLayerId]);

  // Declared last, so that the layers are gone by the time their source goes.
  useEffect(() => () => void (map?.getSource(id) && map.removeSource(id)), [map, id]);

  return null;
}
