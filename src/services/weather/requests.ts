import { areaKey, type Area } from '../../domain/weather/area';
import { openForecast, type AreaForecast } from '../../domain/weather/forecast';
import { HOUR_MS } from '../../domain/weather/frame';
import type { Adapters } from '../../ports';
import type { WeatherTrouble } from '../../store/weatherStore';

/** A pan or a pinch passes over many areas. Only the one where it rests is asked for. */
const REST_MS = 200;
const RETRY_AFTER_MS = 30_000;

interface Need {
  cancel(): void;
  /** Null until its request has been answered. */
  answeredMonoMs: number | null;
  trouble: WeatherTrouble | null;
}

/** Asks the relay for the areas that are needed, and again while it fails. */
export function createRequests(
  { clock, weather }: Pick<Adapters, 'clock' | 'weather'>,
  onAnswer: (forecast: AreaForecast | null) => void,
) {
  const needs = new Map<string, Need>();

  async function fetchForecast(area: Area): Promise<AreaForecast | WeatherTrouble> {
    // Its age counts from the question, so a slow answer never passes for a newer one.
    const askedMs = Math.floor(clock.nowMs());
    const answer = await weather.grid(area, askedMs - (askedMs % HOUR_MS));
    if (typeof answer === 'string') return answer;
    const forecast = openForecast(answer, askedMs);
    return forecast.endMs < askedMs ? 'ended' : forecast;
  }

  function ask(area: Area, trouble: WeatherTrouble | null): Need {
    const cancel = clock.after(REST_MS, async () => {
      const answer = await fetchForecast(area);
      need.answeredMonoMs = clock.monoMs();
      need.trouble = typeof answer === 'string' ? answer : null;
      onAnswer(typeof answer === 'string' ? null : answer);
    });
    const need: Need = { cancel, answeredMonoMs: null, trouble };
    return need;
  }

  return {
    troubleWith: (area: Area) => needs.get(areaKey(area))?.trouble ?? null,

    /** Names all the areas that are needed now. Failures of any others are forgotten. */
    need(areas: Area[]): void {
      for (const [key, need] of needs) {
        if (!areas.some((area) => areaKey(area) === key) && needs.delete(key)) need.cancel();
      }
      for (const area of areas) {
        const need = needs.get(areaKey(area));
        if (!need || clock.monoMs() - (need.answeredMonoMs ?? Infinity) >= RETRY_AFTER_MS)
          needs.set(areaKey(area), ask(area, need?.trouble ?? null));
      }
    },
  };
}
