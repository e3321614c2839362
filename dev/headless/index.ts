import type { Adapters } from '../../src/ports';
import { createMemoryAlarm } from './alarm';
import { createMemoryChart } from './chart';
import { createMemoryFiles } from './files';
import type { Handset } from './handset';
import { createMemoryNotifications } from './notifications';
import { createMemoryPacks } from './packs';
import { createMemoryRelay } from './relay';
import { createMemoryScanner } from './scanner';
import { createMemoryShare } from './share';
import { createMemoryStorage } from './storage';
import { createSystemAdapters } from './system';
import { createMemoryWeather } from './weather';

/** Every port, in memory. Hand the same set to a second app to restart on the same phone. */
export const createHeadlessAdapters = (handset: Handset) =>
  ({
    ...createSystemAdapters(handset),
    alarm: createMemoryAlarm(handset),
    chart: createMemoryChart(handset),
    files: createMemoryFiles(handset),
    notifications: createMemoryNotifications(handset),
    packs: createMemoryPacks(handset),
    relay: createMemoryRelay(handset),
    scanner: createMemoryScanner(handset),
    share: createMemoryShare(handset),
    storage: createMemoryStorage(handset),
    weather: createMemoryWeather(handset),
  }) satisfies Adapters;
