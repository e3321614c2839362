import type { Cell } from '../domain/chartCache/cells';
import type { StoredPack } from '../domain/chartCache/ledger';

/** What the chart's server makes of a request: `refused` and `missing` speak of the access token. */
export type ChartReach = 'online' | 'offline' | 'refused' | 'missing';

export interface Downloaded {
  sizeBytes: number;
  /** False when the map's storage made do with tiles that it already had. */
  fetched: boolean;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called whenever more of the pack has arrived. */
  onProgress(): void;
}

/** Offline packs, one a cell: base tiles, sea marks and glyphs. The chart draws from them by itself. */
export interface PacksPort {
  /** Asks the server, past any cache. No answer within `HTTP_TIMEOUT_MS` is `offline`. Never rejects. */
  probe(signal: AbortSignal): Promise<ChartReach>;
  list(): Promise<StoredPack[]>;
  /**
   * Starts a pack, finishes an unfinished one or renews a complete one.
   * Rejects on failure or abort, and a complete pack then stays as it was. It may hang for ever.
   */
  download(cell: Cell, options: DownloadOptions): Promise<Downloaded>;
  /** Skips cells that have no pack. */
  remove(cells: Cell[]): Promise<void>;
  /** Empties the map's own cache of recently drawn tiles, which is apart from the packs. */
  clearAmbient(): Promise<void>;
}
