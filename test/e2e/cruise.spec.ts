import { PNG } from 'pngjs';

import { bearingDeg, destination, distanceM } from '../../src/domain/geodesy';
import {
  createRouteGpx,
  expectFigure,
  findVisible,
  getSound,
  getTruth,
  sailTo,
  saveScreenshot,
  upgradeFromVersion1,
} from './cruiseSupport';
import { expect, test } from './support';
import { advanceInBackground } from './support/background';
import { chartDrawn, drawnBy } from './support/chart';
import { downloadSharedFile } from './support/download';
import { holdUntil } from './support/hold';
import { openList } from './support/navigation';
import { getDownloadButton, viewSaved } from './support/offline';
import { MARKS, OBSERVER, openBearingMode } from './support/plots';
import { chooseFile } from './support/transfer';
import { resumePolling } from './support/watcher';
import { showWeather } from './support/weather';

/** Saturday, 11:02 in San Francisco: just after the last point that version 1.0 stored. */
const START_MS = Date.UTC(2026, 5, 20, 18, 2, 30);
const STORED_ANCHOR = { lat: 37.83, lon: -122.44 };
const LAST_STORED_POINT = { lat: 37.8302939, lon: -122.4397058 };
const STORED_TRACK_M = 93;
const STORED_MAX_M = 61;

const FAIRWAY = { name: 'Fairway', ...destination(OBSERVER, 135, 600) };
const MIDBAY = { name: 'Midbay', ...OBSERVER };
const COVE = { name: 'Cove', ...destination(OBSERVER, 320, 700) };
/** Buoys of the test chart that no card covers on a small phone. */
const BUOYS = [MARKS[0], MARKS[1], { name: 'Pinnacle', lat: 37.8215, lon: -122.4365 }];
const TIDE = { towardDeg: 45, speedKn: 2 };
const DRIFT_S = 90;
const DRIFT_M = 93;
const MOB_RUN_M = 80;
const HOURS_UNTIL_NIGHT = 11;

/** A good receiver errs by 1.6 m in each axis, and a distance has that error at both ends. */
const GPS_TOLERANCE_M = 7;

/** `npm test` runs the first profile. CRUISE_PROFILES=all runs every one. */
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
  process.env.CRUISE_PROFILES === 'all' ? DEVICE_PROFILES : DEVICE_PROFILES.slice(0, 1);

async function disarmWatch(boat) {
  await boat.press('Disarm');
  await boat.page.getByRole('dialog').getByRole('button', { name: 'Disarm' }).click();
  await expect(boat.page.getByRole('dialog', { name: 'Watch summary' })).toBeVisible();
}

const weighAnchor = ({ page }) =>
  page.getByRole('dialog').getByRole('button', { name: 'Anchor up' }).click();

async function resumeAfterUpgrade({ boat }) {
  await upgradeFromVersion1(boat);
  await boat.advance(20);
  // The stored watch has had no fix for over a minute, and says so.
  await expect(boat.page.getByRole('alertdialog', { name: 'GPS is back' })).toBeVisible();
  await boat.press('Acknowledge');
  await boat.advance(5);
  await boat.tab('Instruments');
  await expect(boat.page.getByRole('button', { name: /^Recording a track: REC/ })).toBeVisible();
  await expectFigure(boat, 'log', STORED_TRACK_M / 1852, 0.01);
  await saveScreenshot(boat, 'upgraded');

  await boat.tab('Anchor');
  await expect(boat.page.getByTestId('anchor-figures')).toContainText(/Armed for 1\sh 50\smin/);
  const expectedM = distanceM(STORED_ANCHOR, LAST_STORED_POINT);
  await expectFigure(boat, 'anchor-distance', expectedM, GPS_TOLERANCE_M);
  await saveScreenshot(boat, 'watch-resumed');
  await disarmWatch(boat);
  await expectFigure(boat, 'anchorage-max', STORED_MAX_M, 0);
  await expect(boat.page.getByRole('dialog')).toContainText(/Not recorded: 1\sh 49\smin/);
  await saveScreenshot(boat, 'first-summary');
  await weighAnchor(boat);
}

