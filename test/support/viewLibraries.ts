/** What a Jest test needs before it can render the real routes. */
import 'react-native-gesture-handler/jestSetup';

// Jest has no `require.context`, so expo-router's testing library reads the same directory.
jest.mock('../../src/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));

// On a phone the build embeds the app's configuration.
jest.mock('expo-constants', () => {
  const library = jest.requireActual('expo-constants');
  const embedded = {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'lubberline', extra: {} },
  };
  return { ...library, __esModule: true, default: { ...library.default, ...embedded } };
});
