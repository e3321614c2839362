import type { Map, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { SurfaceProps } from '../../src/ports/chart';

const LONG_PRESS_MS = 500;

/** MapLibre has no long press of its own. */
export function watchPresses(map: Map, on: Pick<SurfaceProps, 'onPress' | 'onLongPress'>): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const cancel = () => clearTimeout(timer);

  function begin(event: MapMouseEvent | MapTouchEvent): void {
    cancel();
    held = false;
    if ('points' in event && event.points.length > 1) return;
    timer = setTimeout(() => {
      held = true;
      on.onLongPress(event.point);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', begin);
  map.on('touchstart', begin);
  for (const end of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'])
    map.on(end, cancel);
  map.on('click', ({ point }) => held || on.onPress(point));
}
