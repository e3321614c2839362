import { createStore } from 'zustand/vanilla';

import type { GpxSkippedCounts } from '../domain/gpx/contentBuilder';
import type { ImportFailure } from '../domain/importError';

export const IMPORT_KINDS = ['tracks', 'waypoints', 'routes', 'bearings', 'anchorages'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a file holds. Names, points and distance are those of the new items. */
export interface ImportSummary {
  newCounts: Record<ImportKind, number>;
  duplicateCounts: Record<ImportKind, number>;
  firstNames: Partial<Record<ImportKind, string[]>>;
  routePointCount: number;
  trackPointCount: number;
  trackDistanceNm: number;
  /** Null for a backup. */
  skipped: GpxSkippedCounts | null;
  /** Null for a GPX file. */
  backupCreatedAt: string | null;
  changesSettings: boolean;
}

export type ImportStatus =
  | { step: 'reading'; progress: number }
  | { step: 'preview' | 'saving' | 'done'; summary: ImportSummary }
  | { step: 'failed'; failure: ImportFailure };

interface ImportState {
  /** Null unless an import or a restore is on screen. */
  status: ImportStatus | null;
  fileName: string | null;
}

export const createImportStore = () =>
  createStore<ImportState>(() => ({ status: null, fileName: null }));
