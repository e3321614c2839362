import { readFileSync } from 'node:fs';

import { fromScreen, toScreen, viewportOf } from '../../../src/domain/chart/camera';
import { getChartCamera, getGlideDurationMs } from '../../../src/domain/chart/follow';
import { BAY, startHarness } from '../../support/harness';

const SIZE = { width: 390, height: 700 };

const viewOf = (harness) =>
  viewportOf(
    getChartCamera(harness.state('chart'), harness.state('position').fix, SIZE.height),
    SIZE,
  );

const moved = (from, { rightPx = 0, zoomBy = 0 }) => ({
  ...from,
  center: fromScreen(from, { x: 195 + rightPx, y: 350 }),
  zoom: from.zoom + zoomBy,
});

const moveByHand = (harness, move) =>
  harness.services.chart.applyGesture(viewOf(harness), moved(viewOf(harness), move));

async function underWay() {
  const harness = await startHarness();
  await harness.sail(3);
  return harness;
}

test('the chart follows the boat until it is panned, and again on request', async () => {
  const harness = await underWay();
  expect(viewOf(harness).center).toEqual(harness.at);
  moveByHand(harness, { rightPx: 8 });
  expect(viewOf(harness).center).toEqual(harness.at);
  moveByHand(harness, { rightPx: 30 });
  const left = viewOf(harness).center;
  await harness.sail(10);
  expect(viewOf(harness).center).toEqual(left);
  harness.services.chart.toggleFollowing();
  expect(viewOf(harness).center).toEqual(harness.at);
});

test('a pinch on the boat and the zoom buttons keep following; a pinch elsewhere does not', async () => {
  const harness = await underWay();
  moveByHand(harness, { rightPx: 20, zoomBy: 1.25 });
  expect(viewOf(harness)).toMatchObject({ center: harness.at, zoom: 14.25 });
  harness.services.chart.zoomBy(1);
  expect(viewOf(harness)).toMatchObject({ center: harness.at, zoom: 15 });
  moveByHand(harness, { rightPx: 120, zoomBy: 1 });
  expect(viewOf(harness).center).not.toEqual(harness.at);
});

test('course-up turns with the course, ignores yawing, and holds still below half a knot', async () => {
  const harness = await underWay();
  harness.services.chart.toggleOrientation();
  expect(viewOf(harness).bearingDeg).toBe(90);
  expect(toScreen(viewOf(harness), harness.at)).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(434),
  });
  await harness.sail(3, { cogDeg: 96 });
  expect(viewOf(harness).bearingDeg).toBe(90);
  await harness.sail(3, { cogDeg: 358 });
  await harness.sail(3, { cogDeg: 3 });
  expect(viewOf(harness).bearingDeg).toBe(358);
  await harness.sail(20, { sogKn: 0.3, cogDeg: 200 });
  expect(viewOf(harness).bearingDeg).toBe(358);
  harness.services.chart.toggleOrientation();
  expect(viewOf(harness).bearingDeg).toBe(0);
});

test('a panned chart turns once when course-up is chosen, and then lies still to be read', async () => {
  const harness = await underWay();
  moveByHand(harness, { rightPx: 100 });
  harness.services.chart.toggleOrientation();
  await harness.sail(3, { cogDeg: 180 });
  expect(viewOf(harness).bearingDeg).toBe(90);
});

test('with no position it shows the ocean and says why, then goes to the first fix', async () => {
  const harness = await startHarness();
  expect(viewOf(harness).zoom).toBe(2);
  harness.services.chart.toggleFollowing();
  expect(harness.notices()).toEqual(['There is no position to follow yet.']);
  await harness.sail(1);
  expect(viewOf(harness)).toMatchObject({ center: harness.at, zoom: 13 });
});

const readSample = (release) =>
  readFileSync(`test/fixtures/stored/${release}/records/chart.json`, 'utf8');

test('the view and the first-use notice are stored as the frozen sample is', async () => {
  const harness = await underWay();
  const { chart } = harness.services;
  chart.toggleOrientation();
  chart.applyGesture(viewOf(harness), { ...viewOf(harness), center: { lat: 37.8, lon: -122.4 } });
  chart.zoomBy(2);
  chart.acceptNotice();
  await harness.app.flush();
  expect(await harness.adapters.storage.get('chart')).toBe(readSample('v1.1'));
});

test.each(['v1', 'v1.1'])('the chart record of %s opens whole', async (release) => {
  const harness = await startHarness({ records: { chart: readSample(release) } });
  expect(harness.state('chart')).toMatchObject(JSON.parse(readSample(release)).data);
});

test('a panned course-up chart has the same course up after a restart', async () => {
  const harness = await underWay();
  harness.services.chart.toggleOrientation();
  moveByHand(harness, { rightPx: 100 });
  await harness.app.flush();
  await harness.restart();
  expect(viewOf(harness).bearingDeg).toBe(90);
});

test('a panned course-up chart stored without its course rotates to the first one', async () => {
  const harness = await startHarness({ records: { chart: readSample('v1') } });
  await harness.sail(3);
  expect(viewOf(harness).bearingDeg).toBe(90);
});

test.each([
  ['button', (harness) => harness.services.chart.zoomBy(1)],
  ['pinch', (harness) => moveByHand(harness, { rightPx: 120, zoomBy: 1 })],
])('a chart zoomed by %s before the first fix centres on that fix', async (_method, zoomIn) => {
  const harness = await startHarness();
  zoomIn(harness);
  expect(viewOf(harness).zoom).toBe(3);
  await harness.sail(1);
  expect(viewOf(harness)).toMatchObject({ center: harness.at, zoom: 13 });
});

test('small steps and far leaps are made at once, and other moves glide', () => {
  const from = { center: BAY, zoom: 13, bearingDeg: 0, ...SIZE };
  expect(getGlideDurationMs(from, moved(from, { rightPx: 2 }))).toBe(0);
  expect(getGlideDurationMs(from, moved(from, { rightPx: 5000 }))).toBe(0);
  expect(getGlideDurationMs(from, moved(from, { rightPx: 200 }))).toBe(300);
  expect(getGlideDurationMs(from, moved(from, { zoomBy: 1 }))).toBe(300);
  expect(getGlideDurationMs(from, { ...from, bearingDeg: 20 })).toBe(300);
});
