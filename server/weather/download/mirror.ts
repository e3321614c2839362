import { rangesFor, type ByteRange, type WantedFields } from './inventory';

/** Object stores answer 403 for a file that is not there; 416 means that it is still growing. */
const NOT_YET = [403, 404, 416];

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

/** Fetches from a mirror of NOAA's files. A request fails after `timeoutMs` without a byte. */
export function createMirror(timeoutMs: number, stop: AbortSignal) {
  /**
   * Asks for the first of the ranges. A server that ignores Range sends the whole file, and then all
   * of them are cut from it as it passes. Null if the file is not published.
   */
  async function fetchFirst(url: string, first: ByteRange, others: ByteRange[] = []) {
    const request = new AbortController();
    const abort = () => request.abort(new Error(`no answer for ${timeoutMs / 1000} s`));
    const silence = setTimeout(abort, timeoutMs);
    stop.addEventListener('abort', abort);
    try {
      stop.throwIfAborted();
      const range = `bytes=${first.start}-${first.end === Infinity ? '' : first.end - 1}`;
      const { status, body } = await fetch(url, {
        headers: first === WHOLE_FILE ? {} : { range },
        signal: request.signal,
      });
      if (NOT_YET.includes(status)) return null;
      if (!body || (status !== 200 && status !== 206)) throw new Error(`HTTP status ${status}`);

      const ranges = status === 200 ? [first, ...others] : [first];
      const parts: Uint8Array[] = [];
      let offset = status === 200 ? 0 : first.start;
      let keptBytes = 0;
      for await (const chunk of body) {
        silence.refresh();
        for (const { start, end } of ranges) {
          const part = chunk.subarray(Math.max(0, start - offset), Math.max(0, end - offset));
          if (part.length > 0) parts.push(part);
          keptBytes += part.length;
        }
        offset += chunk.length;
        if (keptBytes > MAX_KEPT_BYTES) throw new Error('the answer is too large');
        if (ranges.every(({ end }) => offset >= end)) break;
      }
      if (ranges.some(({ start, end }) => offset < (end === Infinity ? start + 1 : end)))
        return null;
      return { bytes: Buffer.concat(parts), remaining: status === 200 ? [] : others };
    } finally {
      clearTimeout(silence);
      stop.removeEventListener('abort', abort);
      request.abort();
    }
  }

  return {
    /** A file's wanted fields, as GRIB. Null while the file is missing or unfinished. */
    async fetchFields(url: string, runStamp: string, wanted: WantedFields): Promise<Buffer | null> {
      const inventory = await fetchFirst(`${url}.idx`, WHOLE_FILE);
      let ranges = inventory && rangesFor(inventory.bytes.toString(), runStamp, wanted);
      const parts: Buffer[] = [];
      while (ranges?.[0]) {
        const answer = await fetchFirst(url, ranges[0], ranges.slice(1));
        if (!answer || !isWholeGrib(answer.bytes)) return null;
        parts.push(answer.bytes);
        ranges = answer.remaining;
      }
      return ranges && Buffer.concat(parts);
    },
  };
}

export type Mirror = ReturnType<typeof createMirror>;
