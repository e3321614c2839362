import { expect, test } from './support';
import { chartRecord, drawnBy, onChart, pressAt } from './support/chart';
import { showWeather } from './support/weather';

/** Saturday, 11:00 in San Francisco. */
const startMs = Date.UTC(2026, 5, 20, 18);
const OFF_THE_GATE = { lat: 37.7, lon: -122.62 };
const UNAVAILABLE = 'Weather not available for this area';

const onChartTab = (view = {}) => ({
  path: '/chart',
  startMs,
  calm: true,
  boat: { ...OFF_THE_GATE, headingDeg: 90, speedKn: 3 },
  records: chartRecord(view),
});

const getFeatures = async (device, expectedRole) =>
  (await drawnBy(device, 'overlay-weather-')).filter(({ role }) => role === expectedRole);

for (const size of ['phone', 'small'] as const) {
  test(`acceptance 10: wind arrows and speeds on the US coast, and a message outside coverage (${size})`, async ({
    openDevice,
    expectedMessages,
  }) => {
    expectedMessages.push(/status of 404/);
    const device = await openDevice({ ...onChartTab({ orientation: 'courseUp' }), size });
    await showWeather(device, 'Wind');
    await expect.poll(async () => (await getFeatures(device, 'arrow')).length).toBeGreaterThan(35);
    await expect.poll(async () => (await getFeatures(device, 'speed')).length).toBeGreaterThan(6);
    for (const { figure } of await getFeatures(device, 'speed')) {
      expect(figure).toMatch(/^\d+ kn$/);
      expect(parseInt(figure)).toBeGreaterThan(3);
    }

    // Course-up, an arrow keeps its true direction only if the engine turns it with the chart.
    const arrowLayout = await onChart(
      device,
      ({ map }) =>
        map.getStyle().layers.find(({ layout }) => layout?.['icon-image'] === 'arrow').layout,
    );
    expect(arrowLayout).toMatchObject({
      'icon-rotate': ['get', 'downwindDeg'],
      'icon-rotation-alignment': 'map',
    });

    await pressAt(device, OFF_THE_GATE);
    await expect(device.page.getByTestId('weather-point')).toBeVisible();
    await device.place({ lat: 47.51, lon: -3.04 });
    await expect(async () => {
      await device.advance(2);
      await expect(device.page.getByText(UNAVAILABLE)).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(device.page.getByText('The forecast does not cover it.')).toBeVisible();
    expect(await getFeatures(device, 'arrow')).toEqual([]);
  });
}

test('one request serves the slider, a tap and a restart offline, until it expires', async ({
  openDevice,
}) => {
  const device = await openDevice(onChartTab());
  const { page } = device;
  const requests = [];
  page.on(
    'request',
    (request) => request.url().includes('/weather/grid') && requests.push(request),
  );
  await showWeather(device, 'Wind');
  await expect(page.getByText('Issued 6 h ago')).toBeVisible();

  await pressAt(device, OFF_THE_GATE);
  const selectedColumn = page.getByTestId('weather-point').getByRole('radio', { checked: true });
  await expect(selectedColumn).toContainText('Now');
  await page.getByRole('slider', { name: 'Forecast time' }).click();
  await expect(page.getByTestId('forecast-time')).toHaveText(/Mon \d\d:00/);
  await expect(selectedColumn).toContainText('Mon');
  await expect(selectedColumn).toBeInViewport();
  await device.press('Now');
  await expect(page.getByTestId('forecast-time')).toHaveText('Sat 11:00');

  await device.set({ connected: false });
  await device.restart();
  await device.tab('Chart');
  await expect(page.getByTestId('weather-panel')).toBeVisible();
  await device.restart(4 * 3600);
  await device.tab('Chart');
  await expect(page.getByText('The phone is offline.')).toBeVisible();
  await device.press('Show the forecast from 4 h ago');
  await expect(page.getByText('Old forecast, saved 4 h ago')).toBeVisible();
  expect(requests).toHaveLength(1);
});
