import { portsFrom, urlOf } from '../../dev/serve/addresses';
import { TEST_TOKEN } from '../../dev/tiles/protocol';
import { expect, test, type Device } from './support';
import { chartDrawn, chartRecord, drawnBy, onChart } from './support/chart';
import { getDownloadButton, lookAt, stallHarbourPacks, viewSaved } from './support/offline';

const ON_CHART = {
  path: '/chart',
  calm: true,
  records: chartRecord({ pannedTo: { lat: 37.83, lon: -122.44 } }),
};

const ALCATRAZ = { lat: 37.8267, lon: -122.4228 };

const tilesUrl = () => urlOf(portsFrom(Number(new URL(process.env.LUBBERLINE_URL).port)).tiles);

const badge = ({ page }: Device) => page.getByText('Offline', { exact: true });

const drawnMarks = async (device: Device, layer = 'seamark-body') =>
  [...new Set((await drawnBy(device, layer)).map((mark) => JSON.stringify(mark)))].sort();

async function cutOffTileServer({ page }: Device, expectedMessages) {
  expectedMessages.push(/ERR_INTERNET_DISCONNECTED/);
  await page.context().route(`${tilesUrl()}/**`, (route) => route.abort('internetdisconnected'));
}

/** Loads the page anew, so that nothing in memory is left to draw from. */
async function coldStart(device: Device) {
  await device.run(({ app }) => app.flush());
  await device.page.reload();
  await chartDrawn(device);
}

for (const size of ['phone', 'small']) {
  test(`acceptance 9, ${size}: an area viewed online draws with its sea marks in airplane mode`, async ({
    openDevice,
    expectedMessages,
  }) => {
    const device = await openDevice({ ...ON_CHART, size });
    const { mouse } = device.page;
    await chartDrawn(device);
    await mouse.move(260, 400);
    await mouse.down();
    await mouse.move(100, 380, { steps: 4 });
    // Holding still before the release prevents pan inertia.
    await device.page.waitForTimeout(200);
    await mouse.up();
    await viewSaved(device);
    const marks = await drawnMarks(device);
    expect(await onChart(device, ({ map }) => map.getCenter().lng)).toBeGreaterThan(-122.435);
    expect(marks.length).toBeGreaterThan(2);

    await cutOffTileServer(device, expectedMessages);
    await coldStart(device);
    await expect(badge(device)).toBeVisible();
    await device.set({ connected: false });

    for (const theme of ['day', 'red']) {
      await device.changeSettings({ theme });
      await chartDrawn(device);
      await expect.poll(() => drawnMarks(device)).toEqual(marks);
      expect(await drawnBy(device, 'seamark-label')).not.toEqual([]);
      expect(await drawnBy(device, 'coast')).not.toEqual([]);
      expect(await drawnBy(device, 'blank')).toEqual([]);
    }

    await lookAt(device, ALCATRAZ, 16);
    await expect.poll(() => onChart(device, ({ map }) => map.getZoom())).toBe(16);
    await chartDrawn(device);
    expect(await drawnBy(device, 'blank')).toEqual([]);
    await expect.poll(() => drawnBy(device, 'coast')).not.toEqual([]);

    await lookAt(device, { lat: 37.68, lon: -122.3 });
    await expect.poll(() => drawnBy(device, 'blank')).not.toEqual([]);
    await expect.poll(() => drawnBy(device, 'water')).toEqual([]);
    await expect(getDownloadButton(device)).toHaveAccessibleName(/This view is not saved/);
  });
}

test('a downloaded area is cancelled, resumed, outlives Clear cache and draws offline at harbour zoom', async ({
  openDevice,
}) => {
  const device = await openDevice(ON_CHART);
  const { page } = device;
  await viewSaved(device);
  const release = await stallHarbourPacks(device);
  await getDownloadButton(device).click();
  await expect(page.getByText(/nm · about [\d.]+ MB/)).toBeVisible();
  await device.press('Download for offline use');
  await expect(page.getByText(/Downloading: [1-9]\d%/)).toBeVisible();
  await device.press('Cancel');
  await expect(page.getByText(/Stopped at [1-9]\d%/)).toBeVisible();
  await release();
  await device.press('Resume');
  await expect(page.getByText(/Saved today/)).toBeVisible();
  await device.press('Done');

  await device.set({ connected: false });
  await device.press('Settings');
  await device.press('Clear cache');
  await device.press('Clear');
  await device.press('Back');
  await lookAt(device, ALCATRAZ, 16);
  await viewSaved(device);
  expect(await drawnBy(device, 'coast')).not.toEqual([]);
  expect(await drawnBy(device, 'blank')).toEqual([]);

  await device.press('Settings');
  await device.press('Remove Area 1');
  await device.press('Remove');
  await expect(page.getByText(/^405 tiles · /)).toBeVisible();
});

test('tiles that respond with 503 give hatching and the badge', async ({
  openDevice,
  expectedMessages,
}) => {
  expectedMessages.push(/status of 503/);
  const device = await openDevice({ ...ON_CHART, set: { tileFault: '503' } });
  await expect(badge(device)).toBeVisible();
  await expect.poll(() => drawnBy(device, 'blank')).not.toEqual([]);
});

test('a refused token gives the badge and a toast, and MOB still works', async ({
  openDevice,
  expectedMessages,
}) => {
  expectedMessages.push(/Unable to load glyph range/);
  const device = await openDevice({ ...ON_CHART, set: { chartToken: 'refused' } });
  await expect(device.page.getByText(/chart server refused/)).toBeVisible();
  await expect(badge(device)).toBeVisible();
  await device.page.getByTestId('mob-button').click();
  await expect(device.page.getByTestId('mob-distance')).toHaveText('0');
});

test('the tile server refuses a wrong token, and lets no HTTP cache keep a tile', async ({
  request,
}) => {
  const tile = (token) => request.get(`${tilesUrl()}/base/12/654/1582.pbf?access_token=${token}`);
  expect((await tile('pk.wrong')).status()).toBe(401);
  const served = await tile(TEST_TOKEN);
  expect(await served.text()).toContain('water');
  expect(served.headers()['cache-control']).toBe('no-store');
});

test('Download is reachable on the lowest screen while location is denied', async ({
  openDevice,
}) => {
  const device = await openDevice({
    ...ON_CHART,
    size: 'short',
    settings: { gloveMode: true },
    grants: { location: 'denied' },
  });
  await expect(getDownloadButton(device)).toBeInViewport();
});
