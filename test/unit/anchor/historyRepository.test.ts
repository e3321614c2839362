import { BAY, startHarness } from '../../support/harness';
import { anchored } from './anchored';
import { createAnchorage, disarmWatch } from './historyHelpers';

describe('the repository', () => {
  test('reopens after a restart what the summary showed', async () => {
    const harness = await anchored();
    await harness.lie(25, 60);
    const anchorage = await disarmWatch(harness);
    await harness.restart();
    const { listAnchorages, readAnchorage } = harness.services.anchorHistory;
    expect(await listAnchorages()).toMatchObject([{ maxDistM: 25, alarmCount: 1, area: BAY }]);
    expect(await readAnchorage(anchorage.id)).toEqual(anchorage);
  });

  test('keeps the newest 30 anchorages at Disarm', async () => {
    const harness = await anchored();
    const { addAnchorage, listAnchorages } = harness.services.anchorHistory;
    for (let index = 1; index <= 30; index += 1) await addAnchorage(createAnchorage(index * 1000));
    await disarmWatch(harness);
    expect(await harness.adapters.files.list('anchorages')).toHaveLength(30);
    expect((await listAnchorages()).at(-1).startedAtMs).toBe(2000);
  });

  test('replaces only the oldest at Disarm after a restore has exceeded 30', async () => {
    const harness = await anchored();
    const { addAnchorage, listAnchorages } = harness.services.anchorHistory;
    for (let index = 1; index <= 45; index += 1) await addAnchorage(createAnchorage(index * 1000));
    await disarmWatch(harness);
    expect(await listAnchorages()).toHaveLength(45);
    expect((await listAnchorages()).at(-1).startedAtMs).toBe(2000);
  });

  test('does not replace an anchorage with the same id', async () => {
    const { addAnchorage, readAnchorage } = (await startHarness()).services.anchorHistory;
    const anchorage = createAnchorage(1000);
    await addAnchorage(anchorage);
    expect(await addAnchorage({ ...anchorage, samples: [] })).toBe(false);
    expect(await readAnchorage(anchorage.id)).toEqual(anchorage);
  });

  test('rejects an id that is not a plain file name', async () => {
    const { addAnchorage } = (await startHarness()).services.anchorHistory;
    await expect(addAnchorage({ ...createAnchorage(1000), id: '../tracks/a' })).rejects.toThrow();
  });

  test('lists the other anchorages beside a file from a later release', async () => {
    const { adapters, services } = await startHarness();
    await adapters.files.write('anchorages/later.jsonl', '{"version":2}\n');
    await services.anchorHistory.addAnchorage(createAnchorage(1000));
    expect(await services.anchorHistory.listAnchorages()).toHaveLength(1);
  });
});
