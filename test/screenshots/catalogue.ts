import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { SIZES, type Device, type DeviceOptions } from '../../dev/browser/device';
import type { OpenDevice } from '../e2e/support';
import type { Look } from './looks';

/** One screen, state or dialog. Each file in states/ exports a list of these as `states`. */
export interface ScreenState {
  name: string;
  options?: DeviceOptions;
  /** Console messages that reaching it provokes. */
  expectedMessages?: RegExp[];
  reach?(device: Device, openDevice: OpenDevice): Promise<unknown>;
  /** Runs after each change of size or theme, for what takes time to redraw. */
  settle?(device: Device): Promise<unknown>;
  /** Runs after each switch of language, so it must not look for English texts as `settle` may. */
  settleTranslation?(device: Device): Promise<unknown>;
  /** Test IDs or control names that must be wholly in view, in place of the screen's usual ones. */
  mainContent?: string[];
  /** Names of controls to double-tap here, even if an earlier state has the same control. */
  doubleTapControls?: string[];
}

const STATES_DIRECTORY = join(__dirname, 'states');
const THEMES = ['day', 'night', 'red'];
const COMPASS_WARNING_DELAY_S = 3;
const MAX_SCREENSHOT_COUNT = 8;

/** MapLibre's warning when a state goes offline before the chart has loaded a font. */
const GLYPHS_OFFLINE = /Unable to load glyph range.* is out of reach/;

export const allStates = (): ScreenState[] =>
  readdirSync(STATES_DIRECTORY).flatMap((file) =>
    createRequire(__filename)(join(STATES_DIRECTORY, file)).states.map((state) => ({
      ...state,
      name: `${basename(file, '.ts')}-${state.name}`.replace(/\W+/g, '-'),
    })),
  );

/** Every size in every theme. */
export const LOOKS = Object.keys(SIZES).flatMap((size) => THEMES.map((theme) => ({ size, theme })));

export async function reachState(state: ScreenState, { openDevice, expectedMessages }) {
  expectedMessages.push(GLYPHS_OFFLINE, ...(state.expectedMessages ?? []));
  const device: Device = await openDevice(state.options);
  await device.page.getByRole('button').first().waitFor();
  await state.reach?.(device, openDevice);
  return device;
}

/** Shows at least two chips without starting their features, and disturbs a compass that is in use. */
async function addChipsAndWarning(device: Device) {
  const isCompassInUse = await device.run(({ simulator }) => {
    const { motionIntervalMs } = simulator.fakeDevice.outputs.getState();
    const { compass } = simulator.world.getState();
    return motionIntervalMs !== null && compass !== 'none' && compass !== 'disturbed';
  });
  if (isCompassInUse) {
    await device.set({ compass: 'disturbed' });
    await device.advance(COMPASS_WARNING_DELAY_S);
  }
  await device.run(({ app }) =>
    app.stores.backgroundTasks.setState(({ activeTasks }) => {
      const otherTasks = activeTasks.filter((task) => task !== 'track');
      return { activeTasks: [...(otherTasks.length > 0 ? otherTasks : ['mob']), 'track'] };
    }),
  );
}

/** Runs in the page. */
async function waitForLayout() {
  await document.fonts.ready;
  // The safe-area library reads new insets at the end of a CSS transition.
  const transitions = document.getAnimations().filter((each) => each instanceof CSSTransition);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
  // Layout is measured in one frame and applied in the next.
  for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
}

/** Applies all of `look` but its language, since `state.settle` may look for English texts. */
async function applyEnglishLook(device: Device, state: ScreenState, look: Look) {
  const { size, insets = {}, theme, gloveMode, fontScale } = look;
  await device.setSafeAreaInsets(insets);
  await device.resize(size);
  if (fontScale) await device.set({ fontScale });
  await device.changeSettings({ theme, gloveMode, language: null });
  if (look.isCrowded) await addChipsAndWarning(device);
  await device.page.evaluate(waitForLayout);
  await state.settle?.(device);
}

const isSameLayout = (first: Look, second: Look) =>
  isDeepStrictEqual({ ...first, name: '', language: '' }, { ...second, name: '', language: '' });

/** Changes the look of a device that is in `state`, and shows `previousLook` if that is given. */
export async function applyLook(
  device: Device,
  state: ScreenState,
  look: Look,
  previousLook?: Look,
) {
  if (!previousLook || !isSameLayout(look, previousLook))
    await applyEnglishLook(device, state, look);
  if (!look.language) return;
  await device.changeSettings({ language: look.language });
  await device.page.evaluate(waitForLayout);
  await state.settleTranslation?.(device);
}

/** Takes screenshots until two in a row are equal, and returns the last. */
export async function takeStableScreenshot(device: Device) {
  let picture = await device.page.screenshot();
  for (let shot = 1; shot < MAX_SCREENSHOT_COUNT; shot += 1) {
    const before = picture;
    picture = await device.page.screenshot();
    if (picture.equals(before)) break;
  }
  return picture;
}
