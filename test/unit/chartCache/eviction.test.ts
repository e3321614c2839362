import { boundsOfCell } from '../../../src/domain/chartCache/cells';
import { evict } from '../../../src/domain/chartCache/eviction';
import { MAX_CELLS, totalsOf } from '../../../src/domain/chartCache/ledger';
import { coastal, startChartHarness, viewOf } from '../../support/chartCache';
import { settle } from '../../support/harness';

const [A, B, C, D, E] = [0, 1, 2, 3, 4].map(coastal);

test('each viewed area is saved once, and counted', async () => {
  const harness = await startChartHarness();
  await harness.look(A, B, A);
  expect(harness.server.downloads).toEqual([A, B]);
  expect(totalsOf(harness.state('chartCache').packs)).toEqual({
    cells: 2,
    tiles: 170,
    sizeBytes: 2e6,
  });
  expect(harness.services.chartCache.savedBounds(viewOf(B))).toEqual([boundsOfCell(B)]);
  expect(harness.services.chartCache.savedBounds(viewOf(B, 17))).toEqual([boundsOfCell(B)]);
  expect(harness.services.chartCache.savedBounds(viewOf(C))).toEqual([]);
  expect(harness.services.chartCache.savedBounds(viewOf(B, 8))).toEqual([]);
});

test('a view below zoom 6 is not reported as saved, since no pack holds its tiles', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.noteView(viewOf(A, 6));
  await harness.wait(3);
  expect(harness.services.chartCache.savedBounds(viewOf(A, 6))).toHaveLength(1);
  expect(harness.services.chartCache.savedBounds(viewOf(A, 5.9))).toEqual([]);
});

test('a chart that never comes to rest is saved all the same', async () => {
  const harness = await startChartHarness();
  for (let frame = 0; frame < 30; frame += 1) {
    harness.services.chartCache.noteView(viewOf(A, 13 + frame / 100));
    harness.clock.advance(100);
    await settle();
  }
  expect(harness.saved()).toEqual([A]);
});

test('areas passed while a download runs are saved too, latest first', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 15_000;
  await harness.look(A, B, C, D);
  await harness.wait(60);
  expect(harness.server.downloads).toEqual([A, D, C, B]);
  expect(harness.saved()).toEqual([A, B, C, D]);
});

test('a view across 180° is saved on both sides', async () => {
  const harness = await startChartHarness();
  const taveuni = { west: 179.95, south: -16.8, east: 180.05, north: -16.79, zoom: 12 };
  harness.services.chartCache.noteView(taveuni);
  await harness.wait(5);
  expect(harness.saved()).toEqual(['coastal-0-1120', 'coastal-2047-1120']);
  expect(harness.services.chartCache.savedBounds(taveuni)).toHaveLength(2);
});

test('the least recently viewed goes first, across a restart and a change of the clock', async () => {
  const harness = await startChartHarness({ limitMb: 3 });
  await harness.look(A, B, C);
  harness.clock.setWall(harness.clock.nowMs() - 86_400_000);
  await harness.look(A);
  await harness.restart();
  await harness.look(D);
  expect(harness.saved()).toEqual([A, C, D]);
  await harness.look(E);
  expect(harness.saved()).toEqual([A, D, E]);
});

test('offline, a saved area counts as viewed and a blank one does not', async () => {
  const harness = await startChartHarness({ limitMb: 2 });
  await harness.look(A, B);
  await harness.set({ connected: false });
  await harness.look(A, C, D);
  await harness.set({ connected: true });
  await harness.wait(5);
  expect(harness.saved()).toEqual([A, D]);
});

test('a lowered limit takes effect at once, with no chart open and no network', async () => {
  const harness = await startChartHarness();
  await harness.look(A, B, C, D);
  await harness.set({ connected: false });
  await harness.restart();
  harness.services.settings.change({ cacheLimitMb: 2 });
  await settle();
  expect(harness.saved()).toEqual([C, D]);
});

test('a pack larger than the limit evicts nothing, and is not fetched again until it fits', async () => {
  const harness = await startChartHarness({ limitMb: 3 });
  await harness.look(A, B);
  harness.server.packBytes = 4e6;
  await harness.look(C, C, C);
  expect(harness.server.downloads).toEqual([A, B, C]);
  expect(harness.saved()).toEqual([A, B]);
  expect(harness.state('chartCache').crowdedOut).toEqual([C]);

  harness.services.settings.change({ cacheLimitMb: 6 });
  await harness.wait(3);
  expect(harness.saved()).toEqual([A, B, C]);
});

test('a view larger than the limit keeps its middle and stops downloading', async () => {
  const harness = await startChartHarness({ limitMb: 1 });
  for (let s = 0; s < 20; s += 1) {
    harness.services.chartCache.noteView({ ...viewOf(A, 11), east: viewOf(E).east });
    await harness.wait(1);
  }
  expect(harness.saved()).toEqual([C]);
  expect(harness.server.downloads).toEqual([C, B]);
});

test('small packs are evicted by their number', () => {
  const viewed = Array.from({ length: MAX_CELLS + 2 }, (_, i) => coastal(i));
  const packs = Object.fromEntries(viewed.map((cell) => [cell, { sizeBytes: 100 }]));
  expect(evict({ packs, viewed, pins: [] }, 500e6).evicted).toEqual(viewed.slice(-2));
});

test('clearing removes viewed areas, one in mid-download, and the ambient cache', async () => {
  const harness = await startChartHarness();
  const clearAmbient = jest.spyOn(harness.adapters.packs, 'clearAmbient');
  await harness.look(A);
  harness.server.packMs = 10_000;
  await harness.look(B);
  await harness.services.chartCache.clear();
  await harness.wait(20);
  expect(harness.saved()).toEqual([]);
  expect(clearAmbient).toHaveBeenCalledTimes(1);
});

test('a pack that cannot be removed is reported and still counted', async () => {
  const harness = await startChartHarness();
  await harness.look(A);
  jest.spyOn(harness.adapters.packs, 'remove').mockRejectedValueOnce(new Error('busy'));
  await harness.services.chartCache.clear();
  expect(harness.notices()).toEqual([expect.stringContaining('could not be removed')]);
  expect(harness.saved()).toEqual([A]);
  await harness.services.chartCache.clear();
  expect(harness.saved()).toEqual([]);
});
