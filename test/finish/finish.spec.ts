import { writeFile } from 'node:fs/promises';

import axe from 'axe-core';
import { PNG } from 'pngjs';

import { expect, test } from '../e2e/support';
import { allStates, reachState, showLook } from '../screenshots/catalogue';
import { layoutFaults } from './layoutFaults';

/** Between them: every size, every theme, gloves and large text. */
const LOOKS = [
  { size: 'small', theme: 'day' },
  { size: 'sideways', theme: 'red' },
  { size: 'tablet', theme: 'night' },
  { size: 'small', theme: 'red', gloveMode: true },
  { size: 'sideways', theme: 'night', gloveMode: true },
  { size: 'phone', theme: 'red', fontScale: 1.5 },
];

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
      const name = Object.entries(look)
        .map(([key, value]) => (typeof value === 'string' ? value : key))
        .join('.');
      const picture = await showLook(device, state, { gloveMode: false, fontScale: 1, ...look });
      const targetPx = look.gloveMode ? 64 : look.size === 'tablet' ? 56 : 44;
      const found = [
        ...(await page.evaluate(layoutFaults, { targetPx, textPx: 12 })),
        ...(look.theme === 'red' && !FULL_COLOUR.test(state.name) ? glare(picture) : []),
        ...(look.gloveMode || look.fontScale ? [] : await seriousFindings(page)),
      ];
      if (found.length > 0) await writeFile(test.info().outputPath(`${name}.png`), picture);
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
