import { BAY, settle } from '../../support/harness';
import { anchored } from './anchored';

/** An armed boat that has received only 30 s batches of fixes for two minutes. */
async function startWithBatches() {
  const harness = await anchored();
  await harness.set({ foreground: false });
  const gpsOffsetMs = harness.clock.nowMs() - harness.clock.monoMs();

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

  for (let index = 0; index < 4; index += 1) {
    await harness.wait(30);
    await deliverBatch();
  }
  return { harness, deliverBatch };
}

test('after deep sleep, the alarm waits 5 s for a fix, and not for the next batch', async () => {
  const { harness } = await startWithBatches();
  await harness.sleep(55);
  await harness.wait(6);
  expect(harness.outputs.sound).toBe('no-fix');
});

test('a restart just after deep sleep leaves the watchdog sounding', async () => {
  const { harness } = await startWithBatches();
  await harness.sleep(600);
  await harness.wait(1);
  await harness.restart();
  expect(harness.titles('alarm')).toEqual(['Anchor watch has stopped']);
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
