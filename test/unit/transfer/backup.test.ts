import { Buffer } from 'node:buffer';
import { gunzipSync, gzipSync } from 'node:zlib';

import { getSettingChanges } from '../../../src/domain/backup/settingChanges';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { NO_TRIM } from '../../../src/domain/track/track';
import { createTrackXml, SAMPLE_GPX, wrapGpx } from '../../support/gpxSamples';
import { startHarness } from '../../support/harness';
import { startRecording } from '../../support/tracks';
import { createBackup, importFile, openFile, readUserData } from '../../support/transfer';
import { startUsedPhone } from './usedPhone';

const BOAT = { name: 'Tern', callSign: null, mmsi: '235000001', peopleAboard: 2 };

let backup, expected;
beforeAll(async () => {
  const harness = await startUsedPhone();
  backup = await createBackup(harness);
  expected = await readUserData(harness);
});

const editBackup = (edit) => gzipSync(edit(gunzipSync(backup).toString()));

test('a restore on a new phone gives identical data after a restart', async () => {
  const harness = await startHarness();
  await importFile(harness, backup);
  await harness.restart();
  expect(await readUserData(harness)).toEqual(expected);
});

test('a restore does not lower the chart limit below what is saved', () => {
  expect(getSettingChanges(DEFAULT_SETTINGS, { cacheLimitMb: 100 }, 300)).toEqual({});
});

test('a backup of many chunks is restored whole', async () => {
  const [first, second] = [await startHarness(), await startHarness()];
  await importFile(first, wrapGpx(createTrackXml({ pointCount: 12_000 })));
  await importFile(second, await createBackup(first));
  expect(await readUserData(second)).toEqual(await readUserData(first));
});

test('a second restore adds nothing', async () => {
  const harness = await startHarness();
  const { summary } = await importFile(harness, backup);
  expect((await importFile(harness, backup)).summary.duplicateCounts).toEqual(summary.newCounts);
  expect(await readUserData(harness)).toEqual(expected);
});

test('a restore keeps items that were added or edited since', async () => {
  const harness = await startHarness();
  await importFile(harness, backup);
  harness.services.waypoints.updateItem(expected.waypoints[0].id, { name: 'Edited' });
  await harness.services.waypoints.addItem({ name: 'Added', lat: 1, lon: 2 });
  await importFile(harness, backup);
  const names = harness.state('waypoints').items.map(({ name }) => name);
  expect(names).toEqual(['Edited', 'Île <⛵>', 'Added']);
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

test('a restore whose sheet is closed while it saves says that nothing was added', async () => {
  const harness = await startHarness();
  await openFile(harness, backup);
  const saving = harness.services.dataImport.confirmImport();
  harness.services.dataImport.closeImport();
  await saving;
  expect(harness.notices()).toEqual([expect.stringContaining('Nothing was added')]);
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

test('the settings can be left out of a restore', async () => {
  const harness = await startHarness();
  const settings = harness.state('settings');
  await importFile(harness, backup, { includesSettings: false });
  expect(await readUserData(harness)).toEqual({ ...expected, settings });
});

test('a backup without boat details leaves those on the phone', async () => {
  const harness = await startHarness();
  harness.services.settings.change({ boat: BOAT });
  await importFile(harness, await createBackup(await startHarness()));
  expect(harness.state('settings').boat).toEqual(BOAT);
});

test('a restore does not clear a boat detail that the backup lacks', () => {
  const current = { ...DEFAULT_SETTINGS, boat: BOAT };
  expect(getSettingChanges(current, { boat: { ...BOAT, mmsi: null } }, 0)).toEqual({});
});

test('a restore completes the details of the same boat', () => {
  const current = { ...DEFAULT_SETTINGS, boat: { ...BOAT, mmsi: null } };
  expect(getSettingChanges(current, { boat: BOAT }, 0)).toEqual({ boat: BOAT });
});

test('a restore leaves the confirmation time of an armed watch alone', async () => {
  const [first, second] = [await startHarness(), await startHarness()];
  first.services.settings.change({ anchorConfirmS: 30, speedUnit: 'm/s' });
  await second.sail(3, { sogKn: 0 });
  second.services.anchor.dropAnchor();
  second.services.anchor.arm();
  await importFile(second, await createBackup(first));
  expect(second.state('settings')).toMatchObject({ anchorConfirmS: 0, speedUnit: 'm/s' });
});

test('a restored bearing keeps its object', async () => {
  const object = { name: 'Tower', lat: 37.82, lon: -122.42, trueDeg: 41.5 };
  const taken = [{ ...expected.bearings[0], object }];
  const bearings = JSON.stringify({ version: 3, data: { taken } });
  const [first, second] = [await startHarness({ records: { bearings } }), await startHarness()];
  await importFile(second, await createBackup(first));
  await second.restart();
  expect(second.state('bearings').taken).toEqual(taken);
});

test('a backup holds nothing of a pairing or an armed watch', async () => {
  const harness = await startHarness();
  const listRecords = async () =>
    gunzipSync(await createBackup(harness))
      .toString()
      .split('\n')
      .slice(1);
  const expectedRecords = await listRecords();
  await harness.sail(3, { sogKn: 0 });
  harness.services.anchor.dropAnchor();
  harness.services.anchor.arm();
  await harness.services.pairing.pair();
  expect(harness.state('backgroundTasks').activeTasks).toEqual(['anchor', 'pairing']);
  expect(await listRecords()).toEqual(expectedRecords);
});

test('a backup on a full disk says so and offers no file', async () => {
  const harness = await startHarness();
  await harness.set({ diskFull: true });
  await harness.services.dataExport.exportBackup();
  expect(harness.notices()).toEqual([expect.stringContaining('Could not make the backup')]);
  expect(harness.adapters.share.offered).toEqual([]);
});

test.each([
  [
    'a newer version',
    'newerBackup',
    () => editBackup((text) => text.replace('"version":1', '"version":2')),
  ],
  ['a cut-off file', 'damagedBackup', () => backup.subarray(0, -1)],
  ['trailing bytes', 'damagedBackup', () => Buffer.concat([backup, Buffer.from('x')])],
  [
    'no end record',
    'damagedBackup',
    () => editBackup((text) => text.replace('{"type":"end"}\n', '')),
  ],
  [
    'an invalid point',
    'damagedBackup',
    () => editBackup((text) => text.replace('"lat":37.8001', '"lat":378')),
  ],
  [
    'a path as a track id',
    'damagedBackup',
    () => editBackup((text) => text.replace('"track","id":"', '$&../')),
  ],
  ['a compressed GPX file', 'notBackup', () => gzipSync(SAMPLE_GPX)],
])('%s is refused whole as %s', async (_title, code, createContent) => {
  const harness = await startHarness();
  const emptyData = await readUserData(harness);
  expect(await importFile(harness, createContent())).toEqual({ step: 'failed', failure: { code } });
  expect(await readUserData(harness)).toEqual(emptyData);
});

test('a changed byte anywhere after the gzip header is refused', async () => {
  const harness = await startHarness();
  for (let offset = backup.length - 1; offset >= 10; offset -= 13) {
    const damaged = Buffer.from(backup);
    damaged[offset] ^= 0xff;
    expect((await importFile(harness, damaged)).failure.code).toMatch(/Backup$/);
  }
});
