import type { Adapters } from '../../src/ports';
import { createMemoryNotifications } from '../headless/notifications';
import { createSystemAdapters } from '../headless/system';
import { createBrowserAlarm } from './alarm';
import type { BrowserHandset } from './browserHandset';
import { createBrowserChart } from './chart';
import { createBrowserFiles } from './files';
import { createBrowserPacks } from './packs';
import { createBrowserRelay } from './relay';
import { createBrowserScanner } from './scanner';
import { createBrowserShare } from './share';
import { createBrowserStorage } from './storage';
import { createBrowserWeather } from './weather';

/** Every port, for a browser window. These really store, sound, draw and download. */
export const createBrowserAdapters = (handset: BrowserHandset): Adapters => ({
  ...createSystemAdapters(handset),
  notifications: createMemoryNotifications(handset),
  alarm: createBrowserAlarm(handset),
  chart: createBrowserChart(handset),
  files: createBrowserFiles(handset),
  packs: createBrowserPacks(handset),
  relay: createBrowserRelay(handset),
  scanner: createBrowserScanner(handset),
  share: createBrowserShare(handset),
  storage: createBrowserStorage(handset),
  weather: createBrowserWeather(handset),
});
