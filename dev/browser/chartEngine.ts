import { addProtocol } from 'maplibre-gl';

import { SEAMARK_TILESET } from '../../src/domain/seamarks/tileset';
import type { ChartEngine } from '../../src/ports/chart';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { MapLibreSource } from './chartSource';
import { MapLibreSurface } from './chartSurface';
import { loadChartResource } from './packsSource';

const PROTOCOL = 'chart';

const tileset = (name: string, minzoom: number, maxzoom: number) => ({
  type: 'vector' as const,
  tiles: [`${PROTOCOL}://${name}/{z}/{x}/{y}.pbf`],
  minzoom,
  maxzoom,
});

export function createMapLibreEngine(fakeDevice: BrowserFakeDevice): ChartEngine {
  addProtocol(PROTOCOL, async ({ url }, { signal }) => ({
    data: await loadChartResource(fakeDevice, url.replace(`${PROTOCOL}://`, ''), signal),
  }));
  return {
    tiles: {
      base: tileset('base', 0, 16),
      seamarks: tileset('seamarks', SEAMARK_TILESET.minZoom, SEAMARK_TILESET.maxZoom),
      glyphs: `${PROTOCOL}://fonts/{fontstack}/{range}.pbf`,
    },
    logoWidthPx: 0,
    Surface: MapLibreSurface,
    Source: MapLibreSource,
  };
}
