import { BAY, settle } from '../../support/harness';
import { anchored } from './anchored';

/** An armed boat that has received only 30 s batches of fixes for two minutes. */
async function startWithBatches({ gpsAheadS = 0 } = {}) {
  const harness = await anchored();
  await harness.set({ foreground: false });
  const gpsOffsetMs = harness.clock.nowMs() + gpsAheadS * 1000 - harness.clock.monoMs();

  async function deliverBatch() {
    const gpsNowMs = gpsOffsetMs + harness.clock.monoMs();
    const fixes = Array.from({ length: 30 }, (_, index) => ({
      ...BAY,
      timeMs: gpsNowMs - (29 - index) * 1000,
      accM: 4,
      sogKn: 0,
      cogDeg: null,
    }));
    harness.fakeDevice.gps.emit(fixes);
    await settle();
  }

  async function passBatches(batchCount) {
    for (let index = 0; index < batchCount; index += 1) {
      await harness.wait(30);
      await deliverBatch();
    }
  }

  await passBatches(4);
  return { harness, deliverBatch, passBatches };
}

test.each([45, 3600])(
  'correcting the clock %s s forward between batches does not ring',
  async (jumpS) => {
    const { harness, deliverBatch, passBatches } = await startWithBatches({ gpsAheadS: jumpS });
    await harness.wait(5);
    harness.clock.setWall(harness.clock.nowMs() + jumpS * 1000);
    await harness.wait(25);
    await deliverBatch();
    await passBatches(4);
    expect(harness.watch().state).toBe('armed');
  },
);

test('after deep sleep, the alarm rings 5 s after the next batch was due', async () => {
  const { harness } = await startWithBatches();
  await harness.sleep(600);
  await harness.wait(34);
  expect(harness.outputs.sound).toBeNull();
  await harness.wait(1);
  expect(harness.outputs.sound).toBe('no-fix');
});

describe('a batch that waited through deep sleep', () => {
  async function startWithOldBatch() {
    const { harness, deliverBatch } = await startWithBatches();
    await harness.wait(30);
    await harness.sleep(600);
    await deliverBatch();
    return harness;
  }

  test('is not shown as live', async () => {
    expect((await startWithOldBatch()).state('position').live).toBe(false);
  });

  test('leaves the watchdog sounding', async () => {
    expect((await startWithOldBatch()).titles('alarm')).toEqual(['Anchor watch has stopped']);
  });

  test('does not delay the no-fix alarm', async () => {
    const harness = await startWithOldBatch();
    await harness.wait(5);
    expect(harness.outputs.sound).toBe('no-fix');
  });
});

test('a second deep sleep gets no more time for the next batch', async () => {
  const { harness } = await startWithBatches();
  await harness.sleep(600);
  await harness.wait(1);
  await harness.sleep(600);
  await harness.wait(6);
  expect(harness.outputs.sound).toBe('no-fix');
});
