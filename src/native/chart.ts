import { PACK_BASE_SOURCE } from '../domain/chartCache/packStyle';
import type { ChartPort } from '../ports/chart';
import { createMapboxSource } from './chartSource';
import { createMapboxSurface, LOGO } from './chartSurface';
import { loadMapbox } from './mapbox';

interface MapboxAccount {
  mapboxToken?: string | null;
  /** Such as `operator.seamarks`. */
  seamarkTileset?: string | null;
}

export const createNativeChart = ({ mapboxToken, seamarkTileset }: MapboxAccount): ChartPort => ({
  async load() {
    const mapbox = await loadMapbox(mapboxToken);
    return (
      mapbox && {
        tiles: {
          base: { type: 'vector', url: PACK_BASE_SOURCE },
          seamarks: seamarkTileset ? { type: 'vector', url: `mapbox://${seamarkTileset}` } : null,
          glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
        },
        logoWidthPx: LOGO.width,
        Surface: createMapboxSurface(mapbox),
        Source: createMapboxSource(mapbox),
      }
    );
  },
});
