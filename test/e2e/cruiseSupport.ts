import { readFileSync } from 'node:fs';

import { bearingDeg, distanceM } from '../../src/domain/geodesy';
import { expect, test, type Device } from './support';

const readVersion1 = (path) => readFileSync(`test/fixtures/stored/v1/${path}`, 'utf8');

/** The stored samples of version 1.0, with its track as it was before Stop was pressed. */
function readVersion1Data() {
  const index = JSON.parse(readVersion1('records/tracks.json'));
  const [track] = index.data.tracks;
  Object.assign(track, { state: 'recording', endedAt: null });
  return {
    records: {
      anchor: readVersion1('records/anchor.json'),
      bearings: readVersion1('records/bearings.json'),
      position: readVersion1('records/position.json'),
      tracks: JSON.stringify(index),
    },
    pointsPath: track.pointsFile,
    pointsText: readVersion1(`files/${track.pointsFile}`).replace(/{"endedAt".*\n/, ''),
  };
}

/** Starts the app on what version 1.0 stored while a watch was armed and a track was recording. */
export async function upgradeFromVersion1(device: Device) {
  await device.run(async ({ app: { adapters } }, { records, pointsPath, pointsText }) => {
    await adapters.files.write(pointsPath, pointsText);
    for (const [key, text] of Object.entries(records)) await adapters.storage.set(key, text);
  }, readVersion1Data());
  await device.restart();
}

export const createRouteGpx = (name, points) => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Chart plotter" xmlns="http://www.topografix.com/GPX/1/1">
  <rte>
    <name>${name}</name>
    ${points.map((it) => `<rtept lat="${it.lat}" lon="${it.lon}"><name>${it.name}</name></rtept>`).join('')}
  </rte>
</gpx>`;

/** The simulated boat's real position, motion and anchor, without sensor error. */
export const getTruth = (device: Device) => device.run(({ simulator }) => simulator.truth());

export const getSound = async (device: Device) => (await device.outputs()).sound;

/** Hidden tabs stay mounted, so a test ID can match more than once. */
export const findVisible = ({ page }: Device, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).last();

/** Waits until the first number in an element is within `tolerance` of `expected`. */
export async function expectFigure(device: Device, testId, expected, tolerance) {
  await expect(async () => {
    const text = await findVisible(device, testId).innerText();
    const error = Math.abs(Number(/\d+(\.\d+)?/.exec(text)?.[0]) - expected);
    expect(error, `${testId}="${text}", expected=${expected}`).toBeLessThanOrEqual(tolerance);
  }).toPass({ timeout: 20_000 });
}

/** Sails straight to `target`, and returns the distance in metres. */
export async function sailTo(device: Device, target) {
  const start = await getTruth(device);
  const leg = { distanceM: distanceM(start, target), headingDeg: bearingDeg(start, target) };
  await device.set({ foreground: false });
  await device.sail(leg);
  await device.set({ foreground: true });
  await device.place({ speedKn: 0 });
  await device.advance(4);
  return leg.distanceM;
}

/** Saves a screenshot. With CRUISE_LANGUAGE set, it saves a second one in that language. */
export async function saveScreenshot(device: Device, name: string) {
  const testInfo = test.info();
  const fileName = `${String(testInfo.attachments.length + 1).padStart(2, '0')}-${name}`;
  const path = testInfo.outputPath(`${fileName}.png`);
  await device.page.screenshot({ path });
  testInfo.attachments.push({ name, path, contentType: 'image/png' });

  const language = process.env.CRUISE_LANGUAGE;
  if (!language) return;
  await device.changeSettings({ language });
  await device.page.screenshot({ path: testInfo.outputPath(`${fileName}.${language}.png`) });
  await device.changeSettings({ language: null });
}
