import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';

import { viewportOf, type Camera, type Size, type Viewport } from '../../../domain/chart/camera';
import { getGlideDurationMs, isSameCamera, type ChartGesture } from '../../../domain/chart/follow';
import type { SurfaceHandle } from '../../../ports/chart';
import { createCameraTracker } from './cameraTracker';

export interface CameraOptions {
  /** A change cancels the active gesture, so that the chart goes to its camera at once. */
  cameraCommandCount?: number;
  /** On layout, a few times a second while the chart moves, and when it stops. */
  onView?(view: Viewport, isGesture: boolean): void;
  /** For every frame of a pan or a pinch, and with null if that is cancelled. */
  onGestureChange?(gesture: ChartGesture | null): void;
  /** The user has finished a pan or a pinch. */
  onHandMove?(from: Camera, to: Viewport): void;
}

/**
 * Moves `surface`, or the plotting sheet where there is none, whenever `target` changes. Only a new
 * `cameraCommandCount` interrupts a gesture.
 */
export function useChartCamera(
  target: Camera,
  size: Size,
  surface: RefObject<SurfaceHandle | null> | null,
  { cameraCommandCount, onView, onGestureChange, onHandMove }: CameraOptions,
) {
  const [initialCamera] = useState(target);
  const [reported, setReported] = useState({ camera: initialCamera, isGesture: false });
  const tracker = useRef<ReturnType<typeof createCameraTracker>>(null);

  const emitGestureMove = useEffectEvent((from: Camera, to: Camera) =>
    onGestureChange?.({ from, to: { ...to, ...size } }),
  );
  const emitGestureEnd = useEffectEvent((from: Camera, to: Camera) =>
    onHandMove?.(from, viewportOf(to, size)),
  );
  useEffect(() => {
    tracker.current = createCameraTracker(initialCamera, {
      onCamera: (camera, isGesture) => setReported({ camera, isGesture }),
      onGestureMove: (from, to) => emitGestureMove(from, to),
      onGestureEnd: (from, to) => emitGestureEnd(from, to),
    });
    return tracker.current.dispose;
  }, [initialCamera]);

  // An engine that is still starting reports a camera of its own, at 0°, 0°.
  const onMove = useCallback(
    (to: Camera, isGesture: boolean) =>
      void (surface && tracker.current?.handleMove(to, isGesture)),
    [surface],
  );
  const currentView = () => ({ ...(tracker.current?.getCamera() ?? initialCamera), ...size });

  function moveSheet(to: Camera, isGesture: boolean): void {
    tracker.current?.handleMove(to, isGesture);
    tracker.current?.reportCamera();
  }

  const handledCommandCount = useRef(cameraCommandCount);
  const moveToTarget = useEffectEvent(() => {
    const from = currentView();
    const isCommand = cameraCommandCount !== handledCommandCount.current;
    handledCommandCount.current = cameraCommandCount;
    if (tracker.current?.isGestureActive()) {
      // Even a move to the same place would end a drag in which the finger has paused.
      if (!isCommand) return;
      tracker.current.cancelGesture();
      onGestureChange?.(null);
    } else if (isSameCamera(from, target)) return;
    if (surface) surface.current?.moveTo(target, getGlideDurationMs(from, target));
    else moveSheet(target, false);
  });
  const takeOverFromSheet = useEffectEvent(() => surface?.current?.moveTo(currentView(), 0));
  useEffect(() => void takeOverFromSheet(), [surface]);
  const { center, zoom, bearingDeg } = target;
  useEffect(() => moveToTarget(), [center.lat, center.lon, zoom, bearingDeg, cameraCommandCount]);

  const view = useMemo(() => viewportOf(reported.camera, size), [reported.camera, size]);
  const emitView = useEffectEvent(() => onView?.(view, reported.isGesture));
  useEffect(() => void emitView(), [view]);

  return { view, currentView, onMove, moveSheet };
}
