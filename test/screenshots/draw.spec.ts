import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { test } from '../e2e/support';
import { allStates, applyLook, LOOKS, reachState, takeStableScreenshot } from './catalogue';
import { selectCheckLooks } from './looks';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../build/screenshots');
const statePattern = new RegExp(process.env.STATE ?? '', 'i');

const fontScale = Number(process.env.TEXT ?? 0);
const gloves = process.env.GLOVE ?? 'off';
const isListed = (list, value) =>
  !list ||
  list
    .toLowerCase()
    .split(/[,\s]+/)
    .includes(value);
const listedLooks = LOOKS.filter(
  ({ size, theme }) => isListed(process.env.SIZE, size) && isListed(process.env.THEME, theme),
).flatMap((look) => [
  ...(isListed(gloves, 'off') ? [look] : []),
  ...(isListed(gloves, 'on') ? [{ ...look, gloveMode: true }] : []),
]);
const looks = process.env.LOOK ? selectCheckLooks(process.env.LOOK) : listedLooks;
if (looks.length === 0 || Number.isNaN(fontScale)) {
  throw new Error(
    'SIZE takes tiny,small,phone,short,sideways,tablet; THEME day,night,red; GLOVE off,on; TEXT a number such as 1.5.',
  );
}

for (const state of allStates().filter(({ name }) => statePattern.test(name))) {
  test(state.name, async ({ openDevice, expectedMessages }) => {
    const device = await reachState(state, { openDevice, expectedMessages });
    const { gloveMode } = await device.state('settings');
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const look of looks) {
      const extras = [look.gloveMode && 'glove', fontScale && `text${fontScale}`].filter(Boolean);
      const lookName = look.name ?? [look.size, look.theme, ...extras].join('.');
      const file = `${state.name}.${lookName}.png`;
      await applyLook(device, state, { gloveMode, fontScale, ...look });
      await writeFile(resolve(OUTPUT_DIRECTORY, file), await takeStableScreenshot(device));
    }
  });
}
