import { toScreen } from '../../../src/domain/chart/camera';
import { getChartCamera } from '../../../src/domain/chart/follow';
import { findUncoveredPoint } from '../../../src/domain/chart/uncoveredPoint';
import { startHarness } from '../../support/harness';

const SIZE = { width: 360, height: 520 };
const CENTER = { x: 180, y: 260 };

const createPanel = (top, bottom, right = 352) => ({ left: 8, top, right, bottom });

async function startWithPanel(panel) {
  const harness = await startHarness();
  await harness.sail(3);
  harness.services.chart.setLayout({ ...SIZE, coveredRects: [panel] });
  return harness;
}

function getBoatPixel(harness) {
  const camera = getChartCamera(harness.state('chart'), harness.at, SIZE.height);
  const { x, y } = toScreen({ ...camera, ...SIZE }, harness.at);
  return { x: Math.round(x), y: Math.round(y) };
}

test.each([
  ['a distant panel', [createPanel(0, 70)], CENTER],
  ['a panel from below', [createPanel(250, 520)], { x: 180, y: 202 }],
  ['a panel from above', [createPanel(0, 280)], { x: 180, y: 328 }],
  ['a panel at the side', [createPanel(0, 520, 200)], { x: 248, y: 260 }],
  ['a narrow gap', [createPanel(0, 70), createPanel(114, 520)], { x: 180, y: 100 }],
  ['no gap', [createPanel(0, 520)], CENTER],
])('finds the nearest uncovered point with %s', (_layout, coveredRects, expected) => {
  expect(findUncoveredPoint(CENTER, { ...SIZE, coveredRects })).toEqual(expected);
});

test('the boat returns to the centre when the panel closes', async () => {
  const harness = await startWithPanel(createPanel(250, 520));
  expect(getBoatPixel(harness)).toEqual({ x: 180, y: 202 });
  harness.services.chart.setLayout({ ...SIZE, coveredRects: [] });
  expect(getBoatPixel(harness)).toEqual(CENTER);
});

test('course-up does not move the boat under a panel', async () => {
  const harness = await startWithPanel(createPanel(320, 520));
  harness.services.chart.toggleOrientation();
  expect(getBoatPixel(harness)).toEqual({ x: 180, y: 272 });
});

test('switching Follow off does not move the boat under a panel', async () => {
  const harness = await startWithPanel(createPanel(250, 520));
  harness.services.chart.toggleFollowing();
  expect(getBoatPixel(harness)).toEqual({ x: 180, y: 202 });
});
