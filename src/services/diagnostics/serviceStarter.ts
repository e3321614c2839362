import { t } from '../../i18n';
import { isOnWatch } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import type { ServiceContext } from '../serviceContext';

/** By service: the feature that the user loses, and whether an anchor alarm depends on it. */
const SERVICE_TABLE = {
  alarm: { feature: 'alarm', isCritical: true },
  anchor: { feature: 'anchor', isCritical: true },
  backgroundTasks: { feature: 'background', isCritical: true },
  device: { feature: 'gps', isCritical: true },
  feed: { feature: 'gps', isCritical: true },
  permissions: { feature: 'gps', isCritical: true },
  ticker: { feature: 'timer', isCritical: true },
  watcher: { feature: 'watcher', isCritical: true },
  anchorHistory: { feature: 'anchorHistory', isCritical: false },
  attitude: { feature: 'compass', isCritical: false },
  batteryMonitor: { feature: 'warnings', isCritical: false },
  bearings: { feature: 'bearings', isCritical: false },
  chart: { feature: 'chart', isCritical: false },
  chartCache: { feature: 'offlineCharts', isCritical: false },
  dataImport: { feature: 'dataImport', isCritical: false },
  diagnostics: { feature: 'diagnostics', isCritical: false },
  foregroundGuard: { feature: 'warnings', isCritical: false },
  mob: { feature: 'mob', isCritical: false },
  navigation: { feature: 'navigation', isCritical: false },
  pairing: { feature: 'pairing', isCritical: false },
  readiness: { feature: 'warnings', isCritical: false },
  readinessWarnings: { feature: 'warnings', isCritical: false },
  routes: { feature: 'navigation', isCritical: false },
  settings: { feature: 'settings', isCritical: false },
  soundTest: { feature: 'soundTest', isCritical: false },
  tracks: { feature: 'tracks', isCritical: false },
  waypoints: { feature: 'navigation', isCritical: false },
  weather: { feature: 'weather', isCritical: false },
} as const;

type ServiceName = keyof typeof SERVICE_TABLE;

interface Service {
  start(): void | Promise<void>;
}

/** Returns a function that sounds an alarm for a feature, and shows it until it is acknowledged. */
function createStartFailureAlarm(context: ServiceContext, alarm: AlarmService) {
  const { stores, notify, withdrawNotice, subscribeToSelector, addCleanup } = context;
  const featureNames = new Set<string>();
  /** Null unless the alarm is sounding. */
  let toastText: string | null = null;

  function replaceToast(text: string | null): void {
    const previousText = toastText;
    toastText = text;
    if (previousText) withdrawNotice(previousText);
    showToastIfMissing();
  }

  function acknowledgeAlarm(): void {
    alarm.clearAlert('start-failed');
    replaceToast(null);
  }

  /** The toast has the only button that ends the sound, so it returns whenever it times out. */
  function showToastIfMissing(): void {
    const isWaiting = stores.notice.getState().waiting.some(({ text }) => text === toastText);
    if (toastText === null || isWaiting) return;
    const action = { label: t('diagnostics.startFailed.silence'), run: acknowledgeAlarm };
    notify({ text: toastText, tone: 'warning', action });
  }

  function raiseAlarm(): void {
    if (featureNames.size === 0) return;
    const features = [...featureNames].join(', ');
    alarm.raiseAlert({ kind: 'start-failed', features });
    replaceToast(t('diagnostics.startFailed.criticalToast', { features }));
  }

  addCleanup(stores.notice.subscribe(showToastIfMissing));
  // Whoever begins a watch hours after silencing it must be told again.
  subscribeToSelector(stores.backgroundTasks, isOnWatch, (isActive) => isActive && raiseAlarm());

  return (featureName: string): void => {
    featureNames.add(featureName);
    raiseAlarm();
  };
}

/** Returns a function that starts services in order. One that fails is reported and stops no other. */
export function createServiceStarter(context: ServiceContext, alarm: AlarmService) {
  const raiseStartFailureAlarm = createStartFailureAlarm(context, alarm);

  async function startService(name: ServiceName, service: Service): Promise<void> {
    try {
      if (!context.isStopped()) await service.start();
    } catch (error) {
      context.logger.logError('app', `start service ${name}`, error);
      const { feature, isCritical } = SERVICE_TABLE[name];
      const featureName = t(`diagnostics.features.${feature}`);
      if (isCritical) return raiseStartFailureAlarm(featureName);
      const text = t('diagnostics.startFailed.toast', { features: featureName });
      context.notify({ text, tone: 'warning' });
    }
  }

  return async <Name extends string>(
    services: Record<Name, Service> & Record<Exclude<Name, ServiceName>, never>,
  ): Promise<void> => {
    const entries = Object.entries(services) as [ServiceName, Service][];
    await Promise.all(entries.map(([name, service]) => startService(name, service)));
  };
}
