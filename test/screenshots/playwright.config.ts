import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 300_000,
  workers: Math.max(2, availableParallelism() - 1),
});
