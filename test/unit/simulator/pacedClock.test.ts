import { createPacedClock } from '../../../dev/browser/clock';

const START_MS = Date.UTC(2026, 5, 20);

function startTicking(speed) {
  const clock = createPacedClock(START_MS, speed);
  const ticksMs = [];
  const stop = clock.every(1000, () => ticksMs.push(clock.nowMs() - START_MS));
  return { clock, ticksMs, stop };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('timers run at their own moments, whatever the speed', () => {
  const { clock, ticksMs, stop } = startTicking(1);
  jest.advanceTimersByTime(1500);
  clock.setSpeed(20);
  jest.advanceTimersByTime(100);
  expect(ticksMs).toEqual([1000, 2000, 3000]);
  expect(clock.monoMs()).toBe(3500);

  stop();
  jest.advanceTimersByTime(1000);
  expect(ticksMs).toHaveLength(3);
});

test('a delay counts from the moment at which it is set', () => {
  const { clock } = startTicking(1);
  const run = jest.fn();
  jest.advanceTimersByTime(1400);
  clock.after(300, run);
  jest.advanceTimersByTime(299);
  expect(run).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a paused clock moves only when advanced', async () => {
  const { clock, ticksMs } = startTicking(0);
  jest.advanceTimersByTime(5000);
  expect(clock.nowMs()).toBe(START_MS);

  await clock.advance(2500);
  expect(ticksMs).toEqual([1000, 2000]);
  expect(clock.nowMs()).toBe(START_MS + 2500);
});

test('setting the time of day leaves the monotonic clock alone', () => {
  const { clock } = startTicking(1);
  jest.advanceTimersByTime(1400);
  clock.setWall(5000);
  jest.advanceTimersByTime(100);
  expect([clock.nowMs(), clock.monoMs()]).toEqual([5100, 1500]);
});
