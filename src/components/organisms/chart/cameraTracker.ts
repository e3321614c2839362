import { wrap180, wrap360 } from '../../../domain/angles';
import type { Camera } from '../../../domain/chart/camera';
import type { Dispose } from '../../../ports/dispose';

const REPORT_INTERVAL_MS = 150;

/** A gesture, with the inertia that follows it, has ended once the camera is still for this long. */
const GESTURE_IDLE_MS = 250;

/** An engine may go on flagging frames as a gesture's for this long after it is cancelled. */
const CANCEL_GRACE_MS = 350;

/** Gestures and frames run in real time, like animations, and not on the app's clock. */
function startTimer(delayMs: number, callback: () => void): Dispose {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

interface Listeners {
  onCamera(camera: Camera, isGesture: boolean): void;
  /** Called for every frame of a gesture. */
  onGestureMove(from: Camera, to: Camera): void;
  onGestureEnd(from: Camera, to: Camera): void;
}

/** Throttles an engine's per-frame camera events, and detects where a gesture starts and ends. */
export function createCameraTracker(initialCamera: Camera, listeners: Listeners) {
  let camera = initialCamera;
  let reportedCamera = initialCamera;
  let gestureStart: Camera | null = null;
  let cancelThrottle: Dispose | null = null;
  let cancelIdleTimer: Dispose | null = null;
  let cancelGraceTimer: Dispose | null = null;

  function reportCamera(): void {
    cancelThrottle?.();
    cancelThrottle = null;
    if (camera === reportedCamera) return;
    cancelThrottle = startTimer(REPORT_INTERVAL_MS, reportCamera);
    reportedCamera = camera;
    listeners.onCamera(camera, gestureStart !== null);
  }

  function endGesture(): void {
    const from = gestureStart;
    reportCamera();
    gestureStart = null;
    if (from) listeners.onGestureEnd(from, camera);
  }

  return {
    getCamera: () => camera,
    isGestureActive: () => gestureStart !== null,
    /** Reports the newest camera without waiting. */
    reportCamera,

    handleMove({ center, zoom, bearingDeg }: Camera, isGesture: boolean): void {
      if (isGesture && !cancelGraceTimer) gestureStart ??= camera;
      camera = {
        center: { lat: center.lat, lon: wrap180(center.lon) },
        zoom,
        bearingDeg: wrap360(bearingDeg),
      };
      if (!cancelThrottle) reportCamera();
      if (!gestureStart) return;
      cancelIdleTimer?.();
      cancelIdleTimer = startTimer(GESTURE_IDLE_MS, endGesture);
      listeners.onGestureMove(gestureStart, camera);
    },

    /** Drops the active gesture without calling `onGestureEnd`. */
    cancelGesture(): void {
      gestureStart = null;
      cancelIdleTimer?.();
      cancelGraceTimer = startTimer(CANCEL_GRACE_MS, () => (cancelGraceTimer = null));
    },

    dispose(): void {
      cancelThrottle?.();
      cancelIdleTimer?.();
      cancelGraceTimer?.();
    },
  };
}
