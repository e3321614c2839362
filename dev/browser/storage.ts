import type { StoragePort } from '../../src/ports/storage';
import { refuseIfFull } from '../headless/handset';
import type { BrowserHandset } from './browserHandset';

export function createBrowserStorage(handset: BrowserHandset): StoragePort {
  const prefix = `lubberline/${encodeURIComponent(handset.deviceId)}/`;
  return {
    get: async (key) => localStorage.getItem(prefix + key),
    async set(key, text) {
      refuseIfFull(handset);
      localStorage.setItem(prefix + key, text);
    },
  };
}
