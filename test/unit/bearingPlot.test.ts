import { readFileSync } from 'node:fs';

import { createManualClock } from '../../dev/headless/clock';
import { destination, distanceM } from '../../src/domain/geodesy';
import { earthField } from '../../src/domain/variation';
import { BAY, startHarness } from '../support/harness';
import { sense } from '../support/motion';

const TROMSO = { lat: 70, lon: 19 };

const getPlot = (harness) => harness.state('bearings').plot;
const listPlottedNames = (harness) => getPlot(harness).bearings.map(({ object }) => object.name);

/** Takes a bearing of an object that lies 1,000 m from `observer` on `trueDeg`, and is named so. */
async function takeBearing(harness, trueDeg, { observer = BAY, errorDeg = 0, ...field } = {}) {
  const { bearings } = harness.services;
  const { variationDeg, strengthUt, dipDeg } = earthField(observer, harness.clock.nowMs());
  const hdgMagDeg = trueDeg - variationDeg + errorDeg;
  bearings.setTarget({ name: `${trueDeg}`, ...destination(observer, trueDeg, 1000) });
  const stopAiming = bearings.aim();
  await sense(harness, 5, { hdgMagDeg, strengthUt, dipDeg, ...field });
  bearings.take();
  stopAiming();
}

async function startWithBearings(...trueDegs) {
  const harness = await startHarness();
  for (const trueDeg of trueDegs) await takeBearing(harness, trueDeg);
  return harness;
}

test('three bearings give a fix on a phone that has never had a position', async () => {
  const plot = getPlot(await startWithBearings(10, 130, 250));
  expect(distanceM(plot.fix.position, BAY)).toBeLessThan(1);
  expect(plot.fix.triangle.longestSideM).toBeLessThan(1);
  expect(plot).toMatchObject({ gpsDistanceM: null, warnings: [] });
});

test('a last position in another ocean affects neither variation nor interference', async () => {
  const harness = await startHarness();
  harness.services.settings.change({ headingRef: 'true' });
  await harness.sail(3);
  await harness.wait(10);
  await takeBearing(harness, 40, { observer: TROMSO });
  expect(getPlot(harness).bearings[0]).toMatchObject({
    bearingDeg: expect.closeTo(40, 1),
    object: { trueDeg: expect.closeTo(40, 1) },
    isDisturbed: false,
  });
});

test('manual variation applies to a position line', async () => {
  const harness = await startHarness();
  harness.services.settings.change({ variationDeg: -5 });
  await takeBearing(harness, 90);
  const [{ bearingDeg, object }] = getPlot(harness).bearings;
  expect(object.trueDeg).toBeCloseTo(bearingDeg - 5);
});

test('the distance from GPS refers to the position at the last bearing', async () => {
  const harness = await startWithBearings(10);
  harness.at = destination(BAY, 0, 80);
  const stopFixes = harness.clock.every(1000, () => harness.fix());
  await takeBearing(harness, 100);
  stopFixes();
  await harness.sail(60);
  expect(getPlot(harness).gpsDistanceM).toBeCloseTo(80, 0);
});

test.each([
  [29, ['narrowAngle']],
  [31, []],
  [149, []],
  [151, ['narrowAngle']],
])('bearings %d° apart have the warnings %j', async (angleDeg, expected) => {
  expect(getPlot(await startWithBearings(10, 10 + angleDeg)).warnings).toEqual(expected);
});

test('a third bearing opposite one of a good pair adds no warning', async () => {
  expect(getPlot(await startWithBearings(290, 211, 115)).warnings).toEqual([]);
});

test.each([
  ['noCrossing', { errorDeg: 180 }],
  ['mismatch', { errorDeg: 25 }],
  ['disturbed', { strengthUt: 120 }],
])('the warning %s follows a third bearing with %j', async (warning, fault) => {
  const harness = await startWithBearings(10, 130);
  await takeBearing(harness, 250, fault);
  expect(getPlot(harness).warnings).toEqual([warning]);
});

test('bearings three minutes apart give a fix with a warning', async () => {
  const harness = await startWithBearings(10);
  await harness.wait(180);
  await takeBearing(harness, 100);
  expect(getPlot(harness).warnings).toEqual(['longTimeSpan']);
});

test('a new bearing drops the lines that are over five minutes older', async () => {
  const harness = await startWithBearings(10, 130);
  await harness.wait(300);
  await takeBearing(harness, 250);
  expect(listPlottedNames(harness)).toEqual(['250']);
});

test('a newer bearing of the same object replaces its line', async () => {
  const harness = await startWithBearings(10, 130);
  await takeBearing(harness, 10, { errorDeg: 3 });
  expect(listPlottedNames(harness)).toEqual(['10', '130']);
  expect(getPlot(harness).bearings[0].object.trueDeg).toBeCloseTo(13, 1);
});

test('a fourth object replaces the oldest line', async () => {
  const harness = await startWithBearings(10, 130, 250, 70);
  expect(listPlottedNames(harness)).toEqual(['70', '250', '130']);
});

test('lines expire 15 minutes after the last bearing, and their bearings stay', async () => {
  const harness = await startWithBearings(10, 130);
  await harness.wait(899);
  expect(listPlottedNames(harness)).toHaveLength(2);
  await harness.wait(2);
  expect(getPlot(harness)).toBeNull();
  expect(harness.state('bearings').taken).toHaveLength(2);
});

test('the plot survives a restart', async () => {
  const harness = await startWithBearings(10, 130, 250);
  const expected = getPlot(harness);
  await harness.restart(5);
  expect(getPlot(harness)).toEqual(expected);
});

test('a line goes with its deleted bearing and returns on Undo', async () => {
  const harness = await startWithBearings(10, 130);
  harness.services.bearings.remove(getPlot(harness).bearings[0].id);
  expect(listPlottedNames(harness)).toEqual(['10']);
  harness.state('notice').waiting.at(-1).action.run();
  expect(listPlottedNames(harness)).toEqual(['130', '10']);
});

test('only the first bearing after choosing an object is linked to it', async () => {
  const harness = await startWithBearings(10);
  harness.services.bearings.aim();
  await sense(harness, 1, { hdgMagDeg: 100 });
  harness.services.bearings.take();
  const names = harness.state('bearings').taken.map(({ object }) => object?.name);
  expect(names).toEqual([undefined, '10']);
});

test('a press without a compass reading keeps the target', async () => {
  const harness = await startHarness();
  harness.services.bearings.setTarget({ name: 'Island', ...BAY });
  expect(harness.services.bearings.take()).toBe(false);
  expect(harness.state('bearings').target.name).toBe('Island');
});

test('the version 3 record loads in full', async () => {
  const bearings = readFileSync('test/fixtures/stored/v1.1/records/bearings.linked.json', 'utf8');
  const { data } = JSON.parse(bearings);
  const clock = createManualClock(Date.parse(data.taken[0].takenAt));
  const harness = await startHarness({ clock, records: { bearings } });
  expect(harness.state('bearings')).toMatchObject(data);
});
