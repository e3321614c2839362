import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Logger } from '../../logger';
import { getErrorReason } from '../source';
import type { DecodedFile, Field } from './field';
import { listForecastFiles, readFileStamp } from './listing';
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
  const attempts = new Map<string, { stamp: string; retryAtScan: number }>();
  let lastListing = new Map<string, string>();
  let hasListingFailed = false;
  let scanCount = 0;
  let servedFields: Field[] = [];
  let changes: { firstScan: number; lastScan: number; failed: boolean } | null = null;

  function recordChange(failed = false): void {
    changes ??= { firstScan: scanCount, lastScan: scanCount, failed };
    changes.lastScan = scanCount;
    changes.failed ||= failed;
  }

  async function unloadFile(name: string): Promise<void> {
    const file = decoded.get(name);
    decoded.delete(name);
    if (file && !store.isServing(file)) await file.close();
  }

  async function loadFile(name: string, stamp: string): Promise<void> {
    const path = join(directory, name);
    attempts.set(name, { stamp, retryAtScan: Infinity });
    try {
      const file = await decode(path);
      if ((await readFileStamp(path)) !== stamp) return await file.close();
      if (file.skipReason)
        logger.warn(
          { file: name },
          `Skipped part of the forecast file ${name}: ${file.skipReason}.`,
        );
      await unloadFile(name);
      decoded.set(name, file);
      recordChange();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code)
        attempts.set(name, { stamp, retryAtScan: scanCount + RETRY_AFTER_SCANS });
      logger.warn({ file: name }, `Skipped the forecast file ${name}: ${getErrorReason(error)}.`);
      recordChange(true);
    }
  }

  async function listFiles(): Promise<Map<string, string> | null> {
    const listing = await listForecastFiles(directory).catch((error: unknown) => {
      if (!hasListingFailed) logger.error(`Cannot read FORECAST_DIR: ${getErrorReason(error)}.`);
      return null;
    });
    hasListingFailed = !listing;
    return listing;
  }

  async function serveChanges(): Promise<void> {
    if (!changes) return;
    const { firstScan, lastScan, failed } = changes;
    if (scanCount - lastScan < QUIET_SCANS && scanCount - firstScan < MAX_DELAY_SCANS) return;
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
      const listing = await listFiles();
      if (!listing) return;
      scanCount += 1;
      if (!isDeepStrictEqual(listing, lastListing)) recordChange();
      for (const name of attempts.keys()) {
        if (!listing.has(name) && attempts.delete(name)) await unloadFile(name);
      }
      for (const [name, stamp] of listing) {
        const attempt = attempts.get(name);
        const isDue = attempt?.stamp !== stamp || scanCount >= attempt.retryAtScan;
        // A file that has changed since the last scan is still being copied.
        if (isDue && lastListing.get(name) === stamp) await loadFile(name, stamp);
      }
      lastListing = listing;
      await serveChanges();
    },

    async close(): Promise<void> {
      await Promise.all([...decoded.keys()].map(unloadFile));
    },
  };
}
