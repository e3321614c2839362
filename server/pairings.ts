import { RELAY_PERIOD_MS, type BoatMessage, type PublishResponse } from '../src/domain/relay/wire';
import { DEFAULT_LIMITS, type LimitListener, type Limits } from './limits';

const HOUR_MS = 3_600_000;
/** Counted from the boat's last message. */
const POSITION_TTL_MS = HOUR_MS;
const PAIRING_TTL_MS = 24 * HOUR_MS;
const ENDED_CODE_TTL_MS = 24 * HOUR_MS;
const SWEEP_INTERVAL_MS = 60_000;

export interface RelayClock {
  monoMs(): number;
  after(delayMs: number, run: () => void): () => void;
}

interface Pairing {
  boatId: string;
  message: BoatMessage;
  receivedMs: number;
  readMs: number | null;
  /** Each function responds to one held request. */
  heldRequests: Set<() => void>;
}

interface EndedCode {
  boatId: string;
  endedMs: number;
}

interface Reader {
  /** From the reader's credential, if it has one. */
  boatId?: string;
  isWatcher: boolean;
  after?: string;
}

type ReadResult = { message: BoatMessage; ageS: number; boatId: string } | 'unknown-code' | 'ended';

/** The state and `lastAlarm` stay, so that a watcher that returns late still learns of an alarm. */
const removePosition = ({ anchor: _anchor, fixAgeS: _age, ...rest }: BoatMessage): BoatMessage => ({
  ...rest,
  pos: null,
});

