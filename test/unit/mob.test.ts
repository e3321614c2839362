import { destination, distanceM } from '../../src/domain/geodesy';
import { followedMob } from '../../src/store/mobStore';
import { BAY, settle, startRig } from '../support/rig';

const followed = (rig) => followedMob(rig.state('mob'));

async function underWay(options) {
  const rig = await startRig(options);
  await rig.sail(3);
  return rig;
}

test('a press stores the position before it returns, vibrates and keeps GPS running', async () => {
  const rig = await underWay();
  rig.services.mob.press();
  expect(followed(rig)).toMatchObject({ ...rig.at, approximate: false, number: 1 });
  expect(rig.state('mob').showing).toBe('screen');
  await settle();
  expect(rig.outputs).toMatchObject({ hapticAlerts: 1, backgroundGps: 'precise' });
  expect(rig.outputs.notifications).toMatchObject([{ kind: 'ongoing', withMob: true }]);

  rig.services.mob.cancel(followed(rig).id);
  await settle();
  expect(rig.outputs).toMatchObject({ backgroundGps: 'off', notifications: [] });
});

test('a second press captures where it was pressed, however long the answer takes', async () => {
  const rig = await underWay();
  rig.services.mob.press();
  const first = followed(rig);
  await rig.sail(10);
  const pressedAt = rig.at;
  rig.services.mob.press();
  await rig.sail(20);
  rig.services.mob.press();
  expect(followed(rig)).toBe(first);

  rig.services.mob.addOffered();
  expect(followed(rig)).toMatchObject({ ...pressedAt, number: 2 });
  rig.services.mob.followPoint(first.id);
  expect(followed(rig)).toBe(first);
  rig.services.mob.cancel(first.id);
  expect(followed(rig).number).toBe(2);
  expect(rig.state('mob').showing).toBe('screen');
});

test('a newly added point is followed, whichever was selected before', async () => {
  const rig = await underWay();
  rig.services.mob.press();
  rig.services.mob.followPoint(followed(rig).id);
  rig.services.mob.press();
  rig.services.mob.addOffered();
  expect(followed(rig).number).toBe(2);
});

test('a declined second press adds no point', async () => {
  const rig = await underWay();
  rig.services.mob.press();
  rig.services.mob.press();
  rig.services.mob.dropOffered();
  expect(rig.state('mob')).toMatchObject({ events: [{ number: 1 }], offered: null });
});

test.each([
  { beforeS: 40, afterS: 9, replaced: true },
  { beforeS: 10, afterS: 39, replaced: false },
])(
  'a fix $beforeS s before the press against one $afterS s after',
  async ({ beforeS, afterS, replaced }) => {
    const rig = await underWay();
    const old = rig.at;
    await rig.wait(beforeS);
    rig.services.mob.press();
    expect(followed(rig)).toMatchObject({
      ...old,
      approximate: true,
      fixOffsetMs: -beforeS * 1000,
    });

    await rig.wait(afterS);
    await rig.sail(1);
    const next = rig.at;
    await rig.sail(5);
    expect(followed(rig)).toMatchObject({ ...(replaced ? next : old), approximate: true });
  },
);

test('with no position at all it records the time and takes the first fix', async () => {
  const rig = await startRig();
  const at = new Date(rig.clock.nowMs()).toISOString();
  rig.services.mob.press();
  expect(followed(rig)).toMatchObject({ at, lat: null, lon: null });
  await rig.wait(30);
  await rig.sail(1);
  const first = rig.at;
  await rig.sail(5);
  expect(followed(rig)).toMatchObject({ at, ...first, approximate: true });
});

test('straight after a restart it falls back on the last known position', async () => {
  const rig = await underWay();
  await rig.restart(20);
  rig.services.mob.press();
  expect(followed(rig).approximate).toBe(true);
  expect(distanceM(followed(rig), rig.at)).toBeLessThan(10);
});

test('it opens on a full disk, is saved once there is room, and survives a restart', async () => {
  const rig = await underWay();
  await rig.set({ diskFull: true });
  rig.services.mob.press();
  const point = followed(rig);
  await settle();
  expect(rig.state('mob').showing).toBe('screen');
  expect(rig.notices()).toEqual([expect.stringContaining('Could not save')]);

  await rig.set({ diskFull: false });
  await rig.wait(10);
  await rig.restart();
  expect(followed(rig)).toEqual(point);
  expect(rig.state('mob').showing).toBe('screen');
  expect(rig.outputs.backgroundGps).toBe('precise');
});

test('with location denied it explains and marks nothing', async () => {
  const rig = await startRig({ grants: { location: 'denied' } });
  rig.services.mob.press();
  expect(rig.state('mob')).toMatchObject({ showing: 'refusal', events: [] });
});

test('the refusal closes when location is granted', async () => {
  const rig = await startRig({ grants: { location: 'denied' } });
  rig.services.mob.press();
  await rig.grant({ location: 'granted' });
  expect(rig.state('mob').showing).toBe('nothing');
});

test('a fix from before the phone slept is approximate, with its real age', async () => {
  const rig = await underWay();
  // The monotonic clock stops during deep sleep.
  rig.clock.setWall(rig.clock.nowMs() + 7_200_000);
  rig.services.mob.press();
  expect(followed(rig)).toMatchObject({ approximate: true, fixOffsetMs: -7_200_000 });
});

describe('a coarse network fix', () => {
  const COARSE_FIX = { ...destination(BAY, 0, 900), accM: 1400 };

  async function pressOnCoarseFix() {
    const rig = await startRig();
    rig.fix(COARSE_FIX);
    rig.services.mob.press();
    return rig;
  }

  test('makes the point approximate', async () => {
    const rig = await pressOnCoarseFix();
    expect(followed(rig)).toMatchObject({ ...COARSE_FIX, approximate: true });
  });

  test('is replaced by the first accurate fix', async () => {
    const rig = await pressOnCoarseFix();
    await rig.sail(1);
    const firstAccuratePosition = rig.at;
    await rig.sail(10);
    expect(followed(rig)).toMatchObject({ ...firstAccuratePosition, fixOffsetMs: 1000 });
  });

  test('does not replace an accurate fix from just before the press', async () => {
    const rig = await underWay();
    await rig.wait(40);
    rig.services.mob.press();
    await rig.wait(1);
    rig.fix(COARSE_FIX);
    expect(followed(rig)).toMatchObject(rig.at);
  });
});
