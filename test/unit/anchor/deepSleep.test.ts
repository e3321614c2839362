import { destination } from '../../../src/domain/geodesy';
import { getMessageAgeMs } from '../../../src/domain/relay/remoteWatch';
import { BAY, settle } from '../../support/harness';
import { startPair } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

const WAKE_PATTERNS = [
  { awakeS: 1, periodS: 60 },
  { awakeS: 2, periodS: 30 },
  { awakeS: 1, periodS: 7 },
  { awakeS: 1, periodS: 50 },
];

const isSirenOn = ({ outputs }) => outputs.sound !== null;
const isAudible = (harness) =>
  isSirenOn(harness) || harness.outputs.notifications.some(({ kind }) => kind === 'alarm');

/** Seconds until `isDone()`, on a phone that is awake for the last `awakeS` of every `periodS`. */
async function countSecondsUntil(isDone, { awakeS, periodS }, { runAwake, runAsleep }) {
  let elapsedS = 0;
  for (; !isDone() && elapsedS < 600; elapsedS += 1) {
    await (elapsedS % periodS >= periodS - awakeS ? runAwake() : runAsleep());
  }
  return elapsedS;
}

async function startBoatWithoutFixes() {
  const harness = await anchored();
  await harness.lie(5, 29);
  await harness.set({ foreground: false });
  return { harness, runAwake: () => harness.wait(1), runAsleep: () => harness.sleep(1) };
}

async function startWatcherOfDeadBoat() {
  const { boat, watcher, pass } = await startPair();
  await pass(20);
  boat.app.stop();
  await watcher.set({ foreground: false });
  return {
    harness: watcher,
    runAwake: () => pass(1),
    runAsleep: () => pass(1, { sleeper: watcher }),
  };
}

describe.each([
  ['a boat without fixes', startBoatWithoutFixes],
  ['a watcher whose boat has died', startWatcherOfDeadBoat],
])('%s', (_name, startPhone) => {
  test.each(WAKE_PATTERNS)(
    'sounds within 75 s in deep sleep, waking for $awakeS s every $periodS s',
    async (pattern) => {
      const phone = await startPhone();
      const elapsedS = await countSecondsUntil(() => isAudible(phone.harness), pattern, phone);
      expect(elapsedS).toBeLessThanOrEqual(75);
    },
  );

  test.each(WAKE_PATTERNS)(
    'starts its siren by the second wake-up from deep sleep after the deadline, every $periodS s',
    async (pattern) => {
      const phone = await startPhone();
      const elapsedS = await countSecondsUntil(() => isSirenOn(phone.harness), pattern, phone);
      expect(elapsedS).toBeGreaterThanOrEqual(60);
      expect(elapsedS).toBeLessThanOrEqual(60 + 2 * pattern.periodS);
    },
  );
});

test('a watcher rings on waking from deep sleep if the relay says that the message is old', async () => {
  const { boat, watcher, pass } = await startPair();
  boat.app.stop();
  await pass(3426, { sleeper: watcher });
  await pass(1);
  expect(watcher.outputs.sound).toBe('link-lost');
});

test('a watcher does not ring on waking from deep sleep if the boat is still sending', async () => {
  const { watcher, pass } = await startPair();
  await pass(300, { sleeper: watcher });
  await pass(30);
  expect(isAudible(watcher)).toBe(false);
});

test('a watcher hears of an alarm on waking from deep sleep', async () => {
  const { boat, watcher, pass } = await startPair();
  boat.at = destination(BAY, 0, 60);
  await pass(30, { sleeper: watcher });
  await pass(1);
  expect(watcher.outputs.sound).toBe('dragging');
});

test('the age of the last message includes deep sleep', async () => {
  const { watcher, pass } = await startPair();
  await watcher.set({ connected: false });
  await pass(600, { sleeper: watcher });
  await pass(1);
  const { remoteWatch } = watcher.state('watcher');
  expect(getMessageAgeMs(remoteWatch, watcher.clock.monoMs())).toBe(601_000);
});

