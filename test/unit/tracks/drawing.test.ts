import { boundsOf } from '../../../src/domain/chart/bounds';
import { destination, distanceM } from '../../../src/domain/geodesy';
import { createTrackAggregator } from '../../../src/domain/track/trackAggregator';
import { getPolylines } from '../../../src/domain/track/line';
import { createOutlinePath } from '../../../src/domain/track/outline';
import { plotSpeeds } from '../../../src/screens/tracks/speedPlot';

/** Points 5 s and 15 m apart. `vary(i)` gives a point's course and whatever else differs. */
function aggregatePoints(count, vary, at = { lat: 50, lon: -4 }) {
  const aggregator = createTrackAggregator();
  const points = [];
  for (let i = 0, timeMs = 0; i < count; i += 1) {
    const { cogDeg = 90, sogKn = 5.8, afterS = 5, segment } = vary(i);
    at = destination(at, cogDeg, 15);
    timeMs += afterS * 1000;
    points.push({ t: new Date(timeMs).toISOString(), ...at, sogKn });
    aggregator.addEntries(segment ? [{ segment }, points[i]] : [points[i]]);
  }
  return { ...aggregator.getFigures(), ...aggregator.getDrawing(), all: points };
}

test.each([
  ['one spike', { 50: 31 }, 5.8],
  ['two, from one wild position', { 50: 22, 51: 24 }, 5.8],
  ['a spike at the start', { 0: 40 }, 5.8],
  ['a spike at the end', { 99: 40 }, 5.8],
  ['a surf down one wave', { 50: 7.9 }, 7.9],
  ['a burst of planing', { 50: 12, 51: 13, 52: 14, 53: 12 }, 14],
])('the maximum speed with %s', (_, speeds, maxKn) => {
  const track = aggregatePoints(100, (i) => ({ sogKn: speeds[i] }));
  expect(track.maxSogKn).toBe(maxKn);
  expect(Math.max(...track.speeds.map(({ kn }) => kn))).toBe(maxKn);
});

test('a speed that the receiver does not give comes from the positions', () => {
  expect(aggregatePoints(20, (i) => ({ sogKn: i % 2 ? null : 0 })).maxSogKn).toBeCloseTo(5.83, 2);
});

test('thinning 20,000 speeds keeps a single peak and a single lull, where they happened', () => {
  const { speeds, all } = aggregatePoints(20_000, (i) => ({
    sogKn: { 7001: 7.7, 13_003: 1.2 }[i],
  }));
  expect(speeds.length).toBeLessThan(500);
  expect([speeds[0].position, speeds.at(-1).position]).toEqual([all[0], all.at(-1)]);
  expect(speeds.filter(({ kn }) => kn !== 5.8)).toMatchObject([
    { kn: 7.7, position: all[7001] },
    { kn: 1.2, position: all[13_003] },
  ]);
});

test('the speed chart lies at zero through a night at anchor, and has a gap where fixes had one', () => {
  const pauses = { 1000: { afterS: 30_000 }, 1500: { afterS: 900, segment: 'gap' } };
  const { speeds } = aggregatePoints(2000, (i) => pauses[i] ?? {});
  const plot = plotSpeeds(speeds, 'km/h', { width: 300, height: 100 }, 0);
  const kn = [0.05, 0.2, 0.8, 0.99].map((share) => plot.findNearestSample(share).kn.toFixed(1));
  expect(kn).toEqual(['5.8', '0.0', '0.0', '5.8']);
  expect(plot.line.match(/M/g)).toHaveLength(2);
  expect(plot.top).toBe(12);
});

test('a thinned line keeps its ends and every tack', () => {
  const { line, all } = aggregatePoints(10_000, (i) => ({
    cogDeg: Math.floor(i / 73) % 2 ? 45 : 315,
  }));
  const drawn = getPolylines(line).flat();
  const kept = new Set(drawn.map(({ lat }) => lat));
  const corners = all.filter((_, i) => i % 73 === 72 || i === 0 || i === 9999);
  expect(drawn.length).toBeLessThan(700);
  expect(corners.filter(({ lat }) => !kept.has(lat))).toEqual([]);
});

test('a line that never runs straight stays within a few thousand points', () => {
  const { line, all } = aggregatePoints(30_000, (i) => ({ cogDeg: 90 + 80 * Math.sin(i / 3) }));
  const drawn = getPolylines(line).flat();
  expect(drawn.length).toBeLessThan(4000);
  expect(distanceM(drawn.at(-1), all.at(-1))).toBe(0);
});

test('a track across 180° is short, and its outline is one stroke from side to side', () => {
  const { line, distanceNm } = aggregatePoints(1000, () => ({}), { lat: -16.8, lon: 179.95 });
  const { west, east } = boundsOf(getPolylines(line).flat());
  expect(distanceNm).toBeCloseTo(8.09, 2);
  expect(east - west).toBeCloseTo(0.14, 2);
  expect(createOutlinePath(line)).toMatch(/^M0 50( \d+ 50)* 100 50$/);
});

test('an outline stays small, however broken and winding its track', () => {
  const { line } = aggregatePoints(5000, (i) => ({
    cogDeg: i ** 1.2,
    segment: i % 9 ? null : 'gap',
  }));
  expect(createOutlinePath(line).length).toBeLessThan(400);
  expect(createOutlinePath(aggregatePoints(1, () => ({})).line)).toBe('');
});
