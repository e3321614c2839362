import { createAlarmStore } from './alarmStore';
import { createAnchorStore } from './anchorStore';
import { createAttitudeStore } from './attitudeStore';
import { createBearingsStore } from './bearingsStore';
import { createChartCacheStore } from './chartCacheStore';
import { createChartStore } from './chartStore';
import { createDeviceStore } from './deviceStore';
import { createDutiesStore } from './dutiesStore';
import { createMobStore } from './mobStore';
import { createNoticeStore } from './noticeStore';
import { createPairingStore } from './pairingStore';
import { createPermissionsStore } from './permissionsStore';
import { createPositionStore } from './positionStore';
import type { Records } from './records';
import { createSettingsStore } from './settingsStore';
import { createTimeStore } from './timeStore';
import { createTracksStore } from './tracksStore';
import { createWatcherStore } from './watcherStore';
import { createWeatherStore } from './weatherStore';

export const createStores = (records: Records) => ({
  alarm: createAlarmStore(records),
  anchor: createAnchorStore(records),
  attitude: createAttitudeStore(records),
  bearings: createBearingsStore(records),
  chart: createChartStore(records),
  chartCache: createChartCacheStore(),
  device: createDeviceStore(),
  duties: createDutiesStore(),
  mob: createMobStore(records),
  notice: createNoticeStore(),
  pairing: createPairingStore(records),
  permissions: createPermissionsStore(),
  position: createPositionStore(records),
  settings: createSettingsStore(records),
  time: createTimeStore(),
  tracks: createTracksStore(records),
  watcher: createWatcherStore(records),
  weather: createWeatherStore(records),
});

export type Stores = ReturnType<typeof createStores>;
