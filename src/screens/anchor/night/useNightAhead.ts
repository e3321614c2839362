import { useEffect, useMemo, useState } from 'react';

import { useRoundedBoatPosition } from '../../../components/organisms/weather/useRoundedBoatPosition';
import type { LatLon } from '../../../domain/geodesy';
import type { TideChange } from '../../../domain/tides/tideChange';
import { isRunOutdated, issuedMs } from '../../../domain/weather/forecast';
import { getNightEndMs, summarizeWind } from '../../../domain/weather/nightWind';
import { extractPointForecast } from '../../../domain/weather/pointForecast';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useInView } from '../../../hooks/useInView';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useOutdatedTimeZone } from '../../../hooks/useOutdatedTimeZone';
import { useUnits } from '../../../hooks/useUnits';
import { formatNightAhead, type NightWind } from '../../../presentation/nightAhead';
import type { ForecastStatus } from '../../../store/weatherStore';

function getStaleAgeMs({ forecast, expired }: ForecastStatus, nowMs: number): number | null {
  if (!forecast) return null;
  if (isRunOutdated(forecast, nowMs, nowMs)) return nowMs - issuedMs(forecast, nowMs);
  return expired ? nowMs - forecast.fetchedMs : null;
}

function useTideChange(position: LatLon | null, nowMs: number): TideChange | null {
  const { adapters, services } = useApp();
  const [change, setChange] = useState<TideChange | null>(null);
  useEffect(() => {
    if (!position) return;
    let isCurrent = true;
    void services.tides
      .getTideChange(position, nowMs, getNightEndMs(nowMs))
      .catch((error: unknown) => {
        adapters.logger.logError('tides', 'get tide change', error);
        return null;
      })
      .then((result) => isCurrent && setChange(result));
    return () => void (isCurrent = false);
  }, [adapters, services, position, nowMs]);
  return position && change;
}

/** The wind and tide at the boat until morning. Weather is fetched only while the caller is in view. */
export function useNightAhead() {
  const { weather } = useApp().services;
  const units = useUnits();
  const nowMs = useMinuteMs();
  const status = useAppStore('weather', ({ atAnchorage }) => atAnchorage);
  // A position saved by an earlier run of the app may be from another anchorage.
  const hasFix = useAppStore('position', ({ fix }) => fix !== null);
  const lastPosition = useRoundedBoatPosition();
  const position = hasFix ? lastPosition : null;
  useInView(weather.keepAnchorageCurrent);

  const { forecast } = status;
  const pointForecast = useMemo(
    () => forecast && position && extractPointForecast(forecast, position),
    [forecast, position],
  );
  const wind = useMemo((): NightWind | null => {
    const windSummary = pointForecast && summarizeWind(pointForecast, nowMs, getNightEndMs(nowMs));
    if (!windSummary) return null;
    return { ...windSummary, isCoarse: status.isCoarse, staleAgeMs: getStaleAgeMs(status, nowMs) };
  }, [pointForecast, status, nowMs]);
  const tide = useTideChange(position, nowMs);
  const outdatedTimeZone = useOutdatedTimeZone();
  const summary = formatNightAhead(wind, tide, units, outdatedTimeZone);

  return { summary, position, status, pointForecast };
}
