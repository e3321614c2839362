import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import type { ScreenState } from '../catalogue';

const NO_ANCHORING_AREA = { lat: 37.8205, lon: -122.4275 };
const CABLE = { lat: 37.8195, lon: -122.4255 };
const TRAFFIC_LANE = { lat: 37.7468, lon: -122.56 };
const UNLIT_LIGHT = { lat: 37.8555, lon: -122.3885 };
const CONFLICTING_BUOY = { lat: 37.8595, lon: -122.3785 };
const DIRECTIONAL_LIGHT = { lat: 37.8265, lon: -122.3735 };

const boat = { lat: 37.8196, lon: -122.4257, headingDeg: 250, speedKn: 0, heelDeg: 0 };

const createCardState = (name, position, zoom = 13): ScreenState => ({
  name,
  options: { path: '/chart', boat, calm: true, records: chartRecord({ pannedTo: position, zoom }) },
  async reach(device) {
    await chartDrawn(device);
    await device.advance(3);
    await pressAt(device, position);
    await device.page.getByTestId('chart-card').waitFor();
  },
  settle: chartDrawn,
});

export const states: ScreenState[] = [
  createCardState('area', NO_ANCHORING_AREA, 14),
  createCardState('cable', CABLE),
  createCardState('traffic-lane', TRAFFIC_LANE, 11),
  createCardState('unlit', UNLIT_LIGHT),
  createCardState('conflict', CONFLICTING_BUOY),
  createCardState('directional', DIRECTIONAL_LIGHT),
  {
    name: 'anchor-chart',
    options: { path: '/anchor', boat, calm: true, set: { chartToken: 'good' } },
    async reach(device) {
      await device.advance(5);
      await device.press('Drop anchor here');
    },
    settle: chartDrawn,
  },
];
