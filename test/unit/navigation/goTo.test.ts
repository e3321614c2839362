import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FIVE_MPS_KN, offsetPosition, startUnderWay } from '../../support/navigation';

async function startGoingTo(eastM, northM) {
  const harness = await startUnderWay();
  harness.services.navigation.goTo({ ...offsetPosition(eastM, northM), name: 'Buoy' });
  return harness;
}

function recordSounds(harness) {
  const sounds = [];
  harness.fakeDevice.outputs.subscribe(({ sound }, previous) => {
    if (sound && sound !== previous.sound) sounds.push(sound);
  });
  return sounds;
}

test.each([
  [30, 100, 'port'],
  [330, -100, 'starboard'],
  [0, 0, 'onTrack'],
])('200 m on %d° from a northward leg gives XTE %d m and "%s"', async (cogDeg, xteM, steer) => {
  const harness = await startGoingTo(0, 2000);
  await harness.sailM(200, cogDeg);
  expect(harness.getGuidance()).toMatchObject({ xteM: expect.closeTo(xteM, 0), steer });
});

test('no side is advised while the boat heads away', async () => {
  const harness = await startGoingTo(0, 2000);
  await harness.sailM(200, 150);
  expect(harness.getGuidance()).toMatchObject({ xteM: expect.closeTo(100, 0), steer: null });
});

test('a stale fix gives no figures', async () => {
  const harness = await startGoingTo(0, 2000);
  await harness.sailM(200, 0);
  await harness.wait(6);
  expect(new Set(Object.values(harness.getGuidance()))).toEqual(new Set([null]));
});

test('a coarse fix gives a distance, but no XTE or ETA', async () => {
  const harness = await startGoingTo(0, 2000);
  await harness.sailM(200, 0);
  await harness.sail(20, { sogKn: FIVE_MPS_KN, cogDeg: 0, accM: 80 });
  expect(harness.getGuidance()).toMatchObject({
    distanceM: expect.closeTo(1700, 0),
    xteM: null,
    timeToGoS: null,
  });
});

describe('the time to go', () => {
  test('is the distance over the closing speed', async () => {
    const harness = await startGoingTo(0, 2000);
    await harness.sailM(200, 0);
    expect(harness.getGuidance().timeToGoS).toBeCloseTo(360, 0);
  });

  test('varies by under 35% over tacks whose own speeds made good differ fivefold', async () => {
    const harness = await startGoingTo(0, 100_000);
    const estimatesS = [];
    for (let tack = 0; tack < 10; tack += 1) {
      await harness.sailM(300, tack % 2 === 0 ? 350 : 80);
      if (tack >= 5) estimatesS.push(harness.getGuidance().timeToGoS);
    }
    expect(Math.max(...estimatesS) / Math.min(...estimatesS)).toBeLessThan(1.35);
  });

  test.each([
    ['turning away', { cogDeg: 180 }],
    ['stopping', { sogKn: 0 }],
  ])('is unknown within a minute of %s', async (_, motion) => {
    const harness = await startGoingTo(0, 5000);
    await harness.sailM(1500, 0);
    await harness.sail(60, motion);
    expect(harness.getGuidance().timeToGoS).toBeNull();
  });
});

describe('arrival', () => {
  test('chimes once with the screen off, and ends background GPS', async () => {
    const harness = await startGoingTo(0, 200);
    const sounds = recordSounds(harness);
    await harness.wait(1);
    await harness.set({ foreground: false });
    await harness.sailM(300, 0);
    await harness.sailM(200, 180);
    expect(sounds).toEqual(['arrival']);
    expect(harness.outputs).toMatchObject({ sound: null, backgroundGps: 'off' });
    expect(harness.notices()).toEqual(['Arrived: Buoy']);
  });

  test('happens after a restart', async () => {
    const harness = await startGoingTo(0, 200);
    await harness.restart();
    await harness.sailM(160, 0);
    expect(harness.notices()).toEqual(['Arrived: Buoy']);
  });

  test('does not chime again after a restart', async () => {
    const harness = await startGoingTo(0, 200);
    await harness.sailM(180, 0);
    await harness.restart();
    const sounds = recordSounds(harness);
    await harness.sailM(40, 0);
    expect(sounds).toEqual([]);
  });

  test.each([
    ['a jump', 1000, {}],
    ['a wild fix too near to be a jump', 74, {}],
    ['a coarse fix', 74, { accM: 80 }],
  ])('is not caused by %s', async (_, eastM, fields) => {
    const harness = await startGoingTo(eastM, 0);
    await harness.sail(10, { sogKn: 0 });
    await harness.wait(10);
    harness.fix({ ...offsetPosition(eastM, 0), ...fields });
    await harness.sail(10, { sogKn: 0 });
    expect(harness.arrivals).toEqual([]);
  });

  test('is dismissed once the boat has sailed on', async () => {
    const harness = await startGoingTo(0, 100);
    await harness.sailM(610, 0);
    expect(harness.getActiveRoute()).toBeNull();
  });

  test('does not happen during a MOB', async () => {
    const harness = await startGoingTo(0, 100);
    harness.services.mob.press();
    await harness.sailM(100, 0);
    expect(harness.arrivals).toEqual([]);
  });

  test('does not interrupt the anchor alarm', async () => {
    const harness = await startGoingTo(0, 200);
    harness.services.anchor.placeAnchor(harness.at);
    harness.services.anchor.arm();
    const sounds = recordSounds(harness);
    await harness.sailM(200, 0);
    expect(harness.arrivals).toEqual(['Buoy']);
    expect(sounds).toEqual(['dragging']);
  });
});

test('Undo resumes a stopped navigation', async () => {
  const harness = await startGoingTo(0, 2000);
  const expected = harness.getActiveRoute();
  harness.services.navigation.stopNavigation();
  harness.state('notice').waiting.at(-1).action.run();
  expect(harness.getActiveRoute()).toEqual(expected);
});

test('moving the waypoint that is the destination moves the target', async () => {
  const harness = await startUnderWay();
  const { waypoints, navigation } = harness.services;
  const waypoint = await waypoints.addItem({ name: 'Buoy', ...offsetPosition(0, 500) });
  navigation.goTo(waypoint);
  waypoints.updateItem(waypoint.id, offsetPosition(800, 0));
  expect(harness.getGuidance().distanceM).toBeCloseTo(800, 0);
});

test('the version 1 file loads in full', async () => {
  const path = 'navigation/active.json';
  const text = readFileSync(join(__dirname, '../../fixtures/stored/v1.1/files', path), 'utf8');
  const harness = await startUnderWay();
  await harness.adapters.files.write(path, text);
  await harness.restart();
  expect(harness.state('navigation')).toMatchObject(JSON.parse(text).data);
});
