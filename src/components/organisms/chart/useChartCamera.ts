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
import { glideMs, isSameCamera } from '../../../domain/chart/follow';
import type { SurfaceHandle } from '../../../ports/chart';
import { watchCamera } from './cameraWatch';

export interface CameraListeners {
  /** On layout, a few times a second while the chart moves, and when it stops. */
  onView?(view: Viewport, byHand: boolean): void;
  /** The user has finished a pan or a pinch. */
  onHandMove?(from: Camera, to: Viewport): void;
}

/**
 * Moves the surface, or the plotting sheet where there is none, whenever the wanted camera changes.
 * It never takes the chart out of the user's hand.
 */
export function useChartCamera(
  wanted: Camera,
  size: Size,
  surface: RefObject<SurfaceHandle | null> | null,
  { onView, onHandMove }: CameraListeners,
) {
  const [first] = useState(wanted);
  const [seen, setSeen] = useState({ camera: first, byHand: false });
  const watch = useRef<ReturnType<typeof watchCamera>>(null);

  const tellHandMove = useEffectEvent((from: Camera, to: Camera) =>
    onHandMove?.(from, viewportOf(to, size)),
  );
  useEffect(() => {
    watch.current = watchCamera(first, {
      onCamera: (camera, byHand) => setSeen({ camera, byHand }),
      onHandMove: (from, to) => tellHandMove(from, to),
    });
    return watch.current.stop;
  }, [first]);

  // An engine that is still starting reports a camera of its own, at 0°, 0°.
  const onMove = useCallback(
    (to: Camera, byHand: boolean) => void (surface && watch.current?.moved(to, byHand)),
    [surface],
  );
  const currentView = () => ({ ...(watch.current?.camera() ?? first), ...size });

  function moveSheet(to: Camera, byHand: boolean): void {
    watch.current?.moved(to, byHand);
    watch.current?.report();
  }

  const goToWanted = useEffectEvent(() => {
    const from = currentView();
    // Even a move to the same place would end a drag in which the finger has paused.
    if (watch.current?.isInHand() || isSameCamera(from, wanted)) return;
    if (surface) surface.current?.moveTo(wanted, glideMs(from, wanted));
    else moveSheet(wanted, false);
  });
  const takeOverFromSheet = useEffectEvent(() => surface?.current?.moveTo(currentView(), 0));
  useEffect(() => void takeOverFromSheet(), [surface]);
  const { center, zoom, bearingDeg } = wanted;
  useEffect(() => goToWanted(), [center.lat, center.lon, zoom, bearingDeg]);

  const view = useMemo(() => viewportOf(seen.camera, size), [seen.camera, size]);
  const tellView = useEffectEvent(() => onView?.(view, seen.byHand));
  useEffect(() => void tellView(), [view]);

  return { view, currentView, onMove, moveSheet };
}
