import { createFixSourceSelector } from '../../src/native/fixSourceSelector';
import { createMockLogger } from './mockLogger';

let wallMs, monoMs, logger, selector;

beforeEach(() => {
  [wallMs, monoMs] = [100_000, 0];
  logger = createMockLogger();
  selector = createFixSourceSelector({ nowMs: () => wallMs, monoMs: () => monoMs }, logger);
});

function advanceTime(durationMs) {
  wallMs += durationMs;
  monoMs += durationMs;
}

function selectTimes(source, timesMs, accM = 4) {
  const fixes = timesMs.map((timeMs) => ({ timeMs, accM }));
  return selector.selectFixes(source, fixes).map((fix) => fix.timeMs);
}

test('ignores the task while the listener runs, even if their clocks differ', () => {
  selectTimes('listener', [100_000]);
  expect(selectTimes('task', [399_000, 400_000])).toEqual([]);
});

test('drops the delivered seconds from late batches after the listener falls silent', () => {
  selectTimes('listener', [100_000]);
  advanceTime(50_000);
  expect(selectTimes('task', [96_200, 97_200, 98_200])).toEqual([]);
  expect(selectTimes('task', [99_200, 100_200, 101_200])).toEqual([101_200]);
});

test('accepts a batch straight after deep sleep', () => {
  selectTimes('listener', [100_000]);
  wallMs += 60_000;
  expect(selectTimes('task', [100_200, 160_000])).toEqual([160_000]);
});

test('accepts a batch after the clock is set back', () => {
  selectTimes('listener', [100_000]);
  advanceTime(10_000);
  wallMs -= 60_000;
  expect(selectTimes('task', [49_000, 50_000])).toEqual([49_000, 50_000]);
});

test('hands over from a stopped watch with no gap or duplicate', () => {
  selectTimes('watch', [100_000]);
  selector.markStopped('watch');
  expect(selectTimes('listener', [100_200])).toEqual([]);
  expect(selectTimes('listener', [101_200])).toEqual([101_200]);
});

test('prefers accurate batches to coarse listener fixes', () => {
  selectTimes('task', [100_000]);
  advanceTime(30_000);
  expect(selectTimes('listener', [130_000], 80)).toEqual([]);
  expect(selectTimes('task', [129_000, 130_000])).toHaveLength(2);
});

test('accepts coarse listener fixes when there are no better ones', () => {
  expect(selectTimes('listener', [100_000], 80)).toEqual([100_000]);
});

test('logs each change of source once', () => {
  for (const source of ['listener', 'listener', 'task', 'task', 'listener']) {
    advanceTime(5000);
    selectTimes(source, [wallMs]);
  }
  const sources = logger.logEvent.mock.calls.map(([, , { source }]) => source);
  expect(sources).toEqual(['listener', 'task', 'listener']);
});
