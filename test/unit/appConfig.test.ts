import readConfig from '../../app.config';
import systemTexts from '../../assets/systemTexts.json';
import { validateUploadKey } from '../../plugins/withUploadKey';

const RELEASE = {
  MAPBOX_TOKEN: 'pk.test',
  SEAMARK_TILESET: 'test.seamarks',
  RELAY_URL: 'https://relay.invalid',
};

function readConfigWith(env) {
  jest.replaceProperty(process, 'env', env);
  return readConfig();
}

afterEach(() => jest.restoreAllMocks());

test('a release takes its three settings, stray spaces aside', () => {
  expect(readConfigWith({ ...RELEASE, MAPBOX_TOKEN: ' pk.test\r' }).extra).toEqual({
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
  ['APPLE_TEAM_ID', 'My Team', 'the ten characters'],
])('a release with %s as %p fails and names it', (name, value, expected) => {
  expect(() => readConfigWith({ ...RELEASE, [name]: value })).toThrow(`Set ${name} to ${expected}`);
});

test.each([
  ['true', true],
  ['false', false],
])('IOS_CRITICAL_ALERTS=%s reaches the app', (value, expected) => {
  const { extra } = readConfigWith({ ...RELEASE, IOS_CRITICAL_ALERTS: value });
  expect(extra.usesCriticalAlerts).toBe(expected);
});

test('a development build may go without them', () => {
  const { extra } = readConfigWith({
    LUBBERLINE_BUILD: 'development',
    RELAY_URL: 'http://localhost:8082',
  });
  expect(extra).toEqual({ relayUrl: 'http://localhost:8082' });
});

function readConfigAt(time) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  return readConfigWith(RELEASE);
}

test('a build one second later has the next number on both platforms', () => {
  const { versionCode } = readConfigAt('2027-03-01T12:00:00Z').android;
  const { android, ios } = readConfigAt('2027-03-01T12:00:01Z');
  expect(android.versionCode).toBe(versionCode + 1);
  expect(ios.buildNumber).toBe(String(versionCode + 1));
});

test('the build number stays under Google Play’s maximum until 2092', () => {
  expect(readConfigAt('2092-01-01').android.versionCode).toBeLessThan(2_100_000_000);
});

test('a clock that was never set fails the build', () => {
  expect(() => readConfigAt('1970-01-02')).toThrow('it gives the build number');
});

const UPLOAD_KEY = {
  ANDROID_KEYSTORE_PATH: __filename,
  ANDROID_KEYSTORE_PASSWORD: 'test-password',
  ANDROID_KEY_ALIAS: 'upload',
};

test('the upload key may be wholly set or wholly absent', () => {
  for (const env of [UPLOAD_KEY, {}]) expect(() => validateUploadKey(env)).not.toThrow();
});

test.each(Object.keys(UPLOAD_KEY))('an upload key without %s fails and names it', (name) => {
  expect(() => validateUploadKey({ ...UPLOAD_KEY, [name]: '' })).toThrow(`Set ${name} to sign`);
});

test.each(['package.json', '/missing/upload.keystore'])('the keystore path %s fails', (path) => {
  expect(() => validateUploadKey({ ...UPLOAD_KEY, ANDROID_KEYSTORE_PATH: path })).toThrow(path);
});

test('the configuration, which ships in the app, does not hold the keystore password', () => {
  const config = readConfigWith({ ...RELEASE, ...UPLOAD_KEY });
  expect(JSON.stringify(config)).not.toContain(UPLOAD_KEY.ANDROID_KEYSTORE_PASSWORD);
});

const listTexts = (language) =>
  Object.values(systemTexts[language]).flatMap((section) => Object.entries(section));

test.each(['de', 'fr', 'es', 'it'])('%s translates every system text', (language) => {
  const englishTexts = Object.fromEntries(listTexts('en'));
  expect(listTexts(language).map(([key]) => key)).toEqual(Object.keys(englishTexts));
  for (const [key, text] of listTexts(language)) expect(text).not.toBe(englishTexts[key]);
});

test.each(Object.keys(systemTexts))('the %s system texts need no escaping', (language) => {
  for (const [, text] of listTexts(language)) expect(text).toMatch(/^[^"'\\\n]+$/);
});
