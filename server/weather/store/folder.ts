import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { reasonOf, type Log } from '../source';
import type { DecodedFile } from './field';
import { listForecastFiles, stampOf } from './listing';
import { hasEssentialFields } from './runs';
import type { Shelf } from './shelf';

/** Changes go into service together, once the folder has been left alone for this many scans. */
const QUIET_SCANS = 2;

/** The maximum number of scans by which a continuously changing file delays the swap. */
const MAX_DELAY_SCANS = 120;

/** For a failure that is not the file's fault, such as a full disk. */
const RETRY_AFTER_SCANS = 300;

/** Keeps a shelf in step with a folder of forecast files. Call `scan` about once a second. */
export function watchForecastFolder(
  folder: string,
  shelf: Shelf,
  decode: (path: string) => Promise<DecodedFile>,
  log: Log,
) {
  /** Each file's last readable version. */
  const decoded = new Map<string, DecodedFile>();
  const tried = new Map<string, { stamp: string; retryAtScan: number }>();
  let lastListing = new Map<string, string>();
  let unlistable = false;
  let scans = 0;
  let changes: { firstScan: number; lastScan: number; failed: boolean } | null = null;

  function noteChange(failed = false): void {
    changes ??= { firstScan: scans, lastScan: scans, failed };
    changes.lastScan = scans;
    changes.failed ||= failed;
  }

  async function forget(name: string): Promise<void> {
    const file = decoded.get(name);
    decoded.delete(name);
    if (file && !shelf.holds(file)) await file.close();
  }

  async function load(name: string, stamp: string): Promise<void> {
    const path = join(folder, name);
    tried.set(name, { stamp, retryAtScan: Infinity });
    try {
      const file = await decode(path);
      if ((await stampOf(path)) !== stamp) return await file.close();
      if (file.leftOut) log(`Skipped part of the forecast file ${name}: ${file.leftOut}.`);
      await forget(name);
      decoded.set(name, file);
      noteChange();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code)
        tried.set(name, { stamp, retryAtScan: scans + RETRY_AFTER_SCANS });
      log(`Skipped the forecast file ${name}: ${reasonOf(error)}.`);
      noteChange(true);
    }
  }

  async function list(): Promise<Map<string, string> | null> {
    const listing = await listForecastFiles(folder).catch((error: unknown) => {
      if (!unlistable) log(`Cannot read FORECAST_DIR: ${reasonOf(error)}.`);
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
    const isUsable = hasEssentialFields(files.flatMap((file) => file.fields));
    // The only forecast was replaced by a file that cannot be read: the last good one stays.
    if (failed && !isUsable) return;
    await shelf.swap(files);
    log(`Forecast files in service: ${decoded.size}.`);
    if (files.length > 0 && !isUsable)
      log('Weather answers 404 until the forecast files contain all of 10u, 10v and 2t.');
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
