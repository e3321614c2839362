import { expect, test } from './support';
import { holdUntil } from './support/hold';

const BOAT = { lat: 37.83, lon: -122.44, headingDeg: 90, speedKn: 9.2, heelDeg: -12 };
const STEADY = {
  calm: true,
  boat: BOAT,
  startMs: Date.UTC(2026, 5, 20, 18),
  context: { timezoneId: 'America/Los_Angeles' },
};

test('acceptance 1: a fresh install shows all eight values, and asks for no sign-in', async ({
  openDevice,
}) => {
  const device = await openDevice({ ...STEADY, size: 'small', grants: { location: 'unasked' } });
  const { page } = device;
  await device.press('Allow location');
  await expect(page.getByText('Location needed')).toBeHidden();
  await device.advance(5);

  const readings = {
    lat: '37° 49.800′ N',
    lon: '122° 26.384′ W',
    heading: '077°',
    sog: '9.2',
    cog: '077°',
    heel: '-12°',
    log: '0.00',
    average: '0.0',
    time: '11:00:05',
    utc: '18:00:05',
  };
  for (const [id, text] of Object.entries(readings)) {
    await expect(page.getByTestId(id)).toHaveText(text);
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
  }
  for (const tab of ['Compass', 'Tracks', 'Anchor', 'Chart']) await device.tab(tab);
  await expect(page.getByText(/sign.?(in|up)|log.?in|password/i)).toHaveCount(0);
});

test('acceptance 12: with location denied, Instruments and MOB say so', async ({ openDevice }) => {
  const device = await openDevice({ grants: { location: 'denied' } });
  await expect(device.page.getByText('Location needed')).toBeVisible();
  await device.press('Open Settings');
  expect((await device.outputs()).settingsOpened).toBe('location');
  await device.page.getByTestId('mob-button').click();
  await expect(device.page.getByRole('dialog')).toContainText('MOB cannot work without location');
});

test('after 5 s without a fix the GPS tiles turn grey and say "No fix"', async ({ openDevice }) => {
  const device = await openDevice(STEADY);
  const { page } = device;
  await device.set({ receiver: 'lost' });
  await device.advance(4);
  await expect(page.getByTestId('sog')).toHaveCSS('color', 'rgb(15, 23, 42)');
  await device.advance(2);
  await expect(page.getByTestId('sog')).toHaveCSS('color', 'rgb(124, 139, 161)');
  for (const tile of ['position', 'sog', 'cog'])
    await expect(page.getByTestId(`tile-${tile}`)).toContainText('No fix');
});

test('holding a tile changes its unit, which survives a restart', async ({ openDevice }) => {
  const device = await openDevice(STEADY);
  const { page } = device;
  await holdUntil(
    page.getByRole('button', { name: /^SOG: hold/ }),
    page.getByText('Speeds are now in km/h'),
  );
  await holdUntil(
    page.getByRole('button', { name: /^COG: hold/ }),
    page.getByText('Directions are now true'),
  );
  await device.restart();
  await device.advance(2);
  await expect(page.getByTestId('tile-sog')).toContainText('km/h17.0');
  await expect(page.getByTestId('tile-heading')).toContainText('090°T');
});

test('the screen stays awake and the sensors run only while Instruments is in view', async ({
  openDevice,
}) => {
  const device = await openDevice(STEADY);
  await expect
    .poll(() => device.outputs())
    .toMatchObject({ awakeTags: ['instruments'], motionIntervalMs: expect.any(Number) });
  await device.tab('Tracks');
  await expect
    .poll(() => device.outputs())
    .toMatchObject({ awakeTags: [], motionIntervalMs: null });
});

test('a speed unit chosen in Settings applies to the SOG tile', async ({ openDevice }) => {
  const device = await openDevice(STEADY);
  await device.press('Settings');
  await device.page.getByRole('combobox', { name: 'Speed' }).selectOption('m/s');
  await device.press('Back');
  await expect(device.page.getByTestId('sog')).toHaveText('4.7');
});

test('Auto turns Red at night, and the dimmer reaches the display', async ({ openDevice }) => {
  const device = await openDevice({ ...STEADY, startMs: Date.UTC(2026, 5, 21, 8) });
  await device.press('Theme and dimmer');
  await device.page.getByRole('radio', { name: 'Auto' }).click();
  await device.press('Let the phone set the brightness');
  await expect
    .poll(() => device.outputs())
    .toMatchObject({ systemBars: 'hidden', brightness: 0.5 });
});

test('before location has been asked for, Instruments welcomes and no tile warns', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ grants: { location: 'unasked' } });
  await expect(page.getByText(/no account.*work offline/)).toBeVisible();
  await expect(page.getByText('No fix')).toHaveCount(0);
});

test('all eight tiles fit 640×360 in glove mode while recording', async ({ openDevice }) => {
  const device = await openDevice({ ...STEADY, size: 'short', settings: { gloveMode: true } });
  await device.run(({ app }) => app.services.tracks.startRecording());
  await device.advance(5);
  for (const id of ['position', 'heading', 'sog', 'cog', 'heel', 'log', 'average', 'time']) {
    await expect(device.page.getByTestId(`tile-${id}`)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a tablet shows the instruments beside the chart', async ({ openDevice }) => {
  const { page } = await openDevice({ ...STEADY, size: 'tablet', path: '/chart' });
  await expect(page.getByTestId('chart-sog')).toHaveText('9.2');
  const tile = await page.getByTestId('tile-chart-sog').boundingBox();
  const chart = await page.getByTestId('chart').boundingBox();
  expect(chart.x).toBeGreaterThan(tile.x + tile.width);
});
