import { readFileSync } from 'node:fs';
import path from 'node:path';

import { coastal, LEDGER_FILE, startChartRig, viewOf } from '../../support/chartCache';

const [A, B, C] = [0, 1, 2].map(coastal);
const DAY_MS = 86_400_000;

async function restartDaysLater(rig, days) {
  rig.clock.setWall(rig.clock.nowMs() + days * DAY_MS);
  await rig.restart();
  await rig.wait(65);
}

test('start-up touches neither the packs nor the server', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  const calls = ['probe', 'list', 'download', 'remove'].map((call) =>
    jest.spyOn(rig.adapters.packs, call),
  );
  await restartDaysLater(rig, 24);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
  expect(rig.saved()).toEqual([A]);
});

test('a kill in mid-download leaves the half pack uncounted, and the next run finishes it', async () => {
  const rig = await startChartRig();
  rig.server.packMs = 10_000;
  await rig.look(A, B);
  await rig.restart(30);
  expect(rig.adapters.packs.stored.get(A).complete).toBe(false);
  expect(rig.saved()).toEqual([]);
  await rig.wait(85);
  expect(rig.saved()).toEqual([A, B]);
});

test('Clear cache removes the partial pack that a kill left', async () => {
  const rig = await startChartRig();
  rig.server.packMs = 10_000;
  await rig.look(A, A);
  await rig.restart(30);
  await rig.services.chartCache.clear();
  expect([...rig.adapters.packs.stored.keys()]).toEqual([]);
});

test('a kept area goes on downloading after a kill', async () => {
  const rig = await startChartRig();
  rig.services.chartCache.keepArea(viewOf(A));
  await rig.wait(2);
  await rig.restart(10);
  expect(rig.saved()).toHaveLength(1);
  await rig.wait(65);
  expect(rig.saved()).toHaveLength(3);
});

test('a pack that has vanished is fetched again, and a half pack that nobody wants is removed', async () => {
  const rig = await startChartRig();
  const { stored } = rig.adapters.packs;
  await rig.look(A, B);
  stored.delete(A);
  stored.set(C, { cell: C, sizeBytes: 5, complete: false });
  await rig.restart();
  await rig.look(B);
  expect(rig.server.downloads).toEqual([A, B, A]);
  expect([...stored.keys()].sort()).toEqual([A, B]);
});

test('an unreadable ledger is set aside, and the packs are found again with no date', async () => {
  const rig = await startChartRig();
  await rig.look(A, B);
  await rig.set({ connected: false });
  await rig.adapters.files.write(LEDGER_FILE, '{"version":1,"da');
  await rig.restart();
  await rig.look(A);
  expect(rig.saved()).toEqual([A, B]);
  expect(rig.state('chartCache').packs[B].fetchedAtMs).toBeNull();
  expect(await rig.adapters.files.read(`${LEDGER_FILE}.unreadable.1`)).toBe('{"version":1,"da');
});

test('a pack is renewed before it is 30 days old', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  await restartDaysLater(rig, 26);
  expect(rig.server.downloads).toEqual([A, A]);
  expect(rig.clock.nowMs() - rig.state('chartCache').packs[A].fetchedAtMs).toBeLessThan(10_000);
});

test('a renewal waits for the app to be on screen', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  await rig.set({ foreground: false });
  await restartDaysLater(rig, 26);
  expect(rig.server.downloads).toEqual([A]);
  await rig.set({ foreground: true });
  expect(rig.server.downloads).toEqual([A, A]);
});

test('a failed renewal keeps the old tiles and their date', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  const before = rig.state('chartCache').packs;
  await rig.set({ diskFull: true });
  await restartDaysLater(rig, 40);
  expect(rig.server.downloads.length).toBeGreaterThan(1);
  expect(rig.saved()).toEqual([A]);
  expect(rig.state('chartCache').packs).toEqual(before);
});

test('a renewal that brings no tiles does not make the pack look new, and is not repeated', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  const { fetchedAtMs } = rig.state('chartCache').packs[A];
  const download = jest
    .spyOn(rig.adapters.packs, 'download')
    .mockResolvedValue({ sizeBytes: 1e6, fetched: false });
  await restartDaysLater(rig, 26);
  await restartDaysLater(rig, 1);
  expect(download).toHaveBeenCalledTimes(1);
  expect(rig.state('chartCache').packs[A].fetchedAtMs).toBe(fetchedAtMs);
});

test('the first version of the ledger opens whole', async () => {
  const text = readFileSync(
    path.join(__dirname, '../../fixtures/stored/v1/files', LEDGER_FILE),
    'utf8',
  );
  const rig = await startChartRig();
  await rig.adapters.files.write(LEDGER_FILE, text);
  await rig.restart();
  expect(rig.state('chartCache')).toMatchObject(JSON.parse(text).data);
  expect(rig.state('chartCache').pins[0].name).toBe('Ayala Cove ⚓');
});
