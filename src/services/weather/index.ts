import { shallow } from 'zustand/vanilla/shallow';

import { boundsOf, type Bounds } from '../../domain/chart/bounds';
import type { Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { areaFor, areaKey, type Area } from '../../domain/weather/area';
import { canvasFor } from '../../domain/weather/canvas';
import { bestFor, isFresh, suffices, type SavedForecast } from '../../domain/weather/saved';
import { t } from '../../i18n';
import type { Dispose } from '../../ports/dispose';
import {
  NO_OUTLOOK,
  usableForecast,
  type Outlook,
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
  let onShow = false;

  const cache = createForecastCache(adapters, review);
  const requests = createRequests(adapters, (forecast) => {
    if (forecast && !isStopped() && !isSuperseded(forecast)) {
      cache.add(forecast).catch((error: unknown) => {
        context.logger.logError('weather', 'save forecast', error);
        notify({ text: t('weather.notSaved'), tone: 'warning' });
      });
      setState({ acceptsExpired: false });
    }
    review();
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

  /** Adds to `needed` the area to ask for, if what is on the phone does not suffice. */
  function outlookFor(bounds: Bounds, last: Outlook, needed: Area[]): Outlook {
    const saved = cache.saved();
    if (!saved) return NO_OUTLOOK;
    const nowMs = adapters.clock.nowMs();
    const { connected } = stores.device.getState();
    const area = areaFor(bounds);
    const fresh = bestFor(
      saved.filter((each) => isFresh(each, nowMs)),
      bounds,
    );
    if (connected && !(fresh && suffices(fresh, bounds))) needed.push(area);

    const lasting = saved.filter(({ endMs }) => endMs >= nowMs);
    const best = fresh ?? bestFor(lasting, bounds);
    const forecast = best && cache.open(best);
    // While a file is being read, the chart keeps what it has.
    if (best && !forecast) return last;
    const trouble = connected ? requests.troubleWith(area) : 'offline';
    return { forecast, expired: best !== fresh, trouble: fresh ? null : trouble };
  }

  /** Works everything out from where the chart is now, so the order of answers cannot matter. */
  function review(): void {
    const { layer, point, chosenMs, inView, atPoint } = getState();
    const needed: Area[] = [];
    const watched = onShow && stores.device.getState().foreground && !isStopped();
    if (watched && viewBounds && layer !== 'off') {
      if (chosenMs !== null && chosenMs <= adapters.clock.nowMs()) setState({ chosenMs: null });
      update('inView', outlookFor(viewBounds, inView, needed));
      update('atPoint', point ? outlookFor(boundsOf([point]), atPoint, needed) : NO_OUTLOOK);
    }
    requests.need(needed);
  }

  function update<Key extends keyof WeatherState>(key: Key, value: WeatherState[Key]): void {
    if (!shallow(getState()[key], value)) setState({ [key]: value });
  }

  function change(changes: Partial<WeatherState>): void {
    setState(changes);
    review();
  }

  return {
    /** For as long as the chart is on show. Out of sight, weather uses no data. */
    keepCurrent(): Dispose {
      onShow = true;
      review();
      return () => void (onShow = false);
    },

    look(view: Pick<Viewport, 'zoom' | 'bounds'>): void {
      viewBounds = view.bounds;
      update('canvas', canvasFor(view));
      review();
    },

    togglePicker: () => setState(({ pickerOpen }) => ({ pickerOpen: !pickerOpen })),

    chooseLayer(layer: WeatherChoice): void {
      const { canvas } = getState();
      if (layer === 'off') setState({ ...stores.weather.getInitialState(), canvas });
      change({ layer, pickerOpen: false });
    },

    /** Null is now. */
    chooseTime: (chosenMs: number | null) => setState({ chosenMs }),

    /** Reads out the weather at a point, if any is on the chart. Null closes the reading. */
    inspect: (point: LatLon | null) =>
      change({ point: usableForecast(getState(), 'inView') && point, atPoint: NO_OUTLOOK }),

    acceptExpired: () => setState({ acceptsExpired: true }),

    retry(): void {
      requests.need([]);
      review();
    },

    start(): void {
      subscribeToSelector(stores.device, ({ connected }) => connected, review);
      addCleanup(ticker.onTick(review));
      addCleanup(() => requests.need([]));
    },
  };
}
