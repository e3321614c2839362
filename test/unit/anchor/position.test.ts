import { getDrift } from '../../../src/domain/anchor/trail';
import { destination, distanceM } from '../../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../../support/harness';
import { anchored } from './anchored';

test.each([
  ['a GPS gap', (harness) => harness.wait(40)],
  ['a restart', (harness) => harness.restart(5)],
])('one wild fix after %s changes neither Max nor the trail', async (_name, interruptFixes) => {
  const harness = await anchored({ radiusM: 40 });
  await harness.lie(32, 20);
  await interruptFixes(harness);
  await harness.lie(422, 1);
  await harness.lie(32, 10);
  const trailDistancesM = harness.state('anchor').trail.map((point) => distanceM(BAY, point));
  expect(harness.watch().maxDistM).toBe(32);
  expect(Math.max(...trailDistancesM)).toBeCloseTo(32);
});

describe('with only coarse fixes', () => {
  const COARSE = { accM: 50 };

  test('a drag counts toward Max', async () => {
    const harness = await anchored();
    await harness.lie(150, 5, COARSE);
    expect(harness.watch().maxDistM).toBe(150);
  });

  test('one wild fix during a drag does not count toward Max', async () => {
    const harness = await anchored();
    await harness.lie(150, 5, COARSE);
    await harness.lie(2000, 1, COARSE);
    await harness.lie(150, 5, COARSE);
    expect(harness.watch().maxDistM).toBe(150);
  });
});

describe('Undo keeps the greatest distance reached since', () => {
  test.each([
    ['a change of radius', (anchor) => anchor.setRadius(90)],
    ['a move of the anchor point', (anchor) => anchor.placeAnchor(destination(BAY, 45, 20))],
  ])('%s', async (_name, changeArea) => {
    const harness = await anchored({ radiusM: 100 });
    await harness.lie(5, 10);
    const undoChange = harness.services.anchor.createUndo();
    changeArea(harness.services.anchor);
    await harness.lie(30, 10);
    await harness.lie(5, 10);
    undoChange();
    expect(harness.watch().maxDistM).toBe(30);
  });
});

describe('drift', () => {
  const readDrift = (harness) => getDrift(harness.state('anchor').trail, 4, harness.clock.nowMs());

  test.each([0.1, 2])('is measured at %s kn', async (sogKn) => {
    const harness = await anchored({ radiusM: 500 });
    await harness.sail(240, { sogKn, cogDeg: 225 });
    expect(readDrift(harness)).toEqual({
      sogKn: expect.closeTo(sogKn),
      cogDeg: expect.closeTo(225, 0),
    });
  });

  test('is unknown once the boat has stopped', async () => {
    const harness = await anchored({ radiusM: 500 });
    await harness.sail(60, { sogKn: 2 });
    await harness.sail(25, { sogKn: 0 });
    expect(readDrift(harness)).toBeNull();
  });
});

describe('the anchor point is marked uncertain', () => {
  async function dropOnFix(fields) {
    const harness = await startHarness();
    harness.fix(fields);
    harness.services.anchor.dropAnchor();
    await settle();
    return harness;
  }

  test.each([
    ['a coarse fix', { accM: 65 }, true],
    ['a first fix that proves wild', destination(BAY, 0, 300), true],
    ['a first fix that is confirmed', {}, false],
  ])('or not, after a drop on %s', async (_name, fields, expected) => {
    const harness = await dropOnFix(fields);
    await harness.sail(15, { sogKn: 0 });
    expect(harness.state('anchor').isAnchorUncertain).toBe(expected);
  });

  test('if no second fix comes within 10 s', async () => {
    const harness = await dropOnFix({});
    await harness.wait(10);
    expect(harness.state('anchor').isAnchorUncertain).toBe(true);
  });

  test('until the user moves it', async () => {
    const harness = await dropOnFix({ accM: 65 });
    harness.services.anchor.placeAnchor(BAY);
    expect(harness.state('anchor').isAnchorUncertain).toBe(false);
  });
});
