import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchApp } from '../../../dev/headless/launch';
import { settle, startRig } from '../../support/rig';
import { startRecording } from '../../support/tracks';

const NAME = 'Fjörd <&> "⛵" ../x';
const frozen = (path) => readFileSync(join(__dirname, '../../fixtures/stored/v1', path), 'utf8');

async function sailed(seconds = 31) {
  const rig = await startRecording();
  await rig.sail(seconds);
  return rig;
}

async function loseIndex(rig) {
  await settle();
  rig.adapters.storage.records.delete('tracks');
  await rig.restart();
}

test('after a kill that tore the last line, the same track goes on', async () => {
  const rig = await sailed();
  const { id, pointsFile } = rig.track();
  await rig.adapters.files.append(pointsFile, '{"t":"2026-06-20T18:00:36.000Z","lat":37.');
  await rig.restart(20);
  expect(rig.track()).toMatchObject({ id, state: 'recording', points: 7 });
  expect(rig.outputs.backgroundGps).toBe('precise');
  await rig.sail(31);
  expect(await rig.stop()).toMatchObject({ id, points: 14, segments: 2 });
  expect((await rig.file()).segments.map((points) => points.length)).toEqual([7, 7]);
});

test.each(['recording', 'done'])('a file renamed while %s is found again whole', async (state) => {
  const rig = await sailed();
  rig.services.mob.press();
  if (state === 'done') await rig.stop();
  rig.services.tracks.rename(rig.track().id, NAME);
  const track = await rig.stop();
  await loseIndex(rig);
  expect(rig.state('tracks').tracks).toEqual([{ ...track, name: NAME }]);
});

test('of two quick renames, the second stands', async () => {
  const rig = await sailed();
  const { id } = await rig.stop();
  rig.services.tracks.rename(id, 'First');
  rig.services.tracks.rename(id, 'Second');
  await loseIndex(rig);
  expect(rig.track().name).toBe('Second');
});

test('a file restored from a backup made in mid-track does not start a recording', async () => {
  const rig = await sailed();
  await loseIndex(rig);
  expect(rig.track()).toMatchObject({ state: 'done', endedAt: '2026-06-20T18:00:31.000Z' });
  expect(rig.outputs.backgroundGps).toBe('off');
});

test('a failed write is shown, and made good once there is room', async () => {
  const rig = await sailed();
  await rig.set({ diskFull: true });
  await rig.sail(30);
  const track = await rig.stop();
  expect(rig.state('tracks').unsaved).toBe(true);
  expect(rig.notices()).toContainEqual(expect.stringContaining('Could not save the track'));
  expect((await rig.file()).points).toHaveLength(7);
  expect((await rig.services.tracks.draw(track.id)).line.recent).toHaveLength(13);

  await rig.set({ diskFull: false });
  await rig.wait(10);
  expect(rig.state('tracks').unsaved).toBe(false);
  expect((await rig.file()).points).toHaveLength(13);
});

test.each([false, true])('deleting the active track stops it (disk full: %s)', async (diskFull) => {
  const rig = await sailed();
  await rig.set({ diskFull });
  await rig.sail(10);
  await rig.services.tracks.remove(rig.track().id);
  await rig.set({ diskFull: false });
  await rig.sail(20);
  expect(rig.state('tracks')).toMatchObject({ tracks: [], recording: null, unsaved: false });
  expect(rig.outputs.backgroundGps).toBe('off');
  expect(await rig.adapters.files.list('tracks')).toEqual([]);
});

