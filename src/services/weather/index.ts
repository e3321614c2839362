import { shallow } from 'zustand/vanilla/shallow';

import { boundsOf, type Bounds } from '../../domain/chart/bounds';
import type { Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { areaFor, areaKey, type Area } from '../../domain/weather/area';
import { canvasFor } from '../../domain/weather/canvas';
import {
  findBestForecast,
  isFresh,
  isSufficient,
  isTooCoarse,
  type SavedForecast,
} from '../../domain/weather/saved';
import { t } from '../../i18n';
import type { Dispose } from '../../ports/dispose';
import {
  EMPTY_STATUS,
  getUsableForecast,
  type ForecastPoint,
  type ForecastStatus,
  type WeatherChoice,
  type WeatherState,
} from '../../store/weatherStore';
import type { FeatureContext } from '../featureContext';
import { createForecastCache } from './cache';
import { createRequests } from './requests';

export function createWeather(context: FeatureContext) {
  const { adapters, stores, ticker, notify, subscribeToSelector, addCleanup, isStopped } = context;
  const { getState, setState } = stores.weather;
  let viewBounds: Bounds | null = null;
  let isChartVisible = false;
  let isAnchorageVisible = false;

  const cache = createForecastCache(adapters, refreshStatuses);
  const requests = createRequests(adapters, (forecast) => {
    if (forecast && !isStopped() && !isSuperseded(forecast)) {
      cache.add(forecast).catch((error: unknown) => {
        context.logger.logError('weather', 'save forecast', error);
        notify({ text: t('weather.notSaved'), tone: 'warning' });
      });
      setState({ acceptsExpired: false });
    }
    refreshStatuses();
  });

  /** Whether a later request for the same area has been answered first. */
  function isSuperseded({ area, fetchedMs }: SavedForecast): boolean {
    const nowMs = adapters.clock.nowMs();
    return (cache.saved() ?? []).some(
      (saved) =>
        areaKey(saved.area) === areaKey(area) &&
        saved.fetchedMs > fetchedMs &&
        isFresh(saved, nowMs),
    );
  }

  /** Adds the area to request to `neededAreas`, unless a saved forecast is sufficient. */
  function getStatus(
    bounds: Bounds,
    previous: ForecastStatus,
    neededAreas: Area[],
  ): ForecastStatus {
    const saved = cache.saved();
    if (!saved) return EMPTY_STATUS;
    const nowMs = adapters.clock.nowMs();
    const { connected } = stores.device.getState();
    const area = areaFor(bounds);
    const fresh = findBestForecast(
      saved.filter((each) => isFresh(each, nowMs)),
      bounds,
    );
    if (connected && !(fresh && isSufficient(fresh, bounds))) neededAreas.push(area);

    const unfinished = saved.filter(({ endMs }) => endMs >= nowMs);
    const best = fresh ?? findBestForecast(unfinished, bounds);
    const forecast = best && cache.open(best);
    if (best && !forecast) {
      // While a file is being read, the previous forecast stays on screen.
      return {
        ...previous,
        expired: previous.forecast !== null && !isFresh(previous.forecast, nowMs),
      };
    }
    const errorCode = connected ? requests.getErrorCode(area) : 'offline';
    const isRequestStalled = errorCode !== null || requests.isSlow(area);
    return {
      forecast,
      expired: best !== fresh,
      isCoarse: best !== null && isRequestStalled && isTooCoarse(best, bounds),
      errorCode: fresh ? null : errorCode,
    };
  }

  function refreshPositionStatus(
    key: 'atPoint' | 'atAnchorage',
    position: LatLon | null,
    neededAreas: Area[],
  ): void {
    const previous = getState()[key];
    setIfChanged(
      key,
      position ? getStatus(boundsOf([position]), previous, neededAreas) : EMPTY_STATUS,
    );
  }

  /** Derives every status from the current state, so the order of responses cannot matter. */
  function refreshStatuses(): void {
    const { layer, point, chosenMs, inView } = getState();
    const { fix, lastKnown } = stores.position.getState();
    const neededAreas: Area[] = [];
    const isActive = stores.device.getState().foreground && !isStopped();
    if (isActive && isChartVisible && viewBounds && layer !== 'off') {
      if (chosenMs !== null && chosenMs <= adapters.clock.nowMs()) setState({ chosenMs: null });
      setIfChanged('inView', getStatus(viewBounds, inView, neededAreas));
      refreshPositionStatus('atPoint', point === 'boat' ? (fix ?? lastKnown) : point, neededAreas);
    }
    if (isActive && isAnchorageVisible) refreshPositionStatus('atAnchorage', fix, neededAreas);
    requests.setNeededAreas(neededAreas);
  }

  function setIfChanged<Key extends keyof WeatherState>(key: Key, value: WeatherState[Key]): void {
    if (!shallow(getState()[key], value)) setState({ [key]: value });
  }

  function applyChanges(changes: Partial<WeatherState>): void {
    setState(changes);
    refreshStatuses();
  }

  return {
    /** Call it for as long as the chart is in view. Out of view, weather uses no data. */
    keepCurrent(): Dispose {
      isChartVisible = true;
      refreshStatuses();
      return () => void (isChartVisible = false);
    },

    /** Keeps `atAnchorage` current. Call it for as long as the Anchor screen is in view. */
    keepAnchorageCurrent(): Dispose {
      isAnchorageVisible = true;
      refreshStatuses();
      return () => {
        isAnchorageVisible = false;
        refreshStatuses();
      };
    },

    setViewport(view: Pick<Viewport, 'zoom' | 'bounds'>): void {
      viewBounds = view.bounds;
      setIfChanged('canvas', canvasFor(view));
      refreshStatuses();
    },

    togglePicker: () => setState(({ pickerOpen }) => ({ pickerOpen: !pickerOpen })),

    chooseLayer(layer: WeatherChoice): void {
      const { canvas } = getState();
      if (layer === 'off') setState({ ...stores.weather.getInitialState(), canvas });
      applyChanges({ layer, pickerOpen: false });
    },

    /** Null is now. */
    chooseTime: (chosenMs: number | null) => setState({ chosenMs }),

    /** Opens the forecast table for `point`, if the chart shows weather. Null closes it. */
    selectPoint: (point: ForecastPoint | null) =>
      applyChanges({
        point: getUsableForecast(getState(), 'inView') && point,
        atPoint: EMPTY_STATUS,
      }),

    acceptExpired: () => setState({ acceptsExpired: true }),

    retryRequests(): void {
      requests.setNeededAreas([]);
      refreshStatuses();
    },

    start(): void {
      subscribeToSelector(stores.device, ({ connected }) => connected, refreshStatuses);
      addCleanup(ticker.onTick(refreshStatuses));
      addCleanup(() => requests.setNeededAreas([]));
    },
  };
}
