/** Public, and so of no use outside development and tests. */
export const TEST_RELAY_KEY = 'lubberline-development-key-never-for-production';
