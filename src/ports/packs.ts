import type { Cell } from '../domain/chartCache/cells';
import type { StoredPack } from '../domain/chartCache/cacheIndex';

/** Whether the chart server delivers tiles. `refused` and `missing` refer to the access token. */
export type Reachability = 'online' | 'offline' | 'refused' | 'missing';

export interface DownloadResult {
  sizeBytes: number;
  /** False when the map's storage made do with tiles that it already had. */
  fetched: boolean;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called with the total so far whenever more of the pack has arrived, the last part included. */
  onProgress(sizeBytes: number): void;
}

/** The map's storage refused a download because it holds its maximum number of tile packs. */
export class PackLimitError extends Error {
  override name = 'PackLimitError';
}

/** Offline packs, one a cell: base tiles, sea marks and glyphs. The chart draws from them by itself. */
export interface PacksPort {
  /** Without a token the engine cannot run, so not even saved packs are drawn. */
  hasAccessToken(): boolean;
  /** Requests a tile, bypassing any cache. No response within `HTTP_TIMEOUT_MS` is `offline`. */
  probe(signal: AbortSignal): Promise<Reachability>;
  list(): Promise<StoredPack[]>;
  /**
   * Starts a pack, finishes an unfinished one or renews a complete one.
   * Rejects on failure or abort, and a complete pack then stays as it was. It may hang for ever.
   */
  download(cell: Cell, options: DownloadOptions): Promise<DownloadResult>;
  /** Skips cells that have no pack. */
  remove(cells: Cell[]): Promise<void>;
  /** Empties the map's own cache of recently drawn tiles, which is apart from the packs. */
  clearAmbient(): Promise<void>;
}