async function importRoute({ boat }) {
  await boat.tab('Tracks');
  await boat.press('Import and export GPX');
  await chooseFile(boat, /^Import GPX/, createRouteGpx('To the cove', [FAIRWAY, MIDBAY, COVE]));
  await expect(boat.page.getByRole('dialog', { name: 'Add these?' })).toContainText('To the cove');
  await saveScreenshot(boat, 'import-preview');
  await boat.press('Add');
  await boat.press('Done');
  await openList(boat, 'Routes');
  await boat.page.getByTestId('route-row').click();

  await expect(findVisible(boat, 'route-summary')).toHaveText(/^3 points · 1300\sm$/);
  await chartDrawn(boat);
  await saveScreenshot(boat, 'route');
}

async function checkWindAndTide({ boat }) {
  await boat.tab('Chart');
  await boat.press('Understood');
  await showWeather(boat, 'Wind');
  await expect.poll(() => drawnBy(boat, 'overlay-weather-')).not.toEqual([]);
  await saveScreenshot(boat, 'wind');
  await boat.press('Weather');
  await boat.page.getByRole('radio', { name: 'Off' }).click();

  await boat.press('Tides');
  await expect(boat.page.getByTestId('tide-height')).toHaveText(/\d\.\d/);
  await expect(boat.page.getByRole('dialog')).toContainText('Now, 11:0');
  await saveScreenshot(boat, 'tide');
  await boat.press('Close');
}

async function downloadChart({ boat }) {
  await viewSaved(boat);
  await getDownloadButton(boat).click();
  await boat.press('Download for offline use');
  await expect(boat.page.getByText(/Saved today/)).toBeVisible();
  await saveScreenshot(boat, 'chart-downloaded');
  await boat.press('Done');
}

async function followRoute({ boat, truth }) {
  await boat.tab('Tracks');
  await boat.press('Follow');
  await boat.press('Understood');
  truth.sailedM += await sailTo(boat, FAIRWAY);
  truth.sailedM += await sailTo(boat, destination(MIDBAY, 135, 300));
  await expect(findVisible(boat, 'tile-guidance')).toContainText('2/3 · Midbay');
  await expectFigure(boat, 'guidance-distance', 300, GPS_TOLERANCE_M);
  await chartDrawn(boat);
  await saveScreenshot(boat, 'following');
}

async function driftWithTide({ boat, truth }) {
  await boat.tab('Instruments');
  await boat.set({ tide: TIDE });
  await advanceInBackground(boat, DRIFT_S);
  truth.sailedM += DRIFT_M;
  await expectFigure(boat, 'sog', TIDE.speedKn, 0.3);
  // The tide sets square across the leg, to starboard.
  await expectFigure(boat, 'guidance-xte', DRIFT_M, GPS_TOLERANCE_M);
  await expect(findVisible(boat, 'tile-guidance')).toContainText('Steer to port');
  await saveScreenshot(boat, 'drifting');
}

async function takeFix({ boat, truth }) {
  truth.sailedM += await sailTo(boat, MIDBAY);
  await boat.set({ mount: 'flat' });
  await boat.tab('Chart');
  for (const mark of BUOYS) {
    await openBearingMode(boat, mark);
    await boat.place({ headingDeg: bearingDeg(MIDBAY, mark) });
    await boat.advance(3);
    await boat.press('Take bearing');
  }
  await boat.set({ mount: 'tilted' });
  await expect(boat.page.getByTestId('bearing-fix')).toContainText(/· [1-4]?\d\sm from GPS/);
  await chartDrawn(boat);
  await saveScreenshot(boat, 'fix');
}

