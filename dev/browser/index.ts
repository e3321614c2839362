import type { Adapters } from '../../src/ports';
import { createFileLogger } from '../../src/services/diagnostics/fileLogger';
import { createMemoryNotifications } from '../headless/notifications';
import { createSystemAdapters } from '../headless/system';
import { createBrowserAlarm } from './alarm';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { createBrowserChart } from './chart';
import { createBrowserFiles } from './files';
import { createBrowserPacks } from './packs';
import { createBrowserRelay } from './relay';
import { createBrowserScanner } from './scanner';
import { createBrowserShare } from './share';
import { createBrowserStorage } from './storage';
import { createBrowserWeather } from './weather';

/** Every port, for a browser window. These really store, sound, draw and download. */
export function createBrowserAdapters(fakeDevice: BrowserFakeDevice): Adapters {
  const files = createBrowserFiles(fakeDevice);
  return {
    ...createSystemAdapters(fakeDevice),
    notifications: createMemoryNotifications(fakeDevice),
    alarm: createBrowserAlarm(fakeDevice),
    chart: createBrowserChart(fakeDevice),
    files,
    logger: createFileLogger(files, fakeDevice.clock),
    packs: createBrowserPacks(fakeDevice),
    relay: createBrowserRelay(fakeDevice),
    scanner: createBrowserScanner(fakeDevice),
    share: createBrowserShare(fakeDevice),
    storage: createBrowserStorage(fakeDevice),
    weather: createBrowserWeather(fakeDevice),
  };
}
