import { boundsOfCell } from '../../src/domain/chartCache/cells';
import { startHarness } from './harness';

export const LEDGER_FILE = 'charts/ledger.json';

/** Coastal cells in a row, eastward from the Golden Gate. */
export const coastal = (column) => `coastal-${327 + column}-791`;

/** The north-west corner of a coastal cell, which touches one cell of each band. */
export function viewOf(cell, zoom = 13) {
  const { west, north } = boundsOfCell(cell);
  return { west: west + 0.01, south: north - 0.02, east: west + 0.02, north: north - 0.01, zoom };
}

/** The app with a chart server whose packs weigh 1 MB and take a second each. */
export async function startChartHarness({ limitMb = 500, ...options } = {}) {
  const harness = await startHarness(options);
  harness.services.settings.change({ cacheLimitMb: limitMb });
  const { server, stored } = harness.adapters.packs;

  return Object.assign(harness, {
    server,
    async look(...cells) {
      for (const cell of cells) {
        harness.services.chartCache.noteView(viewOf(cell));
        await harness.wait(3);
      }
    },
    /** The saved cells, having checked that the ledger and the phone agree on them. */
    saved() {
      const cells = Object.keys(harness.state('chartCache').packs).sort();
      const whole = [...stored.values()].filter((pack) => pack.complete);
      expect(whole.map((pack) => pack.cell).sort()).toEqual(cells);
      return cells;
    },
  });
}
