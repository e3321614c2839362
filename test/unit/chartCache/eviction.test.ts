import { getCellBounds } from '../../../src/domain/chartCache/cells';
import { getPackTotals } from '../../../src/domain/chartCache/cacheIndex';
import { getCoastalCell, startChartHarness, createCellView } from '../../support/chartCache';
import { settle } from '../../support/harness';

const [A, B, C, D, E] = [0, 1, 2, 3, 4].map(getCoastalCell);

test('each viewed area is saved once, and counted', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A, B, A);
  expect(harness.server.downloads).toEqual([A, B]);
  expect(getPackTotals(harness.state('chartCache').packs)).toEqual({
    cells: 2,
    tiles: 170,
    sizeBytes: 2e6,
  });
  expect(harness.services.chartCache.listSavedBounds(createCellView(B))).toEqual([
    getCellBounds(B),
  ]);
  expect(harness.services.chartCache.listSavedBounds(createCellView(B, 17))).toEqual([
    getCellBounds(B),
  ]);
  expect(harness.services.chartCache.listSavedBounds(createCellView(C))).toEqual([]);
  expect(harness.services.chartCache.listSavedBounds(createCellView(B, 8))).toEqual([]);
});

test('a view below zoom 6 is not reported as saved, since no pack holds its tiles', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.reportView(createCellView(A, 6));
  await harness.wait(3);
  expect(harness.services.chartCache.listSavedBounds(createCellView(A, 6))).toHaveLength(1);
  expect(harness.services.chartCache.listSavedBounds(createCellView(A, 5.9))).toEqual([]);
});

test('a chart that never comes to rest is saved all the same', async () => {
  const harness = await startChartHarness();
  for (let frame = 0; frame < 30; frame += 1) {
    harness.services.chartCache.reportView(createCellView(A, 13 + frame / 100));
    harness.clock.advance(100);
    await settle();
  }
  expect(harness.getSavedCells()).toEqual([A]);
});

test('areas passed while a download runs are saved too, latest first', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 15_000;
  await harness.viewCells(A, B, C, D);
  await harness.wait(60);
  expect(harness.server.downloads).toEqual([A, D, C, B]);
  expect(harness.getSavedCells()).toEqual([A, B, C, D]);
});

test('a view across 180° is saved on both sides', async () => {
  const harness = await startChartHarness();
  const taveuni = { west: 179.95, south: -16.8, east: 180.05, north: -16.79, zoom: 12 };
  harness.services.chartCache.reportView(taveuni);
  await harness.wait(5);
  expect(harness.getSavedCells()).toEqual(['coastal-0-1120', 'coastal-2047-1120']);
  expect(harness.services.chartCache.listSavedBounds(taveuni)).toHaveLength(2);
});

test('the least recently viewed goes first, across a restart and a change of the clock', async () => {
  const harness = await startChartHarness({ limitMb: 3 });
  await harness.viewCells(A, B, C);
  harness.clock.setWall(harness.clock.nowMs() - 86_400_000);
  await harness.viewCells(A);
  await harness.restart();
  await harness.viewCells(D);
  expect(harness.getSavedCells()).toEqual([A, C, D]);
  await harness.viewCells(E);
  expect(harness.getSavedCells()).toEqual([A, D, E]);
});

test('offline, a saved area counts as viewed and a blank one does not', async () => {
  const harness = await startChartHarness({ limitMb: 2 });
  await harness.viewCells(A, B);
  await harness.set({ connected: false });
  await harness.viewCells(A, C, D);
  await harness.set({ connected: true });
  await harness.wait(5);
  expect(harness.getSavedCells()).toEqual([A, D]);
});

test('a lowered limit takes effect at once, with no chart open and no network', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A, B, C, D);
  await harness.set({ connected: false });
  await harness.restart();
  harness.services.settings.change({ cacheLimitMb: 2 });
  await settle();
  expect(harness.getSavedCells()).toEqual([C, D]);
});

test('a pack larger than the limit evicts nothing, and is not fetched again until it fits', async () => {
  const harness = await startChartHarness({ limitMb: 3 });
  await harness.viewCells(A, B);
  harness.server.packBytes = 4e6;
  await harness.viewCells(C, C, C);
  expect(harness.server.downloads).toEqual([A, B, C]);
  expect(harness.getSavedCells()).toEqual([A, B]);
  expect(harness.state('chartCache').rejectedCells).toEqual([C]);

  harness.services.settings.change({ cacheLimitMb: 6 });
  await harness.wait(3);
  expect(harness.getSavedCells()).toEqual([A, B, C]);
});

test('a view larger than the limit keeps its middle and stops downloading', async () => {
  const harness = await startChartHarness({ limitMb: 1 });
  for (let s = 0; s < 20; s += 1) {
    harness.services.chartCache.reportView({
      ...createCellView(A, 11),
      east: createCellView(E).east,
    });
    await harness.wait(1);
  }
  expect(harness.getSavedCells()).toEqual([C]);
  expect(harness.server.downloads).toEqual([C, B]);
});

test('clearing removes viewed areas, one in mid-download, and the ambient cache', async () => {
  const harness = await startChartHarness();
  const clearAmbient = jest.spyOn(harness.adapters.packs, 'clearAmbient');
  await harness.viewCells(A);
  harness.server.packMs = 10_000;
  await harness.viewCells(B);
  await harness.services.chartCache.clearCache();
  await harness.wait(20);
  expect(harness.getSavedCells()).toEqual([]);
  expect(clearAmbient).toHaveBeenCalledTimes(1);
});

test('a pack that cannot be removed is reported and still counted', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  jest.spyOn(harness.adapters.packs, 'remove').mockRejectedValueOnce(new Error('busy'));
  await harness.services.chartCache.clearCache();
  expect(harness.notices()).toEqual([expect.stringContaining('could not be removed')]);
  expect(harness.getSavedCells()).toEqual([A]);
  await harness.services.chartCache.clearCache();
  expect(harness.getSavedCells()).toEqual([]);
});
