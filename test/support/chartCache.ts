import { getCellBounds } from '../../src/domain/chartCache/cells';
import { startHarness } from './harness';

export const INDEX_FILE = 'charts/ledger.json';

/** Coastal cells in a row, eastward from the Golden Gate. */
export const getCoastalCell = (column) => `coastal-${327 + column}-791`;

/** The north-west corner of a coastal cell, which touches one cell of each band. */
export function createCellView(cell, zoom = 13) {
  const { west, north } = getCellBounds(cell);
  return { west: west + 0.01, south: north - 0.02, east: west + 0.02, north: north - 0.01, zoom };
}

/** The app with a chart server whose packs weigh 1 MB and take a second each. */
export async function startChartHarness({ limitMb = 500, ...options } = {}) {
  const harness = await startHarness(options);
  harness.services.settings.change({ cacheLimitMb: limitMb });
  const { server, stored } = harness.adapters.packs;

  return Object.assign(harness, {
    server,
    async viewCells(...cells) {
      for (const cell of cells) {
        harness.services.chartCache.reportView(createCellView(cell));
        await harness.wait(3);
      }
    },
    /** The saved cells, having checked that the index and the phone agree on them. */
    getSavedCells() {
      const cells = Object.keys(harness.state('chartCache').packs).sort();
      const completePacks = [...stored.values()].filter((pack) => pack.complete);
      expect(completePacks.map((pack) => pack.cell).sort()).toEqual(cells);
      return cells;
    },
  });
}
