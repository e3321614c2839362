import type { Limits } from './limits';

type Usage = Omit<Limits, 'heldRequestsPerCode'>;

/** The body of `GET /health`. Each `saturation` is the used fraction of a limit, from 0 to 1. */
export function createHealthReport(usage: Usage, limits: Limits, forecastAgeS: number | null) {
  const saturation = {
    pairings: usage.pairings / limits.pairings,
    heldRequests: usage.heldRequests / limits.heldRequests,
    weatherRequests: usage.weatherRequests / limits.weatherRequests,
  };
  const isFull = Object.values(saturation).some((fraction) => fraction >= 1);
  return { status: isFull ? 'full' : 'ok', ...usage, saturation, forecastAgeS };
}
