import { createRandom } from '../../dev/simulator/noise';
import { destination, distanceM } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { followedMob } from '../../src/store/mobStore';
import { startHarness } from '../support/harness';
import { generateVoyage } from '../support/voyage';

/** A boat at 6 kn with `goodFixCount` seconds of good fixes behind her. */
async function startBoat(goodFixCount = 10) {
  const harness = await startHarness();
  await harness.sail(goodFixCount);
  let truePosition;
  const getPoint = () => followedMob(harness.state('mob'));

  function moveBoat(durationS, cogDeg = 90) {
    harness.at = destination(harness.at, cogDeg, 6 * MPS_PER_KN * durationS);
  }

  return Object.assign(harness, {
    getPoint,
    moveBoat,
    getMissM: () => distanceM(getPoint(), truePosition),
    changeClock: (stepS) => harness.clock.setWall(harness.clock.nowMs() + stepS * 1000),
    pressMob() {
      truePosition = harness.at;
      harness.services.mob.press();
    },
    async sailWithoutGps(durationS, cogDeg = 90) {
      moveBoat(durationS, cogDeg);
      await harness.wait(durationS);
    },
    /** With fixes `northM` from the boat, stamped `leadS` ahead of the phone's clock. */
    async sailWithFault(durationS, { northM = 0, leadS = 0, ...fields }) {
      for (let second = 0; second < durationS; second += 1) {
        await this.sailWithoutGps(1);
        const timeMs = harness.clock.nowMs() + leadS * 1000;
        harness.fix({
          ...destination(harness.at, 0, northM),
          timeMs,
          sogKn: 6,
          cogDeg: 90,
          ...fields,
        });
      }
    },
  });
}

const CELL_TOWER = { northM: 600, accM: 800 };

