import fc from 'fast-check';
import { Buffer } from 'node:buffer';

import { createTrackXml, SAMPLE_GPX, wrapGpx } from '../../support/gpxSamples';
import { startHarness } from '../../support/harness';
import { startRecording } from '../../support/tracks';
import { importFile, openFile, readSharedText, readUserData } from '../../support/transfer';

const LONG_GPX = wrapGpx(createTrackXml({ pointCount: 3000 }));

const listNames = (items) => items.map(({ name }) => name);

function onHalfRead(harness, listener) {
  const unsubscribe = harness.app.stores.dataImport.subscribe(({ status }) => {
    if (!(status?.progress > 0.5)) return;
    unsubscribe();
    listener();
  });
}

test('the preview counts the contents and adds nothing yet', async () => {
  const harness = await startHarness();
  expect(await openFile(harness, SAMPLE_GPX)).toMatchObject({
    step: 'preview',
    summary: { newCounts: { tracks: 2, waypoints: 2, routes: 1 }, trackPointCount: 20 },
  });
  expect(await readUserData(harness)).toMatchObject({ tracks: [], waypoints: [], routes: [] });
});

test('imported items survive a restart', async () => {
  const harness = await startHarness();
  await importFile(harness, SAMPLE_GPX);
  const expected = await readUserData(harness);
  await harness.restart();
  expect(await readUserData(harness)).toEqual(expected);
  expect(expected.waypoints).toMatchObject([{ note: 'Mud & sand' }, { name: 'Île <⛵>' }]);
});

test('a timed track has its date, distance, duration and speed', async () => {
  const harness = await startHarness();
  await importFile(harness, LONG_GPX);
  expect(harness.state('tracks').tracks).toMatchObject([
    {
      state: 'done',
      startedAt: '2026-05-01T17:00:00.000Z',
      points: 3000,
      durationS: 2999 * 4,
      distanceNm: expect.closeTo((2999 * 11.1195) / 1852, 2),
      maxSogKn: expect.closeTo(5.4, 1),
    },
  ]);
});

test.each([
  ['no times', createTrackXml({ isTimed: false })],
  ['one time for all points', createTrackXml({}).replace(/:\d\d\.000Z/g, ':00Z')],
])('a track with %s has a distance but no duration', async (_title, xml) => {
  const harness = await startHarness();
  await importFile(harness, wrapGpx(xml));
  expect(harness.state('tracks').tracks).toMatchObject([
    { durationS: null, distanceNm: expect.closeTo(0.054, 3) },
  ]);
});

test('repeated positions and jumps are kept', async () => {
  const harness = await startHarness();
  const points = [1, 1, 1, 50, 1].map((lat) => `<trkpt lat="${lat}" lon="180"/>`).join('');
  await importFile(harness, wrapGpx(`<trk><trkseg>${points}</trkseg></trk>`));
  expect(harness.state('tracks').tracks).toMatchObject([{ points: 5, segments: 1 }]);
});

const UNNAMED_GPX = wrapGpx(`<wpt lat="1" lon="2"/><wpt lat="3" lon="4"/>
  <rte><rtept lat="1" lon="2"/></rte>${createTrackXml({ isTimed: false })}`);

test('unnamed items get names that no stored item has', async () => {
  const harness = await startHarness();
  await harness.services.waypoints.addItem({ name: 'Waypoint 1', lat: 9, lon: 9 });
  await importFile(harness, UNNAMED_GPX);
  const { waypoints, routes, tracks } = await readUserData(harness);
  expect(listNames([...waypoints, ...routes, ...tracks])).toEqual([
    'Waypoint 1',
    'Waypoint 2',
    'Waypoint 3',
    'Route 1',
    'Imported track 1',
  ]);
});

test.each([
  ['named', SAMPLE_GPX],
  ['unnamed', UNNAMED_GPX],
])('importing %s items twice adds nothing', async (_title, content) => {
  const harness = await startHarness();
  const { summary } = await importFile(harness, content);
  const expected = await readUserData(harness);
  await harness.restart(5);
  expect((await importFile(harness, content)).summary.duplicateCounts).toEqual(summary.newCounts);
  expect(await readUserData(harness)).toEqual(expected);
});

test('the same positions on another day are a new track', async () => {
  const harness = await startHarness();
  await importFile(harness, SAMPLE_GPX);
  const { summary } = await importFile(harness, SAMPLE_GPX.replaceAll('05-01T', '05-02T'));
  expect(summary.newCounts).toMatchObject({ tracks: 1, waypoints: 0, routes: 0 });
});

describe('the export of a track that is still there adds nothing', () => {
  async function recordTrack() {
    const harness = await startRecording();
    await harness.sail(60);
    harness.services.mob.press();
    harness.services.mob.hide();
    await harness.sail(60);
    return harness;
  }

  async function expectNothingNew(harness, gpx) {
    const { summary } = await openFile(harness, gpx);
    expect(summary.newCounts).toMatchObject({ tracks: 0, waypoints: 0 });
    expect(summary.duplicateCounts).toMatchObject({ tracks: 1, waypoints: 1 });
  }

  test('exported after Stop', async () => {
    const harness = await recordTrack();
    await harness.stop();
    await expectNothingNew(harness, await harness.exportGpx());
  });

  test('exported while recording', async () => {
    const harness = await recordTrack();
    const gpx = await harness.exportGpx();
    await harness.sail(60);
    await expectNothingNew(harness, gpx);
  });

  test('exported before and after a trim', async () => {
    const harness = await recordTrack();
    const { id } = await harness.stop();
    const untrimmedGpx = await harness.exportGpx();
    await harness.services.tracks.trimTrack(id, { fromIndex: 3, toIndex: 20 });
    await expectNothingNew(harness, untrimmedGpx);
    await expectNothingNew(harness, await harness.exportGpx());
  });
});

