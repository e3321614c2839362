import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import type { Role } from '../../domain/anchor/watch';
import { t } from '../../i18n';
import type { Alarm } from '../alarm';
import type { Core } from '../core';

const NOTIFICATION_ID = 'not-armed';
const REMIND_EVERY_MS = 5 * 60_000;

interface Kept {
  remindAtMs: number | null;
}

/** Two paired phones look like a running watch, so both say aloud when nobody has armed it. */
export function createArmReminder(
  { adapters: { clock, notifications } }: Core,
  alarm: Alarm,
  role: Role,
  store: { getState(): Kept; setState(kept: Kept): void },
) {
  let dueMs: number | null = null;

  function putOff(): void {
    dueMs = clock.monoMs() + REMIND_EVERY_MS;
    store.setState({ remindAtMs: storeDeadline(dueMs, clock) });
  }

  function remind(): void {
    const title = t('pairing.notArmed.title');
    alarm.warn({ id: NOTIFICATION_ID, title, body: t(`pairing.notArmed.${role}`) });
    putOff();
  }

  return {
    remind,

    /** Call it on every tick. */
    tend(pairedButIdle: boolean): void {
      const { remindAtMs } = store.getState();
      if (remindAtMs === null) {
        if (pairedButIdle) putOff();
      } else if (pairedButIdle) {
        dueMs ??= resumeDeadline(remindAtMs, REMIND_EVERY_MS, clock);
        if (clock.monoMs() >= dueMs) remind();
      } else {
        store.setState({ remindAtMs: null });
        notifications.cancel(NOTIFICATION_ID).catch(console.error);
      }
    },
  };
}
