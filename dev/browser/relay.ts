import type { RelayPort } from '../../src/ports/relay';
import { createMemoryRelay } from '../headless/relay';
import type { BrowserHandset } from './browserHandset';

export const createBrowserRelay = (handset: BrowserHandset): RelayPort =>
  createMemoryRelay(handset);
