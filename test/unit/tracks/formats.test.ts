import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startHarness } from '../../support/harness';

const readFixture = (path) => readFileSync(join(__dirname, '../../fixtures/stored', path), 'utf8');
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
