import type { StoragePort } from '../../src/ports/storage';
import { refuseIfFull, type Handset } from './handset';

export function createMemoryStorage(handset: Handset) {
  const records = new Map<string, string>();
  const port: StoragePort = {
    get: async (key) => records.get(key) ?? null,
    async set(key, text) {
      refuseIfFull(handset);
      records.set(key, text);
    },
  };
  return { ...port, records };
}
