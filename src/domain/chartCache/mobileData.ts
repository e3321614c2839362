import { isSameDay } from 'date-fns/isSameDay';

import { BYTES_PER_MB, type CacheIndex } from './cacheIndex';

/** Automatic saving pauses once it has used this much metered data in one local day. */
export const DAILY_MOBILE_DATA_BYTES = 100 * BYTES_PER_MB;

type MobileDataUsage = CacheIndex['mobileData'];

const getBytesUsedToday = (usage: MobileDataUsage, nowMs: number): number =>
  usage && isSameDay(usage.updatedAtMs, nowMs) ? usage.sizeBytes : 0;

export const addMobileData = (
  usage: MobileDataUsage,
  sizeBytes: number,
  nowMs: number,
): MobileDataUsage => ({
  sizeBytes: getBytesUsedToday(usage, nowMs) + sizeBytes,
  updatedAtMs: nowMs,
});

export const isDailyLimitReached = (usage: MobileDataUsage, nowMs: number): boolean =>
  getBytesUsedToday(usage, nowMs) >= DAILY_MOBILE_DATA_BYTES;
