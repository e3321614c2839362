import type { Adapters } from '../../src/ports';
import { createFileLogger } from '../../src/services/diagnostics/fileLogger';
import { createMemoryAlarm } from './alarm';
import { createMemoryChart } from './chart';
import { createMemoryDocuments } from './documents';
import { createMemoryFiles } from './files';
import type { FakeDevice } from './fakeDevice';
import { createMemoryNotifications } from './notifications';
import { createMemoryPacks } from './packs';
import { createMemoryRelay } from './relay';
import { createMemoryScanner } from './scanner';
import { createMemoryShare } from './share';
import { createMemoryStorage } from './storage';
import { createSystemAdapters } from './system';
import { createMemoryTextShare } from './textShare';
import { createMemoryWeather } from './weather';

/** Every port, in memory. Hand the same set to a second app to restart on the same phone. */
export function createHeadlessAdapters(fakeDevice: FakeDevice) {
  const files = createMemoryFiles(fakeDevice);
  return {
    ...createSystemAdapters(fakeDevice),
    alarm: createMemoryAlarm(fakeDevice),
    chart: createMemoryChart(fakeDevice),
    documents: createMemoryDocuments(),
    files,
    logger: createFileLogger(files, fakeDevice.clock),
    notifications: createMemoryNotifications(fakeDevice),
    packs: createMemoryPacks(fakeDevice),
    relay: createMemoryRelay(fakeDevice),
    scanner: createMemoryScanner(fakeDevice),
    share: createMemoryShare(fakeDevice),
    storage: createMemoryStorage(fakeDevice),
    textShare: createMemoryTextShare(),
    weather: createMemoryWeather(fakeDevice),
  } satisfies Adapters;
}
