import { anchored } from './anchored';
import { disarmWatch, listEventTimes, readCurrent } from './historyHelpers';

describe('with a storage fault', () => {
  test('nothing is lost once the disk has room again', async () => {
    const harness = await anchored();
    await harness.set({ diskFull: true });
    await harness.lie(25, 5);
    await harness.set({ diskFull: false });
    await harness.acknowledge();
    await harness.restart();
    expect(listEventTimes(await readCurrent(harness))).toContainEqual(['alarm', 3]);
  });

  test('a failed append is repeated within 10 s of the disk having room', async () => {
    const harness = await anchored();
    await harness.set({ diskFull: true });
    await harness.lie(25, 30);
    await harness.set({ diskFull: false });
    await harness.lie(25, 10);
    await harness.restart();
    expect(listEventTimes(await readCurrent(harness))).toContainEqual(['alarm', 3]);
  });

  test('a failed append is attempted once in 10 s, and no more after it succeeds', async () => {
    const harness = await anchored();
    await harness.set({ diskFull: true });
    await harness.lie(25, 3);
    const appendSpy = jest.spyOn(harness.adapters.files, 'append');
    await harness.lie(25, 25);
    await harness.set({ diskFull: false });
    await harness.lie(25, 60);
    const journalCalls = appendSpy.mock.calls.filter(([path]) => path.startsWith('anchor-journal'));
    expect(journalCalls).toHaveLength(3);
  });

  test('an append that is cut short and repeated records each event once', async () => {
    const harness = await anchored();
    const { append } = harness.adapters.files;
    jest.spyOn(harness.adapters.files, 'append').mockImplementationOnce(async (path, text) => {
      await append(path, text.slice(0, -5));
      throw new Error('ENOSPC');
    });
    await harness.lie(25, 5);
    expect(listEventTimes(await disarmWatch(harness))).toEqual([['alarm', 3]]);
  });

  test('a watch that could not be archived at Disarm is archived at the next start', async () => {
    const harness = await anchored();
    jest.spyOn(harness.adapters.files, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    await disarmWatch(harness);
    expect(harness.notices()).toEqual([expect.stringContaining('not saved in the history')]);
    await harness.restart();
    expect(await harness.services.anchorHistory.listAnchorages()).toHaveLength(1);
  });

  test('a watch that ended on a full disk is archived whole once there is room', async () => {
    const harness = await anchored();
    await harness.set({ diskFull: true });
    await harness.lie(25, 5);
    await disarmWatch(harness);
    await harness.set({ diskFull: false });
    await harness.wait(30);
    await harness.restart();
    expect(await harness.services.anchorHistory.listAnchorages()).toMatchObject([
      { maxDistM: 25, alarmCount: 1 },
    ]);
  });

  test('a watch that resumes because its Disarm was not saved is archived again', async () => {
    const harness = await anchored();
    const setSpy = jest.spyOn(harness.adapters.storage, 'set');
    setSpy.mockRejectedValue(new Error('ENOSPC'));
    await disarmWatch(harness);
    await harness.restart();
    setSpy.mockRestore();
    await harness.lie(25, 5);
    await disarmWatch(harness);
    const summaries = await harness.services.anchorHistory.listAnchorages();
    expect(summaries.map(({ alarmCount }) => alarmCount).sort()).toEqual([0, 1]);
  });

  test('a journal that could not be removed is not archived twice', async () => {
    const harness = await anchored();
    await harness.lie(5, 5);
    jest.spyOn(harness.adapters.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
    await disarmWatch(harness);
    await harness.restart(5);
    expect(await harness.services.anchorHistory.listAnchorages()).toHaveLength(1);
  });

  test('a journal that never loads does not delay the alarm', async () => {
    const harness = await anchored();
    const { read } = harness.adapters.files;
    harness.adapters.files.read = (path) =>
      path.startsWith('anchor') ? new Promise(() => {}) : read(path);
    await harness.restart();
    await harness.lie(25, 3);
    expect(harness.outputs.sound).toBe('dragging');
  });
});
