import { defineConfig } from '@playwright/test';

import screenshots from '../screenshots/playwright.config';

/** The first letters of the test titles in each project. */
const TITLE_RANGES = ['a-h', 'i-r', 's-z'];

export default defineConfig({
  ...screenshots,
  testDir: '.',
  // Much of a test is waiting, so the projects run at the same time even on two cores.
  workers: TITLE_RANGES.length,
  // With one worker per project, the same state exercises a recurring control in every run.
  projects: TITLE_RANGES.map((range) => ({
    name: range,
    grep: new RegExp(`\\.spec\\.ts [${range}]`),
    workers: 1,
  })),
});
