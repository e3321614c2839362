import { destination, distanceM } from '../../../src/domain/geodesy';
import { M_PER_NM } from '../../../src/domain/units';
import { loggedAverageKn, loggedNm, logsLastTrack } from '../../../src/store/tracksStore';
import { BAY, settle, startRig } from '../../support/rig';
import { startRecording } from '../../support/tracks';

const causes = ({ lines }) => lines.flatMap((line) => line.segment ?? []);

test('each point is in the file as soon as it is accepted, with the screen off too', async () => {
  const rig = await startRecording();
  await rig.sail(6);
  expect(rig.outputs).toMatchObject({
    backgroundGps: 'precise',
    notifications: [{ withMob: true }],
  });
  await rig.set({ foreground: false });
  for (const count of [3, 4, 5]) {
    await rig.sail(5);
    expect((await rig.file()).points).toHaveLength(count);
  }
  expect((await rig.file()).points[0]).toEqual({
    t: '2026-06-20T18:00:01.000Z',
    lat: 37.83,
    lon: -122.4399649,
    sogKn: 6,
    cogDeg: 90,
    hdgDeg: null,
    accM: 4,
  });

  expect(await rig.stop()).toMatchObject({ state: 'done', durationS: 21, movingS: 20 });
  await settle();
  expect(rig.outputs).toMatchObject({ backgroundGps: 'off', notifications: [] });
});

test('a point carries the true heading', async () => {
  const rig = await startRecording();
  rig.services.settings.change({ variationDeg: 13 });
  rig.app.stores.attitude.setState({ hdgMagDeg: 350 });
  rig.fix();
  expect((await rig.file()).points).toMatchObject([{ hdgDeg: 3 }]);
});

test.each([
  [{}, {}, 25],
  [{ trackIntervalS: 1, minMoveM: 1 }, {}, 121],
  [{ trackIntervalS: 30 }, {}, 5],
  [{ minMoveM: 60 }, {}, 7],
  [{}, { accM: 30 }, 25],
  [{}, { accM: null }, 25],
  [{}, { accM: 31 }, 0],
])('two minutes at 6 kn with %j and %j give %i points', async (settings, fix, points) => {
  const rig = await startRecording();
  rig.services.settings.change(settings);
  await rig.sail(121, fix);
  expect((await rig.stop()).points).toBe(points);
});

test('the tiles show zero, then the recording, then the last track', async () => {
  const rig = await startRig();
  const tiles = () =>
    [loggedNm, loggedAverageKn, logsLastTrack].map((of) => of(rig.state('tracks')));
  const figures = [expect.closeTo(0.1, 3), expect.closeTo(6, 2)];
  expect(tiles()).toEqual([0, 0, false]);
  await rig.sail(3);
  rig.services.tracks.startRecording();
  await rig.sail(60);
  expect(tiles()).toEqual([...figures, false]);
  rig.services.tracks.stopRecording();
  await rig.sail(60);
  await rig.restart();
  expect(tiles()).toEqual([...figures, true]);
});

test('Start does nothing without location, or a second time', async () => {
  const rig = await startRecording({ grants: { location: 'denied' } });
  expect(rig.state('tracks').tracks).toEqual([]);
  await rig.grant({ location: 'granted' });
  rig.services.tracks.startRecording();
  rig.services.tracks.startRecording();
  expect(rig.state('tracks').tracks).toHaveLength(1);
});

test('a position that the receiver remembers from yesterday is not the start', async () => {
  const rig = await startRecording();
  rig.fix({ lat: 38, timeMs: rig.clock.nowMs() - 86_400_000 });
  await rig.sail(11);
  expect(await rig.stop()).toMatchObject({ points: 3, segments: 1 });
});

test('a batch of fixes from a deep sleep just after Start is recorded in full', async () => {
  const rig = await startRecording();
  const startMs = rig.clock.nowMs();
  const batch = Array.from({ length: 121 }, (_, second) => ({
    timeMs: startMs + second * 1000,
    ...destination(BAY, 90, 3 * second),
    accM: 4,
    sogKn: 5.8,
    cogDeg: 90,
  }));
  // The monotonic clock stops during deep sleep.
  rig.clock.setWall(startMs + 120_000);
  rig.handset.gps.emit(batch);
  expect(rig.track().points).toBe(25);
});

