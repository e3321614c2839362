import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { createManualClock } from '../../dev/headless/clock';
import { createHandset } from '../../dev/headless/handset';
import { createMemoryStorage } from '../../dev/headless/storage';
import { createRecords } from '../../src/store/records';

async function open(stored = {}, adjust = (_storage) => {}) {
  const handset = createHandset(createManualClock());
  const storage = createMemoryStorage(handset);
  for (const [key, text] of Object.entries(stored)) storage.records.set(key, text);
  adjust(storage);
  const troubles = [];
  const records = createRecords(storage, (trouble) => troubles.push(trouble));
  const store = records.keep(
    createStore(() => ({ radiusM: 40, passing: 0 })),
    {
      key: 'watch',
      version: 2,
      schema: z.object({ radiusM: z.number() }),
      migrations: { 1: ({ radius }) => ({ radiusM: radius }) },
    },
  );
  await records.loaded();
  return { store, records, troubles, handset, all: () => Object.fromEntries(storage.records) };
}

const record = (radiusM) => JSON.stringify({ version: 2, data: { radiusM } });

test('only the fields of the schema are kept, with the version', async () => {
  const { store, records, all } = await open();
  store.setState({ passing: 1 });
  await records.flush();
  expect(all()).toEqual({});
  store.setState({ radiusM: 60 });
  await records.flush();
  expect(all()).toEqual({ watch: record(60) });
});

test('an older version is migrated', async () => {
  const { store } = await open({ watch: '{"version":1,"data":{"radius":75}}' });
  expect(store.getState().radiusM).toBe(75);
});

test.each([
  ['torn', '{"version":2,"da'],
  ['of the wrong shape', '{"version":2,"data":{"radiusM":"wide"}}'],
  ['from a later release', '{"version":3,"data":{"radiusM":50}}'],
  ['null', 'null'],
])('a record that is %s is set aside, beside any earlier one', async (_name, text) => {
  const { store, records, troubles, all } = await open({
    watch: text,
    'watch.unreadable.1': 'older',
  });
  store.setState({ radiusM: 60 });
  await records.flush();
  expect(troubles).toEqual(['setAside']);
  expect(all()).toEqual({
    watch: record(60),
    'watch.unreadable.1': 'older',
    'watch.unreadable.2': text,
  });
});

test('a record that cannot even be fetched is never overwritten', async () => {
  const { store, records, all } = await open({ watch: record(75) }, (storage) => {
    storage.get = () => Promise.reject(new Error('locked'));
  });
  store.setState({ radiusM: 60 });
  expect(await records.flush()).toBe(false);
  expect(all()).toEqual({ watch: record(75) });
});

test('a read that fails once loses nothing', async () => {
  const { store, troubles } = await open({ watch: record(75) }, (storage) => {
    jest.spyOn(storage, 'get').mockRejectedValueOnce(new Error('locked'));
  });
  expect(store.getState().radiusM).toBe(75);
  expect(troubles).toEqual([]);
});

test('defaults do not replace a record that was locked at start-up', async () => {
  let getSpy;
  const { records, all } = await open({ watch: record(75) }, (storage) => {
    getSpy = jest.spyOn(storage, 'get').mockRejectedValue(new Error('locked'));
  });
  getSpy.mockRestore();
  await records.flush();
  expect(all()).toEqual({ watch: record(75) });
});

test('a failed write is reported once and retried', async () => {
  const { store, records, troubles, handset, all } = await open();
  handset.conditions.setState({ diskFull: true });
  store.setState({ radiusM: 50 });
  store.setState({ radiusM: 60 });
  expect(await records.flush()).toBe(false);
  handset.conditions.setState({ diskFull: false });
  expect(await records.flush()).toBe(true);
  expect(troubles).toEqual(['saveFailed']);
  expect(all()).toEqual({ watch: record(60) });
});
