import { readFileSync } from 'node:fs';

import { destination, distanceM } from '../../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../../support/harness';
import { anchored } from './anchored';

const HOUR_MS = 3_600_000;
const shiftClock = ({ clock }, offsetMs) => clock.setWall(clock.nowMs() + offsetMs);

/** Seconds until the siren sounds. */
async function countSecondsToRing(harness, passSecond = () => harness.wait(1)) {
  let seconds = 0;
  for (; harness.outputs.sound === null && seconds < 300; seconds += 1) await passSecond();
  return seconds;
}

test('30 m from a 20 m circle it rings at the third fix, with the screen off', async () => {
  const harness = await anchored();
  await harness.set({ foreground: false });
  expect(harness.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  expect(await countSecondsToRing(harness, () => harness.lie(30, 1))).toBe(3);
});

describe('setting up', () => {
  test('the anchor is dropped only on a live fix, in a 40 m circle at first', async () => {
    const harness = await startHarness();
    harness.fix();
    await harness.wait(6);
    expect(harness.services.anchor.dropAnchor()).toBe(false);
    harness.fix();
    expect(harness.services.anchor.dropAnchor()).toBe(true);
    expect(harness.state('anchor').watch).toMatchObject({ ...BAY, radiusM: 40, state: 'idle' });
  });

  test.each([9, 9.9, 501, NaN])(
    'a radius of %s is refused and the old one stays',
    async (radiusM) => {
      const harness = await anchored();
      expect(() => harness.services.anchor.setRadius(radiusM)).toThrow();
      expect(harness.watch().radiusM).toBe(20);
    },
  );

  test('the next anchor starts with the last radius, after a restart too', async () => {
    const harness = await anchored({ radiusM: 65 });
    const first = harness.watch();
    harness.services.anchor.disarm();
    await harness.restart();
    await harness.lie(0, 1);
    harness.services.anchor.dropAnchor();
    expect(harness.watch().radiusM).toBe(65);
    expect(harness.watch().id).not.toBe(first.id);
  });

  test('anchor and radius can be changed while armed, and the count starts again', async () => {
    const harness = await anchored();
    const { id, armedAt } = harness.watch();
    await harness.lie(22, 2);
    harness.services.anchor.setRadius(30);
    await harness.lie(32, 2);
    harness.services.anchor.placeAnchor(destination(BAY, 225, 10));
    expect(harness.watch()).toMatchObject({ id, armedAt, state: 'armed', maxDistM: 0 });
    expect(await countSecondsToRing(harness, () => harness.lie(22, 1))).toBe(3);
  });

  test('removing the anchor, changing role and arming again leave a watch running', async () => {
    const harness = await anchored();
    await harness.lie(30, 3);
    harness.services.anchor.weighAnchor();
    harness.services.anchor.setRole('watcher');
    harness.services.anchor.arm();
    expect(harness.state('anchor')).toMatchObject({ role: 'boat', watch: { state: 'alarm' } });
  });

  test('disarming ends every sound and background task', async () => {
    const harness = await anchored();
    await harness.lie(30, 3);
    harness.services.anchor.disarm();
    await harness.wait(200);
    expect(harness.watch()).toMatchObject({ state: 'idle', cause: null, armedAt: null });
    expect(harness.outputs).toMatchObject({ sound: null, keptAlive: false, notifications: [] });
  });

  test('the greatest distance and the trail leave out spikes and coarse fixes', async () => {
    const harness = await anchored();
    await harness.lie(12, 6);
    await harness.lie(800, 1);
    await harness.lie(30, 6, { accM: 65 });
    await harness.lie(7, 6);
    expect(harness.watch().maxDistM).toBe(12);
    const { trail } = harness.state('anchor');
    expect(trail.map((point) => Math.round(distanceM(BAY, point)))).toEqual([0, 12, 7]);
  });
});

describe('over a restart', () => {
  test('the role is kept', async () => {
    const harness = await startHarness();
    harness.services.anchor.setRole('watcher');
    await harness.restart();
    expect(harness.state('anchor').role).toBe('watcher');
  });

  test('three fixes outside ring although each came to a new process, and it rings on', async () => {
    const harness = await anchored();
    const oneFixALife = () => harness.lie(30, 1).then(() => harness.restart());
    expect(await countSecondsToRing(harness, oneFixALife)).toBe(3);
    expect(harness.state('alarm').activeAlerts).toMatchObject([{ distM: expect.closeTo(30) }]);
  });

  test('fixes postpone the no-fix deadline although each process lives only 5 s', async () => {
    const harness = await anchored();
    for (let restartCount = 0; restartCount < 30; restartCount += 1) {
      await harness.lie(5, 5);
      await harness.restart();
    }
    expect(harness.watch().state).toBe('armed');
  });

  test('three fixes inside re-arm an acknowledged watch across processes', async () => {
    const harness = await anchored();
    await harness.lie(30, 3);
    await harness.acknowledge();
    for (let fixCount = 0; fixCount < 3; fixCount += 1) {
      await harness.lie(5, 1);
      await harness.restart();
    }
    expect(harness.watch().state).toBe('armed');
  });

  test('the no-fix deadline runs on while the app is down', async () => {
    const harness = await anchored();
    await harness.lie(5, 20);
    await harness.wait(20);
    await harness.restart(25);
    expect(await countSecondsToRing(harness)).toBe(15);
  });

  test('a short restart of a quiet watch wakes nobody; a long one rings at once', async () => {
    const harness = await anchored();
    await harness.lie(5, 104);
    await harness.restart(40);
    await harness.lie(5, 100);
    expect(harness.watch().state).toBe('armed');
    await harness.restart(60);
    expect(harness.outputs.sound).toBe('no-fix');
  });

  test.each([
    ['runs on', 0, 90],
    ['is at most 2 minutes if the clock went back meanwhile', -HOUR_MS, 120],
  ])('the quiet after acknowledging %s', async (_, shiftMs, seconds) => {
    const harness = await anchored();
    await harness.lie(30, 3);
    await harness.acknowledge();
    await harness.lie(30, 20);
    shiftClock(harness, shiftMs);
    await harness.restart(10);
    expect(await countSecondsToRing(harness, () => harness.lie(30, 1))).toBe(seconds);
  });

  test('a version 1 record opens, and its watch carries on', async () => {
    const anchor = readFileSync('test/fixtures/stored/v1/records/anchor.json', 'utf8');
    const harness = await startHarness({ records: { anchor } });
    expect(harness.state('anchor')).toMatchObject({
      watch: { ...BAY, radiusM: 55, state: 'acknowledged', cause: 'dragging', maxDistM: 61 },
      tackle: { rodeM: 30, depthM: 6, boatLengthM: 11 },
    });
    expect(await countSecondsToRing(harness)).toBe(45);
  });
});

test.each([HOUR_MS, -HOUR_MS])(
  'a clock change of %s ms does not ring while fixes arrive',
  async (shiftMs) => {
    const harness = await anchored();
    await harness.lie(5, 10);
    shiftClock(harness, shiftMs);
    await harness.lie(5, 100);
    expect(harness.watch().state).toBe('armed');
    expect(harness.titles('alarm')).toEqual([]);
  },
);

test.each([
  [-HOUR_MS, 39],
  [HOUR_MS, 5],
])(
  'a clock change of %s ms in a GPS gap leaves %s s, across a restart',
  async (shiftMs, expectedS) => {
    const harness = await anchored();
    await harness.lie(5, 10);
    await harness.wait(20);
    shiftClock(harness, shiftMs);
    await harness.wait(1);
    await harness.restart();
    expect(await countSecondsToRing(harness)).toBe(expectedS);
  },
);

test('a quiet watch writes its record four times a minute, not on each fix', async () => {
  const harness = await anchored();
  await harness.lie(5, 3);
  const set = jest.spyOn(harness.adapters.storage, 'set');
  await harness.lie(5, 300);
  await settle();
  expect(set.mock.calls.filter(([key]) => key === 'anchor')).toHaveLength(20);
});
