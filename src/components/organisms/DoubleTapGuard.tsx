import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two presses within this interval count as one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Blocks touches for `DOUBLE_TAP_INTERVAL_MS` after `overlayCount` decreases. Otherwise the second
 * tap on a button that closes a sheet or an alarm would press the control underneath.
 */
export function DoubleTapGuard({ overlayCount }: { overlayCount: number }) {
  const [previousCount, setPreviousCount] = useState(overlayCount);
  const [isBlocking, setBlocking] = useState(false);
  if (overlayCount !== previousCount) {
    setPreviousCount(overlayCount);
    setBlocking(overlayCount < previousCount);
  }
  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
