export const Orientation = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};

export const orientationListeners = new Set();

export const getOrientationAsync = jest.fn(async () => Orientation.PORTRAIT_UP);

export function addOrientationChangeListener(listener) {
  orientationListeners.add(listener);
  return { remove: () => orientationListeners.delete(listener) };
}

export const turnInterface = (orientation) =>
  orientationListeners.forEach((listener) => listener({ orientationInfo: { orientation } }));
