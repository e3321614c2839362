import { t } from '../i18n';
import type { BackgroundGps } from '../ports/position';
import { DUTIES, WATCH_DUTIES, type Duty } from '../store/dutiesStore';
import type { Base } from './base';

const NOTIFICATION_ID = 'on-watch';

function gpsFor(held: Duty[]): BackgroundGps {
  if (held.length === 0) return 'off';
  return held.every((duty) => duty === 'watcher') ? 'coarse' : 'precise';
}

/**
 * Keeps the app running with the screen off for as long as any feature holds a duty: background
 * GPS, the clock, and the ongoing notification with its MOB button.
 */
export function createDuties({ adapters, stores, follow, notify, isStopped }: Base) {
  const { position, keepAlive, notifications } = adapters;
  let queue = Promise.resolve();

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
    const [gps, timers] = await Promise.allSettled([
      position.setBackground(location === 'granted' ? gpsFor(held) : 'off'),
      keepAlive.setRunning(held.some((duty) => WATCH_DUTIES.includes(duty))),
      announce(held),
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
