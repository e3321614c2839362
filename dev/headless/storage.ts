import type { StoragePort } from '../../src/ports/storage';
import { throwIfDiskFull, type FakeDevice } from './fakeDevice';

export function createMemoryStorage(fakeDevice: FakeDevice) {
  const records = new Map<string, string>();
  const port: StoragePort = {
    get: async (key) => records.get(key) ?? null,
    async set(key, text) {
      throwIfDiskFull(fakeDevice);
      records.set(key, text);
    },
  };
  return { ...port, records };
}
