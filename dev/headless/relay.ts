import type { RelayPort } from '../../src/ports/relay';
import type { Handset } from './handset';

export const createMemoryRelay = (_handset: Handset): RelayPort => ({});
