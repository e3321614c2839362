import { RELAY_PERIOD_MS, type BoatMessage, type PublishResponse } from '../src/domain/relay/wire';

const SILENT_FOR_MS = 24 * 3_600_000;
const ENDED_FOR_MS = 10 * 60_000;
const SWEEP_EVERY_MS = 60_000;

const CAPS = { pairings: 50_000, held: 20_000, heldPerCode: 16 };

export type Caps = typeof CAPS;

export interface RelayClock {
  monoMs(): number;
  after(delayMs: number, run: () => void): () => void;
}

interface Pairing {
  boatId: string;
  /** Null once the watch has ended. */
  message: BoatMessage | null;
  changedMs: number;
  readMs: number | null;
  /** Each of these answers one held request. */
  held: Set<() => void>;
}

interface Reader {
  /** From the reader's credential, if it has one. */
  boatId?: string;
  isWatcher: boolean;
  after?: string;
}

type Found = { message: BoatMessage; ageS: number; boatId: string } | 'unknown-code' | 'ended';

/** The last message under each code. Callers have already proved who they are. */
export function createPairings(clock: RelayClock, caps: Caps = CAPS) {
  const byCode = new Map<string, Pairing>();
  let heldCount = 0;
  let closed = false;
  let cancelSweep: (() => void) | null = null;

  const secondsSince = (thenMs: number) => Math.round(clock.monoMs() - thenMs) / 1000;
  const answerHeld = ({ held }: Pairing) => [...held].forEach((answer) => answer());

  function current(code: string): Pairing | undefined {
    const pairing = byCode.get(code);
    const keptMs = pairing?.message ? SILENT_FOR_MS : ENDED_FOR_MS;
    if (pairing && clock.monoMs() - pairing.changedMs < keptMs) return pairing;
    byCode.delete(code);
    return undefined;
  }

  function sweep(): void {
    for (const code of byCode.keys()) current(code);
    cancelSweep = byCode.size > 0 ? clock.after(SWEEP_EVERY_MS, sweep) : null;
  }

  function add(code: string, boatId: string, message: BoatMessage | null): Pairing | undefined {
    if (byCode.size >= caps.pairings) return undefined;
    const changedMs = clock.monoMs();
    const pairing: Pairing = { boatId, message, changedMs, readMs: null, held: new Set() };
    byCode.set(code, pairing);
    if (!closed) cancelSweep ??= clock.after(SWEEP_EVERY_MS, sweep);
    return pairing;
  }

  function replace(pairing: Pairing, message: BoatMessage | null): void {
    const isNews = message?.sentAt !== pairing.message?.sentAt;
    pairing.message = message;
    pairing.changedMs = clock.monoMs();
    if (isNews) answerHeld(pairing);
  }

  function find(code: string, boatId?: string): Found {
    const pairing = current(code);
    // A watcher must never be shown another boat that has since drawn the same code.
    if (!pairing || (boatId && boatId !== pairing.boatId)) return 'unknown-code';
    const { message, changedMs } = pairing;
    return message ? { message, ageS: secondsSince(changedMs), boatId: pairing.boatId } : 'ended';
  }

  return {
    find,

    put(
      code: string,
      boatId: string,
      message: BoatMessage,
    ): PublishResponse | 'relay-full' | 'code-taken' | 'ended' {
      const pairing = current(code) ?? add(code, boatId, message);
      if (!pairing) return 'relay-full';
      if (pairing.boatId !== boatId) return 'code-taken';
      if (!pairing.message) return 'ended';
      const overtaken = (message.seq ?? Infinity) < (pairing.message.seq ?? 0);
      if (!overtaken) replace(pairing, message);
      return {
        watcherAgeS: pairing.readMs === null ? null : secondsSince(pairing.readMs),
        seq: pairing.message.seq ?? null,
      };
    },

    /** Answers once, now or when there is news. Returns a way to give up a held request. */
    read(code: string, reader: Reader, onAnswer: (found: Found) => void): () => void {
      const found = find(code, reader.boatId);
      const pairing = typeof found === 'string' ? undefined : current(code);
      if (pairing && reader.isWatcher) pairing.readMs = clock.monoMs();
      const upToDate = pairing && String(pairing.message?.sentAt) === reader.after;
      // Past a cap a watcher falls back to plain polling: it is never turned away.
      if (!upToDate || closed || heldCount >= caps.held || pairing.held.size >= caps.heldPerCode) {
        onAnswer(found);
        return () => {};
      }

      const release = () => {
        if (pairing.held.delete(answer)) heldCount -= 1;
        cancelTimer();
      };
      const answer = () => {
        release();
        onAnswer(find(code, pairing.boatId));
      };
      const cancelTimer = clock.after(RELAY_PERIOD_MS, answer);
      pairing.held.add(answer);
      heldCount += 1;
      return release;
    },

    end(code: string, boatId: string): void {
      const pairing = current(code) ?? add(code, boatId, null);
      if (pairing?.boatId === boatId && pairing.message) replace(pairing, null);
    },

    /** Answers every held request, and holds no more. */
    close(): void {
      closed = true;
      cancelSweep?.();
      byCode.forEach(answerHeld);
    },
  };
}

export type Pairings = ReturnType<typeof createPairings>;
