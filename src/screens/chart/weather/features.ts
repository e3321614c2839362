import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';

import { wrap180, wrap360 } from '../../../domain/angles';
import { pointFeature } from '../../../domain/chart/features';
import { worldPx } from '../../../domain/chart/mercator';
import type { LatLon } from '../../../domain/geodesy';
import type { Units } from '../../../domain/settings';
import { nodesOf } from '../../../domain/weather/area';
import { bandsOf } from '../../../domain/weather/bands';
import { meshOn, placesOn, type Canvas } from '../../../domain/weather/canvas';
import { valuesAt, type AreaForecast } from '../../../domain/weather/forecast';
import { knownAt, windFromDeg } from '../../../domain/weather/frame';
import { isobarIntervalHpa, isobarsOf, pressureCentres } from '../../../domain/weather/isobars';
import type { Places } from '../../../domain/weather/lattice';
import { CALM_KN, formatWeatherLevel, formatWeather } from '../../../presentation/weather';
import type { WeatherLayer } from '../../../store/weatherStore';
import type { ThemeName } from '../../../theme/palettes';
import { getScaleColor, getScalePosition, type ShadedLayer } from '../../../theme/weatherPalette';

/** One layer of a forecast at one time, over the part of the chart that is in view. */
export interface WeatherScene {
  layer: WeatherLayer;
  forecast: AreaForecast;
  canvas: Canvas;
  timeMs: number;
}

const LAYER_QUANTITIES = { waves: 'waveM', temperature: 'tempC', pressure: 'pressureHpa' } as const;

/** Further out than this, bands are wider and temperatures whole. */
const COASTAL_ZOOM = 6.5;

/** From here in, the chart is used to find the way. */
export const PILOTAGE_ZOOM = 10;

/** About two labels wide. Land that fits between grid nodes this close is an islet on screen. */
const MAX_LAND_MASK_STEP_PX = 100;

function sampleField({ layer, forecast, timeMs }: WeatherScene, places: Places) {
  if (layer !== 'wind')
    return { values: valuesAt(forecast, LAYER_QUANTITIES[layer], places, timeMs) };
  const eastward = valuesAt(forecast, 'eastwardKn', places, timeMs);
  const northward = valuesAt(forecast, 'northwardKn', places, timeMs);
  return {
    values: eastward.map((each, i) => Math.hypot(each, northward[i] ?? NaN)),
    getFromDeg: (i: number) => windFromDeg(eastward[i] ?? NaN, northward[i] ?? NaN),
  };
}

/** The layer's known values, one for each cell on the screen. */
export const getValuesInView = (scene: WeatherScene): Float32Array =>
  sampleField(scene, placesOn(scene.canvas, 1, 1.5)).values.filter((value) => !Number.isNaN(value));

export const hasValuesInView = (scene: WeatherScene): boolean => getValuesInView(scene).length > 0;

/** The number of colour bands between two stops of a scale. */
export const getBandsPerStop = (zoom: number): number => (zoom < COASTAL_ZOOM ? 2 : 5);

/** The colour of `band`, on the chart and in the legend. */
export function getBandColor(theme: ThemeName, layer: ShadedLayer, band: number, zoom: number) {
  // Colour fades as `zoom` grows, so that water still looks like water in a harbour.
  const strength = Math.max(0.45, Math.min(1, 1.5 - zoom / 10));
  return getScaleColor(theme, layer, (band + 0.5) / getBandsPerStop(zoom), strength);
}

export function buildShadingFeatures(scene: WeatherScene, theme: ThemeName): Feature[] {
  const { layer, canvas } = scene;
  if (layer === 'pressure') return [];
  const mesh = meshOn(canvas);
  const bandsPerStop = getBandsPerStop(canvas.zoom);
  const levels = sampleField(scene, mesh).values.map(
    (value) => getScalePosition(layer, value) * bandsPerStop,
  );
  return Array.from(bandsOf(levels, mesh), ([band, coordinates]) => ({
    type: 'Feature',
    properties: { shade: getBandColor(theme, layer, band, canvas.zoom) },
    geometry: { type: 'MultiPolygon', coordinates },
  }));
}

