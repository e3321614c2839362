const REQUIRED_DELIVERY_COUNT = 3;
const STREAM_GAP_MS = 60_000;
/** Wall time that advances this much more than monotonic time indicates deep sleep. */
const MIN_SLEEP_MS = 1000;

/**
 * Returns a function that gives the age of a delivery's newest fix.
 *
 * The first fixes are compared with wall time, so that a cached one is never shown as live. In a
 * continuous stream, the lowest lag so far counts as no delay, so that a phone whose clock is wrong
 * still has live instruments.
 */
export function createFixAge(): (fixMs: number, wallMs: number, monoMs: number) => number {
  let streamDeliveryCount = 0;
  let awakeDeliveryCount = 0;
  let minLagMs = Infinity;
  /** The lag that counts as no delay. -Infinity until a stream has established it. */
  let baselineLagMs = -Infinity;
  let previous = { wallMs: -Infinity, monoMs: 0 };

  return (fixMs, wallMs, monoMs) => {
    const wallStepMs = wallMs - previous.wallMs;
    const sleptMs = wallStepMs - (monoMs - previous.monoMs);
    // Sleep lowers every lag by `sleptMs`. A clock change does not, so the baseline is measured again.
    if (wallStepMs > STREAM_GAP_MS || sleptMs >= MIN_SLEEP_MS) {
      awakeDeliveryCount = 0;
      minLagMs = Infinity;
      baselineLagMs = wallStepMs > STREAM_GAP_MS ? -Infinity : baselineLagMs - sleptMs;
    }
    const lagMs = monoMs - fixMs;
    streamDeliveryCount = wallStepMs > STREAM_GAP_MS ? 1 : streamDeliveryCount + 1;
    awakeDeliveryCount += 1;
    minLagMs = Math.min(minLagMs, lagMs);
    previous = { wallMs, monoMs };

    const wallAgeMs = Math.max(0, wallMs - fixMs);
    const isFirstBaseline = streamDeliveryCount === REQUIRED_DELIVERY_COUNT;
    if (isFirstBaseline || awakeDeliveryCount >= REQUIRED_DELIVERY_COUNT) baselineLagMs = minLagMs;
    return Math.min(wallAgeMs, Math.max(0, lagMs - baselineLagMs));
  };
}
