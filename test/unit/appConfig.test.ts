import readConfig from '../../app.config';

const RELEASE = {
  MAPBOX_TOKEN: 'pk.test',
  SEAMARK_TILESET: 'test.seamarks',
  RELAY_URL: 'https://relay.invalid',
};

function configWith(env) {
  jest.replaceProperty(process, 'env', env);
  return readConfig();
}

afterEach(() => jest.restoreAllMocks());

test('a release takes its three settings, stray spaces aside', () => {
  expect(configWith({ ...RELEASE, MAPBOX_TOKEN: ' pk.test\r' }).extra).toEqual({
    mapboxToken: 'pk.test',
    seamarkTileset: 'test.seamarks',
    relayUrl: 'https://relay.invalid',
  });
});

test.each([
  ['MAPBOX_TOKEN', undefined, 'a public Mapbox token'],
  ['MAPBOX_TOKEN', 'sk.secret', 'a public Mapbox token'],
  ['SEAMARK_TILESET', '', 'the sea-mark tileset'],
  ['RELAY_URL', undefined, 'the HTTPS address'],
  ['RELAY_URL', 'http://relay.invalid', 'the HTTPS address'],
  ['IOS_CRITICAL_ALERTS', 'maybe', '"true" or "false"'],
])('a release with %s as %p fails and names it', (name, value, wanted) => {
  expect(() => configWith({ ...RELEASE, [name]: value })).toThrow(`Set ${name} to ${wanted}`);
});

test.each([
  ['true', true],
  ['false', false],
])('IOS_CRITICAL_ALERTS=%s reaches the app', (value, expected) => {
  const { extra } = configWith({ ...RELEASE, IOS_CRITICAL_ALERTS: value });
  expect(extra.usesCriticalAlerts).toBe(expected);
});

test('a development build may go without them', () => {
  const { extra } = configWith({
    LUBBERLINE_BUILD: 'development',
    RELAY_URL: 'http://localhost:8082',
  });
  expect(extra).toEqual({ relayUrl: 'http://localhost:8082' });
});
