import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { readScenario } from '../../../dev/scenarios/fromDisk';
import { createSimulator } from '../../../dev/simulator';
import { distanceM } from '../../../src/domain/geodesy';
import { startHarness } from '../../support/harness';

const ASLEEP = { foreground: false, deepSleep: { awakeS: 2, periodS: 30 } };

function createSleepingDevice() {
  const clock = createManualClock(0);
  const fakeDevice = createFakeDevice(clock);
  fakeDevice.conditions.setState(ASLEEP);
  return { ...fakeDevice, clock };
}

test('wall time runs in deep sleep, and monotonic time only during wake-ups', () => {
  const { clock, appClock } = createSleepingDevice();
  clock.advance(100_000);
  expect([appClock.nowMs(), appClock.monoMs()]).toEqual([100_000, 6000]);
});

test('timers run only during wake-ups', () => {
  const { clock, appClock } = createSleepingDevice();
  const runTimesS = [];
  appClock.every(900, () => runTimesS.push(clock.nowMs() / 1000));
  clock.advance(70_000);
  expect(runTimesS).toEqual([28.9, 29.8, 58.7, 59.6]);
});

test('a sound keeps the phone awake', () => {
  const { outputs, appClock } = createSleepingDevice();
  outputs.setState({ sound: 'dragging' });
  expect(appClock.isAsleep()).toBe(false);
});

test('opening the app wakes the phone', () => {
  const { conditions, appClock } = createSleepingDevice();
  conditions.setState({ foreground: true });
  expect(appClock.isAsleep()).toBe(false);
});

test('the boat moves on during deep sleep, and the app learns of it only on waking', async () => {
  const harness = await startHarness();
  const simulator = createSimulator(harness.fakeDevice, readScenario('walk'));
  const getErrorM = () => distanceM(simulator.truth(), harness.state('position').fix);
  await harness.services.tracks.startRecording();
  await harness.wait(3);
  await harness.set(ASLEEP);
  await harness.wait(27);
  expect(getErrorM()).toBeGreaterThan(25);
  await harness.wait(3);
  expect(getErrorM()).toBeLessThan(10);
});
