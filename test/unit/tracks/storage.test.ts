import { launchApp } from '../../../dev/headless/launch';
import { settle } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const NAME = 'Fjörd <&> "⛵" ../x';

async function recordTrack(seconds = 31) {
  const harness = await startRecording();
  await harness.sail(seconds);
  return harness;
}

async function loseIndex(harness) {
  await settle();
  harness.adapters.storage.records.delete('tracks');
  await harness.restart();
}

test('after a kill that tore the last line, the same track goes on', async () => {
  const harness = await recordTrack();
  const { id, pointsFile } = harness.track();
  await harness.adapters.files.append(pointsFile, '{"t":"2026-06-20T18:00:36.000Z","lat":37.');
  await harness.restart(20);
  expect(harness.track()).toMatchObject({ id, state: 'recording', points: 7 });
  expect(harness.outputs.backgroundGps).toBe('precise');
  await harness.sail(31);
  expect(await harness.stop()).toMatchObject({ id, points: 14, segments: 2 });
  expect((await harness.file()).segments.map((points) => points.length)).toEqual([7, 7]);
});

test.each(['recording', 'done'])('a file renamed while %s is found again whole', async (state) => {
  const harness = await recordTrack();
  harness.services.mob.press();
  if (state === 'done') await harness.stop();
  harness.services.tracks.renameTrack(harness.track().id, NAME);
  const track = await harness.stop();
  await loseIndex(harness);
  expect(harness.state('tracks').tracks).toEqual([{ ...track, name: NAME }]);
});

test('of two quick renames, the second stands', async () => {
  const harness = await recordTrack();
  const { id } = await harness.stop();
  harness.services.tracks.renameTrack(id, 'First');
  harness.services.tracks.renameTrack(id, 'Second');
  await loseIndex(harness);
  expect(harness.track().name).toBe('Second');
});

test('a file restored from a backup made in mid-track does not start a recording', async () => {
  const harness = await recordTrack();
  await loseIndex(harness);
  expect(harness.track()).toMatchObject({ state: 'done', endedAt: '2026-06-20T18:00:31.000Z' });
  expect(harness.outputs.backgroundGps).toBe('off');
});

test('a failed write is shown, and made good once there is room', async () => {
  const harness = await recordTrack();
  await harness.set({ diskFull: true });
  await harness.sail(30);
  const track = await harness.stop();
  expect(harness.state('tracks').unsaved).toBe(true);
  expect(harness.notices()).toContainEqual(expect.stringContaining('Could not save the track'));
  expect((await harness.file()).points).toHaveLength(7);
  expect((await harness.services.tracks.loadDrawing(track.id)).line.recent).toHaveLength(13);

  await harness.set({ diskFull: false });
  await harness.wait(10);
  expect(harness.state('tracks').unsaved).toBe(false);
  expect((await harness.file()).points).toHaveLength(13);
});

test.each([false, true])('deleting the active track stops it (disk full: %s)', async (diskFull) => {
  const harness = await recordTrack();
  await harness.set({ diskFull });
  await harness.sail(10);
  await harness.services.tracks.removeTrack(harness.track().id);
  await harness.set({ diskFull: false });
  await harness.sail(20);
  expect(harness.state('tracks')).toMatchObject({ tracks: [], recording: null, unsaved: false });
  expect(harness.outputs.backgroundGps).toBe('off');
  expect(await harness.adapters.files.list('tracks')).toEqual([]);
});

describe('while a long file is still being read after a restart', () => {
  async function reading() {
    const harness = await recordTrack();
    const { files } = harness.adapters;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const readPart = (...place) => held.then(() => files.readPart(...place));
    harness.app.stop();
    harness.app = launchApp(harness.fakeDevice, {
      ...harness.adapters,
      files: { ...files, readPart },
    });
    await harness.app.ready;
    await harness.sail(31);
    return { harness, finish: () => settle(release()) };
  }

  test('fixes, MOB, Rename and Stop all count', async () => {
    const { harness, finish } = await reading();
    harness.services.mob.press();
    harness.services.tracks.renameTrack(harness.track().id, NAME);
    harness.services.tracks.stopRecording();
    await finish();
    expect(harness.track()).toMatchObject({
      state: 'done',
      name: NAME,
      points: 14,
      waypoints: [{}],
    });
    expect((await harness.file()).points).toHaveLength(14);
  });

  test('Delete leaves nothing', async () => {
    const { harness, finish } = await reading();
    void harness.services.tracks.removeTrack(harness.track().id);
    await finish();
    expect(harness.state('tracks').tracks).toEqual([]);
    expect(await harness.adapters.files.list('tracks')).toEqual([]);
  });
});

test('a file from a later release is left alone, and recording goes on in a new one', async () => {
  const harness = await recordTrack();
  const { id, pointsFile } = harness.track();
  await harness.adapters.files.write(pointsFile, '{"version":3,"name":{"en":"Later"}}\n');
  await harness.restart();
  await harness.sail(11);
  expect(harness.notices()).toContainEqual(expect.stringContaining('could not be read'));
  expect(harness.state('tracks').tracks).toMatchObject([
    { state: 'recording' },
    { id, state: 'done' },
  ]);
  expect(harness.track().points).toBe(3);
  expect(await harness.adapters.files.read(pointsFile)).toBe(
    '{"version":3,"name":{"en":"Later"}}\n',
  );
  await expect(harness.services.tracks.loadDrawing(id)).rejects.toThrow('version=3');
});

test('a read that fails once after a restart does not end the track', async () => {
  const harness = await recordTrack();
  const { id } = harness.track();
  jest.spyOn(harness.adapters.files, 'readPart').mockRejectedValueOnce(new Error('EIO'));
  await harness.restart();
  expect(harness.track()).toMatchObject({ id, state: 'recording', points: 7 });
});

test('damaged lines cost only themselves', async () => {
  const harness = await recordTrack();
  const junk = ['\0\0\0', 'null', '7', '[]', '{"t":"noon","lat":1,"lon":2,"sogKn":1}', '{"mob":1}'];
  await harness.adapters.files.append(harness.track().pointsFile, `${junk.join('\n')}\n`);
  await harness.restart();
  expect(harness.track()).toMatchObject({ points: 7, waypoints: [] });
});

test('a thousand tracks are listed without reading a points file', async () => {
  const harness = await recordTrack();
  const { files, storage } = harness.adapters;
  const track = await harness.stop();
  const text = await files.read(track.pointsFile);
  const copies = Array.from({ length: 999 }, (_, i) => ({
    ...track,
    id: `${i}`,
    pointsFile: `tracks/${i}.jsonl`,
  }));
  for (const { pointsFile } of copies) await files.write(pointsFile, text);
  await storage.set('tracks', JSON.stringify({ version: 1, data: { tracks: [track, ...copies] } }));

  const reads = [jest.spyOn(files, 'read'), jest.spyOn(files, 'readPart')];
  await harness.restart();
  expect(harness.state('tracks').tracks).toHaveLength(1000);
  expect(reads.flatMap((spy) => spy.mock.calls).join()).not.toContain('tracks/');
});
