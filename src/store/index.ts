import type { Route } from '../domain/navigation/route';
import type { Waypoint } from '../domain/navigation/waypoint';
import { createAlarmStore } from './alarmStore';
import { createAnchorHistoryStore } from './anchorHistoryStore';
import { createAnchorStore } from './anchorStore';
import { createAttitudeStore } from './attitudeStore';
import { createBearingsStore } from './bearingsStore';
import { createChartCacheStore } from './chartCacheStore';
import { createChartStore } from './chartStore';
import { createCollectionStore } from './collectionStore';
import { createDeviceStore } from './deviceStore';
import { createBackgroundTasksStore } from './backgroundTasksStore';
import { createImportStore } from './importStore';
import { createMobStore } from './mobStore';
import { createNavigationStore } from './navigationStore';
import { createNoticeStore } from './noticeStore';
import { createPairingStore } from './pairingStore';
import { createPermissionsStore } from './permissionsStore';
import { createPositionStore } from './positionStore';
import type { Persistence } from './persistence';
import { createReadinessStore } from './readinessStore';
import { createSettingsStore } from './settingsStore';
import { createShownTrackStore } from './shownTrackStore';
import { createStorageStore } from './storageStore';
import { createTidesStore } from './tidesStore';
import { createTimeStore } from './timeStore';
import { createTracksStore } from './tracksStore';
import { createWatcherStore } from './watcherStore';
import { createWeatherStore } from './weatherStore';

export const createStores = (persistence: Persistence) => ({
  alarm: createAlarmStore(),
  anchor: createAnchorStore(persistence),
  anchorHistory: createAnchorHistoryStore(),
  attitude: createAttitudeStore(persistence),
  bearings: createBearingsStore(persistence),
  chart: createChartStore(persistence),
  chartCache: createChartCacheStore(),
  dataImport: createImportStore(),
  device: createDeviceStore(),
  backgroundTasks: createBackgroundTasksStore(),
  mob: createMobStore(persistence),
  navigation: createNavigationStore(),
  notice: createNoticeStore(),
  pairing: createPairingStore(persistence),
  permissions: createPermissionsStore(),
  position: createPositionStore(persistence),
  readiness: createReadinessStore(),
  routes: createCollectionStore<Route>(),
  settings: createSettingsStore(persistence),
  shownTrack: createShownTrackStore(),
  storage: createStorageStore(),
  tides: createTidesStore(),
  time: createTimeStore(),
  tracks: createTracksStore(persistence),
  watcher: createWatcherStore(persistence),
  waypoints: createCollectionStore<Waypoint>(),
  weather: createWeatherStore(persistence),
});

export type Stores = ReturnType<typeof createStores>;
