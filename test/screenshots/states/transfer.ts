import { readFileSync } from 'node:fs';

import { chooseFile } from '../../e2e/support/transfer';
import { SAMPLE_GPX, SAMPLE_ITEMS_XML, wrapGpx } from '../../support/gpxSamples';
import type { ScreenState } from '../catalogue';

const BACKUP_PATH = 'test/fixtures/stored/v1.1/backups/version-1.lubberline';
const options = { path: '/tracks' };

const waitForSheet = (device, name) => device.page.getByRole('dialog', { name }).waitFor();

async function importGpx(device, content = SAMPLE_GPX) {
  await chooseFile(device, 'Import GPX', content);
  await device.press('Add');
  await waitForSheet(device, 'Added');
}

async function openMenuAfterImport(device) {
  await importGpx(device);
  await device.press('Done');
  await device.press('Import and export GPX');
}

export const states: ScreenState[] = [
  { name: 'menu', options, reach: openMenuAfterImport },
  {
    name: 'reading',
    options,
    reach: (device) =>
      device.run(({ app }) =>
        app.stores.dataImport.setState({ status: { step: 'reading', progress: 0.42 } }),
      ),
  },
  {
    name: 'preview',
    options,
    async reach(device) {
      await chooseFile(device, 'Import GPX', SAMPLE_GPX);
      await waitForSheet(device, 'Add these?');
    },
  },
  {
    name: 'added',
    options,
    reach: (device) =>
      importGpx(device, wrapGpx(`${SAMPLE_ITEMS_XML}<trk/><wpt lat="91" lon="0"/>`)),
  },
  {
    name: 'nothing-new',
    options,
    async reach(device) {
      await openMenuAfterImport(device);
      await chooseFile(device, /^Import GPX/, SAMPLE_GPX);
      await waitForSheet(device, 'Nothing to add');
    },
  },
  {
    name: 'refused',
    options,
    async reach(device) {
      await chooseFile(device, 'Import GPX', SAMPLE_GPX.slice(0, -50));
      await waitForSheet(device, 'Nothing was added');
    },
  },
  {
    name: 'restore',
    options: { path: '/settings' },
    async reach(device) {
      await chooseFile(device, /^Restore/, readFileSync(BACKUP_PATH));
      await waitForSheet(device, 'Restore this backup?');
    },
  },
];
