import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { expect, test } from './support';

const DESK = { panel: 'on', calm: true, context: { viewport: { width: 1440, height: 960 } } };

/** A row of a boat that reaches 8.5° S, 140.25° W at second 7, making 4.2 kn on 077°. */
function createLogRow(second) {
  const { lat, lon } = destination(
    { lat: -8.5, lon: -140.25 },
    257,
    (7 - second) * 4.2 * MPS_PER_KN,
  );
  const numbers = [lat.toFixed(7), lon.toFixed(7), 4.2, 77, 64, -11].join(';');
  return `2019-05-04T10:00:0${second}Z;${numbers.replaceAll('.', ',')}`;
}

const LOG = [
  'T;LAT;LON;SogKn;CogDeg;HdgMagDeg;HeelDeg',
  ...[0, 1, 2, 3, 4, 5, 6, 7].map(createLogRow),
].join('\r\n');

function panelOf({ page }) {
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  return Object.assign(panel, {
    push: (name) => panel.getByRole('button', { name, exact: true }).click(),
    choose: (group, name) =>
      panel.getByRole('group', { name: group }).getByRole('button', { name }).click(),
    load: (text) =>
      panel
        .getByLabel('Load a CSV log')
        .setInputFiles({ name: 'trip.csv', mimeType: 'text/csv', buffer: Buffer.from(text) }),
  });
}

test('the panel steers, speeds up time and injects faults', async ({ openDevice }) => {
  const device = await openDevice({ ...DESK, scenario: 'at-rest' });
  const { page } = device;
  const panel = panelOf(device);

  await panel.getByLabel('Boat speed').fill('7.5');
  await panel.choose('Clock', '20×');
  await expect(page.getByTestId('sog')).toHaveText('7.5');
  await panel.choose('Clock', 'Pause');

  await panel.choose('Receiver', 'Lost');
  await device.advance(7);
  await expect(page.getByText('No fix').first()).toBeVisible();

  await panel.getByLabel('Scenario').selectOption('Across 180°');
  await device.advance(4);
  await expect(page.getByTestId('lon')).toHaveText(/^179°.*E/);

  await panel.getByLabel('Network off').check();
  await panel.getByLabel('Low battery').check();
  expect(await device.state('device')).toMatchObject({ connected: false, battery: { pct: 12 } });

  await panel.choose('Location', 'Denied');
  await expect(page.getByText('Location needed').first()).toBeVisible();
});

test('MOB survives a kill and a reload, and its notification marks another point', async ({
  openDevice,
}) => {
  const device = await openDevice(DESK);
  const { page } = device;
  const panel = panelOf(device);
  await page.getByTestId('mob-button').click();
  const { events } = await device.state('mob');

  await panel.push('Kill');
  await expect(page.getByText('The app is not running.')).toBeVisible();
  await panel.push('Restart');
  await expect(page.getByTestId('mob-distance')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('mob-distance')).toBeVisible();
  expect((await device.state('mob')).events).toEqual(events);

  await panel.push('To background');
  await panel.push('MOB');
  await panel.push('To front');
  await expect(page.getByText('Add a new MOB point?')).toBeVisible();
});

test('a named device keeps its own data, also after a reload', async ({ openDevice }) => {
  const device = await openDevice({ path: '/?device=second' });
  const { page } = device;
  const unit = page.getByTestId('tile-sog');
  await device.changeSettings({ speedUnit: 'km/h' });
  await device.tab('Tracks');
  await page.reload();
  await device.tab('Instruments');
  await expect(unit).toContainText('km/h');

  await page.goto(new URL('/', page.url()).href);
  await expect(unit).toContainText('kn');
});

test('a log plays through the tiles, and a broken one names its line', async ({ openDevice }) => {
  const device = await openDevice(DESK);
  const panel = panelOf(device);

  await panel.load('t,lat,lon\n2019-05-04T10:00:00Z,1,2\n2019-05-04T10:00:01Z,north,2');
  await expect(panel.getByRole('alert')).toContainText('trip.csv. Line 3: lat is "north"');

  await panel.load(LOG);
  await expect(panel).toContainText('row 1 of 8');
  await device.advance(7);
  const shown = {
    lat: /8°.30\.000′.S/,
    lon: /140°.15\.000′.W/,
    sog: '4.2',
    cog: /06[67]/,
    heading: /064/,
    heel: /11/,
    utc: /10:00/,
  };
  for (const [reading, text] of Object.entries(shown)) {
    await expect(device.page.getByTestId(reading)).toHaveText(text);
  }
});

test('in a phone-sized window the panel is folded away and covers nothing', async ({
  openDevice,
}) => {
  const device = await openDevice({ panel: 'on', size: 'small' });
  const strip = device.page.getByRole('button', { name: 'Simulator' });
  const stripBox = await strip.boundingBox();
  const appBox = await device.page.locator('.sim-app').boundingBox();
  expect(appBox.y).toBe(stripBox.y + stripBox.height);
  expect(appBox.y + appBox.height).toBe(640);
  await expect(panelOf(device)).toBeHidden();

  await strip.click();
  await expect(panelOf(device).getByLabel('Scenario')).toBeVisible();
});
