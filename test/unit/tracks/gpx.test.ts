import { getExportFileName } from '../../../src/domain/track/fileName';
import { settle } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const countOccurrences = (text, part) => text.split(part).length - 1;

async function recordTrack(seconds, { name = 'Race', from = null, cogDeg = 90 } = {}) {
  const harness = await startRecording();
  harness.services.settings.change({ trackIntervalS: 1, minMoveM: 1 });
  harness.services.tracks.renameTrack(harness.track().id, name);
  harness.at = from ?? harness.at;
  harness.fix({ sogKn: 6 });
  await harness.sail(seconds, { cogDeg });
  await harness.stop();
  return harness;
}

test('an export has its waypoints first, every point in UTC, and a trkseg for each segment', async () => {
  const harness = await startRecording();
  await harness.sail(11);
  await harness.wait(90);
  await harness.sail(6);
  harness.services.mob.press();
  harness.services.mob.hide();
  const gpx = await harness.exportGpx();

  expect(harness.adapters.share.offered).toMatchObject([{ mimeType: 'application/gpx+xml' }]);
  expect(gpx.match(/<\/?(gpx|metadata|wpt|trk|trkseg)\b|<trkpt/g).join(' ')).toBe(
    '<gpx <metadata </metadata <wpt </wpt <trk <trkseg <trkpt <trkpt <trkpt </trkseg ' +
      '<trkseg <trkpt <trkpt </trkseg </trk </gpx',
  );
  expect(gpx).toContain('<name>MOB 1</name>');
  expect(gpx).toContain(
    '<trkpt lat="37.8300000" lon="-122.4399649"><time>2026-06-20T18:00:01.000Z</time></trkpt>',
  );
});

test('an export of a MOB point is the same in German', async () => {
  const harness = await startRecording();
  await harness.sail(11);
  harness.services.mob.press();
  harness.services.mob.hide();
  const expected = await harness.exportGpx();
  harness.services.settings.change({ language: 'de' });
  expect(await harness.exportGpx()).toBe(expected);
});

test('a name stays text', async () => {
  const harness = await recordTrack(3, { name: 'Fjörd <&> "⛵" ../x 😀\udc00\u0007\ud83d' });
  expect(await harness.exportGpx()).toContain(
    '<name>Fjörd &lt;&amp;&gt; &quot;⛵&quot; ../x 😀</name>',
  );
  expect(harness.adapters.share.offered[0].path).toMatch(
    /^exports\/2026-06-2. Fjörd & ⛵ x 😀\.gpx$/,
  );
});

test.each([
  [{ lat: -16.8, lon: 180 }, 'lat="-16.8000000" lon="-180.0000000"'],
  [{ lat: -16.8, lon: 179.99999999 }, 'lat="-16.8000000" lon="-180.0000000"'],
  [{ lat: 1e-7, lon: -1e-9 }, 'lat="0.0000001" lon="0.0000000"'],
])('%j is written as GPX allows', async (from, expected) => {
  const harness = await recordTrack(3, { from, cogDeg: 270 });
  expect(await harness.exportGpx()).toContain(expected);
  expect(harness.track().distanceNm).toBeCloseTo(0.005, 4);
});

test.each([
  ['../../etc/passwd', ' etc passwd'],
  ['C:\\logs\\*?|', ' C logs'],
  ['...', ''],
  ['St. Malo, 50% #2.', ' St. Malo, 50 2'],
  ['exe\u202e.txt', ' exe .txt'],
  ['瀬戸内海', ' 瀬戸内海'],
  ['😀'.repeat(120), ` ${'😀'.repeat(55)}`],
])('the name %j makes a safe file name', (name, expectedSuffix) => {
  const fileName = getExportFileName(
    { name, startedAt: new Date(2026, 5, 20, 23).toISOString() },
    'gpx',
  );
  expect(fileName).toBe(`2026-06-20${expectedSuffix}.gpx`);
  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});

test('a track of one point is refused with the reason', async () => {
  const harness = await recordTrack(0);
  await harness.services.tracks.exportGpx(harness.track().id);
  expect(harness.adapters.share.offered).toEqual([]);
  expect(harness.notices()).toEqual(['A track with fewer than two points cannot be exported.']);
});

test.each([
  ['the disk is full', (harness) => harness.set({ diskFull: true })],
  ['the points are gone', (harness) => harness.adapters.files.remove(harness.track().pointsFile)],
])('when %s, the user is told and nothing is shared', async (_, injectFault) => {
  const harness = await recordTrack(10);
  await injectFault(harness);
  await harness.services.tracks.exportGpx(harness.track().id);
  expect(harness.adapters.share.offered).toEqual([]);
  expect(harness.notices()).toEqual([expect.stringContaining('Could not export')]);
  expect(await harness.adapters.files.list('exports')).toEqual([]);
});

describe('a long export', () => {
  const onFirstProgress = (harness, action) => {
    const stop = harness.app.stores.tracks.subscribe(({ exporting }) => {
      if (!exporting?.progress) return;
      stop();
      action();
    });
  };

  test('shows its progress', async () => {
    const harness = await recordTrack(1000);
    const progressValues = new Set();
    harness.app.stores.tracks.subscribe(({ exporting }) =>
      progressValues.add(exporting?.progress.toFixed(1)),
    );
    await harness.exportGpx();
    expect([...progressValues]).toEqual(['0.0', '0.4', '0.7', '1.0', undefined]);
  });

  test('holds each point once, also when it is repeated', async () => {
    const harness = await recordTrack(1000);
    const gpx = await harness.exportGpx();
    expect(countOccurrences(gpx, '<trkpt')).toBe(1001);
    expect(await harness.exportGpx()).toBe(gpx);
  });

  test('can be cancelled', async () => {
    const harness = await recordTrack(500);
    onFirstProgress(harness, harness.services.tracks.cancelExport);
    await harness.services.tracks.exportGpx(harness.track().id);
    expect([harness.adapters.share.offered, harness.notices()]).toEqual([[], []]);
    expect(await harness.adapters.files.list('exports')).toEqual([]);
  });

  test('leaves no file if its track is deleted during the last write', async () => {
    const harness = await recordTrack(10);
    const { files } = harness.adapters;
    const { append } = files;
    jest.spyOn(files, 'append').mockImplementationOnce((path, text) => {
      void harness.services.tracks.removeTrack(harness.track().id);
      return append(path, text);
    });
    await harness.services.tracks.exportGpx(harness.track().id);
    expect(await files.list('exports')).toEqual([]);
  });

  test('tells why a backup cannot begin meanwhile', async () => {
    const harness = await recordTrack(500);
    onFirstProgress(harness, harness.services.dataExport.exportBackup);
    await harness.services.tracks.exportGpx(harness.track().id);
    expect(harness.notices()).toEqual([expect.stringContaining('Another export')]);
  });

  test('ignores a second tap', async () => {
    const harness = await recordTrack(10);
    const { exportGpx } = harness.services.tracks;
    await Promise.all([exportGpx(harness.track().id), exportGpx(harness.track().id)]);
    expect([harness.adapters.share.offered.length, harness.notices()]).toEqual([1, []]);
  });

  test('does not open the share sheet over a MOB screen', async () => {
    const harness = await recordTrack(500);
    onFirstProgress(harness, harness.services.mob.press);
    await harness.services.tracks.exportGpx(harness.track().id);
    expect(harness.adapters.share.offered).toEqual([]);
    harness.state('notice').waiting[0].action.run();
    await settle();
    expect(harness.adapters.share.offered).toHaveLength(1);
  });
});
