import { NO_TRIM } from '../../../src/domain/track/track';
import { startRecording } from '../../support/tracks';

test('undoing Stop resumes the same track and loses no distance', async () => {
  const harness = await startRecording();
  await harness.sail(61);
  const { id } = await harness.stop();
  await harness.sail(4);
  harness.services.tracks.undoStop(id);
  await harness.sail(56);
  await harness.restart();
  expect(harness.track()).toMatchObject({
    id,
    state: 'recording',
    distanceNm: expect.closeTo(0.2, 3),
  });
});

describe('a trim', () => {
  async function recordAndTrim() {
    const harness = await startRecording();
    await harness.sail(181);
    const original = await harness.stop();
    await harness.services.tracks.trimTrack(original.id, { fromIndex: 12, toIndex: 24 });
    return { harness, original };
  }

  test('applies to the figures and the export', async () => {
    const { harness } = await recordAndTrim();
    expect(harness.track()).toMatchObject({
      startedAt: '2026-06-20T18:01:01.000Z',
      durationS: 60,
      distanceNm: expect.closeTo(0.1, 3),
    });
    expect((await harness.exportGpx()).match(/<trkpt/g)).toHaveLength(13);
    expect(harness.notices()).toEqual([]);
  });

  test('survives the loss of the index', async () => {
    const { harness } = await recordAndTrim();
    const trimmed = harness.track();
    await harness.app.flush();
    harness.adapters.storage.records.delete('tracks');
    await harness.restart();
    expect(harness.track()).toEqual(trimmed);
  });

  test('of the start keeps a final stop in the duration, to within two minutes', async () => {
    const harness = await startRecording();
    await harness.sail(121);
    await harness.sail(600, { sogKn: 0 });
    const { id, durationS } = await harness.stop();
    await harness.services.tracks.trimTrack(id, { fromIndex: 12, toIndex: null });
    expect(Math.abs(durationS - 61 - harness.track().durationS)).toBeLessThan(120);
  });

  test('of the start leaves out a long gap before which the track was finished', async () => {
    const harness = await startRecording();
    await harness.sail(121);
    await harness.sail(300, { sogKn: 0 });
    await harness.restart(3600);
    await harness.sail(10, { sogKn: 0 });
    harness.services.tracks.finishBeforeGap();
    const { id, durationS } = harness.track();
    await harness.services.tracks.trimTrack(id, { fromIndex: 12, toIndex: null });
    expect(harness.track().durationS).toBe(durationS - 60);
  });

  test.each([
    ['start', { fromIndex: 12, toIndex: null }],
    ['end', { fromIndex: 0, toIndex: 12 }],
  ])('of the %s has a duration that agrees with its times', async (_, trim) => {
    const harness = await startRecording();
    await harness.wait(300);
    await harness.sail(121);
    await harness.wait(300);
    await harness.services.tracks.trimTrack((await harness.stop()).id, trim);
    const { startedAt, endedAt, durationS } = harness.track();
    expect([durationS, Date.parse(endedAt) - Date.parse(startedAt)]).toEqual([60, 60_000]);
  });

  test('that is removed after the loss of the file reports the lost points', async () => {
    const { harness, original } = await recordAndTrim();
    await harness.adapters.files.remove(original.pointsFile);
    await harness.services.tracks.trimTrack(original.id, NO_TRIM);
    expect(harness.track().hasLostPoints).toBe(true);
  });

  test('can be removed', async () => {
    const { harness, original } = await recordAndTrim();
    await harness.services.tracks.trimTrack(original.id, NO_TRIM);
    expect(harness.track()).toEqual({ ...original, sizeBytes: expect.any(Number) });
  });
});

test('undoing Stop while the track is being reread keeps it listed as recording', async () => {
  const harness = await startRecording();
  await harness.sail(61);
  const { id } = await harness.stop();
  jest.spyOn(harness.adapters.clock, 'yieldToEventLoop').mockImplementationOnce(async () => {
    harness.services.tracks.undoStop(id);
  });
  harness.services.tracks.renameTrack(id, 'Race');
  await harness.services.tracks.waitUntilIdle();
  await harness.restart();
  expect(harness.state('tracks').recording).toMatchObject({ id, name: 'Race' });
});
