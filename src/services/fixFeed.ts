import { STALE_AFTER_MS, type FeedFix, type Fix } from '../domain/fix/fix';
import { createFixAge } from '../domain/fix/fixAge';
import { createGroundVector } from '../domain/fix/groundVector';
import { createJumpFilter } from '../domain/fix/jumpFilter';
import { createTimeOrder } from '../domain/fix/timeOrder';
import type { Dispose } from '../ports/dispose';
import type { ServiceContext } from './serviceContext';
import { createEmitter } from './emitter';
import type { Ticker } from './ticker';

const NOTE_POSITION_EVERY_MS = 60_000;

/** The one stream of fixes that every feature reads. */
export function createFixFeed(context: ServiceContext, ticker: Ticker) {
  const { adapters, stores, logger, subscribeToSelector, addCleanup, isStopped } = context;
  const { clock } = adapters;
  const unfiltered = createEmitter<FeedFix>(
    logger.createErrorHandler('position', 'handle unfiltered fix'),
  );
  const filtered = createEmitter<FeedFix>(logger.createErrorHandler('position', 'handle fix'));
  const putInOrder = createTimeOrder();
  const dropJumps = createJumpFilter();
  const withGroundVector = createGroundVector();
  let ageOf = createFixAge();
  let stopWatching: Dispose | null = null;
  let cancelStale: Dispose = () => {};

  function show(fix: FeedFix): void {
    const ageMs = clock.monoMs() - fix.monoMs;
    const wallMs = clock.nowMs() - ageMs;
    const live = ageMs <= STALE_AFTER_MS;
    const { lastKnown } = stores.position.getState();
    const noted = lastKnown && Math.abs(wallMs - lastKnown.wallMs) < NOTE_POSITION_EVERY_MS;
    cancelStale();
    if (live) {
      cancelStale = clock.after(STALE_AFTER_MS - ageMs + 1, () =>
        stores.position.setState({ live: false }),
      );
    }
    stores.position.setState({
      fix,
      fixWallMs: wallMs,
      live,
      lastKnown: noted ? lastKnown : { lat: fix.lat, lon: fix.lon, wallMs },
    });
  }
  filtered.on(show);

  /** The timer in `show` does not count the time that the phone spends in deep sleep. */
  function expireStaleFix(): void {
    const { live, fixWallMs } = stores.position.getState();
    if (live && fixWallMs !== null && clock.nowMs() - fixWallMs > STALE_AFTER_MS) {
      stores.position.setState({ live: false });
    }
  }

  function deliver(batch: readonly Fix[]): void {
    if (isStopped()) return;
    const { fixes, rebased } = putInOrder(batch);
    const newest = fixes.at(-1);
    if (rebased) ageOf = createFixAge();
    if (newest) {
      const monoMs = clock.monoMs();
      const newestMonoMs = monoMs - ageOf(newest.timeMs, clock.nowMs(), monoMs);
      fixes.forEach((raw, i) => {
        const fix = {
          ...raw,
          monoMs: newestMonoMs - (newest.timeMs - raw.timeMs),
          newBaseline: rebased && i === 0,
        };
        unfiltered.emit(fix);
        for (const passed of dropJumps(fix)) filtered.emit(withGroundVector(passed));
      });
    }
    ticker.tick();
  }

  function watchIfAble(): void {
    const able =
      stores.device.getState().foreground && stores.permissions.getState().location === 'granted';
    stopWatching?.();
    stopWatching = able ? adapters.position.watch(deliver) : null;
  }

  return {
    /** Takes a batch as the receiver gave it, in any order. */
    deliver,
    /** Every fix in time order, jumps included, with the receiver's own speed and course. */
    onUnfilteredFix: unfiltered.on,
    /** The fixes that pass the jump filter, with speed and course completed. */
    onFix: filtered.on,

    start(): void {
      subscribeToSelector(stores.device, (device) => device.foreground, watchIfAble);
      subscribeToSelector(stores.permissions, (grants) => grants.location, watchIfAble);
      addCleanup(ticker.onTick(expireStaleFix));
      addCleanup(() => {
        stopWatching?.();
        cancelStale();
      });
    },
  };
}

export type FixFeed = ReturnType<typeof createFixFeed>;
