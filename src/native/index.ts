import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '../ports';
import { createFileLogger } from '../services/diagnostics/fileLogger';
import { createRelayClient } from '../services/relayClient';
import { createWeatherClient } from '../services/weatherClient';
import { createNativeAlarm } from './alarm';
import { createNativeChart } from './chart';
import { createNativeClock } from './clock';
import { createNativeDevice } from './device';
import { createNativeDisplay } from './display';
import { createNativeDocuments } from './documents';
import { createFiles } from './files';
import { createNativeHaptics } from './haptics';
import { createNativeKeepAlive } from './keepAlive';
import { createNativeLocale } from './locale';
import { createNativeMotion } from './motion';
import { createNativeNotifications } from './notifications';
import { createNativePacks } from './packs';
import { createNativePermissions } from './permissions';
import { createNativePosition } from './position';
import { createNativeScanner } from './scanner';
import { createShare } from './share';
import { createNativeStorage } from './storage';
import { createNativeTextShare } from './textShare';

/** From app.config.ts, which lets only a development build go without the first three. */
interface OperatorSettings {
  mapboxToken?: string;
  seamarkTileset?: string;
  relayUrl?: string;
  usesCriticalAlerts?: boolean;
}

export function createNativeAdapters() {
  const settings: OperatorSettings = Constants.expoConfig?.extra ?? {};
  const { mapboxToken = null, seamarkTileset = null, relayUrl = '' } = settings;
  const clock = createNativeClock();
  const files = createFiles();
  const logger = createFileLogger(files, clock);
  logger.logEvent('device', 'platform', { os: Platform.OS, version: Platform.Version });
  return {
    alarm: createNativeAlarm(clock, logger),
    chart: createNativeChart({ mapboxToken, seamarkTileset }),
    clock,
    device: createNativeDevice(clock, logger),
    display: createNativeDisplay(logger),
    documents: createNativeDocuments(),
    files,
    haptics: createNativeHaptics(logger),
    keepAlive: createNativeKeepAlive(logger),
    locale: createNativeLocale(clock),
    logger,
    motion: createNativeMotion(logger),
    notifications: createNativeNotifications(clock, logger),
    packs: createNativePacks(mapboxToken, seamarkTileset, clock, logger),
    permissions: createNativePermissions(settings.usesCriticalAlerts ?? false),
    position: createNativePosition(clock, logger),
    relay: createRelayClient(relayUrl, logger),
    scanner: createNativeScanner(),
    share: createShare(),
    storage: createNativeStorage(),
    textShare: createNativeTextShare(),
    weather: createWeatherClient(relayUrl, logger),
  } satisfies Adapters;
}
