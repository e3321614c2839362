import { createCellView, getCoastalCell, startChartHarness } from '../../support/chartCache';

const [A, B, C] = [0, 1, 2].map(getCoastalCell);
const DAY_MS = 86_400_000;

/** Views three cells of 50 MB each. */
async function viewThreeCells(metered) {
  const harness = await startChartHarness({ conditions: { metered } });
  harness.server.packBytes = 50e6;
  await harness.viewCells(A, B, C);
  return harness;
}

test('automatic saving pauses after 100 MB of mobile data', async () => {
  const harness = await viewThreeCells(true);
  expect(harness.server.downloads).toEqual([A, B]);
  expect(harness.state('chartCache').isAutoSavePaused).toBe(true);
});

test('Wi-Fi data does not count toward the daily limit', async () => {
  const harness = await viewThreeCells(false);
  await harness.set({ metered: true });
  expect(harness.state('chartCache').isAutoSavePaused).toBe(false);
});

test('the pause survives a restart', async () => {
  const harness = await viewThreeCells(true);
  await harness.restart();
  await harness.viewCells(C);
  expect(harness.getSavedCells()).toEqual([A, B]);
});

test('cells viewed during the pause are saved on Wi-Fi', async () => {
  const harness = await viewThreeCells(true);
  await harness.set({ metered: false });
  await harness.wait(3);
  expect(harness.getSavedCells()).toEqual([A, B, C]);
});

test('saving resumes on the next day', async () => {
  const harness = await viewThreeCells(true);
  harness.clock.setWall(harness.clock.nowMs() + DAY_MS);
  await harness.wait(10);
  await harness.viewCells(C);
  expect(harness.getSavedCells()).toEqual([A, B, C]);
});

test('a requested download runs during the pause and is not counted', async () => {
  const harness = await viewThreeCells(true);
  harness.services.chartCache.pinArea(createCellView(C));
  await harness.wait(5);
  expect(harness.getSavedCells()).toHaveLength(5);
  expect(harness.state('chartCache').mobileData.sizeBytes).toBe(100e6);
});

test('the data of an interrupted download is counted', async () => {
  const harness = await startChartHarness({ conditions: { metered: true } });
  harness.server.packMs = 10_000;
  await harness.viewCells(A, A);
  await harness.set({ connected: false });
  expect(harness.state('chartCache').mobileData.sizeBytes).toBe(500_000);
});

test('a renewal waits for Wi-Fi', async () => {
  const harness = await startChartHarness({ conditions: { metered: true } });
  await harness.viewCells(A);
  harness.clock.setWall(harness.clock.nowMs() + 26 * DAY_MS);
  await harness.restart();
  await harness.viewCells(A);
  expect(harness.server.downloads).toEqual([A]);
  await harness.set({ metered: false });
  expect(harness.server.downloads).toEqual([A, A]);
});
