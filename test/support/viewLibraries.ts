/** What a Jest test needs before it can render the real routes. */
import 'react-native-gesture-handler/jestSetup';

// Jest has no `require.context`, so expo-router's testing library reads the same folder.
jest.mock('../../src/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));
