import '../support/viewLibraries';

import { act, renderHook } from '@testing-library/react-native';
import { useStore } from 'zustand';

import { useChartCamera } from '../../src/components/organisms/chart/useChartCamera';
import { getChartCamera } from '../../src/domain/chart/follow';
import { startHarness } from '../support/harness';

const SIZE = { width: 360, height: 520 };
const DRAG_END = { lat: 37.85, lon: -122.5 };

/** Drags the chart, calls `pressButton` 100 ms later, and returns the view once it is at rest. */
async function pressAfterDrag(pannedTo, pressButton) {
  const harness = await startHarness();
  await harness.sail(3);
  harness.app.stores.chart.setState({ pannedTo });
  const { chart } = harness.services;
  jest.useFakeTimers();
  const { result } = renderHook(() => {
    const state = useStore(harness.app.stores.chart);
    return useChartCamera(getChartCamera(state, harness.at, SIZE.height), SIZE, null, {
      cameraCommandCount: state.cameraCommandCount,
      onGestureChange: chart.setActiveGesture,
      onHandMove: chart.applyGesture,
    });
  });
  act(() => result.current.moveSheet({ ...result.current.view, center: DRAG_END }, true));
  act(() => jest.advanceTimersByTime(100));
  act(() => pressButton(chart));
  act(() => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
  return { harness, view: result.current.view };
}

test.each([
  ['following', null],
  ['panned', { lat: 37.8, lon: -122.4 }],
])('Follow pressed 100 ms after dragging a %s chart follows the boat', async (_state, pannedTo) => {
  const { harness, view } = await pressAfterDrag(pannedTo, (chart) => chart.toggleFollowing());
  expect(harness.state('chart').pannedTo).toBeNull();
  expect(view.center.lon).toBeCloseTo(harness.at.lon, 6);
});

test('Zoom in pressed 100 ms after a drag zooms where the drag ended', async () => {
  const { view } = await pressAfterDrag(null, (chart) => chart.zoomBy(1));
  expect(view).toMatchObject({ center: DRAG_END, zoom: 14 });
});
