import type { StoragePort } from '../../src/ports/storage';
import { throwIfDiskFull } from '../headless/fakeDevice';
import type { BrowserFakeDevice } from './browserFakeDevice';

export function createBrowserStorage(fakeDevice: BrowserFakeDevice): StoragePort {
  const prefix = `lubberline/${encodeURIComponent(fakeDevice.deviceId)}/`;
  return {
    get: async (key) => localStorage.getItem(prefix + key),
    async set(key, text) {
      throwIfDiskFull(fakeDevice);
      localStorage.setItem(prefix + key, text);
    },
  };
}
