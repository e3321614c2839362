import { createMemoryFiles } from '../../../dev/headless/files';
import { createMemoryStorage } from '../../../dev/headless/storage';
import { settle, startHarness } from '../../support/harness';
import { SAMPLE_GPX } from '../../support/gpxSamples';
import { createBackup, importFile, readUserData } from '../../support/transfer';
import { startUsedPhone } from './usedPhone';

const contents = { 'an import': SAMPLE_GPX, 'a restore': null };
beforeAll(async () => {
  contents['a restore'] = await createBackup(await startUsedPhone());
});

/** Every write, move and deletion first waits for `beforeChange`. */
function createObservedDisk(fakeDevice, beforeChange) {
  const files = createMemoryFiles(fakeDevice);
  const storage = createMemoryStorage(fakeDevice);
  const observeMethod =
    (method) =>
    async (...args) => {
      await beforeChange();
      return method(...args);
    };
  for (const name of ['append', 'write', 'move', 'remove'])
    files[name] = observeMethod(files[name]);
  return { files, storage: { ...storage, set: observeMethod(storage.set) } };
}

/** Repeats an import, with `onFault` before each of its disk operations in turn. */
async function forEachFault(content, onFault, checkResult) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    let remainingCount = Infinity;
    const harness = await startHarness({
      adapters: (fakeDevice) =>
        createObservedDisk(fakeDevice, () => remainingCount-- === 0 && onFault(harness)),
    });
    await harness.services.waypoints.addItem({ name: 'Home', lat: 1, lon: 2 });
    await harness.app.flush();
    const initialData = await readUserData(harness);

    remainingCount = faultIndex;
    let isFinished = false;
    void importFile(harness, content).then(() => (isFinished = true));
    while (!isFinished && remainingCount >= 0) await settle();
    if (remainingCount >= 0) return expect(faultIndex).toBeGreaterThan(8);
    await checkResult(harness, initialData);
  }
}

describe.each(Object.keys(contents))('%s', (operation) => {
  const fillDisk = (harness) => harness.fakeDevice.conditions.setState({ diskFull: true });
  const getStep = (harness) => harness.state('dataImport').status?.step;

  test('leaves nothing after a kill, unless it has reported success', () =>
    forEachFault(
      contents[operation],
      (harness) => new Promise(() => harness.app.stop()),
      async (harness, initialData) => {
        const wasDone = getStep(harness) === 'done';
        for (let restartCount = 0; restartCount < 2; restartCount += 1) {
          await harness.restart();
          const data = await readUserData(harness);
          if (wasDone) expect(data.waypoints).toHaveLength(3);
          else expect(data).toEqual(initialData);
        }
      },
    ));

  test('leaves nothing if the disk fills, also after a restart while it is full', () =>
    forEachFault(contents[operation], fillDisk, async (harness, initialData) => {
      // The last operations are deletions, which a full disk allows.
      if (getStep(harness) === 'done') return;
      expect(harness.state('dataImport').status.failure).toEqual({ code: 'writeFailed' });
      expect(await readUserData(harness)).toMatchObject(initialData);
      await harness.restart();
      expect(await readUserData(harness)).toMatchObject(initialData);
      await harness.set({ diskFull: false });
      await harness.wait(10);
      expect(await readUserData(harness)).toEqual(initialData);
    }));

  test('can be repeated as soon as there is space again', () =>
    forEachFault(contents[operation], fillDisk, async (harness) => {
      await harness.set({ diskFull: false });
      await importFile(harness, contents[operation]);
      const importedData = await readUserData(harness);
      await harness.wait(10);
      await harness.restart();
      expect(importedData.waypoints).toHaveLength(3);
      expect(await readUserData(harness)).toEqual(importedData);
    }));

  test('leaves nothing after Cancel, unless it reports success', () =>
    forEachFault(
      contents[operation],
      (harness) => getStep(harness) !== 'done' && harness.services.dataImport.closeImport(),
      async (harness, initialData) => {
        const data = await readUserData(harness);
        if (getStep(harness) === 'done') expect(data.waypoints).toHaveLength(3);
        else expect(data).toEqual(initialData);
      },
    ));
});
