import type { StoragePort } from '../../src/ports/storage';
import { createMemoryStorage } from '../headless/storage';
import type { BrowserHandset } from './browserHandset';

export const createBrowserStorage = (handset: BrowserHandset): StoragePort =>
  createMemoryStorage(handset);
