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

const formatIsoTime = (timeMs: number) => new Date(timeMs).toISOString();
const roundToHundredths = (value: number) => Math.round(value * 100) / 100;

export function createSampleResponse(
  forecast: Forecast,
  position: LatLon,
  timeMs: number,
  nowMs: number,
): WeatherSample | null {
  const reading = forecast.read(onePlace(position), timeMs);
  const found = reading && conditionsAt(reading.frame, 0);
  if (!found) return null;
  return {
    ...position,
    validTime: formatIsoTime(timeMs),
    windKn: roundToHundredths(found.windKn),
    windFromDeg: wrap360(roundToHundredths(found.windFromDeg)),
    gustKn: found.gustKn && roundToHundredths(found.gustKn),
    waveM: found.waveM && roundToHundredths(found.waveM),
    tempC: found.tempC && roundToHundredths(found.tempC),
    pressureHpa: found.pressureHpa && roundToHundredths(found.pressureHpa),
    issuedAt: formatIsoTime(reading.runMs),
    fetchedAt: formatIsoTime(nowMs),
  };
}

/** The step times from the one that covers `fromMs` onward, or only the last if all are earlier. */
function selectStepTimes(timesMs: number[], fromMs: number): number[] {
  const laterTimesMs = timesMs.filter((timeMs) => timeMs > fromMs);
  const currentStepMs = timesMs.at(-1 - laterTimesMs.length);
  const includesCurrentStep =
    currentStepMs !== undefined &&
    (laterTimesMs.length === 0 || fromMs - currentStepMs < MAX_STEP_GAP_MS);
  const steps = (includesCurrentStep ? [currentStepMs, ...laterTimesMs] : laterTimesMs).slice(
    0,
    MAX_STEPS,
  );
  const gapIndex = steps.findIndex(
    (timeMs, i) => timeMs - (steps[i - 1] ?? timeMs) > MAX_STEP_GAP_MS,
  );
  return gapIndex < 0 ? steps : steps.slice(0, gapIndex);
}

/** `yieldToEventLoop` runs between steps, so that an alarm never waits for a whole grid. */
export async function gridAnswer(
  forecast: Forecast,
  area: Area,
  fromMs: number,
  yieldToEventLoop: () => Promise<void>,
): Promise<WeatherGrid | null> {
  const positions = nodesOf(area);
  const steps: WeatherGrid['steps'] = [];
  for (const timeMs of selectStepTimes(forecast.stepTimes(positions, fromMs), fromMs)) {
    const found = forecast.read(positions, timeMs);
    if (found)
      steps.push({
        validTime: formatIsoTime(timeMs),
        issuedAt: formatIsoTime(found.runMs),
        ...packFrame(found.frame),
      });
    await yieldToEventLoop();
  }
  return steps.length > 0 ? { area, steps } : null;
}
