import type { Notification, NotificationsPort } from '../../src/ports/notifications';
import type { Stop } from '../../src/ports/stop';
import type { Handset } from './handset';

/** The handset's notification tray. What is scheduled here still shows after the app has died. */
export function createMemoryNotifications({
  clock,
  conditions,
  outputs,
}: Handset): NotificationsPort {
  const scheduled = new Map<string, Stop>();
  const others = (id: string) =>
    outputs.getState().notifications.filter((shown) => shown.id !== id);

  async function show(notification: Notification) {
    if (conditions.getState().grants.notifications !== 'granted') return;
    outputs.setState({ notifications: [...others(notification.id), notification] });
  }

  return {
    show,
    async schedule(notification, delayMs) {
      scheduled.get(notification.id)?.();
      scheduled.set(
        notification.id,
        clock.after(delayMs, () => void show(notification)),
      );
    },
    async cancel(id) {
      scheduled.get(id)?.();
      outputs.setState({ notifications: others(id) });
    },
  };
}
