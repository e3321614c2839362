const { LocationAccuracy, LocationActivityType } = jest.requireActual('expo-location');

export { LocationAccuracy as Accuracy, LocationActivityType as ActivityType };

const PRECISE = {
  status: 'granted',
  granted: true,
  android: { accuracy: 'fine' },
  ios: { accuracy: 'full' },
};

/** What the phone's location service holds. */
export const receiver = {
  watches: new Set(),
  taskOptions: null,
  foreground: PRECISE,
  background: PRECISE,
  enabled: true,
};

export const locationAt = ({ lat, lon }, coords = {}, timestamp = Date.now()) => ({
  timestamp,
  coords: { latitude: lat, longitude: lon, accuracy: 4, speed: 3, heading: 90, ...coords },
});

export const sendToWatches = (location) =>
  receiver.watches.forEach((watch) => watch.onLocation(location));

export async function watchPositionAsync(options, onLocation, onError) {
  const watch = { options, onLocation, onError };
  receiver.watches.add(watch);
  return { remove: () => receiver.watches.delete(watch) };
}

export const hasStartedLocationUpdatesAsync = async () => receiver.taskOptions !== null;
export const startLocationUpdatesAsync = jest.fn(async (_task, options) => {
  receiver.taskOptions = options;
});
export async function stopLocationUpdatesAsync() {
  if (!receiver.taskOptions) throw new Error('Task not found');
  receiver.taskOptions = null;
}

export const hasServicesEnabledAsync = async () => receiver.enabled;
export const getForegroundPermissionsAsync = async () => receiver.foreground;
export const getBackgroundPermissionsAsync = async () => receiver.background;
export const requestForegroundPermissionsAsync = jest.fn(getForegroundPermissionsAsync);
export const requestBackgroundPermissionsAsync = jest.fn(getBackgroundPermissionsAsync);
