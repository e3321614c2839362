import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_GPX } from '../../support/gpxSamples';
import { startRecording } from '../../support/tracks';
import { importFile } from '../../support/transfer';

const BEARINGS_PATH = join(__dirname, '../../fixtures/stored/v1.1/records/bearings.json');

/** A phone with some of everything that a backup holds. */
export async function startUsedPhone() {
  const harness = await startRecording({
    records: { bearings: readFileSync(BEARINGS_PATH, 'utf8') },
  });
  await harness.sail(40);
  harness.services.mob.press();
  await harness.restart(5);
  harness.services.mob.cancel(harness.state('mob').events[0].id);
  await harness.sail(40);
  const { id } = await harness.stop();
  harness.services.tracks.renameTrack(id, 'Fjörd ⛵');
  await harness.services.tracks.trimTrack(id, { fromIndex: 2, toIndex: null });
  harness.services.anchor.dropAnchor();
  harness.services.anchor.arm();
  await harness.sail(45, { sogKn: 0 });
  harness.services.anchor.disarm();
  await harness.wait(1);
  await importFile(harness, SAMPLE_GPX);
  harness.services.settings.change({
    speedUnit: 'km/h',
    cacheLimitMb: 100,
    boat: { name: 'Petrel', callSign: 'WDX1234', mmsi: '036700001', peopleAboard: 3 },
  });
  return harness;
}
