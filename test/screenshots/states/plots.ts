import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import {
  aimAtMark,
  MARKS,
  OBSERVER,
  openBearingMode,
  showFirstTrack,
} from '../../e2e/support/plots';
import { restoreTracks } from '../../e2e/support/tracks';
import type { ScreenState } from '../catalogue';

const OPPOSITE_MARK = {
  name: 'Fuel dock behind the second breakwater at the east marina',
  lat: 37.8265,
  lon: -122.4355,
};
const TRACK = {
  name: 'Up the city front and back past the island',
  startedAt: '2026-06-13T18:00:00.000Z',
  seconds: 1500,
};
const COMPASS_ERROR_DEG = 3;

const setTarget = (mark) => (device) =>
  device.run(({ app }, target) => app.services.bearings.setTarget(target), mark);

const takeBearings =
  (...marks) =>
  async (device) => {
    for (const mark of marks) {
      await setTarget(mark)(device);
      await device.tab('Compass');
      await aimAtMark(device, mark, COMPASS_ERROR_DEG);
      await device.press('Take bearing');
    }
  };

async function showTrack(device) {
  await restoreTracks(device, TRACK);
  await showFirstTrack(device);
  await device.page.getByText('Reading track…').waitFor({ state: 'hidden' });
}

const startGuidance = (device) =>
  device.run(({ app }, point) => {
    app.services.navigation.acceptNotice();
    app.services.navigation.goTo(point);
    app.services.chart.showBoat();
  }, MARKS[2]);

const disturbCompass = (device) => device.set({ compass: 'disturbed' });
const openFixSheet = (device) => device.page.getByTestId('bearing-fix').click();

const createState = (name, ...steps): ScreenState => ({
  name,
  options: {
    path: '/chart',
    boat: { ...OBSERVER, speedKn: 0 },
    calm: true,
    records: chartRecord(),
  },
  async reach(device) {
    for (const runStep of steps) await runStep(device);
  },
});

const createChartState = (name, ...steps): ScreenState => ({
  ...createState(name, ...steps),
  settle: chartDrawn,
});

export const states: ScreenState[] = [
  createChartState('track', showTrack),
  createChartState('card', (device) => pressAt(device, MARKS[1])),
  createState('target', (device) => openBearingMode(device, MARKS[1])),
  createChartState('line', takeBearings(MARKS[0])),
  createChartState('fix', takeBearings(...MARKS), openFixSheet, (device) =>
    device.press('Show fix'),
  ),
  createState('fix-sheet', takeBearings(...MARKS), openFixSheet),
  createChartState('crowded', showTrack, startGuidance, takeBearings(MARKS[0], OPPOSITE_MARK)),
  createState(
    'warnings',
    takeBearings(MARKS[0], OPPOSITE_MARK),
    disturbCompass,
    takeBearings(MARKS[1]),
    openFixSheet,
  ),
];
