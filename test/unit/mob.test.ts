import { destination, distanceM } from '../../src/domain/geodesy';
import { followedMob } from '../../src/store/mobStore';
import { BAY, settle, startHarness } from '../support/harness';

const followed = (harness) => followedMob(harness.state('mob'));

async function underWay(options) {
  const harness = await startHarness(options);
  await harness.sail(3);
  return harness;
}

test('a press stores the position before it returns, vibrates and keeps GPS running', async () => {
  const harness = await underWay();
  harness.services.mob.press();
  expect(followed(harness)).toMatchObject({ ...harness.at, approximate: false, number: 1 });
  expect(harness.state('mob').showing).toBe('screen');
  await settle();
  expect(harness.outputs).toMatchObject({ hapticAlerts: 1, backgroundGps: 'precise' });
  expect(harness.outputs.notifications).toMatchObject([{ kind: 'ongoing', withMob: true }]);

  harness.services.mob.cancel(followed(harness).id);
  await settle();
  expect(harness.outputs).toMatchObject({ backgroundGps: 'off', notifications: [] });
});

test('a second press captures where it was pressed, however long the answer takes', async () => {
  const harness = await underWay();
  harness.services.mob.press();
  const first = followed(harness);
  await harness.sail(10);
  const pressedAt = harness.at;
  harness.services.mob.press();
  await harness.sail(20);
  harness.services.mob.press();
  expect(followed(harness)).toBe(first);

  harness.services.mob.addOffered();
  expect(followed(harness)).toMatchObject({ ...pressedAt, number: 2 });
  harness.services.mob.followPoint(first.id);
  expect(followed(harness)).toBe(first);
  harness.services.mob.cancel(first.id);
  expect(followed(harness).number).toBe(2);
  expect(harness.state('mob').showing).toBe('screen');
});

test('a newly added point is followed, whichever was selected before', async () => {
  const harness = await underWay();
  harness.services.mob.press();
  harness.services.mob.followPoint(followed(harness).id);
  harness.services.mob.press();
  harness.services.mob.addOffered();
  expect(followed(harness).number).toBe(2);
});

test('a declined second press adds no point', async () => {
  const harness = await underWay();
  harness.services.mob.press();
  harness.services.mob.press();
  harness.services.mob.dropOffered();
  expect(harness.state('mob')).toMatchObject({ events: [{ number: 1 }], offered: null });
});

test.each([
  { beforeS: 40, afterS: 9, replaced: true },
  { beforeS: 10, afterS: 39, replaced: false },
])(
  'a fix $beforeS s before the press against one $afterS s after',
  async ({ beforeS, afterS, replaced }) => {
    const harness = await underWay();
    const old = harness.at;
    await harness.wait(beforeS);
    harness.services.mob.press();
    expect(followed(harness)).toMatchObject({
      ...old,
      approximate: true,
      fixOffsetMs: -beforeS * 1000,
    });

    await harness.wait(afterS);
    await harness.sail(1);
    const next = harness.at;
    await harness.sail(5);
    expect(followed(harness)).toMatchObject({ ...(replaced ? next : old), approximate: true });
  },
);

test('with no position at all it records the time and takes the first fix', async () => {
  const harness = await startHarness();
  const at = new Date(harness.clock.nowMs()).toISOString();
  harness.services.mob.press();
  expect(followed(harness)).toMatchObject({ at, lat: null, lon: null });
  await harness.wait(30);
  await harness.sail(1);
  const first = harness.at;
  await harness.sail(5);
  expect(followed(harness)).toMatchObject({ at, ...first, approximate: true });
});

test('straight after a restart it falls back on the last known position', async () => {
  const harness = await underWay();
  await harness.restart(20);
  harness.services.mob.press();
  expect(followed(harness).approximate).toBe(true);
  expect(distanceM(followed(harness), harness.at)).toBeLessThan(10);
});

test('it opens on a full disk, is saved once there is room, and survives a restart', async () => {
  const harness = await underWay();
  await harness.set({ diskFull: true });
  harness.services.mob.press();
  const point = followed(harness);
  await settle();
  expect(harness.state('mob').showing).toBe('screen');
  expect(harness.notices()).toEqual([expect.stringContaining('Could not save')]);

  await harness.set({ diskFull: false });
  await harness.wait(10);
  await harness.restart();
  expect(followed(harness)).toEqual(point);
  expect(harness.state('mob').showing).toBe('screen');
  expect(harness.outputs.backgroundGps).toBe('precise');
});

test('with location denied it explains and marks nothing', async () => {
  const harness = await startHarness({ grants: { location: 'denied' } });
  harness.services.mob.press();
  expect(harness.state('mob')).toMatchObject({ showing: 'refusal', events: [] });
});

test('the refusal closes when location is granted', async () => {
  const harness = await startHarness({ grants: { location: 'denied' } });
  harness.services.mob.press();
  await harness.grant({ location: 'granted' });
  expect(harness.state('mob').showing).toBe('nothing');
});

test('a fix from before the phone slept is approximate, with its real age', async () => {
  const harness = await underWay();
  // The monotonic clock stops during deep sleep.
  harness.clock.setWall(harness.clock.nowMs() + 7_200_000);
  harness.services.mob.press();
  expect(followed(harness)).toMatchObject({ approximate: true, fixOffsetMs: -7_200_000 });
});

describe('a coarse network fix', () => {
  const COARSE_FIX = { ...destination(BAY, 0, 900), accM: 1400 };

  async function pressOnCoarseFix() {
    const harness = await startHarness();
    harness.fix(COARSE_FIX);
    harness.services.mob.press();
    return harness;
  }

  test('makes the point approximate', async () => {
    const harness = await pressOnCoarseFix();
    expect(followed(harness)).toMatchObject({ ...COARSE_FIX, approximate: true });
  });

  test('is replaced by the first accurate fix', async () => {
    const harness = await pressOnCoarseFix();
    await harness.sail(1);
    const firstAccuratePosition = harness.at;
    await harness.sail(10);
    expect(followed(harness)).toMatchObject({ ...firstAccuratePosition, fixOffsetMs: 1000 });
  });

  test('does not replace an accurate fix from just before the press', async () => {
    const harness = await underWay();
    await harness.wait(40);
    harness.services.mob.press();
    await harness.wait(1);
    harness.fix(COARSE_FIX);
    expect(followed(harness)).toMatchObject(harness.at);
  });
});
