import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import { showWeather } from '../../e2e/support/weather';
import type { ScreenState } from '../catalogue';

const OCEAN = { zoom: 3, pannedTo: { lat: 36, lon: -130 } };
const AT_ANCHOR = { path: '/anchor', scenario: 'quiet-night', startMs: Date.UTC(2026, 5, 21, 2) };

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

async function zoomInOffline(device) {
  await device.set({ connected: false });
  await device.run(({ app }) => app.stores.chart.setState({ zoom: 13 }));
  await device.page.getByText(/^Low detail/).waitFor();
}

async function showNightAhead(device) {
  await device.advance(3);
  await device.press('Drop anchor here');
  await device.press('Arm');
  await device.advance(2);
  await device.page.getByText(/^Wind .* tide/).waitFor();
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
  state(
    'table',
    showing('Wind', (device) => device.press('Table')),
  ),
  state('waves-coast', showing('Waves'), { view: { zoom: 7 } }),
  {
    ...state('low-detail', showing('Wind', zoomInOffline), { view: { zoom: 3 } }),
    expectedMessages: [/Unable to load glyph range/],
  },
  { name: 'night-ahead', options: AT_ANCHOR, reach: showNightAhead },
  {
    name: 'night-ahead-details',
    options: AT_ANCHOR,
    async reach(device) {
      await showNightAhead(device);
      await device.press(/^The night ahead/);
      await device.page.getByTestId('tide-height').waitFor();
    },
  },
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
