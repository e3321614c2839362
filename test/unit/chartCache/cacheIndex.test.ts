import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  getCoastalCell,
  INDEX_FILE,
  startChartHarness,
  createCellView,
} from '../../support/chartCache';

const [A, B, C] = [0, 1, 2].map(getCoastalCell);
const DAY_MS = 86_400_000;

async function restartDaysLater(harness, days) {
  harness.clock.setWall(harness.clock.nowMs() + days * DAY_MS);
  await harness.restart();
  await harness.wait(65);
}

test('start-up touches neither the packs nor the server', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  const calls = ['probe', 'list', 'download', 'remove'].map((call) =>
    jest.spyOn(harness.adapters.packs, call),
  );
  await restartDaysLater(harness, 24);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
  expect(harness.getSavedCells()).toEqual([A]);
});

test('a kill in mid-download leaves the partial pack uncounted, and the next run finishes it', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 10_000;
  await harness.viewCells(A, B);
  await harness.restart(30);
  expect(harness.adapters.packs.stored.get(A).complete).toBe(false);
  expect(harness.getSavedCells()).toEqual([]);
  await harness.wait(85);
  expect(harness.getSavedCells()).toEqual([A, B]);
});

test('Clear cache removes the partial pack that a kill left', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 10_000;
  await harness.viewCells(A, A);
  await harness.restart(30);
  await harness.services.chartCache.clearCache();
  expect([...harness.adapters.packs.stored.keys()]).toEqual([]);
});

test('a pinned area goes on downloading after a kill', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.pinArea(createCellView(A));
  await harness.wait(2);
  await harness.restart(10);
  expect(harness.getSavedCells()).toHaveLength(1);
  await harness.wait(65);
  expect(harness.getSavedCells()).toHaveLength(3);
});

test('a pack that has vanished is fetched again, and a partial pack that is not required is removed', async () => {
  const harness = await startChartHarness();
  const { stored } = harness.adapters.packs;
  await harness.viewCells(A, B);
  stored.delete(A);
  stored.set(C, { cell: C, sizeBytes: 5, complete: false });
  await harness.restart();
  await harness.viewCells(B);
  expect(harness.server.downloads).toEqual([A, B, A]);
  expect([...stored.keys()].sort()).toEqual([A, B]);
});

test('an unreadable index is quarantined, and the packs are found again with no date', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A, B);
  await harness.set({ connected: false });
  await harness.adapters.files.write(INDEX_FILE, '{"version":1,"da');
  await harness.restart();
  await harness.viewCells(A);
  expect(harness.getSavedCells()).toEqual([A, B]);
  expect(harness.state('chartCache').packs[B].fetchedAtMs).toBeNull();
  expect(await harness.adapters.files.read(`${INDEX_FILE}.unreadable.1`)).toBe('{"version":1,"da');
});

test('a pack is renewed before it is 30 days old', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  await restartDaysLater(harness, 26);
  expect(harness.server.downloads).toEqual([A, A]);
  expect(harness.clock.nowMs() - harness.state('chartCache').packs[A].fetchedAtMs).toBeLessThan(
    10_000,
  );
});

test('a renewal waits for the app to be on screen', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  await harness.set({ foreground: false });
  await restartDaysLater(harness, 26);
  expect(harness.server.downloads).toEqual([A]);
  await harness.set({ foreground: true });
  expect(harness.server.downloads).toEqual([A, A]);
});

test('a failed renewal keeps the old tiles and their date', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  const before = harness.state('chartCache').packs;
  await harness.set({ diskFull: true });
  await restartDaysLater(harness, 40);
  expect(harness.server.downloads.length).toBeGreaterThan(1);
  expect(harness.getSavedCells()).toEqual([A]);
  expect(harness.state('chartCache').packs).toEqual(before);
});

test('a renewal that brings no tiles does not make the pack look new, and is not repeated', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  const { fetchedAtMs } = harness.state('chartCache').packs[A];
  const download = jest
    .spyOn(harness.adapters.packs, 'download')
    .mockResolvedValue({ sizeBytes: 1e6, fetched: false });
  await restartDaysLater(harness, 26);
  await restartDaysLater(harness, 1);
  expect(download).toHaveBeenCalledTimes(1);
  expect(harness.state('chartCache').packs[A].fetchedAtMs).toBe(fetchedAtMs);
});

test('an unreadable index is reported in the user’s words', async () => {
  const harness = await startChartHarness();
  await harness.adapters.files.write(INDEX_FILE, '{');
  await harness.restart();
  expect(harness.notices()).toEqual([expect.stringContaining('offline charts')]);
});

test.each(['v1', 'v1.1'])('the index of %s opens whole', async (release) => {
  const text = readFileSync(
    path.join(__dirname, '../../fixtures/stored', release, 'files', INDEX_FILE),
    'utf8',
  );
  const harness = await startChartHarness();
  await harness.adapters.files.write(INDEX_FILE, text);
  await harness.restart();
  expect(harness.state('chartCache')).toMatchObject(JSON.parse(text).data);
  expect(harness.state('chartCache').pins[0].name).toBe('Ayala Cove ⚓');
});
