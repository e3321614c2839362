import { readFileSync } from 'node:fs';

import { turnDeg } from '../../src/domain/angles';
import { MAX_BEARINGS } from '../../src/domain/bearing';
import { sense } from '../support/motion';
import { settle, startHarness } from '../support/harness';

const taken = (harness) => harness.state('bearings').taken;
const undoOf = (harness) => harness.state('notice').waiting.at(-1).action.run;

async function aiming(options) {
  const harness = await startHarness(options);
  return Object.assign(harness, { release: harness.services.bearings.aim() });
}

async function take(harness, hdgMagDeg) {
  await sense(harness, 1, { hdgMagDeg });
  harness.services.bearings.take();
  return taken(harness)[0];
}

test('a bearing has degrees, time and position, takes a label, and survives a restart', async () => {
  const harness = await aiming();
  await harness.sail(3);
  const bearing = await take(harness, 214);
  expect(bearing).toEqual({
    id: expect.any(String),
    takenAt: new Date(harness.clock.nowMs()).toISOString(),
    bearingDeg: expect.closeTo(214),
    reference: 'magnetic',
    ...harness.at,
    label: null,
    isDisturbed: false,
  });
  harness.services.bearings.setLabel(bearing.id, '  灯台 <b>⚓ ');
  await harness.restart();
  expect(taken(harness)).toEqual([{ ...bearing, label: '灯台 <b>⚓' }]);
  harness.services.bearings.setLabel(bearing.id, ' ');
  expect(taken(harness)).toEqual([bearing]);
});

test('it is the mean of the last half second, through north too', async () => {
  const harness = await aiming();
  await sense(harness, 1, { hdgMagDeg: 90 });
  await sense(harness, 0.5, (ms) => ({ hdgMagDeg: ms % 100 ? 356 : 4 }));
  harness.services.bearings.take();
  expect(turnDeg(0, taken(harness)[0].bearingDeg)).toBeCloseTo(0);
});

test('it is true if the user reads true and the variation is known', async () => {
  const harness = await aiming();
  harness.services.settings.change({ headingRef: 'true' });
  expect(await take(harness, 5)).toMatchObject({
    bearingDeg: expect.closeTo(5),
    reference: 'magnetic',
  });
  harness.services.settings.change({ variationDeg: -14 });
  expect(await take(harness, 5)).toMatchObject({
    bearingDeg: expect.closeTo(351),
    reference: 'true',
  });
});

test('a press during a short stall of the sensors is not lost', async () => {
  const harness = await aiming();
  await sense(harness, 1, { hdgMagDeg: 140 });
  harness.clock.advance(800);
  harness.services.bearings.take();
  expect(taken(harness)).toMatchObject([{ bearingDeg: expect.closeTo(140) }]);
});

test('with a stale fix it is saved without a position', async () => {
  const harness = await aiming();
  await harness.sail(3);
  await harness.wait(6);
  expect(await take(harness, 30)).toMatchObject({ lat: null, lon: null });
});

test.each([
  ['no compass', (harness) => sense(harness, 1, { compass: false })],
  ['silent sensors', (harness) => harness.wait(2)],
])('with %s there is no sight, and taking one says so', async (_, fail) => {
  const harness = await aiming();
  await sense(harness, 1);
  await fail(harness);
  harness.services.bearings.take();
  expect(harness.state('bearings')).toMatchObject({ sight: null, taken: [] });
  expect(harness.notices()).toEqual([expect.stringContaining('no compass reading')]);
});

test.each([
  [1, 'steady'],
  [4, 'wavering'],
  [9, 'swinging'],
])('a hand that shakes by %d° is %s', async (shakeDeg, steadiness) => {
  const harness = await aiming();
  await sense(harness, 2, (ms) => ({ hdgMagDeg: ms % 100 ? shakeDeg : -shakeDeg }));
  expect(harness.state('bearings').sight.steadiness).toBe(steadiness);
  harness.release();
  expect(harness.state('bearings').sight).toBeNull();
  expect(harness.outputs.motionIntervalMs).toBeNull();
});

