import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createMemoryFiles } from '../../dev/headless/files';
import { parseAnchorage } from '../../src/domain/anchor/anchorageFile';
import { createStores } from '../../src/store';
import { createPersistence } from '../../src/store/persistence';
import { startHarness } from '../support/harness';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/stored');

/** The relative path and the text of every file below `subdirectory`. */
function readFixtures(subdirectory) {
  const directory = join(FIXTURE_DIRECTORY, subdirectory);
  return readdirSync(directory, { recursive: true })
    .filter((path) => statSync(join(directory, path)).isFile())
    .map((path) => [path, readFileSync(join(directory, path), 'utf8')]);
}

const records = Object.fromEntries(
  readFixtures('v1/records').map(([path, text]) => [basename(path, '.json'), text]),
);

function createFixtureFiles(fakeDevice) {
  const files = createMemoryFiles(fakeDevice);
  for (const [path, text] of readFixtures('v1/files')) void files.write(path, text);
  return files;
}

const startHarnessWithFixtures = () =>
  startHarness({ records, adapters: (fakeDevice) => ({ files: createFixtureFiles(fakeDevice) }) });

test('every record key that the app reads has a fixture', async () => {
  const harness = await startHarness();
  const getSpy = jest.spyOn(harness.adapters.storage, 'get');
  await harness.restart();
  expect(new Set(getSpy.mock.calls.flat())).toEqual(new Set(Object.keys(records)));
});

test('the app starts on all version 1 fixtures together without a warning', async () => {
  const harness = await startHarnessWithFixtures();
  await harness.services.tracks.waitUntilIdle();
  expect(harness.notices()).toEqual([]);
  expect(await harness.adapters.logger.readLog()).not.toContain(' error ');
});

test.each(['settings', 'position', 'mob'])('the version 1 %s record loads in full', async (key) => {
  const harness = await startHarnessWithFixtures();
  expect(harness.state(key)).toMatchObject(JSON.parse(records[key]).data);
});

// A record's file is named `KEY.json` or `KEY.VARIANT.json`.
test.each(readFixtures('v1.1/records'))('the 1.1 record %s loads in full', async (name, text) => {
  const [key] = name.split('.');
  const storage = { get: async (readKey) => (readKey === key ? text : null), set: jest.fn() };
  const onReadFailure = jest.fn();
  const listener = { onReadFailure, onWriteFailure: jest.fn(), onWriteRecovery: jest.fn() };
  const persistence = createPersistence(storage, listener);
  const stores = createStores(persistence);
  await persistence.waitUntilLoaded();
  expect(onReadFailure).not.toHaveBeenCalled();
  expect(stores[key].getState()).toMatchObject(JSON.parse(text).data);
});

describe.each(['anchorages', 'anchor-journal'])('the 1.1 samples in %s', (directory) => {
  test.each(readFixtures(`v1.1/files/${directory}`))('%s opens whole', (_name, text) => {
    const onDamagedLine = jest.fn();
    const { samples, events } = parseAnchorage(text, onDamagedLine);
    expect(onDamagedLine).not.toHaveBeenCalled();
    expect(samples).toHaveLength(text.match(/^\[/gm).length);
    expect(events).toHaveLength(text.match(/^\{"type"/gm).length);
  });
});

const openAnchorage = (directory, startedAtMs) => {
  const fixtures = readFixtures(`v1.1/files/${directory}`);
  const [, text] = fixtures.find(([name]) => name.startsWith(`${startedAtMs}-`));
  return parseAnchorage(text, jest.fn());
};

test('a 1.1 anchorage keeps the maximum distance of the time that it did not record', () => {
  expect(openAnchorage('anchorages', 1781971960000).events).toContainEqual({
    type: 'not-recorded',
    wallMs: 1781971960000,
    endMs: 1781978400000,
    maxDistM: 61,
  });
});

test('a 1.1 journal applies the hour by which the clock was set back', () => {
  const startedAtMs = 1781978405000;
  expect(openAnchorage('anchor-journal', startedAtMs).startedAtMs).toBe(startedAtMs - 3_600_000);
});