test('one fix per wake-up from deep sleep rings on the third, with a 30 s confirmation time', async () => {
  const harness = await anchored();
  harness.services.settings.change({ anchorConfirmS: 30 });
  await harness.set({ foreground: false });
  for (let fixCount = 0; fixCount < 3; fixCount += 1) {
    await harness.sleep(61);
    await harness.lie(300, 1);
  }
  expect(harness.outputs.sound).toBe('dragging');
});

test('deep sleep counts toward the two minutes after an acknowledgement', async () => {
  const harness = await anchored();
  await harness.lie(30, 3);
  await harness.acknowledge();
  await harness.sleep(120);
  await harness.lie(30, 6);
  expect(harness.outputs.sound).toBe('dragging');
});

test('a boat sends its true fix age on waking from deep sleep', async () => {
  const { boat, watcher, pass } = await startPair();
  await pass(40, { sleeper: boat });
  await pass(1, { gps: false });
  await settle();
  expect(watcher.state('watcher').remoteWatch.message.fixAgeS).toBe(41);
});

test('one fix outside rings again when a snooze has ended during deep sleep', async () => {
  const harness = await anchored();
  await harness.lie(30, 3);
  await harness.acknowledge();
  await harness.sleep(130);
  await harness.lie(30, 1);
  expect(harness.outputs.sound).toBe('dragging');
});

test('a boat that returned inside during deep sleep does not ring when its snooze ends', async () => {
  const harness = await anchored();
  await harness.lie(30, 3);
  await harness.acknowledge();
  await harness.sleep(130);
  await harness.lie(5, 10);
  expect(harness.watch().state).toBe('armed');
});

test('a wake-up from deep sleep after a snooze has ended leaves the watchdog sounding', async () => {
  const harness = await anchored();
  await harness.wait(60);
  await harness.acknowledge();
  await harness.sleep(400);
  await harness.wait(1);
  expect(isAudible(harness)).toBe(true);
});

test('a restart just after a wake-up from deep sleep does not silence a watch without fixes', async () => {
  const { harness } = await startBoatWithoutFixes();
  await harness.sleep(400);
  await harness.wait(1);
  await harness.restart();
  expect(isAudible(harness)).toBe(true);
});

test('a watcher rings for an alarm that arrived during deep sleep, even if the relay is then down', async () => {
  const { boat, watcher, relay, pass } = await startPair();
  await pass(1);
  boat.at = destination(BAY, 0, 60);
  await pass(5, { sleeper: watcher });
  relay.stop();
  await pass(1);
  expect(watcher.outputs.sound).toBe('dragging');
});

test('deep sleep counts toward the reminder that the watch is not armed', async () => {
  const { boat, pass } = await startPair({ armed: false });
  await pass(15);
  await pass(300, { sleeper: boat });
  await pass(1);
  expect(boat.state('alarm').activeAlerts).toContainEqual({ kind: 'not-armed', role: 'boat' });
});

test('deep sleep counts toward the warning that the watcher is gone', async () => {
  const { boat, watcher, pass } = await startPair();
  await pass(15);
  watcher.app.stop();
  for (let wakeUpCount = 0; wakeUpCount < 3; wakeUpCount += 1) {
    await pass(49, { sleeper: boat });
    await pass(1);
  }
  expect(boat.state('alarm').activeAlerts).toContainEqual({ kind: 'watcher-gone' });
});

test('a fix that waited through deep sleep is not shown as live', async () => {
  const harness = await anchored();
  await harness.lie(5, 10);
  const timeMs = harness.clock.nowMs() + 1000;
  await harness.sleep(50);
  harness.fix({ timeMs });
  expect(harness.state('position').live).toBe(false);
});

test.each(['wait', 'sleep'])(
  'a fresh fix after deep sleep is live with the clock ahead (earlier intervals: %s)',
  async (interval) => {
    const harness = await anchored();
    harness.clock.setWall(harness.clock.nowMs() + 3_600_000);
    const emitFix = () => harness.fix({ timeMs: harness.clock.nowMs() - 3_600_000 });
    for (let fixCount = 0; fixCount < 5; fixCount += 1) {
      await harness[interval](2);
      emitFix();
    }
    await harness.sleep(30);
    emitFix();
    expect(harness.state('position').live).toBe(true);
  },
);
