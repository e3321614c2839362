import { setTimeout as delay } from 'node:timers/promises';

import { findByteRanges, type ByteRange, type FieldSelection } from './inventory';

/** 416 means that the file is still growing. `fetchUnlessBlocked` explains 403. */
const UNAVAILABLE_STATUSES = [403, 404, 416];

/** Far more than any one step's fields. */
const MAX_KEPT_BYTES = 64 * 2 ** 20;

const WHOLE_FILE: ByteRange = { start: 0, end: Infinity };

/** Whether the bytes are whole GRIB 2 messages, end to end. */
function isWholeGrib(bytes: Buffer): boolean {
  for (let start = 0; start + 16 <= bytes.length;) {
    const end = start + Number(bytes.readBigUInt64BE(start + 8));
    const marks = [start, end - 4].map((at) => bytes.toString('latin1', at, at + 4));
    if (end <= start || marks.join() !== 'GRIB,7777') return false;
    if (end === bytes.length) return true;
    start = end;
  }
  return false;
}

export class MirrorBlockedError extends Error {
  constructor(status: number) {
    super(`the mirror is blocking this host (HTTP status ${status})`);
  }
}

interface MirrorOptions {
  /** A request fails after this long without a byte. */
  timeoutMs: number;
  /** The least time between the starts of two requests. */
  requestIntervalMs: number;
  signal: AbortSignal;
}

interface RangeResponse {
  status: number;
  /** Null if the file is unavailable or shorter than the ranges. */
  content: { bytes: Buffer; remaining: ByteRange[] } | null;
}

/** Fetches from a mirror of NOAA's files. Calls must not overlap. */
export function createMirror({ timeoutMs, requestIntervalMs, signal }: MirrorOptions) {
  let nextRequestMs = 0;
  /** The last request that the mirror did not answer with 403. Null after a block. */
  let controlRequest: { url: string; range: ByteRange } | null = null;
  let wasForbidden = false;

  async function waitForRateLimit(): Promise<void> {
    const waitMs = Math.ceil(nextRequestMs - performance.now());
    if (waitMs > 0) await delay(waitMs, null, { signal });
    nextRequestMs = performance.now() + requestIntervalMs;
  }

  /**
   * Requests the range `first`. A server that ignores Range sends the whole file, and then `others`
   * are also cut from it as it passes.
   */
  async function fetchRange(
    url: string,
    first: ByteRange,
    others: ByteRange[] = [],
  ): Promise<RangeResponse> {
    await waitForRateLimit();
    const request = new AbortController();
    const abort = () => request.abort(new Error(`no answer for ${timeoutMs / 1000} s`));
    const idleTimer = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);
    try {
      signal.throwIfAborted();
      const range = `bytes=${first.start}-${first.end === Infinity ? '' : first.end - 1}`;
      const { status, body } = await fetch(url, {
        headers: first === WHOLE_FILE ? {} : { range },
        signal: request.signal,
      });
      if (status === 429) throw new MirrorBlockedError(status);
      if (UNAVAILABLE_STATUSES.includes(status)) return { status, content: null };
      if (!body || (status !== 200 && status !== 206)) throw new Error(`HTTP status ${status}`);

      const ranges = status === 200 ? [first, ...others] : [first];
      const parts: Uint8Array[] = [];
      let offset = status === 200 ? 0 : first.start;
      let keptBytes = 0;
      for await (const chunk of body) {
        idleTimer.refresh();
        for (const { start, end } of ranges) {
          const part = chunk.subarray(Math.max(0, start - offset), Math.max(0, end - offset));
          if (part.length > 0) parts.push(part);
          keptBytes += part.length;
        }
        offset += chunk.length;
        if (keptBytes > MAX_KEPT_BYTES)
          throw new Error(`the response exceeds ${MAX_KEPT_BYTES} bytes`);
        if (ranges.every(({ end }) => offset >= end)) break;
      }
      if (ranges.some(({ start, end }) => offset < (end === Infinity ? start + 1 : end)))
        return { status, content: null };
      const remaining = status === 200 ? [] : others;
      return { status, content: { bytes: Buffer.concat(parts), remaining } };
    } finally {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abort);
      request.abort();
    }
  }

  /**
   * A mirror answers 403 when it blocks a client, and some also do for a path that does not exist.
   * Repeating the control request tells them apart: only a block changes its status to 403.
   */
  async function fetchUnlessBlocked(url: string, range: ByteRange, others?: ByteRange[]) {
    const { status, content } = await fetchRange(url, range, others);
    wasForbidden = status === 403;
    if (!wasForbidden) controlRequest = { url, range };
    else if (controlRequest) {
      const control = await fetchRange(controlRequest.url, controlRequest.range);
      if (control.status === 403) {
        controlRequest = null;
        throw new MirrorBlockedError(status);
      }
    }
    return content;
  }

  return {
    /** Whether every response since start-up, or since a block, has been 403. */
    hasOnlyForbidden: () => wasForbidden && !controlRequest,

    /** A file's selected fields, as GRIB. Null while the file is missing or unfinished. */
    async fetchFields(
      url: string,
      runStamp: string,
      fields: FieldSelection,
    ): Promise<Buffer | null> {
      const inventory = await fetchUnlessBlocked(`${url}.idx`, WHOLE_FILE);
      let ranges = inventory && findByteRanges(inventory.bytes.toString(), runStamp, fields);
      const parts: Buffer[] = [];
      while (ranges?.[0]) {
        const content = await fetchUnlessBlocked(url, ranges[0], ranges.slice(1));
        if (!content || !isWholeGrib(content.bytes)) return null;
        parts.push(content.bytes);
        ranges = content.remaining;
      }
      return ranges && Buffer.concat(parts);
    },
  };
}

export type Mirror = ReturnType<typeof createMirror>;
