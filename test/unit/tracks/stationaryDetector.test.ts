import { createRandom, scatter, swell } from '../../../dev/simulator/noise';
import { destination } from '../../../src/domain/geodesy';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createTrackAggregator } from '../../../src/domain/track/trackAggregator';
import { createTrackFilter } from '../../../src/domain/track/filter';
import { getAverageKn } from '../../../src/domain/track/totals';
import { M_PER_NM, MPS_PER_KN } from '../../../src/domain/units';

const HOUR_S = 3600;
const HOME = { lat: 50, lon: -4 };

/** `boat(s)` gives metres east and north. The error wanders for a minute, and jitters besides. */
function record(seconds, boat, { everyS = 1, wanderM = 2, jitterM = 0.2, ...rest } = {}) {
  const { sog = (kn) => kn, hasFix = (_s) => true, ...settings } = rest;
  const random = createRandom(seconds);
  const filter = createTrackFilter();
  const aggregator = createTrackAggregator();
  const gates = { ...DEFAULT_SETTINGS, ...settings };
  const kept = Math.exp(-everyS / 60);
  let error = [0, 0];

  for (let s = 0; s <= seconds; s += everyS) {
    error = error.map((m) => kept * m + wanderM * Math.sqrt(1 - kept ** 2) * scatter(random));
    const [here, next] = [boat(s), boat(s + 1)];
    const [east, north] = here.map((m, i) => m + error[i] + jitterM * scatter(random));
    const sogKn = sog(Math.hypot(next[0] - here[0], next[1] - here[1]) / MPS_PER_KN);
    const { lat, lon } = destination(destination(HOME, 0, north), 90, east);
    const fix = { timeMs: s * 1000, lat, lon, accM: null, sogKn, cogDeg: null, hdgDeg: null };
    const trackFix = { ...fix, reportedSogKn: sogKn, trackMs: fix.timeMs };
    if (hasFix(s)) aggregator.addEntries(filter.addFix(trackFix, gates));
  }
  const figures = aggregator.getFigures();
  return { ...figures, lengthM: figures.distanceNm * M_PER_NM, avgKn: getAverageKn(figures) };
}

const onRode = (rodeM, rad) => [rodeM * Math.sin(rad), rodeM * Math.cos(rad)];
const sailedM = (s, kn, fromS = 900) => Math.max(0, s - fromS) * kn * MPS_PER_KN;
const noSog = () => null;

describe('nothing is logged', () => {
  test.each([
    ['a good receiver', {}],
    ['a poor one', { wanderM: 12, jitterM: 2 }],
    ['one that jitters and gives no speed', { jitterM: 4, sog: noSog }],
    ['a fix every 10 s', { everyS: 10, wanderM: 8 }],
    ['the finest settings', { trackIntervalS: 1, minMoveM: 1, wanderM: 6 }],
  ])('in a berth with %s', (_, receiver) => {
    expect(record(3 * HOUR_S, () => [0, 0], receiver).points).toBe(1);
  });

  test('while fixes come and go below deck', () => {
    expect(record(2 * HOUR_S, () => [0, 0], { hasFix: (s) => s % 600 < 450 })).toMatchObject({
      points: 1,
      lengthM: 0,
    });
  });
});

describe('sheering at anchor', () => {
  const getTideRad = (s) => (Math.PI / 2) * Math.tanh(20 * Math.sin((2 * Math.PI * s) / 44_700));

  test.each(
    [20, 45, 80].flatMap((rodeM) => [
      [rodeM, true],
      [rodeM, false],
    ]),
  )('logs under 600 m in a day on %i m of rode, hasSog=%s', (rodeM, hasSog) => {
    const boat = (s) => onRode(rodeM, getTideRad(s + HOUR_S) + 0.6 * swell(s, 60 + 3 * rodeM));
    const receiver = { everyS: 10, ...(!hasSog && { sog: noSog }) };
    expect(record(24 * HOUR_S, boat, receiver).lengthM).toBeLessThan(600);
  });

  test('is not assumed during a MOB recovery', () => {
    const { lengthM } = record(2400, (s) => onRode(30, sailedM(s, 1.2) / 30), {
      isMobActive: true,
    });
    expect(Math.abs(lengthM / sailedM(2400, 1.2) - 1)).toBeLessThan(0.05);
  });
});