/** The last message under each code. Callers have already authenticated `boatId`. */
export function createPairings(
  clock: RelayClock,
  limits: Limits = DEFAULT_LIMITS,
  onLimitExceeded?: LimitListener,
) {
  const pairings = new Map<string, Pairing>();
  /** Oldest first. */
  const endedCodes = new Map<string, EndedCode>();
  let heldRequestCount = 0;
  let isClosed = false;
  let cancelSweep: (() => void) | null = null;

  const getAgeMs = (sinceMs: number) => clock.monoMs() - sinceMs;
  const getAgeS = (sinceMs: number) => Math.round(getAgeMs(sinceMs)) / 1000;

  function flushHeldRequests({ heldRequests }: Pairing): void {
    for (const respond of [...heldRequests]) respond();
  }

  /** Applies the time limits first, so that no result depends on when the sweep last ran. */
  function getPairing(code: string): Pairing | undefined {
    const pairing = pairings.get(code);
    if (!pairing) return undefined;
    const { message, receivedMs } = pairing;
    if (getAgeMs(receivedMs) >= PAIRING_TTL_MS) {
      pairings.delete(code);
      return undefined;
    }
    if (getAgeMs(receivedMs) >= POSITION_TTL_MS && (message.pos || message.anchor))
      pairing.message = removePosition(message);
    return pairing;
  }

  function getEndedCode(code: string): EndedCode | undefined {
    const ended = endedCodes.get(code);
    if (ended && getAgeMs(ended.endedMs) < ENDED_CODE_TTL_MS) return ended;
    endedCodes.delete(code);
    return undefined;
  }

  function scheduleSweep(): void {
    if (isClosed || cancelSweep) return;
    cancelSweep = clock.after(SWEEP_INTERVAL_MS, () => {
      for (const code of pairings.keys()) getPairing(code);
      for (const code of endedCodes.keys()) if (getEndedCode(code)) break;
      cancelSweep = null;
      if (pairings.size + endedCodes.size > 0) scheduleSweep();
    });
  }

  function findMessage(code: string, boatId?: string): ReadResult {
    const pairing = getPairing(code);
    const ownerId = (pairing ?? getEndedCode(code))?.boatId;
    // A watcher must never be shown another boat that has since been given the same code.
    if (!ownerId || (boatId && boatId !== ownerId)) return 'unknown-code';
    if (!pairing) return 'ended';
    return { message: pairing.message, ageS: getAgeS(pairing.receivedMs), boatId: ownerId };
  }

  function addPairing(code: string, boatId: string, message: BoatMessage): Pairing | undefined {
    if (pairings.size >= limits.pairings) {
      onLimitExceeded?.('pairings');
      return undefined;
    }
    const receivedMs = clock.monoMs();
    const pairing: Pairing = { boatId, message, receivedMs, readMs: null, heldRequests: new Set() };
    pairings.set(code, pairing);
    scheduleSweep();
    return pairing;
  }

  function addEndedCode(code: string, boatId: string): void {
    endedCodes.set(code, { boatId, endedMs: clock.monoMs() });
    scheduleSweep();
    if (endedCodes.size <= limits.endedCodes) return;
    const [oldestCode = code] = endedCodes.keys();
    endedCodes.delete(oldestCode);
    onLimitExceeded?.('endedCodes');
  }

  /** Returns a function that cancels the request, or null if a limit forbids holding it. */
  function holdRequest({ heldRequests }: Pairing, onRelease: () => void): (() => void) | null {
    if (heldRequests.size >= limits.heldRequestsPerCode) return null;
    if (heldRequestCount >= limits.heldRequests) {
      onLimitExceeded?.('heldRequests');
      return null;
    }
    const cancelRequest = () => {
      if (heldRequests.delete(releaseRequest)) heldRequestCount -= 1;
      cancelTimer();
    };
    const releaseRequest = () => {
      cancelRequest();
      onRelease();
    };
    const cancelTimer = clock.after(RELAY_PERIOD_MS, releaseRequest);
    heldRequests.add(releaseRequest);
    heldRequestCount += 1;
    return cancelRequest;
  }

  return {
    findMessage,

    putMessage(
      code: string,
      boatId: string,
      message: BoatMessage,
    ): PublishResponse | 'relay-full' | 'code-taken' | 'ended' {
      const ended = getEndedCode(code);
      if (ended) return ended.boatId === boatId ? 'ended' : 'code-taken';
      const pairing = getPairing(code) ?? addPairing(code, boatId, message);
      if (!pairing) return 'relay-full';
      if (pairing.boatId !== boatId) return 'code-taken';

      const previous = pairing.message;
      const isOutOfOrder = (message.seq ?? Infinity) < (previous.seq ?? 0);
      if (!isOutOfOrder) {
        pairing.message = message;
        pairing.receivedMs = clock.monoMs();
        if (message.sentAt !== previous.sentAt) flushHeldRequests(pairing);
      }
      return {
        watcherAgeS: pairing.readMs === null ? null : getAgeS(pairing.readMs),
        seq: pairing.message.seq ?? null,
      };
    },

    /** Calls `onResult` once. If the request is held, returns a function that cancels it. */
    readMessage(
      code: string,
      reader: Reader,
      onResult: (result: ReadResult) => void,
    ): (() => void) | null {
      const result = findMessage(code, reader.boatId);
      const pairing = typeof result === 'string' ? undefined : pairings.get(code);
      if (pairing && reader.isWatcher) pairing.readMs = clock.monoMs();
      const shouldHold = pairing && !isClosed && String(pairing.message.sentAt) === reader.after;
      const cancelRequest = shouldHold
        ? holdRequest(pairing, () => onResult(findMessage(code, pairing.boatId)))
        : null;
      // Past a limit a watcher falls back to plain polling: it is never rejected.
      if (!cancelRequest) onResult(result);
      return cancelRequest;
    },

    endPairing(code: string, boatId: string): void {
      const pairing = getPairing(code);
      if (getEndedCode(code) || (pairing && pairing.boatId !== boatId)) return;
      pairings.delete(code);
      addEndedCode(code, boatId);
      if (pairing) flushHeldRequests(pairing);
    },

    getUsage: () => ({
      pairings: pairings.size,
      endedCodes: endedCodes.size,
      heldRequests: heldRequestCount,
    }),

    /** Responds to every held request, and holds no more. */
    close(): void {
      isClosed = true;
      cancelSweep?.();
      pairings.forEach(flushHeldRequests);
    },
  };
}

export type Pairings = ReturnType<typeof createPairings>;
