import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../domain/geodesy';
import type { Canvas } from '../domain/weather/canvas';
import type { AreaForecast } from '../domain/weather/forecast';
import type { WeatherRefusal } from '../ports/weather';
import type { Persistence } from './persistence';

export const WEATHER_CHOICES = ['off', 'wind', 'waves', 'temperature', 'pressure'] as const;

export type WeatherChoice = (typeof WEATHER_CHOICES)[number];
export type WeatherLayer = Exclude<WeatherChoice, 'off'>;

/** `ended` means that the relay's forecast stops before now. */
export type WeatherTrouble = WeatherRefusal | 'offline' | 'ended';

/** The best that there is for some place. With neither a fresh forecast nor trouble, it is loading. */
export interface Outlook {
  forecast: AreaForecast | null;
  expired: boolean;
  /** Why there is no fresh forecast. */
  trouble: WeatherTrouble | null;
}

export const NO_OUTLOOK: Outlook = { forecast: null, expired: false, trouble: null };

const schema = z.object({ layer: z.enum(WEATHER_CHOICES) });

export interface WeatherState extends z.infer<typeof schema> {
  pickerOpen: boolean;
  /** The time on the slider; null follows the clock. */
  chosenMs: number | null;
  canvas: Canvas | null;
  inView: Outlook;
  /** Where the user tapped. It has an outlook of its own, as fine as can be at any zoom. */
  point: LatLon | null;
  atPoint: Outlook;
  /** The user took up the offer of an expired forecast. It holds until a fresh one arrives. */
  acceptsExpired: boolean;
}

export const createWeatherStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<WeatherState>(() => ({
      layer: 'off',
      pickerOpen: false,
      chosenMs: null,
      canvas: null,
      inView: NO_OUTLOOK,
      point: null,
      atPoint: NO_OUTLOOK,
      acceptsExpired: false,
    })),
    { key: 'weather', version: 1, schema },
  );

/** The forecast that may be drawn or read out. */
export const usableForecast = (state: WeatherState, of: 'inView' | 'atPoint') =>
  state[of].expired && !state.acceptsExpired ? null : state[of].forecast;
