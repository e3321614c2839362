import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import { showWeather } from '../../e2e/support/weather';
import type { ScreenState } from '../catalogue';

const OCEAN = { zoom: 3, pannedTo: { lat: 36, lon: -130 } };

const state = (name, reach, { view = {}, ...options } = {}): ScreenState => ({
  name,
  options: {
    path: '/chart',
    startMs: Date.UTC(2026, 5, 20, 21),
    records: chartRecord(view),
    ...options,
  },
  reach,
  settle: chartDrawn,
});

const showing = (layer, then?) => async (device) => {
  await showWeather(device, layer);
  await then?.(device);
};

async function expire(device) {
  await device.set({ connected: false });
  await device.restart(3 * 3600);
  await device.tab('Chart');
}

export const states: ScreenState[] = [
  state('picker', (device) => device.press('Weather')),
  ...['Wind', 'Waves', 'Temperature', 'Pressure'].flatMap((layer) => [
    state(`${layer.toLowerCase()}-harbour`, showing(layer)),
    state(`${layer.toLowerCase()}-ocean`, showing(layer), { view: OCEAN }),
  ]),
  state('waves-feet', showing('Waves'), { settings: { lengthUnit: 'ft' } }),
  state('temperature-fahrenheit', showing('Temperature'), {
    settings: { temperatureUnit: 'fahrenheit' },
  }),
  state(
    'point',
    showing('Wind', (device) => pressAt(device, { lat: 37.8205, lon: -122.4325 })),
  ),
  state('loading', async (device) => {
    await device.run(({ app }) => app.services.weather.chooseLayer('wind'));
  }),
  {
    ...state('no-coverage', showing('Wind'), { scenario: 'no-forecast' }),
    expectedMessages: [/status of 404/],
  },
  state('expired-on-offer', showing('Wind', expire)),
  state(
    'expired',
    showing('Wind', async (device) => {
      await expire(device);
      await device.press(/^Show the forecast/);
    }),
  ),
];
