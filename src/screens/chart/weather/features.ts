import type { Feature } from 'geojson';

import { wrap180, wrap360 } from '../../../domain/angles';
import { pointFeature } from '../../../domain/chart/features';
import type { SpeedUnit } from '../../../domain/settings';
import { bandsOf } from '../../../domain/weather/bands';
import { meshOn, placesOn, type Canvas } from '../../../domain/weather/canvas';
import { valuesAt, type AreaForecast } from '../../../domain/weather/forecast';
import { knownAt, windFromDeg } from '../../../domain/weather/frame';
import { isobarIntervalHpa, isobarsOf } from '../../../domain/weather/isobars';
import type { Places } from '../../../domain/weather/lattice';
import { CALM_KN, showLevel, showWeather } from '../../../presentation/weather';
import type { WeatherLayer } from '../../../store/weatherStore';
import type { ThemeName } from '../../../theme/palettes';
import { weatherShade } from '../../../theme/weatherPalette';

/** One layer of a forecast at one time, over the part of the chart that is in view. */
export interface WeatherScene {
  layer: WeatherLayer;
  forecast: AreaForecast;
  canvas: Canvas;
  timeMs: number;
}

const QUANTITY_OF = { waves: 'waveM', temperature: 'tempC', pressure: 'pressureHpa' } as const;
const BAND_WIDTHS = { wind: 1.25, waves: 0.125, temperature: 0.5 };

/** Further out than this, bands are twice as wide and temperatures whole. */
const COASTAL_ZOOM = 6.5;

function fieldOf({ layer, forecast, timeMs }: WeatherScene, places: Places) {
  if (layer !== 'wind') return { values: valuesAt(forecast, QUANTITY_OF[layer], places, timeMs) };
  const eastward = valuesAt(forecast, 'eastwardKn', places, timeMs);
  const northward = valuesAt(forecast, 'northwardKn', places, timeMs);
  return {
    values: eastward.map((each, i) => Math.hypot(each, northward[i] ?? NaN)),
    fromDeg: (i: number) => windFromDeg(eastward[i] ?? NaN, northward[i] ?? NaN),
  };
}

/** Whether the layer has a value anywhere on the screen. */
export const showsAnything = (scene: WeatherScene): boolean =>
  fieldOf(scene, placesOn(scene.canvas, 1, 1.5)).values.some((value) => !Number.isNaN(value));

export function shadingFeatures(scene: WeatherScene, theme: ThemeName): Feature[] {
  const { layer, canvas } = scene;
  if (layer === 'pressure') return [];
  const mesh = meshOn(canvas);
  const width = BAND_WIDTHS[layer] * (canvas.zoom < COASTAL_ZOOM ? 2 : 1);
  return Array.from(bandsOf(fieldOf(scene, mesh).values, mesh, width), ([band, coordinates]) => ({
    type: 'Feature',
    properties: { shade: weatherShade(theme, layer, (band + 0.5) * width) },
    geometry: { type: 'MultiPolygon', coordinates },
  }));
}

function isobarFeatures(scene: WeatherScene, speedUnit: SpeedUnit): Feature[] {
  const mesh = meshOn(scene.canvas);
  const intervalHpa = isobarIntervalHpa(scene.canvas.zoom);
  return isobarsOf(fieldOf(scene, mesh).values, mesh, intervalHpa).flatMap(({ hpa, lines }) =>
    lines.map((coordinates) => ({
      type: 'Feature',
      properties: { role: 'isobar', figure: showLevel('pressure', hpa, speedUnit).digits },
      geometry: { type: 'LineString', coordinates },
    })),
  );
}

/** Wind has an arrow in every cell of the canvas; the others have a figure in every other one. */
function cellFeatures(scene: WeatherScene, speedUnit: SpeedUnit): Feature[] {
  const { layer, canvas } = scene;
  const places = placesOn(canvas, 1, 0.5);
  const { values, fromDeg } = fieldOf(scene, places);
  const whole = layer === 'wind' || (layer === 'temperature' && canvas.zoom < COASTAL_ZOOM);
  return places.lats.flatMap((lat, y) =>
    places.lons.flatMap((lon, x) => {
      const index = y * places.lons.length + x;
      const value = knownAt(values, index);
      if (value === null || (!fromDeg && (canvas.left + x + canvas.top + y) % 2 !== 0)) return [];
      const at = { lat, lon: wrap180(lon) };
      const { digits } = showWeather(layer, value, speedUnit, whole ? 0 : 1);
      const figure = layer === 'temperature' ? `${digits}°` : digits;
      if (!fromDeg || value < CALM_KN) return pointFeature(at, { role: 'figure', figure });
      const downwindDeg = wrap360(Math.round(fromDeg(index)) + 180);
      const scale = 0.8 + Math.min(Math.round(value), 40) / 80;
      return pointFeature(at, { role: 'arrow', figure, downwindDeg, scale });
    }),
  );
}

/** Arrows, figures or isobars. Where pressure is too even for isobars to tell it, figures do. */
export function markFeatures(scene: WeatherScene, speedUnit: SpeedUnit): Feature[] {
  const isobars = scene.layer === 'pressure' ? isobarFeatures(scene, speedUnit) : [];
  return isobars.length > 2 ? isobars : [...isobars, ...cellFeatures(scene, speedUnit)];
}
