import { destination } from '../../../src/domain/geodesy';
import { getDurationS, NO_TRIM } from '../../../src/domain/track/track';
import { BAY } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const HOME = destination(BAY, 0, 30_000);

async function sailElsewhere(harness, durationS) {
  harness.at = destination(harness.at, 0, 300_000);
  await harness.sail(durationS);
  harness.at = destination(harness.at, 180, 300_000);
}

test.each([
  ['no fixes', { lat: NaN }],
  ['coarse fixes', { accM: 500 }],
])('five minutes of %s under way count as a stated straight line', async (_, fault) => {
  const harness = await startRecording();
  await harness.sail(151);
  await harness.sail(299, fault);
  await harness.sail(151);
  const track = await harness.stop();
  const { gaps, line } = await harness.services.tracks.loadDrawing(track.id);
  expect(track).toMatchObject({ segments: 2, distanceNm: expect.closeTo(1, 3), movingS: 600 });
  expect(gaps).toEqual({ count: 1, durationS: 300, bridgedNm: expect.closeTo(0.5, 3) });
  expect(line.bridges).toHaveLength(1);
});

test.each([
  [61, 10, 60],
  [61, 120, 60],
  [0, 10, 120],
  [120, 10, 0],
])(
  '%i s of sailing, a %i s jump and %i s more leave no distant point',
  async (beforeS, jumpS, afterS) => {
    const harness = await startRecording();
    await harness.sail(beforeS);
    await sailElsewhere(harness, jumpS);
    await harness.sail(afterS);
    const { points } = await harness.stop();
    expect((await harness.exportGpx()).match(/lat="\d+/g)).toEqual(Array(points).fill('lat="37'));
  },
);

test('several wild fixes after a dropout add no distance', async () => {
  const harness = await startRecording();
  await harness.sail(61);
  await harness.wait(30);
  harness.at = destination(harness.at, 90, 92.6);
  await harness.sail(4, destination(harness.at, 0, 300));
  await harness.sail(86);
  expect((await harness.stop()).distanceNm).toBeCloseTo(0.3, 2);
});

test.each([10, 120])('a burst of speed during a dropout counts %i s later', async (afterS) => {
  const harness = await startRecording();
  await harness.sail(61);
  await harness.wait(30);
  harness.at = destination(harness.at, 90, 370.4);
  await harness.sail(afterS);
  expect(await harness.stop()).toMatchObject({
    segments: 1,
    distanceNm: expect.closeTo(0.3 + afterS / 600, 2),
  });
});

test.each([3600, 40, -60, -3600])(
  'a clock step of %i s leaves the duration right',
  async (stepS) => {
    const harness = await startRecording();
    await harness.sail(60);
    harness.clock.setWall(harness.clock.nowMs() + stepS * 1000);
    await harness.sail(60);
    expect(getDurationS(harness.track(), harness.clock.nowMs())).toBe(120);
    expect(await harness.stop()).toMatchObject({ durationS: 120, movingS: 119 });
  },
);

test('two minutes at 9 kn are the maximum at a 60 s interval', async () => {
  const harness = await startRecording();
  harness.services.settings.change({ trackIntervalS: 60 });
  await harness.sail(300, { sogKn: 5 });
  await harness.sail(120, { sogKn: 9 });
  await harness.sail(300, { sogKn: 5 });
  expect((await harness.stop()).maxSogKn).toBe(9);
});

describe('opening the app at home after a flat battery', () => {
  async function openAtHome() {
    const harness = await startRecording();
    await harness.sail(61);
    await harness.restart(1900);
    harness.at = HOME;
    await harness.sail(10, { sogKn: 0 });
    return harness;
  }

  test('keeps asking across a restart', async () => {
    const harness = await openAtHome();
    await harness.restart();
    expect(harness.state('tracks').longGap.lastSeenAt).toBe('2026-06-20T18:01:01.000Z');
  });

  test('finishing at the last point leaves home out', async () => {
    const harness = await openAtHome();
    harness.services.tracks.finishBeforeGap();
    await harness.services.tracks.waitUntilIdle();
    expect(harness.track()).toMatchObject({ state: 'done', points: 13, durationS: 60 });
    expect(await harness.exportGpx()).not.toContain('lat="38');
  });

  test('an export straight after finishing leaves home out', async () => {
    const harness = await openAtHome();
    harness.services.tracks.finishBeforeGap();
    expect(await harness.exportGpx()).not.toContain('lat="38');
  });

  test('an export leaves home out even if the file could not be read at finishing', async () => {
    const harness = await openAtHome();
    const readPart = jest.spyOn(harness.adapters.files, 'readPart');
    readPart.mockRejectedValue(new Error('EIO'));
    harness.services.tracks.finishBeforeGap();
    await harness.services.tracks.waitUntilIdle();
    readPart.mockRestore();
    expect(await harness.exportGpx()).not.toContain('lat="38');
  });

  test('finishing does not report the hidden points as lost', async () => {
    const harness = await openAtHome();
    harness.services.tracks.finishBeforeGap();
    await harness.services.tracks.waitUntilIdle();
    expect(harness.track().hasLostPoints).toBeUndefined();
  });

  test('restoring the whole track after finishing counts the time to its real end', async () => {
    const harness = await openAtHome();
    harness.services.tracks.finishBeforeGap();
    await harness.services.tracks.trimTrack(harness.track().id, NO_TRIM);
    expect(harness.track().durationS).toBe(61 + 1900 + 10);
  });

  async function startTrimmingHome() {
    const harness = await openAtHome();
    const { id } = await harness.stop();
    void harness.services.tracks.trimTrack(id, { fromIndex: 0, toIndex: 12 });
    return harness;
  }

  test('an export during a trim leaves home out', async () => {
    const harness = await startTrimmingHome();
    expect(await harness.exportGpx()).not.toContain('lat="38');
  });

  test('a drawing loaded during a trim leaves home out', async () => {
    const harness = await startTrimmingHome();
    const { last } = await harness.services.tracks.loadDrawing(harness.track().id);
    expect(last.lat).toBeLessThan(38);
  });

  test('continuing counts nothing across the gap, and does not ask again', async () => {
    const harness = await openAtHome();
    harness.services.tracks.continueAfterGap();
    await harness.restart();
    expect(harness.state('tracks').longGap).toBeNull();
    expect(harness.track()).toMatchObject({ points: 14, distanceNm: expect.closeTo(0.1, 3) });
  });
});

describe.each([
  ['a fix at home', { ...HOME, sogKn: 0 }],
  ['only coarse fixes at home', { ...HOME, sogKn: 0, accM: 500 }],
])('finishing after a flat battery at anchor and %s', (_, homeFix) => {
  async function openAtHome() {
    const harness = await startRecording();
    await harness.sail(61);
    await harness.sail(600, { sogKn: 0 });
    harness.services.mob.press();
    await harness.restart(1900);
    await harness.sail(10, homeFix);
    return harness;
  }

  async function finishTrack(harness) {
    harness.services.tracks.finishBeforeGap();
    await harness.services.tracks.waitUntilIdle();
    return harness.track();
  }

  test('ends at the time that the question names', async () => {
    const harness = await openAtHome();
    const { lastSeenAt } = harness.state('tracks').longGap;
    expect(await finishTrack(harness)).toMatchObject({
      endedAt: lastSeenAt,
      durationS: (Date.parse(lastSeenAt) - Date.parse('2026-06-20T18:00:01Z')) / 1000,
    });
  });

  test('keeps the MOB mark from the anchorage, and not one from home', async () => {
    const harness = await openAtHome();
    harness.services.mob.cancel(harness.state('mob').events[0].id);
    harness.services.mob.press();
    expect(harness.track().waypoints).toHaveLength(2);
    expect((await finishTrack(harness)).waypoints).toMatchObject([
      { lat: expect.closeTo(BAY.lat, 3) },
    ]);
  });

  test('leaves a later clock step out of the duration', async () => {
    const harness = await openAtHome();
    harness.clock.setWall(harness.clock.nowMs() - 3_600_000);
    await harness.wait(2);
    expect((await finishTrack(harness)).durationS).toBeLessThan(661);
  });
});

test.each([61, 62, 63, 64, 65])(
  'a boat that stops during a dropout after %i s logs the whole distance',
  async (underWayS) => {
    const harness = await startRecording();
    await harness.sail(underWayS);
    await harness.sail(50, { lat: NaN });
    await harness.sail(120, { sogKn: 0.05 });
    expect(harness.track().distanceNm).toBeCloseTo(((underWayS - 1 + 50) * 6) / 3600, 2);
  },
);

test('a quick restart after an hour at anchor asks nothing', async () => {
  const harness = await startRecording();
  await harness.sail(3600, { sogKn: 0 });
  await harness.restart(10);
  expect(harness.state('tracks').longGap).toBeNull();
});
