import { resumeDeadline } from '../../domain/anchor/deadline';
import type { Role } from '../../domain/anchor/watch';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

export const REMINDER_PERIOD_MS = 5 * 60_000;

interface ReminderRecord {
  remindAtMs: number | null;
}

/** Two paired phones look like a running watch, so both warn while nobody has armed it. */
export function createArmReminder(
  { adapters: { clock }, elapsedClock }: FeatureContext,
  alarm: AlarmService,
  role: Role,
  store: { getState(): ReminderRecord; setState(record: ReminderRecord): void },
) {
  /** On `elapsedClock`, so that deep sleep does not delay the reminder. */
  let dueMs: number | null = null;

  function scheduleReminder(): void {
    dueMs = elapsedClock.getElapsedMs() + REMINDER_PERIOD_MS;
    store.setState({ remindAtMs: clock.nowMs() + REMINDER_PERIOD_MS });
  }

  function soundReminder(): void {
    alarm.clearAlert('not-armed');
    alarm.raiseAlert({ kind: 'not-armed', role });
    scheduleReminder();
  }

  return {
    soundReminder,

    /** Call on every tick, and whenever `isPairedButIdle` changes. */
    updateReminder(isPairedButIdle: boolean): void {
      const { remindAtMs } = store.getState();
      if (remindAtMs === null) {
        if (isPairedButIdle) scheduleReminder();
      } else if (isPairedButIdle) {
        dueMs ??= resumeDeadline(remindAtMs, REMINDER_PERIOD_MS, clock) + elapsedClock.getSleptMs();
        if (elapsedClock.getElapsedMs() >= dueMs) soundReminder();
      } else {
        store.setState({ remindAtMs: null });
        alarm.clearAlert('not-armed');
      }
    },
  };
}
