import { destination, distanceM } from '../../../src/domain/geodesy';
import { M_PER_NM } from '../../../src/domain/units';
import { selectAverageKn, selectLogNm, isShowingLastTrack } from '../../../src/store/tracksStore';
import { BAY, settle, startHarness } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const causes = ({ lines }) => lines.flatMap((line) => line.segment ?? []);

test('each point is in the file as soon as it is accepted, with the screen off too', async () => {
  const harness = await startRecording();
  await harness.sail(6);
  expect(harness.outputs).toMatchObject({
    backgroundGps: 'precise',
    notifications: [{ withMob: true }],
  });
  await harness.set({ foreground: false });
  for (const count of [3, 4, 5]) {
    await harness.sail(5);
    expect((await harness.file()).points).toHaveLength(count);
  }
  expect((await harness.file()).points[0]).toEqual({
    t: '2026-06-20T18:00:01.000Z',
    lat: 37.83,
    lon: -122.4399649,
    sogKn: 6,
    cogDeg: null,
    hdgDeg: null,
    accM: 4,
    movingS: 0,
    maxKn: 0,
  });

  expect(await harness.stop()).toMatchObject({ state: 'done', durationS: 21, movingS: 20 });
  await settle();
  expect(harness.outputs).toMatchObject({ backgroundGps: 'off', notifications: [] });
});

test.each([
  ['good', 3],
  ['interference', null],
])('with headingQuality=%s a point has hdgDeg=%s', async (headingQuality, hdgDeg) => {
  const harness = await startRecording();
  harness.services.settings.change({ variationDeg: 13 });
  harness.fix({ timeMs: harness.clock.nowMs() - 1000 });
  harness.app.stores.attitude.setState({ hdgMagDeg: 350, headingQuality });
  harness.fix();
  expect((await harness.file()).points).toMatchObject([{ hdgDeg }]);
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
  const harness = await startRecording();
  harness.services.settings.change(settings);
  await harness.sail(121, fix);
  expect((await harness.stop()).points).toBe(points);
});

test('the tiles show zero, then the recording, then the last track', async () => {
  const harness = await startHarness();
  const tiles = () =>
    [selectLogNm, selectAverageKn, isShowingLastTrack].map((of) => of(harness.state('tracks')));
  const figures = [expect.closeTo(0.1, 3), expect.closeTo(6, 2)];
  expect(tiles()).toEqual([0, 0, false]);
  await harness.sail(3);
  harness.services.tracks.startRecording();
  await harness.sail(60);
  expect(tiles()).toEqual([...figures, false]);
  harness.services.tracks.stopRecording();
  await harness.sail(60);
  await harness.restart();
  expect(tiles()).toEqual([...figures, true]);
});

test('Start does nothing without location, or a second time', async () => {
  const harness = await startRecording({ grants: { location: 'denied' } });
  expect(harness.state('tracks').tracks).toEqual([]);
  await harness.grant({ location: 'granted' });
  harness.services.tracks.startRecording();
  harness.services.tracks.startRecording();
  expect(harness.state('tracks').tracks).toHaveLength(1);
});

test('a position that the receiver remembers from yesterday is not the start', async () => {
  const harness = await startRecording();
  harness.fix({ lat: 38, timeMs: harness.clock.nowMs() - 86_400_000 });
  await harness.sail(11);
  expect(await harness.stop()).toMatchObject({ points: 3, segments: 1 });
});

test('a batch of fixes from a deep sleep just after Start is recorded in full', async () => {
  const harness = await startRecording();
  const startMs = harness.clock.nowMs();
  const batch = Array.from({ length: 121 }, (_, second) => ({
    timeMs: startMs + second * 1000,
    ...destination(BAY, 90, 3 * second),
    accM: 4,
    sogKn: 5.8,
    cogDeg: 90,
  }));
  // The monotonic clock stops during deep sleep.
  harness.clock.setWall(startMs + 120_000);
  harness.fakeDevice.gps.emit(batch);
  expect(harness.track().points).toBe(25);
});

