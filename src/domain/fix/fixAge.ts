const DELIVERIES_TO_TRUST = 3;
const STREAM_GAP_MS = 60_000;

/**
 * Returns a function that tells how old the newest fix of a delivery is.
 *
 * The phone's clock judges the first fixes, so that a cached one is never shown as live. Once fixes
 * keep coming, the quickest delivery so far counts as no delay, so that a phone whose clock is
 * wrong still has live instruments.
 */
export function createFixAge(): (fixMs: number, wallMs: number, monoMs: number) => number {
  let deliveries = 0;
  let leastLagMs = Infinity;
  let lastWallMs = -Infinity;

  return (fixMs, wallMs, monoMs) => {
    // The monotonic clock may stand still while the phone sleeps.
    if (wallMs - lastWallMs > STREAM_GAP_MS) {
      deliveries = 0;
      leastLagMs = Infinity;
    }
    const lagMs = monoMs - fixMs;
    deliveries += 1;
    leastLagMs = Math.min(leastLagMs, lagMs);
    lastWallMs = wallMs;

    const byPhoneMs = Math.max(0, wallMs - fixMs);
    return deliveries < DELIVERIES_TO_TRUST ? byPhoneMs : Math.min(byPhoneMs, lagMs - leastLagMs);
  };
}
