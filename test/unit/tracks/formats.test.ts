import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startHarness } from '../../support/harness';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/stored');

const readFixture = (path) => readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8');
const readIndex = (release) => JSON.parse(readFixture(`${release}/records/tracks.json`));

async function openFixtures(release, index, editText = (text) => text) {
  const harness = await startHarness();
  for (const { pointsFile } of readIndex(release).data.tracks) {
    await harness.adapters.files.write(
      pointsFile,
      editText(readFixture(`${release}/files/${pointsFile}`)),
    );
  }
  if (index) await harness.adapters.storage.set('tracks', JSON.stringify(index));
  await harness.restart(200);
  return harness;
}

describe.each(['v1', 'v1.1'])('the tracks of %s keep their figures', (release) => {
  const index = readIndex(release);
  const expected = index.data.tracks.map((track) => ({
    ...track,
    distanceNm: expect.closeTo(track.distanceNm, 9),
    outline: expect.any(String),
  }));

  test.each([
    ['with their index', index],
    ['when the index is rebuilt', null],
  ])('%s', async (_, storedIndex) => {
    const harness = await openFixtures(release, storedIndex);
    expect(harness.state('tracks').tracks).toEqual(expected);
    expect(harness.notices()).toEqual([]);
  });
});

test('a recording begun in version 1 continues', async () => {
  const [track] = readIndex('v1').data.tracks;
  const index = { version: 1, data: { tracks: [{ ...track, state: 'recording', endedAt: null }] } };
  const harness = await openFixtures('v1', index, (text) => text.replace(/\{"endedAt.*\n/, ''));
  await harness.sail(61);
  await harness.restart();
  expect(harness.state('tracks').recording).toMatchObject({
    id: track.id,
    points: track.points + 13,
  });
});

test('a track without times is exported without times', async () => {
  const { services, adapters } = await openFixtures('v1.1', null);
  await services.tracks.exportGpx('imported');
  const gpx = await adapters.files.read(adapters.share.offered[0].path);
  expect(gpx.match(/<trkpt [^>]*><\/trkpt>/g)).toHaveLength(4);
});

test('a recording of 1.1 resumes with its MOB point, its loss and its open question', async () => {
  const index = readFixture('v1.1/records/tracks.recording.json');
  const [{ pointsFile }] = JSON.parse(index).data.tracks;
  const harness = await startHarness();
  await harness.adapters.files.write(pointsFile, readFixture(`v1.1/files/${pointsFile}`));
  await harness.adapters.storage.set('tracks', index);
  await harness.restart();
  expect(harness.state('tracks')).toMatchObject({
    recording: { points: 8, segments: 2, hasLostPoints: true, waypoints: [{ number: 1 }] },
    longGap: { lastSeenAt: '2026-06-20T18:00:31.000Z', lastIndex: 6 },
  });
});

test('the disk flags of 1.1 report the points that a full disk lost', async () => {
  const harness = await startHarness();
  const { files } = harness.adapters;
  for (const { name } of await files.list('track-flags')) await files.remove(`track-flags/${name}`);
  for (const name of readdirSync(join(FIXTURE_DIRECTORY, 'v1.1/files/track-flags'))) {
    await files.write(`track-flags/${name}`, '');
  }
  await harness.restart();
  expect(harness.notices()).toEqual([expect.stringContaining('closed while the phone was full')]);
});
