import { Buffer } from 'node:buffer';
import { gunzipSync, gzipSync } from 'node:zlib';

import { getSettingChanges } from '../../../src/domain/backup/settingChanges';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createTrackXml, SAMPLE_GPX, wrapGpx } from '../../support/gpxSamples';
import { startHarness } from '../../support/harness';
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

test('a restore whose sheet is closed while it saves says that nothing was added', async () => {
  const harness = await startHarness();
  await openFile(harness, backup);
  const saving = harness.services.dataImport.confirmImport();
  harness.services.dataImport.closeImport();
  await saving;
  expect(harness.notices()).toEqual([expect.stringContaining('Nothing was added')]);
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
