import type { AlarmPort } from '../../src/ports/alarm';
import type { Handset } from './handset';

export const createMemoryAlarm = (_handset: Handset): AlarmPort => ({});
