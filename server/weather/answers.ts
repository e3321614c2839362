import { wrap360 } from '../../src/domain/angles';
import type { LatLon } from '../../src/domain/geodesy';
import { nodesOf, type Area } from '../../src/domain/weather/area';
import { conditionsAt, MAX_STEP_GAP_MS, type Conditions } from '../../src/domain/weather/frame';
import { onePlace } from '../../src/domain/weather/lattice';
import { packFrame, type WeatherGrid } from '../../src/domain/weather/wire';
import type { Forecast } from './source';

/** Five days hourly, or sixteen three-hourly. */
const MAX_STEPS = 130;

interface WeatherSample extends LatLon, Conditions {
  validTime: string;
  issuedAt: string;
  fetchedAt: string;
}

const iso = (timeMs: number) => new Date(timeMs).toISOString();
const hundredths = (value: number) => Math.round(value * 100) / 100;

export function sampleAnswer(
  forecast: Forecast,
  place: LatLon,
  timeMs: number,
  nowMs: number,
): WeatherSample | null {
  const reading = forecast.read(onePlace(place), timeMs);
  const found = reading && conditionsAt(reading.frame, 0);
  if (!found) return null;
  return {
    ...place,
    validTime: iso(timeMs),
    windKn: hundredths(found.windKn),
    windFromDeg: wrap360(hundredths(found.windFromDeg)),
    gustKn: found.gustKn && hundredths(found.gustKn),
    waveM: found.waveM && hundredths(found.waveM),
    tempC: found.tempC && hundredths(found.tempC),
    pressureHpa: found.pressureHpa && hundredths(found.pressureHpa),
    issuedAt: iso(reading.runMs),
    fetchedAt: iso(nowMs),
  };
}

/** From the step in force at a time to the forecast's end; just the last, if it has ended. */
function stepsFrom(timesMs: number[], fromMs: number): number[] {
  const ahead = timesMs.filter((timeMs) => timeMs > fromMs);
  const inForceMs = timesMs.at(-1 - ahead.length);
  const leadsIn =
    inForceMs !== undefined && (ahead.length === 0 || fromMs - inForceMs < MAX_STEP_GAP_MS);
  const steps = (leadsIn ? [inForceMs, ...ahead] : ahead).slice(0, MAX_STEPS);
  const gap = steps.findIndex((timeMs, i) => timeMs - (steps[i - 1] ?? timeMs) > MAX_STEP_GAP_MS);
  return gap < 0 ? steps : steps.slice(0, gap);
}

/** `yieldToEventLoop` runs between steps, so that an alarm never waits for a whole grid. */
export async function gridAnswer(
  forecast: Forecast,
  area: Area,
  fromMs: number,
  yieldToEventLoop: () => Promise<void>,
): Promise<WeatherGrid | null> {
  const places = nodesOf(area);
  const steps: WeatherGrid['steps'] = [];
  for (const timeMs of stepsFrom(forecast.stepTimes(places, fromMs), fromMs)) {
    const found = forecast.read(places, timeMs);
    if (found)
      steps.push({ validTime: iso(timeMs), issuedAt: iso(found.runMs), ...packFrame(found.frame) });
    await yieldToEventLoop();
  }
  return steps.length > 0 ? { area, steps } : null;
}
