import { v4 as uuid } from 'uuid';

import { wrapBounds, type Bounds } from '../../domain/chart/bounds';
import { listSavedCells, type CacheIndex, type Pin } from '../../domain/chartCache/cacheIndex';
import {
  filterCellsInBounds,
  getCellBounds,
  getRequiredBand,
  type ViewedArea,
} from '../../domain/chartCache/cells';
import { estimatePin, type PinEstimate } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';
import { createCacheCoordinator } from './coordinator';

/** A chart that follows the boat is never idle, so its view is sampled instead of debounced. */
const VIEW_SAMPLE_INTERVAL_MS = 500;
/** Unfinished downloads and renewals wait this long after start-up, unless a chart is opened. */
const RESUME_DELAY_MS = 60_000;
const RESUME_INTERVAL_MS = 3_600_000;

/**
 * Saves every viewed area of the chart for offline use. It passes user actions and device events to
 * the coordinator, and touches no pack until a chart is shown or a download is due.
 */
export function createChartCache(context: ServiceContext) {
  const { adapters, stores, subscribeToSelector, addCleanup, isStopped } = context;
  const { clock } = adapters;
  const { getState } = stores.chartCache;
  const coordinator = createCacheCoordinator(context);
  let latestView: ViewedArea | null = null;
  let isSampleScheduled = false;
  let isActive = false;

  function recordLatestView(): void {
    if (latestView && !isStopped()) coordinator.recordView(latestView);
  }

  function handleConnectionChange(): void {
    void coordinator.checkServer();
    recordLatestView();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) void coordinator.checkServer();
  }

  function activateCache(): void {
    if (isActive) return;
    isActive = true;
    void coordinator.waitUntilSynced();
    subscribeToSelector(stores.device, (device) => device.connected, handleConnectionChange);
    subscribeToSelector(stores.device, (device) => device.foreground, handleForegroundChange);
    subscribeToSelector(stores.device, (device) => device.metered, coordinator.updateQueue);
  }

  /** Never in the background: loading the map engine must not put a night's anchor watch at risk. */
  function resumeDownloads(): void {
    if (!stores.device.getState().foreground) return;
    coordinator.updateQueue();
    if (!coordinator.hasPendingDownloads()) return;
    activateCache();
    void coordinator.checkServer();
  }

  function applyUserChange(changes: Partial<CacheIndex>): void {
    coordinator.applyUserChange(changes);
    recordLatestView();
    resumeDownloads();
  }

  function updatePin(id: string, changes: Partial<Pin>): void {
    const pins = getState().pins.map((pin) => (pin.id === id ? { ...pin, ...changes } : pin));
    applyUserChange({ pins });
  }

  function getUnusedPinName(number = 1): string {
    const name = t('offline.pins.name', { number });
    return getState().pins.some((pin) => pin.name === name) ? getUnusedPinName(number + 1) : name;
  }

  return {
    /** Cheap enough to call on every frame of a moving chart. */
    reportView(view: ViewedArea): void {
      activateCache();
      latestView = view;
      if (isSampleScheduled) return;
      isSampleScheduled = true;
      clock.after(VIEW_SAMPLE_INTERVAL_MS, () => {
        isSampleScheduled = false;
        recordLatestView();
      });
    },

    /** The bounds of each saved cell that can draw part of `view` with no network. */
    listSavedBounds(view: ViewedArea): Bounds[] {
      const band = getRequiredBand(view.zoom);
      if (!band) return [];
      return filterCellsInBounds(view, band, listSavedCells(getState().packs)).map(getCellBounds);
    },

    /** Checks the index against the disk and resumes downloads, so that each area's status is true. */
    refreshPins(): void {
      if (getState().pins.length === 0) return;
      activateCache();
      void coordinator.checkServer();
    },

    /** Opens the download sheet for a view, or closes it with null. */
    setSheetView: coordinator.setSheetView,

    /** Pins `bounds`, unless the returned estimate has an `errorCode`. */
    pinArea(bounds: Bounds): PinEstimate {
      const estimate = estimatePin(getState(), bounds, coordinator.getLimitBytes());
      if (estimate.errorCode) return estimate;
      const pin = {
        id: uuid(),
        name: getUnusedPinName(),
        bounds: wrapBounds(bounds),
        paused: false,
      };
      applyUserChange({ pins: [pin, ...getState().pins] });
      return estimate;
    },
    pausePin: (id: string) => updatePin(id, { paused: true }),
    resumePin: (id: string) => updatePin(id, { paused: false }),
    renamePin: (id: string, name: string) => updatePin(id, { name }),
    removePin: (id: string) =>
      applyUserChange({ pins: getState().pins.filter((pin) => pin.id !== id) }),

    /** Removes all but the pinned areas. */
    clearCache(): Promise<void> {
      latestView = null;
      return coordinator.clearCache();
    },

    start(): void {
      addCleanup(
        stores.settings.subscribe((settings, previous) => {
          if (settings.cacheLimitMb !== previous.cacheLimitMb) applyUserChange({});
        }),
      );
      addCleanup(
        clock.after(RESUME_DELAY_MS, () =>
          subscribeToSelector(stores.device, (device) => device.foreground, resumeDownloads),
        ),
      );
      addCleanup(clock.every(RESUME_INTERVAL_MS, resumeDownloads));
      addCleanup(coordinator.dispose);
    },
  };
}
