import { AppState, Platform } from 'react-native';

const { LocationAccuracy, LocationActivityType } = jest.requireActual('expo-location');

export { LocationAccuracy as Accuracy, LocationActivityType as ActivityType };

const PRECISE = {
  status: 'granted',
  granted: true,
  android: { accuracy: 'fine' },
  ios: { accuracy: 'full' },
};

const APPROXIMATE = { ...PRECISE, android: { accuracy: 'coarse' }, ios: { accuracy: 'reduced' } };
const DENIED = { status: 'denied', granted: false, android: { accuracy: 'none' } };

const GRANTS_BY_ACCESS = {
  always: { foreground: PRECISE, background: PRECISE },
  whileInUse: { foreground: PRECISE, background: DENIED },
  approximate: { foreground: APPROXIMATE, background: APPROXIMATE },
  denied: { foreground: DENIED, background: DENIED },
};

/** What the phone's location service holds. */
export const receiver = {
  watches: new Set(),
  taskOptions: null,
  foreground: PRECISE,
  background: PRECISE,
  access: 'always',
  enabled: true,
};

export const setLocationAccess = (access) =>
  Object.assign(receiver, { access }, GRANTS_BY_ACCESS[access]);

function checkPermission({ granted }) {
  if (!granted) throw new Error('Not authorized to use location services');
}

function checkAndroidTask({ foregroundService }) {
  if (!foregroundService) checkPermission(receiver.background);
  else if (AppState.currentState === 'background') {
    throw new Error(
      'Foreground service cannot be started when the application is in the background',
    );
  }
}

export const locationAt = ({ lat, lon }, coords = {}, timestamp = Date.now()) => ({
  timestamp,
  coords: { latitude: lat, longitude: lon, accuracy: 4, speed: 3, heading: 90, ...coords },
});

export const sendToWatches = (location) =>
  receiver.watches.forEach((watch) => watch.onLocation(location));

export async function watchPositionAsync(options, onLocation, onError) {
  checkPermission(receiver.foreground);
  const watch = { options, onLocation, onError };
  receiver.watches.add(watch);
  return { remove: () => receiver.watches.delete(watch) };
}

export const hasStartedLocationUpdatesAsync = async () => receiver.taskOptions !== null;
export const startLocationUpdatesAsync = jest.fn(async (_task, options) => {
  checkPermission(receiver.foreground);
  if (Platform.OS === 'android') checkAndroidTask(options);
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
