import { createStore, type UseStore } from 'idb-keyval';

import { getReachability } from '../headless/packs';
import { TEST_TOKEN } from '../tiles/protocol';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** The pack that holds the glyphs for all the others. */
export const GLYPH_PACK = 'glyphs';

const databasesByName = new Map<string, UseStore>();

/** This device's packs by name, or by path the loose resources that no pack can hold. */
export function getChartDatabase(
  { deviceId }: BrowserFakeDevice,
  kind: 'packs' | 'ambient',
): UseStore {
  const name = `lubberline-${deviceId}-chart-${kind}`;
  const database = databasesByName.get(name) ?? createStore(name, kind);
  databasesByName.set(name, database);
  return database;
}

/** Rejects, sending nothing, when the fake device's conditions put the server out of reach. */
export async function fetchFromTileServer(
  fakeDevice: BrowserFakeDevice,
  path: string,
  signal?: AbortSignal,
) {
  if (getReachability(fakeDevice) !== 'online') throw new Error(`${path} is out of reach`);
  const { tileFault } = fakeDevice.conditions.getState();
  const query = new URLSearchParams({ access_token: TEST_TOKEN, fault: tileFault });
  // A hung request holds one of the browser's few connections, so it must end with the fault.
  const faultEnd = new AbortController();
  const unsubscribe = fakeDevice.conditions.subscribe((conditions) => {
    if (tileFault === 'hang' && conditions.tileFault !== 'hang')
      faultEnd.abort(new Error(`${path} is out of reach`));
  });
  const response = await fetch(`${fakeDevice.tilesUrl}/${path}?${query}`, {
    cache: 'no-store',
    signal: signal ? AbortSignal.any([signal, faultEnd.signal]) : faultEnd.signal,
  }).finally(unsubscribe);
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response;
}
