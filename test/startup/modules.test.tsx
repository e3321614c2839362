import { bootPhone } from '../native/bootPhone';

import { relative } from 'node:path';

import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { reportBenchCounts } from '../native/benchCounts';
import { locationAt, sendToWatches } from '../native/libraries/expoLocation';

jest.mock('@rnmapbox/maps', () => jest.requireActual('../native/libraries/mapboxOffline'));

/** By path. A native library appears as its fake, which is evaluated when the app requires it. */
const DEFERRED_MODULES = {
  Mapbox: /libraries\/mapboxOffline/,
  'the camera': /libraries\/expoCamera/,
  'view-shot': /libraries\/viewShot/,
  'the XML parser': /node_modules\/saxes\//,
  'tide data': /src\/generated\/tides|node_modules\/@neaps\//,
  'another language': /src\/i18n\/(de|fr|es|it)\/|date-fns\/locale\/(de|fr|es|it)\b/,
  'another tab': /^app\/(anchor|chart|compass|(settings|tracks)\/index)\.tsx/,
};

const listEvaluatedModules = () => Object.keys(require.cache).map((path) => relative('', path));

let app, startupModules;

beforeAll(async () => {
  // Without a token, the app would never load Mapbox.
  Constants.expoConfig.extra.mapboxToken = 'pk.test';
  const phone = await bootPhone();
  app = phone.app;
  render(<phone.Phone />);
  await screen.findByTestId('sog');
  await act(async () => sendToWatches(locationAt({ lat: 37.83, lon: -122.44 }, { speed: 4.7329 })));
  expect(screen.getByTestId('sog')).toHaveTextContent('9.2');
  startupModules = listEvaluatedModules();

  const countModules = (pattern) => startupModules.filter((path) => pattern.test(path)).length;
  reportBenchCounts('startup', {
    ownModuleCount: countModules(/^(index\.ts|src\/|app\/)/),
    deferredModuleCount: Object.values(DEFERRED_MODULES)
      .map(countModules)
      .reduce((sum, count) => sum + count),
  });
}, 300_000);

test.each(Object.entries(DEFERRED_MODULES))(
  'the first reading shows without evaluating %s',
  (_name, pattern) => {
    expect(startupModules.filter((path) => pattern.test(path))).toEqual([]);
  },
);

test.each([
  ['Mapbox', () => app.adapters.chart.load()],
  ['the camera', () => import('expo-camera')],
  ['view-shot', () => import('react-native-view-shot')],
  ['the XML parser', () => import('saxes')],
  ['tide data', () => app.services.tides.findNearestStation({ lat: 37.83, lon: -122.44 })],
  ['another language', () => app.services.settings.change({ language: 'de' })],
])('the list of modules shows %s once it is used', async (name, loadModule) => {
  await loadModule();

  expect(listEvaluatedModules()).toContainEqual(expect.stringMatching(DEFERRED_MODULES[name]));
});