async function runMobDrill({ boat, truth }) {
  const { page } = boat;
  await page.getByTestId('mob-button').click();
  truth.sailedM += await sailTo(boat, destination(MIDBAY, 0, MOB_RUN_M));
  await expectFigure(boat, 'mob-distance', MOB_RUN_M, GPS_TOLERANCE_M);
  await saveScreenshot(boat, 'mob');
  await holdUntil(page.getByRole('button', { name: 'Hold for 2 s' }), page.getByRole('dialog'));
  // The track from version 1.0 already has MOB 1.
  await boat.press('Cancel MOB 2');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(findVisible(boat, 'tile-guidance')).toContainText('3/3 · Cove');
  await saveScreenshot(boat, 'after-mob');
}

async function arriveAtCove({ boat, truth }) {
  truth.sailedM += await sailTo(boat, COVE);
  await expect(findVisible(boat, 'tile-guidance')).toContainText('Arrived');
  await boat.tab('Instruments');
  await expectFigure(boat, 'log', truth.sailedM / 1852, 0.03);
  await saveScreenshot(boat, 'arrived');
  await boat.tab('Tracks');
  await boat.page.getByTestId('back-button').click();
  await boat.endDoubleTapInterval();
  await boat.page.getByRole('radio', { name: 'Tracks' }).click();
  await boat.press('Stop');
  await saveScreenshot(boat, 'track-stopped');
}

async function useChartOffline({ boat }) {
  await boat.set({ connected: false });
  await boat.restart(HOURS_UNTIL_NIGHT * 3600);
  await boat.tab('Chart');
  await chartDrawn(boat);
  await expect(boat.page.getByText('Offline', { exact: true })).toBeVisible();
  await expect.poll(() => drawnBy(boat, 'seamark-body')).not.toEqual([]);
  await saveScreenshot(boat, 'offline');
  await boat.set({ connected: true });
}

async function setAnchorAfterBackingDown({ boat }) {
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
  const { watch } = await boat.state('anchor');
  expect(distanceM(watch, (await getTruth(boat)).anchor)).toBeLessThan(GPS_TOLERANCE_M);
  await saveScreenshot(boat, 'anchored');
}

async function pairWatcher({ boat, watcher }) {
  await boat.press(/^Pair watcher/);
  await expect(boat.page.getByRole('img', { name: 'QR code for pairing' })).toBeVisible();
  const code = await boat.page.getByTestId('pair-code').innerText();
  await watcher.tab('Anchor');
  await watcher.page.getByRole('radio', { name: 'Watcher' }).click();
  await watcher.page.getByLabel('Pairing code').fill(code);
  await watcher.press('Start watching');
  await expect(watcher.page.getByTestId('remote-distance')).toHaveText('25');
  await saveScreenshot(boat, 'pairing');
  await boat.press('Done');
}

async function goAshore({ boat, watcher }) {
  await boat.press('Theme and dimmer');
  await boat.page.getByRole('radio', { name: 'Red' }).click();
  await boat.press('Close');
  await watcher.place(destination(COVE, 270, 800));
  await watcher.advance(10);
  await advanceInBackground(boat, 30);
  await resumePolling(watcher);
  const expectedM = distanceM(await getTruth(boat), await getTruth(watcher));
  await expectFigure(watcher, 'remote-from-here', expectedM, 2 * GPS_TOLERANCE_M);
  expect([await getSound(boat), await getSound(watcher)]).toEqual([null, null]);
  await saveScreenshot(watcher, 'ashore');
}

