import { createDefaultSector, moveSectorEdge } from '../../../src/domain/anchor/sector';
import { getZone, leavesBoatOutside } from '../../../src/domain/anchor/zone';
import { destination } from '../../../src/domain/geodesy';
import { BAY } from '../../support/harness';
import { startPair, trayOf } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

const ACROSS_NORTH = { fromDeg: 300, toDeg: 60 };
const AREA = { ...BAY, radiusM: 200, sector: ACROSS_NORTH };

test.each([
  [0, 30, 4, 'sector'],
  [301, 30, 4, 'sector'],
  [59, 30, null, 'sector'],
  [61, 30, 4, 'inside'],
  [299, 30, 4, 'inside'],
  [0, 9, 4, 'inside'],
  [0, 20, 25, 'inside'],
  [0, 201, 4, 'outside'],
  [0, 100, 50, 'sector'],
  [50, 100, 50, null],
  [95, 100, 50, 'inside'],
])('bearing %s° at %s m with accuracy %s m is in zone %s', (bearingDeg, distM, accM, expected) => {
  expect(getZone(AREA, { ...destination(BAY, bearingDeg, distM), accM })).toBe(expected);
});

test('a new sector lies opposite the boat', () => {
  expect(createDefaultSector(170)).toEqual({ fromDeg: 305, toDeg: 35 });
});

test.each([
  ['toDeg', 100, { fromDeg: 300, toDeg: 100 }],
  ['toDeg', 280, { fromDeg: 300, toDeg: 310 }],
  ['fromDeg', 80, { fromDeg: 50, toDeg: 60 }],
])('dragging %s to %s° never turns the sector inside out', (edge, bearingDeg, expected) => {
  expect(moveSectorEdge(ACROSS_NORTH, edge, bearingDeg)).toEqual(expected);
});

test.each([
  [30, { radiusM: 25 }, true],
  [30, { radiusM: 35 }, false],
  [30, { sector: ACROSS_NORTH }, true],
  [60, { radiusM: 45 }, false],
  [60, { radiusM: 35 }, true],
])(
  'with the boat at %s m of 40, the change %j leaves it outside: %s',
  (distM, change, expected) => {
    const area = { ...BAY, radiusM: 40 };
    expect(leavesBoatOutside(area, { ...area, ...change }, destination(BAY, 0, distM))).toBe(
      expected,
    );
  },
);

test('the sector rings at the third fix, after a restart too', async () => {
  const harness = await anchored({ radiusM: 40 });
  harness.services.anchor.setSector(ACROSS_NORTH);
  await harness.restart();
  await harness.lie(20, 2);
  expect(harness.outputs.sound).toBeNull();
  await harness.lie(20, 1);
  expect(harness.titles('alarm')).toEqual(['In the keep-out sector']);
});

test('a new anchor has no sector', async () => {
  const harness = await anchored();
  harness.services.anchor.setSector(ACROSS_NORTH);
  harness.services.anchor.disarm();
  harness.services.anchor.dropAnchor();
  expect(harness.state('anchor').sector).toBeNull();
});

test('the watcher rings for the sector, under a cause that version 1.0 accepts', async () => {
  const { boat, watcher, lieAt } = await startPair();
  boat.services.anchor.setSector(ACROSS_NORTH);
  await lieAt(20);
  expect(trayOf(watcher)).toContain('In the keep-out sector');
  expect(watcher.state('watcher').remoteWatch.message).toMatchObject({
    cause: 'dragging',
    sector: ACROSS_NORTH,
  });
});

describe('after a sector alarm is acknowledged', () => {
  async function startAcknowledgedInSector() {
    const harness = await anchored({ radiusM: 40 });
    harness.services.anchor.setSector(ACROSS_NORTH);
    await harness.lie(38, 5);
    await harness.acknowledge();
    return harness;
  }

  test('three fixes outside the circle ring at once, after a restart too', async () => {
    const harness = await startAcknowledgedInSector();
    await harness.lie(42, 2);
    await harness.restart();
    expect(harness.outputs.sound).toBeNull();
    await harness.lie(42, 1);
    expect(harness.titles('alarm')).toEqual(['Anchor dragging']);
  });

  test('leaving the circle restarts the time at which the alarm began', async () => {
    const harness = await startAcknowledgedInSector();
    await harness.lie(42, 3);
    expect(harness.state('anchor').alarmStartedAtMs).toBe(harness.clock.nowMs());
  });

  test('a boat that lies on the circle rings at once only the first time', async () => {
    const harness = await startAcknowledgedInSector();
    await harness.lie(42, 3);
    await harness.acknowledge();
    await harness.lie(38, 5);
    await harness.lie(42, 5);
    expect(harness.outputs.sound).toBeNull();
  });

  test('on the watcher alone, leaving the circle rings it at once', async () => {
    const { boat, watcher, lieAt, acknowledge } = await startPair();
    boat.services.anchor.setSector(ACROSS_NORTH);
    await lieAt(38);
    await acknowledge(watcher);
    await lieAt(38);
    await lieAt(42);
    expect(trayOf(watcher)).toContain('Anchor dragging');
  });
});
