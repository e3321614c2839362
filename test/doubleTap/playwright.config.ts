import { defineConfig } from '@playwright/test';

import screenshots from '../screenshots/playwright.config';

// One worker, so that the same state exercises a recurring control in every run.
export default defineConfig({ ...screenshots, testDir: '.', workers: 1 });