async function dragAnchorAtNight({ boat, watcher }) {
  await boat.set({ helm: { mode: 'anchor', rodeM: 28, dragKn: 1.5 } });
  await advanceInBackground(boat, 70);
  await resumePolling(watcher);
  const expectedM = distanceM(await getTruth(boat), COVE);
  await expectFigure(boat, 'alarm-distance', expectedM, GPS_TOLERANCE_M);
  for (const device of [boat, watcher]) {
    await expect(device.page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
    await expect.poll(() => getSound(device)).toBe('dragging');
    await saveScreenshot(device, 'dragging');
    await device.press('Acknowledge');
    await expect.poll(() => getSound(device)).toBeNull();
  }
}

async function reviewNight({ boat, watcher }) {
  const expectedMaxM = distanceM(await getTruth(boat), COVE);
  await disarmWatch(boat);
  await expectFigure(boat, 'anchorage-max', expectedMaxM, GPS_TOLERANCE_M);
  await expect(boat.page.getByTestId('anchorage-alarms')).toHaveText('1');
  await saveScreenshot(boat, 'night-summary');
  await weighAnchor(boat);
  await resumePolling(watcher);
  await expect(watcher.page.getByRole('heading', { name: 'Watch ended' })).toBeVisible();
  await saveScreenshot(watcher, 'watch-ended');
}

async function shareTrack({ boat, truth }) {
  await boat.tab('Tracks');
  await boat.page.getByTestId('track-row').click();
  await expectFigure(boat, 'track-distance', truth.sailedM / 1852, 0.03);
  await saveScreenshot(boat, 'track');
  const gpx = (await downloadSharedFile(boat, 'Export GPX')).bytes.toString();
  // Version 1.0 stored one MOB point and three segments. The drill and the upgrade add one each.
  expect(gpx.match(/<wpt\b/g)).toHaveLength(2);
  expect(gpx.match(/<trkseg\b/g)).toHaveLength(4);

  await boat.press('Share image');
  await boat.press('Show the picture');
  await boat.page.getByTestId('picture').waitFor();
  const image = PNG.sync.read((await downloadSharedFile(boat, 'Share')).bytes);
  expect(image.width).toBeGreaterThanOrEqual(1080);
  await saveScreenshot(boat, 'picture');
}

async function restoreOnNewPhone({ boat, openPhone, truth }) {
  await boat.tab('Instruments');
  await boat.press('Settings');
  const backup = await downloadSharedFile(boat, /^Back up/);

  const phone = await openPhone({ path: '/settings', startMs: START_MS + 7 * 24 * 3_600_000 });
  await chooseFile(phone, /^Restore/, backup.bytes, backup.name);
  await phone.page.getByRole('dialog', { name: 'Restore this backup?' }).waitFor();
  await saveScreenshot(phone, 'restore-preview');
  await phone.press('Restore');
  await phone.press('Done');
  await phone.restart();
  await phone.tab('Instruments');
  await expectFigure(phone, 'log', truth.sailedM / 1852, 0.03);
  expect((await phone.state('bearings')).taken).toEqual((await boat.state('bearings')).taken);
  await openList(phone, 'Routes');
  await expect(phone.page.getByTestId('route-row')).toContainText('To the cove');
  await phone.tab('Anchor');
  await phone.press('History');
  await expect(phone.page.getByRole('button', { name: /Alarms: \d/ })).toHaveCount(2);
  await saveScreenshot(phone, 'restored-history');
}

const CRUISE_STEPS = [
  resumeAfterUpgrade,
  importRoute,
  checkWindAndTide,
  downloadChart,
  followRoute,
  driftWithTide,
  takeFix,
  runMobDrill,
  arriveAtCove,
  useChartOffline,
  setAnchorAfterBackingDown,
  pairWatcher,
  goAshore,
  dragAnchorAtNight,
  reviewNight,
  shareTrack,
  restoreOnNewPhone,
];

for (const { name, options } of selectedProfiles) {
  test(`a cruise works from an upgrade to a restore on ${name}`, async ({
    openDevice,
    expectedMessages,
  }) => {
    test.slow();
    // The relay answers 410 to the watcher after Disarm.
    expectedMessages.push(/status of 410/);
    const openPhone = (overrides) => openDevice({ ...options, ...overrides });
    const cruise = {
      openPhone,
      boat: await openPhone({ startMs: START_MS, boat: { ...LAST_STORED_POINT, speedKn: 0 } }),
      watcher: await openPhone({
        startMs: START_MS + HOURS_UNTIL_NIGHT * 3_600_000,
        boat: { ...COVE, speedKn: 0 },
      }),
      truth: { sailedM: STORED_TRACK_M },
    };

    for (const runStep of CRUISE_STEPS) await test.step(runStep.name, () => runStep(cruise));
  });
}
