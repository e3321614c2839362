import { BAY, settle } from '../../support/harness';
import { anchored } from './anchored';

const WATCHDOG_TITLE = 'Anchor watch has stopped';

afterEach(() => jest.restoreAllMocks());

test('fires within 75 s of a kill', async () => {
  const harness = await anchored();
  await harness.lie(5, 300);
  harness.app.stop();
  await harness.wait(60);
  expect(harness.titles('alarm')).toEqual([]);
  await harness.wait(15);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});

test('is replaced by the no-fix alarm when the app restarts', async () => {
  const harness = await anchored();
  await harness.restart(80);
  expect(harness.titles('alarm')).toEqual(['No GPS fix']);
});

test('is postponed every 15 s while fixes arrive', async () => {
  const harness = await anchored();
  const schedule = jest.spyOn(harness.adapters.notifications, 'schedule');
  await harness.lie(5, 30);
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('is not postponed by ticks without a fix', async () => {
  const harness = await anchored();
  await harness.wait(50);
  harness.app.stop();
  await harness.wait(25);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});

test('is not postponed by a restart', async () => {
  const harness = await anchored();
  await harness.restart(50);
  harness.app.stop();
  await harness.wait(25);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});

test('does not fire while the no-fix alarm rings', async () => {
  const harness = await anchored();
  await harness.wait(300);
  expect(harness.titles('alarm')).toEqual(['No GPS fix']);
});

test('does not fire while the no-fix alarm is acknowledged', async () => {
  const harness = await anchored();
  await harness.wait(60);
  await harness.acknowledge();
  await harness.wait(119);
  expect(harness.titles('alarm')).toEqual([]);
});

test('is not delayed by a clock that is set back', async () => {
  const harness = await anchored();
  harness.clock.setWall(harness.clock.nowMs() - 3_600_000);
  await harness.wait(1);
  harness.app.stop();
  await harness.wait(74);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Cancel failed'))],
  ['hangs', () => new Promise(() => {})],
])('does not fire after Disarm, even if the first cancel %s', async (_name, failCancel) => {
  const harness = await anchored();
  const cancel = jest.spyOn(harness.adapters.notifications, 'cancel');
  cancel.mockImplementation(failCancel);
  harness.services.anchor.disarm();
  await settle();
  cancel.mockRestore();
  await harness.wait(75);
  expect(harness.titles('alarm')).toEqual([]);
});

test('fires if the app restarts and cannot read the watch', async () => {
  const harness = await anchored();
  harness.adapters.storage.records.set('anchor', '{"version":1,"da');
  await harness.restart();
  await harness.lie(5, 75);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});

describe('once it has fired', () => {
  async function sleepUntilFired() {
    const harness = await anchored();
    await harness.set({ foreground: false });
    await harness.sleep(75);
    return harness;
  }

  test('stays while there is no new fix', async () => {
    const harness = await sleepUntilFired();
    await harness.wait(4);
    expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
  });

  test('is removed by a new fix', async () => {
    const harness = await sleepUntilFired();
    await harness.lie(5, 1);
    expect(harness.titles('alarm')).toEqual([]);
  });

  test('is scheduled again as soon as it is removed', async () => {
    const harness = await sleepUntilFired();
    await harness.lie(5, 1);
    await harness.sleep(75);
    expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
  });
});

test('counts from the newest fix of a 30 s batch when no tick follows it', async () => {
  const harness = await anchored();
  await harness.sleep(30);
  const batch = Array.from({ length: 30 }, (_, ageS) => ({
    ...BAY,
    timeMs: harness.clock.nowMs() - ageS * 1000,
    accM: 4,
    sogKn: 0,
    cogDeg: null,
  }));
  harness.fakeDevice.gps.emit(batch);
  await settle();
  await harness.sleep(59);
  expect(harness.titles('alarm')).toEqual([]);
});

test('is removed from a healthy watch after firing because scheduling failed', async () => {
  const harness = await anchored();
  const schedule = jest.spyOn(harness.adapters.notifications, 'schedule');
  schedule.mockRejectedValue(new Error('Scheduling failed'));
  await harness.lie(5, 80);
  schedule.mockRestore();
  await harness.lie(5, 15);
  expect(harness.titles('alarm')).toEqual([]);
});

test('keeps sounding through a wake-up just before its 75 s are over', async () => {
  const harness = await anchored();
  await harness.lie(5, 10);
  await harness.sleep(73);
  await harness.wait(1);
  await harness.sleep(1);
  expect(harness.titles('alarm')).toEqual([WATCHDOG_TITLE]);
});
