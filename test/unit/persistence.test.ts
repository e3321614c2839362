import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { createManualClock } from '../../dev/headless/clock';
import { createFakeDevice } from '../../dev/headless/fakeDevice';
import { createMemoryStorage } from '../../dev/headless/storage';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createPersistence } from '../../src/store/persistence';
import { startHarness } from '../support/harness';

async function loadStore(stored = {}, configureStorage = (_storage) => {}) {
  const fakeDevice = createFakeDevice(createManualClock());
  const storage = createMemoryStorage(fakeDevice);
  for (const [key, text] of Object.entries(stored)) storage.records.set(key, text);
  configureStorage(storage);
  const events = [];
  const persistence = createPersistence(storage, {
    onReadFailure: () => events.push('readFailure'),
    onWriteFailure: () => events.push('writeFailure'),
    onWriteRecovery: () => events.push('writeRecovery'),
  });
  const store = persistence.persistStore(
    createStore(() => ({ radiusM: 40, transientValue: 0 })),
    {
      key: 'watch',
      version: 2,
      schema: z.object({ radiusM: z.number() }),
      migrations: { 1: ({ radius }) => ({ radiusM: radius }) },
    },
  );
  await persistence.waitUntilLoaded();
  return {
    store,
    persistence,
    events,
    fakeDevice,
    getRecords: () => Object.fromEntries(storage.records),
  };
}

const encodeRecord = (radiusM) => JSON.stringify({ version: 2, data: { radiusM } });

test('only the fields of the schema are persisted, with the version', async () => {
  const { store, persistence, getRecords } = await loadStore();
  store.setState({ transientValue: 1 });
  await persistence.flush();
  expect(getRecords()).toEqual({});
  store.setState({ radiusM: 60 });
  await persistence.flush();
  expect(getRecords()).toEqual({ watch: encodeRecord(60) });
});

test('an older version is migrated', async () => {
  const { store } = await loadStore({ watch: '{"version":1,"data":{"radius":75}}' });
  expect(store.getState().radiusM).toBe(75);
});

test.each([
  ['torn', '{"version":2,"da'],
  ['of the wrong shape', '{"version":2,"data":{"radiusM":"wide"}}'],
  ['from a later release', '{"version":3,"data":{"radiusM":50}}'],
  ['null', 'null'],
  ['without data', '{"version":2,"data":null}'],
])('a record that is %s is quarantined, beside any earlier one', async (_name, text) => {
  const { store, persistence, events, getRecords } = await loadStore({
    watch: text,
    'watch.unreadable.1': 'older',
  });
  store.setState({ radiusM: 60 });
  await persistence.flush();
  expect(events).toEqual(['readFailure']);
  expect(getRecords()).toEqual({
    watch: encodeRecord(60),
    'watch.unreadable.1': 'older',
    'watch.unreadable.2': text,
  });
});

test('a record that cannot even be fetched is never overwritten', async () => {
  const { store, persistence, getRecords } = await loadStore(
    { watch: encodeRecord(75) },
    (storage) => {
      storage.get = () => Promise.reject(new Error('locked'));
    },
  );
  store.setState({ radiusM: 60 });
  expect(await persistence.flush()).toBe(false);
  expect(getRecords()).toEqual({ watch: encodeRecord(75) });
});

test('a read that fails once loses nothing', async () => {
  const { store, events } = await loadStore({ watch: encodeRecord(75) }, (storage) => {
    jest.spyOn(storage, 'get').mockRejectedValueOnce(new Error('locked'));
  });
  expect(store.getState().radiusM).toBe(75);
  expect(events).toEqual([]);
});

test('defaults do not replace a record that was locked at start-up', async () => {
  let getSpy;
  const { persistence, getRecords } = await loadStore({ watch: encodeRecord(75) }, (storage) => {
    getSpy = jest.spyOn(storage, 'get').mockRejectedValue(new Error('locked'));
  });
  getSpy.mockRestore();
  await persistence.flush();
  expect(getRecords()).toEqual({ watch: encodeRecord(75) });
});

test('a failed write is reported once and retried', async () => {
  const { store, persistence, events, fakeDevice, getRecords } = await loadStore();
  fakeDevice.conditions.setState({ diskFull: true });
  store.setState({ radiusM: 50 });
  store.setState({ radiusM: 60 });
  expect(await persistence.flush()).toBe(false);
  fakeDevice.conditions.setState({ diskFull: false });
  expect(await persistence.flush()).toBe(true);
  expect(events).toEqual(['writeFailure', 'writeRecovery']);
  expect(getRecords()).toEqual({ watch: encodeRecord(60) });
});

test('a field that the record lacks takes its default', async () => {
  const { store, events } = await loadStore({ watch: '{"version":2,"data":{}}' });
  expect(store.getState().radiusM).toBe(40);
  expect(events).toEqual([]);
});

test('settings stored without a newer field keep their other values', async () => {
  const settings = JSON.stringify({ version: 1, data: { trackIntervalS: 30 } });
  const harness = await startHarness({ records: { settings } });
  expect(harness.state('settings')).toEqual({ ...DEFAULT_SETTINGS, trackIntervalS: 30 });
});