/** Traced on the forecast's own nodes, so that lines and labels hold still as the chart pans. */
function buildIsobarFeatures(scene: WeatherScene, units: Units, t: TFunction): Feature[] {
  const { area } = scene.forecast;
  // One more column closes an area that circles the globe.
  const nodes = nodesOf({ ...area, cols: area.cols + 1 });
  const { values } = sampleField(scene, nodes);
  const isobars = isobarsOf(values, nodes, isobarIntervalHpa(scene.canvas.zoom));
  return [
    ...isobars.flatMap(({ hpa, lines }) =>
      lines.map((coordinates): Feature => ({
        type: 'Feature',
        properties: {
          role: 'isobar',
          figure: formatWeatherLevel('pressure', hpa, units).text,
        },
        geometry: { type: 'LineString', coordinates },
      })),
    ),
    ...pressureCentres(values, nodes).map(({ kind, hpa, ...at }) => {
      const figure = formatWeather('pressure', hpa, units, 0).text;
      return pointFeature(at, { role: 'centre', letter: t(`weather.${kind}`), figure });
    }),
  ];
}

function formatLabel({ layer, canvas }: WeatherScene, value: number, units: Units): string {
  const isWhole = layer === 'wind' || (layer === 'temperature' && canvas.zoom < COASTAL_ZOOM);
  return formatWeather(layer, value, units, isWhole ? 0 : 1).text;
}

/**
 * Whether a wave label at `position` lies on open water. The grid's missing nodes are the only land
 * mask, so all four nodes around it must be sea, and too close on screen to hide a coast.
 */
function isOpenWater({ forecast, canvas, timeMs }: WeatherScene, { lat, lon }: LatLon): boolean {
  const { south, west, stepDeg } = forecast.area;
  if ((worldPx(canvas.zoom) * stepDeg) / 360 > MAX_LAND_MASK_STEP_PX) return false;
  const getNodesAround = (deg: number, originDeg: number) => {
    const lowerDeg = originDeg + Math.floor((deg - originDeg) / stepDeg) * stepDeg;
    return [lowerDeg, lowerDeg + stepDeg];
  };
  const nodes = { lats: getNodesAround(lat, south), lons: getNodesAround(lon, west) };
  return !valuesAt(forecast, 'waveM', nodes, timeMs).some(Number.isNaN);
}

/** Every fourth cell of the canvas has a label. Wind also has an arrow in every cell. */
function buildCellFeatures(scene: WeatherScene, units: Units): Feature[] {
  const { layer, canvas } = scene;
  const places = placesOn(canvas, 1, 0.5);
  const { values, getFromDeg } = sampleField(scene, places);
  return places.lats.flatMap((lat, y) =>
    places.lons.flatMap((lon, x) => {
      const index = y * places.lons.length + x;
      const value = knownAt(values, index);
      if (value === null) return [];
      const position = { lat, lon: wrap180(lon) };
      const features: Feature[] = [];

      const hasArrow = getFromDeg !== undefined && value >= CALM_KN;
      if (hasArrow) {
        const downwindDeg = wrap360(Math.round(getFromDeg(index)) + 180);
        const scale = 0.8 + Math.min(Math.round(value), 40) / 80;
        features.push(pointFeature(position, { role: 'arrow', downwindDeg, scale }));
      }
      const isLabelCell = (2 * (canvas.left + x) + canvas.top + y) % 4 === 0;
      if (isLabelCell && (layer !== 'waves' || isOpenWater(scene, position))) {
        const figure = formatLabel(scene, value, units);
        features.push(pointFeature(position, { role: hasArrow ? 'speed' : 'figure', figure }));
      }
      return features;
    }),
  );
}

/** Arrows, figures or isobars. Close in, an isobar may be off the screen, so figures join them. */
export function buildMarkFeatures(scene: WeatherScene, units: Units, t: TFunction): Feature[] {
  if (scene.layer !== 'pressure') return buildCellFeatures(scene, units);
  const figures = scene.canvas.zoom < PILOTAGE_ZOOM ? [] : buildCellFeatures(scene, units);
  return [...buildIsobarFeatures(scene, units, t), ...figures];
}
