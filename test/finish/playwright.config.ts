import { defineConfig } from '@playwright/test';

import screenshots from '../screenshots/playwright.config';

export default defineConfig({ ...screenshots, testDir: '.' });
