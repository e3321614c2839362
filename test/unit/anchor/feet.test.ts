import { readFileSync } from 'node:fs';

import { stepRadius, suggestRadius } from '../../../src/domain/anchor/radius';
import { RADIUS_RANGE_M } from '../../../src/domain/anchor/watch';
import { formatLength } from '../../../src/presentation/quantities';
import { createLengthSchema } from '../../../src/presentation/typedInput';
import { getExactRadiusM } from '../../../src/store/anchorStore';
import { startHarness } from '../../support/harness';
import { startPair } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

const HUNDRED_FEET_M = 30.48;

const radiusSchema = createLengthSchema(RADIUS_RANGE_M, 'ft', { whole: true });
const formatFeet = (lengthM) => formatLength(lengthM, 'ft').text;

test('every radius typed in feet reads back as typed', async () => {
  const harness = await startHarness();
  for (let radiusFt = 33; radiusFt <= 1640; radiusFt += 1) {
    harness.services.anchor.setRadius(radiusSchema.parse(String(radiusFt)));
    expect(formatFeet(getExactRadiusM(harness.state('anchor')))).toBe(`${radiusFt} ft`);
  }
});

test.each(['32', '1641'])('a radius of %s ft is refused with the range in feet', (typed) => {
  expect(radiusSchema.safeParse(typed).error.issues[0].message).toBe(
    'Enter a whole number from 33 to 1640',
  );
});

test.each([
  [40, '130 ft', '140 ft'],
  [HUNDRED_FEET_M, '90 ft', '110 ft'],
  [10, '33 ft', '40 ft'],
  [500, '1630 ft', '1640 ft'],
])('a radius of %s m steps to %s and %s', (radiusM, smaller, larger) => {
  expect(formatFeet(stepRadius(radiusM, -1, 'ft'))).toBe(smaller);
  expect(formatFeet(stepRadius(radiusM, 1, 'ft'))).toBe(larger);
});

test('a suggested radius rounds up to 10 ft', () => {
  // 40 + 11 + 10 m is 200.1 ft.
  const { radiusM } = suggestRadius({ rodeM: 50, depthM: 30, boatLengthM: 11 }, 3, 'ft');
  expect(formatFeet(radiusM)).toBe('210 ft');
});

test('radiusM stays an integer for a radius in feet', async () => {
  const harness = await anchored({ radiusM: HUNDRED_FEET_M });
  expect(harness.watch().radiusM).toBe(30);
});

test.each([
  [30.3, 'armed'],
  [30.7, 'alarm'],
])('at %s m from the anchor, a watch of 100 ft is in the state %s', async (distanceM, expected) => {
  const harness = await anchored({ radiusM: HUNDRED_FEET_M });
  await harness.lie(distanceM, 5);
  expect(harness.watch().state).toBe(expected);
});

test('the alarm notification gives the distance in feet', async () => {
  const harness = await anchored();
  harness.services.settings.change({ lengthUnit: 'ft' });
  await harness.lie(HUNDRED_FEET_M, 3);
  expect(harness.outputs.notifications.find(({ kind }) => kind === 'alarm').body).toBe(
    'The boat has left its circle. 100 ft from the anchor.',
  );
});

test('a watcher receives the exact radius in metres', async () => {
  const pair = await startPair();
  pair.boat.services.anchor.setRadius(HUNDRED_FEET_M);
  await pair.pass(20);
  expect(pair.watcher.state('watcher').remoteWatch.message.radius).toBe(HUNDRED_FEET_M);
});

test('a stored radius in feet opens as typed', async () => {
  const anchor = readFileSync('test/fixtures/stored/v1.1/records/anchor.json', 'utf8');
  const harness = await startHarness({ records: { anchor } });
  expect(formatFeet(getExactRadiusM(harness.state('anchor')))).toBe('100 ft');
});
