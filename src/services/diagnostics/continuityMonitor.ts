import type { FeedFix } from '../../domain/fix/fix';
import { hasWatchTask, type BackgroundTask } from '../../store/backgroundTasksStore';
import type { FeatureContext } from '../featureContext';

const SUMMARY_PERIOD_MS = 120_000;
const MIN_FIX_GAP_MS = 10_000;
const MIN_TIMER_GAP_MS = 5000;
const MIN_MESSAGE_GAP_MS = 25_000;
const MIN_CLOCK_JUMP_MS = 2000;

const convertToSeconds = (durationMs: number) => Math.round(durationMs / 1000);

/** Counts the occurrences of something that should be regular, and measures the gaps between. */
function createGapMeter(getTimeMs: () => number) {
  let lastTimeMs = getTimeMs();
  let count = 0;
  let longestGapMs = 0;

  return {
    /** Returns the gap that this occurrence ends, in ms. */
    recordOccurrence(): number {
      const gapMs = getTimeMs() - lastTimeMs;
      lastTimeMs += gapMs;
      count += 1;
      longestGapMs = Math.max(longestGapMs, gapMs);
      return gapMs;
    },

    /** The figures since the previous call. A gap that is still open counts in full. */
    takeFigures() {
      const longestGapS = convertToSeconds(Math.max(longestGapMs, getTimeMs() - lastTimeMs));
      const figures = { count, longestGapS };
      count = 0;
      longestGapMs = 0;
      return figures;
    },
  };
}

/** While a background task is active, logs every break in fixes, timers and time, and a summary. */
export function startContinuityMonitor(context: FeatureContext): void {
  const { stores, logger, feed, ticker, subscribeToSelector, addCleanup } = context;
  const { clock } = context.adapters;
  const { getElapsedMs } = context.elapsedClock;
  const getWallOffsetMs = () => clock.nowMs() - clock.monoMs();
  const createMeters = () => ({
    fixes: createGapMeter(getElapsedMs),
    coarseFixes: createGapMeter(getElapsedMs),
    ticks: createGapMeter(getElapsedMs),
    messages: createGapMeter(getElapsedMs),
    timers: createGapMeter(() => clock.monoMs()),
  });
  let tasks: BackgroundTask[] = [];
  let meters = createMeters();
  let wallOffsetMs = getWallOffsetMs();
  let periodStartMs = getElapsedMs();

  const needsFixes = () => tasks.some((task) => task !== 'watcher');

  function logSummary(): void {
    const fixes = meters.fixes.takeFigures();
    const coarseFixCount = meters.coarseFixes.takeFigures().count;
    const messages = meters.messages.takeFigures();
    logger.logEvent('app', 'summary', {
      tasks: tasks.join(),
      periodS: convertToSeconds(getElapsedMs() - periodStartMs),
      longestTickGapS: meters.ticks.takeFigures().longestGapS,
      ...(needsFixes() && { fixCount: fixes.count, longestFixGapS: fixes.longestGapS }),
      ...(needsFixes() && coarseFixCount > 0 && { coarseFixCount }),
      ...(tasks.includes('watcher') && {
        messageCount: messages.count,
        longestMessageGapS: messages.longestGapS,
      }),
    });
    periodStartMs = getElapsedMs();
  }

  function handleTasksChange(activeTasks: BackgroundTask[]): void {
    if (tasks.length > 0) {
      logSummary();
    } else {
      meters = createMeters();
      wallOffsetMs = getWallOffsetMs();
      periodStartMs = getElapsedMs();
    }
    if (!tasks.includes('watcher')) meters.messages = createGapMeter(getElapsedMs);
    tasks = activeTasks;
  }

  function checkClockJump(): void {
    const jumpMs = getWallOffsetMs() - wallOffsetMs;
    if (Math.abs(jumpMs) < MIN_CLOCK_JUMP_MS) return;
    wallOffsetMs += jumpMs;
    const event = jumpMs > 0 ? 'deep sleep or clock set forward' : 'clock set back';
    logger.logEvent('timer', event, { durationS: convertToSeconds(Math.abs(jumpMs)) });
  }

  function handleTick(): void {
    if (tasks.length === 0) return;
    meters.ticks.recordOccurrence();
    checkClockJump();
    if (getElapsedMs() - periodStartMs >= SUMMARY_PERIOD_MS) logSummary();
  }

  function handleFix({ quality }: FeedFix): void {
    if (quality === 'coarse') meters.coarseFixes.recordOccurrence();
    const gapMs = meters.fixes.recordOccurrence();
    if (gapMs >= MIN_FIX_GAP_MS && needsFixes()) {
      logger.logEvent('position', 'fix gap', { durationS: convertToSeconds(gapMs) });
    }
  }

  function handleTimer(): void {
    const gapMs = meters.timers.recordOccurrence();
    if (gapMs >= MIN_TIMER_GAP_MS && hasWatchTask(tasks)) {
      logger.logEvent('timer', 'timer gap', { durationS: convertToSeconds(gapMs) });
    }
  }

  function handleBoatMessage(sentAt: string | number | undefined): void {
    if (sentAt === undefined) return;
    const gapMs = meters.messages.recordOccurrence();
    if (gapMs >= MIN_MESSAGE_GAP_MS && tasks.includes('watcher')) {
      logger.logEvent('relay', 'message gap', { durationS: convertToSeconds(gapMs) });
    }
  }

  subscribeToSelector(stores.backgroundTasks, ({ activeTasks }) => activeTasks, handleTasksChange);
  subscribeToSelector(
    stores.watcher,
    ({ remoteWatch }) => remoteWatch?.message.sentAt,
    handleBoatMessage,
  );
  // A delivery of fixes also ticks, but does not update the time store.
  addCleanup(stores.time.subscribe(handleTimer));
  addCleanup(feed.onUnfilteredFix(handleFix));
  addCleanup(ticker.onTick(handleTick));
}
