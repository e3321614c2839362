import { getLowBatteryLevel } from '../../domain/anchor/battery';
import { getBoatBattery } from '../../domain/relay/message';
import type { Battery } from '../../ports/device';
import { isOnWatch } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

/** Returns a function that keeps the alert of `kind` in step with a battery's state. */
function createBatteryWarning(alarm: AlarmService, kind: 'battery' | 'boat-battery') {
  let previousLevel = 0;
  return (battery: Battery | null): void => {
    const level = getLowBatteryLevel(battery);
    // Clearing it at each lower threshold makes it sound again.
    if (level === 0 || level > previousLevel) alarm.clearAlert(kind);
    if (battery && level > 0) alarm.raiseAlert({ kind, pct: Math.floor(battery.pct) });
    previousLevel = level;
  };
}

/** Warns during a watch when this phone's battery, or the watched boat's, is low. */
export function createBatteryMonitor(
  { stores, subscribeToSelector }: FeatureContext,
  alarm: AlarmService,
) {
  const updateLocalWarning = createBatteryWarning(alarm, 'battery');
  const updateBoatWarning = createBatteryWarning(alarm, 'boat-battery');

  function checkLocalBattery(): void {
    updateLocalWarning(
      isOnWatch(stores.backgroundTasks.getState()) ? stores.device.getState().battery : null,
    );
  }

  return {
    start(): void {
      subscribeToSelector(stores.device, (device) => device.battery, checkLocalBattery);
      subscribeToSelector(stores.backgroundTasks, isOnWatch, checkLocalBattery);
      subscribeToSelector(
        stores.watcher,
        ({ remoteWatch }) => remoteWatch?.message,
        (message) => updateBoatWarning(message ? getBoatBattery(message) : null),
      );
    },
  };
}
