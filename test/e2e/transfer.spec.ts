import { readFileSync } from 'node:fs';

import { SAMPLE_GPX } from '../support/gpxSamples';
import { expect, test, type Device } from './support';
import { advanceInBackground } from './support/background';
import { downloadSharedFile } from './support/download';
import { chooseFile } from './support/transfer';

const bearings = readFileSync('test/fixtures/stored/v1.1/records/bearings.json', 'utf8');

const readUserData = (device: Device) =>
  device.run(async ({ app: { stores, services, adapters } }) => {
    await services.tracks.waitUntilIdle();
    await Promise.all([services.waypoints.waitUntilLoaded(), services.routes.waitUntilLoaded()]);
    const { tracks } = stores.tracks.getState();
    const texts = await Promise.all(
      tracks.map(({ pointsFile }) => adapters.files.read(pointsFile)),
    );
    const { listAnchorages, readAnchorage } = services.anchorHistory;
    return {
      tracks,
      trackLines: texts.map((text) =>
        text
          .trim()
          .split('\n')
          .map((line) => JSON.parse(line)),
      ),
      waypoints: stores.waypoints.getState().items,
      routes: stores.routes.getState().items,
      bearings: stores.bearings.getState().taken,
      anchorages: await Promise.all((await listAnchorages()).map(({ id }) => readAnchorage(id))),
      settings: stores.settings.getState(),
    };
  });

test('imported and recorded data is identical after a restore on a second device', async ({
  openDevice,
}) => {
  const first = await openDevice({
    path: '/tracks',
    records: { bearings },
    settings: { lengthUnit: 'ft' },
  });
  await chooseFile(first, 'Import GPX', SAMPLE_GPX);
  await expect(first.page.getByRole('dialog', { name: 'Add these?' })).toContainText('Ayala Cove');
  await first.press('Add');
  await first.press('Done');
  await expect(first.page.getByTestId('track-row')).toHaveCount(2);

  await first.press('Start');
  await advanceInBackground(first, 40);
  await first.press('Stop');
  await first.run(({ app: { services } }) => {
    services.anchor.dropAnchor();
    services.anchor.arm();
  });
  await first.advance(2);
  await first.run(({ app }) => app.services.anchor.disarm());

  await first.press('Settings');
  const backup = await downloadSharedFile(first, /^Back up/);
  expect(backup.name).toMatch(/^[\d-]{10} Lubberline backup\.lubberline$/);
  const expected = await readUserData(first);
  expect(expected).toMatchObject({ tracks: [{}, {}, {}], waypoints: [{}, {}], anchorages: [{}] });

  const second = await openDevice({ path: '/settings' });
  await chooseFile(second, /^Restore/, backup.bytes, backup.name);
  await second.press('Restore');
  await second.press('Done');
  await second.restart();
  expect(await readUserData(second)).toEqual(expected);
});
