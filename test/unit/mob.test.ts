import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createManualClock } from '../../dev/headless/clock';
import { distanceM } from '../../src/domain/geodesy';
import { followedMob } from '../../src/store/mobStore';
import { BAY, settle, startHarness } from '../support/harness';

const getFollowedPoint = (harness) => followedMob(harness.state('mob'));

async function startUnderWay(options) {
  const harness = await startHarness(options);
  await harness.sail(3);
  return harness;
}

test('a press stores the position before it returns, vibrates and keeps GPS running', async () => {
  const harness = await startUnderWay();
  harness.services.mob.press();
  expect(getFollowedPoint(harness)).toMatchObject({ ...harness.at, approximate: false, number: 1 });
  expect(harness.state('mob').showing).toBe('screen');
  await settle();
  expect(harness.outputs).toMatchObject({ hapticAlerts: 1, backgroundGps: 'precise' });
  expect(harness.outputs.notifications).toMatchObject([{ kind: 'ongoing', withMob: true }]);

  harness.services.mob.cancel(getFollowedPoint(harness).id);
  await settle();
  expect(harness.outputs).toMatchObject({ backgroundGps: 'off', notifications: [] });
});

test('a second press captures where it was pressed, however long the answer takes', async () => {
  const harness = await startUnderWay();
  harness.services.mob.press();
  const first = getFollowedPoint(harness);
  await harness.sail(10);
  const pressedAt = harness.at;
  harness.services.mob.press();
  await harness.sail(20);
  expect(getFollowedPoint(harness)).toBe(first);

  harness.services.mob.addOffered();
  expect(getFollowedPoint(harness)).toMatchObject({ ...pressedAt, number: 2 });
  harness.services.mob.followPoint(first.id);
  expect(getFollowedPoint(harness)).toBe(first);
  harness.services.mob.cancel(first.id);
  expect(getFollowedPoint(harness).number).toBe(2);
  expect(harness.state('mob').showing).toBe('screen');
});

test('a newly added point is followed, whichever was selected before', async () => {
  const harness = await startUnderWay();
  harness.services.mob.press();
  harness.services.mob.followPoint(getFollowedPoint(harness).id);
  await harness.sail(5);
  harness.services.mob.press();
  harness.services.mob.addOffered();
  expect(getFollowedPoint(harness).number).toBe(2);
});

test('a declined second press adds no point', async () => {
  const harness = await startUnderWay();
  harness.services.mob.press();
  await harness.sail(5);
  harness.services.mob.press();
  harness.services.mob.dropOffered();
  expect(harness.state('mob')).toMatchObject({ events: [{ number: 1 }], offered: null });
});

test('it opens on a full disk, is saved once there is room, and survives a restart', async () => {
  const harness = await startUnderWay();
  await harness.set({ diskFull: true });
  harness.services.mob.press();
  const point = getFollowedPoint(harness);
  await settle();
  expect(harness.state('mob').showing).toBe('screen');
  expect(harness.notices()).toEqual([expect.stringContaining('Could not save')]);

  await harness.set({ diskFull: false });
  await harness.wait(10);
  await harness.restart();
  expect(getFollowedPoint(harness)).toEqual(point);
  expect(harness.state('mob').showing).toBe('screen');
  expect(harness.outputs.backgroundGps).toBe('precise');
});

test('with location denied it explains and marks nothing', async () => {
  const harness = await startHarness({ grants: { location: 'denied' } });
  harness.services.mob.press();
  expect(harness.state('mob')).toMatchObject({ showing: 'refusal', events: [] });
});

test('a double tap is one point and no offer', async () => {
  const harness = await startUnderWay();
  harness.services.mob.press();
  harness.clock.advance(400);
  harness.services.mob.press();
  expect(harness.state('mob')).toMatchObject({ events: [{ number: 1 }], offered: null });
});

test('a later press replaces an unanswered offer with its own time and position', async () => {
  const harness = await startUnderWay();
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await harness.sail(60);
    harness.services.mob.press();
  }
  const at = new Date(harness.clock.nowMs()).toISOString();
  expect(harness.state('mob').offered).toMatchObject({ ...harness.at, at, number: 2 });
});

describe('a press before location is allowed', () => {
  async function pressWithoutLocation() {
    const harness = await startHarness({ grants: { location: 'unasked' } });
    harness.services.mob.press();
    return harness;
  }

  test('becomes a point with the time and position of the press', async () => {
    const harness = await pressWithoutLocation();
    const at = new Date(harness.clock.nowMs()).toISOString();
    await harness.sail(15);
    await harness.services.permissions.remedy('location');
    expect(harness.state('mob')).toMatchObject({ showing: 'screen', events: [{ at, lat: null }] });
    await harness.sail(5);
    expect(distanceM(getFollowedPoint(harness), BAY)).toBeLessThan(1);
  });

  test.each([
    ['the refusal was closed', (harness) => harness.services.mob.hide()],
    ['over ten minutes have passed', (harness) => harness.sleep(601)],
  ])('marks nothing once %s', async (_, abandonPress) => {
    const harness = await pressWithoutLocation();
    await abandonPress(harness);
    await harness.grant({ location: 'granted' });
    expect(harness.state('mob')).toMatchObject({ showing: 'nothing', events: [] });
  });
});

