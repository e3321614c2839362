import { readFileSync } from 'node:fs';

import { summarizeAnchorage } from '../../../src/domain/anchor/anchorage';
import { startHarness } from '../../support/harness';
import { disarmWatch, listEventTimes, readCurrent } from './historyHelpers';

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
