module.exports = {
  dependencies: {
    // Only Android uses the direct GPS listener.
    '@react-native-community/geolocation': { platforms: { ios: null } },
  },
};
