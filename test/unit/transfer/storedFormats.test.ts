import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_GPX } from '../../support/gpxSamples';
import { startHarness } from '../../support/harness';
import { importFile, openFile, readUserData } from '../../support/transfer';

const JOURNAL_PATH = 'import-journal/journal.json';

const readFixture = (path) => readFileSync(join(__dirname, '../../fixtures/stored/v1.1', path));

async function restoreFixture() {
  const harness = await startHarness();
  await importFile(harness, readFixture('backups/version-1.lubberline'));
  return harness;
}

test('a version 1 backup is restored whole', async () => {
  const harness = await restoreFixture();
  expect(await readUserData(harness)).toMatchObject({
    tracks: [
      { name: 'Plotter track', points: 10, durationS: null },
      { name: 'Fjörd ⛵', points: 15, segments: 2, durationS: 74, waypoints: [{ number: 1 }] },
      { name: 'Delivery', points: 10, durationS: 36 },
    ],
    waypoints: [{ name: 'Ayala Cove', note: 'Mud & sand', lat: 37.8687 }, { name: 'Île <⛵>' }],
    routes: [{ points: [{ name: 'Start' }, { lat: 37.87 }, { lon: -122.42 }] }],
    bearings: [{ isDisturbed: true }, { label: 'Alcatraz light', bearingDeg: 87.1 }],
    settings: { speedUnit: 'km/h', cacheLimitMb: 100, boat: { mmsi: '036700001' } },
  });
  const [{ id }] = await harness.services.anchorHistory.listAnchorages();
  expect((await harness.services.anchorHistory.readAnchorage(id)).samples).toHaveLength(3);
});

test('a version 1 backup restores every setting but the dimmer', async () => {
  const harness = await startHarness();
  await importFile(harness, readFixture('backups/version-1.language.lubberline'));
  const { data } = JSON.parse(readFixture('records/settings.language.json').toString());
  expect(harness.state('settings')).toMatchObject({ ...data, brightness: null });
});

test('a GPX export of 1.1 is imported whole', async () => {
  const harness = await startHarness();
  await importFile(harness, readFixture('exports/everything.gpx'));
  expect(await readUserData(harness)).toMatchObject({
    tracks: [{ name: 'Evening sail', points: 8, segments: 2 }],
    waypoints: [
      { name: 'Ayala Cove', note: 'Mud & sand' },
      { name: 'Île <⛵>' },
      { name: 'MOB 1' },
    ],
    routes: [{ points: [{ name: 'Start' }, { lat: 37.87 }, { lon: -122.42 }] }],
  });
});

test('stored import keys still match their file', async () => {
  const harness = await restoreFixture();
  for (const { pointsFile } of harness.state('tracks').tracks) {
    await harness.adapters.files.write(pointsFile, '');
  }
  expect((await openFile(harness, SAMPLE_GPX)).summary.duplicateCounts.tracks).toBe(2);
});

test('a version 1 journal undoes only what it lists, and the user is told', async () => {
  const harness = await restoreFixture();
  await harness.adapters.files.write(JOURNAL_PATH, readFixture(`files/${JOURNAL_PATH}`).toString());
  await harness.restart();
  expect(await readUserData(harness)).toMatchObject({
    tracks: [{ name: 'Plotter track' }, { name: 'Delivery' }],
    waypoints: [{ name: 'Île <⛵>' }],
    routes: [],
    bearings: [{ label: 'Alcatraz light' }],
    settings: { speedUnit: 'kn', cacheLimitMb: 100 },
  });
  expect(await harness.services.anchorHistory.listAnchorages()).toEqual([]);
  expect(harness.notices()).toEqual([expect.stringContaining('Nothing was added')]);
});
