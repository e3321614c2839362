import { summarizeAnchorage } from '../../../src/domain/anchor/anchorage';
import { destination, distanceM } from '../../../src/domain/geodesy';
import { BAY, settle } from '../../support/harness';
import { anchored } from './anchored';
import { disarmWatch, listEventTimes, readCurrent } from './historyHelpers';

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

  test('does not measure earlier positions from an anchor point that was moved since', async () => {
    const harness = await anchored({ radiusM: 100 });
    await harness.lie(10, 30);
    await harness.wait(20);
    harness.services.anchor.placeAnchor(destination(BAY, 225, 50));
    await harness.restart(5);
    expect(summarizeAnchorage(await readCurrent(harness)).maxDistM).toBeCloseTo(10, 0);
  });

  test('keeps a gap in GPS up to the last periodic write', async () => {
    const harness = await anchored();
    await harness.lie(25, 43);
    await harness.wait(190);
    await harness.restart(60);
    expect(listEventTimes(await readCurrent(harness))).toEqual([
      ['alarm', 3],
      ['gps-gap', expect.any(Number), 123],
      ['not-running', 123, 293],
    ]);
  });

  test('keeps a gap in good GPS during which coarse fixes arrived', async () => {
    const harness = await anchored({ radiusM: 60 });
    await harness.lie(5, 30);
    await harness.lie(5, 400, { accM: 35 });
    await harness.restart(30);
    expect(listEventTimes(await readCurrent(harness))).toEqual([
      ['gps-gap', expect.any(Number), 423],
      ['not-running', 423, 460],
    ]);
  });

  test('does not take unwritten good fixes for a gap if the last fix was coarse', async () => {
    const harness = await anchored({ radiusM: 60 });
    await harness.lie(5, 80);
    await harness.lie(5, 30, { accM: 35 });
    await harness.restart(30);
    const { events } = await readCurrent(harness);
    expect(events.map(({ type }) => type)).toEqual(['area', 'not-running']);
  });

  test('does not join two short runs of coarse fixes into a gap if an event fell in the first', async () => {
    const harness = await anchored({ radiusM: 60 });
    await harness.lie(5, 38);
    await harness.lie(5, 15, { accM: 35 });
    harness.services.anchor.setRadius(70);
    await harness.lie(5, 80);
    await harness.lie(5, 20, { accM: 35 });
    await harness.restart(10);
    expect(listEventTimes(await readCurrent(harness))).toEqual([['not-running', 142, 163]]);
  });

  test('does not record a ringing alarm again', async () => {
    const harness = await anchored();
    await harness.lie(25, 3);
    await harness.restart();
    expect(summarizeAnchorage(await readCurrent(harness)).alarmCount).toBe(1);
  });
});

describe('after a restart with a journal that loads after the alarm has rung', () => {
  async function restartWithSlowJournal(harness, downS) {
    const { read } = harness.adapters.files;
    let allowRead;
    const canRead = new Promise((resolve) => (allowRead = resolve));
    harness.adapters.files.read = async (path) => {
      if (path.startsWith('anchor')) await canRead;
      return read(path);
    };
    await harness.restart(downS);
    allowRead();
    await settle();
  }

  test('the time since the kill is not a gap in GPS', async () => {
    const harness = await anchored();
    await harness.lie(5, 31);
    await restartWithSlowJournal(harness, 300);
    expect(listEventTimes(await readCurrent(harness))).toEqual([
      ['not-running', expect.any(Number), 331],
      ['alarm', 331],
    ]);
  });

  test('a watch with no journal is marked as not recorded', async () => {
    const harness = await anchored();
    const [{ name }] = await harness.adapters.files.list('anchor-journal');
    await harness.adapters.files.remove(`anchor-journal/${name}`);
    await restartWithSlowJournal(harness, 300);
    expect(listEventTimes(await readCurrent(harness))).toEqual([
      ['not-recorded', 0, 300],
      ['alarm', 300],
    ]);
  });
});
