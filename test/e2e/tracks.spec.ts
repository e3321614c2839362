import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { CHART_PALETTES } from '../../src/theme/chartPalette';
import { PICTURE_COLORS, SPEED_COLORS } from '../../src/theme/pictureColors';
import { expect, test, type Device } from './support';
import { drawnBy, onChart } from './support/chart';
import { downloadSharedFile } from './support/download';
import { restoreTracks } from './support/tracks';

const TRIP = { name: 'Round Alcatraz', startedAt: '2026-06-20T21:05:00.000Z', seconds: 5100 };

const storedPoints = (device: Device) =>
  device.run(async ({ app }) => {
    await app.services.tracks.waitUntilIdle();
    const text = await app.adapters.files.read(app.stores.tracks.getState().tracks[0].pointsFile);
    return text.split('\n').filter((line) => line.startsWith('{"t"')).length;
  });

async function openTrip(openDevice, options = {}): Promise<Device> {
  const device = await openDevice({ path: '/tracks', ...options });
  await restoreTracks(device, { ...TRIP, mobAtS: 3300 });
  await device.page.getByTestId('track-row').click();
  return device;
}

/** The share of pixels of exactly one colour, between two shares of a picture's height. */
function shareOf({ data, width, height }, color, from, to) {
  const wanted = parseInt(color.slice(1), 16);
  const [first, last] = [from, to].map((share) => Math.floor(share * height) * width);
  let count = 0;
  for (let i = first; i < last; i += 1) if (data.readUIntBE(4 * i, 3) === wanted) count += 1;
  return count / (last - first);
}

test('acceptance 2: a walk of 300 m makes one track, and the Log matches', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/tracks', scenario: 'walk', boat: { speedKn: 0 } });
  const { page } = device;
  await expect(page.getByText('No tracks yet — tap Start to record.')).toBeVisible();
  await device.press('Start');
  await device.sail({ distanceM: 300, headingDeg: 97, speedKn: 2.7 });
  await expect(
    page.getByRole('button', { name: /^Recording a track: REC 0\.1\d nm/ }),
  ).toBeVisible();
  await device.press('Stop');

  await expect(page.getByTestId('track-row')).toHaveText([/0\.1[5-8] nm/]);
  const [, distance] = /(0\.1\d) nm/.exec(await page.getByTestId('track-row').innerText());
  await device.tab('Instruments');
  await expect(page.getByTestId('log')).toHaveText(distance);
  await expect(page.getByTestId('tile-log')).toContainText('Last track');
  await expect(page.getByTestId('average')).toHaveText(/2\.[678]/);
});

test('acceptance 3: five minutes at rest add at most three points', async ({ openDevice }) => {
  const device = await openDevice({ path: '/tracks', scenario: 'at-rest' });
  await device.press('Start');
  await device.advance(2);
  expect(await storedPoints(device)).toBe(1);
  await device.advance(300);
  await expect(device.page.getByTestId('recording')).toContainText('At rest');
  await device.press('Stop');
  expect(await storedPoints(device)).toBeLessThanOrEqual(1 + 3);
});

test('acceptance 4: Export GPX gives GPX 1.1 with every stored point', async ({ openDevice }) => {
  const name = 'Fjörd <&> "⛵" ../x';
  const device = await openTrip(openDevice);
  await device.press('Rename');
  await device.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await device.press('Save');
  const file = await downloadSharedFile(device, 'Export GPX');

  const gpx = await device.page.evaluate((text) => {
    const root = new DOMParser().parseFromString(text, 'application/xml').documentElement;
    return {
      format: [root.namespaceURI, root.getAttribute('version'), root.getAttribute('creator')],
      parts: [...root.children].map((child) => child.tagName),
      name: root.querySelector('trk > name').textContent,
      points: root.querySelectorAll('trk > trkseg > trkpt[lat][lon] > time').length,
    };
  }, file.bytes.toString());
  expect(file.name).toBe('2026-06-20 Fjörd & ⛵ x.gpx');
  expect(gpx).toEqual({
    format: ['http://www.topografix.com/GPX/1/1', '1.1', 'Lubberline'],
    parts: ['metadata', 'wpt', 'trk'],
    name,
    points: await storedPoints(device),
  });
  expect(gpx.points).toBeGreaterThan(1000);
});

for (const [title, connected] of [
  ['acceptance 5: Share image gives a PNG of the track on the chart, with its statistics', true],
  ['with no chart at hand, the picture shows the track on a graticule', false],
] as const) {
  test(title, async ({ openDevice, expectedMessages }) => {
    if (!connected) expectedMessages.push(/Unable to load glyph range/);
    const device = await openTrip(openDevice, {
      set: { connected },
      context: { deviceScaleFactor: 2.625 },
    });
    await device.press('Share image');
    await device.page.getByTestId('picture').waitFor();
    const file = await downloadSharedFile(device, 'Share');
    await writeFile(test.info().outputPath('picture.png'), file.bytes);

    const png = PNG.sync.read(file.bytes);
    const { water, land } = CHART_PALETTES.day;
    expect(file.name).toBe('2026-06-20 Round Alcatraz.png');
    expect(png.width).toBeGreaterThanOrEqual(1080);
    expect(png.height / png.width).toBeCloseTo(1.25, 2);
    expect(shareOf(png, water, 0, 0.65)).toBeGreaterThan(0.3);
    expect(shareOf(png, land, 0, 0.65) > 0.02).toBe(connected);
    const trackShares = SPEED_COLORS.map((color) => shareOf(png, color, 0, 0.65));
    expect(trackShares.reduce((sum, share) => sum + share)).toBeGreaterThan(0.005);
    expect(shareOf(png, PICTURE_COLORS.panel, 0.7, 1)).toBeGreaterThan(0.6);
    // The name, then the statistics.
    expect(shareOf(png, PICTURE_COLORS.text, 0.7, 0.8)).toBeGreaterThan(0.02);
    expect(shareOf(png, PICTURE_COLORS.text, 0.9, 1)).toBeGreaterThan(0.02);
  });
}