describe.each([
  ['gap', (harness) => harness.wait(60)],
  ['restart', (harness) => harness.restart(10)],
  ['baseline', () => {}],
])('after a %s', (cause, interrupt) => {
  test.each([6, 1])('at %i kn, an implausible distance across it is not logged', async (sogKn) => {
    const harness = await startRecording();
    await harness.sail(101, { sogKn });
    await interrupt(harness);
    harness.at = destination(harness.at, 0, 1000);
    await harness.sail(101, { sogKn });

    const track = await harness.stop();
    expect(causes(await harness.file())).toEqual(['start', cause]);
    expect(track.distanceNm).toBeCloseTo((sogKn * 200) / 3600, 4);
    expect(track.durationS).toBeGreaterThanOrEqual(200);
  });
});

test("recording continues after the receiver's clock alone goes back to before Start", async () => {
  const harness = await startRecording();
  await harness.sail(61);
  for (let second = 0; second < 65; second += 1) {
    await harness.sail(1, { timeMs: harness.clock.nowMs() - 3_600_000 });
  }
  expect(await harness.stop()).toMatchObject({
    segments: 2,
    distanceNm: expect.closeTo(125 / 600, 3),
  });
});

test.each([
  ['gaps in the fixes', (harness) => harness.wait(65)],
  ['multipath jumps', (harness) => harness.sail(10, { sogKn: 0, ...destination(BAY, 0, 120) })],
])('%s add no points at rest', async (_, interrupt) => {
  const harness = await startRecording();
  for (let cycle = 0; cycle < 5; cycle += 1) {
    await harness.sail(10, { sogKn: 0 });
    await interrupt(harness);
  }
  expect(harness.track().points).toBe(1);
});

test('isolated fixes far apart are kept once corroborated, even with no speed from the receiver', async () => {
  const harness = await startRecording();
  for (const distanceEastM of [0, 300, 600, 900]) {
    await harness.wait(100);
    harness.fix({ ...destination(BAY, 90, distanceEastM), sogKn: null });
  }
  expect(harness.track().points).toBe(3);
});

test('a departure after a gap at rest is logged from its first fix', async () => {
  const harness = await startRecording();
  await harness.sail(10, { sogKn: 0 });
  await harness.wait(65);
  await harness.sail(1, { sogKn: 0 });
  await harness.sail(180, { sogKn: 1 });
  expect(await harness.stop()).toMatchObject({ segments: 2, distanceNm: expect.closeTo(0.05, 4) });
});

test('lying still, with fixes but no points, does not break the segment', async () => {
  const harness = await startRecording();
  await harness.sail(31);
  await harness.sail(300, { sogKn: 0 });
  expect(harness.state('tracks').underWay).toBe(false);
  await harness.sail(90);
  expect(harness.state('tracks').underWay).toBe(true);
  expect(await harness.stop()).toMatchObject({ segments: 1, distanceNm: expect.closeTo(0.2, 1) });
});

test('a jump of over 50 kn adds nothing', async () => {
  const harness = await startRecording();
  await harness.sail(30);
  await harness.sail(2, { lat: 37.9 });
  await harness.sail(31);
  const { segments, distanceNm } = await harness.stop();
  expect(segments).toBe(1);
  expect(distanceNm * M_PER_NM).toBeCloseTo(distanceM(BAY, harness.at) - 3.09, 1);
});

describe('a MOB point', () => {
  const pressAndCancel = ({ services: { mob }, state }) => {
    mob.press();
    mob.cancel(state('mob').events[0].id);
  };

  test('stays a waypoint after it is cancelled, and after the next emergency', async () => {
    const harness = await startRecording();
    await harness.sail(10);
    const first = harness.at;
    pressAndCancel(harness);
    await harness.restart();
    await harness.sail(10);
    pressAndCancel(harness);
    expect((await harness.stop()).waypoints).toMatchObject([first, harness.at]);
    expect((await harness.file()).lines.filter((line) => line.mob)).toHaveLength(2);
  });

  test.each([0, 5])('takes a position that comes later, after %i fixes', async (fixes) => {
    const harness = await startRecording();
    await harness.sail(fixes);
    await harness.wait(30);
    harness.services.mob.press();
    const pressPosition = harness.at;
    await harness.sail(3);
    const { waypoints } = await harness.stop();
    expect(waypoints).toHaveLength(1);
    expect(distanceM(waypoints[0], pressPosition)).toBeLessThan(5);
  });

  test('from before Start is no part of the track', async () => {
    const harness = await startHarness();
    await harness.sail(5);
    pressAndCancel(harness);
    await harness.sail(5);
    harness.services.tracks.startRecording();
    await harness.restart();
    expect(harness.state('tracks').recording.waypoints).toEqual([]);
  });
});