test('everything exported gives the same export on another phone', async () => {
  const [first, second] = [await startHarness(), await startHarness()];
  await importFile(first, SAMPLE_GPX);
  await first.services.dataExport.exportEverything();
  const gpx = await readSharedText(first);
  expect((await importFile(second, gpx)).summary).toMatchObject({
    newCounts: { tracks: 2, waypoints: 2, routes: 1 },
    routePointCount: 3,
    trackPointCount: 20,
  });
  await second.services.dataExport.exportEverything();
  expect(await readSharedText(second)).toBe(gpx);
});

test.each([
  ['exportWaypoints', ['<wpt', '<wpt']],
  ['exportRoutes', ['<rte']],
])('%s writes only that kind', async (method, expected) => {
  const harness = await startHarness();
  await importFile(harness, SAMPLE_GPX);
  await harness.services.dataExport[method]();
  expect((await readSharedText(harness)).match(/<(wpt|rte|trk)\b/g)).toEqual(expected);
});

test.each([
  ['empty', () => ''],
  ['truncated', () => LONG_GPX.slice(0, -20)],
  ['tooLarge', () => Buffer.alloc(100_000_001)],
  ['tooManyTracks', () => wrapGpx(createTrackXml({ pointCount: 1 }).repeat(2001))],
])('a file refused as %s changes nothing', async (code, createContent) => {
  const harness = await startHarness();
  const expected = await readUserData(harness);
  expect(await importFile(harness, createContent())).toEqual({ step: 'failed', failure: { code } });
  expect(await readUserData(harness)).toEqual(expected);
});

test('a file that would pass the limit with the stored routes is refused', async () => {
  const harness = await startHarness();
  const points = Array(49_999).fill({ lat: 1, lon: 2 });
  await harness.services.routes.addItem({ name: 'Long', points });
  expect((await openFile(harness, SAMPLE_GPX)).failure).toEqual({ code: 'tooManyRoutePoints' });
});

test('Cancel while reading changes nothing', async () => {
  const harness = await startHarness();
  const expected = await readUserData(harness);
  onHalfRead(harness, harness.services.dataImport.closeImport);
  expect(await importFile(harness, LONG_GPX)).toBeNull();
  expect(await readUserData(harness)).toEqual(expected);
});

test('a second file replaces one that is being read', async () => {
  const harness = await startHarness();
  onHalfRead(harness, () => void openFile(harness, SAMPLE_GPX));
  await importFile(harness, LONG_GPX);
  expect(listNames(harness.state('tracks').tracks)).toEqual(['Plotter track', 'Delivery']);
});

test('reading yields to the event loop at least every 400 points', async () => {
  const harness = await startHarness();
  const yieldToEventLoop = jest.spyOn(harness.adapters.clock, 'yieldToEventLoop');
  await openFile(harness, LONG_GPX);
  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(3000 / 400);
});

test('a mutated file is imported whole or refused whole', async () => {
  const fragment = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom('', '9', '-', 'e9', '<', '&', '"', '<trk>', '</trkseg>', '<trkseg/>', '<!--')
      .map((text) => Buffer.from(text)),
  );
  const mutation = fc.tuple(
    fc.noBias(fc.nat(SAMPLE_GPX.length)),
    fc.constantFrom(0, 1, 80),
    fragment,
  );
  const steps = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 2 }), async (mutations) => {
      const content = mutations.reduce(
        (bytes, [offset, removedCount, inserted]) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            inserted,
            bytes.subarray(offset + removedCount),
          ]),
        Buffer.from(SAMPLE_GPX),
      );
      const harness = await startHarness();
      const emptyData = await readUserData(harness);
      const { step, summary, failure } = await importFile(harness, content);
      steps.add(step);
      await harness.restart();
      const data = await readUserData(harness);

      expect(harness.notices()).toEqual([]);
      if (step === 'failed') {
        expect(failure.code).toMatch(/^(notGpx|encoding|malformed|truncated)$/);
        expect(data).toEqual(emptyData);
      } else {
        const points = Object.values<any>(data.linesByPath)
          .flat()
          .filter((line) => 'lat' in line);
        expect(points).toHaveLength(summary.trackPointCount);
        for (const kind of ['tracks', 'waypoints', 'routes']) {
          expect(data[kind]).toHaveLength(summary.newCounts[kind]);
        }
      }
    }),
    { seed: 15, numRuns: 150 },
  );
  expect(steps).toEqual(new Set(['done', 'failed']));
});

test('unnamed items are not imported again after a change of language', async () => {
  const harness = await startHarness();
  const point = 'lat="1" lon="2"';
  const gpx = wrapGpx(`<wpt ${point}/><rte><rtept ${point}/></rte><trk><trkpt ${point}/></trk>`);
  await importFile(harness, gpx);
  harness.services.settings.change({ language: 'de' });
  const { summary } = await openFile(harness, gpx);
  expect(summary.duplicateCounts).toMatchObject({ waypoints: 1, routes: 1, tracks: 1 });
});

test.each(['exportWaypoints', 'exportRoutes'])('%s writes the same in German', async (method) => {
  const harness = await startHarness();
  await importFile(harness, SAMPLE_GPX);
  await harness.services.dataExport[method]();
  const expected = await readSharedText(harness);
  harness.services.settings.change({ language: 'de' });
  await harness.services.dataExport[method]();
  expect(await readSharedText(harness)).toBe(expected);
});
