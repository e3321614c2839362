import { destination, distanceM } from '../../src/domain/geodesy';
import { encodeEntries, getPointsFilePath } from '../../src/domain/track/pointsFile';
import { expect, test } from './support';
import { chartDrawn, chartRecord, drawnBy, onChart } from './support/chart';
import { aimAtMark, MARKS, OBSERVER, openBearingMode, showFirstTrack } from './support/plots';

const COVE_COURSES_DEG = [20, 80, 350];
const LEG_LENGTH_M = 60;
const POINT_INTERVAL_M = 10;

function createCoveTrackFile() {
  const points = [OBSERVER];
  for (const courseDeg of COVE_COURSES_DEG) {
    for (let sailedM = 0; sailedM < LEG_LENGTH_M; sailedM += POINT_INTERVAL_M) {
      points.push(destination(points.at(-1), courseDeg, POINT_INTERVAL_M));
    }
  }
  const startedAt = '2026-06-13T18:00:00.000Z';
  const header = { version: 2, name: 'Into the cove', startedAt };
  return [getPointsFilePath('cove'), encodeEntries([header, ...points, { endedAt: startedAt }])];
}

const isTrackDrawnAtPosition = (device, position) =>
  onChart(
    device,
    ({ map }, { lat, lon }) =>
      map
        .queryRenderedFeatures(map.project([lon, lat]))
        .some(({ layer, source }) => source === 'overlay-shown-track' && layer.type === 'line'),
    position,
  );

/** Reads a northern and western position in degrees and minutes. */
function parseShownPosition(text) {
  const [lat, westDeg] = [...text.matchAll(/(\d+)°\s([\d.]+)′/g)].map(
    ([, degrees, minutes]) => Number(degrees) + Number(minutes) / 60,
  );
  return { lat, lon: -westDeg };
}

test('an old track is shown with arrows, followed into a cove and removed', async ({
  openDevice,
}) => {
  const device = await openDevice({
    path: '/tracks',
    calm: true,
    boat: { ...OBSERVER, headingDeg: 20, speedKn: 0 },
    records: chartRecord({ zoom: 16 }),
  });
  await device.run(({ app }, file) => app.adapters.files.write(...file), createCoveTrackFile());
  await device.restart();
  await showFirstTrack(device);

  async function listArrowCourses() {
    const drawn = await drawnBy(device, 'overlay-shown-track');
    return new Set(drawn.flatMap(({ trueDeg }) => (trueDeg ? Math.round(trueDeg) : [])));
  }
  await device.press('Zoom in');
  await expect.poll(listArrowCourses).toEqual(new Set(COVE_COURSES_DEG));

  await device.restart();
  await device.tab('Chart');
  await expect.poll(listArrowCourses).toEqual(new Set(COVE_COURSES_DEG));
  await onChart(device, ({ map }) => {
    map.trackSendCount = 0;
    map.getSource('overlay-shown-track').on('data', ({ sourceDataType }) => {
      if (sourceDataType === 'content') map.trackSendCount += 1;
    });
  });
  for (const headingDeg of COVE_COURSES_DEG) {
    await device.sail({ distanceM: LEG_LENGTH_M, headingDeg, speedKn: 8 });
    await chartDrawn(device);
    const { fix } = await device.state('position');
    await expect.poll(() => isTrackDrawnAtPosition(device, fix)).toBe(true);
  }
  expect(await onChart(device, ({ map }) => map.trackSendCount)).toBeLessThanOrEqual(2);

  await device.press('Remove Into the cove from chart');
  await expect.poll(() => drawnBy(device, 'overlay-shown-track')).toEqual([]);
});

test('three hand bearings give a fix within 50 m with GPS off', async ({ openDevice }) => {
  const device = await openDevice({
    path: '/chart',
    boat: { ...OBSERVER, speedKn: 0 },
    set: { mount: 'flat' },
    grants: { locationServices: 'denied' },
    records: chartRecord({ pannedTo: OBSERVER }),
  });
  const { page } = device;

  for (const mark of MARKS) {
    await openBearingMode(device, mark);
    await expect(page.getByTestId('bearing-target')).toHaveText(mark.name);
    await aimAtMark(device, mark);
    await device.press('Take bearing');
  }

  const listRoles = async () =>
    new Set((await drawnBy(device, 'overlay-bearing-plot')).map(({ role }) => role));
  await expect.poll(listRoles).toEqual(new Set(['line', 'triangle', 'fix']));
  await device.press(/^Fix \d\d:\d\d/);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Triangle of errorIts longest side\d+\sm/);
  const position = parseShownPosition(await sheet.getByText(/′\sN/).textContent());
  expect(distanceM(position, OBSERVER)).toBeLessThan(50);
  expect(await device.state('position')).toMatchObject({ fix: null, lastKnown: null });
});
