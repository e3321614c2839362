import { setImmediate, setTimeout } from 'node:timers/promises';

import PQueue from 'p-queue';

import { DEFAULT_LIMITS, type LimitListener, type Limits } from '../limits';

/** The work is CPU-bound. A second slot only lets a short request pass a long one. */
const CONCURRENCY = 2;
const OVERLOAD_PAUSE_MS = 10;

/** Bounds the weather work of a process, so that it cannot delay an alarm or exhaust memory. */
export function createWeatherQueue(
  limits: Pick<Limits, 'weatherRequests'> = DEFAULT_LIMITS,
  onLimitExceeded?: LimitListener,
) {
  const queue = new PQueue({ concurrency: CONCURRENCY });
  let lastRejectionMs = -Infinity;

  const getRequestCount = () => queue.pending + queue.size;

  /**
   * Node accepts one connection in each turn of the event loop. If every turn also computed weather,
   * a boat would wait for that work once for each connection ahead of its own.
   */
  async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
    const isOverloaded = performance.now() - lastRejectionMs < OVERLOAD_PAUSE_MS;
    await (isOverloaded ? setTimeout(OVERLOAD_PAUSE_MS) : setImmediate());
    signal.throwIfAborted();
  }

  return {
    getRequestCount,

    /** Whether there is room for another task. False counts as a rejected request. */
    admitRequest(): boolean {
      if (getRequestCount() < limits.weatherRequests) return true;
      lastRejectionMs = performance.now();
      onLimitExceeded?.('weatherRequests');
      return false;
    },

    /** When `signal` aborts, this rejects: a queued task is removed, a running one stops as it yields. */
    runTask: <Result>(
      task: (yieldToEventLoop: () => Promise<void>) => Promise<Result>,
      signal: AbortSignal,
    ): Promise<Result> => queue.add(() => task(() => yieldToEventLoop(signal)), { signal }),
  };
}

export type WeatherQueue = ReturnType<typeof createWeatherQueue>;
