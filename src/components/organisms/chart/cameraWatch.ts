import { wrap180, wrap360 } from '../../../domain/angles';
import type { Camera } from '../../../domain/chart/camera';
import type { Dispose } from '../../../ports/dispose';

const REPORT_EVERY_MS = 150;

/** A hand's move, with the glide that follows it, is over once the chart is still for this long. */
const AT_REST_MS = 250;

/** Gestures and frames run in the screen's own time, like animations, and not on the app's clock. */
function after(delayMs: number, run: () => void): Dispose {
  const timer = setTimeout(run, delayMs);
  return () => clearTimeout(timer);
}

interface Listeners {
  onCamera(camera: Camera, byHand: boolean): void;
  onHandMove(from: Camera, to: Camera): void;
}

/** Thins an engine's report of every frame into a few, and tells where a hand's move began and ended. */
export function watchCamera(first: Camera, listeners: Listeners) {
  let camera = first;
  let reported = first;
  let handFrom: Camera | null = null;
  let stopPause: Dispose | null = null;
  let stopRest: Dispose | null = null;

  function report(): void {
    stopPause?.();
    stopPause = null;
    if (camera === reported) return;
    stopPause = after(REPORT_EVERY_MS, report);
    listeners.onCamera((reported = camera), handFrom !== null);
  }

  function rest(): void {
    const from = handFrom;
    report();
    handFrom = null;
    if (from) listeners.onHandMove(from, camera);
  }

  return {
    camera: () => camera,
    isInHand: () => handFrom !== null,
    /** Reports the newest camera without waiting. */
    report,

    moved({ center, zoom, bearingDeg }: Camera, byHand: boolean): void {
      if (byHand) handFrom ??= camera;
      camera = {
        center: { lat: center.lat, lon: wrap180(center.lon) },
        zoom,
        bearingDeg: wrap360(bearingDeg),
      };
      if (!stopPause) report();
      stopRest?.();
      stopRest = handFrom && after(AT_REST_MS, rest);
    },

    stop(): void {
      stopPause?.();
      stopRest?.();
    },
  };
}
