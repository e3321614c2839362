import { isDeepStrictEqual } from 'node:util';

import { reachState, type ScreenState } from '../screenshots/catalogue';
import { skipWebGlDrawing } from '../screenshots/webGl';
import { createControlFinder } from './controlFinder';
import { createOutcomeRecorder } from './outcomeRecorder';

const QUIET_MS = 100;

/** Runs in the page, while a state is reached. The last press is the one that opened its sheet. */
function trackLastPress() {
  const handleClick = ({ target }) => (window.lastPressed = target.closest('button, [role=radio]'));
  addEventListener('click', handleClick, { capture: true });
}

/**
 * A device in `state` whose gesture clock is paused. A second tap then belongs to the first however
 * late it comes, so one page gives the outcomes of both a single and a double tap.
 */
export async function openSession(state: ScreenState, { openDevice, expectedMessages }) {
  async function openTrackedDevice(options = {}) {
    // The anchor screen has the same controls without the chart engine, which is slow to start.
    const set = { ...(options.path === '/anchor' && { chartToken: 'missing' }), ...options.set };
    const device = await openDevice({ size: 'small', ...options, set });
    await device.page.evaluate(trackLastPress);
    await device.page.evaluate(skipWebGlDrawing);
    return device;
  }

  const device = await reachState(state, { openDevice: openTrackedDevice, expectedMessages });
  const { page } = device;
  await state.settle?.(device);
  await device.endDoubleTapInterval();
  await device.run(({ simulator }) => simulator.gestureClock.setSpeed(0));
  const opener = await page.evaluateHandle(() => window.lastPressed);
  const finder = await page.evaluateHandle(createControlFinder);
  const recorder = await page.evaluateHandle(createOutcomeRecorder);

  const readOutcome = async (quietMs = QUIET_MS) =>
    JSON.parse(await recorder.evaluate((inPage, ms) => inPage.readOutcome(ms), quietMs));
  const getLayers = () => finder.evaluate((inPage) => inPage.getLayers());
  const locateControl = (key) => finder.evaluate((inPage, arg) => inPage.locateControl(arg), key);

  await readOutcome();
  const initialLayers = await getLayers();

  /** Reverses a tap's navigation, which is much cheaper than reaching the state again. */
  async function restoreLayers() {
    const layers = await getLayers();
    if (isDeepStrictEqual(layers, initialLayers)) return true;

    if (layers[0] !== initialLayers[0]) {
      // The first history entry is the blank page that precedes the app.
      await page.evaluate(() => navigation.canGoBack && history.back());
    } else if (layers.length > initialLayers.length) {
      const closePoint = await locateControl('sheet > button Close');
      if (closePoint) await page.mouse.click(closePoint.x, closePoint.y);
    } else {
      await opener.evaluate((control) => control?.click());
    }
    await readOutcome();
    await device.endDoubleTapInterval();
    return isDeepStrictEqual(await getLayers(), initialLayers);
  }

  return {
    device,
    readOutcome,
    listControls: () => finder.evaluate((inPage) => inPage.listControls()),

    /** Where to tap `control`, or null if earlier taps have removed it. */
    async findTapPoint(control) {
      await device.endDoubleTapInterval();
      if (!control.isInToast) {
        await device.run(({ app }) => app.stores.notice.setState({ waiting: [] }));
      }
      return (await restoreLayers()) ? locateControl(control.key) : null;
    },

    /** Taps `point` and returns the outcome. */
    async tapPoint({ x, y }, quietMs = QUIET_MS) {
      await page.mouse.click(x, y);
      return readOutcome(quietMs);
    },

    /** The outcome with the zoom of each chart, which a route's chart holds in no store. */
    async readOutcomeWithZoom() {
      const outcome = await readOutcome();
      return { ...outcome, zooms: await recorder.evaluate((inPage) => inPage.listZooms()) };
    },

    close: () => page.close(),
  };
}