test.each([
  [1.2, {}],
  [6, {}],
  [2.7, { sog: noSog }],
])('the log counts within 30 s of leaving at %f kn', (kn, receiver) => {
  expect(record(930, (s) => [sailedM(s, kn), 0], receiver).lengthM).toBeGreaterThan(5);
});

describe('the distance is logged', () => {
  test.each([
    [0.7, {}],
    [0.7, { everyS: 10, sog: noSog }],
    [1.4, {}],
    [2.5, { jitterM: 1, sog: noSog }],
    [6, {}],
    [6, { sog: () => 0 }],
    [6, { everyS: 60 }],
    [6, { trackIntervalS: 60, minMoveM: 100 }],
    [30, {}],
  ])('for an hour at %f kn from rest, with %j', (kn, receiver) => {
    const track = record(900 + HOUR_S, (s) => [sailedM(s, kn), 0], { wanderM: 1.5, ...receiver });
    expect(Math.abs(track.distanceNm / kn - 1)).toBeLessThan(0.04);
    expect(Math.abs(track.avgKn / kn - 1)).toBeLessThan(0.04);
  });

  test('adrift at 0.3 kn, with no absurd average', () => {
    const track = record(10 * HOUR_S, (s) => [sailedM(s, 0.3, 0), 0], { everyS: 5 });
    expect(Math.abs(track.distanceNm - 3)).toBeLessThan(0.15);
    expect(track.avgKn).toBeLessThan(0.6);
  });

  test.each([
    [15, 3],
    [25, 5],
    [30, 1.5],
    [60, 1],
  ])('in circles of %i m radius at %i kn, begun from rest', (radiusM, kn) => {
    const { lengthM } = record(2400, (s) => onRode(radiusM, sailedM(s, kn) / radiusM));
    expect(Math.abs(lengthM / sailedM(2400, kn) - 1)).toBeLessThan(0.04);
  });

  test('reaching up and down a start line 80 m long', () => {
    const { lengthM } = record(1200, (s) => [40 * Math.cos((2 * Math.PI * s) / 80), 0]);
    expect(Math.abs(lengthM / 2400 - 1)).toBeLessThan(0.05);
  });

  test.each([{}, { everyS: 3 }])('in ten 90 m reaches at 1.5 kn, with %j', (receiver) => {
    const boat = (s) => [Math.abs((sailedM(s, 1.5, 0) % 180) - 90), 0];
    const { lengthM } = record(1166, boat, { wanderM: 1.5, ...receiver });
    // Points 5 m apart cut up to 10 m from each turn.
    expect(Math.abs(lengthM - 900)).toBeLessThan(60);
  });

  test('short-tacking at 1 kn', () => {
    const boat = (s) => {
      const madeGoodM = sailedM(s, 1) * Math.SQRT1_2;
      return [Math.abs((madeGoodM % 80) - 40), madeGoodM];
    };
    expect(Math.abs(record(900 + HOUR_S, boat).distanceNm - 1)).toBeLessThan(0.04);
  });
});

test('a stop for lunch counts in the duration but not in the average', () => {
  const boat = (s) => [sailedM(Math.min(s, 1800), 5, 0) + sailedM(s, 5, 5400), 0];
  const track = record(2 * HOUR_S, boat);
  expect(track.durationS).toBeGreaterThan(2 * HOUR_S - 10);
  expect(Math.abs(track.movingS - HOUR_S)).toBeLessThan(30);
  expect(track.avgKn).toBeCloseTo(5, 1);
});

test.each([0.7, 1.2])('2 m of jitter adds under 30%% to the log at %f kn', (kn) => {
  const { distanceNm } = record(HOUR_S, (s) => [sailedM(s, kn, 0), 0], { jitterM: 2 });
  expect(Math.abs(distanceNm / kn - 1)).toBeLessThan(0.3);
});
