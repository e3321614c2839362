import type { SharePort } from '../../src/ports/share';
import { createMemoryShare } from '../headless/share';
import type { BrowserHandset } from './browserHandset';

export const createBrowserShare = (handset: BrowserHandset): SharePort =>
  createMemoryShare(handset);
