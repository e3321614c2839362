import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DOUBLE_TAP_SLOP_PX, type DoubleTapGuard } from '../doubleTapGuard';

/**
 * An invisible square around the latest press. It takes the second tap of a double tap, which
 * would otherwise reach what is not an `AppPressable`: a chart, the anchor pin, a slider or a field.
 */
export function DoubleTapShield({ guard }: { guard: DoubleTapGuard }) {
  const press = useStore(guard.store, (state) => state.recentPress);
  const originView = useRef<View>(null);
  const [origin, setOrigin] = useState({ pageX: 0, pageY: 0 });

  useLayoutEffect(() => {
    if (!press) return;
    originView.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      setOrigin({ pageX, pageY }),
    );
  }, [press]);

  // The interval starts after the render, so that a slow screen cannot use it up.
  useEffect(() => (press ? guard.scheduleExpiry() : undefined), [guard, press]);

  return (
    <>
      <View ref={originView} collapsable={false} style={styles.origin} />
      {press && (
        // On Android, gestures pass through a transparent view that has no gesture of its own.
        <GestureDetector gesture={Gesture.Tap().runOnJS(true)}>
          <View
            collapsable={false}
            style={[
              styles.shield,
              { left: press.pageX - origin.pageX, top: press.pageY - origin.pageY },
            ]}
          />
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP_PX,
    height: 2 * DOUBLE_TAP_SLOP_PX,
    margin: -DOUBLE_TAP_SLOP_PX,
  },
});
