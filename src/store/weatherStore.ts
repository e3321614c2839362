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
export type WeatherErrorCode = WeatherRefusal | 'offline' | 'ended';

/** The best forecast for some place. With neither a fresh one nor an error, it is loading. */
export interface ForecastStatus {
  forecast: AreaForecast | null;
  expired: boolean;
  /** The grid was saved for a much larger area, and a finer one has failed or is slow to come. */
  isCoarse: boolean;
  /** Why there is no fresh forecast. */
  errorCode: WeatherErrorCode | null;
}

export const EMPTY_STATUS: ForecastStatus = {
  forecast: null,
  expired: false,
  isCoarse: false,
  errorCode: null,
};

/** A tapped position, or the boat wherever it goes. */
export type ForecastPoint = LatLon | 'boat';

const schema = z.object({ layer: z.enum(WEATHER_CHOICES) });

export interface WeatherState extends z.infer<typeof schema> {
  pickerOpen: boolean;
  /** The time on the slider; null follows the clock. */
  chosenMs: number | null;
  canvas: Canvas | null;
  inView: ForecastStatus;
  /** The subject of the forecast table. `atPoint` has the finest grid for it, at any zoom. */
  point: ForecastPoint | null;
  atPoint: ForecastStatus;
  /** At the boat, for the Anchor screen. */
  atAnchorage: ForecastStatus;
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
      inView: EMPTY_STATUS,
      point: null,
      atPoint: EMPTY_STATUS,
      atAnchorage: EMPTY_STATUS,
      acceptsExpired: false,
    })),
    { key: 'weather', version: 1, schema },
  );

/** The forecast that may be drawn or read out. */
export const getUsableForecast = (state: WeatherState, key: 'inView' | 'atPoint') =>
  state[key].expired && !state.acceptsExpired ? null : state[key].forecast;
