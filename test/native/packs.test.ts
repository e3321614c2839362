import { getCellBounds, listCellsInBounds } from '../../src/domain/chartCache/cells';
import { createNativeClock } from '../../src/native/clock';
import { createNativePacks } from '../../src/native/packs';
import { PackLimitError } from '../../src/ports/packs';
import {
  clearData,
  offlineManager,
  sendError,
  sendProgress,
  createStatus,
  tileStore,
} from './libraries/mapboxOffline';
import { createMockLogger } from './mockLogger';

const mockRequest = jest.fn();
jest.mock('axios', () => ({ request: (config) => mockRequest(config) }));
jest.mock('@rnmapbox/maps', () => jest.requireActual('./libraries/mapboxOffline'));

const CELL = 'coastal-327-791';
const OLD = `${CELL}@1`;

const open = (token = 'pk.a') =>
  createNativePacks(token, 'harbourmaster.seamarks', createNativeClock(), createMockLogger());
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const names = () => [...tileStore.packs.keys()];

async function startDownload(packs = open(), cell = CELL) {
  const abort = new AbortController();
  const job = { abort, onProgress: jest.fn(), outcome: 'pending' };
  const note = (outcome) => (job.outcome = outcome);
  packs.download(cell, { signal: abort.signal, onProgress: job.onProgress }).then(note, note);
  await pass(1);
  const [options] = offlineManager.createPack.mock.lastCall;
  return Object.assign(job, { options, name: options.name });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.clearAllMocks();
  Object.assign(tileStore, { packs: new Map(), listeners: new Map(), quotas: [] });
});
afterEach(() => jest.clearAllTimers());

test.each([
  ['passage', '63-35', 6, 10],
  ['coastal', '0-1120', 11, 14],
  ['harbour', '655-1582', 15, 16],
])(
  'a %s pack has the sea marks, both zooms, and bounds inside its one cell',
  async (band, square, minZoom, maxZoom) => {
    const cell = `${band}-${square}`;
    const { options } = await startDownload(open(), cell);
    const [[east, north], [west, south]] = options.bounds;
    expect(options).toMatchObject({
      styleURL: 'mapbox://styles/mapbox/light-v11',
      tilesets: ['mapbox://harbourmaster.seamarks'],
      minZoom,
      maxZoom,
    });
    expect(listCellsInBounds({ west, south, east, north }, band)).toEqual([cell]);
    expect(north).toBeCloseTo(getCellBounds(cell).north, 1);
  },
);

test('a download ends when the pack is whole, not when it has been created', async () => {
  const job = await startDownload();
  sendProgress(job.name, createStatus(1));
  await pass(5000);
  expect(job.outcome).toBe('pending');
  expect(job.onProgress.mock.calls).toEqual([[1000]]);

  sendProgress(job.name, createStatus(2));
  await pass();
  expect(job.outcome).toEqual({ sizeBytes: 2000, fetched: true });
  expect(jest.getTimerCount()).toBe(0);
});

test('0 of 0 resources is not complete, and an end that sends no event is noticed', async () => {
  const job = await startDownload();
  sendProgress(job.name, createStatus(0, 0));
  await pass(5000);
  expect(job.outcome).toBe('pending');

  tileStore.packs.set(job.name, createStatus(2));
  await pass(2000);
  expect(job.outcome).toEqual({ sizeBytes: 2000, fetched: false });
});

test('a renewal deletes the old pack only once the new one is whole', async () => {
  tileStore.packs.set(OLD, createStatus(2));
  const job = await startDownload();
  expect(names()).toEqual([OLD, job.name]);
  sendProgress(job.name, createStatus(2));
  await pass();
  expect(names()).toEqual([job.name]);
});

test.each([
  ['fails', (job) => sendError(job.name, 'No network')],
  ['is aborted', (job) => job.abort.abort()],
])('a renewal that %s leaves the old pack, and no listener or timer', async (_how, end) => {
  tileStore.packs.set(OLD, createStatus(2));
  const job = await startDownload();
  end(job);
  await pass();
  expect(job.outcome).toBeInstanceOf(Error);
  expect(names()).toEqual([OLD]);
  expect(tileStore.listeners.size + jest.getTimerCount()).toBe(0);
});

test.each([
  ['Maps tiles to 752, which is beyond the maximum allowed 750 tiles.', true],
  ['No network', false],
])('the error "%s" is the tile pack limit: %s', async (message, expected) => {
  const job = await startDownload();
  sendError(job.name, message);
  await pass();
  expect(job.outcome instanceof PackLimitError).toBe(expected);
});

test('the list gives each cell once, by its whole pack, and outlives a broken one', async () => {
  tileStore.packs = new Map([
    [OLD, createStatus(2)],
    [`${CELL}@2`, createStatus(1)],
    ['passage-10-24@3', createStatus(0, 0)],
    ['passage-11-24@4', null],
    ['not ours', createStatus(2)],
  ]);
  expect(await open().list()).toEqual([
    { cell: CELL, sizeBytes: 2000, complete: true },
    { cell: 'passage-10-24', sizeBytes: 0, complete: false },
    { cell: 'passage-11-24', sizeBytes: 0, complete: false },
  ]);
});

test('removal frees the disk, but never closes the quota under a running download', async () => {
  tileStore.packs.set('passage-10-24@3', createStatus(2));
  const packs = open();
  const job = await startDownload(packs);
  await packs.remove(['passage-10-24', 'passage-11-24']);
  expect(names()).toEqual([job.name]);
  expect(tileStore.quotas).toEqual([['disk-quota', 'Maps', 20e9]]);

  sendProgress(job.name, createStatus(2));
  await pass();
  expect(tileStore.quotas.at(-1)).toEqual(['disk-quota', 'Maps', 0]);
  await packs.remove([CELL]);
  expect(names()).toEqual([]);
  expect(offlineManager.getPacks).toHaveBeenCalledTimes(1);
});

test('the ambient cache is emptied with the one call that works', async () => {
  await open().clearAmbient();
  expect(clearData).toHaveBeenCalledTimes(1);
});

test.each([
  [200, 'online'],
  [404, 'online'],
  [429, 'offline'],
  [401, 'refused'],
  [403, 'refused'],
  [503, 'offline'],
  [null, 'offline'],
])('a response of %s to the tile probe means %s', async (status, expected) => {
  mockRequest.mockImplementation(async () => (status ? { status } : Promise.reject(new Error())));
  const { signal } = new AbortController();
  expect(await open().probe(signal)).toBe(expected);
  expect(mockRequest.mock.lastCall[0]).toMatchObject({
    url: 'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8,harbourmaster.seamarks/10/150/640.mvt',
    params: { access_token: 'pk.a', at: Date.now() },
    timeout: 8000,
    signal,
  });
});

test('with no token, neither the server nor the library is touched', async () => {
  const packs = open(null);
  expect(await packs.probe(new AbortController().signal)).toBe('missing');
  await expect(packs.list()).rejects.toThrow('no Mapbox access token');
  await packs.clearAmbient();
  for (const call of [mockRequest, offlineManager.getPacks, clearData])
    expect(call).not.toHaveBeenCalled();
});
