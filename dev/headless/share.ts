import type { SharePort } from '../../src/ports/share';
import type { Handset } from './handset';

export const createMemoryShare = (_handset: Handset): SharePort => ({});
