import { estimatePin, pinProgress } from '../../../src/domain/chartCache/pins';
import { coastal, startChartRig, viewOf } from '../../support/chartCache';
import { settle } from '../../support/rig';

const [A, B, C, D] = [0, 1, 2, 3].map(coastal);
const KEPT = [A, 'harbour-654-1582', 'passage-10-24'];
const WHOLE_BAY = { west: -122.75, south: 37.4, east: -121.95, north: 38.2 };

const firstPin = (rig) => rig.state('chartCache').pins[0];
const progress = (rig) => pinProgress(rig.state('chartCache').packs, firstPin(rig));

test('a kept area is saved in every band, and shows its progress and then its date', async () => {
  const rig = await startChartRig();
  expect(rig.services.chartCache.keepArea(viewOf(A))).toEqual({ sizeBytes: 16e6, refusal: null });
  await settle();
  await rig.wait(1);
  const firstPackAtMs = rig.clock.nowMs();
  expect(progress(rig)).toEqual({ share: 1 / 3, sizeBytes: 1e6, fetchedAtMs: null });
  await rig.wait(2);
  expect(progress(rig)).toEqual({ share: 1, sizeBytes: 3e6, fetchedAtMs: firstPackAtMs });
  expect(rig.saved()).toEqual(KEPT);
});

test('a kept area survives eviction, a limit below its size, Clear cache and a restart', async () => {
  const rig = await startChartRig();
  rig.services.chartCache.keepArea(viewOf(A));
  await rig.wait(5);
  rig.services.settings.change({ cacheLimitMb: 4 });
  await rig.look(B, C, D);
  expect(rig.saved()).toEqual([...KEPT, D].sort());

  rig.services.settings.change({ cacheLimitMb: 1 });
  await rig.services.chartCache.clear();
  await rig.restart();
  await rig.look(B);
  expect(rig.saved()).toEqual(KEPT);
  expect(rig.server.downloads).toHaveLength(6);
});

test('cancel stops the download, even over a restart, and resume fetches only the rest', async () => {
  const rig = await startChartRig();
  rig.services.chartCache.keepArea(viewOf(A));
  await settle();
  await rig.wait(1);
  rig.services.chartCache.cancelPin(firstPin(rig).id);
  await rig.wait(5);
  await rig.restart();
  await rig.wait(70);
  expect(rig.saved()).toEqual(['passage-10-24']);

  rig.server.downloads.length = 0;
  rig.services.chartCache.resumePin(firstPin(rig).id);
  await rig.wait(5);
  expect(rig.server.downloads).toEqual([A, 'harbour-654-1582']);
  expect(rig.saved()).toEqual(KEPT);
  expect(rig.notices()).toEqual(['“Area 1” is saved for use offline']);
});

test('an area kept with no network downloads when there is one', async () => {
  const rig = await startChartRig({ conditions: { connected: false } });
  rig.services.chartCache.keepArea(viewOf(A));
  await rig.wait(30);
  expect(rig.server.downloads).toEqual([]);
  await rig.set({ connected: true });
  await rig.wait(5);
  expect(rig.saved()).toEqual(KEPT);
});

test('removing an area spares what was viewed and what another area shares', async () => {
  const rig = await startChartRig();
  await rig.look(B);
  rig.services.chartCache.keepArea(viewOf(A));
  rig.services.chartCache.keepArea(viewOf(B));
  await rig.wait(10);
  expect(rig.state('chartCache').pins.map((pin) => pin.name)).toEqual(['Area 2', 'Area 1']);
  rig.services.chartCache.removePin(firstPin(rig).id);
  await settle();
  expect(rig.saved()).toEqual([...KEPT, B].sort());
});

test.each([
  ['overLimit', 100, WHOLE_BAY, 336e6],
  ['tooWide', 10_000, { west: -125, south: 36, east: -121, north: 39 }, 5288e6],
])('an area is refused as %s, with its size', async (refusal, limitMb, bounds, sizeBytes) => {
  const rig = await startChartRig({ limitMb });
  expect(rig.services.chartCache.keepArea(bounds)).toEqual({ refusal, sizeBytes });
  await rig.wait(5);
  expect(rig.state('chartCache').pins).toEqual([]);
  expect(rig.server.downloads).toEqual([]);
});

test('areas already kept count toward the number of packs', async () => {
  const rig = await startChartRig({ limitMb: 10_000 });
  const { keepArea } = rig.services.chartCache;
  expect(keepArea(WHOLE_BAY).refusal).toBeNull();
  expect(keepArea({ ...WHOLE_BAY, south: 36.4, north: 37.2 }).refusal).toBe('tooMany');
});

test('the estimate learns from the packs already saved', () => {
  const packs = { [A]: { sizeBytes: 100_000 }, [B]: { sizeBytes: 300_000 } };
  expect(estimatePin({ packs, pins: [] }, viewOf(A), 500e6).sizeBytes).toBeCloseTo(1.5e6);
});

test('an area that outgrows its estimate stops at the limit, and goes on when that is raised', async () => {
  const rig = await startChartRig({ limitMb: 20 });
  rig.server.packBytes = 10e6;
  rig.services.chartCache.keepArea(viewOf(A));
  await rig.wait(10);
  expect(progress(rig).share).toBe(2 / 3);
  rig.services.settings.change({ cacheLimitMb: 30 });
  await rig.wait(3);
  expect(progress(rig).share).toBe(1);
});
