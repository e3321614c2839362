import type { AnchorAlarm } from '../../domain/alert';
import { getPositionAgeMs, toSavedPosition } from '../../domain/anchor/boatPosition';
import {
  applyTick,
  convertDeadlines,
  createArmedState,
  isRunConfirmed,
  NO_FIX_TIMEOUT_MS,
  type AnchorAlarmState,
} from '../../domain/anchor/rule';
import { getRecentTrail } from '../../domain/anchor/trail';
import { WATCH_CAUSES, type WatchCause } from '../../domain/anchor/watch';
import { getZone } from '../../domain/anchor/zone';
import { STALE_AFTER_MS } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import { getSwingArea } from '../../store/anchorStore';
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

  function createAlarm(current: AnchorAlarmState, cause: WatchCause): AnchorAlarm {
    const { boatPosition, isSectorAlarm } = getState();
    const area = getSwingArea(getState());
    const ageMs = boatPosition
      ? getPositionAgeMs(boatPosition, clock.nowMs(), clock.monoMs())
      : clock.monoMs() - (current.fixDueMs - NO_FIX_TIMEOUT_MS);
    const isCurrent = ageMs <= STALE_AFTER_MS;
    const facts = {
      distM: area && boatPosition ? distanceM(area, boatPosition) : current.distM,
      positionAgeS: isCurrent ? null : Math.floor(ageMs / 1000),
    };
    if (cause === 'no-fix') {
      return { ...facts, kind: cause, isResolved: isCurrent && clock.monoMs() < current.fixDueMs };
    }

    const zone = area && boatPosition && getZone(area, boatPosition);
    return {
      ...facts,
      kind: cause,
      isSectorAlarm: zone === 'sector' || (isSectorAlarm && zone !== 'outside'),
      isResolved: isCurrent && zone === 'inside' && isRunConfirmed(current.run, 'inside'),
    };
  }

  function updateAlerts(current: AnchorAlarmState | null): void {
    const ringingCause = current?.state === 'alarm' ? current.cause : null;
    const anchorAlarm = current?.cause ? createAlarm(current, current.cause) : null;
    if (anchorAlarm && ringingCause) alarm.raiseAlert(anchorAlarm);
    if (
      anchorAlarm?.kind === 'dragging' &&
      anchorAlarm.isSectorAlarm !== getState().isSectorAlarm
    ) {
      setState({ isSectorAlarm: anchorAlarm.isSectorAlarm });
    }
    for (const cause of WATCH_CAUSES) {
      if (cause !== ringingCause) alarm.clearAlert(cause);
    }
  }

  function saveCheckpoint(current: AnchorAlarmState | null): void {
    const { watch, checkpoint: previous, boatPosition, trail, alarmStartedAtMs } = getState();
    if (!watch) return;
    const positions = {
      savedPosition: boatPosition && toSavedPosition(boatPosition),
      recentTrail: getRecentTrail(trail),
    };
    if (!current) {
      setState({
        ...positions,
        watch: { ...watch, state: 'idle', cause: null, armedAt: null },
        checkpoint: null,
        alarmStartedAtMs: null,
      });
      return;
    }
    const { state, cause, ...checkpoint } = current;
    const isUnchanged = watch.state === state && watch.cause === cause;
    const hasLeftCircleFromSector = previous?.circleRun !== undefined && !checkpoint.circleRun;
    const isNewAlarm = cause !== null && (cause !== watch.cause || hasLeftCircleFromSector);
    setState({
      ...positions,
      watch: isUnchanged ? watch : { ...watch, state, cause },
      checkpoint,
      alarmStartedAtMs: isNewAlarm ? clock.nowMs() : alarmStartedAtMs,
    });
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
      next.run?.count !== previous.run?.count ||
      next.circleRun?.side !== previous.circleRun?.side ||
      next.circleRun?.count !== previous.circleRun?.count,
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
