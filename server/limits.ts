import type { Logger } from './logger';

/** The most that one relay process holds at a time. */
export const DEFAULT_LIMITS = {
  pairings: 50_000,
  endedCodes: 100_000,
  heldRequests: 20_000,
  heldRequestsPerCode: 16,
  /** Running and queued. */
  weatherRequests: 64,
};

export type Limits = typeof DEFAULT_LIMITS;

export type LimitListener = (limit: keyof Limits) => void;

const LOG_INTERVAL_MS = 60_000;

/** Logs each exceeded limit at most once a minute, with its `totalCount` since start-up. */
export function createLimitLogger(logger: Logger, getMonoMs: () => number): LimitListener {
  const counters = new Map<keyof Limits, { totalCount: number; loggedMs: number }>();
  return (limit) => {
    const counter = counters.get(limit) ?? { totalCount: 0, loggedMs: -Infinity };
    counters.set(limit, counter);
    counter.totalCount += 1;
    if (getMonoMs() - counter.loggedMs < LOG_INTERVAL_MS) return;
    counter.loggedMs = getMonoMs();
    logger.warn({ limit, totalCount: counter.totalCount }, 'Limit exceeded');
  };
}
