import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';

import { wrap180, wrap360 } from '../../../domain/angles';
import { pointFeature } from '../../../domain/chart/features';
import type { Units } from '../../../domain/settings';
import { nodesOf } from '../../../domain/weather/area';
import { bandsOf } from '../../../domain/weather/bands';
import { meshOn, placesOn, type Canvas } from '../../../domain/weather/canvas';
import { valuesAt, type AreaForecast } from '../../../domain/weather/forecast';
import { knownAt, windFromDeg } from '../../../domain/weather/frame';
import { isobarIntervalHpa, isobarsOf, pressureCentres } from '../../../domain/weather/isobars';
import type { Places } from '../../../domain/weather/lattice';
import { formatNumber } from '../../../presentation/numbers';
import { convertSpeed } from '../../../presentation/quantities';
import { CALM_KN, formatWeatherLevel, formatWeather } from '../../../presentation/weather';
import type { WeatherLayer } from '../../../store/weatherStore';
import type { ThemeName } from '../../../theme/palettes';
import { placeOnScale, weatherShade } from '../../../theme/weatherPalette';

/** One layer of a forecast at one time, over the part of the chart that is in view. */
export interface WeatherScene {
  layer: WeatherLayer;
  forecast: AreaForecast;
  canvas: Canvas;
  timeMs: number;
}

const QUANTITY_OF = { waves: 'waveM', temperature: 'tempC', pressure: 'pressureHpa' } as const;

/** Further out than this, bands are wider and temperatures whole. */
const COASTAL_ZOOM = 6.5;

/** From here in, the chart is used to find the way. */
export const PILOTAGE_ZOOM = 10;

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
  const bandsPerStop = canvas.zoom < COASTAL_ZOOM ? 2 : 5;
  // Colour fades on the way in, so that water still looks like water in a harbour.
  const strength = Math.max(0.25, Math.min(1, 1.5 - canvas.zoom / 10));
  const levels = fieldOf(scene, mesh).values.map(
    (value) => placeOnScale(layer, value) * bandsPerStop,
  );
  return Array.from(bandsOf(levels, mesh), ([band, coordinates]) => ({
    type: 'Feature',
    properties: { shade: weatherShade(theme, layer, (band + 0.5) / bandsPerStop, strength) },
    geometry: { type: 'MultiPolygon', coordinates },
  }));
}

/** Traced on the forecast's own nodes, so that lines and labels hold still as the chart pans. */
function isobarFeatures(scene: WeatherScene, units: Units, t: TFunction): Feature[] {
  const { area } = scene.forecast;
  // One more column closes an area that circles the globe.
  const nodes = nodesOf({ ...area, cols: area.cols + 1 });
  const { values } = fieldOf(scene, nodes);
  const isobars = isobarsOf(values, nodes, isobarIntervalHpa(scene.canvas.zoom));
  return [
    ...isobars.flatMap(({ hpa, lines }) =>
      lines.map((coordinates): Feature => ({
        type: 'Feature',
        properties: {
          role: 'isobar',
          figure: formatWeatherLevel('pressure', hpa, units).digits,
        },
        geometry: { type: 'LineString', coordinates },
      })),
    ),
    ...pressureCentres(values, nodes).map(({ kind, hpa, ...at }) => {
      const figure = formatWeather('pressure', hpa, units, 0).digits;
      return pointFeature(at, { role: 'centre', letter: t(`weather.${kind}`), figure });
    }),
  ];
}

function figureText(
  { layer, canvas }: WeatherScene,
  value: number,
  units: Units,
  t: TFunction,
): string {
  if (layer === 'wind') return formatNumber(convertSpeed(value, units.speedUnit), 0);
  const whole = layer === 'temperature' && canvas.zoom < COASTAL_ZOOM;
  const { digits, text } = formatWeather(layer, value, units, whole ? 0 : 1);
  if (layer !== 'waves') return layer === 'temperature' ? `${digits}°` : digits;
  // On a chart, a bare height would be taken for a sounding.
  return canvas.zoom < PILOTAGE_ZOOM ? text : t('weather.waveFigure', { height: text });
}

/** Wind has an arrow in every cell of the canvas; the others have a figure in every fourth. */
function cellFeatures(scene: WeatherScene, units: Units, t: TFunction): Feature[] {
  const { canvas } = scene;
  const places = placesOn(canvas, 1, 0.5);
  const { values, fromDeg } = fieldOf(scene, places);
  return places.lats.flatMap((lat, y) =>
    places.lons.flatMap((lon, x) => {
      const index = y * places.lons.length + x;
      const value = knownAt(values, index);
      if (value === null || (!fromDeg && (2 * (canvas.left + x) + canvas.top + y) % 4 !== 0))
        return [];
      const at = { lat, lon: wrap180(lon) };
      const figure = figureText(scene, value, units, t);
      if (!fromDeg || value < CALM_KN) return pointFeature(at, { role: 'figure', figure });
      const downwindDeg = wrap360(Math.round(fromDeg(index)) + 180);
      const scale = 0.8 + Math.min(Math.round(value), 40) / 80;
      return pointFeature(at, { role: 'arrow', figure, downwindDeg, scale });
    }),
  );
}

/** Arrows, figures or isobars. Close in, an isobar may be off the screen, so figures join them. */
export function markFeatures(scene: WeatherScene, units: Units, t: TFunction): Feature[] {
  if (scene.layer !== 'pressure') return cellFeatures(scene, units, t);
  const figures = scene.canvas.zoom < PILOTAGE_ZOOM ? [] : cellFeatures(scene, units, t);
  return [...isobarFeatures(scene, units, t), ...figures];
}
