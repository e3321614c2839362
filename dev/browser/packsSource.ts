import { VectorTile } from '@mapbox/vector-tile';
import { get, set } from 'idb-keyval';
import Pbf from 'pbf';

import { BANDS, getZoomBand } from '../../src/domain/chartCache/cells';
import type { Bundle } from '../tiles/protocol';
import { createTileset } from '../tiles/tileset';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { fetchFromTileServer, GLYPH_PACK, getChartDatabase } from './packsStorage';

interface Tile {
  tileset: string;
  z: number;
  x: number;
  y: number;
}

const decodeBase64 = (base64: string) =>
  Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer;

const getAncestorTile = ({ tileset, z, x, y }: Tile, zoom: number): Tile => ({
  tileset,
  z: zoom,
  x: x >> (z - zoom),
  y: y >> (z - zoom),
});

async function readPackedTile(
  fakeDevice: BrowserFakeDevice,
  tile: Tile,
): Promise<ArrayBuffer | undefined> {
  const band = getZoomBand(tile.z);
  if (!band) return;
  const { x, y } = getAncestorTile(tile, BANDS[band].gridZoom);
  const bundle = await get<Bundle>(`${band}-${x}-${y}`, getChartDatabase(fakeDevice, 'packs'));
  return bundle && decodeBase64(bundle[`${tile.tileset}/${tile.z}/${tile.x}/${tile.y}.pbf`] ?? '');
}

/** Mapbox's engine enlarges a saved tile in place of one that it cannot get. MapLibre does not look. */
async function createEnlargedTile(
  fakeDevice: BrowserFakeDevice,
  tile: Tile,
): Promise<ArrayBuffer | undefined> {
  if (getZoomBand(tile.z) !== 'harbour') return;
  const coastal = getAncestorTile(tile, BANDS.coastal.maxZoom);
  const bytes = await readPackedTile(fakeDevice, coastal);
  if (!bytes) return;
  const layers = Object.values(new VectorTile(new Pbf(bytes)).layers).map((layer) => [
    layer.name,
    Array.from({ length: layer.length }, (_, i) =>
      layer.feature(i).toGeoJSON(coastal.x, coastal.y, coastal.z),
    ),
  ]);
  return createTileset(Object.fromEntries(layers))(tile.z, tile.x, tile.y).slice().buffer;
}

/**
 * A tile or a glyph range, such as `base/12/654/1582.pbf`, found as Mapbox's engine would find it:
 * in a pack, or else on the network.
 */
export async function loadChartResource(
  fakeDevice: BrowserFakeDevice,
  path: string,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  const downloadResource = async () =>
    (await fetchFromTileServer(fakeDevice, path, signal)).arrayBuffer();
  const [tileset = '', ...numbers] = path.split('/');
  const [z = NaN, x = NaN, y = NaN] = numbers.map((number) => parseInt(number, 10));
  const tile = { tileset, z, x, y };

  // A tile that belongs in a pack is kept nowhere else, so that a missing pack always shows.
  if (getZoomBand(z)) {
    const enlarge = async (error: unknown) =>
      (await createEnlargedTile(fakeDevice, tile)) ?? Promise.reject(error);
    return (await readPackedTile(fakeDevice, tile)) ?? downloadResource().catch(enlarge);
  }

  const glyphs = await get<Bundle>(GLYPH_PACK, getChartDatabase(fakeDevice, 'packs'));
  const packedRange = glyphs?.[decodeURIComponent(path)];
  if (packedRange) return decodeBase64(packedRange);

  const ambient = getChartDatabase(fakeDevice, 'ambient');
  const cachedBytes = await get<ArrayBuffer>(path, ambient);
  if (cachedBytes) return cachedBytes;
  const bytes = await downloadResource();
  if (!fakeDevice.conditions.getState().diskFull) await set(path, bytes, ambient);
  return bytes;
}
