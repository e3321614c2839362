import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import type { Role } from '../../domain/anchor/watch';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

const REMINDER_PERIOD_MS = 5 * 60_000;

interface ReminderRecord {
  remindAtMs: number | null;
}

/** Two paired phones look like a running watch, so both warn while nobody has armed it. */
export function createArmReminder(
  { adapters: { clock } }: FeatureContext,
  alarm: AlarmService,
  role: Role,
  store: { getState(): ReminderRecord; setState(record: ReminderRecord): void },
) {
  let dueMs: number | null = null;

  function scheduleReminder(): void {
    dueMs = clock.monoMs() + REMINDER_PERIOD_MS;
    store.setState({ remindAtMs: storeDeadline(dueMs, clock) });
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
        dueMs ??= resumeDeadline(remindAtMs, REMINDER_PERIOD_MS, clock);
        if (clock.monoMs() >= dueMs) soundReminder();
      } else {
        store.setState({ remindAtMs: null });
        alarm.clearAlert('not-armed');
      }
    },
  };
}
