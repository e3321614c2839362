import type { FilesPort } from '../../src/ports/files';
import { createMemoryFiles } from '../headless/files';
import type { BrowserHandset } from './browserHandset';

export const createBrowserFiles = (handset: BrowserHandset): FilesPort =>
  createMemoryFiles(handset);
