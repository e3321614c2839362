import fc from 'fast-check';

import { turnDeg } from '../../src/domain/angles';
import { levelMount } from '../../src/domain/attitude/frame';
import { extendRun } from '../../src/domain/attitude/run';
import { unit } from '../../src/domain/attitude/vector';
import { sampleOf } from '../support/motion';

const angle = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const quarterTurn = fc.constantFrom(0, 90, 180, 270);
const tilt = fc.oneof(fc.constantFrom(0, 45, 90), angle(0, 90));
const sailing = { hdgMagDeg: angle(0, 360), heelDeg: angle(-40, 40) };
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 6, numRuns: 500 });

const runOf = (pose, mount = null, before = null) =>
  extendRun(before, sampleOf(pose), 0, { mount, earth: null, rotation: before?.rotation ?? null });

function levelled(pose) {
  const { gravity, screenDeg } = sampleOf(pose);
  return levelMount(unit(gravity), screenDeg, 0);
}

function expectDeg(actual, expected) {
  expect(actual).not.toBeNull();
  expect(Math.abs(turnDeg(actual, expected))).toBeLessThan(0.01);
}

test('before Set level, heading and heel are right for any screen that faces aft or up', () => {
  holds(fc.record({ tiltDeg: tilt, turnDeg: quarterTurn, ...sailing }), (pose) => {
    const { latest } = runOf(pose);
    expectDeg(latest.hdgMagDeg, pose.hdgMagDeg);
    expectDeg(latest.facingMagDeg, pose.hdgMagDeg);
    expectDeg(latest.heelDeg, pose.heelDeg);
  });
});

test('after Set level they are right in a leaning mount too, and as the boat pitches', () => {
  holds(
    fc.record({ tiltDeg: tilt, turnDeg: quarterTurn, leanDeg: angle(-20, 20) }),
    fc.record({ ...sailing, trimDeg: angle(-20, 20) }),
    (mount, boat) => {
      const { latest } = runOf({ ...mount, ...boat }, levelled(mount));
      expectDeg(latest.hdgMagDeg, boat.hdgMagDeg);
      expectDeg(latest.heelDeg, boat.heelDeg);
    },
  );
});

test('a display that turns by itself changes nothing for a levelled phone', () => {
  holds(
    fc.record({ tiltDeg: tilt, turnDeg: quarterTurn }),
    fc.record({ ...sailing, trimDeg: angle(-10, 10), screenDeg: quarterTurn }),
    (mount, boat) => {
      const { latest } = runOf({ ...mount, ...boat }, levelled(mount));
      expectDeg(latest.hdgMagDeg, boat.hdgMagDeg);
      expectDeg(latest.heelDeg, boat.heelDeg);
    },
  );
});

test('a levelled phone that is then turned in its raised mount still reads right', () => {
  holds(
    fc.record({ tiltDeg: angle(25, 90), turnDeg: fc.constantFrom(90, 180, 270), ...sailing }),
    (pose) => {
      const mount = levelled({ tiltDeg: pose.tiltDeg });
      const { latest, offMount } = runOf(pose, mount, runOf({ ...pose, heelDeg: 0 }, mount));
      expect(offMount).toBe(true);
      expectDeg(latest.hdgMagDeg, pose.hdgMagDeg);
      expectDeg(latest.heelDeg, pose.heelDeg);
    },
  );
});

test('a phone mounted on its side with its rotation locked can be levelled', () => {
  holds(
    fc.record({ tiltDeg: angle(40, 90), turnDeg: fc.constantFrom(90, 270) }),
    fc.record(sailing),
    (mount, boat) => {
      const locked = { ...mount, screenDeg: 0 };
      const { latest } = runOf({ ...locked, ...boat }, levelled(locked));
      expectDeg(latest.hdgMagDeg, boat.hdgMagDeg);
      expectDeg(latest.heelDeg, boat.heelDeg);
    },
  );
});

test('in the hand, the phone faces where it is held, whatever mount it was levelled in', () => {
  holds(
    fc.record({ tiltDeg: tilt, turnDeg: quarterTurn, leanDeg: angle(-20, 20) }),
    fc.record({ tiltDeg: angle(-20, 120), turnDeg: quarterTurn, ...sailing }),
    (mount, hand) => expectDeg(runOf(hand, levelled(mount)).latest.facingMagDeg, hand.hdgMagDeg),
  );
});

test('a sight follows the edge, however the wrist rolls about it', () => {
  holds(
    fc.record({ tiltDeg: tilt, turnDeg: quarterTurn }),
    fc.record({ trimDeg: angle(-20, 20), turnDeg: quarterTurn, ...sailing }),
    (mount, hand) => expectDeg(runOf(hand, levelled(mount)).latest.sightMagDeg, hand.hdgMagDeg),
  );
});

test('a phone held upright sights straight through its back', () => {
  expectDeg(runOf({ hdgMagDeg: 312, tiltDeg: 90, heelDeg: 15 }).latest.sightMagDeg, 312);
});

test.each([-75, -30, 0, 30, 80])('heading is right where the field dips %d°', (dipDeg) => {
  expectDeg(runOf({ hdgMagDeg: 200, heelDeg: 20, tiltDeg: 45, dipDeg }).latest.hdgMagDeg, 200);
});

test('flat with its top to the east and its right side low reads 090 and starboard', () => {
  const sample = {
    gravity: { x: 4.905, y: 0, z: -8.496 },
    field: { x: 2.68, y: 0, z: -44.64 },
    screenDeg: 0,
  };
  const { latest } = extendRun(null, sample, 0, { mount: null, earth: null, rotation: null });
  expectDeg(latest.hdgMagDeg, 90);
  expectDeg(latest.heelDeg, 30);
});

test.each([{ dipDeg: 89 }, { strengthUt: 0 }, { strengthUt: NaN }, { compass: false }])(
  'a field of %p gives heel but no direction',
  (field) => {
    const { latest } = runOf({ heelDeg: 10, ...field });
    expect(latest).toMatchObject({ hdgMagDeg: null, facingMagDeg: null, sightMagDeg: null });
    expectDeg(latest.heelDeg, 10);
  },
);
