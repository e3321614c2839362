import { readFileSync } from 'node:fs';

import { fromMercator, toMercator } from '../../../src/domain/chart/mercator';
import { destination, distanceM } from '../../../src/domain/geodesy';
import { getLegOffset } from '../../../src/domain/navigation/leg';
import { createDetailedLineBuilder } from '../../../src/domain/track/detailedLine';
import { getLineWindow, placeArrows, selectPolylines } from '../../../src/domain/track/lineWindow';
import { BAY, startHarness } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const HARBOUR_ZOOM = 16;
const DIAGONAL_PX = 800;

function buildLine(entries) {
  const builder = createDetailedLineBuilder();
  builder.addEntries(entries);
  return builder.finishLine();
}

/** `count` points 10 m apart, on the course that `getCourseDeg(index)` gives. */
function createPoints(start, count, getCourseDeg) {
  const points = [start];
  while (points.length < count) {
    points.push(destination(points.at(-1), getCourseDeg(points.length), 10));
  }
  return points;
}

function drawLine(line, center, zoom = HARBOUR_ZOOM) {
  const window = getLineWindow(center, zoom, DIAGONAL_PX);
  const polylines = selectPolylines(line, window);
  return {
    polylines: polylines.map((points) => points.map(fromMercator)),
    arrows: placeArrows(polylines, window),
  };
}

function getDistanceToLegM(leg, point) {
  const { xteM, remainingM } = getLegOffset(leg, point);
  const isAbeam = remainingM >= 0 && remainingM <= distanceM(leg.from, leg.to);
  return isAbeam ? Math.abs(xteM) : distanceM(leg.to, point);
}

describe('a winding track of 200,000 points', () => {
  const points = createPoints(BAY, 200_000, (index) => 250 + 70 * Math.sin(index / 9));
  const line = buildLine(points);

  test('is drawn within 2 m of its points at harbour zoom', () => {
    const legs = drawLine(line, points[150_000]).polylines.flatMap((polyline) =>
      polyline.slice(1).map((to, index) => ({ from: polyline[index], to })),
    );
    const errorsM = points
      .slice(149_965, 150_035)
      .map((point) => Math.min(...legs.map((leg) => getDistanceToLegM(leg, point))));
    expect(Math.max(...errorsM)).toBeLessThan(2);
  });

  test.each([2, 5, 7, 9, 12, 16, 20])('needs under 10,000 points at zoom %d', (zoom) => {
    const pointCount = drawLine(line, points[100_000], zoom).polylines.flat().length;
    expect(pointCount).toBeGreaterThan(1);
    expect(pointCount).toBeLessThan(10_000);
  });
});

test.each([0, 60, 135, 270])('arrows point along a course of %d° at 70° N', (courseDeg) => {
  const points = createPoints({ lat: 70, lon: 19 }, 30, () => courseDeg);
  const { arrows } = drawLine(buildLine(points), points[15]);
  expect(arrows.length).toBeGreaterThan(3);
  for (const { trueDeg } of arrows) expect(Math.round(trueDeg) % 360).toBe(courseDeg);
});

test('a beat to windward with short, steep tacks has arrows', () => {
  const points = createPoints(BAY, 100, (index) => (index % 2 ? 30 : 150));
  expect(drawLine(buildLine(points), points[50]).arrows.length).toBeGreaterThan(4);
});

test('a way out and back along one channel has arrows in both directions', () => {
  const points = createPoints(BAY, 60, (index) => (index < 30 ? 90 : 270));
  const { arrows } = drawLine(buildLine(points), BAY);
  expect(new Set(arrows.map(({ trueDeg }) => Math.round(trueDeg)))).toEqual(new Set([90, 270]));
});

test.each([179.9995, -179.9995])('a track across 180° is one line beside a view at %d°', (lon) => {
  const points = createPoints({ lat: -16.8, lon: 179.998 }, 45, () => 90);
  const { polylines } = drawLine(buildLine(points), { lat: -16.8, lon });
  expect(polylines).toHaveLength(1);
  for (const point of polylines[0]) expect(point.lon).toBeCloseTo(lon, 2);
});

test('a gap between segments stays open', () => {
  const points = createPoints(BAY, 30, () => 90);
  const entries = [...points.slice(0, 10), { segment: 'gap' }, ...points.slice(20)];
  expect(drawLine(buildLine(entries), BAY).polylines).toHaveLength(2);
});

test('the window changes at most three times in a kilometre at harbour zoom', () => {
  const windows = createPoints(BAY, 100, () => 90).map((center) =>
    JSON.stringify(getLineWindow(center, HARBOUR_ZOOM, DIAGONAL_PX)),
  );
  expect(new Set(windows).size).toBeLessThanOrEqual(4);
});

test('a chart record with a shown track loads in full', async () => {
  const chart = readFileSync('test/fixtures/stored/v1.1/records/chart.shownTrack.json', 'utf8');
  const harness = await startHarness({ records: { chart } });
  expect(harness.state('chart')).toMatchObject(JSON.parse(chart).data);
});

describe('the shown track', () => {
  async function recordTrack() {
    const harness = await startRecording();
    await harness.sail(120);
    return { harness, track: await harness.stop() };
  }

  async function showRecordedTrack() {
    const { harness, track } = await recordTrack();
    await harness.services.tracks.showOnChart(track.id);
    return { harness, track };
  }

  test('leaves the chart following a boat that is near it', async () => {
    const { harness } = await showRecordedTrack();
    expect(harness.state('chart')).toMatchObject({ pannedTo: null, zoom: 13 });
  });

  test('is brought into view if the chart shows another area', async () => {
    const { harness, track } = await recordTrack();
    harness.app.stores.chart.setState({ pannedTo: { lat: 50, lon: 0 } });
    await harness.services.tracks.showOnChart(track.id);
    expect(distanceM(harness.state('chart').pannedTo, BAY)).toBeLessThan(250);
  });

  test('survives a restart', async () => {
    const { harness } = await showRecordedTrack();
    const { line } = harness.state('shownTrack');
    await harness.restart();
    await harness.services.tracks.waitUntilIdle();
    expect(line).toHaveLength(1);
    expect(harness.state('shownTrack').line).toEqual(line);
  });

  test('goes when its track is deleted', async () => {
    const { harness, track } = await showRecordedTrack();
    await harness.services.tracks.removeTrack(track.id);
    expect(harness.state('shownTrack')).toEqual({ track: null, line: null });
    expect(harness.state('chart').shownTrackId).toBeUndefined();
  });

  test('follows a trim', async () => {
    const { harness, track } = await showRecordedTrack();
    await harness.services.tracks.trimTrack(track.id, { fromIndex: 5, toIndex: null });
    await harness.services.tracks.waitUntilIdle();
    const { points } = await harness.file();
    expect(harness.state('shownTrack').line[0].levels[0][0]).toEqual(toMercator(points[5]));
  });

  test('stays hidden if it is removed while its points are read', async () => {
    const { harness, track } = await recordTrack();
    const showing = harness.services.tracks.showOnChart(track.id);
    harness.services.tracks.hideFromChart();
    await showing;
    expect(harness.state('shownTrack')).toEqual({ track: null, line: null });
  });

  test('is withdrawn with a warning if its points cannot be read', async () => {
    const { harness, track } = await recordTrack();
    jest.spyOn(harness.adapters.files, 'readPart').mockRejectedValue(new Error('EIO'));
    await harness.services.tracks.showOnChart(track.id);
    expect(harness.notices()).toContain('Track not shown: it could not be read. Try again.');
    expect(harness.state('chart').shownTrackId).toBeUndefined();
  });
});
