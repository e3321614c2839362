import type { Area } from '../domain/weather/area';
import type { WeatherGrid } from '../domain/weather/wire';

/** `unreachable` is no answer at all; `faulty` is an answer that is not a forecast. */
export type WeatherRefusal = 'noCoverage' | 'unreachable' | 'faulty';

export interface WeatherPort {
  /** Every forecast step for an area from a time on. Never rejects. */
  grid(area: Area, fromMs: number): Promise<WeatherGrid | WeatherRefusal>;
}
