import type { Browser, BrowserContextOptions, CDPSession, Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTapGuard';
import type { App } from '../../src/createApp';
import type { Settings } from '../../src/domain/settings';
import { MPS_PER_KN } from '../../src/domain/units';
import type { Conditions } from '../headless/fakeDevice';
import { FRAMES, rotateSize } from '../panel/frames';
import type { Changes, Placement } from '../simulator';
import type { Controls } from './controls';
import type { Setup } from './setup';

export const SIZES = {
  tiny: { width: 320, height: 568 },
  small: FRAMES.small,
  phone: FRAMES.phone,
  short: rotateSize(FRAMES.small),
  sideways: rotateSize(FRAMES.phone),
  tablet: rotateSize(FRAMES.tablet),
};

type SizeName = keyof typeof SIZES;

export interface DeviceOptions extends Setup {
  size?: SizeName;
  /** The route to open. */
  path?: string;
  /** No waves and no noise, so that readings are exact. */
  calm?: boolean;
  context?: BrowserContextOptions;
}

const CALM: Changes = { rollDeg: 0, receiver: 'perfect', compass: 'perfect' };

/** Works the simulator's controls in a page, from Node. */
function driveDevice(page: Page) {
  const advance = (seconds: number) => page.evaluate((s) => window.simulator.advance(s), seconds);
  const place = (boat: Placement) => page.evaluate((to) => window.simulator.place(to), boat);

  /** Runs a function in the page, so it sees nothing of the caller's but `arg`. */
  async function run<Result, Arg = undefined>(
    action: (inPage: { app: App; simulator: Controls }, arg: Arg) => Result | Promise<Result>,
    arg?: Arg,
  ): Promise<Result> {
    const inPage = await page.evaluateHandle(() => ({
      app: window.simulator.status.getState().app,
      simulator: window.simulator,
    }));
    return inPage.evaluate<Result, unknown>(action as never, arg).finally(() => inPage.dispose());
  }

  /** Makes the next tap a new one, with no wait in real time. */
  const endDoubleTapInterval = () =>
    page.evaluate((ms) => window.simulator.gestureClock.advance(ms), DOUBLE_TAP_INTERVAL_MS);

  async function tapControl(control: Locator): Promise<void> {
    await endDoubleTapInterval();
    await control.click();
    await endDoubleTapInterval();
  }

  // An override lasts only as long as the session that set it.
  let cdpSession: CDPSession | undefined;
  async function setSafeAreaInsets({ top = 0, bottom = 0, left = 0, right = 0 }): Promise<void> {
    cdpSession ??= await page.context().newCDPSession(page);
    const insets = { top, bottom, left, right };
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  return {
    page,
    endDoubleTapInterval,
    setSafeAreaInsets,
    advance,
    place,
    run,
    set: (changes: Changes) => page.evaluate((to) => window.simulator.set(to), changes),
    grant: (grants: Partial<Conditions['grants']>) =>
      page.evaluate((to) => window.simulator.grant(to), grants),
    steer: (orders: Parameters<Controls['steer']>[0]) =>
      page.evaluate((to) => window.simulator.steer(to), orders),
    restart: (downS = 0) => page.evaluate((s) => window.simulator.restart(s), downS),
    outputs: () => page.evaluate(() => window.simulator.fakeDevice.outputs.getState()),
    resize: (size: SizeName) => page.setViewportSize(SIZES[size]),
    tab: (name: string) => tapControl(page.getByRole('tab', { name })),
    press: (name: string | RegExp) => tapControl(page.getByRole('button', { name, exact: true })),
    changeSettings: (changes: Partial<Settings>) =>
      run(({ app }, to) => app.services.settings.change(to), changes),
    state: <Name extends keyof App['stores']>(store: Name) =>
      run(({ app }, name) => app.stores[name].getState(), store) as Promise<
        ReturnType<App['stores'][Name]['getState']>
      >,

    /** Covers exactly that distance on a true heading, at about that speed, and carries on. */
    async sail({ distanceM = 100, headingDeg = 90, speedKn = 6 }): Promise<void> {
      const seconds = Math.ceil(distanceM / (speedKn * MPS_PER_KN));
      await place({ headingDeg, speedKn: distanceM / seconds / MPS_PER_KN });
      await advance(seconds);
    },
  };
}

export type Device = ReturnType<typeof driveDevice>;

/** A blank page in a context of its own, set up to be a fresh phone. */
export async function newDevicePage(browser: Browser, options: DeviceOptions): Promise<Page> {
  const { size = 'phone', calm, context: contextOptions, ...setup } = options;
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  await context.addInitScript((given) => void (window.simulatorSetup = given), {
    panel: 'off',
    ...setup,
    set: { ...(calm && CALM), ...setup.set },
  });
  return context.newPage();
}

/** Loads the app in such a page, and resolves once its services run. */
export async function bootDevice(page: Page, url: string, path = '/'): Promise<Device> {
  await page.goto(new URL(path, url).href);
  await page.waitForFunction(() => 'simulator' in window);
  await page.evaluate(() => window.simulator.ready);
  return driveDevice(page);
}
