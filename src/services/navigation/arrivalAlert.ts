import type { ArrivalAlert } from '../../domain/alert';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

/** Points that follow each other more quickly only update the text. */
const MIN_CHIME_INTERVAL_MS = 15_000;
const ALERT_LIFETIME_MS = 120_000;

/** The chime, toast and notification of an arrival. */
export function createArrivalAlert(context: FeatureContext, alarm: AlarmService) {
  const { elapsedClock, ticker, addCleanup } = context;
  /** Null while the alert is not active. */
  let chimeMs: number | null = null;

  const isOlderThan = (ageMs: number) =>
    chimeMs !== null && elapsedClock.getElapsedMs() - chimeMs >= ageMs;

  function clearAlert(): void {
    chimeMs = null;
    alarm.clearAlert('arrival');
  }

  return {
    clearAlert,

    raiseAlert(alert: ArrivalAlert): void {
      if (alert.nextName === null || isOlderThan(MIN_CHIME_INTERVAL_MS)) clearAlert();
      chimeMs ??= elapsedClock.getElapsedMs();
      alarm.raiseAlert(alert);
    },

    start(): void {
      addCleanup(ticker.onTick(() => isOlderThan(ALERT_LIFETIME_MS) && clearAlert()));
    },
  };
}
