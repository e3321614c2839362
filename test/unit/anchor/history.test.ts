import { readFileSync } from 'node:fs';

import { listNotableEvents, summarizeAnchorage } from '../../../src/domain/anchor/anchorage';
import { plotDistances } from '../../../src/domain/anchor/distancePlot';
import { distanceM } from '../../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../../support/harness';
import { anchored } from './anchored';

const readCurrent = (harness) => harness.services.anchorHistory.readCurrentAnchorage();

/** Each event but the changes of area, with its times in seconds since Arm. */
function listEventTimes({ events, startedAtMs }) {
  const toSeconds = (timeMs) => (timeMs - startedAtMs) / 1000;
  return events
    .filter(({ type }) => type !== 'area')
    .map(({ type, wallMs, endMs }) => [
      type,
      toSeconds(wallMs),
      ...(endMs ? [toSeconds(endMs)] : []),
    ]);
}

async function disarmWatch(harness) {
  harness.services.anchor.disarm();
  await settle();
  return harness.state('anchorHistory').endedAnchorage;
}

const createAnchorage = (startedAtMs) => ({
  id: `${startedAtMs}-anchor`,
  anchorId: 'anchor',
  startedAtMs,
  endedAtMs: startedAtMs + 60_000,
  area: { ...BAY, radiusM: 40, sector: null },
  samples: [{ ...BAY, wallMs: startedAtMs, distM: 12.5 }],
  events: [{ type: 'acknowledged', wallMs: startedAtMs }],
});

describe('a running watch records', () => {
  test('alarms and acknowledgements', async () => {
    const harness = await anchored();
    await harness.lie(25, 5);
    await harness.acknowledge();
    expect(listEventTimes(await readCurrent(harness))).toEqual([
      ['alarm', 3],
      ['acknowledged', 5],
    ]);
  });

  test('a gap in GPS', async () => {
    const harness = await anchored();
    await harness.lie(5, 10);
    await harness.wait(44);
    await harness.lie(5, 5);
    expect(listEventTimes(await readCurrent(harness))).toEqual([['gps-gap', 10, 55]]);
  });

  test.each([
    ['killed', (harness) => harness.restart(90)],
    ['in deep sleep', (harness) => harness.sleep(89).then(() => harness.wait(1))],
  ])('the time that the app was %s, and no gap in GPS for it', async (_name, stopApp) => {
    const harness = await anchored();
    await harness.lie(5, 48);
    await stopApp(harness);
    await harness.lie(5, 5);
    const gaps = listEventTimes(await readCurrent(harness)).filter((event) => event.length === 3);
    expect(gaps).toEqual([['not-running', expect.closeTo(48, -1), 138]]);
  });

  test('the farthest fix in each 20 s', async () => {
    const harness = await anchored();
    await harness.lie(5, 25);
    await harness.lie(12, 2);
    await harness.lie(5, 25);
    expect((await readCurrent(harness)).samples.map(({ distM }) => distM)).toEqual([5, 12, 5]);
  });

  test('a drag that only coarse fixes show', async () => {
    const harness = await anchored();
    await harness.lie(150, 5, { accM: 50 });
    expect(summarizeAnchorage(await readCurrent(harness)).maxDistM).toBe(150);
  });

  test('several steps of the radius as one adjustment', async () => {
    const harness = await anchored();
    for (const radiusM of [25, 30, 35]) {
      await harness.lie(5, 1);
      harness.services.anchor.setRadius(radiusM);
    }
    const events = listNotableEvents(await readCurrent(harness));
    expect(events.map(({ area }) => area.radiusM)).toEqual([20, 35]);
  });

  test('a quiet ten minutes in five writes', async () => {
    const harness = await anchored();
    const appendSpy = jest.spyOn(harness.adapters.files, 'append');
    await harness.lie(5, 600);
    expect(appendSpy.mock.calls.filter(([path]) => path.startsWith('anchor'))).toHaveLength(5);
  });
});

describe('a restart', () => {
  test('keeps the samples up to the last checkpoint, which is at most 15 s old', async () => {
    const harness = await anchored({ radiusM: 200 });
    await harness.sail(350, { sogKn: 1 });
    await harness.restart();
    const { samples } = await readCurrent(harness);
    expect(samples).toHaveLength(17);
    expect(harness.clock.nowMs() - samples.at(-1).wallMs).toBeLessThanOrEqual(15_000);
  });

  test.each(['armed', 'disarmed'])('keeps the trail of an anchor that is %s', async (state) => {
    const harness = await anchored({ radiusM: 200 });
    await harness.sail(350, { sogKn: 1 });
    if (state === 'disarmed') await disarmWatch(harness);
    await harness.restart();
    const { trail } = harness.state('anchor');
    expect(distanceM(trail[0], BAY)).toBeLessThan(11);
    expect(distanceM(trail.at(-1), harness.at)).toBeLessThan(11);
  });

  test('keeps a greatest distance that lies between two points of the trail', async () => {
    const harness = await anchored({ radiusM: 100 });
    await harness.lie(5, 20);
    await harness.sail(60, { sogKn: 2, cogDeg: 0 });
    await harness.sail(10, { sogKn: 2, cogDeg: 180 });
    await harness.restart(5);
    expect(summarizeAnchorage(await readCurrent(harness)).maxDistM).toBe(65);
  });

  test('does not record a ringing alarm again', async () => {
    const harness = await anchored();
    await harness.lie(25, 3);
    await harness.restart();
    expect(summarizeAnchorage(await readCurrent(harness)).alarmCount).toBe(1);
  });
});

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

