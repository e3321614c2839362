import type { ScannerPort } from '../../src/ports/scanner';
import type { Handset } from './handset';

export const createMemoryScanner = (_handset: Handset): ScannerPort => ({});
