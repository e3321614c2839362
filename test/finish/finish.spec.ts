import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { expect, test } from '../e2e/support';
import { allStates, applyLook, reachState, takeStableScreenshot } from '../screenshots/catalogue';
import { selectCheckLooks } from '../screenshots/looks';
import { skipWebGlDrawing } from '../screenshots/webGl';
import { findLayoutFaults } from './layoutFaults';
import { listAlternatives, USUAL_MAIN_CONTENT } from './mainContent';

const LOOKS = selectCheckLooks(process.env.LOOK, process.env.TRANSLATIONS);

/** The minified build, since every state's page has to receive and parse it. */
const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** The pairing QR code and the share preview, once the user has asked to see them. */
const FULL_COLOUR = /-full-colour$/;

const MAX_GREEN_OR_BLUE = 80;

function findGlare(picture) {
  const { data, width } = PNG.sync.read(picture);
  const pixelIndex =
    data.findIndex((value, i) => value > MAX_GREEN_OR_BLUE && (i % 4 === 1 || i % 4 === 2)) >> 2;
  return pixelIndex < 0
    ? []
    : [`not red at ${pixelIndex % width}, ${Math.floor(pixelIndex / width)}`];
}

const findAxeViolations = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes: [node] }) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
      );
  });

/** Runs in the page. Resolves after three frames with no DOM change, or after 30 frames. */
async function waitForStableDom() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frameCount = 0; frameCount < 30 && stableFrameCount < 3; frameCount += 1) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}

async function findFaults(page, state, look) {
  const faults = await page.evaluate(findLayoutFaults, {
    targetPx: look.gloveMode ? 64 : look.size === 'tablet' ? 56 : 44,
    textPx: 12,
    mobClearancePx: 24,
    insets: look.insets ?? {},
    mainContent: state.mainContent ? [] : listAlternatives(USUAL_MAIN_CONTENT, look.language),
    requiredContent: listAlternatives(state.mainContent ?? [], look.language),
  });
  if (look.language) return faults;
  if (look.theme === 'red' && !FULL_COLOUR.test(state.name)) {
    await page.evaluate(() => window.drawChartsOnce());
    faults.push(...findGlare(await page.screenshot()));
  }
  if (!look.gloveMode && look.fontScale === 1) faults.push(...(await findAxeViolations(page)));
  return faults;
}

for (const state of allStates()) {
  test(state.name, async ({ openDevice, expectedMessages }) => {
    async function openDeviceWithoutDrawing(options) {
      const opened = await openDevice(options);
      await opened.page.evaluate(skipWebGlDrawing);
      return opened;
    }

    const device = await reachState(state, {
      openDevice: openDeviceWithoutDrawing,
      expectedMessages,
    });
    const { page } = device;
    const faults = [];
    await page.evaluate(AXE_SOURCE);

    for (const [index, look] of LOOKS.entries()) {
      await applyLook(device, state, look, LOOKS[index - 1]);
      await page.evaluate(waitForStableDom);
      if ((await findFaults(page, state, look)).length === 0) continue;

      // A fault counts only if it is still there once the picture has stopped changing.
      const picture = await takeStableScreenshot(device);
      await writeFile(test.info().outputPath(`${look.name}.png`), picture);
      const lookFaults = await findFaults(page, state, look);
      faults.push(...lookFaults.map((fault) => `${look.name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
