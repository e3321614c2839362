import type { Dispose } from '../../ports/dispose';
import { hasWatchTask } from '../../store/backgroundTasksStore';
import { lacksLocation, lacksPermission } from '../../store/permissionsStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

const KEEP_AWAKE_TAG = 'foreground-only';

/**
 * Guards a watch that can stop when the screen turns off: it prevents the screen timeout, and warns
 * while the app is in the background.
 */
export function createForegroundGuard(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, addCleanup } = context;
  let releaseScreen: Dispose | null = null;

  function setScreenAwake(isAwake: boolean): void {
    if (isAwake) {
      releaseScreen ??= adapters.display.keepAwake(KEEP_AWAKE_TAG);
    } else {
      releaseScreen?.();
      releaseScreen = null;
    }
  }

  function getForegroundOnlyReason(): 'location' | 'background' | null {
    const { activeTasks, isRefused } = stores.backgroundTasks.getState();
    const grants = stores.permissions.getState();
    const isLocationRequired = activeTasks.includes('watcher') && adapters.keepAlive.needsLocation;
    if (isLocationRequired && lacksLocation(grants)) return 'location';
    if (isRefused && hasWatchTask(activeTasks)) return 'background';
    const isArmed = activeTasks.includes('anchor');
    return isArmed && lacksPermission(grants, 'backgroundLocation') ? 'background' : null;
  }

  function updateGuard(): void {
    const reason = getForegroundOnlyReason();
    setScreenAwake(reason !== null);
    if (reason && !stores.device.getState().foreground) {
      alarm.raiseAlert({ kind: 'foreground-only', reason });
    } else {
      alarm.clearAlert('foreground-only');
    }
    stores.watcher.setState({ needsScreenOn: reason === 'location' });
  }

  return {
    start(): void {
      for (const store of [stores.backgroundTasks, stores.permissions, stores.device]) {
        addCleanup(store.subscribe(updateGuard));
      }
      addCleanup(() => setScreenAwake(false));
      updateGuard();
    },
  };
}
