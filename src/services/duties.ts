import { t } from '../i18n';
import type { ClockPort } from '../ports/clock';
import type { BackgroundGps } from '../ports/position';
import { DUTIES, hasWatchDuty, type Duty } from '../store/dutiesStore';
import type { Base } from './base';

const NOTIFICATION_ID = 'on-watch';
const ADAPTER_TIMEOUT_MS = 10_000;

/** Rejects if `call` hangs, so that it cannot block the calls queued behind it. */
function withTimeout(clock: ClockPort, call: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.after(ADAPTER_TIMEOUT_MS, () =>
      reject(new Error(`Adapter call timed out after ${ADAPTER_TIMEOUT_MS} ms`)),
    );
    call.finally(cancelTimeout).then(resolve, reject);
  });
}

function gpsFor(held: Duty[]): BackgroundGps {
  if (held.length === 0) return 'off';
  return held.every((duty) => duty === 'watcher') ? 'coarse' : 'precise';
}

/**
 * Keeps the app running with the screen off for as long as any feature holds a duty: background
 * GPS, the clock, and the ongoing notification with its MOB button.
 */
export function createDuties({ adapters, stores, follow, notify, isStopped }: Base) {
  const { clock, position, keepAlive, notifications } = adapters;
  let queue = Promise.resolve();
  // Separate from `queue`: background services can only start while the app is in the foreground,
  // so a slow notification call must not delay them.
  let notificationQueue = Promise.resolve();

  const announce = (held: Duty[]) =>
    held.length === 0
      ? notifications.cancel(NOTIFICATION_ID)
      : notifications.show({
          id: NOTIFICATION_ID,
          kind: 'ongoing',
          title: t('common.duties.title'),
          body: held.map((duty) => t(`common.duties.${duty}`)).join(' · '),
          withMob: true,
        });

  async function apply(): Promise<void> {
    const { location } = stores.permissions.getState();
    if (isStopped() || !location) return;
    const { held, screenOnOnly: warned } = stores.duties.getState();
    notificationQueue = notificationQueue
      .then(() => withTimeout(clock, announce(held)))
      .catch(console.error);
    const [gps, timers] = await Promise.allSettled([
      withTimeout(clock, position.setBackground(location === 'granted' ? gpsFor(held) : 'off')),
      withTimeout(clock, keepAlive.setRunning(hasWatchDuty(held))),
    ]);
    const screenOnOnly =
      held.length > 0 && (gps.status === 'rejected' || timers.status === 'rejected');
    if (screenOnOnly === warned) return;
    stores.duties.setState({ screenOnOnly });
    // A refusal in the background is tried again when the app next comes to the front.
    if (screenOnOnly && stores.device.getState().foreground) {
      notify({ text: t('common.duties.screenOnOnly'), tone: 'warning' });
    }
  }

  const applyInTurn = () => void (queue = queue.then(apply).catch(console.error));

  return {
    set(duty: Duty, on: boolean): void {
      const { held } = stores.duties.getState();
      if (held.includes(duty) === on) return;
      stores.duties.setState({
        held: DUTIES.filter((each) => (each === duty ? on : held.includes(each))),
      });
    },

    start(): void {
      follow(stores.duties, (duties) => duties.held, applyInTurn);
      follow(stores.permissions, (grants) => grants, applyInTurn);
      follow(
        stores.device,
        (device) => device.foreground,
        (foreground) => foreground && applyInTurn(),
      );
    },
  };
}

export type Duties = ReturnType<typeof createDuties>;
