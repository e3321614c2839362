import { writeFile } from 'node:fs/promises';

import axe from 'axe-core';
import { PNG } from 'pngjs';

import { expect, test } from '../e2e/support';
import { allStates, reachState, showLook } from '../screenshots/catalogue';
import { selectCheckLooks } from '../screenshots/looks';
import { findLayoutFaults } from './layoutFaults';
import { MAIN_CONTENT_BY_SCREEN } from './mainContent';

const LOOKS = selectCheckLooks(process.env.LOOK);

/** The pairing QR code and the share preview, once the user has asked to see them. */
const FULL_COLOUR = /-full-colour$/;

const MAX_GREEN_OR_BLUE = 80;

function glare(picture) {
  const { data, width } = PNG.sync.read(picture);
  const at =
    data.findIndex((value, i) => value > MAX_GREEN_OR_BLUE && (i % 4 === 1 || i % 4 === 2)) >> 2;
  return at < 0 ? [] : [`not red at ${at % width}, ${Math.floor(at / width)}`];
}

const seriousFindings = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes: [node] }) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
      );
  });

for (const state of allStates()) {
  test(state.name, async ({ openDevice, expectedMessages }) => {
    const device = await reachState(state, { openDevice, expectedMessages });
    const { page } = device;
    const faults = [];
    await page.evaluate(axe.source);

    for (const look of LOOKS) {
      const { name } = look;
      const picture = await showLook(device, state, look);
      const limits = {
        targetPx: look.gloveMode ? 64 : look.size === 'tablet' ? 56 : 44,
        textPx: 12,
        mobClearancePx: 24,
        insets: look.insets ?? {},
        mainContent: state.mainContent ? [] : Object.values(MAIN_CONTENT_BY_SCREEN).flat(),
        requiredContent: state.mainContent ?? [],
      };
      const found = [
        ...(await page.evaluate(findLayoutFaults, limits)),
        ...(look.theme === 'red' && !FULL_COLOUR.test(state.name) ? glare(picture) : []),
        ...(look.gloveMode || look.fontScale > 1 ? [] : await seriousFindings(page)),
      ];
      if (found.length > 0) await writeFile(test.info().outputPath(`${name}.png`), picture);
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
