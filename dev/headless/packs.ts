import type { PacksPort } from '../../src/ports/packs';
import type { Handset } from './handset';

export const createMemoryPacks = (_handset: Handset): PacksPort => ({});
