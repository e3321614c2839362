import { createStore, type UseStore } from 'idb-keyval';

import { reachOf } from '../headless/packs';
import { TEST_TOKEN } from '../tiles/protocol';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** The pack that holds the glyphs for all the others. */
export const GLYPH_PACK = 'glyphs';

const shelves = new Map<string, UseStore>();

/** This device's packs by name, or by path the loose resources that no pack can hold. */
export function shelfOf({ deviceId }: BrowserFakeDevice, kind: 'packs' | 'ambient'): UseStore {
  const name = `lubberline-${deviceId}-chart-${kind}`;
  const shelf = shelves.get(name) ?? createStore(name, kind);
  shelves.set(name, shelf);
  return shelf;
}

/** Rejects, sending nothing, when the fake device's conditions put the server out of reach. */
export async function askTileServer(
  fakeDevice: BrowserFakeDevice,
  path: string,
  signal?: AbortSignal,
) {
  if (reachOf(fakeDevice) !== 'online') throw new Error(`${path} is out of reach`);
  const response = await fetch(`${fakeDevice.tilesUrl}/${path}?access_token=${TEST_TOKEN}`, {
    cache: 'no-store',
    signal,
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response;
}
