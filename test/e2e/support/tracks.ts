import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { readScenario } from '../../../dev/scenarios/fromDisk';
import { createSimulator } from '../../../dev/simulator';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createTrackFilter } from '../../../src/domain/track/filter';
import { encodeEntries, getPointsFilePath } from '../../../src/domain/track/pointsFile';
import type { Device } from '.';

/** Sails a scenario in Node, which is far quicker than sailing it on screen. */
function createPointsFile({
  name,
  startedAt,
  fromS = 0,
  seconds,
  mobAtS = null,
  gapS = [0, 0],
  scenario = 'bay',
}) {
  const clock = createManualClock(Date.parse(startedAt) - fromS * 1000);
  const fakeDevice = createFakeDevice(clock);
  const simulator = createSimulator(fakeDevice, readScenario(scenario));
  const filter = createTrackFilter();
  const entries: object[] = [{ version: 2, startedAt, name }];
  const now = () => new Date(clock.nowMs()).toISOString();

  clock.advance(fromS * 1000);
  fakeDevice.gps.on(([fix]) => {
    const trackMs = fix.timeMs - Date.parse(startedAt);
    if (trackMs > gapS[0] * 1000 && trackMs < gapS[1] * 1000) return;
    const trackFix = { ...fix, reportedSogKn: fix.sogKn, trackMs, hdgDeg: null };
    entries.push(...filter.addFix(trackFix, DEFAULT_SETTINGS));
  });
  if (mobAtS !== null) {
    clock.after(mobAtS * 1000, () => {
      const { lat, lon } = simulator.truth();
      entries.push({ mob: { id: 'drill', number: 1, at: now(), lat, lon, approximate: false } });
    });
  }
  clock.advance(seconds * 1000);
  return [getPointsFilePath(`${clock.nowMs()}`), encodeEntries([...entries, { endedAt: now() }])];
}

/** Puts finished tracks on a device as a restored backup does: files that the index then finds. */
export async function restoreTracks(device: Device, ...trips) {
  await device.run(
    ({ app }, files) => Promise.all(files.map((file) => app.adapters.files.write(...file))),
    trips.map(createPointsFile),
  );
  await device.restart();
  await device.tab('Tracks');
  await device.page.getByTestId('track-row').first().waitFor();
}
