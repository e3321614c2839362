import { resolve } from 'node:path';

if (!process.env.REFERENCE_DATA_DIR) {
  throw new Error('Set REFERENCE_DATA_DIR to the reference data directory (see docs/testing.md).');
}

export const referencePath = (...parts) => resolve(process.env.REFERENCE_DATA_DIR, ...parts);
