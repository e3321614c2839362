import { areaKey, type Area } from '../../domain/weather/area';
import { openForecast, type AreaForecast } from '../../domain/weather/forecast';
import { HOUR_MS } from '../../domain/weather/frame';
import type { Adapters } from '../../ports';
import type { WeatherErrorCode } from '../../store/weatherStore';

/** A pan or a pinch passes over many areas. Only the one where it stops is requested. */
const DEBOUNCE_MS = 200;
const SLOW_RESPONSE_MS = 2000;
const RETRY_AFTER_MS = 30_000;

interface AreaRequest {
  cancel(): void;
  startedMonoMs: number;
  /** Null until the response arrives. */
  finishedMonoMs: number | null;
  errorCode: WeatherErrorCode | null;
}

/** Requests the areas that are needed from the relay, and retries while that fails. */
export function createRequests(
  { clock, weather }: Pick<Adapters, 'clock' | 'weather'>,
  onResponse: (forecast: AreaForecast | null) => void,
) {
  const requests = new Map<string, AreaRequest>();

  async function fetchForecast(area: Area): Promise<AreaForecast | WeatherErrorCode> {
    // Its age counts from the request, so a slow response never passes for a newer one.
    const requestedMs = Math.floor(clock.nowMs());
    const response = await weather.grid(area, requestedMs - (requestedMs % HOUR_MS));
    if (typeof response === 'string') return response;
    const forecast = openForecast(response, requestedMs);
    return forecast.endMs < requestedMs ? 'ended' : forecast;
  }

  function startRequest(area: Area, errorCode: WeatherErrorCode | null): AreaRequest {
    const cancel = clock.after(DEBOUNCE_MS, async () => {
      const response = await fetchForecast(area);
      request.finishedMonoMs = clock.monoMs();
      request.errorCode = typeof response === 'string' ? response : null;
      onResponse(typeof response === 'string' ? null : response);
    });
    const request: AreaRequest = {
      cancel,
      startedMonoMs: clock.monoMs(),
      finishedMonoMs: null,
      errorCode,
    };
    return request;
  }

  return {
    getErrorCode: (area: Area) => requests.get(areaKey(area))?.errorCode ?? null,

    isSlow(area: Area): boolean {
      const request = requests.get(areaKey(area));
      return request !== undefined && clock.monoMs() - request.startedMonoMs >= SLOW_RESPONSE_MS;
    },

    /** Cancels the requests, and forgets the errors, of every area that is not in `areas`. */
    setNeededAreas(areas: Area[]): void {
      for (const [key, request] of requests) {
        if (areas.some((area) => areaKey(area) === key)) continue;
        requests.delete(key);
        request.cancel();
      }
      for (const area of areas) {
        const request = requests.get(areaKey(area));
        if (!request || clock.monoMs() - (request.finishedMonoMs ?? Infinity) >= RETRY_AFTER_MS)
          requests.set(areaKey(area), startRequest(area, request?.errorCode ?? null));
      }
    },
  };
}
