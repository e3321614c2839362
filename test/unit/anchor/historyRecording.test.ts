import { listNotableEvents, summarizeAnchorage } from '../../../src/domain/anchor/anchorage';
import { destination } from '../../../src/domain/geodesy';
import { BAY } from '../../support/harness';
import { anchored } from './anchored';
import { disarmWatch, listEventTimes, readCurrent } from './historyHelpers';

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

  test('its end at Disarm, and not at its last sample', async () => {
    const harness = await anchored();
    await harness.lie(5, 35);
    const { startedAtMs, endedAtMs } = await disarmWatch(harness);
    expect(endedAtMs - startedAtMs).toBe(35_000);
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

  test('a move of the anchor point that is undone at once as two adjustments', async () => {
    const harness = await anchored({ radiusM: 40 });
    await harness.lie(10, 20);
    const movedPoint = destination(BAY, 225, 25);
    const undoMove = harness.services.anchor.createUndo();
    harness.services.anchor.placeAnchor(movedPoint);
    await harness.lie(10, 5);
    undoMove();
    const events = listNotableEvents(await readCurrent(harness));
    expect(events.map(({ area }) => area.lat)).toEqual([BAY.lat, movedPoint.lat, BAY.lat]);
  });

  test('a quiet ten minutes in five writes', async () => {
    const harness = await anchored();
    const appendSpy = jest.spyOn(harness.adapters.files, 'append');
    await harness.lie(5, 600);
    expect(appendSpy.mock.calls.filter(([path]) => path.startsWith('anchor'))).toHaveLength(5);
  });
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

test('a fix that is confirmed only after deep sleep opens no gap in GPS', async () => {
  const harness = await anchored({ radiusM: 60 });
  await harness.lie(5, 30);
  await harness.lie(20, 1);
  await harness.set({ foreground: false });
  const sleepStartMs = harness.clock.nowMs();
  await harness.sleep(32);
  harness.fakeDevice.gps.emit(
    Array.from({ length: 32 }, (_, index) => ({
      ...harness.at,
      timeMs: sleepStartMs + (index + 1) * 1000,
      accM: 4,
      sogKn: 0,
      cogDeg: null,
    })),
  );
  expect(listEventTimes(await readCurrent(harness))).toEqual([]);
});
