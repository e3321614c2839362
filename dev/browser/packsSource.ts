import { VectorTile } from '@mapbox/vector-tile';
import { get, set } from 'idb-keyval';
import Pbf from 'pbf';

import { BANDS, bandAt } from '../../src/domain/chartCache/cells';
import type { Bundle } from '../tiles/protocol';
import { cutTileset } from '../tiles/tileset';
import type { BrowserHandset } from './browserHandset';
import { askTileServer, GLYPH_PACK, shelfOf } from './packsShelf';

interface Tile {
  tileset: string;
  z: number;
  x: number;
  y: number;
}

const bytesOf = (base64: string) =>
  Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer;

const ancestorOf = ({ tileset, z, x, y }: Tile, zoom: number): Tile => ({
  tileset,
  z: zoom,
  x: x >> (z - zoom),
  y: y >> (z - zoom),
});

async function packedTile(handset: BrowserHandset, tile: Tile): Promise<ArrayBuffer | undefined> {
  const band = bandAt(tile.z);
  if (!band) return;
  const { x, y } = ancestorOf(tile, BANDS[band].gridZoom);
  const bundle = await get<Bundle>(`${band}-${x}-${y}`, shelfOf(handset, 'packs'));
  return bundle && bytesOf(bundle[`${tile.tileset}/${tile.z}/${tile.x}/${tile.y}.pbf`] ?? '');
}

/** Mapbox's engine enlarges a saved tile in place of one that it cannot get. MapLibre does not look. */
async function enlargedTile(handset: BrowserHandset, tile: Tile): Promise<ArrayBuffer | undefined> {
  if (bandAt(tile.z) !== 'harbour') return;
  const coastal = ancestorOf(tile, BANDS.coastal.maxZoom);
  const bytes = await packedTile(handset, coastal);
  if (!bytes) return;
  const layers = Object.values(new VectorTile(new Pbf(bytes)).layers).map((layer) => [
    layer.name,
    Array.from({ length: layer.length }, (_, i) =>
      layer.feature(i).toGeoJSON(coastal.x, coastal.y, coastal.z),
    ),
  ]);
  return cutTileset(Object.fromEntries(layers))(tile.z, tile.x, tile.y).slice().buffer;
}

/**
 * A tile or a glyph range, such as `base/12/654/1582.pbf`, found as Mapbox's engine would find it:
 * in a pack, or else on the network.
 */
export async function loadChartResource(
  handset: BrowserHandset,
  path: string,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  const download = async () => (await askTileServer(handset, path, signal)).arrayBuffer();
  const [tileset = '', ...numbers] = path.split('/');
  const [z = NaN, x = NaN, y = NaN] = numbers.map((number) => parseInt(number, 10));
  const tile = { tileset, z, x, y };

  // A tile that belongs in a pack is kept nowhere else, so that a missing pack always shows.
  if (bandAt(z)) {
    const enlarge = async (error: unknown) =>
      (await enlargedTile(handset, tile)) ?? Promise.reject(error);
    return (await packedTile(handset, tile)) ?? download().catch(enlarge);
  }

  const glyphs = await get<Bundle>(GLYPH_PACK, shelfOf(handset, 'packs'));
  const packedRange = glyphs?.[decodeURIComponent(path)];
  if (packedRange) return bytesOf(packedRange);

  const ambient = shelfOf(handset, 'ambient');
  const seen = await get<ArrayBuffer>(path, ambient);
  if (seen) return seen;
  const bytes = await download();
  if (!handset.conditions.getState().diskFull) await set(path, bytes, ambient);
  return bytes;
}
