import { v4 as uuid } from 'uuid';

import { wrapBounds, type Bounds } from '../../domain/chart/bounds';
import {
  bandAt,
  boundsOfCell,
  cellsOfView,
  cellsTouching,
  type Cell,
  type ViewedArea,
} from '../../domain/chartCache/cells';
import { markViewed, savedCells } from '../../domain/chartCache/ledger';
import { estimatePin } from '../../domain/chartCache/pins';
import type { Core } from '../core';
import { createDownloads } from './downloads';
import { createLocker } from './locker';
import { createReach } from './reach';

/** A chart that follows the boat never comes to rest, so its view is sampled rather than awaited. */
const SAMPLE_VIEW_MS = 500;
/** Unfinished downloads and renewals wait this long after start-up, unless a chart is opened. */
const CATCH_UP_AFTER_MS = 60_000;
const CATCH_UP_EVERY_MS = 3_600_000;
const TRUST_REACH_MS = { savedView: 120_000, unsavedView: 10_000 };

/** Keeps every viewed area of the chart for offline use. It touches no pack until it has to. */
export function createChartCache(core: Core) {
  const {
    adapters: { clock },
    stores,
    follow,
    onStop,
    isStopped,
  } = core;
  const { getState } = stores.chartCache;
  const locker = createLocker(core);
  const reach = createReach(core);
  /** Evicted while in view. Asking for them again would download and evict them without end. */
  let crowdedOut: Cell[] = [];
  const downloads = createDownloads(core, locker, reach, (evicted) => crowdedOut.push(...evicted));
  let latestView: ViewedArea | null = null;
  let sampling = false;
  let awake = false;

  function wake(): void {
    if (awake) return;
    awake = true;
    void locker.tidy();
    follow(
      stores.device,
      (device) => device.connected,
      () => {
        void reach.check();
        enterView();
      },
    );
    follow(
      stores.device,
      (device) => device.foreground,
      (shown) => shown && void reach.check(),
    );
    for (const field of ['reach', 'packs', 'viewed', 'pins'] as const)
      follow(stores.chartCache, (cache) => cache[field], downloads.proceed);
  }

  function enterView(): void {
    if (!latestView || isStopped()) return;
    const { packs, viewed } = getState();
    const { connected } = stores.device.getState();
    const cells = cellsOfView(latestView);
    crowdedOut = crowdedOut.filter((cell) => cells.includes(cell));
    // With no network, an area without a pack was blank: nobody has seen it.
    const seen = cells.filter((cell) => packs[cell] || (connected && !crowdedOut.includes(cell)));
    const reordered = markViewed(viewed, seen);
    if (reordered !== viewed) locker.change({ viewed: reordered });
    if (getState().reach === 'online')
      void reach.check(
        TRUST_REACH_MS[cells.every((cell) => packs[cell]) ? 'savedView' : 'unsavedView'],
      );
  }

  function catchUp(): void {
    if (!downloads.hasBacklog()) return;
    wake();
    void reach.check().then(downloads.proceed);
  }

  /** After a change to the limit or to the kept areas. */
  function refit(pins = getState().pins): void {
    crowdedOut = locker.change({ pins });
    downloads.hurry();
    catchUp();
  }

  const pause = (id: string, paused: boolean) =>
    refit(getState().pins.map((pin) => (pin.id === id ? { ...pin, paused } : pin)));

  return {
    /** Cheap enough to call on every frame of a moving chart. */
    noteView(view: ViewedArea): void {
      wake();
      latestView = view;
      if (sampling) return;
      sampling = true;
      clock.after(SAMPLE_VIEW_MS, () => {
        sampling = false;
        enterView();
      });
    },

    /** Where a view can be drawn with no network. */
    savedBounds: (view: ViewedArea): Bounds[] =>
      cellsTouching(view, bandAt(view.zoom) ?? 'passage', savedCells(getState().packs)).map(
        boundsOfCell,
      ),

    /** Pins an area unless its estimate, which this gives, holds a refusal. */
    keepArea(bounds: Bounds, name: string | null = null) {
      const estimate = estimatePin(getState(), bounds, locker.limitBytes());
      if (!estimate.refusal)
        refit([
          { id: uuid(), name, bounds: wrapBounds(bounds), paused: false },
          ...getState().pins,
        ]);
      return estimate;
    },
    cancelPin: (id: string) => pause(id, true),
    resumePin: (id: string) => pause(id, false),
    removePin: (id: string) => refit(getState().pins.filter((pin) => pin.id !== id)),

    /** Removes all but the kept areas. */
    clear(): Promise<void> {
      latestView = null;
      return locker.clear();
    },

    start(): void {
      onStop(
        stores.settings.subscribe(
          (now, before) => now.cacheLimitMb !== before.cacheLimitMb && refit(),
        ),
      );
      onStop(clock.after(CATCH_UP_AFTER_MS, catchUp));
      onStop(clock.every(CATCH_UP_EVERY_MS, catchUp));
      onStop(reach.stop);
      onStop(downloads.stop);
    },
  };
}
