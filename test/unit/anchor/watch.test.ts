import { readFileSync } from 'node:fs';

import { destination } from '../../../src/domain/geodesy';
import { BAY, settle, startRig } from '../../support/rig';
import { anchored } from './anchored';

const HOUR_MS = 3_600_000;
const shiftClock = ({ clock }, byMs) => clock.setWall(clock.nowMs() + byMs);

/** Seconds until the siren sounds. */
async function secondsToRing(rig, passSecond = () => rig.wait(1)) {
  let seconds = 0;
  for (; rig.outputs.sound === null && seconds < 300; seconds += 1) await passSecond();
  return seconds;
}

test('30 m from a 20 m circle it rings at the third fix, with the screen off', async () => {
  const rig = await anchored();
  await rig.set({ foreground: false });
  expect(rig.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  expect(await secondsToRing(rig, () => rig.lie(30, 1))).toBe(3);
});

describe('setting up', () => {
  test('the anchor is dropped only on a live fix, in a 40 m circle at first', async () => {
    const rig = await startRig();
    rig.fix();
    await rig.wait(6);
    expect(rig.services.anchor.dropAnchor()).toBe(false);
    rig.fix();
    expect(rig.services.anchor.dropAnchor()).toBe(true);
    expect(rig.state('anchor').watch).toMatchObject({ ...BAY, radiusM: 40, state: 'idle' });
  });

  test.each([9, 501, 40.5, NaN])('a radius of %s is refused and the old one stays', async (bad) => {
    const rig = await anchored();
    expect(() => rig.services.anchor.setRadius(bad)).toThrow();
    expect(rig.watch().radiusM).toBe(20);
  });

  test('the next anchor starts with the last radius, after a restart too', async () => {
    const rig = await anchored({ radiusM: 65 });
    const first = rig.watch();
    rig.services.anchor.disarm();
    await rig.restart();
    await rig.lie(0, 1);
    rig.services.anchor.dropAnchor();
    expect(rig.watch().radiusM).toBe(65);
    expect(rig.watch().id).not.toBe(first.id);
  });

  test('anchor and radius can be changed while armed, and the count starts again', async () => {
    const rig = await anchored();
    const { id, armedAt } = rig.watch();
    await rig.lie(22, 2);
    rig.services.anchor.setRadius(30);
    await rig.lie(32, 2);
    rig.services.anchor.placeAnchor(destination(BAY, 225, 10));
    expect(rig.watch()).toMatchObject({ id, armedAt, state: 'armed', maxDistM: 0 });
    expect(await secondsToRing(rig, () => rig.lie(22, 1))).toBe(3);
  });

  test('only disarming ends it, and that ends every noise and duty', async () => {
    const rig = await anchored();
    await rig.lie(30, 3);
    rig.services.anchor.weighAnchor();
    rig.services.anchor.setRole('watcher');
    rig.services.anchor.arm();
    expect(rig.state('anchor')).toMatchObject({ role: 'boat', watch: { state: 'alarm' } });

    rig.services.anchor.disarm();
    await rig.wait(200);
    expect(rig.watch()).toMatchObject({ state: 'idle', cause: null, armedAt: null });
    expect(rig.outputs).toMatchObject({ sound: null, keptAlive: false, notifications: [] });
  });

  test('the greatest distance and the trail leave out spikes and coarse fixes', async () => {
    const rig = await anchored();
    await rig.lie(12, 6);
    await rig.lie(800, 1);
    await rig.lie(30, 6, { accM: 65 });
    await rig.lie(7, 6);
    expect(rig.watch().maxDistM).toBe(12);
    expect(rig.state('anchor').trail).toHaveLength(2);
  });
});

describe('over a restart', () => {
  test('the role is kept', async () => {
    const rig = await startRig();
    rig.services.anchor.setRole('watcher');
    await rig.restart();
    expect(rig.state('anchor').role).toBe('watcher');
  });

  test('three fixes outside ring although each came to a new process, and it rings on', async () => {
    const rig = await anchored();
    const oneFixALife = () => rig.lie(30, 1).then(() => rig.restart());
    expect(await secondsToRing(rig, oneFixALife)).toBe(3);
    expect(rig.state('alarm').ringing).toMatchObject([{ distM: expect.closeTo(30) }]);
  });

  test('fixes postpone the no-fix deadline although each process lives only 5 s', async () => {
    const rig = await anchored();
    for (let restartCount = 0; restartCount < 30; restartCount += 1) {
      await rig.lie(5, 5);
      await rig.restart();
    }
    expect(rig.watch().state).toBe('armed');
  });

  test('three fixes inside re-arm an acknowledged watch across processes', async () => {
    const rig = await anchored();
    await rig.lie(30, 3);
    await rig.acknowledge();
    for (let fixCount = 0; fixCount < 3; fixCount += 1) {
      await rig.lie(5, 1);
      await rig.restart();
    }
    expect(rig.watch().state).toBe('armed');
  });

  test('the no-fix deadline runs on while the app is down', async () => {
    const rig = await anchored();
    await rig.lie(5, 20);
    await rig.wait(20);
    await rig.restart(25);
    expect(await secondsToRing(rig)).toBe(15);
  });

  test('a short restart of a quiet watch wakes nobody; a long one rings at once', async () => {
    const rig = await anchored();
    await rig.lie(5, 104);
    await rig.restart(40);
    await rig.lie(5, 100);
    expect(rig.watch().state).toBe('armed');
    await rig.restart(60);
    expect(rig.outputs.sound).toBe('no-fix');
  });

  test.each([
    ['runs on', 0, 90],
    ['is at most 2 minutes if the clock went back meanwhile', -HOUR_MS, 120],
  ])('the quiet after acknowledging %s', async (_, shiftMs, seconds) => {
    const rig = await anchored();
    await rig.lie(30, 3);
    await rig.acknowledge();
    await rig.lie(30, 20);
    shiftClock(rig, shiftMs);
    await rig.restart(10);
    expect(await secondsToRing(rig, () => rig.lie(30, 1))).toBe(seconds);
  });

  test('a version 1 record opens, and its watch carries on', async () => {
    const anchor = readFileSync('test/fixtures/stored/v1/records/anchor.json', 'utf8');
    const rig = await startRig({ records: { anchor } });
    expect(rig.state('anchor')).toMatchObject({
      watch: { ...BAY, radiusM: 55, state: 'acknowledged', cause: 'dragging', maxDistM: 61 },
      tackle: { rodeM: 30, depthM: 6, boatLengthM: 11 },
    });
    expect(await secondsToRing(rig)).toBe(45);
  });
});

test.each([HOUR_MS, -HOUR_MS])('moving the clock by %s ms neither rings nor delays', async (ms) => {
  const rig = await anchored();
  await rig.lie(5, 10);
  shiftClock(rig, ms);
  await rig.lie(5, 100);
  await rig.wait(20);
  shiftClock(rig, ms);
  await rig.wait(1);
  await rig.restart();
  expect(await secondsToRing(rig)).toBe(39);
});

test('a quiet watch writes its record four times a minute, not on each fix', async () => {
  const rig = await anchored();
  await rig.lie(5, 3);
  const set = jest.spyOn(rig.adapters.storage, 'set');
  await rig.lie(5, 300);
  await settle();
  expect(set.mock.calls.filter(([key]) => key === 'anchor')).toHaveLength(20);
});
