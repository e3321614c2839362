import { createCameraTracker } from '../../../src/components/organisms/chart/cameraTracker';

jest.useFakeTimers();

const createCamera = (lon) => ({ center: { lat: 0, lon }, zoom: 5, bearingDeg: 0 });

function startTracker() {
  const listeners = { onCamera: jest.fn(), onGestureMove: jest.fn(), onGestureEnd: jest.fn() };
  return { ...listeners, tracker: createCameraTracker(createCamera(150), listeners) };
}

test('a drag and its inertia are one gesture, reported a few times a second', () => {
  const { tracker, onCamera, onGestureEnd } = startTracker();
  for (let frame = 1; frame <= 60; frame += 1) {
    tracker.handleMove(createCamera(150 + frame), frame <= 30);
    jest.advanceTimersByTime(16);
  }
  expect(tracker.isGestureActive()).toBe(true);
  jest.runAllTimers();
  expect(onGestureEnd.mock.calls).toEqual([[createCamera(150), createCamera(-150)]]);
  expect(onCamera).toHaveBeenLastCalledWith(createCamera(-150), true);
  expect(onCamera).toHaveBeenCalledTimes(8);
});

test('a late frame of a cancelled gesture does not start another', () => {
  const { tracker, onGestureEnd } = startTracker();
  tracker.handleMove(createCamera(151), true);
  tracker.cancelGesture();
  tracker.handleMove(createCamera(152), true);
  jest.runAllTimers();
  expect(onGestureEnd).not.toHaveBeenCalled();
});
