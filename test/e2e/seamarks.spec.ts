import { portsFrom, urlOf } from '../../dev/serve/addresses';
import { expect, test } from './support';
import { chartRecord, drawnBy, pressAt } from './support/chart';
import { viewSaved } from './support/offline';
import { showWeather } from './support/weather';

const INSIDE_AREA = { lat: 37.8205, lon: -122.4275 };
const OPTIONS = {
  path: '/chart',
  size: 'tablet',
  calm: true,
  records: chartRecord({ pannedTo: INSIDE_AREA, zoom: 14 }),
};

test('a tap inside an area gives the weather while that is shown', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  await showWeather(device, 'Wind');
  await pressAt(device, INSIDE_AREA);
  await expect(device.page.getByTestId('weather-point')).toBeVisible();
});

test('areas, cables and sectors work offline after a restart', async ({
  openDevice,
  expectedMessages,
}) => {
  const device = await openDevice(OPTIONS);
  const { page } = device;
  await viewSaved(device);
  await device.run(({ app }) => app.flush());
  expectedMessages.push(/ERR_INTERNET_DISCONNECTED/);
  const tilesUrl = urlOf(portsFrom(Number(new URL(page.url()).port)).tiles);
  await page.context().route(`${tilesUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  await pressAt(device, INSIDE_AREA);
  await expect(page.getByTestId('chart-card')).toContainText('No-anchoring area');
  expect(await drawnBy(device, 'zone-cable')).not.toEqual([]);
  expect(await drawnBy(device, 'sector-line')).not.toEqual([]);
});
