import type { PacksPort } from '../../src/ports/packs';
import { createMemoryPacks } from '../headless/packs';
import type { BrowserHandset } from './browserHandset';

export const createBrowserPacks = (handset: BrowserHandset): PacksPort =>
  createMemoryPacks(handset);
