import { NO_TRIM } from '../../../src/domain/track/track';
import { createTrackXml, SAMPLE_GPX, wrapGpx } from '../../support/gpxSamples';
import { startHarness } from '../../support/harness';
import { startRecording } from '../../support/tracks';
import { createBackup, importFile, openFile, readUserData } from '../../support/transfer';
import { startUsedPhone } from './usedPhone';

let backup, expected;
beforeAll(async () => {
  const harness = await startUsedPhone();
  backup = await createBackup(harness);
  expected = await readUserData(harness);
});

test('a restore brings back a track that was just deleted', async () => {
  const harness = await startHarness();
  await importFile(harness, backup);
  await harness.services.tracks.removeTrack(expected.tracks[0].id);
  await importFile(harness, backup);
  expect(await readUserData(harness)).toEqual(expected);
});

test('a file that was imported on both phones is not doubled', async () => {
  const harness = await startHarness();
  await importFile(harness, SAMPLE_GPX);
  const { summary } = await importFile(harness, backup);
  expect(summary.newCounts).toMatchObject({ tracks: 1, waypoints: 0, routes: 0 });
});

test('a track being recorded is restored as a finished one', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(90);
  await importFile(second, await createBackup(first));
  await second.restart();
  const { id, points, distanceNm } = first.state('tracks').recording;
  expect(second.state('tracks')).toMatchObject({
    recording: null,
    tracks: [{ id, points, distanceNm, state: 'done', durationS: 90 }],
  });
});

test('a track that grew since an earlier backup is added once', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(60);
  const earlyPointCount = first.track().points;
  await importFile(second, await createBackup(first));
  await first.sail(60);
  const { points } = await first.stop();
  await importFile(second, await createBackup(first));
  await importFile(second, await createBackup(first));
  expect(second.state('tracks').tracks).toMatchObject([{ points }, { points: earlyPointCount }]);
});

test('a track that grew and lost its start to a trim since an earlier backup is added', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(120);
  const earlyPointCount = first.track().points;
  await importFile(second, await createBackup(first));
  await first.sail(60);
  const { id } = await first.stop();
  await first.services.tracks.trimTrack(id, { fromIndex: earlyPointCount, toIndex: null });
  const { summary } = await importFile(second, await createBackup(first));
  expect(summary.newCounts.tracks).toBe(1);
});

test('a track whose trimmed end holds points that the phone lacks is added', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(120);
  await importFile(second, await createBackup(first));
  await first.sail(60);
  await first.services.tracks.trimTrack((await first.stop()).id, { fromIndex: 0, toIndex: 5 });
  const { summary } = await importFile(second, await createBackup(first));
  expect(summary.newCounts.tracks).toBe(1);
});

test('a track that is trimmed to another part since the backup is not doubled', async () => {
  const harness = await startRecording();
  await harness.sail(120);
  const { id } = await harness.stop();
  await harness.services.tracks.trimTrack(id, { fromIndex: 0, toIndex: 5 });
  const earlyBackup = await createBackup(harness);
  await harness.services.tracks.trimTrack(id, { fromIndex: 10, toIndex: null });
  expect((await openFile(harness, earlyBackup)).summary.newCounts.tracks).toBe(0);
});

test('a restore does not read a stored track of another time', async () => {
  const harness = await startRecording();
  await harness.sail(60);
  await harness.stop();
  const earlyBackup = await createBackup(harness);
  await harness.wait(60);
  harness.services.tracks.startRecording();
  await harness.sail(120);
  const { pointsFile } = await harness.stop();
  const readPart = jest.spyOn(harness.adapters.files, 'readPart');
  await openFile(harness, earlyBackup);
  const readPaths = readPart.mock.calls.map(([path]) => path);
  expect(readPaths).toContain(harness.state('tracks').tracks[1].pointsFile);
  expect(readPaths).not.toContain(pointsFile);
});

test('a trimmed backup does not double a track during which the clock was set back', async () => {
  const harness = await startRecording();
  await harness.sail(120);
  harness.clock.setWall(harness.clock.nowMs() - 3_600_000);
  const { id } = await harness.stop();
  await harness.services.tracks.trimTrack(id, { fromIndex: 3, toIndex: 8 });
  const trimmedBackup = await createBackup(harness);
  await harness.services.tracks.trimTrack(id, NO_TRIM);
  expect((await openFile(harness, trimmedBackup)).summary.newCounts.tracks).toBe(0);
});

/** Spoils one point without changing the file's size, so that the app has not noticed. */
async function damagePoint({ adapters: { files } }, { pointsFile }) {
  await files.write(pointsFile, (await files.read(pointsFile)).replace('{"t"', '#"t"'));
}

test('a restore brings back points whose loss has not been noticed', async () => {
  const harness = await startRecording();
  await harness.sail(60);
  const track = await harness.stop();
  const intactBackup = await createBackup(harness);
  await damagePoint(harness, track);
  expect((await importFile(harness, intactBackup)).summary.newCounts.tracks).toBe(1);
});

test('a restore brings back the points that an imported track has lost unnoticed', async () => {
  const harness = await startHarness();
  await importFile(harness, wrapGpx(createTrackXml({ pointCount: 10 })));
  const intactBackup = await createBackup(harness);
  await damagePoint(harness, harness.state('tracks').tracks[0]);
  expect((await importFile(harness, intactBackup)).summary.newCounts.tracks).toBe(1);
});

