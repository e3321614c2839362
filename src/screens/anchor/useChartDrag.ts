import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { fromScreen, toScreen, type Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { space } from '../../theme';

interface DragListeners {
  /** Null once the drag has ended, or been interrupted. */
  onDrag: (position: LatLon | null) => void;
  onDrop: (position: LatLon) => void;
}

/** The screen point of a handle at `position`, and the gesture that drags it within `view`. */
export function useChartDrag(view: Viewport, position: LatLon, { onDrag, onDrop }: DragListeners) {
  const point = toScreen(view, position);
  const [startPoint, setStartPoint] = useState<typeof point | null>(null);
  const clampToView = ({ x, y }: typeof point) => ({
    x: Math.max(0, Math.min(view.width, x)),
    y: Math.max(0, Math.min(view.height, y)),
  });

  function getDraggedPosition(event: { translationX: number; translationY: number }): LatLon {
    const { x, y } = startPoint ?? point;
    return fromScreen(view, clampToView({ x: x + event.translationX, y: y + event.translationY }));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(space.xs)
    .onBegin(() => setStartPoint(point))
    .onUpdate((event) => onDrag(getDraggedPosition(event)))
    .onEnd((event, isFinished) => isFinished && onDrop(getDraggedPosition(event)))
    .onFinalize(() => {
      setStartPoint(null);
      onDrag(null);
    });
  const clampedPoint = clampToView(point);
  const isOnChart = clampedPoint.x === point.x && clampedPoint.y === point.y;
  return { point, gesture, isInView: isOnChart || startPoint !== null };
}
