import { boundsOfCell } from '../../../src/domain/chartCache/cells';
import { evict } from '../../../src/domain/chartCache/eviction';
import { MAX_CELLS, totalsOf } from '../../../src/domain/chartCache/ledger';
import { coastal, startChartRig, viewOf } from '../../support/chartCache';
import { settle } from '../../support/rig';

const [A, B, C, D, E] = [0, 1, 2, 3, 4].map(coastal);

test('each viewed area is saved once, and counted', async () => {
  const rig = await startChartRig();
  await rig.look(A, B, A);
  expect(rig.server.downloads).toEqual([A, B]);
  expect(totalsOf(rig.state('chartCache').packs)).toEqual({ cells: 2, tiles: 170, sizeBytes: 2e6 });
  expect(rig.services.chartCache.savedBounds(viewOf(B))).toEqual([boundsOfCell(B)]);
  expect(rig.services.chartCache.savedBounds(viewOf(B, 17))).toEqual([boundsOfCell(B)]);
  expect(rig.services.chartCache.savedBounds(viewOf(C))).toEqual([]);
  expect(rig.services.chartCache.savedBounds(viewOf(B, 8))).toEqual([]);
});

test('a view below zoom 6 is not reported as saved, since no pack holds its tiles', async () => {
  const rig = await startChartRig();
  rig.services.chartCache.noteView(viewOf(A, 6));
  await rig.wait(3);
  expect(rig.services.chartCache.savedBounds(viewOf(A, 6))).toHaveLength(1);
  expect(rig.services.chartCache.savedBounds(viewOf(A, 5.9))).toEqual([]);
});

test('a chart that never comes to rest is saved all the same', async () => {
  const rig = await startChartRig();
  for (let frame = 0; frame < 30; frame += 1) {
    rig.services.chartCache.noteView(viewOf(A, 13 + frame / 100));
    rig.clock.advance(100);
    await settle();
  }
  expect(rig.saved()).toEqual([A]);
});

test('areas passed while a download runs are saved too, latest first', async () => {
  const rig = await startChartRig();
  rig.server.packMs = 15_000;
  await rig.look(A, B, C, D);
  await rig.wait(60);
  expect(rig.server.downloads).toEqual([A, D, C, B]);
  expect(rig.saved()).toEqual([A, B, C, D]);
});

test('a view across 180° is saved on both sides', async () => {
  const rig = await startChartRig();
  const taveuni = { west: 179.95, south: -16.8, east: 180.05, north: -16.79, zoom: 12 };
  rig.services.chartCache.noteView(taveuni);
  await rig.wait(5);
  expect(rig.saved()).toEqual(['coastal-0-1120', 'coastal-2047-1120']);
  expect(rig.services.chartCache.savedBounds(taveuni)).toHaveLength(2);
});

test('the least recently viewed goes first, across a restart and a change of the clock', async () => {
  const rig = await startChartRig({ limitMb: 3 });
  await rig.look(A, B, C);
  rig.clock.setWall(rig.clock.nowMs() - 86_400_000);
  await rig.look(A);
  await rig.restart();
  await rig.look(D);
  expect(rig.saved()).toEqual([A, C, D]);
  await rig.look(E);
  expect(rig.saved()).toEqual([A, D, E]);
});

test('offline, a saved area counts as viewed and a blank one does not', async () => {
  const rig = await startChartRig({ limitMb: 2 });
  await rig.look(A, B);
  await rig.set({ connected: false });
  await rig.look(A, C, D);
  await rig.set({ connected: true });
  await rig.wait(5);
  expect(rig.saved()).toEqual([A, D]);
});

test('a lowered limit takes effect at once, with no chart open and no network', async () => {
  const rig = await startChartRig();
  await rig.look(A, B, C, D);
  await rig.set({ connected: false });
  await rig.restart();
  rig.services.settings.change({ cacheLimitMb: 2 });
  await settle();
  expect(rig.saved()).toEqual([C, D]);
});

test('a pack larger than the limit evicts nothing, and is not fetched again until it fits', async () => {
  const rig = await startChartRig({ limitMb: 3 });
  await rig.look(A, B);
  rig.server.packBytes = 4e6;
  await rig.look(C, C, C);
  expect(rig.server.downloads).toEqual([A, B, C]);
  expect(rig.saved()).toEqual([A, B]);
  expect(rig.state('chartCache').crowdedOut).toEqual([C]);

  rig.services.settings.change({ cacheLimitMb: 6 });
  await rig.wait(3);
  expect(rig.saved()).toEqual([A, B, C]);
});

test('a view larger than the limit keeps its middle and stops downloading', async () => {
  const rig = await startChartRig({ limitMb: 1 });
  for (let s = 0; s < 20; s += 1) {
    rig.services.chartCache.noteView({ ...viewOf(A, 11), east: viewOf(E).east });
    await rig.wait(1);
  }
  expect(rig.saved()).toEqual([C]);
  expect(rig.server.downloads).toEqual([C, B]);
});

test('small packs are evicted by their number', () => {
  const viewed = Array.from({ length: MAX_CELLS + 2 }, (_, i) => coastal(i));
  const packs = Object.fromEntries(viewed.map((cell) => [cell, { sizeBytes: 100 }]));
  expect(evict({ packs, viewed, pins: [] }, 500e6).evicted).toEqual(viewed.slice(-2));
});

test('clearing removes viewed areas, one in mid-download, and the ambient cache', async () => {
  const rig = await startChartRig();
  const clearAmbient = jest.spyOn(rig.adapters.packs, 'clearAmbient');
  await rig.look(A);
  rig.server.packMs = 10_000;
  await rig.look(B);
  await rig.services.chartCache.clear();
  await rig.wait(20);
  expect(rig.saved()).toEqual([]);
  expect(clearAmbient).toHaveBeenCalledTimes(1);
});

test('a pack that cannot be removed is reported and still counted', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  jest.spyOn(rig.adapters.packs, 'remove').mockRejectedValueOnce(new Error('busy'));
  await rig.services.chartCache.clear();
  expect(rig.notices()).toEqual([expect.stringContaining('could not be removed')]);
  expect(rig.saved()).toEqual([A]);
  await rig.services.chartCache.clear();
  expect(rig.saved()).toEqual([]);
});
