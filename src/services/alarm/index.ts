import { shallow } from 'zustand/vanilla/shallow';

import type { Alert, AlertKind, AnchorAlarm } from '../../domain/alert';
import { createEmitter } from '../emitter';
import type { FeatureContext } from '../featureContext';
import { createAlarmOutputController } from './alarmOutputController';
import { ALERT_KINDS, getAlertDefinition, isAnchorAlarm } from './alertTable';
import { startWarningPresenter } from './warningPresenter';

const compareByPriority = (first: Alert, second: Alert) =>
  getAlertDefinition(second.kind).priority - getAlertDefinition(first.kind).priority;

/** Holds the active alerts, and presents each as `alertTable` defines for its kind. */
export function createAlarmService(context: FeatureContext) {
  const { stores, elapsedClock, logger, ticker, subscribeToSelector, addCleanup } = context;
  const output = createAlarmOutputController(context);
  const acknowledgements = createEmitter<AnchorAlarm['kind']>(
    logger.createErrorHandler('alarm', 'acknowledge alarm'),
  );
  /** By kind: the time on `elapsedClock` at which the alert's sound ends. */
  const soundEndsMs = new Map<AlertKind, number>();
  const getActiveAlerts = () => stores.alarm.getState().activeAlerts;
  const findAlert = (kind: AlertKind) => getActiveAlerts().find((alert) => alert.kind === kind);
  const listOtherAlerts = (kind: AlertKind) =>
    getActiveAlerts().filter((alert) => alert.kind !== kind);

  function updateOutput(alerts = getActiveAlerts()): void {
    const isAudible = ({ kind }: Alert) =>
      elapsedClock.getElapsedMs() < (soundEndsMs.get(kind) ?? -Infinity);
    output.setAudibleAlert(alerts.find(isAudible) ?? null);
  }

  function setActiveAlerts(activeAlerts: Alert[]): void {
    // The sound comes first, so that an exception in a store subscriber cannot prevent it.
    updateOutput(activeAlerts);
    stores.alarm.setState({ activeAlerts });
  }

  function startSound(kind: AlertKind): void {
    const { sound, soundDurationMs } = getAlertDefinition(kind);
    if (sound) soundEndsMs.set(kind, elapsedClock.getElapsedMs() + soundDurationMs);
  }

  /** Without timers, a timed sound would never end. */
  function stopTimedSoundsInBackground(): void {
    if (context.backgroundTasks.areTimersRunning()) return;
    for (const [kind, endMs] of soundEndsMs) {
      if (endMs !== Infinity) soundEndsMs.delete(kind);
    }
    updateOutput();
  }

  return {
    /** Activates `alert` until its kind is cleared. Raising it again only updates its fields. */
    raiseAlert(alert: Alert): void {
      const previous = findAlert(alert.kind);
      if (shallow(previous, alert)) return;
      if (!previous) {
        startSound(alert.kind);
        logger.logEvent('alarm', 'alert raised', { kind: alert.kind });
      }
      setActiveAlerts([...listOtherAlerts(alert.kind), alert].sort(compareByPriority));
    },

    clearAlert(kind: AlertKind): void {
      if (!findAlert(kind)) return;
      soundEndsMs.delete(kind);
      logger.logEvent('alarm', 'alert cleared', { kind });
      setActiveAlerts(listOtherAlerts(kind));
    },

    /** Acknowledges the highest alarm. The service that raised it clears it, and may raise it again. */
    acknowledge(): void {
      const alarm = getActiveAlerts().find(isAnchorAlarm);
      if (!alarm) return;
      logger.logEvent('alarm', 'alarm acknowledged', { kind: alarm.kind });
      acknowledgements.emit(alarm.kind);
    },

    onAcknowledge: acknowledgements.on,
    isSounding: output.isSounding,

    start(): void {
      addCleanup(ticker.onTick(() => updateOutput()));
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        stopTimedSoundsInBackground,
      );
      output.cancelStaleNotification();
      for (const kind of ALERT_KINDS) startWarningPresenter(context, kind);
    },
  };
}

export type AlarmService = ReturnType<typeof createAlarmService>;
