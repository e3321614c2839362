import { listSavedCells, type CacheIndex } from './cacheIndex';
import type { Cell } from './cells';
import { getPinnedBytes, listRequestedCells } from './pins';

/** Mapbox's terms let a device keep tiles for 30 days; this leaves five to find Wi-Fi in. */
const RENEW_AFTER_MS = 25 * 24 * 3_600_000;

interface DownloadConditions {
  limitBytes: number;
  nowMs: number;
  isMetered: boolean;
  isAutoSavePaused: boolean;
}

/** The cells to download, in priority order: viewed cells, pinned areas, then renewals. */
export function listPendingDownloads(
  index: CacheIndex,
  { limitBytes, nowMs, isMetered, isAutoSavePaused }: DownloadConditions,
): Cell[] {
  const { packs, viewed, pins } = index;
  const isUnsaved = (cell: Cell) => !packs[cell];
  // A `checkedAtMs` far ahead came from a wrong clock, and would postpone renewal for years.
  const isRenewalDue = (cell: Cell) =>
    Math.abs(nowMs - (packs[cell]?.checkedAtMs ?? 0)) >= RENEW_AFTER_MS;

  const viewedCells = isAutoSavePaused ? [] : viewed.filter(isUnsaved);
  const requestedCells = listRequestedCells(pins).filter(isUnsaved);
  const hasRoomForPins = requestedCells.length > 0 && getPinnedBytes(index) < limitBytes;
  const renewalCells = isMetered ? [] : listSavedCells(packs).filter(isRenewalDue);
  return viewedCells.concat(hasRoomForPins ? requestedCells : [], renewalCells);
}
