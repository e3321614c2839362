import { estimatePin, pinProgress } from '../../../src/domain/chartCache/pins';
import { coastal, startChartHarness, viewOf } from '../../support/chartCache';
import { settle } from '../../support/harness';

const [A, B, C, D] = [0, 1, 2, 3].map(coastal);
const KEPT = [A, 'harbour-654-1582', 'passage-10-24'];
const WHOLE_BAY = { west: -122.75, south: 37.4, east: -121.95, north: 38.2 };

const firstPin = (harness) => harness.state('chartCache').pins[0];
const progress = (harness) => pinProgress(harness.state('chartCache').packs, firstPin(harness));

test('a kept area is saved in every band, and shows its progress and then its date', async () => {
  const harness = await startChartHarness();
  expect(harness.services.chartCache.keepArea(viewOf(A))).toEqual({
    sizeBytes: 16e6,
    refusal: null,
  });
  await settle();
  await harness.wait(1);
  const firstPackAtMs = harness.clock.nowMs();
  expect(progress(harness)).toEqual({ share: 1 / 3, sizeBytes: 1e6, fetchedAtMs: null });
  await harness.wait(2);
  expect(progress(harness)).toEqual({ share: 1, sizeBytes: 3e6, fetchedAtMs: firstPackAtMs });
  expect(harness.saved()).toEqual(KEPT);
});

test('a kept area survives eviction, a limit below its size, Clear cache and a restart', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.keepArea(viewOf(A));
  await harness.wait(5);
  harness.services.settings.change({ cacheLimitMb: 4 });
  await harness.look(B, C, D);
  expect(harness.saved()).toEqual([...KEPT, D].sort());

  harness.services.settings.change({ cacheLimitMb: 1 });
  await harness.services.chartCache.clear();
  await harness.restart();
  await harness.look(B);
  expect(harness.saved()).toEqual(KEPT);
  expect(harness.server.downloads).toHaveLength(6);
});

test('cancel stops the download, even over a restart, and resume fetches only the rest', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.keepArea(viewOf(A));
  await settle();
  await harness.wait(1);
  harness.services.chartCache.cancelPin(firstPin(harness).id);
  await harness.wait(5);
  await harness.restart();
  await harness.wait(70);
  expect(harness.saved()).toEqual(['passage-10-24']);

  harness.server.downloads.length = 0;
  harness.services.chartCache.resumePin(firstPin(harness).id);
  await harness.wait(5);
  expect(harness.server.downloads).toEqual([A, 'harbour-654-1582']);
  expect(harness.saved()).toEqual(KEPT);
  expect(harness.notices()).toEqual(['“Area 1” is saved for offline use']);
});

test('an area kept with no network downloads when there is one', async () => {
  const harness = await startChartHarness({ conditions: { connected: false } });
  harness.services.chartCache.keepArea(viewOf(A));
  await harness.wait(30);
  expect(harness.server.downloads).toEqual([]);
  await harness.set({ connected: true });
  await harness.wait(5);
  expect(harness.saved()).toEqual(KEPT);
});

test('removing an area spares what was viewed and what another area shares', async () => {
  const harness = await startChartHarness();
  await harness.look(B);
  harness.services.chartCache.keepArea(viewOf(A));
  harness.services.chartCache.keepArea(viewOf(B));
  await harness.wait(10);
  expect(harness.state('chartCache').pins.map((pin) => pin.name)).toEqual(['Area 2', 'Area 1']);
  harness.services.chartCache.removePin(firstPin(harness).id);
  await settle();
  expect(harness.saved()).toEqual([...KEPT, B].sort());
});

test.each([
  ['overLimit', 100, WHOLE_BAY, 336e6],
  ['tooWide', 10_000, { west: -125, south: 36, east: -121, north: 39 }, 5288e6],
])('an area is refused as %s, with its size', async (refusal, limitMb, bounds, sizeBytes) => {
  const harness = await startChartHarness({ limitMb });
  expect(harness.services.chartCache.keepArea(bounds)).toEqual({ refusal, sizeBytes });
  await harness.wait(5);
  expect(harness.state('chartCache').pins).toEqual([]);
  expect(harness.server.downloads).toEqual([]);
});

test('areas already kept count toward the number of packs', async () => {
  const harness = await startChartHarness({ limitMb: 10_000 });
  const { keepArea } = harness.services.chartCache;
  expect(keepArea(WHOLE_BAY).refusal).toBeNull();
  expect(keepArea({ ...WHOLE_BAY, south: 36.4, north: 37.2 }).refusal).toBe('tooMany');
});

test('the estimate learns from the packs already saved', () => {
  const packs = { [A]: { sizeBytes: 100_000 }, [B]: { sizeBytes: 300_000 } };
  expect(estimatePin({ packs, pins: [] }, viewOf(A), 500e6).sizeBytes).toBeCloseTo(1.5e6);
});

test('an area that outgrows its estimate stops at the limit, and goes on when that is raised', async () => {
  const harness = await startChartHarness({ limitMb: 20 });
  harness.server.packBytes = 10e6;
  harness.services.chartCache.keepArea(viewOf(A));
  await harness.wait(10);
  expect(progress(harness).share).toBe(2 / 3);
  harness.services.settings.change({ cacheLimitMb: 30 });
  await harness.wait(3);
  expect(progress(harness).share).toBe(1);
});
