import { clampZoom, type Camera, type Viewport } from '../domain/chart/camera';
import { courseUpDeg, isPan, WHOLE_OCEAN } from '../domain/chart/follow';
import type { ChartPick } from '../domain/seamarks/pick';
import type { Core } from './core';

/** Where the Chart tab looks, and what the user has picked on it. */
export function createChart({ stores, follow }: Core) {
  const { getState, setState } = stores.chart;

  function steer(): void {
    const { fix, live } = stores.position.getState();
    const { orientation, pannedTo, upDeg } = getState();
    if (orientation === 'northUp' || pannedTo || !fix || !live) return;
    const nextUpDeg = courseUpDeg(upDeg, fix);
    if (nextUpDeg !== upDeg) setState({ upDeg: nextUpDeg });
  }

  function hasNowhereToLook(): boolean {
    const { fix, lastKnown } = stores.position.getState();
    return !(getState().pannedTo ?? fix ?? lastKnown);
  }

  return {
    /** The user has finished a pan or a pinch. */
    noteHandMove(from: Camera, to: Viewport): void {
      const staysOnBoat = !getState().pannedTo && !hasNowhereToLook() && !isPan(from, to);
      setState({ zoom: clampZoom(to.zoom), pannedTo: staysOnBoat ? null : to.center });
    },

    zoomBy(steps: number): void {
      if (hasNowhereToLook()) setState({ pannedTo: WHOLE_OCEAN.center, zoom: WHOLE_OCEAN.zoom });
      setState(({ zoom }) => ({ zoom: clampZoom(Math.round(zoom + steps)) }));
    },

    followBoat(): void {
      setState({ pannedTo: null });
      steer();
    },

    /** Leaves the chart where it is, while the boat sails on. */
    release: ({ center, zoom }: Camera) => setState({ pannedTo: center, zoom }),

    toggleOrientation(): void {
      const wasNorthUp = getState().orientation === 'northUp';
      setState({ orientation: wasNorthUp ? 'courseUp' : 'northUp', upDeg: 0 });
      steer();
    },

    pick: (pick: ChartPick | null) => setState({ pick }),
    acceptNotice: () => setState({ noticeRead: true }),
    start: () => follow(stores.position, ({ fix, live }) => live && fix, steer),
  };
}
