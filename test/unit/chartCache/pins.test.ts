import { estimatePin, getPinProgress } from '../../../src/domain/chartCache/pins';
import { getCoastalCell, startChartHarness, createCellView } from '../../support/chartCache';
import { settle } from '../../support/harness';

const [A, B, C, D] = [0, 1, 2, 3].map(getCoastalCell);
const PINNED_CELLS = [A, 'harbour-654-1582', 'passage-10-24'];
const WHOLE_BAY = { west: -122.75, south: 37.4, east: -121.95, north: 38.2 };

const getFirstPin = (harness) => harness.state('chartCache').pins[0];
const getProgress = (harness) =>
  getPinProgress(harness.state('chartCache').packs, getFirstPin(harness));

test('a pinned area is saved in every band, and shows its progress and then its date', async () => {
  const harness = await startChartHarness();
  expect(harness.services.chartCache.pinArea(createCellView(A))).toEqual({
    sizeBytes: 16e6,
    errorCode: null,
  });
  await settle();
  await harness.wait(1);
  const firstPackAtMs = harness.clock.nowMs();
  expect(getProgress(harness)).toEqual({ progress: 1 / 3, sizeBytes: 1e6, fetchedAtMs: null });
  await harness.wait(2);
  expect(getProgress(harness)).toEqual({ progress: 1, sizeBytes: 3e6, fetchedAtMs: firstPackAtMs });
  expect(harness.getSavedCells()).toEqual(PINNED_CELLS);
});

test('a pinned area survives eviction, a limit below its size, Clear cache and a restart', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.pinArea(createCellView(A));
  await harness.wait(5);
  harness.services.settings.change({ cacheLimitMb: 4 });
  await harness.viewCells(B, C, D);
  expect(harness.getSavedCells()).toEqual([...PINNED_CELLS, D].sort());

  harness.services.settings.change({ cacheLimitMb: 1 });
  await harness.services.chartCache.clearCache();
  await harness.restart();
  await harness.viewCells(B);
  expect(harness.getSavedCells()).toEqual(PINNED_CELLS);
  expect(harness.server.downloads).toHaveLength(6);
});

test('cancel stops the download, even over a restart, and resume fetches only the rest', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.pinArea(createCellView(A));
  await settle();
  await harness.wait(1);
  harness.services.chartCache.pausePin(getFirstPin(harness).id);
  await harness.wait(5);
  await harness.restart();
  await harness.wait(70);
  expect(harness.getSavedCells()).toEqual(['passage-10-24']);

  harness.server.downloads.length = 0;
  harness.services.chartCache.resumePin(getFirstPin(harness).id);
  await harness.wait(5);
  expect(harness.server.downloads).toEqual([A, 'harbour-654-1582']);
  expect(harness.getSavedCells()).toEqual(PINNED_CELLS);
  expect(harness.notices()).toEqual(['“Area 1” is saved for offline use']);
});

test('an area pinned with no network downloads when there is one', async () => {
  const harness = await startChartHarness({ conditions: { connected: false } });
  harness.services.chartCache.pinArea(createCellView(A));
  await harness.wait(30);
  expect(harness.server.downloads).toEqual([]);
  await harness.set({ connected: true });
  await harness.wait(5);
  expect(harness.getSavedCells()).toEqual(PINNED_CELLS);
});

test('removing an area spares what was viewed and what another area shares', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(B);
  harness.services.chartCache.pinArea(createCellView(A));
  harness.services.chartCache.pinArea(createCellView(B));
  await harness.wait(10);
  expect(harness.state('chartCache').pins.map((pin) => pin.name)).toEqual(['Area 2', 'Area 1']);
  harness.services.chartCache.removePin(getFirstPin(harness).id);
  await settle();
  expect(harness.getSavedCells()).toEqual([...PINNED_CELLS, B].sort());
});

test.each([
  ['overLimit', 100, WHOLE_BAY, 336e6],
  ['tooWide', 10_000, { west: -125, south: 36, east: -121, north: 39 }, 5288e6],
])('an area is refused as %s, with its size', async (errorCode, limitMb, bounds, sizeBytes) => {
  const harness = await startChartHarness({ limitMb });
  expect(harness.services.chartCache.pinArea(bounds)).toEqual({ errorCode, sizeBytes });
  await harness.wait(5);
  expect(harness.state('chartCache').pins).toEqual([]);
  expect(harness.server.downloads).toEqual([]);
});

test('areas already pinned count toward the number of packs', async () => {
  const harness = await startChartHarness({ limitMb: 10_000 });
  const { pinArea } = harness.services.chartCache;
  expect(pinArea(WHOLE_BAY).errorCode).toBeNull();
  expect(pinArea({ ...WHOLE_BAY, south: 36.4, north: 37.2 }).errorCode).toBe('tooMany');
});

test('the estimate learns from the packs already saved', () => {
  const packs = { [A]: { sizeBytes: 100_000 }, [B]: { sizeBytes: 300_000 } };
  expect(estimatePin({ packs, pins: [] }, createCellView(A), 500e6).sizeBytes).toBeCloseTo(1.5e6);
});

test('an area that outgrows its estimate stops at the limit, and goes on when that is raised', async () => {
  const harness = await startChartHarness({ limitMb: 20 });
  harness.server.packBytes = 10e6;
  harness.services.chartCache.pinArea(createCellView(A));
  await harness.wait(10);
  expect(getProgress(harness).progress).toBe(2 / 3);
  harness.services.settings.change({ cacheLimitMb: 30 });
  await harness.wait(3);
  expect(getProgress(harness).progress).toBe(1);
});
