/** Inputs that arrive closer together than this are one delivery. */
const MIN_PERIOD_MS = 500;

/**
 * Predicts the next delivery from the interval between the last two, up to `maxPeriodMs`. Times are
 * monotonic, so a phone that sleeps between its deliveries predicts no wait.
 */
export function createBatchPredictor(maxPeriodMs: number) {
  let deliveredAtMs = -Infinity;
  let nextDeliveryMs = -Infinity;

  return {
    recordInput(monoMs: number): void {
      const periodMs = monoMs - deliveredAtMs;
      if (periodMs < MIN_PERIOD_MS) return;
      deliveredAtMs = monoMs;
      nextDeliveryMs = periodMs <= maxPeriodMs ? monoMs + periodMs : -Infinity;
    },

    /** The time until the next delivery. It is given once, so repeated sleep cannot renew it. */
    takeWaitMs(monoMs: number): number {
      const waitMs = Math.max(0, nextDeliveryMs - monoMs);
      nextDeliveryMs = -Infinity;
      return waitMs;
    },
  };
}
