import fc from 'fast-check';

import { createFixSequencer } from '../../src/domain/fix/fixSequencer';
import { createJumpFilter } from '../../src/domain/fix/jumpFilter';
import { createMotionEstimator } from '../../src/domain/fix/motionEstimator';
import { destination } from '../../src/domain/geodesy';
import { BAY, startHarness } from '../support/harness';

async function listen(options) {
  const harness = await startHarness(options);
  const passed = [];
  const unfiltered = [];
  harness.services.feed.onFix((fix) => passed.push(fix));
  harness.services.feed.onUnfilteredFix((fix) => unfiltered.push(fix));
  const startMs = harness.clock.nowMs();
  const at = (s, eastM = 0, fields = {}) => ({
    timeMs: startMs + s * 1000,
    ...destination(BAY, 90, eastM),
    accM: 4,
    sogKn: null,
    cogDeg: null,
    ...fields,
  });
  const seconds = (fixes = passed) => fixes.map((fix) => (fix.timeMs - startMs) / 1000);
  const oneByOne = (...fixes) => fixes.forEach((fix) => harness.services.feed.deliver([fix]));
  return {
    harness,
    passed,
    unfiltered,
    at,
    seconds,
    oneByOne,
    deliver: harness.services.feed.deliver,
  };
}

describe('order', () => {
  test('a batch is sorted, without duplicates, non-finite values or 0°, 0°', async () => {
    const { at, deliver, seconds, unfiltered } = await listen();
    deliver([
      at(3),
      at(1),
      at(1),
      at(2),
      at(4, 0, { lat: NaN }),
      at(5, 0, { lat: 0, lon: 0 }),
      at(NaN),
      at(6, 0, { lon: Infinity }),
    ]);
    expect(seconds(unfiltered)).toEqual([1, 2, 3]);
  });

  test('three advancing timestamps form a new baseline, even an earlier one; two do not', async () => {
    const { at, oneByOne, seconds, passed } = await listen();
    oneByOne(at(100), at(10), at(11), at(101), at(20), at(21), at(22), at(23));
    expect(seconds()).toEqual([100, 101, 20, 21, 22, 23]);
    expect(seconds(passed.filter((fix) => fix.newBaseline))).toEqual([20]);
  });

  test('a batch delivered twice is not a clock that went back', async () => {
    const { at, deliver, seconds } = await listen();
    const batch = [1, 2, 3, 4, 5].map((s) => at(s, s));
    deliver(batch);
    deliver(batch);
    expect(seconds()).toEqual([1, 2, 3, 4, 5]);
  });

  test('no order of times and places gives a negative or infinite figure', () => {
    const fix = fc.record({
      s: fc.integer({ min: 0, max: 20 }),
      eastM: fc.constantFrom(0, 1, 5, 20, 5000),
    });
    fc.assert(
      fc.property(
        fc.array(fc.array(fix, { maxLength: 4 }), { minLength: 10, maxLength: 30 }),
        (batches) => {
          const sequenceBatch = createFixSequencer();
          const filterJumps = createJumpFilter();
          const motion = createMotionEstimator();
          for (const batch of batches) {
            const fixes = batch.map(({ s, eastM }) => ({
              timeMs: s * 1000,
              ...destination(BAY, 90, eastM),
              accM: null,
              sogKn: null,
              cogDeg: null,
            }));
            const goodFixes = sequenceBatch(fixes, 0, 0).flatMap(
              (each) => filterJumps(each).goodFixes,
            );
            for (const { sogKn } of goodFixes.map(motion.completeGoodFix)) {
              expect(sogKn ?? 0).toBeGreaterThanOrEqual(0);
              expect(sogKn ?? 0).toBeLessThanOrEqual(50);
            }
          }
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('jumps', () => {
  test('one over 50 kn is dropped, but the anchor watch still sees it', async () => {
    const { at, oneByOne, seconds, unfiltered } = await listen();
    oneByOne(at(1), at(2, 25), at(3, 25 + 27), at(4, 30));
    expect(seconds()).toEqual([1, 2, 4]);
    expect(seconds(unfiltered)).toEqual([1, 2, 3, 4]);
  });

  test('three jumps that disagree with each other form no baseline', async () => {
    const { at, oneByOne, seconds } = await listen();
    oneByOne(at(1), at(2, 500), at(3, -500), at(4, 900), at(5));
    expect(seconds()).toEqual([1, 5]);
  });

  test('a bad first fix does not lock out the good ones', async () => {
    const { at, oneByOne, seconds, passed } = await listen();
    oneByOne(at(1, 90_000), at(2, 0), at(3, 3), at(4, 6));
    expect(seconds()).toEqual([1, 2, 3, 4]);
    expect(passed[1]).toMatchObject({ newBaseline: true, sogKn: null });
  });
});

describe('freshness', () => {
  test('a fix is live for 5 s', async () => {
    const { harness } = await listen();
    await harness.sail(1);
    await harness.wait(5);
    expect(harness.state('position').live).toBe(true);
    harness.clock.advance(1);
    expect(harness.state('position').live).toBe(false);
  });

  test('a fix from before the phone slept is not live on waking', async () => {
    const { harness } = await listen();
    await harness.sail(5);
    await harness.set({ foreground: false });
    // The monotonic clock stops during deep sleep.
    harness.clock.setWall(harness.clock.nowMs() + 7_200_000);
    await harness.set({ foreground: true });
    expect(harness.state('position').live).toBe(false);
  });

  test('a cached first fix and a late batch are not live', async () => {
    const { harness } = await listen();
    harness.fix({ timeMs: harness.clock.nowMs() - 600_000 });
    expect(harness.state('position').live).toBe(false);
    await harness.sail(5);
    await harness.wait(30);
    harness.fix({ timeMs: harness.clock.nowMs() - 20_000 });
    expect(harness.state('position').live).toBe(false);
  });

  test.each([3600_000, -3600_000])(
    'a phone whose clock is %d ms out has live instruments',
    async (errorMs) => {
      const { harness } = await listen();
      for (let i = 0; i < 3; i += 1) {
        await harness.wait(1);
        harness.fix({ timeMs: harness.clock.nowMs() - errorMs });
      }
      expect(harness.state('position').live).toBe(true);
      await harness.wait(6);
      expect(harness.state('position').live).toBe(false);
    },
  );
});

test('GPS runs in the foreground, and in the background only for a duty', async () => {
  const { harness, passed } = await listen({ grants: { location: 'unasked' } });
  await harness.sail(1);
  expect(passed).toHaveLength(0);
  await harness.services.permissions.remedy('location');
  await harness.sail(1);
  await harness.set({ foreground: false });
  await harness.sail(1);
  expect(passed).toHaveLength(1);

  await harness.set({ foreground: true });
  harness.services.mob.press();
  await harness.set({ foreground: false });
  await harness.sail(1);
  expect(passed).toHaveLength(2);
});

test('a listener that throws does not keep a fix from the others', async () => {
  const harness = await startHarness();

  harness.services.feed.onUnfilteredFix(() => {
    throw new Error('broken');
  });
  await harness.sail(1);
  expect(harness.state('position').live).toBe(true);
  expect(await harness.adapters.logger.readLog()).toContain('broken');
});
