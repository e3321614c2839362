import type { ScannerPort } from '../../src/ports/scanner';
import { createMemoryScanner } from '../headless/scanner';
import type { BrowserHandset } from './browserHandset';

export const createBrowserScanner = (handset: BrowserHandset): ScannerPort =>
  createMemoryScanner(handset);
