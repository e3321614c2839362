import { resolve } from 'node:path';

export const referencePath = (...parts) => resolve(process.env.REFERENCE_DATA_DIR, ...parts);
