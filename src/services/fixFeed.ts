import { getAccuracyM, STALE_AFTER_MS, type FeedFix, type Fix } from '../domain/fix/fix';
import { createFixSequencer } from '../domain/fix/fixSequencer';
import { createJumpFilter } from '../domain/fix/jumpFilter';
import { createMotionEstimator } from '../domain/fix/motionEstimator';
import type { Dispose } from '../ports/dispose';
import type { PositionState } from '../store/positionStore';
import { createEmitter } from './emitter';
import type { ServiceContext } from './serviceContext';
import type { Ticker } from './ticker';

const SAVE_POSITION_INTERVAL_MS = 60_000;

/** An accurate fix outranks a coarse one until a boat at this speed could be as far from it. */
const FAST_BOAT_MPS = 10;
const MAX_COARSE_DELAY_MS = 30_000;

/** How old the last accurate fix must be for `coarseFix` to replace it. */
function getCoarseDelayMs(coarseFix: Fix): number {
  const delayMs = (getAccuracyM(coarseFix) / FAST_BOAT_MPS) * 1000;
  return Math.min(MAX_COARSE_DELAY_MS, Math.max(STALE_AFTER_MS, delayMs));
}

/** The one stream of fixes that every feature reads. */
export function createFixFeed(context: ServiceContext, ticker: Ticker) {
  const { adapters, stores, logger, elapsedClock, subscribeToSelector, addCleanup, isStopped } =
    context;
  const { clock } = adapters;
  const createFixEmitter = (operation: string) =>
    createEmitter<FeedFix>(logger.createErrorHandler('position', operation));
  const unfilteredEmitter = createFixEmitter('handle unfiltered fix');
  const filteredEmitter = createFixEmitter('handle fix');
  const goodEmitter = createFixEmitter('handle good fix');
  const sequenceBatch = createFixSequencer();
  const filterJumps = createJumpFilter();
  const motion = createMotionEstimator();
  /** When the last accurate fix to be shown was measured, on `elapsedClock`. */
  let lastAccurateMs = -Infinity;
  let stopWatching: Dispose | null = null;
  let cancelStaleTimer: Dispose = () => {};

  const getMeasuredMs = (fix: FeedFix) => fix.monoMs + elapsedClock.getSleptMs();

  /** The persisted fields of the position store that `fix` replaces. */
  function getDueSavedFields(fix: FeedFix, wallMs: number): Partial<PositionState> {
    const { lastKnown, lastGoodFix } = stores.position.getState();
    const { lat, lon, accM, sogKn, cogDeg, reportedSogKn } = fix;
    const position = { lat, lon, wallMs };
    const isDue = (saved: { wallMs: number } | null) =>
      !saved || Math.abs(wallMs - saved.wallMs) >= SAVE_POSITION_INTERVAL_MS;
    const hasNewCourse = cogDeg !== null && lastGoodFix?.cogDeg === null;
    if (fix.quality === 'good' && (isDue(lastGoodFix) || hasNewCourse)) {
      return {
        lastKnown: position,
        lastGoodFix: { ...position, accM, sogKn, cogDeg, reportedSogKn },
      };
    }
    return isDue(lastKnown) ? { lastKnown: position } : {};
  }

  function updatePositionStore(fix: FeedFix): void {
    const ageMs = clock.monoMs() - fix.monoMs;
    const wallMs = clock.nowMs() - ageMs;
    const live = ageMs <= STALE_AFTER_MS;
    cancelStaleTimer();
    if (live) {
      cancelStaleTimer = clock.after(STALE_AFTER_MS - ageMs + 1, () =>
        stores.position.setState({ live: false }),
      );
    }
    stores.position.setState({ fix, fixWallMs: wallMs, live, ...getDueSavedFields(fix, wallMs) });
  }
  filteredEmitter.on(updatePositionStore);

  /** The stale timer does not count the time that the phone spends in deep sleep. */
  function expireStaleFix(): void {
    const { live, fixWallMs } = stores.position.getState();
    if (live && fixWallMs !== null && clock.nowMs() - fixWallMs > STALE_AFTER_MS) {
      stores.position.setState({ live: false });
    }
  }

  function handleCoarseFix(fix: FeedFix): void {
    const sinceAccurateMs = getMeasuredMs(fix) - lastAccurateMs;
    if (sinceAccurateMs < 0) return;
    unfilteredEmitter.emit(fix);
    if (sinceAccurateMs >= getCoarseDelayMs(fix)) {
      filteredEmitter.emit({ ...fix, sogKn: null, cogDeg: null });
    }
  }

  function emitAccurateFix(fix: FeedFix): void {
    lastAccurateMs = getMeasuredMs(fix);
    filteredEmitter.emit(fix);
  }

  function handleAccurateFix(fix: FeedFix): void {
    unfilteredEmitter.emit(fix);
    const { goodFixes, newFixCount, unconfirmedFix } = filterJumps(fix);
    if (unconfirmedFix) emitAccurateFix(motion.completeUnconfirmedFix(unconfirmedFix));
    goodFixes.map(motion.completeGoodFix).forEach((goodFix, index) => {
      if (index >= goodFixes.length - newFixCount) emitAccurateFix(goodFix);
      goodEmitter.emit(goodFix);
    });
  }

  function deliver(batch: readonly Fix[]): void {
    if (isStopped()) return;
    for (const fix of sequenceBatch(batch, clock.nowMs(), clock.monoMs())) {
      if (fix.quality === 'coarse') handleCoarseFix(fix);
      else handleAccurateFix(fix);
    }
    ticker.tick();
  }

  function updateForegroundWatch(): void {
    const canWatch =
      stores.device.getState().foreground && stores.permissions.getState().location === 'granted';
    stopWatching?.();
    stopWatching = canWatch ? adapters.position.watch(deliver) : null;
  }

  return {
    /** Takes a batch as the receiver gave it, in any order. */
    deliver,
    /**
     * Every fix in order, jumps and coarse fixes included, with the receiver's own speed and course.
     * None is `good` yet at this stage.
     */
    onUnfilteredFix: unfilteredEmitter.on,
    /** Each fix to show, once, with its quality on arrival and its speed and course completed. */
    onFix: filteredEmitter.on,
    /**
     * Each fix to record: only `good` ones, in order. One that `onFix` emitted as unconfirmed
     * arrives here up to two fixes later, or never if it was wild.
     */
    onGoodFix: goodEmitter.on,

    start(): void {
      subscribeToSelector(stores.device, (device) => device.foreground, updateForegroundWatch);
      subscribeToSelector(stores.permissions, (grants) => grants.location, updateForegroundWatch);
      addCleanup(ticker.onTick(expireStaleFix));
      addCleanup(() => {
        stopWatching?.();
        cancelStaleTimer();
      });
    },
  };
}

export type FixFeed = ReturnType<typeof createFixFeed>;