describe('numbering', () => {
  function pressAndCancel(harness) {
    harness.services.mob.press();
    const { id, number } = getFollowedPoint(harness);
    harness.services.mob.cancel(id);
    return number;
  }

  test('starts again with each emergency while no track is recorded', async () => {
    const harness = await startUnderWay();
    expect([pressAndCancel(harness), pressAndCancel(harness)]).toEqual([1, 1]);
  });

  test('continues through a track, across a restart', async () => {
    const harness = await startUnderWay();
    harness.services.tracks.startRecording();
    await harness.sail(10);
    expect([pressAndCancel(harness), pressAndCancel(harness)]).toEqual([1, 2]);
    await harness.restart();
    expect(pressAndCancel(harness)).toBe(3);
  });
});

describe('the sound', () => {
  test.each([
    [1, 'mob'],
    [300, null],
  ])(
    '%d s after a press in the background, on opening the app, is %s',
    async (delayS, expected) => {
      const harness = await startHarness();
      await harness.set({ foreground: false });
      harness.services.mob.press();
      await harness.wait(delayS);
      await harness.set({ foreground: true });
      await harness.wait(2);
      expect(harness.outputs.sound).toBe(expected);
    },
  );

  test('plays at each press and ends within 3 s', async () => {
    const harness = await startUnderWay();
    for (let pressCount = 0; pressCount < 2; pressCount += 1) {
      harness.services.mob.press();
      await settle();
      expect(harness.outputs.sound).toBe('mob');
      await harness.wait(3);
      expect(harness.outputs.sound).toBeNull();
    }
  });

  test('ends without a timer when the screen goes off', async () => {
    const harness = await startUnderWay();
    harness.services.mob.press();
    await harness.set({ foreground: false });
    expect(harness.outputs).toMatchObject({ sound: null, vibrating: false });
  });

  test('gives way to a ringing siren within 3 s', async () => {
    const harness = await startUnderWay();
    harness.services.anchor.placeAnchor(BAY);
    harness.services.anchor.arm();
    await harness.sail(40);
    await harness.set({ foreground: false });
    harness.services.mob.press();
    await settle();
    expect(harness.outputs.sound).toBe('mob');
    await harness.wait(3);
    expect(harness.outputs.sound).toBe('dragging');
  });
});

describe('a dimmer left at 5%', () => {
  async function pressWithDimmer(isoTime) {
    const harness = await startUnderWay({ clock: createManualClock(Date.parse(isoTime)) });
    harness.services.settings.change({ brightness: 0.05 });
    harness.services.mob.press();
    return harness;
  }
  const NOON = '2026-06-20T20:00:00Z';

  test.each([
    ['noon', 1, NOON],
    ['dusk', 0.3, '2026-06-21T04:00:00Z'],
    ['midnight', 0.05, '2026-06-21T08:00:00Z'],
  ])('is set by MOB at %s to %d', async (_, expectedLevel, isoTime) => {
    expect((await pressWithDimmer(isoTime)).outputs.brightness).toBe(expectedLevel);
  });

  test('applies again when the emergency ends', async () => {
    const harness = await pressWithDimmer(NOON);
    harness.services.mob.hide();
    expect(harness.outputs.brightness).toBe(1);
    harness.services.mob.cancel(getFollowedPoint(harness).id);
    expect(harness.outputs.brightness).toBe(0.05);
  });

  test('can be moved during the emergency', async () => {
    const harness = await pressWithDimmer(NOON);
    harness.services.settings.change({ brightness: 0.6 });
    expect(harness.outputs.brightness).toBe(0.6);
  });
});

describe('stored records', () => {
  const readRecord = (release, key) =>
    readFileSync(join(__dirname, `../fixtures/stored/${release}/records/${key}.json`), 'utf8');

  test('a version 1 point gets an error from the age of its fix', async () => {
    const harness = await startHarness({ records: { mob: readRecord('v1', 'mob') } });
    expect(harness.state('mob').events.map(({ errorM }) => errorM)).toEqual([7, 7, 72]);
  });

  test.each(['mob', 'position'])('the %s record of release 1.1 loads in full', async (key) => {
    const text = readRecord('v1.1', key);
    const clock = createManualClock(Date.parse('2026-06-20T18:01:00Z'));
    const harness = await startHarness({ clock, records: { [key]: text } });
    expect(harness.state(key)).toMatchObject(JSON.parse(text).data);
  });
});
