import { getArrowSource, getTrustedHeadingDeg } from '../../src/domain/attitude/headingQuality';
import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { startHarness } from '../support/harness';
import { sense } from '../support/motion';

const FLAT = { hdgMagDeg: 40 };

async function startSensing({ isLevelled = false, pose = FLAT } = {}) {
  const harness = await startHarness();
  harness.services.settings.change({ variationDeg: 0 });
  harness.services.attitude.hold('digits');
  await sense(harness, 2, pose);
  if (isLevelled) harness.services.attitude.setLevel();
  await sense(harness, 1, pose);
  return harness;
}

async function sailWithPose(harness, durationS, { cogDeg, sogKn = 6 }, pose = FLAT) {
  for (let second = 0; second < durationS; second += 1) {
    await sense(harness, 1, pose);
    harness.at = destination(harness.at, cogDeg, sogKn * MPS_PER_KN);
    harness.fix({ sogKn, cogDeg });
  }
}

const expectHeading = (harness, hdgMagDeg, headingQuality) =>
  expect(harness.state('attitude')).toMatchObject({ hdgMagDeg, headingQuality });

describe.each([false, true])('a flat phone, levelled: %s', (isLevelled) => {
  test.each([90, 180, 270])(
    'keeps its heading when only the display rotates to %d°',
    async (screenDeg) => {
      const harness = await startSensing({ isLevelled });
      await sense(harness, 4, { ...FLAT, heelDeg: 35, screenDeg });
      expectHeading(harness, 40, 'good');
      expect(harness.state('attitude').heelDeg).toBe(35);
    },
  );

  test('keeps that heading after a period in the background', async () => {
    const harness = await startSensing({ isLevelled });
    await sense(harness, 1, { ...FLAT, screenDeg: 90 });
    await harness.set({ foreground: false });
    await harness.wait(60);
    await harness.set({ foreground: true });
    await sense(harness, 1, { hdgMagDeg: 200, screenDeg: 90 });
    expectHeading(harness, 200, 'good');
  });

  test('keeps its heading when it is turned together with its display', async () => {
    const harness = await startSensing({ isLevelled });
    await sense(harness, 1, (ms) => ({ ...FLAT, turnDeg: ms * 0.09, screenDeg: 0 }));
    await sense(harness, 4, { ...FLAT, turnDeg: 90 });
    expectHeading(harness, 40, isLevelled ? 'offMount' : 'good');
    await sense(harness, 4, FLAT);
    expectHeading(harness, 40, 'good');
  });

  test('gives no warning in a tack at 20° a second', async () => {
    const harness = await startSensing({ isLevelled });
    await sense(harness, 5, (ms) => ({ hdgMagDeg: 40 + ms / 50 }));
    await sense(harness, 3, { hdgMagDeg: 140 });
    expectHeading(harness, 140, 'good');
  });
});

test('a raised phone that is turned slowly follows its display', async () => {
  const pose = { ...FLAT, tiltDeg: 30 };
  const harness = await startSensing({ pose });
  await sense(harness, 4, (ms) => ({ ...pose, turnDeg: ms * 0.0225, screenDeg: 0 }));
  await sense(harness, 4, { ...pose, turnDeg: 90 });
  expectHeading(harness, 40, 'good');
});

describe('a phone that was levelled flat', () => {
  test('warns when it is turned and its display does not rotate', async () => {
    const harness = await startSensing({ isLevelled: true });
    await sense(harness, 1.5, (ms) => ({ ...FLAT, turnDeg: ms * 0.06, screenDeg: 0 }));
    expect(harness.state('attitude').headingQuality).toBe('turned');
  });

  test('warns when its display rotated while the app was closed', async () => {
    const harness = await startSensing({ isLevelled: true });
    await harness.restart();
    harness.services.attitude.hold('digits');
    await sense(harness, 1, { ...FLAT, turnDeg: 90 });
    expect(harness.state('attitude').headingQuality).toBe('turned');
  });

  test.each([
    ['Set level', (harness) => harness.services.attitude.setLevel()],
    ['confirmation', (harness) => harness.services.attitude.confirmHeading()],
    ['a matching COG', (harness) => sailWithPose(harness, 15, { cogDeg: 45 })],
  ])('stops warning after %s', async (_, resolveWarning) => {
    const harness = await startSensing({ isLevelled: true });
    await sense(harness, 1, { ...FLAT, turnDeg: 90, screenDeg: 0 });
    await sense(harness, 4, FLAT);
    expectHeading(harness, 40, 'turned');
    await resolveWarning(harness);
    await sense(harness, 1, FLAT);
    expectHeading(harness, 40, 'good');
  });

  test('does not take interference for a turn', async () => {
    const harness = await startSensing({ isLevelled: true });
    await sense(harness, 3, { hdgMagDeg: 170, strengthUt: 120 });
    await sense(harness, 4, FLAT);
    expectHeading(harness, 40, 'good');
  });
});

describe('a heading of 040°', () => {
  test.each([
    { cogDeg: 90, sogKn: 6, durationS: 70, expected: 'cogMismatch' },
    { cogDeg: 350, sogKn: 3.5, durationS: 70, expected: 'cogMismatch' },
    { cogDeg: 90, sogKn: 6, durationS: 55, expected: 'good' },
    { cogDeg: 0, sogKn: 6, durationS: 70, expected: 'good' },
    { cogDeg: 130, sogKn: 2.5, durationS: 70, expected: 'good' },
  ])(
    'is $expected after $durationS s at $sogKn kn on $cogDeg°',
    async ({ durationS, expected, ...velocity }) => {
      const harness = await startSensing();
      await sailWithPose(harness, durationS, velocity);
      expectHeading(harness, 40, expected);
    },
  );

  test('is not compared with an unsteady COG', async () => {
    const harness = await startSensing();
    for (const cogDeg of [130, 170, 130]) await sailWithPose(harness, 30, { cogDeg });
    expectHeading(harness, 40, 'good');
  });

  test('is good again once COG matches it', async () => {
    const harness = await startSensing();
    await sailWithPose(harness, 70, { cogDeg: 90 });
    await sailWithPose(harness, 10, { cogDeg: 60 });
    expectHeading(harness, 40, 'good');
  });
});

test.each(['interference', 'cogMismatch', 'offMount', 'turned'])(
  'a heading of quality %s is not trusted',
  (headingQuality) => {
    expect(getTrustedHeadingDeg({ hdgMagDeg: 40, variationDeg: 13, headingQuality })).toBeNull();
  },
);

test.each([
  ['good', true, 'compass'],
  ['offMount', true, 'compass'],
  ['interference', true, 'cog'],
  ['cogMismatch', true, 'cog'],
  ['noCompass', true, 'cog'],
  ['interference', false, null],
])('with quality %s and hasCog=%s an arrow follows %s', (quality, hasCog, expected) => {
  expect(getArrowSource(quality, hasCog)).toBe(expected);
});
