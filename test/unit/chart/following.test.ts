import { readFileSync } from 'node:fs';

import { watchCamera } from '../../../src/components/organisms/chart/cameraWatch';
import { fromScreen, toScreen, viewportOf } from '../../../src/domain/chart/camera';
import { cameraFor, glideMs } from '../../../src/domain/chart/follow';
import { BAY, startHarness } from '../../support/harness';

const SIZE = { width: 390, height: 700 };

const viewOf = (harness) =>
  viewportOf(cameraFor(harness.state('chart'), harness.state('position').fix, SIZE.height), SIZE);

const moved = (from, { rightPx = 0, zoomBy = 0 }) => ({
  ...from,
  center: fromScreen(from, { x: 195 + rightPx, y: 350 }),
  zoom: from.zoom + zoomBy,
});

const moveByHand = (harness, move) =>
  harness.services.chart.noteHandMove(viewOf(harness), moved(viewOf(harness), move));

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

test('the view and the first-use notice are stored as the frozen sample is, and open again', async () => {
  const sample = readFileSync('test/fixtures/stored/v1/records/chart.json', 'utf8');
  const harness = await startHarness();
  harness.fix();
  const { chart } = harness.services;
  chart.toggleOrientation();
  chart.zoomBy(2);
  chart.toggleFollowing();
  chart.acceptNotice();
  await harness.app.flush();
  expect(await harness.adapters.storage.get('chart')).toBe(sample);

  const later = await startHarness({ records: { chart: sample } });
  expect(later.state('chart')).toMatchObject(JSON.parse(sample).data);
});

test('small steps and far leaps are made at once, and other moves glide', () => {
  const from = { center: BAY, zoom: 13, bearingDeg: 0, ...SIZE };
  expect(glideMs(from, moved(from, { rightPx: 2 }))).toBe(0);
  expect(glideMs(from, moved(from, { rightPx: 5000 }))).toBe(0);
  expect(glideMs(from, moved(from, { rightPx: 200 }))).toBe(300);
  expect(glideMs(from, moved(from, { zoomBy: 1 }))).toBe(300);
  expect(glideMs(from, { ...from, bearingDeg: 20 })).toBe(300);
});

test('a drag and the glide after it are one move, reported a few times a second', () => {
  jest.useFakeTimers();
  const at = (lon) => ({ center: { lat: 0, lon }, zoom: 5, bearingDeg: 0 });
  const listeners = { onCamera: jest.fn(), onHandMove: jest.fn() };
  const watch = watchCamera(at(150), listeners);
  for (let frame = 1; frame <= 60; frame += 1) {
    watch.moved(at(150 + frame), frame <= 30);
    jest.advanceTimersByTime(16);
  }
  expect(watch.isInHand()).toBe(true);
  jest.runAllTimers();
  jest.useRealTimers();
  expect(listeners.onHandMove.mock.calls).toEqual([[at(150), at(-150)]]);
  expect(listeners.onCamera).toHaveBeenLastCalledWith(at(-150), true);
  expect(listeners.onCamera).toHaveBeenCalledTimes(8);
});
