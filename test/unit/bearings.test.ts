import { readFileSync } from 'node:fs';

import { turnDeg } from '../../src/domain/angles';
import { MAX_BEARINGS } from '../../src/domain/bearing';
import { sense } from '../support/motion';
import { settle, startRig } from '../support/rig';

const taken = (rig) => rig.state('bearings').taken;
const undoOf = (rig) => rig.state('notice').waiting.at(-1).action.run;

async function aiming(options) {
  const rig = await startRig(options);
  return Object.assign(rig, { release: rig.services.bearings.aim() });
}

async function take(rig, hdgMagDeg) {
  await sense(rig, 1, { hdgMagDeg });
  rig.services.bearings.take();
  return taken(rig)[0];
}

test('a bearing has degrees, time and position, takes a label, and survives a restart', async () => {
  const rig = await aiming();
  await rig.sail(2);
  const bearing = await take(rig, 214);
  expect(bearing).toEqual({
    id: expect.any(String),
    takenAt: new Date(rig.clock.nowMs()).toISOString(),
    bearingDeg: expect.closeTo(214),
    reference: 'magnetic',
    ...rig.at,
    label: null,
  });
  rig.services.bearings.setLabel(bearing.id, '  灯台 <b>⚓ ');
  await rig.restart();
  expect(taken(rig)).toEqual([{ ...bearing, label: '灯台 <b>⚓' }]);
  rig.services.bearings.setLabel(bearing.id, ' ');
  expect(taken(rig)).toEqual([bearing]);
});

test('it is the mean of the last half second, through north too', async () => {
  const rig = await aiming();
  await sense(rig, 1, { hdgMagDeg: 90 });
  await sense(rig, 0.5, (ms) => ({ hdgMagDeg: ms % 100 ? 356 : 4 }));
  rig.services.bearings.take();
  expect(turnDeg(0, taken(rig)[0].bearingDeg)).toBeCloseTo(0);
});

test('it is true if the user reads true and the variation is known', async () => {
  const rig = await aiming();
  rig.services.settings.change({ headingRef: 'true' });
  expect(await take(rig, 5)).toMatchObject({
    bearingDeg: expect.closeTo(5),
    reference: 'magnetic',
  });
  rig.services.settings.change({ variationDeg: -14 });
  expect(await take(rig, 5)).toMatchObject({ bearingDeg: expect.closeTo(351), reference: 'true' });
});

test('a press during a short stall of the sensors is not lost', async () => {
  const rig = await aiming();
  await sense(rig, 1, { hdgMagDeg: 140 });
  rig.clock.advance(800);
  rig.services.bearings.take();
  expect(taken(rig)).toMatchObject([{ bearingDeg: expect.closeTo(140) }]);
});

test('with a stale fix it is saved without a position', async () => {
  const rig = await aiming();
  await rig.sail(2);
  await rig.wait(6);
  expect(await take(rig, 30)).toMatchObject({ lat: null, lon: null });
});

test.each([
  ['no compass', (rig) => sense(rig, 1, { compass: false })],
  ['silent sensors', (rig) => rig.wait(2)],
])('with %s there is no sight, and taking one says so', async (_, fail) => {
  const rig = await aiming();
  await sense(rig, 1);
  await fail(rig);
  rig.services.bearings.take();
  expect(rig.state('bearings')).toEqual({ sight: null, taken: [] });
  expect(rig.notices()).toEqual([expect.stringContaining('No compass reading')]);
});

test.each([
  [1, 'steady'],
  [4, 'wavering'],
  [9, 'swinging'],
])('a hand that shakes by %d° is %s', async (shakeDeg, steadiness) => {
  const rig = await aiming();
  await sense(rig, 2, (ms) => ({ hdgMagDeg: ms % 100 ? shakeDeg : -shakeDeg }));
  expect(rig.state('bearings').sight.steadiness).toBe(steadiness);
  rig.release();
  expect(rig.state('bearings').sight).toBeNull();
  expect(rig.outputs.motionIntervalMs).toBeNull();
});

test('Undo puts a bearing back in its place, once', async () => {
  const rig = await aiming();
  const [first, second, third] = [await take(rig, 10), await take(rig, 20), await take(rig, 30)];
  rig.services.bearings.remove(second.id);
  expect(taken(rig)).toEqual([third, first]);
  const fourth = await take(rig, 40);
  undoOf(rig)();
  undoOf(rig)();
  expect(taken(rig)).toEqual([fourth, third, second, first]);
});

test('a full list refuses a new bearing aloud and drops none', async () => {
  const rig = await aiming();
  const one = await take(rig, 10);
  const full = Array.from({ length: MAX_BEARINGS }, (_, i) => ({ ...one, id: `${i}` }));
  rig.app.stores.bearings.setState({ taken: full });
  await take(rig, 20);
  expect(taken(rig)).toBe(full);
  expect(rig.notices()).toEqual([expect.stringContaining('holds 2000 bearings')]);

  rig.services.bearings.removeAll();
  expect(taken(rig)).toEqual([]);
  undoOf(rig)();
  expect(taken(rig)).toEqual(full);
});

test('on a full disk the bearing stays in the list, and is saved once there is room', async () => {
  const rig = await aiming({ conditions: { diskFull: true } });
  const bearing = await take(rig, 77);
  await settle();
  expect(rig.notices()).toEqual([expect.stringContaining('Could not save')]);
  await rig.set({ diskFull: false });
  await rig.wait(10);
  await rig.restart();
  expect(taken(rig)).toEqual([bearing]);
});

test('the list opens as the first release stored it', async () => {
  const bearings = readFileSync('test/fixtures/stored/v1/records/bearings.json', 'utf8');
  expect(taken(await startRig({ records: { bearings } }))).toMatchObject([
    { reference: 'true', lat: 37.83, lon: -122.44, label: 'Alcatraz light' },
    { reference: 'magnetic', bearingDeg: expect.closeTo(214), lat: null, label: null },
  ]);
});