describe('bad fixes at the press', () => {
  test('three coarse ones do not move the point', async () => {
    const boat = await startBoat();
    await boat.sailWithFault(3, CELL_TOWER);
    boat.pressMob();
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('with only coarse ones, the point is approximate and its error covers the truth', async () => {
    const boat = await startBoat(0);
    await boat.sailWithFault(3, CELL_TOWER);
    boat.pressMob();
    expect(boat.getMissM()).toBeCloseTo(600);
    expect(boat.getPoint()).toMatchObject({ approximate: true, errorM: 1280 });
  });

  test('a point from a coarse one is corrected by later good ones', async () => {
    const boat = await startBoat(0);
    await boat.sailWithFault(1, CELL_TOWER);
    boat.pressMob();
    await boat.sailWithFault(20, CELL_TOWER);
    await boat.sail(3);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('a wild one after a gap is ignored, and the next good one makes the point exact', async () => {
    const boat = await startBoat();
    await boat.sailWithoutGps(20);
    await boat.sailWithFault(1, { northM: 384 });
    boat.pressMob();
    expect(boat.getMissM()).toBeLessThan(1);
    expect(boat.getPoint().approximate).toBe(true);
    await boat.sail(1);
    expect(boat.getMissM()).toBeLessThan(1);
    expect(boat.getPoint().approximate).toBe(false);
  });

  test('a wild first fix gives an approximate point until good ones replace it', async () => {
    const boat = await startBoat(0);
    await boat.sailWithFault(1, { northM: 5000 });
    boat.pressMob();
    expect(boat.getPoint()).toMatchObject({ approximate: true, errorM: null });
    await boat.sail(3);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('ten seconds of fixes 300 km away do not move the point', async () => {
    const boat = await startBoat(60);
    await boat.sailWithFault(5, { northM: 300_000 });
    boat.pressMob();
    expect(boat.getMissM()).toBeLessThan(1);
    await boat.sailWithFault(5, { northM: 300_000 });
    await boat.sail(90);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('a point from several wild ones after a gap is corrected once the position jumps back', async () => {
    const boat = await startBoat(60);
    await boat.sailWithoutGps(30);
    await boat.sailWithFault(4, { northM: 300 });
    boat.pressMob();
    await boat.sail(40);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test.each([35, 110])(
    'several wild ones after a gap of %d s give an approximate point whose error covers the truth',
    async (gapS) => {
      const boat = await startBoat(40);
      await boat.sailWithoutGps(gapS);
      await boat.sailWithFault(12, { northM: 1000 });
      boat.pressMob();
      expect(boat.getPoint().approximate).toBe(true);
      expect(boat.getPoint().errorM).toBeGreaterThan(boat.getMissM());
    },
  );

  test('a point from plausible wild ones becomes approximate when the position jumps back', async () => {
    const boat = await startBoat(40);
    await boat.sailWithoutGps(70);
    await boat.sailWithFault(8, { northM: 200 });
    boat.pressMob();
    await boat.sail(6);
    expect(boat.getPoint().approximate).toBe(true);
    expect(boat.getPoint().errorM).toBeGreaterThan(boat.getMissM());
  });

  test('a point from wild ones between two long gaps is corrected', async () => {
    const boat = await startBoat(40);
    await boat.sailWithoutGps(35);
    await boat.sailWithFault(5, { northM: 1000 });
    boat.pressMob();
    await boat.sailWithoutGps(35);
    await boat.sail(5);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('a few wild ones after the press leave the point exact', async () => {
    const boat = await startBoat(10);
    boat.pressMob();
    await boat.sail(1);
    await boat.sailWithFault(4, { northM: 5000 });
    expect(boat.getPoint().approximate).toBe(false);
  });

  test('several wild ones between two gaps do not move the point', async () => {
    const boat = await startBoat(60);
    await boat.sailWithoutGps(15);
    await boat.sailWithFault(4, { northM: 300 });
    boat.pressMob();
    await boat.sailWithoutGps(15);
    await boat.sail(40);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('a speed derived from the jump back does not return the point to the wild ones', async () => {
    const boat = await startBoat(60);
    await boat.sailWithoutGps(70);
    await boat.sailWithFault(4, { northM: 300 });
    boat.pressMob();
    await boat.sailWithoutGps(15);
    await boat.sailWithFault(40, { sogKn: null, cogDeg: null });
    expect(boat.getMissM()).toBeLessThan(20);
  });

  test('several wild ones before a gap do not move the point', async () => {
    const boat = await startBoat(60);
    await boat.sailWithFault(4, { northM: 300 });
    boat.pressMob();
    await boat.sailWithoutGps(30);
    await boat.sail(40);
    expect(boat.getMissM()).toBeLessThan(1);
  });
});

describe('a press 40 s into a GPS gap', () => {
  async function pressInGap() {
    const boat = await startBoat();
    await boat.sailWithoutGps(40);
    boat.pressMob();
    return boat;
  }

  test('lies 114 m astern when GPS returns 37 s later', async () => {
    const boat = await pressInGap();
    await boat.sailWithoutGps(36);
    await boat.sail(1);
    expect(distanceM(boat.at, boat.getPoint())).toBeCloseTo(114, 0);
    expect(boat.getPoint().approximate).toBe(true);
  });

  test('has an error that covers a turn back at the press', async () => {
    const boat = await pressInGap();
    await boat.sailWithoutGps(36, 270);
    await boat.sail(5, { cogDeg: 270 });
    expect(boat.getMissM()).toBeGreaterThan(100);
    expect(boat.getPoint().errorM).toBeGreaterThan(boat.getMissM());
    expect(boat.getPoint().errorM).toBeLessThan(2 * boat.getMissM());
  });

  test.each([
    { stepS: -60, leadS: 0 },
    { stepS: -60, leadS: 60 },
    { stepS: -3600, leadS: 0 },
    { stepS: 15, leadS: -15 },
    { stepS: 60, leadS: -60 },
    { stepS: 3600, leadS: -3600 },
  ])('stays when the clock moves $stepS s and GPS then leads it by $leadS s', async (change) => {
    const boat = await pressInGap();
    boat.changeClock(change.stepS);
    await boat.sailWithoutGps(20);
    for (let second = 0; second < 70; second += 1) {
      await boat.sailWithFault(1, { leadS: change.leadS });
      expect(boat.getMissM()).toBeLessThan(1);
    }
    expect(boat.clock.nowMs() - boat.getPoint().pressWallMs).toBe(90_000);
  });

  test('stays across deep sleep', async () => {
    const boat = await pressInGap();
    boat.moveBoat(100);
    await boat.sleep(100);
    await boat.sail(10);
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('is still corrected after a clock change and a restart', async () => {
    const boat = await pressInGap();
    const { errorM } = boat.getPoint();
    boat.changeClock(-60);
    await boat.sailWithoutGps(2);
    boat.moveBoat(8);
    await boat.restart(8);
    await boat.sail(5);
    expect(boat.getMissM()).toBeLessThan(1);
    expect(boat.getPoint().errorM).toBeLessThan(errorM / 2);
  });
});

test('straight after a restart, the point is reckoned from the stored fix', async () => {
  const boat = await startBoat();
  boat.moveBoat(20);
  await boat.restart(20);
  boat.pressMob();
  expect(boat.getMissM()).toBeLessThan(1);
  expect(boat.getPoint().approximate).toBe(true);
});

describe.each([
  ['in the background', (boat) => boat.wait(600)],
  ['in deep sleep', (boat) => boat.sleep(600)],
  ['with the app killed', (boat) => boat.restart(600)],
])('a press after ten minutes %s', (_, passTenMinutes) => {
  async function pressAfterAbsence() {
    const boat = await startBoat();
    await boat.set({ foreground: false });
    boat.moveBoat(600, 180);
    await passTenMinutes(boat);
    await boat.set({ foreground: true });
    boat.pressMob();
    return boat;
  }

  test('waits for GPS, and is then worked back to the press', async () => {
    const boat = await pressAfterAbsence();
    await boat.sailWithoutGps(15, 180);
    expect(boat.getPoint()).toMatchObject({ lat: null, lon: null });
    await boat.sail(3, { cogDeg: 180 });
    expect(boat.getMissM()).toBeLessThan(1);
  });

  test('falls back on the last fix after 30 s, with an error that covers the truth', async () => {
    const boat = await pressAfterAbsence();
    await boat.wait(30);
    expect(boat.getPoint()).toMatchObject({ lat: expect.any(Number), approximate: true });
    expect(boat.getPoint().errorM).toBeGreaterThan(boat.getMissM());
  });
});

describe.each([true, false])('on seeded voyages with reportsVelocity=%s', (reportsVelocity) => {
  /** Presses MOB at random moments, and returns each point as it stood in each later second. */
  async function collectOutcomes(seed) {
    const harness = await startHarness();
    const random = createRandom(-seed);
    const outcomes = [];
    let truth = null;
    for (const step of generateVoyage(seed, { reportsVelocity }).path) {
      if (step.fix) harness.fix(step.fix);
      if (random() < (step.reception === 'wild' ? 0.5 : 0.02)) {
        harness.state('mob').events.forEach(({ id }) => harness.services.mob.cancel(id));
        harness.services.mob.press();
        truth = step;
      }
      const point = followedMob(harness.state('mob'));
      if (point?.errorM) outcomes.push({ seed, ...point, missM: distanceM(point, truth) });
      harness.clock.advance(1000);
    }
    return outcomes;
  }

  test('a point is within 20 m, or approximate with an error that covers the truth', async () => {
    const outcomes = [];
    for (let seed = 1; seed <= 8; seed += 1) outcomes.push(...(await collectOutcomes(seed)));
    const isWrong = ({ approximate, errorM, missM }) => missM > (approximate ? errorM : 20);
    const approximateShare =
      outcomes.filter(({ approximate }) => approximate).length / outcomes.length;
    expect(outcomes.find(isWrong)).toBeUndefined();
    expect(approximateShare).toBeGreaterThan(0.1);
    expect(approximateShare).toBeLessThan(0.5);
  });
});
