import { isCoarseFix, type FeedFix, type Fix } from './fix';
import { createFixAge } from './fixAge';
import { createTimeOrder } from './timeOrder';
import { correctWeekRollover } from './weekRollover';

type FixSequencer = (batch: readonly Fix[], wallMs: number, monoMs: number) => FeedFix[];

/** Orders the fixes that share one clock, and converts their timestamps to monotonic time. */
function createTimeline(quality: FeedFix['quality']): FixSequencer {
  const orderBatch = createTimeOrder();
  let getAgeMs = createFixAge();

  return (batch, wallMs, monoMs) => {
    const { fixes, rebased } = orderBatch(batch);
    const newest = fixes.at(-1);
    if (!newest) return [];
    if (rebased) getAgeMs = createFixAge();
    const newestMonoMs = monoMs - getAgeMs(newest.timeMs, wallMs, monoMs);
    return fixes.map((fix, index) => ({
      ...fix,
      monoMs: newestMonoMs - (newest.timeMs - fix.timeMs),
      newBaseline: rebased && index === 0 && quality !== 'coarse',
      quality,
      reportedSogKn: fix.sogKn,
    }));
  };
}

/**
 * Returns a function that turns a batch, delivered at `wallMs` and `monoMs`, into its new fixes in
 * the order of measurement. Coarse fixes have their own timeline: the network stamps them with a
 * clock that may run ahead of the receiver's.
 */
export function createFixSequencer(): FixSequencer {
  const sequenceAccurate = createTimeline('unconfirmed');
  const sequenceCoarse = createTimeline('coarse');

  return (batch, wallMs, monoMs) => {
    const fixes = batch.map((fix) => ({ ...fix, timeMs: correctWeekRollover(fix.timeMs, wallMs) }));
    const accurateFixes = fixes.filter((fix) => !isCoarseFix(fix));
    return [
      ...sequenceAccurate(accurateFixes, wallMs, monoMs),
      ...sequenceCoarse(fixes.filter(isCoarseFix), wallMs, monoMs),
    ].sort((first, second) => first.monoMs - second.monoMs);
  };
}
