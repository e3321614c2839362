import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import {
  beginVigil,
  NO_FIX_AFTER_MS,
  RING_AGAIN_AFTER_MS,
  type Vigil,
} from '../../domain/anchor/rule';
import type { AnchorWatch } from '../../domain/anchor/watch';
import type { Alarm } from '../alarm';
import type { Core } from '../core';

/**
 * Every fix moves the no-fix deadline, and storing each would wear the flash. A restart therefore
 * finds that deadline up to this much early, and never late.
 */
const CHECKPOINT_EVERY_MS = 15_000;

/** Holds the running rule, and keeps the alarm, the store and its record in step with it. */
export function createKeeper({ adapters: { clock }, stores }: Core, alarm: Alarm) {
  const { getState, setState } = stores.anchor;
  let vigil: Vigil | null = null;
  let storedAtWallMs = -Infinity;

  function store(watch: AnchorWatch): void {
    storedAtWallMs = clock.nowMs();
    const { state, cause } = vigil ?? ({ state: 'idle', cause: null } as const);
    setState({
      watch: watch.state === state && watch.cause === cause ? watch : { ...watch, state, cause },
      checkpoint: vigil && {
        run: vigil.run,
        distM: vigil.distM,
        fixDueMs: storeDeadline(vigil.fixDueMs, clock),
        quietUntilMs: storeDeadline(vigil.quietUntilMs, clock),
      },
    });
  }

  /**
   * Compares wall times, so that changing the phone's clock rewrites the stored deadlines too. The
   * deadline's lag covers processes that each live for less than `CHECKPOINT_EVERY_MS`.
   */
  function isCheckpointStale({ fixDueMs }: Vigil): boolean {
    const ageMs = Math.abs(clock.nowMs() - storedAtWallMs);
    const lagMs = storeDeadline(fixDueMs, clock) - (getState().checkpoint?.fixDueMs ?? -Infinity);
    return ageMs >= CHECKPOINT_EVERY_MS || lagMs > CHECKPOINT_EVERY_MS;
  }

  /** Null ends the watch. */
  function keep(next: Vigil | null, watch: AnchorWatch): void {
    // Android may start a new process for each fix, so the count of fixes is stored at once.
    const changed =
      next?.state !== vigil?.state ||
      next?.cause !== vigil?.cause ||
      next?.run?.side !== vigil?.run?.side ||
      next?.run?.count !== vigil?.run?.count;
    vigil = next;

    // The noise comes first, so that nothing which follows the store can stand in its way.
    if (next?.state === 'alarm' && next.cause) {
      alarm.raise('boat', { cause: next.cause, distM: next.distM, radiusM: watch.radiusM });
    } else {
      alarm.clear('boat');
    }
    if (changed || (next && isCheckpointStale(next))) store(watch);
  }

  return {
    keep,

    /** Moves the rule on, if a watch is running. */
    advance(step: (vigil: Vigil, watch: AnchorWatch) => Vigil): void {
      const { watch } = getState();
      if (vigil && watch) keep(step(vigil, watch), watch);
    },

    resume(): void {
      const { watch, checkpoint } = getState();
      if (!watch || watch.state === 'idle') return;
      const progress = checkpoint && {
        ...checkpoint,
        fixDueMs: resumeDeadline(checkpoint.fixDueMs, NO_FIX_AFTER_MS, clock),
        quietUntilMs: resumeDeadline(checkpoint.quietUntilMs, RING_AGAIN_AFTER_MS, clock),
      };
      const { state, cause } = watch;
      keep({ ...beginVigil(clock.monoMs()), ...progress, state, cause }, watch);
    },
  };
}
