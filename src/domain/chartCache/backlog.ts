import type { Cell } from './cells';
import { savedCells, type Ledger } from './ledger';
import { cellsToKeep, pinnedBytes } from './pins';

/** Mapbox's terms let a device keep tiles for 30 days; this leaves five to find a network in. */
const RENEW_AFTER_MS = 25 * 24 * 3_600_000;

/** What there is to download, most urgent first: viewed areas, kept areas, then renewals. */
export function backlog(ledger: Ledger, limitBytes: number, nowMs: number): Cell[] {
  const { packs, viewed, pins } = ledger;
  const unsaved = (cells: Cell[]) => cells.filter((cell) => !packs[cell]);
  const toKeep = pins.flatMap(({ bounds, paused }) => (paused ? [] : unsaved(cellsToKeep(bounds))));
  // A date far ahead was taken from a wrong clock, and would put renewal off for years.
  const toRenew = savedCells(packs).filter(
    (cell) => Math.abs(nowMs - (packs[cell]?.checkedAtMs ?? 0)) >= RENEW_AFTER_MS,
  );
  const roomToKeep = toKeep.length > 0 && pinnedBytes(ledger) < limitBytes;
  return unsaved(viewed).concat(roomToKeep ? toKeep : [], toRenew);
}
