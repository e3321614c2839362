import { toScreen } from '../../../src/domain/chart/camera';
import { getChartCamera } from '../../../src/domain/chart/follow';
import { startHarness } from '../../support/harness';

const SIZE = { width: 360, height: 500 };

async function startMob() {
  const harness = await startHarness();
  await harness.sail(10);
  harness.services.mob.press();
  await harness.sail(20);
  return harness;
}

test.each(['northUp', 'courseUp'])(
  'a %s chart keeps the boat and the MOB point in view',
  async (orientation) => {
    const harness = await startMob();
    harness.app.stores.chart.setState({ orientation, pannedTo: { lat: 50, lon: -4 } });
    harness.services.chart.fitToMob(SIZE);

    for (const cogDeg of [90, 0, 0, 270]) {
      await harness.sail(60, { cogDeg });
      const view = { ...getChartCamera(harness.state('chart'), harness.at, SIZE.height), ...SIZE };
      const point = toScreen(view, harness.state('mob').events[0]);
      const boat = toScreen(view, harness.at);
      expect(
        Math.min(point.x, point.y, SIZE.width - point.x, SIZE.height - point.y),
      ).toBeGreaterThan(60);
      expect(Math.hypot(point.x - boat.x, point.y - boat.y)).toBeGreaterThan(50);
    }
  },
);

test('zooming ends the fit', async () => {
  const harness = await startMob();
  harness.services.chart.fitToMob(SIZE);
  harness.services.chart.zoomBy(1);
  const { zoom } = harness.state('chart');
  await harness.sail(120);
  expect(harness.state('chart').zoom).toBe(zoom);
});

test('leaving the chart restores the user’s zoom', async () => {
  const harness = await startMob();
  const { zoom } = harness.state('chart');
  const dispose = harness.services.chart.fitToMob(SIZE);
  expect(harness.state('chart').zoom).toBeGreaterThan(zoom);
  dispose();
  expect(harness.state('chart').zoom).toBe(zoom);
});

test('without a MOB the chart stays where the user left it', async () => {
  const harness = await startHarness();
  harness.app.stores.chart.setState({ pannedTo: { lat: 50, lon: -4 } });
  harness.services.chart.fitToMob(SIZE);
  expect(harness.state('chart').pannedTo).toEqual({ lat: 50, lon: -4 });
});
