import { getAccuracyM, type FeedFix } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import type { FeatureContext } from '../featureContext';

const CONFIRMATION_TIMEOUT_MS = 10_000;
const MIN_TOLERANCE_M = 10;

/** Sets `isAnchorUncertain` unless the fix that the anchor was dropped on proves to be good. */
export function createDropVerifier(context: FeatureContext) {
  const { stores, feed, ticker, elapsedClock, addCleanup } = context;
  let pending: { fix: FeedFix; dueMs: number } | null = null;

  function setResult(isAnchorUncertain: boolean): void {
    pending = null;
    stores.anchor.setState({ isAnchorUncertain });
  }

  function handleGoodFix(goodFix: FeedFix): void {
    if (!pending) return;
    const toleranceM = Math.max(MIN_TOLERANCE_M, getAccuracyM(pending.fix) + getAccuracyM(goodFix));
    setResult(distanceM(pending.fix, goodFix) > toleranceM);
  }

  function handleTick(): void {
    if (pending && elapsedClock.getElapsedMs() >= pending.dueMs) setResult(true);
  }

  return {
    verifyDrop(fix: FeedFix): void {
      setResult(fix.quality === 'coarse');
      if (fix.quality !== 'unconfirmed') return;
      pending = { fix, dueMs: elapsedClock.getElapsedMs() + CONFIRMATION_TIMEOUT_MS };
    },

    /** For an anchor point that the user has set or checked. */
    confirmAnchorPoint: (): void => setResult(false),

    start(): void {
      addCleanup(feed.onGoodFix(handleGoodFix));
      addCleanup(ticker.onTick(handleTick));
    },
  };
}
