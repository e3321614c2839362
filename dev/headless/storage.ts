import type { StoragePort } from '../../src/ports/storage';
import { refuseIfFull, type FakeDevice } from './fakeDevice';

export function createMemoryStorage(fakeDevice: FakeDevice) {
  const records = new Map<string, string>();
  const port: StoragePort = {
    get: async (key) => records.get(key) ?? null,
    async set(key, text) {
      refuseIfFull(fakeDevice);
      records.set(key, text);
    },
  };
  return { ...port, records };
}
