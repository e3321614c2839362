import {
  getRemainingAfterSleepMs,
  resumeDeadline,
  storeDeadline,
  type DeadlineConverter,
} from '../../domain/anchor/deadline';
import { SNOOZE_MS } from '../../domain/anchor/rule';
import type { FeatureContext } from '../featureContext';
import { createWatchdog } from './watchdog';

/**
 * Every input moves a deadline, and storing each would wear the flash. After a restart that
 * deadline is therefore up to this much early, and never late.
 */
const CHECKPOINT_PERIOD_MS = 15_000;
/** A smaller difference between two wall times is rounding. */
const WALL_TIME_TOLERANCE_MS = 1000;

/** What differs between the boat's watch and the watcher's. An input is a fix or a boat message. */
interface WatchDefinition<State> {
  /** Time without input after which the alarm rings. */
  timeoutMs: number;
  /** Time allowed for one new input after wall time jumps ahead of the monotonic clock. */
  graceMs: number;
  convertDeadlines(state: State, convert: DeadlineConverter): State;
  /** The time of the newest input, on the same clock as the state's deadlines. */
  getInputTimeMs(state: State): number;
  isRinging(state: State): boolean;
  /** When the snooze ends, if the user has acknowledged the current lack of input. Otherwise null. */
  getSnoozeEndMs(state: State, monoMs: number): number | null;
  /** Whether the change must be stored at once. */
  isSignificantChange(previous: State, next: State): boolean;
  /** Called first on every update, so that nothing can come between a new state and its sound. */
  onState(state: State | null): void;
  /** Receives the state to store, with its deadlines in wall time. */
  onCheckpoint(checkpoint: State | null): void;
}

type Transition<State> = (state: State, monoMs: number) => State;

/** Runs either role's state machine across restarts, clock changes and deep sleep. */
export function createWatchController<State>(
  context: FeatureContext,
  definition: WatchDefinition<State>,
) {
  const { adapters, elapsedClock } = context;
  const { clock } = adapters;
  const { graceMs, convertDeadlines, getInputTimeMs } = definition;
  const watchdog = createWatchdog(context);
  const takeUnaccountedSleepMs = elapsedClock.createSleepCounter();
  let state: State | null = null;
  /** When the grace period after the latest sleep ends, on the monotonic clock. */
  let graceEndMs = -Infinity;
  let lastCheckpoint = { savedAtMs: -Infinity, inputWallMs: -Infinity };

  function applySleep(current: State, monoMs: number): State {
    const sleptMs = takeUnaccountedSleepMs();
    if (sleptMs === 0) return current;
    graceEndMs = monoMs + graceMs;
    return convertDeadlines(
      current,
      (dueMs) => monoMs + getRemainingAfterSleepMs(dueMs - monoMs, sleptMs, graceMs),
    );
  }

  /** A snooze that ran out during sleep waits for one input only, since the phone may sleep again. */
  function endSnoozeGrace(current: State, monoMs: number): State {
    if (monoMs >= graceEndMs) return current;
    return convertDeadlines(current, (dueMs, durationMs) =>
      durationMs === SNOOZE_MS && dueMs === graceEndMs ? monoMs : dueMs,
    );
  }

  function isUserAlerted(current: State, monoMs: number): boolean {
    const snoozeEndMs = definition.getSnoozeEndMs(current, monoMs) ?? -Infinity;
    // A snooze with no more than `graceMs` left may have ended long ago, during deep sleep.
    return definition.isRinging(current) || snoozeEndMs > monoMs + graceMs;
  }

  function saveCheckpointIfNeeded(previous: State | null, next: State, monoMs: number): void {
    const inputWallMs = storeDeadline(getInputTimeMs(next), clock);
    // Positive after new input, and negative after the wall clock is set back.
    const lagMs = inputWallMs - lastCheckpoint.inputWallMs;
    const isPeriodOver = monoMs - lastCheckpoint.savedAtMs >= CHECKPOINT_PERIOD_MS;
    const maxLagMs = isPeriodOver ? WALL_TIME_TOLERANCE_MS : CHECKPOINT_PERIOD_MS;
    const isStale = lagMs >= maxLagMs || lagMs <= -WALL_TIME_TOLERANCE_MS;
    if (previous && !isStale && !definition.isSignificantChange(previous, next)) return;
    lastCheckpoint = { savedAtMs: monoMs, inputWallMs };
    definition.onCheckpoint(convertDeadlines(next, (dueMs) => storeDeadline(dueMs, clock)));
  }

  function setState(next: State, monoMs: number): void {
    const previous = state;
    state = next;
    definition.onState(next);
    if (isUserAlerted(next, monoMs)) watchdog.recordEvidence(0);
    watchdog.updateSchedule();
    saveCheckpointIfNeeded(previous, next, monoMs);
  }

  function beginWatch(initial: State, adjustState: Transition<State> = () => initial): void {
    const monoMs = clock.monoMs();
    takeUnaccountedSleepMs();
    const inputAgeMs = monoMs - getInputTimeMs(initial);
    // A stored deadline with no more than `graceMs` left may be a grace period, not a real input.
    if (inputAgeMs < definition.timeoutMs - graceMs) watchdog.recordEvidence(inputAgeMs);
    setState(adjustState(initial, monoMs), monoMs);
  }

  return {
    beginWatch: (initial: State): void => beginWatch(initial),

    /** `adjustState` can extend a deadline without postponing the watchdog. */
    resumeWatch(checkpoint: State, adjustState?: Transition<State>): void {
      const convert: DeadlineConverter = (dueMs, durationMs) =>
        resumeDeadline(dueMs, durationMs, clock);
      beginWatch(convertDeadlines(checkpoint, convert), adjustState);
    },

    /** Does nothing unless a watch is running. */
    applyTransition(transition: Transition<State>): void {
      if (state === null) return;
      const monoMs = clock.monoMs();
      const current = applySleep(state, monoMs);
      const next = transition(current, monoMs);
      const inputTimeMs = getInputTimeMs(next);
      const hasNewInput = inputTimeMs > getInputTimeMs(current);
      if (hasNewInput) watchdog.recordEvidence(monoMs - inputTimeMs);
      setState(hasNewInput ? endSnoozeGrace(next, monoMs) : next, monoMs);
    },

    endWatch(): void {
      if (state === null) return;
      state = null;
      definition.onState(null);
      watchdog.cancelSchedule();
      definition.onCheckpoint(null);
    },
  };
}
