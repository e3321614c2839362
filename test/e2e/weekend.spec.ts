import { PNG } from 'pngjs';

import { expect, test } from './support';
import { advanceInBackground } from './support/background';
import { chartDrawn, drawnBy } from './support/chart';
import { downloadSharedFile } from './support/download';
import { holdUntil } from './support/hold';
import { getDownloadButton, viewSaved } from './support/offline';
import { resumePolling } from './support/watcher';
import { showWeather } from './support/weather';

/** Saturday, 11:00 in San Francisco. */
const START_MS = Date.UTC(2026, 5, 20, 18);

/** `npm test` runs the first profile. WEEKEND_PROFILES=all runs every one. */
const DEVICE_PROFILES = [
  { name: 'a small phone', options: { size: 'small' } },
  { name: 'a sideways phone', options: { size: 'sideways' } },
  { name: 'a tablet', options: { size: 'tablet' } },
  {
    name: 'a small phone in glove mode',
    options: { size: 'small', settings: { gloveMode: true } },
  },
  { name: 'a phone with large text', options: { size: 'phone', set: { fontScale: 1.5 } } },
];
const selectedProfiles =
  process.env.WEEKEND_PROFILES === 'all' ? DEVICE_PROFILES : DEVICE_PROFILES.slice(0, 1);

const getSound = async (device) => (await device.outputs()).sound;

async function allowLocation(boat) {
  await boat.press('Allow location');
  await boat.advance(2);
  await expect(boat.page.getByTestId('sog')).toHaveText(/\d\.\d/);
}

async function pinChartArea(boat) {
  await boat.tab('Chart');
  await boat.press('Understood');
  await viewSaved(boat);
  await getDownloadButton(boat).click();
  await boat.press('Download for offline use');
  await expect(boat.page.getByText(/Saved today/)).toBeVisible();
  await boat.press('Done');
}

async function checkWindForecast(boat) {
  await showWeather(boat, 'Wind');
  await expect.poll(() => drawnBy(boat, 'overlay-weather-')).not.toEqual([]);
}

async function recordUpwindLeg(boat) {
  await boat.tab('Tracks');
  await boat.press('Start');
  await boat.tab('Instruments');
  await advanceInBackground(boat, 300);
  // Five minutes at about 5.8 kn.
  await expect(boat.page.getByTestId('log')).toHaveText(/^0\.(4[5-9]|5[0-2])$/);
}

async function takeBearings(boat) {
  await boat.tab('Compass');
  await boat.page.getByRole('radio', { name: 'Bearing' }).click();
  await boat.page.getByTestId('steadiness').waitFor();
  for (const expectedCount of [1, 2]) {
    await boat.advance(2);
    await boat.press('Take bearing');
    await expect(boat.page.getByTestId('bearing')).toHaveCount(expectedCount);
  }
}

