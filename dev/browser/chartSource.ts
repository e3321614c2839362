import type { GeoJSONSource, LayerSpecification, Map } from 'maplibre-gl';
import { createContext, use, useEffect } from 'react';

import { MAX_ZOOM } from '../../src/domain/chart/camera';
import type { SourceProps } from '../../src/ports/chart';

/** The surface's map, once its style has loaded. */
export const LoadedMap = createContext<Map | null>(null);

export function MapLibreSource({ id, data, layers, belowLayerId, tolerancePx }: SourceProps) {
  const map = use(LoadedMap);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(id);
    if (source) source.setData(data);
    else map?.addSource(id, { type: 'geojson', data, tolerance: tolerancePx, maxzoom: MAX_ZOOM });
  }, [map, id, data, tolerancePx]);

  useEffect(() => {
    for (const layer of layers) map?.addLayer(layer as LayerSpecification, belowLayerId);
    return () => {
      for (const layer of layers) if (map?.getLayer(layer.id)) map.removeLayer(layer.id);
    };
  }, [map, layers, belowLayerId]);

  // Declared last, so that the layers are gone by the time their source goes.
  useEffect(() => () => void (map?.getSource(id) && map.removeSource(id)), [map, id]);

  return null;
}
