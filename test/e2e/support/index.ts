import { test as base, expect, type Page } from '@playwright/test';

import {
  bootDevice,
  newDevicePage,
  type Device,
  type DeviceOptions,
} from '../../../dev/browser/device';
import { portsFrom, urlOf } from '../../../dev/serve/addresses';

export { expect, type Device };
export type OpenDevice = (options?: DeviceOptions) => Promise<Device>;

/** Chromium's remarks on drawing with no graphics card. */
const SOFTWARE_RENDERING = [/GL Driver Message/, /software WebGL/];

/** react-native-web says this of the toast library, in a development build only. */
const UNDER_METRO = /props\.pointerEvents is deprecated.*dev=true/;

function collectProblems(page: Page, url: string, problems: string[]) {
  const { origin, port } = new URL(url);
  const allowedOrigins = [origin, ...Object.values(portsFrom(Number(port))).map(urlOf)];

  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack}`));
  page.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
  });
  page.context().on('request', (request) => {
    const target = new URL(request.url());
    if (target.protocol !== 'data:' && !allowedOrigins.includes(target.origin)) {
      problems.push(`request to a foreign host: ${target}`);
    }
  });
}

export const test = base.extend<{
  /** Push a pattern for a console message that the test provokes, such as Chromium's on a 404. */
  expectedMessages: RegExp[];
  /** Each call is another phone. Its clock stands still until the test advances it. */
  openDevice: OpenDevice;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  expectedMessages: ({}, provide) => provide([...SOFTWARE_RENDERING, UNDER_METRO]),

  openDevice: async ({ browser, expectedMessages }, provide) => {
    const url = process.env.LUBBERLINE_URL;
    const pages: Page[] = [];
    const problems: string[] = [];

    await provide(async (options = {}) => {
      const startMs = Math.floor(Date.now() / 1000) * 1000;
      const page = await newDevicePage(browser, { speed: 0, startMs, ...options });
      pages.push(page);
      collectProblems(page, url, problems);
      return bootDevice(page, url, options.path);
    });

    const unexpected = problems.filter((text) => !expectedMessages.some((it) => it.test(text)));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(unexpected, 'console errors, warnings and foreign requests').toEqual([]);
  },
});
