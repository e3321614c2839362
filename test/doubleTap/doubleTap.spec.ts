import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { expect, test } from '../e2e/support';
import { allStates } from '../screenshots/catalogue';
import { openSession } from './session';

/** Steppers and zoom, where the second tap must count. */
const REPEATABLE_NAME = /^Zoom (in|out)$|^(Smaller|Larger) radius$| (earlier|later)$/;

/** Long enough for a request or a chart that the first tap started. */
const RETRY_QUIET_MS = 2000;

/** Returns true once per project for each `key`. A file outlasts the worker restart after a failure. */
function claimControl(key) {
  const { name, outputDir } = test.info().project;
  const path = join(outputDir, `double-tapped-controls-${name}.txt`);
  const line = `${JSON.stringify(key)}\n`;
  mkdirSync(outputDir, { recursive: true });
  const isNew = !readFileSync(path, { encoding: 'utf8', flag: 'a+' }).includes(line);
  if (isNew) appendFileSync(path, line);
  return isNew;
}

for (const state of allStates()) {
  test(state.name, async ({ openDevice, expectedMessages }) => {
    let session = await openSession(state, { openDevice, expectedMessages });

    async function findTapPointInNewSession(control) {
      await session.close();
      session = await openSession(state, { openDevice, expectedMessages });
      const point = await session.findTapPoint(control);
      expect(point, `${control.key} is shown whenever the state is reached`).not.toBeNull();
      return point;
    }

    async function tapTwice(point, quietMs?) {
      const single = await session.tapPoint(point, quietMs);
      const double = await session.tapPoint(point, quietMs);
      return { single, double };
    }

    const controls = await session.listControls();
    const requiredNames = state.doubleTapControls ?? [];
    expect(controls.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['MOB, man overboard', ...requiredNames]),
    );

    for (const control of controls) {
      if (!claimControl(control.key) && !requiredNames.includes(control.name)) continue;

      await test.step(control.key, async () => {
        const point =
          (await session.findTapPoint(control)) ?? (await findTapPointInNewSession(control));
        if (REPEATABLE_NAME.test(control.name)) {
          const before = await session.readOutcomeWithZoom();
          await session.tapPoint(point);
          const single = await session.readOutcomeWithZoom();
          await session.tapPoint(point);
          const double = await session.readOutcomeWithZoom();
          const isAtLimit = isDeepStrictEqual(single, before);
          expect.soft(isDeepStrictEqual(double, single), `${control.key} repeats`).toBe(isAtLimit);
          return;
        }

        let outcomes = await tapTwice(point);
        // A late result of the first tap also makes them differ, so a slow repeat decides.
        if (!isDeepStrictEqual(outcomes.double, outcomes.single)) {
          outcomes = await tapTwice(await findTapPointInNewSession(control), RETRY_QUIET_MS);
        }
        expect.soft(outcomes.double, control.key).toEqual(outcomes.single);
      });
    }
  });
}

test('the outcome reveals a second tap that is not blocked', async ({
  openDevice,
  expectedMessages,
}) => {
  const state = allStates().find(({ name }) => name === 'compass-no-bearings');
  const session = await openSession(state, { openDevice, expectedMessages });
  const control = (await session.listControls()).find(({ name }) => name === 'Take bearing');
  const point = await session.findTapPoint(control);

  const single = await session.tapPoint(point);
  await session.device.endDoubleTapInterval();

  expect(await session.tapPoint(point)).not.toEqual(single);
});