describe('after a restore has added a copy beside a damaged track', () => {
  async function restoreDamagedTrack() {
    const harness = await startRecording();
    await harness.sail(120);
    const damaged = await harness.stop();
    await harness.services.tracks.trimTrack(damaged.id, { fromIndex: 0, toIndex: 5 });
    const intactBackup = await createBackup(harness);
    await damagePoint(harness, damaged);
    await importFile(harness, intactBackup);
    const copy = harness.state('tracks').tracks.find(({ id }) => id !== damaged.id);
    return { harness, intactBackup, damaged, copy };
  }

  test('a second restore adds nothing if the damaged track was deleted', async () => {
    const { harness, intactBackup, damaged } = await restoreDamagedTrack();
    await harness.services.tracks.removeTrack(damaged.id);
    expect((await openFile(harness, intactBackup)).summary.newCounts.tracks).toBe(0);
  });

  test('a second restore adds nothing if the copy was trimmed to another part', async () => {
    const { harness, intactBackup, copy } = await restoreDamagedTrack();
    await harness.services.tracks.trimTrack(copy.id, { fromIndex: 10, toIndex: null });
    expect((await openFile(harness, intactBackup)).summary.newCounts.tracks).toBe(0);
  });
});

test('a track that gained only a MOB mark since an earlier backup is added once', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(61);
  await importFile(second, await createBackup(first));
  first.services.mob.press();
  const laterBackup = await createBackup(first);
  await importFile(second, laterBackup);
  await importFile(second, laterBackup);
  const markCounts = second.state('tracks').tracks.map(({ waypoints }) => waypoints.length);
  expect(markCounts).toEqual([1, 0]);
});

test('a GPX copy does not stand for a recording whose file is lost', async () => {
  const harness = await startRecording();
  await harness.sail(60);
  const { pointsFile } = await harness.stop();
  const [gpx, intactBackup] = [await harness.exportGpx(), await createBackup(harness)];
  await harness.adapters.files.remove(pointsFile);
  await importFile(harness, gpx);
  expect((await openFile(harness, intactBackup)).summary.newCounts.tracks).toBe(1);
});

test('a backup marks a damaged track with a trimmed start as having lost points', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(60);
  await first.services.tracks.trimTrack((await first.stop()).id, { fromIndex: 3, toIndex: null });
  await damagePoint(first, first.track());
  await importFile(second, await createBackup(first));
  expect(second.state('tracks').tracks).toMatchObject([{ hasLostPoints: true }]);
});

describe('damage to a track with a trimmed end, where a hidden point makes up the count', () => {
  async function recordDamagedTrack() {
    const harness = await startRecording();
    await harness.sail(60);
    await harness.services.tracks.trimTrack((await harness.stop()).id, {
      fromIndex: 0,
      toIndex: 5,
    });
    await damagePoint(harness, harness.track());
    return harness;
  }

  test('is marked in a backup', async () => {
    const [first, second] = [await recordDamagedTrack(), await startHarness()];
    await importFile(second, await createBackup(first));
    expect(second.state('tracks').tracks).toMatchObject([{ hasLostPoints: true }]);
  });

  test('is reported when the track is opened', async () => {
    const harness = await recordDamagedTrack();
    await harness.services.tracks.loadDrawing(harness.track().id);
    await harness.services.tracks.waitUntilIdle();
    expect(harness.track().hasLostPoints).toBe(true);
  });
});

test('a restore brings back the lost points of a track that has grown since', async () => {
  const harness = await startRecording();
  await harness.sail(60);
  const earlyBackup = await createBackup(harness);
  await harness.sail(60);
  const { pointsFile } = await harness.stop();
  const { files } = harness.adapters;
  await files.write(pointsFile, (await files.read(pointsFile)).replace(/\{"t".*\n/, ''));
  await harness.restart();
  expect((await importFile(harness, earlyBackup)).summary.newCounts.tracks).toBe(1);
});

test('a track whose file is lost is restored as having lost points', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(60);
  await first.adapters.files.remove((await first.stop()).pointsFile);
  await importFile(second, await createBackup(first));
  expect(second.state('tracks').tracks).toMatchObject([{ points: 0, hasLostPoints: true }]);
});

test('a restore brings back the points of listed tracks whose files are lost', async () => {
  const harness = await startHarness();
  await importFile(harness, backup);
  for (const { pointsFile } of expected.tracks) await harness.adapters.files.remove(pointsFile);
  const { summary } = await importFile(harness, backup);
  expect(summary.newCounts.tracks).toBe(expected.tracks.length);
});

test('a second restore does not repeat a track that has lost all its points', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(60);
  await first.adapters.files.remove((await first.stop()).pointsFile);
  const damagedBackup = await createBackup(first);
  await importFile(second, damagedBackup);
  await importFile(second, damagedBackup);
  expect(second.state('tracks').tracks).toHaveLength(1);
});

test('a track whose false start was restored keeps it in a backup', async () => {
  const [first, second] = [await startRecording(), await startHarness()];
  await first.sail(10, { lat: 40 });
  await first.sail(120);
  const { id, trim } = await first.stop();
  expect(trim.fromIndex).toBeGreaterThan(0);
  await first.services.tracks.trimTrack(id, NO_TRIM);
  await importFile(second, await createBackup(first));
  expect(second.state('tracks').tracks).toEqual(first.state('tracks').tracks);
});