describe.each([
  ['gap', async (rig) => rig.wait(60)],
  ['restart', async (rig) => rig.restart(10)],
  ['baseline', async () => {}],
  ['baseline', async (rig) => rig.clock.setWall(rig.clock.nowMs() - 3_600_000)],
])('after a %s', (cause, interrupt) => {
  test.each([6, 1])('at %i kn, all is logged up to it and nothing across it', async (sogKn) => {
    const rig = await startRecording();
    await rig.sail(101, { sogKn });
    const lastSeen = rig.at;
    await interrupt(rig);
    rig.at = destination(rig.at, 0, 1000);
    await rig.sail(101, { sogKn });

    const track = await rig.stop();
    const file = await rig.file();
    expect(causes(file)).toEqual(['start', cause]);
    expect(distanceM(file.segments[0].at(-1), lastSeen)).toBeLessThan(0.1);
    expect(distanceM(file.segments[1].at(-1), rig.at)).toBeLessThan(0.1);
    expect(track.distanceNm).toBeCloseTo((sogKn * 200) / 3600, 4);
    expect(track.durationS).toBeGreaterThanOrEqual(200);
    expect((await rig.services.tracks.draw(track.id)).line.settled).toHaveLength(1);
  });
});

test("recording continues after the receiver's clock alone goes back to before Start", async () => {
  const rig = await startRecording();
  await rig.sail(61);
  for (let second = 0; second < 65; second += 1) {
    await rig.sail(1, { timeMs: rig.clock.nowMs() - 3_600_000 });
  }
  expect(await rig.stop()).toMatchObject({ segments: 2, distanceNm: expect.closeTo(0.2, 2) });
});

test.each([
  ['gaps in the fixes', (rig) => rig.wait(65)],
  ['multipath jumps', (rig) => rig.sail(10, { sogKn: 0, ...destination(BAY, 0, 120) })],
])('%s add no points at rest', async (_, interrupt) => {
  const rig = await startRecording();
  for (let cycle = 0; cycle < 5; cycle += 1) {
    await rig.sail(10, { sogKn: 0 });
    await interrupt(rig);
  }
  expect(rig.track().points).toBe(1);
});

test('isolated fixes far apart are all kept, even with no speed from the receiver', async () => {
  const rig = await startRecording();
  for (const distanceEastM of [0, 300, 600, 900]) {
    await rig.wait(100);
    rig.fix({ ...destination(BAY, 90, distanceEastM), sogKn: null });
  }
  expect(rig.track().points).toBe(4);
});

test('a departure after a gap at rest is logged from its first fix', async () => {
  const rig = await startRecording();
  await rig.sail(10, { sogKn: 0 });
  await rig.wait(65);
  await rig.sail(1, { sogKn: 0 });
  await rig.sail(180, { sogKn: 1 });
  expect(await rig.stop()).toMatchObject({ segments: 2, distanceNm: expect.closeTo(0.05, 4) });
});

test('lying still, with fixes but no points, does not break the segment', async () => {
  const rig = await startRecording();
  await rig.sail(31);
  await rig.sail(300, { sogKn: 0 });
  expect(rig.state('tracks').underWay).toBe(false);
  await rig.sail(90);
  expect(rig.state('tracks').underWay).toBe(true);
  expect(await rig.stop()).toMatchObject({ segments: 1, distanceNm: expect.closeTo(0.2, 1) });
});

test('a jump of over 50 kn adds nothing', async () => {
  const rig = await startRecording();
  await rig.sail(30);
  await rig.sail(2, { lat: 37.9 });
  await rig.sail(31);
  const { segments, distanceNm } = await rig.stop();
  expect(segments).toBe(1);
  expect(distanceNm * M_PER_NM).toBeCloseTo(distanceM(BAY, rig.at) - 3.09, 1);
});

describe('a MOB point', () => {
  const pressAndCancel = ({ services: { mob }, state }) => {
    mob.press();
    mob.cancel(state('mob').events[0].id);
  };

  test('stays a waypoint after it is cancelled, and after the next emergency', async () => {
    const rig = await startRecording();
    await rig.sail(10);
    const first = rig.at;
    pressAndCancel(rig);
    await rig.restart();
    await rig.sail(10);
    pressAndCancel(rig);
    expect((await rig.stop()).waypoints).toMatchObject([first, rig.at]);
    expect((await rig.file()).lines.filter((line) => line.mob)).toHaveLength(2);
  });

  test.each([0, 5])('takes a position that comes later, after %i fixes', async (fixes) => {
    const rig = await startRecording();
    await rig.sail(fixes);
    await rig.wait(30);
    rig.services.mob.press();
    await rig.sail(1);
    expect((await rig.stop()).waypoints).toMatchObject([{ ...rig.at, approximate: true }]);
  });

  test('from before Start is no part of the track', async () => {
    const rig = await startRig();
    await rig.sail(5);
    pressAndCancel(rig);
    await rig.sail(5);
    rig.services.tracks.startRecording();
    await rig.restart();
    expect(rig.state('tracks').recording.waypoints).toEqual([]);
  });
});
