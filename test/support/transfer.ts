import { Buffer } from 'node:buffer';

/** Opens a file, and returns the status of its preview or refusal. */
export async function openFile(harness, content) {
  harness.adapters.documents.sendDocument('test.gpx', new Blob([content]));
  await harness.services.dataImport.waitUntilIdle();
  return harness.state('dataImport').status;
}

/** Opens a file, confirms any preview, and returns the final status. */
export async function importFile(harness, content, options?) {
  await openFile(harness, content);
  await harness.services.dataImport.confirmImport(options);
  return harness.state('dataImport').status;
}

export const readSharedText = ({ adapters }) =>
  adapters.files.read(adapters.share.offered.at(-1).path);

export async function createBackup(harness) {
  await harness.services.dataExport.exportBackup();
  return Buffer.from(await readSharedText(harness), 'latin1');
}

/** Everything that an import or a restore can change, with its working files. */
export async function readUserData(harness) {
  const { files } = harness.adapters;
  await harness.services.dataImport.waitUntilIdle();
  await harness.services.tracks.waitUntilIdle();
  const linesByPath = {};
  for (const directory of ['tracks', 'anchorages', 'import-staging', 'import-journal']) {
    for (const { name } of await files.list(directory)) {
      const text = await files.read(`${directory}/${name}`);
      linesByPath[`${directory}/${name}`] = text.trim().split('\n').map(JSON.parse);
    }
  }
  return {
    tracks: harness.state('tracks').tracks,
    waypoints: harness.state('waypoints').items,
    routes: harness.state('routes').items,
    bearings: harness.state('bearings').taken,
    settings: harness.state('settings'),
    linesByPath,
  };
}