describe('while a long file is still being read after a restart', () => {
  async function reading() {
    const rig = await sailed();
    const { files } = rig.adapters;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const readPart = (...place) => held.then(() => files.readPart(...place));
    rig.app.stop();
    rig.app = launchApp(rig.handset, { ...rig.adapters, files: { ...files, readPart } });
    await rig.app.ready;
    await rig.sail(31);
    return { rig, finish: () => settle(release()) };
  }

  test('fixes, MOB, Rename and Stop all count', async () => {
    const { rig, finish } = await reading();
    rig.services.mob.press();
    rig.services.tracks.rename(rig.track().id, NAME);
    rig.services.tracks.stopRecording();
    await finish();
    expect(rig.track()).toMatchObject({ state: 'done', name: NAME, points: 14, waypoints: [{}] });
    expect((await rig.file()).points).toHaveLength(14);
  });

  test('Delete leaves nothing', async () => {
    const { rig, finish } = await reading();
    void rig.services.tracks.remove(rig.track().id);
    await finish();
    expect(rig.state('tracks').tracks).toEqual([]);
    expect(await rig.adapters.files.list('tracks')).toEqual([]);
  });
});

test('a file from a later release is left alone, and recording goes on in a new one', async () => {
  const rig = await sailed();
  const { id, pointsFile } = rig.track();
  await rig.adapters.files.write(pointsFile, '{"version":2,"name":{"en":"Later"}}\n');
  await rig.restart();
  await rig.sail(11);
  expect(rig.notices()).toContainEqual(expect.stringContaining('could not be read'));
  expect(rig.state('tracks').tracks).toMatchObject([{ state: 'recording' }, { id, state: 'done' }]);
  expect(rig.track().points).toBe(3);
  expect(await rig.adapters.files.read(pointsFile)).toBe('{"version":2,"name":{"en":"Later"}}\n');
  await expect(rig.services.tracks.draw(id)).rejects.toThrow('version 2');
});

test('a read that fails once after a restart does not end the track', async () => {
  const rig = await sailed();
  const { id } = rig.track();
  jest.spyOn(rig.adapters.files, 'readPart').mockRejectedValueOnce(new Error('EIO'));
  await rig.restart();
  expect(rig.track()).toMatchObject({ id, state: 'recording', points: 7 });
});

test('damaged lines cost only themselves', async () => {
  const rig = await sailed();
  const junk = ['\0\0\0', 'null', '7', '[]', '{"t":"noon","lat":1,"lon":2,"sogKn":1}', '{"mob":1}'];
  await rig.adapters.files.append(rig.track().pointsFile, `${junk.join('\n')}\n`);
  await rig.restart();
  expect(rig.track()).toMatchObject({ points: 7, waypoints: [] });
});

test('a thousand tracks are listed without reading a points file', async () => {
  const rig = await sailed();
  const { files, storage } = rig.adapters;
  const track = await rig.stop();
  const text = await files.read(track.pointsFile);
  const copies = Array.from({ length: 999 }, (_, i) => ({
    ...track,
    id: `${i}`,
    pointsFile: `tracks/${i}.jsonl`,
  }));
  for (const { pointsFile } of copies) await files.write(pointsFile, text);
  await storage.set('tracks', JSON.stringify({ version: 1, data: { tracks: [track, ...copies] } }));

  const reads = [jest.spyOn(files, 'read'), jest.spyOn(files, 'readPart')];
  await rig.restart();
  expect(rig.state('tracks').tracks).toHaveLength(1000);
  expect(reads.flatMap((spy) => spy.mock.calls).join()).not.toContain('tracks/');
});

test('the first stored formats open, and the index can be rebuilt from the file', async () => {
  const [track] = JSON.parse(frozen('records/tracks.json')).data.tracks;
  const rig = await startRig({ records: { tracks: frozen('records/tracks.json') } });
  expect(rig.state('tracks').tracks).toEqual([track]);
  await rig.adapters.files.write(track.pointsFile, frozen(`files/${track.pointsFile}`));
  await loseIndex(rig);
  expect(rig.state('tracks').tracks).toMatchObject([
    {
      ...track,
      name: NAME,
      distanceNm: expect.closeTo(track.distanceNm, 9),
      outline: expect.any(String),
    },
  ]);
});
