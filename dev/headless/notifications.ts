import type { Dispose } from '../../src/ports/dispose';
import type { Notification, NotificationsPort } from '../../src/ports/notifications';
import type { FakeDevice } from './fakeDevice';

interface Trigger {
  notification: Notification;
  dueWallMs: number;
  cancelTimer: Dispose;
}

/**
 * The fake device's notification tray. As on a phone, triggers follow wall time, and fire in deep
 * sleep and after the app has died.
 */
export function createMemoryNotifications({
  clock,
  conditions,
  outputs,
}: FakeDevice): NotificationsPort {
  const triggersById = new Map<string, Trigger>();
  const listOthers = (id: string) =>
    outputs.getState().notifications.filter((shown) => shown.id !== id);

  function showNotification(notification: Notification): void {
    if (conditions.getState().grants.notifications !== 'granted') return;
    outputs.setState({ notifications: [...listOthers(notification.id), notification] });
  }

  function removeTrigger(id: string): void {
    triggersById.get(id)?.cancelTimer();
    triggersById.delete(id);
  }

  function setTrigger(notification: Notification, dueWallMs: number): void {
    function fireTrigger(): void {
      triggersById.delete(notification.id);
      showNotification(notification);
    }
    removeTrigger(notification.id);
    const delayMs = dueWallMs - clock.nowMs();
    if (delayMs <= 0) return fireTrigger();
    const cancelTimer = clock.after(delayMs, fireTrigger);
    triggersById.set(notification.id, { notification, dueWallMs, cancelTimer });
  }

  clock.onWallJump?.(() => {
    for (const { notification, dueWallMs } of [...triggersById.values()]) {
      setTrigger(notification, dueWallMs);
    }
  });

  return {
    show: async (notification) => showNotification(notification),
    schedule: async (notification, delayMs) => setTrigger(notification, clock.nowMs() + delayMs),
    async cancel(id) {
      removeTrigger(id);
      outputs.setState({ notifications: listOthers(id) });
    },
  };
}
