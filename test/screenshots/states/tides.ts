import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import type { ScreenState } from '../catalogue';

const GOLDEN_GATE_STATION = { lat: 37.8063, lon: -122.4659 };

const createState = (name, reach, { view = {}, ...options } = {}): ScreenState => ({
  name,
  options: { path: '/chart', records: chartRecord(view), ...options },
  async reach(device) {
    await chartDrawn(device);
    await device.advance(3);
    await reach(device);
  },
  settle: chartDrawn,
});

const waitForHeight = (device) => device.page.getByTestId('tide-height').waitFor();

async function openNearestStation(device) {
  await device.press('Tides');
  await waitForHeight(device);
}

export const states: ScreenState[] = [
  createState('stations', chartDrawn, { view: { zoom: 10.5 } }),
  createState(
    'tapped-station',
    async (device) => {
      await pressAt(device, GOLDEN_GATE_STATION);
      await waitForHeight(device);
    },
    { view: { pannedTo: GOLDEN_GATE_STATION } },
  ),
  createState('estimate-feet-clock-change', openNearestStation, {
    view: { pannedTo: { lat: 49.29, lon: -123.11 } },
    startMs: Date.UTC(2026, 9, 29, 18),
    settings: { lengthUnit: 'ft' },
  }),
  createState('credit-offline', async (device) => {
    await device.set({ connected: false });
    await openNearestStation(device);
    await device.page.getByText(/^Data: /).scrollIntoViewIfNeeded();
  }),
  createState('negligible', openNearestStation, { view: { pannedTo: { lat: 59.32, lon: 18.08 } } }),
  createState('no-station', (device) => device.press('Tides'), {
    view: { pannedTo: { lat: 36, lon: -130 } },
  }),
];
