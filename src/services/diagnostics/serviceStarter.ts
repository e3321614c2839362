import { t } from '../../i18n';
import type { AlarmService } from '../alarm';
import type { ServiceContext } from '../serviceContext';
import { createStartFailureAlarm } from './startFailureAlarm';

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
type Feature = (typeof SERVICE_TABLE)[ServiceName]['feature'];

const formatFeature = (feature: Feature) => t(`diagnostics.features.${feature}`);

interface Service {
  start(): void | Promise<void>;
}

/** Returns a function that starts services in order. One that fails is reported and stops no other. */
export function createServiceStarter(context: ServiceContext, alarm: AlarmService) {
  const raiseStartFailureAlarm = createStartFailureAlarm(context, alarm, formatFeature);

  async function startService(name: ServiceName, service: Service): Promise<void> {
    try {
      if (!context.isStopped()) await service.start();
    } catch (error) {
      context.logger.logError('app', `start service ${name}`, error);
      const { feature, isCritical } = SERVICE_TABLE[name];
      if (isCritical) return raiseStartFailureAlarm(feature);
      const text = t('diagnostics.startFailed.toast', { features: formatFeature(feature) });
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
