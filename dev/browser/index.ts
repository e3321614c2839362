import type { Adapters } from '../../src/ports';
import { createMemoryNotifications } from '../headless/notifications';
import { createSystemAdapters } from '../headless/system';
import { createBrowserAlarm } from './alarm';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { createBrowserChart } from './chart';
import { createBrowserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { createBrowserLogger } from './logger';
import { createBrowserPacks } from './packs';
import { createBrowserRelay } from './relay';
import { createBrowserScanner } from './scanner';
import { createBrowserShare } from './share';
import { createBrowserStorage } from './storage';
import { createBrowserTextShare } from './textShare';
import { createBrowserWeather } from './weather';

/** Every port, for a browser window. These really store, sound, draw and download. */
export function createBrowserAdapters(fakeDevice: BrowserFakeDevice): Adapters {
  const files = createBrowserFiles(fakeDevice);
  const logger = createBrowserLogger(files, fakeDevice.clock);
  return {
    ...createSystemAdapters(fakeDevice),
    notifications: createMemoryNotifications(fakeDevice),
    alarm: createBrowserAlarm(fakeDevice),
    chart: createBrowserChart(fakeDevice),
    documents: createBrowserDocuments(),
    files,
    logger,
    packs: createBrowserPacks(fakeDevice),
    relay: createBrowserRelay(fakeDevice, logger),
    scanner: createBrowserScanner(fakeDevice),
    share: createBrowserShare(fakeDevice),
    storage: createBrowserStorage(fakeDevice),
    textShare: createBrowserTextShare(),
    weather: createBrowserWeather(fakeDevice, logger),
  };
}
