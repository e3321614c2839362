import { createNativeClock } from '../../src/native/clock';

/** React Native's iOS timers, which fire by wall time. */
const timers = new Set();
let wallMs, monoMs, clock;

function passSeconds(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    wallMs += 1000;
    monoMs += 1000;
    for (const timer of [...timers]) {
      if (timer.targetMs <= wallMs && timers.delete(timer)) timer.run();
    }
  }
}

beforeEach(() => {
  [wallMs, monoMs] = [1.8e12, 0];
  timers.clear();
  jest.spyOn(Date, 'now').mockImplementation(() => wallMs);
  jest.spyOn(performance, 'now').mockImplementation(() => monoMs);
  jest.spyOn(globalThis, 'clearTimeout').mockImplementation((timer) => timers.delete(timer));
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((run, delayMs) => {
    const timer = { run, targetMs: wallMs + delayMs };
    timers.add(timer);
    return timer;
  });
  clock = createNativeClock();
});
afterEach(() => jest.restoreAllMocks());

function setClockBackAndReadIt() {
  wallMs -= 3_600_000;
  clock.nowMs();
}

test('a timeout keeps its remaining time when the clock is set back', () => {
  const run = jest.fn();
  clock.after(10_000, run);
  passSeconds(4);
  setClockBackAndReadIt();
  passSeconds(5);
  expect(run).not.toHaveBeenCalled();
  passSeconds(1);
  expect(run).toHaveBeenCalledTimes(1);
});

test('an interval keeps its period when the clock is set back', () => {
  const run = jest.fn();
  clock.every(2000, run);
  passSeconds(3);
  setClockBackAndReadIt();
  passSeconds(7);
  expect(run).toHaveBeenCalledTimes(5);
});

test('a fired or cancelled timer is not restarted', () => {
  clock.after(1000, () => {});
  const cancelInterval = clock.every(1000, () => cancelInterval());
  passSeconds(1);
  setClockBackAndReadIt();
  expect(timers.size).toBe(0);
});
