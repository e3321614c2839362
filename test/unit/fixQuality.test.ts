import { destination } from '../../src/domain/geodesy';
import { BAY, startHarness } from '../support/harness';
import { generateVoyage } from '../support/voyage';

const CELL_TOWER_FIX = { ...destination(BAY, 0, 600), accM: 800, sogKn: 12, cogDeg: 10 };
const ROLLOVER_MS = 1024 * 7 * 24 * 3600_000;

async function startFeed() {
  const harness = await startHarness();
  const streams = { unfiltered: [], shown: [], good: [] };
  harness.services.feed.onUnfilteredFix((fix) => streams.unfiltered.push(fix));
  harness.services.feed.onFix((fix) => streams.shown.push(fix));
  harness.services.feed.onGoodFix((fix) => streams.good.push(fix));
  return { harness, ...streams };
}

const listQualities = (fixes) => fixes.map(({ quality }) => quality);

describe('a coarse fix', () => {
  test('does not displace a recent accurate one', async () => {
    const { harness } = await startFeed();
    await harness.sail(5);
    await harness.sail(20, CELL_TOWER_FIX);
    expect(harness.state('position').fix).toMatchObject({ quality: 'good', sogKn: 6 });
  });

  test('is shown without speed or course after 30 s with no accurate one', async () => {
    const { harness } = await startFeed();
    await harness.sail(5);
    await harness.sail(30, CELL_TOWER_FIX);
    expect(harness.state('position')).toMatchObject({
      live: true,
      fix: { quality: 'coarse', accM: 800, sogKn: null, cogDeg: null },
    });
  });

  test('is shown at once when there is no other', async () => {
    const { harness } = await startFeed();
    harness.fix(CELL_TOWER_FIX);
    expect(harness.state('position')).toMatchObject({ live: true, fix: { quality: 'coarse' } });
  });

  test('reaches the anchor watch between accurate ones', async () => {
    const { harness, unfiltered } = await startFeed();
    await harness.sail(5);
    await harness.sail(1, CELL_TOWER_FIX);
    expect(unfiltered.at(-1).quality).toBe('coarse');
  });

  test('is never the baseline of the jump filter', async () => {
    const { harness, good } = await startFeed();
    await harness.sail(5, CELL_TOWER_FIX);
    await harness.sail(2);
    expect(good).toMatchObject([{ newBaseline: false }, { newBaseline: false }]);
  });

  test.each([5, 49, 3600])('stamped %d s ahead locks out no accurate fix', async (leadS) => {
    const { harness, good } = await startFeed();
    for (let round = 0; round < 10; round += 1) {
      await harness.sail(2);
      harness.fix({ ...CELL_TOWER_FIX, timeMs: harness.clock.nowMs() + leadS * 1000 });
    }
    expect(good.filter((fix) => !fix.newBaseline)).toHaveLength(20);
  });
});

describe('confirmation', () => {
  test('the first fix is unconfirmed until the second agrees with it', async () => {
    const { harness, shown, good } = await startFeed();
    await harness.sail(1);
    expect(good).toEqual([]);
    await harness.sail(1);
    expect(listQualities(shown)).toEqual(['unconfirmed', 'good']);
    expect(listQualities(good)).toEqual(['good', 'good']);
  });

  async function sailIntoGap() {
    const feed = await startFeed();
    await feed.harness.sail(5);
    await feed.harness.wait(20);
    return feed;
  }

  test('after a gap, a fix that agrees with dead reckoning is good', async () => {
    const { harness, shown } = await sailIntoGap();
    harness.at = destination(harness.at, 90, 62);
    await harness.sail(1);
    expect(shown.at(-1).quality).toBe('good');
  });

  test.each([1, 2])('after a gap, %d wild fixes never become good', async (wildCount) => {
    const { harness, shown, good } = await sailIntoGap();
    harness.at = destination(harness.at, 90, 62);
    await harness.sail(wildCount, destination(harness.at, 0, 380));
    expect(shown.at(-1).quality).toBe('unconfirmed');
    await harness.sail(1);
    expect(good).toHaveLength(6);
    expect(good.at(-1)).toMatchObject({ ...harness.at, newBaseline: false });
  });

  test('after a turn within a gap, the third fix confirms all three', async () => {
    const { harness, shown, good } = await sailIntoGap();
    harness.at = destination(harness.at, 180, 62);
    await harness.sail(3, { cogDeg: 180 });
    expect(listQualities(shown.slice(5))).toEqual(['unconfirmed', 'unconfirmed', 'good']);
    expect(good.filter((fix) => !fix.newBaseline)).toHaveLength(8);
  });

  test.each([1, 2, 3, 4, 5])('voyage %d: only fixes of good reception are good', async (seed) => {
    const { harness, good } = await startFeed();
    const { path } = generateVoyage(seed);
    for (const { fix } of path) {
      if (fix) harness.fix(fix);
      harness.clock.advance(1000);
    }
    const expectedTimes = path.flatMap((step) => (step.reception === 'good' ? step.timeMs : []));
    expect(good.filter(({ timeMs }) => !expectedTimes.includes(timeMs))).toEqual([]);
    expect(good.length).toBeGreaterThanOrEqual(expectedTimes.length - 2);
  });
});

test.each([1, 2])('a timestamp %d GPS week rollovers early is corrected', async (count) => {
  const { harness } = await startFeed();
  harness.fix({ timeMs: harness.clock.nowMs() - count * ROLLOVER_MS });
  expect(harness.state('position')).toMatchObject({
    live: true,
    fix: { timeMs: harness.clock.nowMs() },
  });
});
