/** Mapbox's download errors, through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { createStatus, sendError, sendProgress, tileStore } from './libraries/mapboxOffline';

jest.mock('../../src/Root', () => ({}));
jest.mock('../../src/native/chart', () => ({ createNativeChart: () => ({}) }));
jest.mock('@rnmapbox/maps', () => mockMapbox);
jest.mock('axios', () => ({ request: async () => ({ status: mockServer.status }) }));
// Unlike `jest.mock`, this runs after the imports, so it replaces their configuration.
jest.doMock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.test' } } }));

const mockMapbox = jest.requireActual('./libraries/mapboxOffline');
const mockServer = { status: 200 };
const LIMIT_MESSAGE = 'Maps tiles to 752, which is beyond the maximum allowed 750 tiles.';
const { lat, lon } = ANCHOR;
const VIEW = { west: lon, south: lat, east: lon + 0.001, north: lat + 0.001, zoom: 8 };
let system;

// The imports have cached the default configuration, until a kill resets the modules.
beforeAll(async () => (await startFakeSystem()).killProcess(), 300_000);

beforeEach(async () => {
  mockServer.status = 200;
  tileStore.packs.clear();
  tileStore.listeners.clear();
  system = await startFakeSystem();
  system.app.services.chartCache.reportView(VIEW);
  await system.passSeconds(1);
}, 300_000);
afterEach(() => system.killProcess());

const getCacheState = () => system.app.stores.chartCache.getState();
const getPackName = () => [...tileStore.packs.keys()].at(-1);

async function failDownloads(message, count) {
  for (let index = 0; index < count; index += 1) {
    sendError(getPackName(), message);
    await system.passSeconds(9);
  }
}

test('a failed download is retried, and only then counts as saved', async () => {
  await failDownloads('The network connection was lost', 1);
  expect(getCacheState().packs).toEqual({});
  sendProgress(getPackName(), createStatus(2));
  await system.passSeconds(1);
  expect(Object.keys(getCacheState().packs)).toHaveLength(1);
  expect(tileStore.packs.size).toBe(1);
});

test('downloads that keep failing, as on a full disk, are reported', async () => {
  await failDownloads('No space left on device', 3);
  expect(getCacheState()).toMatchObject({ failureCode: 'other', packs: {} });
  expect(system.listNoticeTexts()).toHaveLength(1);
});

test('a token that is refused in mid-download is reported, and stops the downloads', async () => {
  mockServer.status = 401;
  await failDownloads('HTTP status code 401', 1);
  expect(getCacheState().reachability).toBe('refused');
  expect(tileStore.packs.size).toBe(0);
});

test('the pack limit is noticed after a progress event for 0 of 0 resources', async () => {
  const name = getPackName();
  sendProgress(name, createStatus(0, 0));
  await system.passSeconds(1);
  sendError(name, LIMIT_MESSAGE);
  await system.passSeconds(1);
  expect(tileStore.packs.has(name)).toBe(false);
  expect(getCacheState().packs).toEqual({});
});

test('a pack that a kill interrupted does not count as saved', async () => {
  sendProgress(getPackName(), createStatus(1));
  await system.restartApp();
  system.app.services.chartCache.reportView(VIEW);
  await system.passSeconds(1);
  expect(getCacheState().packs).toEqual({});
});