describe('the distance plot', () => {
  const plotSamples = (samples, endedAtMs) =>
    plotDistances({ ...createAnchorage(0), endedAtMs, samples }, { width: 100, height: 80 });

  test('keeps a single peak among many samples', () => {
    const samples = Array.from({ length: 3000 }, (_, index) => ({
      wallMs: index * 20_000,
      distM: index === 1500 ? 80 : 20,
    }));
    expect(plotSamples(samples, 60_000_000).distancePath).toContain('L50 60.0V0.0');
  });

  test('breaks its line where samples are missing', () => {
    const samples = [0, 20_000, 200_000].map((wallMs) => ({ wallMs, distM: 20 }));
    expect(plotSamples(samples, 200_000).distancePath.match(/M/g)).toHaveLength(2);
  });
});

test('a watch armed by version 1.0 is marked as not recorded until the upgrade', async () => {
  const anchor = readFileSync('test/fixtures/stored/v1/records/anchor.json', 'utf8');
  const harness = await startHarness({ records: { anchor } });
  expect(listEventTimes(await readCurrent(harness))).toEqual([['not-recorded', 0, 6440]]);
});

test('a watch armed by version 1.0 keeps its greatest distance in the history', async () => {
  const anchor = readFileSync('test/fixtures/stored/v1/records/anchor.json', 'utf8');
  const harness = await startHarness({ records: { anchor } });
  await harness.sail(5, { sogKn: 0 });
  await disarmWatch(harness);
  await harness.restart();
  expect(await harness.services.anchorHistory.listAnchorages()).toMatchObject([{ maxDistM: 61 }]);
});

describe('after the clock is set back an hour', () => {
  /** An alarm at 3 s, the change at 50 s, and the acknowledgement at 60 s. */
  async function startWithClockSetBack() {
    const harness = await anchored();
    await harness.lie(25, 50);
    harness.clock.setWall(harness.clock.nowMs() - 3_600_000);
    await harness.lie(25, 10);
    await harness.acknowledge();
    return harness;
  }

  test('the events stay in order', async () => {
    expect(listEventTimes(await readCurrent(await startWithClockSetBack()))).toEqual([
      ['alarm', 3],
      ['acknowledged', 60],
    ]);
  });

  test('the archived watch has its true duration, on the new clock', async () => {
    const harness = await startWithClockSetBack();
    await harness.restart(10);
    await disarmWatch(harness);
    const nowMs = harness.clock.nowMs();
    expect(await harness.services.anchorHistory.listAnchorages()).toMatchObject([
      { startedAtMs: nowMs - 70_000, endedAtMs: nowMs },
    ]);
  });
});

describe('data stored by version 1.1', () => {
  const ID = '1781978400000-9753195b-0211-4bf7-a246-ad943f3892ac';
  const readFixture = (path) => readFileSync(`test/fixtures/stored/v1.1/${path}`, 'utf8');

  async function startWithFile(directory) {
    const harness = await startHarness();
    const path = `${directory}/${ID}.jsonl`;
    await harness.adapters.files.write(path, readFixture(`files/${path}`));
    await harness.restart();
    return harness;
  }

  test.each(['anchorages', 'anchor-journal'])('a file in %s opens whole', async (directory) => {
    const anchorage = await (
      await startWithFile(directory)
    ).services.anchorHistory.readAnchorage(ID);
    expect(anchorage.events.map(({ type }) => type)).toEqual([
      'area',
      'area',
      'gps-gap',
      'not-running',
      'alarm',
      'acknowledged',
    ]);
    expect(summarizeAnchorage(anchorage)).toMatchObject({
      maxDistM: 25,
      area: { sector: { fromDeg: 180, toDeg: 270 } },
    });
  });

  test('the anchor record loads whole', async () => {
    const record = readFixture('records/anchor.sector.json');
    const { checkpoint: _checkpoint, ...data } = JSON.parse(record).data;
    const harness = await startHarness({ records: { anchor: record } });
    expect(harness.state('anchor')).toMatchObject(data);
  });

  test('the watcher record resumes a sector alarm and its trail', async () => {
    const harness = await startHarness({
      records: { watcher: readFixture('records/watcher.json') },
    });
    expect(harness.state('alarm').activeAlerts).toMatchObject([{ isSectorAlarm: true }]);
    expect(harness.state('watcher').trail).not.toEqual([]);
  });
});
