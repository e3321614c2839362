/** @react-native-community/geolocation with its `android` location provider. */
const DEFAULT_DISTANCE_FILTER_M = 100;

export const gpsProvider = { isEnabled: true, configuration: null, watches: new Map() };

let lastWatchId = 0;

/** A watch with a distance filter receives nothing, as on a boat at anchor. */
export function sendToGpsListeners(location) {
  for (const { onLocation, isOnGps, distanceFilter } of [...gpsProvider.watches.values()]) {
    if (gpsProvider.isEnabled && isOnGps && distanceFilter === 0) onLocation(location);
  }
}

export default {
  setRNConfiguration: (configuration) => void (gpsProvider.configuration = configuration),

  watchPosition(onLocation, onError, options) {
    const { enableHighAccuracy, distanceFilter = DEFAULT_DISTANCE_FILTER_M } = options;
    if (!gpsProvider.isEnabled) onError({ code: 2, message: 'No location provider available.' });
    // The provider is chosen once, when the watch opens.
    const isOnGps = enableHighAccuracy && gpsProvider.isEnabled;
    lastWatchId += 1;
    gpsProvider.watches.set(lastWatchId, { onLocation, isOnGps, distanceFilter });
    return lastWatchId;
  },

  clearWatch: (watchId) => void gpsProvider.watches.delete(watchId),
};
