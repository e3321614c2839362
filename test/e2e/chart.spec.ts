import { destination } from '../../src/domain/geodesy';
import { expect, test } from './support';
import {
  chartDrawn,
  chartRecord,
  drawnBy,
  isBoatUncovered,
  onChart,
  pressAt,
} from './support/chart';

const MIDBAY_BUOY = { lat: 37.8265, lon: -122.4445 };
const NORTH_OF_IT = destination(MIDBAY_BUOY, 0, 500);
const UNDER_WAY = {
  path: '/chart',
  size: 'small',
  calm: true,
  boat: { ...NORTH_OF_IT, headingDeg: 180, speedKn: 6 },
  settings: { headingRef: 'true' },
};

const cameraOf = (device) =>
  onChart(device, ({ map }) => ({
    lat: map.getCenter().lat,
    zoom: map.getZoom(),
    upDeg: Math.abs(Math.round(map.getBearing())),
  }));

async function drag({ page }) {
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(100, 380, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Follow the boat' })).toBeVisible();
}

test('a tapped mark gives its light, and a held place its range and bearing', async ({
  openDevice,
}) => {
  const device = await openDevice(UNDER_WAY);
  const { page } = device;
  await expect(page.getByText('The chart has no depths')).toBeVisible();
  await device.press('Understood');
  await expect(page.getByText('The chart has no depths')).toBeHidden();
  await expect(page.getByTestId('chart-sog')).toHaveText('6.0');

  await pressAt(device, MIDBAY_BUOY);
  const card = page.getByTestId('chart-card');
  await expect(card).toContainText(/Midbay 10.*Starboard-hand buoy.*Fl\(2\) R 6s/);
  await expect(page.getByTestId('chart-range')).toHaveText('500');
  await expect(page.getByTestId('chart-bearing')).toHaveText('180°');
  await device.sail({ distanceM: 20, headingDeg: 180 });
  await expect(page.getByTestId('chart-cog')).toHaveText('180°');
  await expect(page.getByTestId('chart-range')).toHaveText(/^4(79|8[0-3])$/);
  await card.getByRole('button', { name: 'Close' }).click();

  const { fix } = await device.state('position');
  await pressAt(device, destination(fix, 270, 405), { holdMs: 900 });
  await expect(card).toContainText('Chosen position');
  await expect(page.getByTestId('chart-range')).toHaveText(/^40\d$/);
  await expect(page.getByTestId('chart-bearing')).toHaveText(/^2(69|70|71)°$/);
});

test('the chart follows the boat, lets go at a pan, turns course-up and marks a MOB', async ({
  openDevice,
}) => {
  const device = await openDevice({ ...UNDER_WAY, records: chartRecord() });
  const boatLat = async () => expect.closeTo((await device.state('position')).fix.lat, 6);
  await chartDrawn(device);
  await device.press('Zoom in');
  await device.advance(2);
  await expect.poll(() => cameraOf(device)).toEqual({ lat: await boatLat(), zoom: 14, upDeg: 0 });

  await drag(device);
  await chartDrawn(device);
  const left = await cameraOf(device);
  await device.advance(2);
  expect(await cameraOf(device)).toEqual(left);
  await device.press('Follow the boat');
  await expect.poll(() => cameraOf(device)).toMatchObject({ lat: await boatLat() });

  await device.press('N, north up. Switch to course up');
  await expect.poll(() => cameraOf(device)).toMatchObject({ upDeg: 180 });

  await device.run(({ app }) => (app.services.mob.press(), app.services.mob.hide()));
  await device.advance(5);
  await expect
    .poll(() => drawnBy(device, 'overlay-mob'))
    .toEqual(expect.arrayContaining([{ name: expect.stringMatching(/^MOB\s1$/) }, { widthPx: 3 }]));
});

test('on a small phone, neither a card nor the weather panel covers the boat', async ({
  openDevice,
}) => {
  const device = await openDevice({
    ...UNDER_WAY,
    records: chartRecord({ orientation: 'courseUp' }),
  });
  await chartDrawn(device);
  await device.advance(5);
  await expect.poll(() => cameraOf(device)).toMatchObject({ upDeg: 180 });
  await pressAt(device, MIDBAY_BUOY);
  await expect(device.page.getByTestId('chart-card')).toBeVisible();
  await expect.poll(() => isBoatUncovered(device)).toBe(true);

  await device.press('Close');
  await device.run(({ app }) => app.services.weather.chooseLayer('wind'));
  await device.advance(3);
  await expect(device.page.getByTestId('weather-panel')).toBeVisible();
  await expect.poll(() => isBoatUncovered(device)).toBe(true);
});

test('with no token, the plotting sheet can still be zoomed, panned and measured on', async ({
  openDevice,
}) => {
  const device = await openDevice({
    ...UNDER_WAY,
    records: chartRecord(),
    set: { chartToken: 'missing' },
  });
  const { page } = device;
  await expect(page.getByTestId('plotting-sheet')).toContainText('37°50′N');
  await expect(page.getByTestId('chart-scale')).toHaveText('0.2 nm');
  await device.press('Zoom out');
  await expect(page.getByTestId('chart-scale')).toHaveText('0.5 nm');
  await drag(device);
  await page.mouse.click(180, 480, { delay: 900 });
  await expect(page.getByTestId('chart-bearing')).toHaveText('180°');
  await expect(page.getByTestId('chart-surface')).toHaveCount(0);
});
