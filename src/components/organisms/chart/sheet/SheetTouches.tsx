import { useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { fromScreen, type Camera, type Viewport } from '../../../../domain/chart/camera';
import type { Point } from '../../../../domain/chart/mercator';
import type { SurfaceProps } from '../../../../ports/chart';

/** A finger that strays less than this is pressing, not panning. */
const SLOP_PX = 8;

interface Props extends Pick<SurfaceProps, 'onPress' | 'onLongPress'> {
  view: Viewport;
  onPan(to: Camera): void;
}

/** Pans and presses for the plotting sheet, which has no engine to recognise them. */
export function SheetTouches({ view, onPan, onPress, onLongPress }: Props) {
  const start = useRef({ view, pixel: { x: 0, y: 0 }, pageX: 0, pageY: 0 });

  function noteStart({ nativeEvent }: GestureResponderEvent): boolean {
    const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
    start.current = { view, pixel: { x, y }, pageX, pageY };
    return false;
  }

  const dragOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
    x: nativeEvent.pageX - start.current.pageX,
    y: nativeEvent.pageY - start.current.pageY,
  });

  function pan(event: GestureResponderEvent): void {
    const from = start.current.view;
    const { x, y } = dragOf(event);
    onPan({ ...from, center: fromScreen(from, { x: from.width / 2 - x, y: from.height / 2 - y }) });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponder={(event) => Math.hypot(dragOf(event).x, dragOf(event).y) > SLOP_PX}
      onResponderMove={pan}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onPress(start.current.pixel)}
        onLongPress={() => onLongPress(start.current.pixel)}
      />
    </View>
  );
}
