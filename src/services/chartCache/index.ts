import type { Bounds } from '../../domain/chart/bounds';
import {
  bandNeededAt,
  boundsOfCell,
  cellsOfView,
  cellsTouching,
  type ViewedArea,
} from '../../domain/chartCache/cells';
import { savedCells } from '../../domain/chartCache/ledger';
import type { FeatureContext } from '../featureContext';
import { createDownloads } from './downloads';
import { createLocker } from './locker';
import { createPinning } from './pinning';
import { createReach } from './reach';

/** A chart that follows the boat never comes to rest, so its view is sampled rather than awaited. */
const SAMPLE_VIEW_MS = 500;
/** Unfinished downloads and renewals wait this long after start-up, unless a chart is opened. */
const CATCH_UP_AFTER_MS = 60_000;
const CATCH_UP_EVERY_MS = 3_600_000;
const TRUST_REACH_MS = { savedView: 120_000, unsavedView: 10_000 };

/** Keeps every viewed area of the chart for offline use. It touches no pack until it has to. */
export function createChartCache(context: FeatureContext) {
  const {
    adapters: { clock },
    stores,
    subscribeToSelector,
    addCleanup,
    isStopped,
  } = context;
  const { getState, setState } = stores.chartCache;
  const locker = createLocker(context);
  const reach = createReach(context);
  const downloads = createDownloads(context, locker, reach);
  let latestView: ViewedArea | null = null;
  let sampling = false;
  let awake = false;

  function wake(): void {
    if (awake) return;
    awake = true;
    void locker.tidy();
    subscribeToSelector(
      stores.device,
      (device) => device.connected,
      () => {
        void reach.check();
        enterView();
      },
    );
    subscribeToSelector(
      stores.device,
      (device) => device.foreground,
      (shown) => shown && void reach.check(),
    );
    for (const field of ['reach', 'packs', 'viewed', 'pins'] as const)
      subscribeToSelector(stores.chartCache, (cache) => cache[field], downloads.proceed);
  }

  function enterView(): void {
    if (!latestView || isStopped()) return;
    const cells = cellsOfView(latestView);
    const saved = cells.every((cell) => getState().packs[cell]);
    locker.view(cells);
    if (getState().reach === 'online')
      void reach.check(TRUST_REACH_MS[saved ? 'savedView' : 'unsavedView']);
  }

  /** Never in the background: loading the map's engine must not put a night's anchor watch at risk. */
  function catchUp(): void {
    if (!stores.device.getState().foreground || !downloads.hasBacklog()) return;
    wake();
    void reach.check().then(downloads.proceed);
  }

  /** After a change to the limit or to the kept areas. */
  function refit(pins = getState().pins): void {
    setState({ crowdedOut: [] });
    locker.change({ pins });
    enterView();
    downloads.hurry();
    catchUp();
  }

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
    savedBounds(view: ViewedArea): Bounds[] {
      const band = bandNeededAt(view.zoom);
      return band ? cellsTouching(view, band, savedCells(getState().packs)).map(boundsOfCell) : [];
    },

    ...createPinning(context, locker, refit),

    /** Removes all but the kept areas. */
    clear(): Promise<void> {
      latestView = null;
      return locker.clear();
    },

    start(): void {
      addCleanup(
        stores.settings.subscribe(
          (now, before) => now.cacheLimitMb !== before.cacheLimitMb && refit(),
        ),
      );
      addCleanup(
        clock.after(CATCH_UP_AFTER_MS, () =>
          subscribeToSelector(stores.device, (device) => device.foreground, catchUp),
        ),
      );
      addCleanup(clock.every(CATCH_UP_EVERY_MS, catchUp));
      addCleanup(reach.stop);
      addCleanup(downloads.stop);
    },
  };
}
