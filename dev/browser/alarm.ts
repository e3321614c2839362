import type { AlarmPort } from '../../src/ports/alarm';
import { createMemoryAlarm } from '../headless/alarm';
import type { BrowserHandset } from './browserHandset';

export const createBrowserAlarm = (handset: BrowserHandset): AlarmPort =>
  createMemoryAlarm(handset);
