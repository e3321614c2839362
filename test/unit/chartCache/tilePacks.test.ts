import { evictCells } from '../../../src/domain/chartCache/eviction';
import { TILE_PACK_BUDGET, TILE_PACKS_PER_CELL } from '../../../src/domain/chartCache/tilePacks';
import { createCellView, getCoastalCell, startChartHarness } from '../../support/chartCache';

const CELLS = Array.from({ length: 10 }, (_, column) => getCoastalCell(column));
const NEW_CELL = getCoastalCell(10);

async function startAtLimit(tilePackLimit) {
  const harness = await startChartHarness();
  await harness.viewCells(...CELLS);
  harness.server.tilePackLimit = tilePackLimit;
  return harness;
}

test('a cell takes one tile pack for each tileset that has its zooms', () => {
  expect(TILE_PACKS_PER_CELL).toEqual({ passage: 4, coastal: 3, harbour: 2 });
});

test.each([
  ['passage', 185],
  ['coastal', 246],
  ['harbour', 370],
])('small %s packs are evicted beyond %d cells', (band, retainedCount) => {
  const viewed = Array.from({ length: 400 }, (_, column) => `${band}-${column}-1`);
  const packs = Object.fromEntries(viewed.map((cell) => [cell, { sizeBytes: 100 }]));
  const { evictedCells } = evictCells({ packs, viewed, pins: [] }, 500e6, TILE_PACK_BUDGET);
  expect(evictedCells).toEqual(viewed.slice(retainedCount));
});

test('when Mapbox reports its limit, the least recently viewed cells make room', async () => {
  const harness = await startAtLimit(30);
  await harness.viewCells(NEW_CELL);
  expect(harness.getSavedCells()).toEqual([...CELLS.slice(5), NEW_CELL]);
  expect(harness.notices()).toEqual([]);
});

test('a limit error that eviction does not resolve leaves the rest of the cache', async () => {
  const harness = await startAtLimit(0);
  await harness.viewCells(NEW_CELL);
  await harness.wait(120);
  expect(harness.getSavedCells()).toEqual(CELLS.slice(4));
});

test('when pinned areas alone reach the limit, they stay and the user is told', async () => {
  const harness = await startChartHarness();
  harness.server.tilePackLimit = 7;
  harness.services.chartCache.pinArea(createCellView(CELLS[0]));
  await harness.wait(60);
  expect(harness.getSavedCells()).toEqual([CELLS[0], 'passage-10-24']);
  expect(harness.notices()).toEqual([expect.stringContaining('Remove a downloaded area')]);
});
