import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/serve/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // Without a graphics card, software compositing costs much less than an emulated GPU.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // Playwright puts the address that the server prints into LUBBERLINE_URL.
  webServer: process.env.LUBBERLINE_URL
    ? undefined
    : {
        command: 'npm run -s preview',
        cwd: __dirname,
        wait: { stdout: /export is at (?<lubberline_url>\S+)/ },
        timeout: 600_000,
      },
});
