import { createStore, get, set, type UseStore } from 'idb-keyval';

import { BANDS, bandAt } from '../../src/domain/chartCache/cells';
import { reachOf } from '../headless/packs';
import { TEST_TOKEN, type Bundle } from '../tiles/protocol';
import type { BrowserHandset } from './browserHandset';

/** The pack that holds the glyphs for all the others. */
export const GLYPH_PACK = 'glyphs';

const shelves = new Map<string, UseStore>();

/** This device's packs by name, or by path the loose resources that no pack can hold. */
export function shelfOf({ deviceId }: BrowserHandset, kind: 'packs' | 'ambient'): UseStore {
  const name = `lubberline-${deviceId}-chart-${kind}`;
  const shelf = shelves.get(name) ?? createStore(name, kind);
  shelves.set(name, shelf);
  return shelf;
}

/** Rejects, sending nothing, when the handset's conditions put the server out of reach. */
export async function askTileServer(handset: BrowserHandset, path: string, signal?: AbortSignal) {
  if (reachOf(handset) !== 'online') throw new Error(`${path} is out of reach`);
  const response = await fetch(`${handset.tilesUrl}/${path}?access_token=${TEST_TOKEN}`, {
    cache: 'no-store',
    signal,
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response;
}

function packHolding(path: string): string | null {
  if (path.startsWith('fonts/')) return GLYPH_PACK;
  const [, z = 0, x = 0, y = 0] = path.split('/').map((part) => parseInt(part, 10));
  const band = bandAt(z);
  if (!band) return null;
  const zoomsAboveGrid = z - BANDS[band].gridZoom;
  return `${band}-${x >> zoomsAboveGrid}-${y >> zoomsAboveGrid}`;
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
  const pack = packHolding(path);
  const isCellPack = pack !== null && pack !== GLYPH_PACK;
  const bundle = pack ? await get<Bundle>(pack, shelfOf(handset, 'packs')) : undefined;
  const saved = bundle?.[decodeURIComponent(path)];
  if (saved) return Uint8Array.from(atob(saved), (byte) => byte.charCodeAt(0)).buffer;
  if (bundle && isCellPack) return new ArrayBuffer(0);

  const ambient = shelfOf(handset, 'ambient');
  const seen = await get<ArrayBuffer>(path, ambient);
  if (seen) return seen;
  const bytes = await (await askTileServer(handset, path, signal)).arrayBuffer();
  // Tiles that belong in a pack are never kept here, so that a missing pack always shows.
  if (!isCellPack && !handset.conditions.getState().diskFull) await set(path, bytes, ambient);
  return bytes;
}
