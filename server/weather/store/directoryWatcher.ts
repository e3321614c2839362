import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Logger } from '../../logger';
import { getErrorReason } from '../source';
import type { DecodedFile, Field } from './field';
import { listForecastFiles, stampOf } from './listing';
import { hasWind } from './runs';
import type { ForecastStore } from './forecastStore';

/** Changes go into service together, once the directory has been left alone for this many scans. */
const QUIET_SCANS = 2;

/** The maximum number of scans by which a continuously changing file delays the swap. */
const MAX_DELAY_SCANS = 120;

/** For a failure that is not the file's fault, such as a full disk. */
const RETRY_AFTER_SCANS = 300;

/** Whether `next` lacks wind, or has only fallback wind, where `previous` had better. */
function losesWind(previous: Field[], next: Field[]): boolean {
  const isPrimary = ({ isFallback }: Field) => !isFallback;
  if (hasWind(previous.filter(isPrimary))) return !hasWind(next.filter(isPrimary));
  return hasWind(previous) && !hasWind(next);
}

/** Keeps a store in step with a directory of forecast files. Call `scan` about once a second. */
export function watchForecastDirectory(
  directory: string,
  store: ForecastStore,
  decode: (path: string) => Promise<DecodedFile>,
  logger: Logger,
) {
  /** Each file's last readable version. */
  const decoded = new Map<string, DecodedFile>();
  const tried = new Map<string, { stamp: string; retryAtScan: number }>();
  let lastListing = new Map<string, string>();
  let unlistable = false;
  let scans = 0;
  let servedFields: Field[] = [];
  let changes: { firstScan: number; lastScan: number; failed: boolean } | null = null;

  function noteChange(failed = false): void {
    changes ??= { firstScan: scans, lastScan: scans, failed };
    changes.lastScan = scans;
    changes.failed ||= failed;
  }

  async function forget(name: string): Promise<void> {
    const file = decoded.get(name);
    decoded.delete(name);
    if (file && !store.holds(file)) await file.close();
  }

  async function load(name: string, stamp: string): Promise<void> {
    const path = join(directory, name);
    tried.set(name, { stamp, retryAtScan: Infinity });
    try {
      const file = await decode(path);
      if ((await stampOf(path)) !== stamp) return await file.close();
      if (file.leftOut)
        logger.warn({ file: name }, `Skipped part of the forecast file ${name}: ${file.leftOut}.`);
      await forget(name);
      decoded.set(name, file);
      noteChange();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code)
        tried.set(name, { stamp, retryAtScan: scans + RETRY_AFTER_SCANS });
      logger.warn({ file: name }, `Skipped the forecast file ${name}: ${getErrorReason(error)}.`);
      noteChange(true);
    }
  }

  async function list(): Promise<Map<string, string> | null> {
    const listing = await listForecastFiles(directory).catch((error: unknown) => {
      if (!unlistable) logger.error(`Cannot read FORECAST_DIR: ${getErrorReason(error)}.`);
      return null;
    });
    unlistable = !listing;
    return listing;
  }

  async function serveChanges(): Promise<void> {
    if (!changes) return;
    const { firstScan, lastScan, failed } = changes;
    if (scans - lastScan < QUIET_SCANS && scans - firstScan < MAX_DELAY_SCANS) return;
    changes = null;
    const files = [...decoded.values()].reverse();
    const fields = files.flatMap((file) => file.fields);
    // The only forecast was replaced by a file that cannot be read: the last good one stays.
    if (failed && losesWind(servedFields, fields)) return;
    servedFields = fields;
    await store.swap(files);
    logger.info({ fileCount: files.length }, `Forecast files in service: ${files.length}.`);
    if (files.length > 0 && !hasWind(fields))
      logger.warn('Weather answers 404 until the forecast files contain both U and V of the wind.');
  }

  return {
    async scan(): Promise<void> {
      const listing = await list();
      if (!listing) return;
      scans += 1;
      if (!isDeepStrictEqual(listing, lastListing)) noteChange();
      for (const name of tried.keys()) {
        if (!listing.has(name) && tried.delete(name)) await forget(name);
      }
      for (const [name, stamp] of listing) {
        const last = tried.get(name);
        const due = last?.stamp !== stamp || scans >= last.retryAtScan;
        // A file that has changed since the last scan is still being copied.
        if (due && lastListing.get(name) === stamp) await load(name, stamp);
      }
      lastListing = listing;
      await serveChanges();
    },

    async close(): Promise<void> {
      await Promise.all([...decoded.keys()].map(forget));
    },
  };
}