test('dragging along the speed chart moves the marker, and Delete asks first', async ({
  openDevice,
}) => {
  const device = await openTrip(openDevice);
  const { page } = device;
  const markerLon = () =>
    onChart(
      device,
      ({ map }) => map?.querySourceFeatures('overlay-moment')[0]?.geometry.coordinates[0],
    );
  const { x, y, width } = await page.getByTestId('speed-chart').boundingBox();

  await page.mouse.move(x + 0.27 * width, y + 20);
  await page.mouse.down();
  await expect.poll(markerLon).toBeLessThan(-122.46);
  await page.mouse.move(x + 0.72 * width, y + 20, { steps: 3 });
  await page.mouse.up();
  await expect.poll(markerLon).toBeGreaterThan(-122.41);
  await expect(page.getByText(/\d\.\d kn · Sat 15:0\d/)).toBeVisible();

  await device.press('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await expect.poll(() => device.run(({ app }) => app.adapters.files.list('tracks'))).toEqual([]);
});

test('a recording follows Settings, shows on the chart, and its chip leads to Stop', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/settings' });
  const { page } = device;
  await device.press(/^Track interval/);
  await page.getByRole('textbox').fill('10');
  await device.press('Save');
  await device.tab('Tracks');
  await device.press('Start');
  await device.advance(30);
  await expect(page.getByTestId('recording')).toContainText('4 points');

  await device.tab('Chart');
  await expect.poll(() => drawnBy(device, 'overlay-track-newer')).not.toEqual([]);
  await device.press(/^Recording a track/);
  await page.getByTestId('recording').click();
  await expect(page.getByTestId('track-distance')).toHaveText('0.05');
  await device.tab('Instruments');
  await device.press(/^Recording a track/);
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await expect(page.getByTestId('track-distance')).toHaveCount(0);
});

test('stopping a recording that is over an hour old needs confirmation', async ({ openDevice }) => {
  const device = await openDevice({ path: '/tracks' });
  const { page } = device;
  await device.press('Start');
  await device.advance(2);
  await device.restart(3600);
  await device.press('Continue');
  await device.tab('Tracks');

  await device.press('Stop');
  await expect(page.getByRole('dialog', { name: 'Stop recording?' })).toBeVisible();
  expect((await device.state('tracks')).recording).not.toBeNull();

  await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByTestId('track-row')).toHaveCount(1);
});

test('a track started from the Average speed tile resumes after Stop and Undo', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await expect(device.page.getByTestId('tile-average')).toContainText('Not recording');
  await device.page.getByRole('button', { name: /Average/ }).click();
  await device.press('Start');
  const { id } = (await device.state('tracks')).recording;
  await device.tab('Tracks');
  await device.press('Stop');
  await device.press('Undo');
  await expect(device.page.getByTestId('recording')).toBeVisible();
  expect((await device.state('tracks')).tracks).toMatchObject([{ id, state: 'recording' }]);
});

test('changing tab while the picture is drawn still gives a whole PNG', async ({ openDevice }) => {
  const device = await openTrip(openDevice);
  await device.press('Share image');
  await device.tab('Instruments');
  await device.tab('Tracks');
  await device.page.getByTestId('picture').waitFor();
  const png = PNG.sync.read((await downloadSharedFile(device, 'Share')).bytes);
  expect(shareOf(png, CHART_PALETTES.day.water, 0, 0.65)).toBeGreaterThan(0.3);
});

test('a double tap on Start starts one recording', async ({ openDevice }) => {
  const { page } = await openDevice({ path: '/tracks' });
  await page.getByRole('button', { name: 'Start' }).dblclick();
  await expect(page.getByTestId('recording')).toBeVisible();
  await expect(page.getByTestId('track-row')).toHaveCount(0);
});

test('the Tracks tab returns to the list from a deep link', async ({ openDevice }) => {
  const device = await openDevice({ path: '/tracks/unknown' });
  await device.tab('Tracks');
  await expect(device.page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('a tablet shows the chosen track beside the list, and the newest after it is deleted', async ({
  openDevice,
}) => {
  const device = await openDevice({ size: 'tablet', path: '/tracks' });
  const { page } = device;
  await restoreTracks(
    device,
    { name: 'Newer', startedAt: '2026-06-20T21:05:00.000Z', seconds: 60 },
    { name: 'Older', startedAt: '2026-06-14T18:20:00.000Z', seconds: 60 },
  );
  await device.press(/^Older/);
  await expect(page.getByRole('heading', { name: 'Older' })).toBeVisible();
  await expect(page.getByTestId('track-row').first()).toBeVisible();
  await device.press('Delete');
  await device.endDoubleTapInterval();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Newer' })).toBeVisible();
});
