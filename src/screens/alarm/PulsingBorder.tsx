import { useCallback } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useInView } from '../../hooks/useInView';
import { makeStyles, radius } from '../../theme';

const HALF_PERIOD_MS = 600;
const MIN_OPACITY = 0.2;

/** It is steady if the user has asked the system for reduced motion. */
export function PulsingBorder() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useInView(
    useCallback(() => {
      if (isMotionReduced) return;
      opacity.set(1);
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), -1, true));
      return () => cancelAnimation(opacity);
    }, [isMotionReduced, opacity]),
  );
  return <Animated.View testID="alarm-border" style={[styles.border, animatedStyle]} />;
}

const useStyles = makeStyles(({ colors, tablet }) => ({
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: tablet ? 12 : 6,
    borderColor: colors.danger,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
}));