async function runMobDrill(boat) {
  const { page } = boat;
  await page.getByTestId('mob-button').click();
  await boat.sail({ distanceM: 50, headingDeg: 0 });
  await expect(page.getByTestId('mob-distance')).toHaveText(/^[45]\d$/);
  await holdUntil(page.getByRole('button', { name: 'Hold for 2 s' }), page.getByRole('dialog'));
  await boat.press('Cancel MOB 1');
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

async function useChartOffline(boat) {
  await boat.set({ connected: false });
  await boat.restart(5);
  await boat.tab('Chart');
  await chartDrawn(boat);
  await expect(boat.page.getByText('Offline', { exact: true })).toBeVisible();
  await expect.poll(() => drawnBy(boat, 'seamark-body')).not.toEqual([]);
  await boat.set({ connected: true });
}

async function setAnchorAfterBackingDown(boat) {
  const { page } = boat;
  await boat.set({ helm: { mode: 'anchor', rodeM: 28, dragKn: 0 } });
  await advanceInBackground(boat, 150);
  await boat.tab('Anchor');
  await page.getByTestId('swing-chart').waitFor();
  await boat.advance(2);
  await page.getByRole('button', { name: 'Anchor already down?' }).click();
  await page.getByLabel('Distance to the anchor').fill('25');
  await boat.press('Set anchor');
  await boat.press('Arm');
  await expect(page.getByTestId('anchor-figures')).toContainText('Armed for');
}

async function pairWatcher(boat, watcher) {
  await boat.press(/^Pair watcher/);
  await expect(boat.page.getByRole('img', { name: 'QR code for pairing' })).toBeVisible();
  const code = await boat.page.getByTestId('pair-code').innerText();
  await watcher.tab('Anchor');
  await watcher.page.getByRole('radio', { name: 'Watcher' }).click();
  await watcher.page.getByLabel('Pairing code').fill(code);
  await watcher.press('Start watching');
  await expect(watcher.page.getByTestId('remote-distance')).toHaveText('25');
  await boat.press('Done');
}

async function dragAnchorInRedTheme(boat, watcher) {
  await boat.press('Theme and dimmer');
  await boat.page.getByRole('radio', { name: 'Red' }).click();
  await boat.press('Close');
  await advanceInBackground(boat, 30);
  expect(await getSound(boat)).toBeNull();

  await boat.set({ helm: { mode: 'anchor', rodeM: 28, dragKn: 1.5 } });
  await advanceInBackground(boat, 45);
  await resumePolling(watcher);
  for (const device of [boat, watcher]) {
    await expect(device.page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
    await expect.poll(() => getSound(device)).toBe('dragging');
    await device.press('Acknowledge');
    await expect.poll(() => getSound(device)).toBeNull();
  }
}

async function disarmWatch(boat, watcher) {
  await boat.press('Disarm');
  await boat.page.getByRole('dialog').getByRole('button', { name: 'Disarm' }).click();
  const summary = boat.page.getByRole('dialog', { name: 'Watch summary' });
  await summary.getByRole('button', { name: 'Anchor up' }).click();
  await resumePolling(watcher);
  await expect(watcher.page.getByRole('heading', { name: 'Watch ended' })).toBeVisible();
}

async function exportTrack(boat) {
  await boat.tab('Tracks');
  await boat.press('Stop');
  await boat.page.getByTestId('track-row').click();
  const gpx = (await downloadSharedFile(boat, 'Export GPX')).bytes.toString();
  // The MOB drill is the waypoint, and the restart starts the second segment.
  expect(gpx.match(/<(wpt|trkseg)\b/g)).toEqual(['<wpt', '<trkseg', '<trkseg']);
}

async function shareTrackImage(boat) {
  await boat.press('Share image');
  await boat.press('Show the picture');
  await boat.page.getByTestId('picture').waitFor();
  const image = PNG.sync.read((await downloadSharedFile(boat, 'Share')).bytes);
  expect(image.width).toBeGreaterThanOrEqual(1080);
}

const TRIP_STEPS = [
  allowLocation,
  pinChartArea,
  checkWindForecast,
  recordUpwindLeg,
  takeBearings,
  runMobDrill,
  useChartOffline,
  setAnchorAfterBackingDown,
  pairWatcher,
  dragAnchorInRedTheme,
  disarmWatch,
  exportTrack,
  shareTrackImage,
];

for (const { name, options } of selectedProfiles) {
  test(`a weekend trip works from install to sharing on ${name}`, async ({
    openDevice,
    expectedMessages,
  }) => {
    test.slow();
    // The relay answers 410 to the watcher after Disarm.
    expectedMessages.push(/status of 410/);
    const boat = await openDevice({
      ...options,
      startMs: START_MS,
      grants: { location: 'unasked' },
    });
    const watcher = await openDevice({ ...options, startMs: START_MS, scenario: 'at-rest' });

    for (const runStep of TRIP_STEPS) {
      await test.step(runStep.name, () => runStep(boat, watcher));
      await boat.page.screenshot({ path: test.info().outputPath(`${runStep.name}.png`) });
    }
  });
}
