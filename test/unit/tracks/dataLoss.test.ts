import { settle } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const LOST_POINTS = expect.stringContaining('Some points of');

async function recordMinute() {
  const harness = await startRecording();
  await harness.sail(61);
  return harness;
}

test('a disk that fills in the background gives a notification', async () => {
  const harness = await recordMinute();
  await harness.set({ foreground: false, diskFull: true });
  await harness.sail(10);
  expect(harness.outputs.notifications).toContainEqual(
    expect.objectContaining({ title: 'Could not save the track' }),
  );
});

test.each([true, false])(
  'a kill reports lost points only if diskFull=%s lost some',
  async (diskFull) => {
    const harness = await recordMinute();
    await harness.set({ diskFull: true });
    await harness.sail(30);
    await harness.set({ diskFull });
    await harness.sail(10);
    harness.app.stop();
    await harness.set({ diskFull: false });
    await harness.restart();
    expect(harness.track().hasLostPoints ?? false).toBe(diskFull);
    expect(harness.notices().some((text) => text.includes('Some points of'))).toBe(diskFull);
  },
);

test('the ongoing notification says that location is off', async () => {
  const harness = await recordMinute();
  await harness.grant({ locationServices: 'denied' });
  await harness.services.permissions.refresh();
  await settle();
  expect(harness.outputs.notifications).toMatchObject([{ body: 'Track paused: location is off' }]);
});

describe('on a full disk, a restart does not undo', () => {
  test('Stop', async () => {
    const harness = await recordMinute();
    await harness.set({ diskFull: true });
    await harness.stop();
    await harness.restart();
    await harness.restart();
    expect(harness.track()).toMatchObject({ state: 'done', points: 13 });
    expect(harness.outputs.backgroundGps).toBe('off');
  });

  test.each(['recording', 'done'])('Delete of a track that is %s', async (state) => {
    const harness = await recordMinute();
    if (state === 'done') await harness.stop();
    await settle();
    await harness.set({ diskFull: true });
    await harness.services.tracks.removeTrack(harness.track().id);
    await harness.restart();
    expect(harness.state('tracks')).toMatchObject({ tracks: [], recording: null });
  });
});

test('a Stop on a full disk does not end a later track', async () => {
  const harness = await recordMinute();
  await harness.set({ diskFull: true });
  await harness.stop();
  await settle();
  await harness.set({ diskFull: false });
  harness.services.tracks.startRecording();
  await harness.sail(2);
  await harness.restart();
  expect(harness.track().state).toBe('recording');
});

const overwriteMiddle = (text) => text.slice(0, 500) + '#'.repeat(500) + text.slice(1000);

test.each([
  ['truncation', 'restart', (text) => text.slice(0, 900)],
  ['damage of the same size', 'exportGpx', overwriteMiddle],
])('%s is reported by %s, and the list agrees with the export', async (_, action, damageText) => {
  const harness = await recordMinute();
  const { pointsFile } = await harness.stop();
  const { files } = harness.adapters;
  await files.write(pointsFile, damageText(await files.read(pointsFile)));
  await harness[action]();
  await settle();
  expect(harness.notices()).toEqual([LOST_POINTS]);
  expect((await harness.exportGpx()).match(/<trkpt/g)).toHaveLength(harness.track().points);
});

test('Delete removes the exported GPX', async () => {
  const harness = await recordMinute();
  await harness.exportGpx();
  await harness.services.tracks.removeTrack(harness.track().id);
  expect(await harness.adapters.files.list('exports')).toEqual([]);
});

test('an index that cannot be read is rebuilt in one write', async () => {
  const harness = await recordMinute();
  const { files, storage } = harness.adapters;
  const text = await files.read((await harness.stop()).pointsFile);
  for (let index = 0; index < 49; index += 1) await files.write(`tracks/${index}.jsonl`, text);
  await settle();
  const { get } = storage;
  storage.get = (key) => (key === 'tracks' ? Promise.reject(new Error('Row too big')) : get(key));
  const setSpy = jest.spyOn(storage, 'set');
  await harness.restart();
  const writes = setSpy.mock.calls.filter(([key]) => key === 'tracks');
  expect(writes.map(([, record]) => JSON.parse(record).data.tracks.length)).toEqual([50]);
});
