export const MAX_GPX_BYTES = 100_000_000;

/** Keeps the track index under the 2 MB that Android can read back as one value. */
export const MAX_TRACKS = 2000;

export type ImportErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'notGpx'
  | 'encoding'
  | 'malformed'
  | 'truncated'
  | 'tooManyWaypoints'
  | 'tooManyRoutePoints'
  | 'tooManyTracks'
  | 'tooManyBearings'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup'
  | 'unreadable'
  | 'writeFailed';

/** Why a file was refused. `line` goes with `malformed`, and `encoding` with `encoding`. */
export interface ImportFailure {
  code: ImportErrorCode;
  line?: number;
  encoding?: string;
}

export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, cause?: unknown) {
    super(`Import failed with code=${failure.code}`, { cause });
    this.failure = failure;
  }
}
