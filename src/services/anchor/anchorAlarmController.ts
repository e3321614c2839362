import {
  applyTick,
  convertDeadlines,
  createArmedState,
  NO_FIX_TIMEOUT_MS,
  type AnchorAlarmState,
} from '../../domain/anchor/rule';
import { WATCH_CAUSES } from '../../domain/anchor/watch';
import { getExactRadiusM } from '../../store/anchorStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { applyTimeout } from '../timeout';
import { createWatchController } from '../watch/watchController';

/** Time allowed for one new fix from a running receiver. */
const FIX_GRACE_MS = 5000;
/** Time allowed for the first fix after a restart. */
const FIRST_FIX_GRACE_MS = 20_000;
const STORAGE_CHECK_TIMEOUT_MS = 2000;

/** Connects the boat's alarm rule to the alarm service and the anchor store. */
export function createAnchorAlarmController(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, logger, persistence } = context;
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;

  function updateAlerts(current: AnchorAlarmState | null): void {
    const { watch } = getState();
    const ringingCause = current?.state === 'alarm' ? current.cause : null;
    if (watch && current && ringingCause) {
      const radiusM = getExactRadiusM(stores.anchor.getState());
      alarm.raiseAlert({ kind: ringingCause, distM: current.distM, radiusM });
    }
    for (const cause of WATCH_CAUSES) {
      if (cause !== ringingCause) alarm.clearAlert(cause);
    }
  }

  function saveCheckpoint(current: AnchorAlarmState | null): void {
    const { watch } = getState();
    if (!watch) return;
    if (!current) {
      setState({
        watch: { ...watch, state: 'idle', cause: null, armedAt: null },
        checkpoint: null,
      });
      return;
    }
    const { state, cause, ...checkpoint } = current;
    const isUnchanged = watch.state === state && watch.cause === cause;
    setState({ watch: isUnchanged ? watch : { ...watch, state, cause }, checkpoint });
  }

  const controller = createWatchController<AnchorAlarmState>(context, {
    timeoutMs: NO_FIX_TIMEOUT_MS,
    graceMs: FIX_GRACE_MS,
    convertDeadlines,
    getInputTimeMs: ({ fixDueMs }) => fixDueMs - NO_FIX_TIMEOUT_MS,
    isRinging: ({ state }) => state === 'alarm',
    getSnoozeEndMs: ({ cause, fixDueMs, quietUntilMs }, monoMs) =>
      cause === 'no-fix' && monoMs >= fixDueMs ? quietUntilMs : null,
    // Android may start a new process for each fix, so the count of fixes is stored at once.
    isSignificantChange: (previous, next) =>
      next.state !== previous.state ||
      next.cause !== previous.cause ||
      next.run?.side !== previous.run?.side ||
      next.run?.count !== previous.run?.count,
    onState: updateAlerts,
    onCheckpoint: saveCheckpoint,
  });

  /** Whether writes fail, in which case the stored deadline does not give the last fix's time. */
  async function isStorageFailing(): Promise<boolean> {
    try {
      return !(await applyTimeout(
        persistence.rewriteRecord('anchor'),
        STORAGE_CHECK_TIMEOUT_MS,
        clock,
      ));
    } catch (error) {
      logger.logError('storage', 'rewrite record anchor', error);
      return true;
    }
  }

  return {
    ...controller,

    async resumeStoredWatch(): Promise<void> {
      const { watch, checkpoint } = getState();
      if (!watch || watch.state === 'idle') return;
      const { state, cause } = watch;
      const isDeadlineUnknown = await isStorageFailing();
      if (context.isStopped()) return;
      controller.resumeWatch(
        { ...createArmedState(clock.nowMs()), ...checkpoint, state, cause },
        (resumed, monoMs) =>
          isDeadlineUnknown
            ? { ...resumed, fixDueMs: Math.max(resumed.fixDueMs, monoMs + FIRST_FIX_GRACE_MS) }
            : applyTick(resumed, monoMs),
      );
    },
  };
}
