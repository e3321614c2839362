import { defineConfig } from '@playwright/test';

import screenshots from '../screenshots/playwright.config';

export default defineConfig({
  ...screenshots,
  testDir: '.',
  // With one worker, the same state exercises a recurring control in every run.
  workers: 1,
});
