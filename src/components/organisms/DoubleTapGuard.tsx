import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two presses within this interval count as one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Blocks touches for `DOUBLE_TAP_INTERVAL_MS` after it mounts. */
export function TouchBlocker() {
  const [isBlocking, setBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/**
 * Blocks touches for `DOUBLE_TAP_INTERVAL_MS` after `overlayCount` decreases. Otherwise the second
 * tap on a button that closes a sheet or an alarm would press the control underneath.
 */
export function DoubleTapGuard({ overlayCount }: { overlayCount: number }) {
  const [previousCount, setPreviousCount] = useState(overlayCount);
  const [hasDecreased, setHasDecreased] = useState(false);
  if (overlayCount !== previousCount) {
    setPreviousCount(overlayCount);
    setHasDecreased(overlayCount < previousCount);
  }
  return hasDecreased ? <TouchBlocker key={overlayCount} /> : null;
}