test('Undo puts a bearing back in its place, once', async () => {
  const harness = await aiming();
  const [first, second, third] = [
    await take(harness, 10),
    await take(harness, 20),
    await take(harness, 30),
  ];
  harness.services.bearings.remove(second.id);
  expect(taken(harness)).toEqual([third, first]);
  const fourth = await take(harness, 40);
  undoOf(harness)();
  undoOf(harness)();
  expect(taken(harness)).toEqual([fourth, third, second, first]);
});

test('Undo after deleting two bearings restores both', async () => {
  const harness = await aiming();
  const [first, second] = [await take(harness, 10), await take(harness, 20)];
  harness.services.bearings.remove(first.id);
  harness.services.bearings.remove(second.id);
  expect(harness.notices()).toEqual(['2 bearings deleted']);
  undoOf(harness)();
  expect(taken(harness)).toEqual([second, first]);
});

test('Undo does not restore a bearing whose toast has expired', async () => {
  const harness = await aiming();
  const [first, second] = [await take(harness, 10), await take(harness, 20)];
  harness.services.bearings.remove(first.id);
  harness.services.dismissNotice(harness.state('notice').waiting[0]);
  harness.services.bearings.remove(second.id);
  undoOf(harness)();
  expect(taken(harness)).toEqual([second]);
});

test('a full list refuses a new bearing aloud and drops none', async () => {
  const harness = await aiming();
  const one = await take(harness, 10);
  const full = Array.from({ length: MAX_BEARINGS }, (_, i) => ({ ...one, id: `${i}` }));
  harness.app.stores.bearings.setState({ taken: full });
  await take(harness, 20);
  expect(taken(harness)).toBe(full);
  expect(harness.notices()).toEqual([expect.stringContaining('full (2000 bearings)')]);

  harness.services.bearings.removeAll();
  expect(taken(harness)).toEqual([]);
  undoOf(harness)();
  expect(taken(harness)).toEqual(full);
});

test('on a full disk the bearing stays in the list, and is saved once there is room', async () => {
  const harness = await aiming({ conditions: { diskFull: true } });
  const bearing = await take(harness, 77);
  await settle();
  expect(harness.notices()).toEqual([expect.stringContaining('Could not save')]);
  await harness.set({ diskFull: false });
  await harness.wait(10);
  await harness.restart();
  expect(taken(harness)).toEqual([bearing]);
});

test('the list opens as the first release stored it', async () => {
  const bearings = readFileSync('test/fixtures/stored/v1/records/bearings.json', 'utf8');
  expect(taken(await startHarness({ records: { bearings } }))).toMatchObject([
    { reference: 'true', lat: 37.83, lon: -122.44, label: 'Alcatraz light' },
    { reference: 'magnetic', bearingDeg: expect.closeTo(214), lat: null, label: null },
  ]);
});

test('a still hand under interference does not read as steady', async () => {
  const harness = await aiming();
  await sense(harness, 2, { strengthUt: 120 });
  expect(harness.state('bearings').sight.steadiness).toBe('disturbed');
});

test('a bearing taken as interference starts is still marked after a restart', async () => {
  const harness = await aiming();
  await sense(harness, 1);
  await sense(harness, 0.05, { strengthUt: 120 });
  harness.services.bearings.take();
  await harness.restart();
  expect(taken(harness)).toMatchObject([{ isDisturbed: true }]);
});

test('a bearing taken with a coarse fix is saved without a position', async () => {
  const harness = await aiming();
  await harness.sail(3, { accM: 800 });
  expect(await take(harness, 30)).toMatchObject({ lat: null, lon: null });
});

test('the version 2 record loads in full', async () => {
  const bearings = readFileSync('test/fixtures/stored/v1.1/records/bearings.json', 'utf8');
  const harness = await startHarness({ records: { bearings } });
  expect(taken(harness)).toEqual(JSON.parse(bearings).data.taken);
});
