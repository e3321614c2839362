import type { Adapters } from './ports';
import { createAlarmService } from './services/alarm';
import { createSoundTest } from './services/alarm/soundTest';
import { createAnchorWatch } from './services/anchor';
import { createAnchorHistory } from './services/anchorHistory';
import { createAttitude } from './services/attitude';
import { createServiceContext } from './services/serviceContext';
import { createBearings } from './services/bearings';
import { createChart } from './services/chart';
import { createChartCache } from './services/chartCache';
import type { FeatureContext } from './services/featureContext';
import { watchDevice } from './services/deviceWatch';
import { createDiagnostics } from './services/diagnostics';
import { createServiceStarter } from './services/diagnostics/serviceStarter';
import { createBackgroundTasks } from './services/backgroundTasks';
import { createFixFeed } from './services/fixFeed';
import { followLanguage } from './services/language';
import { createMob } from './services/mob';
import { createNavigation } from './services/navigation';
import { createRoutes, createWaypoints } from './services/navigation/savedItems';
import { createPairing } from './services/pairing';
import { createPermissions } from './services/permissions';
import { createPositionSharing } from './services/positionSharing';
import { createSettings } from './services/settings';
import { createTicker } from './services/ticker';
import { createTides } from './services/tides';
import { createTracks } from './services/tracks';
import { createDataExport } from './services/transfer/dataExport';
import { createDataImport } from './services/transfer/dataImport';
import { createFileExport } from './services/transfer/fileExport';
import { createBatteryMonitor } from './services/watch/batteryMonitor';
import { createForegroundGuard } from './services/watch/foregroundGuard';
import { createReadiness } from './services/watch/readiness';
import { createReadinessWarnings } from './services/watch/readinessWarnings';
import { createWatcher } from './services/watcher';
import { createWeather } from './services/weather';

const FLUSH_PERIOD_MS = 10_000;

/** Builds the stores and services. They run with or without a screen. */
export function createApp(adapters: Adapters) {
  const serviceContext = createServiceContext(adapters);
  const ticker = createTicker(serviceContext);
  const permissions = createPermissions(serviceContext);
  const feed = createFixFeed(serviceContext, ticker);
  const backgroundTasks = createBackgroundTasks(serviceContext);
  const context: FeatureContext = { ...serviceContext, ticker, permissions, feed, backgroundTasks };

  const diagnostics = createDiagnostics(context);
  const alarm = createAlarmService(context);
  const attitude = createAttitude(context);
  const fileExport = createFileExport(context);
  const anchorHistory = createAnchorHistory(context);
  const tracks = createTracks(context, alarm, fileExport);
  const waypoints = createWaypoints(context);
  const routes = createRoutes(context);
  const dataServices = { anchorHistory, tracks, waypoints, routes };
  const features = {
    alarm,
    attitude,
    mob: createMob(context, alarm),
    anchorHistory,
    anchor: createAnchorWatch(context, alarm),
    pairing: createPairing(context, alarm),
    watcher: createWatcher(context, alarm),
    soundTest: createSoundTest(context, alarm),
    readiness: createReadiness(context, alarm),
    readinessWarnings: createReadinessWarnings(context, alarm),
    batteryMonitor: createBatteryMonitor(context, alarm),
    foregroundGuard: createForegroundGuard(context, alarm),
    tracks,
    waypoints,
    routes,
    dataImport: createDataImport(context, dataServices),
    navigation: createNavigation(context, alarm),
    bearings: createBearings(context, attitude),
    chart: createChart(context),
    chartCache: createChartCache(context),
    weather: createWeather(context),
    settings: createSettings(context),
  };

  const startServices = createServiceStarter(serviceContext, alarm);

  async function flush(): Promise<boolean> {
    const isSaved = await serviceContext.persistence.flush();
    await adapters.logger.flush();
    return isSaved;
  }

  /** A failure leaves the app in English, and must not keep a watch from resuming. */
  function startLanguage(): void {
    try {
      followLanguage(serviceContext);
    } catch (error) {
      adapters.logger.logError('app', 'follow language', error);
    }
  }

  async function boot(): Promise<void> {
    await serviceContext.persistence.waitUntilLoaded();
    startLanguage();
    serviceContext.startReadFailureNotices();
    const device = { start: () => watchDevice(serviceContext) };
    await startServices({ device, permissions });
    serviceContext.addCleanup(adapters.clock.every(FLUSH_PERIOD_MS, () => void flush()));
    await startServices({ diagnostics, ...features });
    // Last, so that no fix is missed and no restored background task is dropped for a moment.
    await startServices({ ticker, feed, backgroundTasks });
    void diagnostics.logStartupResult();
  }

  return {
    adapters,
    stores: serviceContext.stores,
    services: {
      ...features,
      dataExport: createDataExport(context, dataServices, fileExport),
      diagnostics,
      feed,
      permissions,
      positionSharing: createPositionSharing(serviceContext),
      tides: createTides(serviceContext),
      notify: serviceContext.notify,
      dismissNotice: serviceContext.dismissNotice,
    },
    /** Resolves once stored data is loaded and the services run. */
    ready: boot(),
    /** Resolves once every change and log entry so far has been written, or has failed to be. */
    flush,
    /** Ends all activity as a kill would: watches and recordings resume in the next app. */
    stop: serviceContext.stop,
  };
}

export type App = ReturnType<typeof createApp>;
